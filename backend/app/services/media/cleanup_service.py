"""Periodic deletion of media that nothing references."""

import asyncio
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ARRAY, Text, any_, exists, literal, or_, select, update

from app.clock import get_current_time
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem, MediaKind
from app.models.stories.story import Story, StorySlide
from app.services.media.media_service import delete_media_items
from app.services.media.storage import delete_directories, get_items_directory
from app.unit_of_work import UnitOfWork

# Longer than any upload or conversion, whose directory has no row while it runs.
ORPHANED_FILE_RETENTION = timedelta(days=1)
# A device can upload a story's files and then stay offline before it sends the story.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=30)

EXISTS_ONLY_FOR_STORIES = or_(
    MediaItem.kind == MediaKind.AUDIO,
    exists().where(Album.id == MediaItem.album_id, Album.source != AlbumSource.GROUP),
)
IS_REFERENCED = or_(
    exists().where(Story.recording_id == MediaItem.id),
    exists().where(StorySlide.recording_id == MediaItem.id),
    exists().where(StorySlide.media_item_id == MediaItem.id),
)


async def delete_orphaned_files(unit_of_work: UnitOfWork) -> None:
    """Delete directories without a live row, which a killed process or a deleted group leaves."""
    cutoff = get_current_time() - ORPHANED_FILE_RETENTION
    items_directory = get_items_directory(unit_of_work.settings)
    for prefix_directory in await asyncio.to_thread(lambda: list(items_directory.glob("??"))):
        directories = await asyncio.to_thread(_list_unmodified_since, prefix_directory, cutoff)
        live_key_query = select(MediaItem.storage_key).where(
            MediaItem.storage_key
            == any_(literal([path.name for path in directories], ARRAY(Text))),
            MediaItem.deleted_at.is_(None),
        )
        live_keys = set(await unit_of_work.session.scalars(live_key_query))
        await delete_directories([path for path in directories if path.name not in live_keys])


async def delete_unreferenced_media(unit_of_work: UnitOfWork) -> None:
    """Delete recordings, and copies from a gallery or cloud album, that no story uses any more."""
    now = get_current_time()
    await unit_of_work.session.execute(
        update(MediaItem)
        .where(
            MediaItem.deleted_at.is_(None),
            MediaItem.unreferenced_since.is_(None),
            EXISTS_ONLY_FOR_STORIES,
            ~IS_REFERENCED,
        )
        .values(unreferenced_since=now)
    )
    # Saving a story clears unreferenced_since on the items that it uses.
    is_expired = MediaItem.unreferenced_since < now - UNREFERENCED_MEDIA_RETENTION
    await delete_media_items(unit_of_work, is_expired & ~IS_REFERENCED)


def _list_unmodified_since(parent_directory: Path, cutoff: datetime) -> list[Path]:
    directories = []
    for path in parent_directory.iterdir():
        # A refused upload can delete its directory between iterdir() and stat().
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                directories.append(path)
    return directories
