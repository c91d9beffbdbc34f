"""Fixtures that unmount the disk, or reset the database, of a deployment that has photos."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.fuzzing.database_snapshot import take_database_snapshot
from tests.media.requests import create_album, upload_photo
from tests.support.databases import delete_all_rows

MARKER_FILE_NAME = "deployment-id"


def read_tree(directory):
    """Map every path under directory to its content, or to None for a directory."""
    return {path: path.read_bytes() if path.is_file() else None for path in directory.rglob("*")}


def list_trash(settings):
    return list(settings.media_directory.glob("trash/*"))


@pytest.fixture
async def album(owner):
    return await create_album(owner)


@pytest.fixture
async def photos(owner, album):
    return [await upload_photo(owner, album) for _ in range(3)]


@pytest.fixture
def run_cleanup(task_queue, clock):
    async def run_tasks_after(day_count):
        clock.shift(timedelta(days=day_count))
        await task_queue.run_task("delete_unreferenced_media")
        await task_queue.run_task("delete_orphaned_files")

    return run_tasks_after


@pytest.fixture
def unmount_disk(settings, tmp_path):
    """Leave an empty mount point, and return a function that mounts the disk again."""

    def use_empty_directory():
        disk_directory, settings.media_directory = settings.media_directory, tmp_path
        return lambda: setattr(settings, "media_directory", disk_directory)

    return use_empty_directory


@pytest.fixture
def use_empty_database(runtime):
    """Empty the database, and return a function that restores it."""

    async def back_up_and_delete_rows():
        restore_rows = await take_database_snapshot(runtime.engine)
        await delete_all_rows(runtime.engine)
        return restore_rows

    return back_up_and_delete_rows


@pytest.fixture
def delete_database_id(runtime):
    """Leave the database as its migration from release 1.1.0 does."""

    async def delete_deployment_row():
        async with runtime.engine.begin() as connection:
            await connection.execute(text("DELETE FROM deployments"))

    return delete_deployment_row
