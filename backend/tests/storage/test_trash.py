"""A directory without a row stays in the trash for 30 days. A deleted item does not."""

import shutil
from uuid import uuid4

import pytest

from app.clock import get_current_time
from app.models.media.media_item import MediaItem
from app.services.media.storage import get_item_directory
from tests.fuzzing.database_snapshot import take_database_snapshot
from tests.media.requests import build_media_path, fetch_items, list_item_directories, upload_photo
from tests.storage.conftest import MARKER_FILE_NAME, list_trash
from tests.support.commands import run_command


@pytest.fixture
async def restore_newest_backup(owner, album, photos, runtime, run_cleanup):
    """Two more photos are uploaded, and trashed after the restore of an older backup."""
    restore_older_backup = await take_database_snapshot(runtime.engine)
    await upload_photo(owner, album)
    await upload_photo(owner, album)
    restore_newest_backup = await take_database_snapshot(runtime.engine)
    await restore_older_backup()
    await run_cleanup(2)
    return restore_newest_backup


async def fetch_rendition_statuses(owner, album):
    items = await fetch_items(owner, build_media_path(album))
    return [(await owner.client.get(item["displayUrl"])).status_code for item in items]


def count_originals(settings):
    return len(list(settings.media_directory.rglob("original")))


@pytest.fixture
async def orphan_directory(client, settings):
    await client.get("/health")
    directory = get_item_directory(settings, uuid4().hex)
    directory.mkdir(parents=True)
    return directory


@pytest.mark.usefixtures("orphan_directory")
@pytest.mark.parametrize(("day_count", "expected_count"), [(0.5, 0), (2, 1), (90, 1)])
async def test_directory_without_a_row_is_trashed_after_a_day(
    settings, run_cleanup, day_count, expected_count
):
    await run_cleanup(day_count)

    assert len(list_trash(settings)) == expected_count


async def test_log_names_trashed_directory_and_restore_command(
    orphan_directory, run_cleanup, caplog
):
    await run_cleanup(2)

    [message] = caplog.messages
    assert orphan_directory.name in message
    assert "restore-media" in message


@pytest.mark.usefixtures("restore_newest_backup")
@pytest.mark.parametrize(("day_count", "expected_count"), [(29.9, 5), (30.1, 3)])
async def test_older_backup_loses_no_original_for_30_days(
    settings, run_cleanup, day_count, expected_count
):
    await run_cleanup(day_count)

    assert count_originals(settings) == expected_count


async def test_command_restores_trash(owner, album, settings, restore_newest_backup):
    await restore_newest_backup()

    result = await run_command(settings, "restore-media")

    assert "Restored directories: 2" in result.output
    assert await fetch_rendition_statuses(owner, album) == [200] * 5


@pytest.mark.usefixtures("restore_newest_backup")
async def test_command_reports_restored_directories_that_still_have_no_row(settings):
    result = await run_command(settings, "restore-media")

    assert "Directories without a media item: 2" in result.output


async def test_command_completes_partly_copied_directory(
    owner, album, settings, restore_newest_backup
):
    await restore_newest_backup()
    trashed_directory = list_trash(settings)[0]
    item_directory = get_item_directory(settings, trashed_directory.name)
    item_directory.mkdir(parents=True)
    shutil.copy(trashed_directory / "original", item_directory)

    await run_command(settings, "restore-media")

    assert await fetch_rendition_statuses(owner, album) == [200] * 5


@pytest.mark.usefixtures("restore_newest_backup")
async def test_command_moves_nothing_on_a_mismatch(settings):
    (settings.media_directory / MARKER_FILE_NAME).write_text(str(uuid4()))

    result = await run_command(settings, "restore-media")

    assert (result.exit_code, len(list_trash(settings))) == (1, 2)
    assert "adopt-media-directory" in result.output


async def test_cleanup_restores_directory_whose_row_is_back(
    owner, album, restore_newest_backup, run_cleanup
):
    await restore_newest_backup()

    await run_cleanup(31)

    assert await fetch_rendition_statuses(owner, album) == [200] * 5


async def test_removal_erases_trashed_directory(owner, album, settings, restore_newest_backup):
    await restore_newest_backup()
    *_, photo = await fetch_items(owner, build_media_path(album))

    await owner.client.delete(f"/media/{photo['id']}")

    assert count_originals(settings) == 4


async def test_leftover_of_tombstone_is_erased(factory, photos, settings, run_cleanup):
    await factory.update_row(MediaItem, photos[0]["id"], deleted_at=get_current_time())

    await run_cleanup(2)

    assert count_originals(settings) == 2


@pytest.mark.usefixtures("photos")
async def test_deleted_group_is_erased_when_its_task_is_lost(
    owner, settings, task_queue, run_cleanup
):
    await owner.client.delete("/me")
    task_queue.pop_tasks()

    await run_cleanup(2)

    assert count_originals(settings) == 0


async def test_queued_group_erasure_keeps_the_items_of_a_restored_backup(
    owner, photos, settings, runtime, task_queue
):
    restore_backup = await take_database_snapshot(runtime.engine)
    await owner.client.delete("/me")
    await restore_backup()

    await task_queue.run_queued_tasks()

    assert count_originals(settings) == len(photos)


async def test_photo_removed_without_the_disk_is_erased_when_it_is_back(
    owner, photos, settings, task_queue, unmount_disk
):
    mount_disk = unmount_disk()
    await owner.client.delete(f"/media/{photos[0]['id']}")
    await task_queue.run_task("erase_deleted_files")

    mount_disk()
    await task_queue.run_task("erase_deleted_files")

    assert count_originals(settings) == 2


async def test_failed_erasure_is_repeated(owner, photos, settings, task_queue, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", lambda *_, **__: None)
        await owner.client.delete(f"/media/{photos[0]['id']}")

    await task_queue.run_task("erase_deleted_files")

    assert len(list_item_directories(settings)) == 2
