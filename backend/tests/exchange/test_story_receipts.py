import asyncio
from uuid import uuid4

import pytest

from tests.accounts.requests import pair_new_device
from tests.exchange.requests import (
    fetch_note,
    fetch_receipt,
    format_time,
    parse_time,
    put_delivery,
    save_note,
    send_reply,
)
from tests.media.requests import create_album, fetch_items, upload_photo
from tests.stories.requests import create_reaction, create_story, edit_story, fetch_story, log_play
from tests.support.live_server import build_change_event
from tests.support.responses import get_error


@pytest.fixture
async def story(household):
    return await create_story(household.owner)


async def test_delivered_story_is_not_yet_seen(household, story):
    await put_delivery(household.senior, storyIds=[story["id"], str(uuid4())])

    [receipt] = await fetch_items(household.owner, "/story-receipts")
    assert (receipt["id"], receipt["seenAt"]) == (story["id"], None)


async def test_only_the_senior_reports_a_delivery(household, story):
    response = await put_delivery(household.relative, storyIds=[story["id"]])

    assert get_error(response) == (403, "senior_required")


async def test_repeated_delivery_changes_nothing(household, story, connect_socket):
    fields = {"storyIds": [story["id"]], "noteIds": [(await save_note(household.owner))["id"]]}
    await put_delivery(household.senior, **fields)
    socket = await connect_socket(household.owner.token)

    await put_delivery(household.senior, **fields)

    assert await socket.drain_events() == []


async def test_delivery_names_only_its_receipt(household, story, connect_socket):
    socket = await connect_socket(household.owner.token)

    await put_delivery(household.senior, storyIds=[story["id"]])

    assert await socket.drain_events() == [build_change_event("storyReceipts", story["id"])]


async def test_play_does_not_change_the_stories(household, story, connect_socket):
    socket = await connect_socket(household.owner.token)

    await log_play(household.senior, story)

    expected_names = {"activity", "activityToday", "stats", "storyReceipts"}
    assert await socket.drain_changed_resources() == expected_names


async def test_plays_in_any_order_give_the_first_and_last_time(household, story):
    times = [format_time(hours=-age_hours) for age_hours in (2, 30, 1)]

    await asyncio.gather(*(log_play(household.senior, story, startedAt=time) for time in times))

    receipt = await fetch_receipt(household.owner, story)
    assert parse_time(receipt["seenAt"]) == parse_time(times[1])
    assert parse_time(receipt["lastSeenAt"]) == parse_time(times[2])


async def test_reply_marks_its_story_as_seen(household, story):
    reply = await send_reply(household.senior, "acknowledgement", storyId=story["id"])

    assert (await fetch_receipt(household.owner, story))["seenAt"] == reply["createdAt"]


async def test_family_plays_and_reactions_create_no_receipt(household, story):
    await log_play(household.relative, story)
    await create_reaction(household.relative, story)

    assert await fetch_receipt(household.owner, story) is None


async def test_device_replacement_keeps_seen_at(household, story, build_client):
    note = await save_note(household.owner)
    await log_play(household.senior, story)
    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    senior = await pair_new_device(build_client, household.owner)

    assert (await fetch_receipt(senior, story))["seenAt"] is not None
    assert (await fetch_note(senior, note))["seenAt"] is not None


async def test_device_replacement_resets_deliveries(household, story, build_client):
    note = await save_note(household.owner)
    await put_delivery(household.senior, storyIds=[story["id"]], noteIds=[note["id"]])

    senior = await pair_new_device(build_client, household.owner)

    assert await fetch_receipt(senior, story) is None
    assert (await fetch_note(senior, note))["deliveredAt"] is None


async def test_story_is_published_at_the_servers_time(owner):
    start_time = parse_time(format_time())

    story = await create_story(owner, updatedAt=format_time(days=-3))

    assert parse_time(story["publishedAt"]) >= start_time


async def test_edit_keeps_the_publication_time(household, story):
    response = await edit_story(household.owner, story, title="Edited")

    assert response.json()["publishedAt"] == story["publishedAt"]


async def test_story_is_published_with_its_first_photo(owner):
    album = await create_album(owner)
    story = await create_story(owner, album, items=[], mode="album")

    await upload_photo(owner, album)

    assert story["publishedAt"] is None
    assert (await fetch_story(owner, story))["publishedAt"] is not None
