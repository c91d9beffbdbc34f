"""Ties MEDIA_DIRECTORY to its database, with a deployment id that both store.

Whatever writes or deletes files checks the two ids first. Neither is cached, because a disk can
be unmounted, or a database restored, under a running process.
"""

import asyncio
import logging
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from app.config import Settings
from app.database import acquire_lock
from app.errors import ServiceUnavailableError
from app.models.media.deployment import Deployment
from app.models.media.media_item import MediaItem
from app.services.media import storage
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

MARKER_NAME = f"MEDIA_DIRECTORY/{storage.MARKER_FILE_NAME}"
# Storage keys are random, so the first ones are a uniform sample.
MAX_SAMPLED_KEY_COUNT = 200
LIVE_KEY_QUERY = select(MediaItem.storage_key).where(MediaItem.deleted_at.is_(None))


class MediaUnavailableError(ServiceUnavailableError):
    def __init__(self, cause: str) -> None:
        super().__init__(
            "media_unavailable",
            f"{cause}. Check that the media disk is mounted and that DATABASE_URL is right; "
            "if both are, run `python -m app.cli adopt-media-directory`",
        )


class StorageComparison(NamedTuple):
    matched_count: int
    missing_directory_count: int
    orphaned_directory_count: int


async def require_media_directory(unit_of_work: UnitOfWork) -> None:
    """Raise 503 unless the ids match. Commits when it gives the database its first id."""
    database_id = await _find_database_id(unit_of_work) or await _adopt_if_safe(unit_of_work)
    directory_id = await _read_directory_id(unit_of_work.settings)
    if directory_id is None:
        raise MediaUnavailableError(f"{MARKER_NAME} is missing")
    if directory_id != database_id:
        raise MediaUnavailableError(
            f"{MARKER_NAME} is {directory_id}, but the database's deployment id is {database_id}"
        )


async def check_media_directory(unit_of_work: UnitOfWork) -> bool:
    """Like require_media_directory, but log the cause and return False."""
    try:
        await require_media_directory(unit_of_work)
    except MediaUnavailableError as error:
        logger.error("no media file is written or deleted: %s", error.detail)
        return False
    return True


async def force_adoption(unit_of_work: UnitOfWork) -> None:
    """Tie the directory to the database, whatever either holds."""
    await _store_id(unit_of_work, await _lock_database_id(unit_of_work) or uuid4())


async def compare_storage(unit_of_work: UnitOfWork) -> StorageComparison:
    live_keys = set(await unit_of_work.session.scalars(LIVE_KEY_QUERY))
    directories = storage.iterate_directories(unit_of_work.settings)
    stored_keys = await asyncio.to_thread(lambda: {path.name for path in directories})
    return StorageComparison(
        len(live_keys & stored_keys), len(live_keys - stored_keys), len(stored_keys - live_keys)
    )


async def _adopt_if_safe(unit_of_work: UnitOfWork) -> UUID:
    if parallel_adoption_id := await _lock_database_id(unit_of_work):
        await unit_of_work.commit()
        return parallel_adoption_id
    settings = unit_of_work.settings
    sample_query = LIVE_KEY_QUERY.order_by(MediaItem.storage_key).limit(MAX_SAMPLED_KEY_COUNT)
    keys = (await unit_of_work.session.scalars(sample_query)).all()
    if keys:
        # Release 1.1.0 could write uploads to an empty mount point, so most keys must match.
        found_count = len(await asyncio.to_thread(storage.list_directories, settings, keys))
        if found_count <= len(keys) / 2:
            raise MediaUnavailableError(
                f"MEDIA_DIRECTORY has the files of only {found_count} of {len(keys)} media items"
            )
        # A marker exists after an interrupted adoption, or for a backup from before the ids.
        deployment_id = await _read_directory_id(settings) or uuid4()
    else:
        if await asyncio.to_thread(lambda: any(storage.iterate_directories(settings))):
            raise MediaUnavailableError(
                "MEDIA_DIRECTORY has files, but the database has no media items"
            )
        # Reusing a marker's id would share the directory with the database that wrote it.
        deployment_id = uuid4()
    await _store_id(unit_of_work, deployment_id)
    return deployment_id


async def _store_id(unit_of_work: UnitOfWork, deployment_id: UUID) -> None:
    """Write the marker before the row, because a database with an id never adopts again."""
    try:
        await asyncio.to_thread(storage.write_marker, unit_of_work.settings, deployment_id)
    except OSError as error:
        raise MediaUnavailableError(f"{MARKER_NAME} is not writable: {error.strerror}") from error
    await unit_of_work.session.merge(Deployment(id=deployment_id))
    await unit_of_work.commit()


async def _find_database_id(unit_of_work: UnitOfWork) -> UUID | None:
    return await unit_of_work.session.scalar(select(Deployment.id))


async def _lock_database_id(unit_of_work: UnitOfWork) -> UUID | None:
    await acquire_lock(unit_of_work.session, "deployment-id")
    return await _find_database_id(unit_of_work)


async def _read_directory_id(settings: Settings) -> UUID | None:
    try:
        return await asyncio.to_thread(storage.read_marker, settings)
    except FileNotFoundError:
        return None
    except OSError as error:
        raise MediaUnavailableError(f"{MARKER_NAME} is not readable: {error.strerror}") from error
    except ValueError as error:
        raise MediaUnavailableError(f"{MARKER_NAME} does not hold a UUID") from error
