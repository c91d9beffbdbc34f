"""Limits the slides of whole-album stories, which have no StorySlide rows to count."""

from uuid import UUID

from sqlalchemy import func, select

from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem
from app.models.stories.story import MAX_SLIDE_COUNT, Story, StoryMode
from app.services.limits.row_limit_service import require_within_limit
from app.unit_of_work import UnitOfWork

MAX_ALBUM_SLIDE_COUNT = 250_000


async def require_album_slides_within_limit(
    unit_of_work: UnitOfWork, group_id: UUID, limit_factor: int = 1
) -> None:
    """Call it after adding a whole-album story or an item of its album, under lock_group_media."""
    item_count = (
        select(func.count())
        .where(MediaItem.album_id == Album.id, MediaItem.deleted_at.is_(None))
        .scalar_subquery()
    )
    album_slide_counts = await unit_of_work.session.scalars(
        select(func.count() * func.least(item_count, MAX_SLIDE_COUNT))
        .join_from(Story, Album)
        .where(Story.group_id == group_id, Story.deleted_at.is_(None))
        .where(Story.mode == StoryMode.ALBUM, Album.source == AlbumSource.GROUP)
        .group_by(Album.id)
    )
    limit = MAX_ALBUM_SLIDE_COUNT * limit_factor
    require_within_limit("row_limit_exceeded", "story_slides", sum(album_slide_counts), limit)
