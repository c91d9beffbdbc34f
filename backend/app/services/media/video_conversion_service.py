"""Converts uploaded videos in Celery.

A worker holds an advisory lock on a video while it converts. PostgreSQL releases the lock when
the worker dies, so a task for any unconverted video can safely be enqueued again at any time.
"""

import asyncio
import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from app.clock import get_current_time
from app.database import try_acquire_lock
from app.errors import ApiError, InsufficientStorageError
from app.models.media.media_item import MediaItem, UploadState
from app.models.stories.story import Story
from app.services.media import storage
from app.services.media.deployment_service import check_media_directory
from app.services.media.errors import OutOfMemoryError
from app.services.media.media_service import get_media_item, lock_group_media
from app.services.media.pipelines.renditions import ORIGINAL_FILE_NAME
from app.services.media.pipelines.scheduler import PipelineCost, run_pipeline
from app.services.media.pipelines.video.conversion import convert_video
from app.services.stories.story_change_service import emit_item_stories_changed
from app.services.stories.story_notification_service import announce_playable_stories
from app.unit_of_work import UnitOfWork, open_unit_of_work

logger = logging.getLogger(__name__)

MAX_CONVERSION_ATTEMPT_COUNT = 3
MIN_REQUEUE_AGE = timedelta(minutes=1)
# The memory of a 1080p conversion. With less available, a failure raises OutOfMemoryError.
CONVERSION_COST = PipelineCost(500_000_000)

CHANGED_RESOURCE_NAMES = (*MediaItem.resource_names, *Story.resource_names)
IS_UNCONVERTED = (MediaItem.upload_state == UploadState.UPLOADING) & MediaItem.deleted_at.is_(None)


async def convert_uploaded_video(unit_of_work: UnitOfWork, media_id: str) -> None:
    if not await check_media_directory(unit_of_work):
        return
    # The lock has its own transaction, because unit_of_work commits before it converts.
    async with open_unit_of_work(unit_of_work.runtime) as lock_holder:
        if not await try_acquire_lock(lock_holder.session, f"video-conversion:{media_id}"):
            return
        query = select(MediaItem).where(MediaItem.id == UUID(media_id), IS_UNCONVERTED)
        if item := await unit_of_work.session.scalar(query):
            await _attempt_conversion(unit_of_work, item)


async def requeue_unconverted_videos(unit_of_work: UnitOfWork) -> None:
    """Recover from a dead worker, a full disk, or an enqueue that Redis never received."""
    cutoff = get_current_time() - MIN_REQUEUE_AGE
    query = select(MediaItem.id).where(IS_UNCONVERTED, MediaItem.created_at < cutoff)
    for media_id in await unit_of_work.session.scalars(query):
        unit_of_work.enqueue_task(convert_uploaded_video, media_id=media_id)


async def decrement_attempt_count(unit_of_work: UnitOfWork, media_id: str) -> None:
    """Run at worker shutdown, so that an interrupted conversion does not count as an attempt."""
    await unit_of_work.session.execute(
        update(MediaItem)
        .where(MediaItem.id == UUID(media_id), MediaItem.conversion_attempt_count > 0)
        .values(conversion_attempt_count=MediaItem.conversion_attempt_count - 1)
    )


async def retry_conversion(unit_of_work: UnitOfWork, group_id: UUID, media_id: UUID) -> MediaItem:
    """An item that has not failed is returned unchanged, so that a repeated request is harmless."""
    await lock_group_media(unit_of_work, group_id)
    item = await get_media_item(unit_of_work, group_id, media_id)
    await retry_failed_conversions(unit_of_work, MediaItem.id == media_id)
    return item


async def retry_failed_conversions(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> int:
    """Give each failed video that matches condition new attempts, and return their number."""
    result = await unit_of_work.session.execute(
        update(MediaItem)
        .where(
            condition, MediaItem.upload_state == UploadState.FAILED, MediaItem.deleted_at.is_(None)
        )
        .values(upload_state=UploadState.UPLOADING, failure_code=None, conversion_attempt_count=0)
        .returning(MediaItem.id, MediaItem.group_id)
    )
    rows = result.all()
    for media_id, group_id in rows:
        unit_of_work.enqueue_task(convert_uploaded_video, media_id=media_id)
        unit_of_work.emit_resource_changed(group_id, *CHANGED_RESOURCE_NAMES)
    return len(rows)


async def _attempt_conversion(unit_of_work: UnitOfWork, item: MediaItem) -> None:
    if item.conversion_attempt_count >= MAX_CONVERSION_ATTEMPT_COUNT:
        await _finish_conversion(unit_of_work, item, failure_code="conversion_failed")
        return
    # Committed first, so that a video that crashes the worker uses up its attempts.
    item.conversion_attempt_count += 1
    await unit_of_work.commit()
    try:
        await _write_renditions(unit_of_work, item)
    except InsufficientStorageError:
        # The video is not at fault, so it keeps its attempts until storage recovers.
        item.conversion_attempt_count -= 1
        await unit_of_work.commit()
        raise
    except OutOfMemoryError:
        # The video stays unconverted, and is enqueued again.
        raise
    except ApiError as error:
        await _finish_conversion(unit_of_work, item, failure_code=error.code)
    else:
        await _finish_conversion(unit_of_work, item, failure_code=None)


async def _write_renditions(unit_of_work: UnitOfWork, item: MediaItem) -> None:
    item_directory = storage.get_item_directory(unit_of_work.settings, item.storage_key)
    source_path = item_directory / ORIGINAL_FILE_NAME
    # Partial output stays out of item_directory; delete_orphaned_files removes a dead worker's.
    async with storage.create_item_directory(unit_of_work.settings) as output_directory:
        with storage.translate_storage_errors():
            pipeline = partial(convert_video, source_path, output_directory)
            properties = await run_pipeline(CONVERSION_COST, pipeline)
            await asyncio.to_thread(storage.move_files, output_directory, item_directory)
            stored_byte_size = await asyncio.to_thread(storage.sync_item_directory, item_directory)
    await storage.delete_directories([output_directory])
    item.stored_byte_size = stored_byte_size
    item.duration_ms = properties.duration_ms
    item.display_byte_size = properties.display_byte_size
    item.placeholder_color = properties.placeholder_color


async def _finish_conversion(
    unit_of_work: UnitOfWork, item: MediaItem, *, failure_code: str | None
) -> None:
    # Flushing item would lock its row before lock_group_media, the reverse of a removal's order.
    with unit_of_work.session.no_autoflush:
        # item moves to another group when its own is merged during the conversion.
        await unit_of_work.session.refresh(item, ["group_id"])
        await lock_group_media(unit_of_work, item.group_id)
    item.upload_state = UploadState.DONE if failure_code is None else UploadState.FAILED
    item.failure_code = failure_code
    await announce_playable_stories(unit_of_work, item.group_id)
    unit_of_work.emit_resource_changed(item.group_id, *MediaItem.resource_names)
    await emit_item_stories_changed(unit_of_work, item)
    await unit_of_work.commit()
    if failure_code is not None:
        logger.warning("video %s failed with %s", item.id, failure_code)
