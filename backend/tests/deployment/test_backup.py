import asyncio
import os
import re
import sys
from contextlib import aclosing
from pathlib import Path

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from app.application import build_app
from app.models.base import Base
from tests.media.requests import upload_photo
from tests.support import databases
from tests.support.server_process import build_environment

DOCUMENTATION = (databases.BACKEND_DIRECTORY.parent / "docs/deployment.md").read_text()


async def run_documented_commands(program_name, settings, backup_directory):
    """Run the shell block of docs/deployment.md that calls program_name."""
    blocks = re.findall(r"```sh\n(.*?)```", DOCUMENTATION, re.DOTALL)
    [script] = [block for block in blocks if program_name in block]
    environment = build_environment(settings) | {
        "BACKUP_DIRECTORY": str(backup_directory),
        "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
    }
    process = await asyncio.create_subprocess_exec(
        "sh", "-euc", script, cwd=databases.BACKEND_DIRECTORY, env=environment
    )
    assert await process.wait() == 0


async def count_rows(engine):
    async with engine.connect() as connection:
        return {
            name: await connection.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }


@pytest.fixture
async def restore_new_backup(settings, gateways, tmp_path):
    """Backs up, restores to an empty database and a new directory, and returns an app on them."""
    database_name = await databases.create_database()
    restored_settings = settings.model_copy(
        update={
            "database_url": databases.build_database_url(database_name),
            "media_directory": tmp_path / "media",
        }
    )
    restored_app = build_app(restored_settings, gateways)

    async def back_up_and_restore():
        backup_directory = tmp_path / "backups" / "today"
        await run_documented_commands("pg_dump", settings, backup_directory)
        await run_documented_commands("pg_restore", restored_settings, backup_directory)
        return restored_app

    async with aclosing(restored_app.state.runtime):
        yield back_up_and_restore
    await databases.drop_database(database_name)


@pytest.mark.usefixtures("filled_database")
async def test_restored_database_has_every_row(runtime, restore_new_backup):
    restored_app = await restore_new_backup()

    assert await count_rows(restored_app.state.runtime.engine) == await count_rows(runtime.engine)


async def test_restored_server_serves_a_photo_to_a_signed_in_device(
    owner, album, settings, restore_new_backup
):
    photo = await upload_photo(owner, album)
    expected_content = (await owner.client.get(photo["displayUrl"])).content

    client = AsyncClient(
        transport=ASGITransport(await restore_new_backup()),
        base_url=settings.public_url,
        headers=owner.client.headers,
    )

    assert (await client.get("/health")).status_code == 200
    restored_photo = (await client.get(f"/media/{photo['id']}")).json()
    assert (await client.get(restored_photo["displayUrl"])).content == expected_content
