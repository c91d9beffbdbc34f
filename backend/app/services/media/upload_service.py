"""Turns a stream of bytes into a media item, whichever route or webhook received it."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import func, select

from app.errors import ConflictError, GoneError, UnprocessableError
from app.models.group import Group
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem, MediaKind, UploadState
from app.models.stories.story import Story, StoryMode
from app.schemas.media.media_item import BatchPosition
from app.services.accounts.group_service import get_member
from app.services.guest_uploads.link_access_service import consume_link_quota
from app.services.limits.album_slide_limit_service import require_album_slides_within_limit
from app.services.limits.row_limit_service import add_row, require_capacity
from app.services.limits.storage_limit_service import require_storage
from app.services.media import disk_space, ingest, storage
from app.services.media.deployment_service import require_media_directory
from app.services.media.media_service import lock_group_media
from app.services.media.pipelines.capture_time import select_taken_at
from app.services.media.video_conversion_service import convert_uploaded_video
from app.services.resource_service import get_resource, lock_resource, select_resources
from app.services.stories.story_change_service import emit_stories_changed
from app.services.stories.story_notification_service import announce_playable_stories
from app.unit_of_work import UnitOfWork


@dataclass
class IncomingFile:
    """media_id, batch_position and name may be set as late as the end of chunks.

    min_byte_size allows an early refusal. name is read only for a date, and is not stored.
    """

    chunks: AsyncIterator[bytes]
    media_id: UUID | None = None
    min_byte_size: int = 0
    batch_position: BatchPosition | None = None
    name: str = ""


@dataclass(frozen=True)
class UploadTarget:
    group_id: UUID
    uploader_id: UUID | None
    accepted_kinds: tuple[MediaKind, ...]
    album_id: UUID | None = None
    upload_link_id: UUID | None = None
    guest_name: str | None = None


async def store_upload(
    unit_of_work: UnitOfWork, target: UploadTarget, incoming_file: IncomingFile
) -> MediaItem:
    """Store the file and return its item, or the existing item when the upload is a replay.

    Commits unit_of_work before it reads incoming_file, so that no connection is held meanwhile.
    The new row is flushed after its files are on disk, and commits with the caller's changes.
    """
    await _find_target_album(unit_of_work, target)
    await require_media_directory(unit_of_work)
    await unit_of_work.commit()

    header = await ingest.receive_header(incoming_file.chunks)
    kind = ingest.detect_kind(header, target.accepted_kinds)
    ingest.require_byte_size_within_limit(kind, incoming_file.min_byte_size)
    if incoming_file.media_id is not None:
        if replayed_item := await _find_replayed_item(unit_of_work, target, incoming_file.media_id):
            return replayed_item
        await require_storage(unit_of_work, target.group_id, incoming_file.min_byte_size)
        await require_capacity(unit_of_work, MediaItem, target.group_id, 1)
        await unit_of_work.commit()

    async with storage.create_item_directory(unit_of_work.settings) as directory:
        with storage.translate_storage_errors():
            chunks = disk_space.stream_while_space_remains(
                unit_of_work.settings, incoming_file.chunks, incoming_file.min_byte_size
            )
            await ingest.write_original(directory, kind, header, chunks)
            if incoming_file.media_id is None:
                raise UnprocessableError("validation_failed", "the upload has no id")
            properties = await ingest.process_original(directory, kind)
            stored_byte_size = await asyncio.to_thread(storage.sync_item_directory, directory)

        # The disk can have been unmounted while the file arrived.
        await require_media_directory(unit_of_work)
        await lock_group_media(unit_of_work, target.group_id)
        if replayed_item := await _find_replayed_item(unit_of_work, target, incoming_file.media_id):
            await storage.delete_directories([directory])
            return replayed_item
        item = MediaItem(
            id=incoming_file.media_id,
            group_id=target.group_id,
            album_id=target.album_id,
            uploader_id=target.uploader_id,
            upload_link_id=target.upload_link_id,
            guest_name=target.guest_name,
            kind=kind,
            storage_key=directory.name,
            stored_byte_size=stored_byte_size,
            upload_state=UploadState.UPLOADING if kind is MediaKind.VIDEO else UploadState.DONE,
            **asdict(properties),
        )
        await _insert_item(unit_of_work, target, item, incoming_file.name)
        if (position := incoming_file.batch_position) and position.batch_id:
            await _assign_batch_position(unit_of_work, item, position)
        return item


async def publish_album_addition(unit_of_work: UnitOfWork, album: Album) -> None:
    """Tell the group's devices that album has a new item. Raises 422 past the slide limit."""
    unit_of_work.emit_resource_changed(album.group_id, *MediaItem.resource_names)
    # Whole-album stories include the items of a group album without listing them.
    story_query = select_resources(Story, album.group_id).filter_by(
        album_id=album.id, mode=StoryMode.ALBUM
    )
    if album.source is not AlbumSource.GROUP:
        return
    story_ids = list(await unit_of_work.session.scalars(story_query.with_only_columns(Story.id)))
    if story_ids:
        await require_album_slides_within_limit(unit_of_work, album.group_id)
        emit_stories_changed(unit_of_work, album.group_id, story_ids)
        await announce_playable_stories(unit_of_work, album.group_id)


