"""Creates and drops the database of a development or test server: python -m dev.database_cli.

It is separate from dev.cli, whose import of the whole app takes seconds.
"""

import asyncio
import sys
from pathlib import Path

import asyncpg
import redis
import typer
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from app.config import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"

cli = typer.Typer(pretty_exceptions_enable=False)
settings = Settings()
database_url = make_url(settings.database_url)
redis_client = redis.Redis.from_url(settings.redis_url)


async def execute_on_server(statement: str) -> None:
    server_url = database_url.set(database="postgres").render_as_string(hide_password=False)
    connection = await asyncpg.connect(server_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_missing_database() -> None:
    try:
        connection = await asyncpg.connect(settings.database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(
            f"CREATE DATABASE \"{database_url.database}\" TEMPLATE template0 ENCODING 'UTF8'"
        )


@cli.command()
def prepare_database() -> None:
    """Create and migrate the database."""
    try:
        redis_client.ping()
        asyncio.run(create_missing_database())
    except redis.RedisError as error:
        sys.exit(f"Redis is not available ({error}). Start it, or set REDIS_URL.")
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not available ({error}). Start it, or set DATABASE_URL.")
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


@cli.command()
def drop_database() -> None:
    """Drop the database and delete the Redis keys under REDIS_KEY_PREFIX."""
    asyncio.run(execute_on_server(f'DROP DATABASE "{database_url.database}" WITH (FORCE)'))
    for key in redis_client.scan_iter(settings.build_redis_key("*")):
        redis_client.delete(key)


if __name__ == "__main__":
    cli()
