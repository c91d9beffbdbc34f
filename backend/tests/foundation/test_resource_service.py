"""The write contract for a client that sends no baseVersion, with Album as the example resource."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.clock import get_current_time
from app.errors import ConflictError, GoneError, NotFoundError
from app.models.idempotency_record import IdempotencyRecord
from app.models.media.album import Album, AlbumSource
from app.schemas.media.album import AlbumWrite
from app.services.resource_service import (
    ResourceWrite,
    delete_resource,
    put_resource,
    select_resources,
)
from app.unit_of_work import open_unit_of_work
from tests.support.live_server import build_change_event

ALBUM_ID = uuid4()
ALBUM_CHANGE_EVENT = build_change_event("albums", ALBUM_ID)
EDIT_TIME = datetime(2024, 5, 1, 12, tzinfo=UTC)
FUTURE_TIME = datetime(2199, 1, 1, tzinfo=UTC)
ONE_MINUTE = timedelta(minutes=1)


@pytest.fixture
def put_album(runtime, owner):
    async def put_with_title(title, updated_at=EDIT_TIME, key=None, group_id=owner.group_id):
        body = AlbumWrite(title=title, source=AlbumSource.GROUP, updated_at=updated_at)
        write = ResourceWrite(ALBUM_ID, body, key)
        async with open_unit_of_work(runtime) as unit_of_work:
            return await put_resource(unit_of_work, Album, group_id, write)

    return put_with_title


@pytest.fixture
def delete_album(runtime, owner):
    async def delete_in_group(group_id=owner.group_id):
        async with open_unit_of_work(runtime) as unit_of_work:
            await delete_resource(unit_of_work, Album, group_id, ALBUM_ID, base_version=None)

    return delete_in_group


@pytest.fixture
def fetch_titles(fetch_rows, owner):
    query = select_resources(Album, owner.group_id).with_only_columns(Album.title)
    return lambda: fetch_rows(query)


async def test_newer_write_is_saved(put_album, fetch_titles):
    await put_album("First")

    await put_album("Second", EDIT_TIME + timedelta(milliseconds=1))

    assert await fetch_titles() == ["Second"]


@pytest.mark.parametrize("updated_at", [EDIT_TIME, EDIT_TIME - ONE_MINUTE])
async def test_different_write_that_is_not_newer_conflicts(put_album, updated_at):
    await put_album("First")

    with pytest.raises(ConflictError):
        await put_album("Second", updated_at)


@pytest.mark.parametrize("updated_at", [EDIT_TIME, EDIT_TIME - ONE_MINUTE, FUTURE_TIME])
async def test_identical_write_changes_nothing(put_album, owner, connect_socket, updated_at):
    await put_album("First")
    socket = await connect_socket(owner.token)

    album = await put_album("First", updated_at)

    assert album.updated_at == EDIT_TIME
    assert await socket.drain_events() == []


async def test_identical_newer_write_outranks_older_edit(put_album):
    await put_album("First")
    await put_album("First", EDIT_TIME + 2 * ONE_MINUTE)

    with pytest.raises(ConflictError):
        await put_album("Second", EDIT_TIME + ONE_MINUTE)


async def test_updated_at_is_capped_at_server_clock(put_album):
    album = await put_album("First", FUTURE_TIME)

    assert album.updated_at <= get_current_time()


async def test_replay_from_fast_clock_returns_later_edit(put_album):
    await put_album("First", FUTURE_TIME, key="entry-1")
    await put_album("Second", get_current_time())

    album = await put_album("First", FUTURE_TIME, key="entry-1")

    assert album.title == "Second"


async def test_key_of_rejected_write_is_not_recorded(put_album, fetch_rows):
    await put_album("First")

    with pytest.raises(ConflictError):
        await put_album("Second", key="entry-1")

    assert await fetch_rows(select(IdempotencyRecord)) == []


async def test_parallel_replays_create_one_row_and_one_event(
    put_album, fetch_titles, owner, connect_socket
):
    socket = await connect_socket(owner.token)

    await asyncio.gather(*(put_album("First") for _ in range(6)))

    assert await fetch_titles() == ["First"]
    assert await socket.drain_events() == [ALBUM_CHANGE_EVENT]


async def test_newest_of_parallel_writes_wins(put_album, fetch_titles):
    writes = (put_album(f"Edit {index}", EDIT_TIME + index * ONE_MINUTE) for index in (2, 5, 1, 4))

    await asyncio.gather(*writes, return_exceptions=True)

    assert await fetch_titles() == ["Edit 5"]


async def test_write_does_not_restore_deleted_row(put_album, delete_album, fetch_titles):
    await put_album("First")
    await delete_album()

    with pytest.raises(GoneError):
        await put_album("Second", get_current_time())

    assert await fetch_titles() == []


async def test_repeated_delete_emits_one_event(put_album, delete_album, owner, connect_socket):
    await put_album("First")
    socket = await connect_socket(owner.token)

    await delete_album()
    await delete_album()

    assert await socket.drain_events() == [ALBUM_CHANGE_EVENT]


async def test_id_of_another_group_is_not_found(put_album, delete_album, household):
    await put_album("First", key="entry-1")

    with pytest.raises(NotFoundError):
        await put_album("First", key="entry-1", group_id=household.group_id)
    with pytest.raises(NotFoundError):
        await delete_album(household.group_id)


async def test_purge_deletes_only_old_idempotency_records(put_album, clock, task_queue, fetch_rows):
    await put_album("First", key="old")
    clock.shift(timedelta(days=366))
    await put_album("First", key="recent")

    await task_queue.run_task("purge_idempotency_records")

    assert await fetch_rows(select(IdempotencyRecord.key)) == ["recent"]
