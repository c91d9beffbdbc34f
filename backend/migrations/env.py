"""Runs migrations on DATABASE_URL, or on config.attributes["database_url"] when it is set."""

import asyncio
import os

from alembic import context
from alembic.util import CommandError
from sqlalchemy import Connection

from app.database import build_engine
from app.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url", os.environ.get("DATABASE_URL"))
    if not database_url:
        raise CommandError("DATABASE_URL is not set")
    engine = build_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
