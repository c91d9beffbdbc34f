"""A deployment of release 1.1.0, upgraded as an operator would and served by the current code."""

import asyncio
import json
import os
import shutil
from contextlib import aclosing
from datetime import datetime
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient
from pydantic import SecretStr

from app.application import build_app
from tests.support import databases
from tests.support.task_queue import TaskQueue

RELEASE_DIRECTORY = Path(__file__).parent / "release_1_1_0"
DATABASE_DUMP = (RELEASE_DIRECTORY / "database.sql").read_text("utf-8")
MANIFEST = json.loads((RELEASE_DIRECTORY / "manifest.json").read_bytes())
EXPECTED = json.loads((RELEASE_DIRECTORY / "expected.json").read_bytes())
RELEASE_TIME = datetime.fromisoformat(MANIFEST["time"])


class Deployment:
    def __init__(self, app):
        self.app = app
        self.runtime = app.state.runtime
        self.task_queue = TaskQueue(self.runtime)

    def build_client(self, account_name=None):
        """Return a client with the token that release 1.1.0 issued to account_name."""
        token = MANIFEST["tokens"][account_name] if account_name else None
        return AsyncClient(
            transport=ASGITransport(self.app),
            base_url=self.runtime.settings.public_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )


def copy_media_directory(media_directory):
    """Git keeps no modification times, which the cleanup task reads."""
    shutil.copytree(RELEASE_DIRECTORY / "media", media_directory)
    for path in media_directory.rglob("*"):
        os.utime(path, (RELEASE_TIME.timestamp(), RELEASE_TIME.timestamp()))


@pytest.fixture(scope="session")
async def upgraded_template_name():
    name = await databases.create_database()
    try:
        connection = await asyncpg.connect(databases.build_database_url(name))
        await connection.execute(DATABASE_DUMP)
        await connection.close()
        await asyncio.to_thread(command.upgrade, databases.build_alembic_config(name), "heads")
        yield name
    finally:
        await databases.drop_database(name)


@pytest.fixture
async def deployment(upgraded_template_name, settings, gateways, clock, tmp_path):
    clock.move_to(RELEASE_TIME)
    copy_media_directory(tmp_path / "media")
    database_name = await databases.create_database(upgraded_template_name)
    overrides = {
        "database_url": databases.build_database_url(database_name),
        "media_directory": tmp_path / "media",
        "secret_key": SecretStr(MANIFEST["secretKey"]),
    }
    app = build_app(settings.model_copy(update=overrides), gateways)
    async with aclosing(app.state.runtime):
        yield Deployment(app)
    await databases.drop_database(database_name)
