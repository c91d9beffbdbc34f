"""Reads and removes media items."""

from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import ColumnElement, Select, delete, select, update

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import NotFoundError, UnprocessableError
from app.models.media.media_item import MediaItem, MediaKind
from app.models.stories.story import Story, StoryMode, StorySlide
from app.services.accounts.access_service import Member, require_author_or_owner
from app.services.media.deployment_service import require_media_directory
from app.services.media.erasure_service import erase_after_commit
from app.services.media.storage import get_item_directory
from app.services.resource_service import lock_resource, select_resources
from app.services.stories.story_change_service import emit_item_stories_changed
from app.unit_of_work import UnitOfWork

# A guest's photo that has been neither accepted nor rejected. Only its reviewer may see it.
IS_PENDING_REVIEW = (
    MediaItem.upload_link_id.is_not(None)
    & MediaItem.album_id.is_(None)
    & MediaItem.deleted_at.is_(None)
)


async def lock_group_media(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Serialize the transactions that check a rule across the group's albums, items and stories.

    Take it before any lock_resource, so that locks are always acquired in one order.
    """
    await acquire_lock(unit_of_work.session, f"group-media:{group_id}")


def select_media_items(group_id: UUID) -> Select[MediaItem]:
    return select_resources(MediaItem, group_id).where(
        MediaItem.deleted_at.is_(None), ~IS_PENDING_REVIEW
    )


async def get_media_item(unit_of_work: UnitOfWork, group_id: UUID, media_id: UUID) -> MediaItem:
    query = select_media_items(group_id).where(MediaItem.id == media_id)
    item = await unit_of_work.session.scalar(query)
    if item is None:
        raise NotFoundError("MediaItem", media_id)
    return item


async def reference_media(
    unit_of_work: UnitOfWork,
    group_id: UUID,
    *,
    album_item_ids: Iterable[UUID] = (),
    recording_ids: Iterable[UUID | None] = (),
) -> None:
    """Check that the media exists, and keep delete_unreferenced_media from deleting it."""
    missing_item_ids = set(album_item_ids)
    missing_recording_ids = set(filter(None, recording_ids))
    referenced_ids = missing_item_ids | missing_recording_ids
    is_referenced = MediaItem.id.in_(referenced_ids) & MediaItem.deleted_at.is_(None)

    await unit_of_work.session.execute(
        update(MediaItem)
        .where(
            is_referenced, MediaItem.group_id == group_id, MediaItem.unreferenced_since.is_not(None)
        )
        .values(unreferenced_since=None)
    )
    rows = await unit_of_work.session.execute(
        select(MediaItem.id, MediaItem.group_id, MediaItem.album_id, MediaItem.kind).where(
            is_referenced
        )
    )
    for row in rows:
        if row.group_id != group_id:
            raise NotFoundError("MediaItem", row.id)
        if row.album_id is not None:
            missing_item_ids.discard(row.id)
        elif row.kind is MediaKind.AUDIO:
            missing_recording_ids.discard(row.id)

    if missing_ids := sorted(map(str, missing_item_ids | missing_recording_ids)):
        raise UnprocessableError(
            "media_missing",
            f"{len(missing_ids)} referenced ids are not uploaded, deleted or of the wrong kind",
            mediaIds=missing_ids,
        )


async def get_rendition_path(unit_of_work: UnitOfWork, media_id: UUID, file_name: str) -> Path:
    """The caller has verified a signed URL, which stands in for the group check."""
    storage_key = await unit_of_work.session.scalar(
        select(MediaItem.storage_key).where(
            MediaItem.id == media_id, MediaItem.deleted_at.is_(None)
        )
    )
    if storage_key is None:
        raise NotFoundError("MediaItem", media_id)
    path = get_item_directory(unit_of_work.settings, storage_key) / file_name
    if not await aiofiles.os.path.isfile(path):
        await require_media_directory(unit_of_work)
        raise NotFoundError("Rendition", f"{media_id}/{file_name}")
    return path


async def remove_album_item(unit_of_work: UnitOfWork, member: Member, media_id: UUID) -> None:
    """Remove a photo or video from its album and from every story.

    Only the owner can remove one that another member chose for a photo-by-photo story.
    """
    group_id = member.group.id
    await lock_group_media(unit_of_work, group_id)
    item = await lock_resource(unit_of_work, MediaItem, group_id, media_id)
    if item is None or item.deleted_at is not None:
        return
    if item.album_id is None:
        raise NotFoundError("Album item", media_id)
    require_author_or_owner(member, item.uploader_id)
    listing_story_ids = select(StorySlide.story_id).where(StorySlide.media_item_id == media_id)
    if not member.is_owner:
        await require_no_story(
            unit_of_work,
            group_id,
            Story.id.in_(listing_story_ids)
            & (Story.mode == StoryMode.PHOTO)
            & Story.author_id.is_distinct_from(member.user.id),
        )

    await emit_item_stories_changed(unit_of_work, item)
    await unit_of_work.session.execute(
        update(Story).where(Story.id.in_(listing_story_ids)).values(version=Story.version + 1)
    )
    await unit_of_work.session.execute(
        delete(StorySlide).where(StorySlide.media_item_id == media_id)
    )
    await delete_media_items(unit_of_work, MediaItem.id == media_id)
    unit_of_work.emit_resource_changed(group_id, *MediaItem.resource_names)


async def require_no_story(
    unit_of_work: UnitOfWork, group_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Raise media_in_use, naming the story, when one of the group's stories matches condition."""
    query = select_resources(Story, group_id).where(condition).order_by(Story.title).limit(1)
    if story := await unit_of_work.session.scalar(query):
        raise UnprocessableError(
            "media_in_use", f"story {story.id} uses this media", storyTitle=story.title
        )


async def delete_media_items(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    """Turn the matching rows into tombstones, and delete their files after the commit."""
    storage_keys = await unit_of_work.session.scalars(
        update(MediaItem)
        .where(condition, MediaItem.deleted_at.is_(None))
        .values(deleted_at=get_current_time())
        .returning(MediaItem.storage_key)
    )
    await erase_after_commit(unit_of_work, storage_keys.all())
