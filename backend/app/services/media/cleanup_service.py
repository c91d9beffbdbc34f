"""Periodic deletion of media that nothing references."""

from datetime import timedelta

from sqlalchemy import exists, or_, update

from app.clock import get_current_time
from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem, MediaKind
from app.models.stories.story import Story, StorySlide
from app.services.media.deployment_service import check_media_directory
from app.services.media.media_service import delete_media_items
from app.unit_of_work import UnitOfWork

# A device can upload a story's files and then stay offline before it sends the story.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=30)

NEEDS_REFERENCE = or_(
    MediaItem.kind == MediaKind.AUDIO,
    exists().where(Album.id == MediaItem.album_id, Album.source != AlbumSource.GROUP),
)
IS_REFERENCED = or_(
    exists().where(Story.recording_id == MediaItem.id),
    exists().where(StorySlide.recording_id == MediaItem.id),
    exists().where(StorySlide.media_item_id == MediaItem.id),
    exists().where(Note.recording_id == MediaItem.id),
    exists().where(Reply.recording_id == MediaItem.id),
)


async def delete_unreferenced_media(unit_of_work: UnitOfWork) -> None:
    """Delete recordings, and copies from a gallery or cloud album, that nothing uses any more."""
    if not await check_media_directory(unit_of_work):
        return
    now = get_current_time()
    await unit_of_work.session.execute(
        update(MediaItem)
        .where(
            MediaItem.deleted_at.is_(None),
            MediaItem.unreferenced_since.is_(None),
            NEEDS_REFERENCE,
            ~IS_REFERENCED,
        )
        .values(unreferenced_since=now)
    )
    # reference_media clears unreferenced_since.
    is_expired = MediaItem.unreferenced_since < now - UNREFERENCED_MEDIA_RETENTION
    await delete_media_items(unit_of_work, is_expired & ~IS_REFERENCED)
