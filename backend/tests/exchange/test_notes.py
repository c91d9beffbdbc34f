from datetime import timedelta
from uuid import uuid4

import pytest

from app.services.exchange import note_service
from tests.exchange.requests import (
    NOTE_TEXT,
    build_note_body,
    fetch_note,
    format_time,
    parse_time,
    put_delivery,
    put_note,
    save_note,
    send_reply,
)
from tests.media.requests import (
    create_album,
    fetch_items,
    fetch_json,
    upload_photo,
    upload_recording,
)
from tests.support.responses import get_error


async def fetch_notes_with_expired(account):
    return (await fetch_json(account, "/notes", includeExpiredUnseen=True))["items"]


async def test_senior_lists_a_note_with_its_author(household):
    await save_note(household.relative)

    [note] = await fetch_items(household.senior, "/notes")

    assert (note["text"], note["authorId"]) == (NOTE_TEXT, str(household.relative.id))


async def test_new_note_reaches_the_senior_by_socket(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await save_note(household.owner)

    assert "notes" in await socket.drain_changed_resources()


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 422)])
async def test_text_has_at_most_300_characters(owner, length, expected_status):
    assert (await put_note(owner, text="🌹" * length)).status_code == expected_status


async def test_recording_alone_is_a_note(household):
    recording = await upload_recording(household.owner)
    await save_note(household.owner, text="", recordingId=recording["id"])

    [note] = await fetch_items(household.senior, "/notes")

    assert (await household.senior.client.get(note["recording"]["displayUrl"])).status_code == 200


async def test_blank_note_is_refused(owner):
    assert get_error(await put_note(owner, text=" \n")) == (422, "validation_failed")


async def test_edit_can_clear_the_text_of_a_note_with_a_stored_recording(owner):
    note = await save_note(owner, recordingId=(await upload_recording(owner))["id"])

    assert (await save_note(owner, id=note["id"], text=""))["recordingId"] == note["recordingId"]


async def test_photo_is_not_a_recording(owner):
    photo = await upload_photo(owner, await create_album(owner))

    assert get_error(await put_note(owner, recordingId=photo["id"])) == (422, "media_missing")


async def test_expired_note_is_not_listed(household, clock):
    await save_note(household.owner, expiresAt=format_time(hours=1))

    clock.shift(timedelta(hours=1))

    assert await fetch_items(household.senior, "/notes") == []


async def test_expired_unseen_note_is_not_listed_by_default(owner):
    await save_note(owner, expiresAt=format_time(hours=-1))

    assert await fetch_items(owner, "/notes") == []


async def test_expired_unseen_note_is_listed_for_its_author_only(household):
    note = await save_note(household.relative, expiresAt=format_time(hours=-1))

    [listed_note] = await fetch_notes_with_expired(household.relative)

    assert listed_note["id"] == note["id"]
    assert await fetch_notes_with_expired(household.owner) == []


async def test_expired_seen_note_is_not_listed_for_its_author(household, clock):
    note = await save_note(household.owner, expiresAt=format_time(hours=1))
    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    clock.shift(timedelta(hours=1))

    assert await fetch_notes_with_expired(household.owner) == []


async def test_only_the_latest_expired_notes_are_listed(owner, monkeypatch):
    monkeypatch.setattr(note_service, "MAX_LISTED_EXPIRED_NOTE_COUNT", 1)
    latest_note = await save_note(owner, expiresAt=format_time(hours=-1))
    await save_note(owner, expiresAt=format_time(hours=-2))
    unexpired_note = await save_note(owner)

    notes = await fetch_notes_with_expired(owner)

    assert {note["id"] for note in notes} == {latest_note["id"], unexpired_note["id"]}


async def test_note_that_expired_in_the_outbox_is_accepted(owner):
    assert (await put_note(owner, expiresAt=format_time(hours=-1))).status_code == 200


async def test_note_written_offline_keeps_its_time(owner):
    written_at = format_time(hours=-2)

    response = await owner.client.put(
        f"/notes/{uuid4()}", json=build_note_body(updatedAt=written_at)
    )

    assert parse_time(response.json()["sentAt"]) == parse_time(written_at)


@pytest.mark.parametrize("account_name", ["relative", "owner"])
async def test_author_or_owner_withdraws_a_note(household, account_name):
    note = await save_note(household.relative)

    await getattr(household, account_name).client.delete(f"/notes/{note['id']}")

    assert await fetch_items(household.senior, "/notes") == []


async def test_other_member_cannot_withdraw_a_note(household):
    note = await save_note(household.owner)

    response = await household.relative.client.delete(f"/notes/{note['id']}")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_other_member_cannot_edit_a_note(household):
    note = await save_note(household.owner)

    response = await put_note(household.relative, id=note["id"], text="Edited")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_replay_does_not_restore_a_withdrawn_note(owner):
    note = await save_note(owner)
    await owner.client.delete(f"/notes/{note['id']}")

    assert get_error(await put_note(owner, id=note["id"])) == (410, "resource_deleted")


async def test_delivered_note_is_not_yet_seen(household):
    note = await save_note(household.owner)

    await put_delivery(household.senior, noteIds=[note["id"]])

    note = await fetch_note(household.owner, note)
    assert note["deliveredAt"] is not None
    assert note["seenAt"] is None


async def test_first_reply_sets_seen_at(household):
    note = await save_note(household.owner)

    reply = await send_reply(household.senior, "acknowledgement", noteId=note["id"])
    await send_reply(household.senior, "call_request", noteId=note["id"])

    assert (await fetch_note(household.owner, note))["seenAt"] == reply["createdAt"]


async def test_reply_does_not_make_the_version_of_its_note_stale(household):
    note = await save_note(household.owner)
    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    response = await household.owner.client.delete(
        f"/notes/{note['id']}", params={"baseVersion": note["version"]}
    )

    assert response.status_code == 204


async def test_edited_text_is_neither_delivered_nor_seen(household):
    note = await save_note(household.owner)
    await send_reply(household.senior, "acknowledgement", noteId=note["id"])

    note = await save_note(household.owner, id=note["id"], text="Edited")

    assert (note["deliveredAt"], note["seenAt"]) == (None, None)


async def test_reply_to_earlier_text_leaves_the_note_unseen(household):
    note = await save_note(household.owner)
    await save_note(household.owner, id=note["id"], text="Edited")

    await send_reply(household.senior, "acknowledgement", noteId=note["id"], noteVersion=1)

    assert (await fetch_note(household.owner, note))["seenAt"] is None


async def test_reply_counts_after_a_change_of_expiry(household):
    note = await save_note(household.owner)
    await save_note(household.owner, id=note["id"], expiresAt=format_time(days=3))

    await send_reply(household.senior, "acknowledgement", noteId=note["id"], noteVersion=1)

    assert (await fetch_note(household.owner, note))["seenAt"] is not None
