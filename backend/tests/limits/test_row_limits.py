"""The rules of a RowLimit, on events."""

import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.calendar.event import Event
from app.services.limits import row_limit_service
from tests.calendar.requests import build_event_body, build_put_request, put_row, save_row
from tests.media.requests import fetch_items
from tests.support.responses import get_error, get_limit_error

LONG_NOTE = "n" * 2000


def put_event(account, **fields):
    return put_row(account, "/events", build_event_body(**fields))


def save_event(account, **fields):
    return save_row(account, "/events", build_event_body(**fields))


async def delete_event(account, event):
    (await account.client.delete(f"/events/{event['id']}")).raise_for_status()


def build_series_fields(note, exception_count):
    exceptions = [
        {"date": f"2027-02-{day:02}", "override": build_event_body(note=note)}
        for day in range(1, exception_count + 1)
    ]
    return {"recurrence": "daily", "exceptions": exceptions}


@pytest.fixture
async def event_past_limits(owner, set_limit):
    await save_event(owner, note=LONG_NOTE)
    event = await save_event(owner)
    set_limit(Event, max_row_count=1, max_text_byte_size=1000)
    return event


async def test_row_past_the_limit_is_refused_with_its_name_and_value(owner, set_limit):
    set_limit(Event, max_row_count=2)
    await save_event(owner)
    await save_event(owner)

    response = await put_event(owner)

    assert get_limit_error(response) == (422, "row_limit_exceeded", "events", 2)


async def test_parallel_writes_stop_at_the_limit(owner, set_limit):
    set_limit(Event, max_row_count=3)

    responses = await asyncio.gather(*(put_event(owner) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 3, 422: 7}


async def test_replay_of_the_last_row_succeeds(owner, set_limit):
    set_limit(Event, max_row_count=1)
    request = build_put_request(owner, "/events", build_event_body())
    await owner.client.send(request)

    assert (await owner.client.send(request)).status_code == 200


async def test_other_groups_rows_do_not_count(factory, owner, set_limit):
    set_limit(Event, max_row_count=1)
    await save_event(await factory.create_owner())

    assert (await put_event(owner)).status_code == 200


async def test_deletion_frees_a_row_and_its_text(owner, set_limit):
    set_limit(Event, max_row_count=1, max_text_byte_size=3000)
    await delete_event(owner, await save_event(owner, note=LONG_NOTE))

    assert (await put_event(owner, note=LONG_NOTE)).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"note": LONG_NOTE},
        {"note": "🎂" * 500},
        {"note": "\x01" * 350},
        build_series_fields("n" * 500, exception_count=3),
    ],
    ids=["letters", "emoji", "escaped characters", "exceptions"],
)
async def test_text_counts_as_its_bytes_in_json(owner, set_limit, fields):
    set_limit(Event, max_text_byte_size=3000)
    await save_event(owner, **fields)

    response = await put_event(owner, **fields)

    assert get_limit_error(response) == (422, "text_limit_exceeded", "events", 3000)


async def test_group_past_its_limits_lists_every_row(owner, event_past_limits):
    assert len(await fetch_items(owner, "/events")) == 2


async def test_group_past_its_limits_can_lengthen_a_row(owner, event_past_limits):
    response = await put_event(owner, id=event_past_limits["id"], note=LONG_NOTE)

    assert response.json()["note"] == LONG_NOTE


async def test_group_past_its_limits_can_delete(owner, event_past_limits):
    await delete_event(owner, event_past_limits)

    assert len(await fetch_items(owner, "/events")) == 1


async def test_edits_past_the_text_limit_share_a_daily_allowance(owner, event_past_limits):
    event_id = event_past_limits["id"]
    await save_event(owner, id=event_id, **build_series_fields(LONG_NOTE, exception_count=14))

    response = await put_event(owner, id=event_id, **build_series_fields(LONG_NOTE, 28))

    assert get_error(response) == (422, "text_limit_exceeded")


async def test_tombstone_keeps_no_text(owner, fetch_rows):
    event = await save_event(owner, note=LONG_NOTE, **build_series_fields(LONG_NOTE, 1))

    await delete_event(owner, event)

    [tombstone] = await fetch_rows(select(Event))
    assert (tombstone.title, tombstone.note, tombstone.exceptions) == ("", "", [])


async def test_tombstones_of_the_last_year_limit_new_rows(factory, owner, clock, monkeypatch):
    monkeypatch.setattr(row_limit_service, "MAX_DELETION_COUNT", 2)
    for _ in range(2):
        await delete_event(owner, await save_event(owner))

    assert get_limit_error(await put_event(owner)) == (422, "deletion_limit_exceeded", "events", 2)
    clock.shift(timedelta(days=366))
    assert (await put_event(await factory.create_session(owner))).status_code == 200
