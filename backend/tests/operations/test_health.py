from contextlib import aclosing

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from app.application import build_app
from app.services.operations.schema_service import CODE_REVISION
from app.services.operations.status_service import run_check
from tests.conftest import TEMPLATE_NAME_KEY
from tests.support import databases
from tests.support.responses import get_error

SET_REVISION = "UPDATE alembic_version SET version_num = '{:04}'"


@pytest.fixture
async def check_changed_database(pytestconfig, settings, gateways):
    """Return /health's response and the status command's result, after a change to the schema."""
    name = await databases.create_database(pytestconfig.stash[TEMPLATE_NAME_KEY])
    update = {"database_url": databases.build_database_url(name)}
    app = build_app(settings.model_copy(update=update), gateways)

    async def execute_and_check(statement):
        async with app.state.runtime.engine.begin() as connection:
            await connection.execute(text(statement))
        client = AsyncClient(transport=ASGITransport(app), base_url=settings.public_url)
        return await client.get("/health"), await run_check(app.state.runtime, "database")

    async with aclosing(app.state.runtime):
        yield execute_and_check
    await databases.drop_database(name)


@pytest.mark.parametrize(
    ("statement", "expected_detail"),
    [
        ("DROP SCHEMA public CASCADE", "revision is missing"),
        ("DELETE FROM alembic_version", "alembic upgrade head"),
        (SET_REVISION.format(int(CODE_REVISION) - 1), "alembic upgrade head"),
        ("DROP TABLE notice_cards", "no table notice_cards"),
    ],
)
async def test_schema_that_is_behind_fails_health_and_status(
    check_changed_database, statement, expected_detail
):
    response, result = await check_changed_database(statement)

    assert get_error(response) == (503, "schema_mismatch")
    assert expected_detail in response.json()["detail"]
    assert not result.has_passed


async def test_schema_that_is_ahead_fails_only_status(check_changed_database):
    response, result = await check_changed_database(SET_REVISION.format(int(CODE_REVISION) + 1))

    assert (response.status_code, result.has_passed) == (200, False)