async def _insert_item(
    unit_of_work: UnitOfWork, target: UploadTarget, item: MediaItem, file_name: str
) -> None:
    # The uploader's membership, the album, the link and the quotas can change during the upload.
    if target.uploader_id is not None:
        await get_member(unit_of_work, target.group_id, target.uploader_id)
    album = await _find_target_album(unit_of_work, target)
    await require_storage(unit_of_work, target.group_id, item.stored_byte_size)
    group = await unit_of_work.session.get_one(Group, target.group_id)
    item.taken_at = select_taken_at(item.taken_at, file_name, group.time_zone)
    await add_row(unit_of_work, item)
    # After the insert, which waits for a parallel removal of the link's creator.
    if target.upload_link_id is not None:
        await consume_link_quota(unit_of_work, target.upload_link_id, item.stored_byte_size)
    if album is not None:
        await publish_album_addition(unit_of_work, album)
    if item.kind is MediaKind.VIDEO:
        unit_of_work.enqueue_task(convert_uploaded_video, media_id=item.id)


async def _assign_batch_position(
    unit_of_work: UnitOfWork, item: MediaItem, position: BatchPosition
) -> None:
    """Number item from the sequence_number that was generated for its batch's first arrival."""
    result = await unit_of_work.session.execute(
        select(
            func.min(MediaItem.sequence_number - MediaItem.batch_index),
            func.bool_or(MediaItem.batch_index == position.batch_index),
        ).filter_by(group_id=item.group_id, batch_id=position.batch_id)
    )
    batch_start, is_index_used = result.one()
    # Pagination needs distinct numbers, so an item that repeats an index stays outside the batch.
    if not is_index_used:
        item.batch_id, item.batch_index = position.batch_id, position.batch_index
        item.sequence_number = (batch_start or item.sequence_number) + position.batch_index


async def _find_target_album(unit_of_work: UnitOfWork, target: UploadTarget) -> Album | None:
    """Return None for a target without an album. Raises 404 for an album that does not exist."""
    if target.album_id is None:
        return None
    return await get_resource(unit_of_work, Album, target.group_id, target.album_id)


async def _find_replayed_item(
    unit_of_work: UnitOfWork, target: UploadTarget, media_id: UUID
) -> MediaItem | None:
    item = await lock_resource(unit_of_work, MediaItem, target.group_id, media_id)
    if item is None:
        return None
    if item.deleted_at is not None:
        raise GoneError("resource_deleted", f"MediaItem {media_id} was deleted")
    if not _has_same_target(item, target) or item.kind not in target.accepted_kinds:
        raise ConflictError("edit_conflict", f"id {media_id} belongs to a different upload")
    return item


def _has_same_target(item: MediaItem, target: UploadTarget) -> bool:
    # Accepting a guest's photo changes its album_id and uploader_id.
    if item.upload_link_id or target.upload_link_id:
        return item.upload_link_id == target.upload_link_id
    return (item.album_id, item.uploader_id) == (target.album_id, target.uploader_id)
