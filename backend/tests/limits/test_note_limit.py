"""The limit on the notes that GET /notes lists."""

import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from app.services.limits import note_limit_service
from tests.accounts.requests import accept_invite, create_invite
from tests.exchange.requests import format_time, put_note, save_note
from tests.support.responses import get_limit_error

LIMIT_ERROR = (422, "row_limit_exceeded", "unexpired_notes", 1)


@pytest.fixture(autouse=True)
def lower_note_limit(monkeypatch):
    monkeypatch.setattr(note_limit_service, "MAX_UNEXPIRED_NOTE_COUNT", 1)


async def join_with_note(factory, owner):
    invitee = await factory.create_owner()
    await save_note(invitee)
    await factory.grant_plan(owner.group_id)
    return await accept_invite(invitee, await create_invite(owner, invitee.email))


async def test_note_past_the_limit_is_refused(owner):
    await save_note(owner)

    assert get_limit_error(await put_note(owner)) == LIMIT_ERROR


async def test_parallel_notes_stop_at_the_limit(owner):
    responses = await asyncio.gather(*(put_note(owner) for _ in range(4)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


async def test_expired_note_does_not_count(owner, clock):
    await save_note(owner, expiresAt=format_time(hours=1))
    clock.shift(timedelta(hours=2))

    assert (await put_note(owner)).status_code == 200


async def test_deleted_note_does_not_count(owner):
    note = await save_note(owner)
    await owner.client.delete(f"/notes/{note['id']}")

    assert (await put_note(owner)).status_code == 200


async def test_extending_an_expired_note_past_the_limit_is_refused(owner):
    await save_note(owner)
    expired_note = await save_note(owner, expiresAt=format_time(hours=-1))

    assert get_limit_error(await put_note(owner, id=expired_note["id"])) == LIMIT_ERROR


async def test_group_past_the_limit_can_edit_a_note(factory, owner):
    note = await save_note(owner)
    (await join_with_note(factory, owner)).raise_for_status()

    assert (await put_note(owner, id=note["id"], text="Edited")).status_code == 200


async def test_merge_past_twice_the_limit_is_refused(factory, owner):
    await save_note(owner)
    (await join_with_note(factory, owner)).raise_for_status()

    response = await join_with_note(factory, owner)

    assert get_limit_error(response) == (422, "row_limit_exceeded", "unexpired_notes", 2)
