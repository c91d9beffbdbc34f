"""The trash holds item directories that have no MediaItem row.

A killed upload leaves one. So does each upload that is newer than a restored database backup.
"""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from app.clock import get_current_time
from app.config import Settings
from app.database import acquire_lock
from app.models.media.media_item import MediaItem
from app.services.media import storage
from app.services.media.deployment_service import check_media_directory, require_media_directory
from app.services.media.erasure_service import erase_deleted_files
from app.services.query_conditions import build_any_condition
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

# Longer than any upload or conversion, whose directory has no row while it runs.
ORPHAN_GRACE_PERIOD = timedelta(days=1)
TRASH_RETENTION = timedelta(days=30)
TRASH_LOCK_NAME = "media-trash"


async def delete_orphaned_files(unit_of_work: UnitOfWork) -> None:
    """Move directories without a row to the trash, and erase those that have expired there."""
    if not await check_media_directory(unit_of_work):
        return
    await acquire_lock(unit_of_work.session, TRASH_LOCK_NAME)
    await erase_deleted_files(unit_of_work)
    await _sweep_trash(unit_of_work)
    items_directory = storage.get_items_directory(unit_of_work.settings)
    for prefix_directory in await asyncio.to_thread(lambda: list(items_directory.glob("??"))):
        await _sweep_items(unit_of_work, prefix_directory)


async def restore_trash(unit_of_work: UnitOfWork) -> int:
    """Move every directory back out of the trash, and return their count."""
    await require_media_directory(unit_of_work)
    await acquire_lock(unit_of_work.session, TRASH_LOCK_NAME)
    directories = await asyncio.to_thread(_list_trash, unit_of_work.settings)
    for directory in directories:
        await _restore_directory(unit_of_work.settings, directory)
    return len(directories)


async def _sweep_items(unit_of_work: UnitOfWork, prefix_directory: Path) -> None:
    trash_directory = storage.get_trash_directory(unit_of_work.settings)
    directories = await asyncio.to_thread(
        _list_directories_older_than, prefix_directory, ORPHAN_GRACE_PERIOD
    )
    is_deleted_by_key = await _fetch_deletion_states(unit_of_work, directories)
    for directory in directories:
        if directory.name not in is_deleted_by_key:
            target = trash_directory / directory.name
            await asyncio.to_thread(storage.move_directory, directory, target)
            logger.warning(
                "moved %s to the trash for %d days, because no media item has this storage_key; "
                "`python -m app.cli restore-media` moves it back",
                directory,
                TRASH_RETENTION.days,
            )
        elif is_deleted_by_key[directory.name]:
            await storage.delete_directories([directory])


async def _sweep_trash(unit_of_work: UnitOfWork) -> None:
    trash_directory = storage.get_trash_directory(unit_of_work.settings)
    directories = await asyncio.to_thread(_list_trash, unit_of_work.settings)
    for key, is_deleted in (await _fetch_deletion_states(unit_of_work, directories)).items():
        if is_deleted:
            await storage.delete_directories([trash_directory / key])
        else:
            await _restore_directory(unit_of_work.settings, trash_directory / key)
            logger.warning("restored %s from the trash, because its media item is back", key)
    for directory in await asyncio.to_thread(
        _list_directories_older_than, trash_directory, TRASH_RETENTION
    ):
        await storage.delete_directories([directory])
        logger.warning("erased %s after %d days in the trash", directory, TRASH_RETENTION.days)


async def _restore_directory(settings: Settings, directory: Path) -> None:
    target = storage.get_item_directory(settings, directory.name)
    await asyncio.to_thread(storage.move_directory, directory, target)


async def _fetch_deletion_states(unit_of_work: UnitOfWork, paths: list[Path]) -> dict[str, bool]:
    """Map the storage key of each of paths that has a row to whether that row is a tombstone."""
    rows = await unit_of_work.session.execute(
        select(MediaItem.storage_key, MediaItem.deleted_at).where(
            build_any_condition(MediaItem.storage_key, [path.name for path in paths])
        )
    )
    return {key: deleted_at is not None for key, deleted_at in rows}


def _list_trash(settings: Settings) -> list[Path]:
    return list(storage.get_trash_directory(settings).glob("*/"))


def _list_directories_older_than(parent_directory: Path, age: timedelta) -> list[Path]:
    cutoff = get_current_time() - age
    directories = []
    for path in parent_directory.glob("*/"):
        # A refused upload can delete its directory between glob() and stat().
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                directories.append(path)
    return directories
