from uuid import UUID

from sqlalchemy import delete, exists, update

from app.clock import get_current_time
from app.database import allow_long_statements
from app.models.exchange.activity_entry import HISTORY_RESOURCE_NAME
from app.models.exchange.reply import Reply
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem
from app.models.notification import Notification
from app.models.stories.story import Story
from app.services.exchange.exchange_erasure_service import erase_replies
from app.services.media.cleanup_service import IS_REFERENCED, NEEDS_REFERENCE
from app.services.media.media_service import delete_media_items
from app.services.stories.story_service import detach_deleted_stories
from app.unit_of_work import UnitOfWork


async def erase_authored_stories(unit_of_work: UnitOfWork, group_id: UUID, author_id: UUID) -> None:
    """Delete the stories and replies of author_id, with the files that were uploaded only for them.

    The tombstones keep no text. The caller holds lock_group_media.
    """
    session = unit_of_work.session
    await allow_long_statements(session)
    now = get_current_time()
    erased_ids = await session.scalars(
        update(Story)
        .filter_by(group_id=group_id, author_id=author_id)
        .values(deleted_at=now, title="", narration="", fallback_author_name="")
        .returning(Story.id)
    )
    story_ids = erased_ids.all()
    await detach_deleted_stories(unit_of_work, group_id, story_ids)
    await session.execute(delete(Notification).where(Notification.story_id.in_(story_ids)))

    await erase_replies(unit_of_work, (Reply.group_id == group_id) & (Reply.sender_id == author_id))

    is_own_upload = (MediaItem.group_id == group_id) & (MediaItem.uploader_id == author_id)
    await delete_media_items(unit_of_work, is_own_upload & NEEDS_REFERENCE & ~IS_REFERENCED)
    await session.execute(
        update(Album)
        .filter_by(group_id=group_id, creator_id=author_id)
        .where(
            Album.source != AlbumSource.GROUP,
            ~exists().where(MediaItem.album_id == Album.id, MediaItem.deleted_at.is_(None)),
            ~exists().where(Story.album_id == Album.id, Story.deleted_at.is_(None)),
        )
        .values(deleted_at=now, title="", external_ref=None)
    )
    unit_of_work.emit_resource_changed(
        group_id,
        *Story.resource_names,
        *MediaItem.resource_names,
        "notifications",
        HISTORY_RESOURCE_NAME,
    )
