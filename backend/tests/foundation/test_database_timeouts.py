import asyncio
from contextlib import aclosing

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from app.application import build_app
from app.celery_application import build_celery
from app.database import API_SESSION_SETTINGS, TASK_SESSION_SETTINGS, build_engine
from tests.media.requests import create_album, upload_photo
from tests.support.databases import lock_table
from tests.support.responses import get_error
from tests.support.waiting import wait_until

SHORT_TIMEOUT = "300ms"
TIMEOUTS_QUERY = text(
    "SELECT current_setting('lock_timeout'), current_setting('statement_timeout')"
)
LONG_TABLE_LOCK_WAITS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
    f"AND wait_event = 'relation' AND query_start < now() - interval '{SHORT_TIMEOUT}'"
)


@pytest.fixture
async def short_timeout_client(settings, gateways, owner, monkeypatch, setting_name):
    """The owner's client for an app whose setting_name is SHORT_TIMEOUT."""
    monkeypatch.setitem(API_SESSION_SETTINGS, setting_name, SHORT_TIMEOUT)
    app = build_app(settings, gateways)
    async with aclosing(app.state.runtime):
        yield AsyncClient(
            transport=ASGITransport(app), base_url=settings.public_url, headers=owner.client.headers
        )


async def fetch_timeouts(engine):
    async with engine.connect() as connection:
        return tuple((await connection.execute(TIMEOUTS_QUERY)).one())


async def test_api_connection_has_timeouts(runtime):
    assert await fetch_timeouts(runtime.engine) == ("5s", "15s")


async def test_connection_of_a_migration_or_command_has_no_timeouts(settings):
    engine = build_engine(settings.database_url)

    timeouts = await fetch_timeouts(engine)

    await engine.dispose()
    assert timeouts == ("0", "0")


@pytest.mark.parametrize("setting_name", ["lock_timeout", "statement_timeout"])
async def test_request_that_times_out_returns_503(short_timeout_client, runtime):
    async with lock_table(runtime.engine, "events"):
        response = await short_timeout_client.get("/events")

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("setting_name", ["statement_timeout"])
@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/group/export"), ("DELETE", "/me"), ("DELETE", "/albums/{id}")]
)
async def test_bulk_request_outlasts_statement_timeout(
    owner, short_timeout_client, runtime, fetch_rows, method, path
):
    album = await create_album(owner)
    await upload_photo(owner, album)

    async with lock_table(runtime.engine, "media_items"):
        request = asyncio.create_task(short_timeout_client.request(method, path.format_map(album)))
        await wait_until(lambda: request.done() or fetch_rows(LONG_TABLE_LOCK_WAITS))

    assert (await request).is_success


async def test_locked_table_does_not_occupy_a_worker(settings, gateways, runtime, monkeypatch):
    monkeypatch.setitem(TASK_SESSION_SETTINGS, "lock_timeout", SHORT_TIMEOUT)

    with build_celery(settings, gateways) as celery:
        async with lock_table(runtime.engine, "invites"):
            result = await asyncio.to_thread(celery.tasks["purge_invites"].apply)

    assert "lock timeout" in str(result.result)
