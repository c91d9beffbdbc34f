import asyncio

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from app.database import build_engine
from app.models.base import Base
from tests.support import databases


@pytest.fixture
async def empty_database_name():
    name = await databases.create_database()
    yield name
    await databases.drop_database(name)


async def inspect_database(database_name, inspect_connection):
    engine = build_engine(databases.build_database_url(database_name))
    try:
        async with engine.connect() as connection:
            return await connection.run_sync(inspect_connection)
    finally:
        await engine.dispose()


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def list_table_names(connection):
    return inspect(connection).get_table_names()


def test_revisions_have_one_head(database_name):
    scripts = ScriptDirectory.from_config(databases.build_alembic_config(database_name))

    assert len(scripts.get_heads()) == 1, "Set the newest down_revision to the other head."


async def test_migrations_match_models(database_name):
    assert await inspect_database(database_name, find_schema_differences) == []


async def test_downgrade_removes_every_table(empty_database_name):
    config = databases.build_alembic_config(empty_database_name)
    await asyncio.to_thread(command.upgrade, config, "heads")

    await asyncio.to_thread(command.downgrade, config, "base")

    assert await inspect_database(empty_database_name, list_table_names) == ["alembic_version"]
