from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.accounts.requests import pair_new_device
from tests.calls.devices import build_missed_call
from tests.care.requests import change_settings, send_report
from tests.exchange.requests import (
    fetch_activity,
    fetch_today,
    format_time,
    parse_time,
    request_call,
    save_note,
    send_reply,
    send_voice_reply,
)
from tests.media.requests import fetch_items, fetch_json
from tests.stories.requests import create_reaction, create_story, log_play

LOW_BATTERY = {"batteryPercent": 10}


@pytest.fixture
def clock_before_midnight(clock):
    """23:30 on March 9 in the group's zone, America/Toronto."""
    clock.move_to(datetime(2027, 3, 10, 4, 30, tzinfo=UTC))


@pytest.fixture
async def household(clock_before_midnight, household):
    return household


@pytest.fixture
async def story(household):
    return await create_story(household.owner)


async def fetch_paged_items(account, limit):
    items, params = [], {"limit": limit}
    while True:
        page = await fetch_json(account, "/activity", **params)
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]


async def test_history_merges_every_kind_newest_first(factory, household, story):
    await log_play(household.senior, story)
    await factory.insert_rows(build_missed_call(household.senior, household.owner))
    await send_voice_reply(household.senior)
    await request_call(household.senior, household.relative)
    await send_reply(household.senior, "acknowledgement")

    kinds = [item["kind"] for item in await fetch_items(household.relative, "/activity")]

    assert kinds[:3] == ["acknowledgement", "call_request", "voice"]
    assert kinds[3:] == ["call", "story_view", "notification"]


@pytest.mark.parametrize("limit", [1, 2, 6])
async def test_pages_have_each_item_once_also_at_equal_times(household, story, limit):
    time = format_time(hours=-1)
    await log_play(household.senior, story, startedAt=time)
    for _ in range(4):
        await send_reply(household.senior, "acknowledgement", createdAt=time)

    items = await fetch_paged_items(household.relative, limit)

    assert len(items) == 6
    assert items == await fetch_items(household.relative, "/activity")


async def test_plays_and_reaction_of_one_date_are_one_item(household, story):
    first_time = format_time(hours=-2)
    await create_reaction(household.senior, story)
    await log_play(household.senior, story, isCompleted=True)
    await log_play(household.senior, story, startedAt=first_time)

    [item] = await fetch_items(household.owner, "/activity")

    assert (item["count"], item["isCompleted"], item["hasReaction"]) == (2, True, True)
    assert parse_time(item["occurredAt"]) == parse_time(first_time)


async def test_replayed_play_log_counts_once(household, story):
    play_log = await log_play(household.senior, story)

    await log_play(household.senior, story, play_log["id"])

    assert (await fetch_activity(household.owner, "story_view"))[0]["count"] == 1


async def test_midnight_in_the_groups_zone_separates_plays(household, story, clock):
    await log_play(household.senior, story)
    clock.shift(timedelta(hours=1))

    await log_play(household.senior, story)

    assert len(await fetch_activity(household.owner, "story_view")) == 2
    assert len((await fetch_today(household.owner))["items"]) == 1


async def test_reaction_made_offline_keeps_its_time(household, story):
    body = {"storyId": story["id"], "createdAt": format_time(days=-1)}

    await household.senior.client.put(f"/story-reactions/{uuid4()}", json=body)

    [item] = await fetch_activity(household.owner, "story_view")
    assert parse_time(item["occurredAt"]) == parse_time(body["createdAt"])


async def test_history_has_the_readers_notifications(household, story):
    await create_reaction(household.relative, story)
    await send_report(household.senior, state=LOW_BATTERY)

    items = await fetch_activity(household.owner, "notification")

    assert [item["notification"]["kind"] for item in items] == ["device_alert", "reaction"]


async def test_withdrawn_note_leaves_its_reply_without_text(household):
    note = await save_note(household.owner)
    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    await household.owner.client.delete(f"/notes/{note['id']}")

    assert (await fetch_activity(household.owner, "acknowledgement"))[0]["noteText"] is None


async def test_settings_change_item_has_member_id_and_setting_names(household):
    await send_report(household.senior)

    await change_settings(household.owner, fontScale=150)

    [item] = await fetch_activity(household.relative, "settings_change")
    assert item["memberId"] == str(household.owner.id)
    assert item["details"] == {"settingNames": ["fontScale"]}


async def test_today_is_empty_without_a_senior(owner):
    await log_play(owner, await create_story(owner))

    assert await fetch_today(owner) == {
        "lastTouchAt": None,
        "deviceHealth": None,
        "openItems": [],
        "items": [],
        "attentionCount": 0,
    }


async def test_open_item_of_an_earlier_date_stays_on_today(household):
    reply = await send_voice_reply(household.senior, createdAt=format_time(days=-2))

    today = await fetch_today(household.owner)

    assert ([item["id"] for item in today["openItems"]], today["items"]) == ([reply["id"]], [])


async def test_attention_count_includes_open_items_and_device_alert(household):
    await send_voice_reply(household.senior)
    await request_call(household.senior, household.owner)
    await send_report(household.senior, state=LOW_BATTERY)

    today = await fetch_today(household.owner)

    assert (today["attentionCount"], today["deviceHealth"]) == (3, "low_battery")


async def test_unpaired_device_has_null_health(household):
    await send_report(household.senior, state=LOW_BATTERY)

    await household.owner.client.delete("/group/senior-device")

    assert (await fetch_today(household.owner))["deviceHealth"] is None


async def test_replacement_device_does_not_inherit_health(household, build_client):
    await send_report(household.senior, state=LOW_BATTERY)

    await pair_new_device(build_client, household.owner)

    assert (await fetch_today(household.owner))["deviceHealth"] is None


async def test_last_touch_never_moves_back(household):
    touch_time = format_time(minutes=-12)

    for fields in ({"lastTouchAt": touch_time}, {"lastTouchAt": format_time(days=-1)}, {}):
        await send_report(household.senior, **fields)

    assert parse_time((await fetch_today(household.owner))["lastTouchAt"]) == parse_time(touch_time)


async def test_future_last_touch_at_is_capped(household):
    await send_report(household.senior, lastTouchAt=format_time(days=1))

    last_touch_at = (await fetch_today(household.owner))["lastTouchAt"]
    assert parse_time(last_touch_at) <= parse_time(format_time())


async def test_touch_changes_only_today(household, connect_socket):
    await send_report(household.senior)
    socket = await connect_socket(household.owner.token)

    await send_report(household.senior, lastTouchAt=format_time())

    assert await socket.drain_changed_resources() == {"activityToday"}


async def test_play_counts_as_a_touch_unless_it_is_guided(household, story):
    play_log = await log_play(household.senior, story, startedAt=format_time(hours=-1))
    await log_play(household.senior, story, trigger="guided")

    assert (await fetch_today(household.owner))["lastTouchAt"] == play_log["startedAt"]
