import asyncio
from uuid import uuid4

import pytest

from tests.exchange.requests import (
    NOTE_TEXT,
    close_follow_up,
    fetch_activity,
    fetch_notification_titles,
    fetch_open_ids,
    format_time,
    parse_time,
    put_reply,
    save_note,
    send_reply,
    send_voice_reply,
)
from tests.media.requests import upload_recording
from tests.stories.requests import create_reaction, create_story
from tests.support.responses import get_error


async def test_only_the_senior_replies(household):
    assert get_error(await put_reply(household.owner, "call_request")) == (403, "senior_required")


@pytest.mark.parametrize(
    ("kind", "field_names"),
    [("voice", []), ("call_request", ["recordingId"]), ("acknowledgement", ["storyId", "noteId"])],
)
async def test_fields_that_do_not_fit_the_kind_are_refused(household, kind, field_names):
    response = await put_reply(household.senior, kind, **dict.fromkeys(field_names, str(uuid4())))

    assert get_error(response) == (422, "validation_failed")


async def test_voice_reply_needs_its_recording_uploaded(household):
    response = await put_reply(household.senior, "voice", recordingId=str(uuid4()))

    assert get_error(response) == (422, "media_missing")


async def test_senior_cannot_be_the_recipient(household):
    senior = household.senior

    response = await put_reply(senior, "call_request", recipientId=str(senior.id))

    assert get_error(response) == (422, "family_required")


async def test_reply_goes_to_the_author_of_its_story(household):
    story = await create_story(household.relative)

    reply = await send_voice_reply(household.senior, storyId=story["id"])

    assert await fetch_open_ids(household.relative) == [reply["id"]]
    assert await fetch_open_ids(household.owner) == []


async def test_acknowledgement_names_the_note_and_its_author(household):
    note = await save_note(household.relative)

    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    [item] = await fetch_activity(household.owner, "acknowledgement")
    assert (item["noteText"], item["memberId"]) == (NOTE_TEXT, str(household.relative.id))


async def test_named_recipient_takes_precedence_over_the_author(household):
    note = await save_note(household.relative)
    owner_id = str(household.owner.id)

    reply = await send_voice_reply(household.senior, noteId=note["id"], recipientId=owner_id)

    assert reply["recipientId"] == owner_id


async def test_reply_to_the_seniors_own_story_goes_to_the_whole_family(household):
    story = await create_story(household.senior)

    await send_voice_reply(household.senior, storyId=story["id"])

    for account in (household.owner, household.relative):
        assert await fetch_notification_titles(account, "voice_reply") == ["Odette answered you"]
        assert (await fetch_activity(account, "voice"))[0]["recording"] is not None


async def test_reply_to_a_departed_author_goes_to_the_whole_family(household):
    story = await create_story(household.relative)
    await household.relative.client.post("/group/leave", json={})

    reply = await send_reply(household.senior, "call_request", storyId=story["id"])

    assert await fetch_open_ids(household.owner) == [reply["id"]]


@pytest.mark.parametrize(
    ("path", "field_name", "create_row"),
    [("/stories", "storyId", create_story), ("/notes", "noteId", save_note)],
)
async def test_reply_to_a_deleted_row_reaches_its_author(household, path, field_name, create_row):
    row = await create_row(household.relative)
    await household.relative.client.delete(f"{path}/{row['id']}")

    reply = await send_voice_reply(household.senior, **{field_name: row["id"]})

    assert await fetch_open_ids(household.relative) == [reply["id"]]


async def test_recipient_can_play_a_voice_reply(household):
    await send_voice_reply(household.senior, recipientId=str(household.relative.id))

    [item] = await fetch_activity(household.relative, "voice")

    response = await household.relative.client.get(item["recording"]["displayUrl"])
    assert response.headers["content-type"] == "audio/mp4"


async def test_other_member_sees_a_voice_reply_without_its_recording(household):
    await send_voice_reply(household.senior, recipientId=str(household.relative.id))

    [item] = await fetch_activity(household.owner, "voice")

    assert (item["recording"], item["isOpen"]) == (None, False)


async def test_each_member_closes_a_voice_reply_separately(household):
    reply = await send_voice_reply(household.senior)

    await close_follow_up(household.owner, reply["id"])

    assert await fetch_open_ids(household.owner) == []
    assert await fetch_open_ids(household.relative) == [reply["id"]]


async def test_parallel_replays_make_one_reply_and_one_notification(household):
    fields = {"reply_id": uuid4(), "recordingId": (await upload_recording(household.senior))["id"]}

    await asyncio.gather(*(send_reply(household.senior, "voice", **fields) for _ in range(3)))

    assert len(await fetch_activity(household.owner, "voice")) == 1
    assert len(await fetch_notification_titles(household.owner, "voice_reply")) == 1


async def test_reply_made_offline_keeps_its_time(household):
    created_at = format_time(hours=-3)

    await send_voice_reply(household.senior, createdAt=created_at)

    [item] = await fetch_activity(household.owner, "voice")
    assert parse_time(item["occurredAt"]) == parse_time(created_at)


async def test_future_created_at_is_capped(household):
    reply = await send_reply(household.senior, "call_request", createdAt=format_time(days=1))

    assert parse_time(reply["createdAt"]) <= parse_time(format_time())


async def test_reply_reaches_an_open_phone_on_another_process(
    household, connect_socket, second_server_url
):
    socket = await connect_socket(household.owner.token, url=second_server_url)

    await send_reply(household.senior, "acknowledgement")

    assert await socket.drain_changed_resources() == {"activity", "activityToday"}


async def test_reaction_to_the_seniors_own_story_notifies_the_whole_family(household):
    await create_reaction(household.senior, await create_story(household.senior))

    for account in (household.owner, household.relative):
        assert await fetch_notification_titles(account, "reaction") == ["Odette loved a story"]


async def test_reaction_to_a_relatives_story_notifies_only_its_author(household):
    await create_reaction(household.senior, await create_story(household.relative))

    assert await fetch_notification_titles(household.owner, "reaction") == []
