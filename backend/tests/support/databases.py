"""Creates and drops the databases of a test run, on the server that DATABASE_URL names."""

import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from app.models.base import Base

BACKEND_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres"))


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def build_alembic_config(database_name):
    attributes = {"database_url": build_database_url(database_name)}
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes=attributes)


async def execute_on_server(statement):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(template_name="template0"):
    database_name = f"veranda_test_{uuid4().hex}"
    await execute_on_server(
        f"CREATE DATABASE {database_name} TEMPLATE {template_name} ENCODING 'UTF8'"
    )
    await execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    return database_name


async def drop_database(database_name):
    await execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


def create_template_database(pytest_config):
    database_name = asyncio.run(create_database())
    pytest_config.add_cleanup(lambda: asyncio.run(drop_database(database_name)))
    command.upgrade(build_alembic_config(database_name), "heads")
    return database_name


async def delete_all_rows(engine):
    # One statement defers the foreign key checks to its end, and is much faster than TRUNCATE.
    deletions = ", ".join(
        f'deleted_{table_name} AS (DELETE FROM "{table_name}")'
        for table_name in Base.metadata.tables
    )
    async with engine.begin() as connection:
        await connection.execute(text(f"WITH {deletions} SELECT 1"))


@asynccontextmanager
async def lock_table(engine, table_name, mode="ACCESS EXCLUSIVE"):
    async with engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name} IN {mode} MODE"))
        yield


def select_lock_waits(table_name):
    return text(
        "SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database WHERE "
        f"datname = current_database() AND relation = '{table_name}'::regclass AND NOT granted"
    )


async def delete_redis_keys(runtime):
    """Delete the keys under the test run's own prefix."""
    if keys := await runtime.redis.keys(runtime.settings.build_redis_key("*")):
        await runtime.redis.delete(*keys)
