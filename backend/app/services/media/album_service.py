from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from app.database import allow_long_statements
from app.errors import ConflictError, NotFoundError, UnprocessableError
from app.models.media.album import Album
from app.models.media.media_item import MediaItem, UploadState
from app.models.stories.story import Story, StorySlide
from app.schemas.media.album import AlbumRead, AlbumWrite
from app.schemas.media.media_item import MediaItemList
from app.schemas.page import PageRequest
from app.services.accounts.access_service import Member, require_author_or_owner
from app.services.guest_uploads.upload_link_service import revoke_album_links
from app.services.media.media_service import (
    delete_media_items,
    lock_group_media,
    require_no_story,
    select_media_items,
)
from app.services.media.signed_url_service import build_media_item_read, build_optional_item_read
from app.services.pagination import fetch_page
from app.services.resource_service import (
    ResourceWrite,
    accept_write,
    delete_resource,
    get_resource,
    has_values,
    lock_resource,
    save_resource,
    select_resources,
)
from app.unit_of_work import UnitOfWork

# Building an alias takes milliseconds, so every request shares this one.
COVER_ITEM = aliased(MediaItem)


async def list_albums(
    unit_of_work: UnitOfWork, group_id: UUID, *conditions: ColumnElement[bool]
) -> list[AlbumRead]:
    """List albums, last edited first. The cover is an album's newest playable item."""
    is_album_item = (MediaItem.album_id == Album.id) & MediaItem.deleted_at.is_(None)
    item_count_query = select(func.count(MediaItem.id)).where(is_album_item)
    cover_id_query = (
        select(MediaItem.id)
        .where(is_album_item, MediaItem.upload_state == UploadState.DONE)
        .order_by(MediaItem.sequence_number.desc())
        .limit(1)
    )
    rows = await unit_of_work.session.execute(
        select_resources(Album, group_id)
        .add_columns(item_count_query.scalar_subquery(), COVER_ITEM)
        .outerjoin(COVER_ITEM, COVER_ITEM.id == cover_id_query.scalar_subquery())
        .where(*conditions)
        .order_by(Album.updated_at.desc(), Album.id)
    )
    return [
        AlbumRead(
            id=album.id,
            version=album.version,
            title=album.title,
            source=album.source,
            external_ref=album.external_ref,
            creator_id=album.creator_id,
            item_count=item_count,
            cover=build_optional_item_read(unit_of_work.settings, cover),
            updated_at=album.updated_at,
        )
        for album, item_count, cover in rows
    ]


async def get_album(unit_of_work: UnitOfWork, group_id: UUID, album_id: UUID) -> AlbumRead:
    albums = await list_albums(unit_of_work, group_id, Album.id == album_id)
    if not albums:
        raise NotFoundError("Album", album_id)
    return albums[0]


async def list_album_media(
    unit_of_work: UnitOfWork, group_id: UUID, album_id: UUID, page: PageRequest
) -> MediaItemList:
    await get_resource(unit_of_work, Album, group_id, album_id)
    query = select_media_items(group_id).where(MediaItem.album_id == album_id)
    items, next_cursor = await fetch_page(unit_of_work, query, MediaItem.sequence_number, page)
    return MediaItemList(
        items=[build_media_item_read(unit_of_work.settings, item) for item in items],
        next_cursor=next_cursor,
    )


async def put_album(
    unit_of_work: UnitOfWork, member: Member, write: ResourceWrite[AlbumWrite]
) -> None:
    """Create an album, or rename it, which any member may do."""
    group_id = member.group.id
    album = await lock_resource(unit_of_work, Album, group_id, write.resource_id)
    values = write.extract_values(album)
    if not await accept_write(unit_of_work, album, write, is_identical=has_values(album, values)):
        return
    if album is None:
        album = Album(id=write.resource_id, group_id=group_id, creator_id=member.user.id)
    # source decides the plan gate, and whether items that no story lists are kept.
    elif album.source is not write.body.source:
        raise UnprocessableError(
            "validation_failed", f"source cannot change from {album.source} to {write.body.source}"
        )
    await save_resource(unit_of_work, album, write, values)


async def delete_album(
    unit_of_work: UnitOfWork,
    member: Member,
    album_id: UUID,
    base_version: int | None,
    base_item_count: int | None,
) -> None:
    """Delete an album that no story uses, with its items.

    A member other than the owner must have created the album and uploaded all of its items.
    Raises 409 when it has someone else's items and more items than base_item_count.
    """
    group_id = member.group.id
    await lock_group_media(unit_of_work, group_id)
    album = await delete_resource(
        unit_of_work,
        Album,
        group_id,
        album_id,
        base_version,
        authorize=lambda row: require_author_or_owner(member, row.creator_id),
    )
    if album is None:
        return

    await allow_long_statements(unit_of_work.session)
    is_album_item = (MediaItem.album_id == album_id) & MediaItem.deleted_at.is_(None)
    uploader_query = select(MediaItem.uploader_id).where(is_album_item)
    uploader_ids = (await unit_of_work.session.scalars(uploader_query)).all()
    other_uploader_ids = set(uploader_ids) - {member.user.id}
    for uploader_id in other_uploader_ids:
        require_author_or_owner(member, uploader_id)
    if other_uploader_ids and base_item_count is not None and len(uploader_ids) > base_item_count:
        raise ConflictError(
            "edit_conflict", f"baseItemCount {base_item_count} is below {len(uploader_ids)}"
        )
    listing_story_ids = (
        select(StorySlide.story_id)
        .join(MediaItem, MediaItem.id == StorySlide.media_item_id)
        .where(is_album_item)
    )
    await require_no_story(
        unit_of_work, group_id, (Story.album_id == album_id) | Story.id.in_(listing_story_ids)
    )
    await revoke_album_links(unit_of_work, member, album_id)
    await delete_media_items(unit_of_work, is_album_item)
