"""Notes, replies and recordings through exports, departures, merges and cleanup."""

import asyncio
from datetime import timedelta

import pytest

from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from tests.accounts.requests import accept_invite, create_invite, join_group, pair_new_device
from tests.exchange.requests import (
    NOTE_TEXT,
    fetch_activity,
    fetch_open_ids,
    fetch_receipt,
    put_note,
    put_reply,
    request_call,
    save_note,
    send_reply,
    send_voice_reply,
)
from tests.media.media_files import encode_recording
from tests.media.requests import fetch_items, list_item_directories, post_upload, upload_recording
from tests.privacy.test_export import fetch_archive, read_items
from tests.stories.requests import create_story, log_play
from tests.support.responses import get_error


async def save_spoken_note(account):
    return await save_note(account, recordingId=(await upload_recording(account))["id"])


@pytest.fixture
def run_cleanup(task_queue, clock):
    async def run_cleanup_past_retention():
        await task_queue.run_task("delete_unreferenced_media")
        clock.shift(timedelta(days=31))
        await task_queue.run_task("delete_unreferenced_media")

    return run_cleanup_past_retention


async def test_export_has_a_note_with_its_recording(household):
    await save_spoken_note(household.relative)

    archive = await fetch_archive(household.owner.client)

    [note] = read_items(archive, "notes.json")
    assert (note["authorName"], note["text"]) == ("Tom", NOTE_TEXT)
    assert note["recording"].startswith("Notes/")
    assert archive.read(note["recording"]) == encode_recording()


async def test_export_has_a_reply_with_its_recording(household):
    story = await create_story(household.relative)
    await send_voice_reply(household.senior, storyId=story["id"])

    archive = await fetch_archive(household.owner.client)

    [reply] = read_items(archive, "replies.json")
    assert (reply["recipientName"], reply["storyId"]) == ("Tom", story["id"])
    assert reply["recording"].startswith("Replies/")
    assert archive.read(reply["recording"]) == encode_recording()


async def test_cleanup_keeps_the_recordings_of_notes_and_replies(household, settings, run_cleanup):
    await save_spoken_note(household.owner)
    await send_voice_reply(household.senior)

    await run_cleanup()

    assert len(list_item_directories(settings)) == 2


async def test_cleanup_deletes_the_recording_of_a_withdrawn_note(owner, settings, run_cleanup):
    note = await save_spoken_note(owner)
    await owner.client.delete(f"/notes/{note['id']}")

    await run_cleanup()

    assert list_item_directories(settings) == []


async def test_voice_replies_count_against_the_storage_quota(household, settings, monkeypatch):
    await send_voice_reply(household.senior)
    stored_byte_size = sum(
        path.stat().st_size for path in list_item_directories(settings)[0].iterdir()
    )
    monkeypatch.setattr(settings, "group_storage_limit_bytes", stored_byte_size + 1)

    response = await post_upload(household.senior, "/recordings", encode_recording())

    assert get_error(response) == (413, "storage_quota_exceeded")


async def test_notes_have_a_row_limit(owner, monkeypatch):
    monkeypatch.setattr(Note.row_limit, "max_row_count", 1)
    await save_note(owner)

    assert get_error(await put_note(owner)) == (422, "row_limit_exceeded")


async def test_replies_have_a_row_limit(household, monkeypatch):
    monkeypatch.setattr(Reply.row_limit, "max_row_count", 1)
    await send_reply(household.senior, "acknowledgement")

    response = await put_reply(household.senior, "acknowledgement")

    assert get_error(response) == (422, "row_limit_exceeded")


async def test_removed_member_leaves_no_note_or_its_recording(household, settings):
    await save_spoken_note(household.relative)

    await household.owner.client.delete(f"/group/members/{household.relative.id}")

    assert await fetch_items(household.senior, "/notes") == []
    assert list_item_directories(settings) == []


async def test_note_sent_during_its_authors_removal_does_not_stay(household):
    removal = household.owner.client.delete(f"/group/members/{household.relative.id}")

    await asyncio.gather(removal, *(put_note(household.relative) for _ in range(3)))

    assert await fetch_items(household.senior, "/notes") == []


async def test_departure_keeps_a_recording_that_a_story_also_uses(household):
    recording_id = (await save_spoken_note(household.relative))["recordingId"]
    await create_story(household.owner, recordingId=recording_id)

    await household.relative.client.post("/group/leave", json={})

    assert (await household.owner.client.get(f"/media/{recording_id}")).status_code == 200


async def test_returning_member_has_no_old_call_request(factory, household):
    await factory.grant_plan(household.group_id)
    await request_call(household.senior, household.relative)
    await household.relative.client.post("/group/leave", json={})

    invite = await create_invite(household.owner, household.relative.email)
    (await accept_invite(household.relative, invite)).raise_for_status()

    assert await fetch_open_ids(household.relative) == []


async def test_deleted_account_leaves_no_note_and_no_reply_to_it(household, settings):
    note = await save_spoken_note(household.relative)
    await send_voice_reply(household.senior, noteId=note["id"])

    await household.relative.client.delete("/me")

    assert await fetch_items(household.senior, "/notes") == []
    assert await fetch_activity(household.owner, "voice") == []
    assert list_item_directories(settings) == []


async def test_removed_senior_leaves_no_voice_reply(household, settings):
    await send_voice_reply(household.senior)

    await household.owner.client.delete(f"/group/members/{household.senior.id}")

    assert await fetch_open_ids(household.owner) == []
    assert list_item_directories(settings) == []


async def test_next_senior_inherits_no_receipts_or_activity_from_a_removed_one(
    factory, owner, build_client
):
    senior = await factory.create_senior_owner()
    await join_group(senior, owner)
    story = await create_story(owner)
    await log_play(senior, story)
    await send_voice_reply(senior)
    await owner.client.delete(f"/group/members/{senior.id}")

    await pair_new_device(build_client, owner)

    assert await fetch_receipt(owner, story) is None
    assert await fetch_items(owner, "/activity") == []


async def test_successor_account_keeps_the_seniors_history(factory, household):
    story = await create_story(household.owner)
    await log_play(household.senior, story)
    reply = await send_voice_reply(household.senior, storyId=story["id"])

    (await join_group(await factory.create_senior_owner(), household.owner)).raise_for_status()

    kinds = [item["kind"] for item in await fetch_items(household.owner, "/activity")]
    assert kinds == ["voice", "story_view"]
    assert await fetch_open_ids(household.owner) == [reply["id"]]
    assert (await fetch_receipt(household.owner, story))["seenAt"] is not None


async def test_joining_senior_brings_receipts_and_history(factory, owner):
    senior = await factory.create_senior_owner()
    story = await create_story(senior)
    await log_play(senior, story)
    await send_voice_reply(senior)

    (await join_group(senior, owner)).raise_for_status()

    assert (await fetch_receipt(owner, story))["seenAt"] is not None
    assert [item["kind"] for item in await fetch_items(owner, "/activity")] == [
        "voice",
        "story_view",
    ]


async def test_joining_member_brings_notes(factory, household, owner):
    await factory.grant_plan(household.group_id)
    note = await save_spoken_note(owner)

    await accept_invite(owner, await create_invite(household.owner, owner.email))

    [moved_note] = await fetch_items(household.senior, "/notes")
    assert moved_note["recording"]["id"] == note["recordingId"]
