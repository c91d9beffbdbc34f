import asyncio

from sqlalchemy import text

from app.database import (
    MAX_CONNECTION_COUNT,
    POOL_POLL_INTERVAL_SEC,
    POOL_SIZE,
    TABLE_LOCK_GRACE_SEC,
)
from app.services.media.media_service import lock_group_media
from app.unit_of_work import open_unit_of_work
from tests.media.requests import upload_photo
from tests.support.databases import lock_table
from tests.support.waiting import wait_until

LONG_ADVISORY_LOCK_WAITS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
    "AND wait_event = 'advisory' "
    f"AND query_start < now() - interval '{TABLE_LOCK_GRACE_SEC + 4 * POOL_POLL_INTERVAL_SEC} s'"
)


async def test_backlog_for_a_locked_table_frees_the_pool_before_lock_timeout(
    api_process, remote_owner, runtime
):
    client = remote_owner.client
    async with lock_table(runtime.engine, "events"):
        backlog = [
            asyncio.create_task(client.get("/events")) for _ in range(3 * MAX_CONNECTION_COUNT)
        ]
        await wait_until(lambda: sum(not request.done() for request in backlog) < POOL_SIZE)
        unrelated_response = await client.get("/stories")

    assert unrelated_response.status_code == 200
    assert "lock timeout" not in api_process.log
    assert {response.status_code for response in await asyncio.gather(*backlog)} <= {200, 503}


async def test_exhausted_pool_does_not_cancel_waits_for_an_advisory_lock(
    remote_owner, album, runtime, fetch_rows
):
    photo = await upload_photo(remote_owner, album)

    async def has_exhausted_pool():
        return len(await fetch_rows(LONG_ADVISORY_LOCK_WAITS)) == MAX_CONNECTION_COUNT

    async with open_unit_of_work(runtime) as lock_holder:
        await lock_group_media(lock_holder, remote_owner.group_id)
        backlog = [
            asyncio.create_task(remote_owner.client.post(f"/media/{photo['id']}/conversion"))
            for _ in range(MAX_CONNECTION_COUNT)
        ]
        await wait_until(has_exhausted_pool)

    assert {response.status_code for response in await asyncio.gather(*backlog)} == {200}
