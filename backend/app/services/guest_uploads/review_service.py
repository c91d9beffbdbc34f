"""A link's reviewer accepts or rejects the photos that guests sent through it."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import aliased

from app.errors import NotFoundError
from app.models.group import Group
from app.models.media.album import Album
from app.models.media.media_item import MediaItem
from app.models.media.upload_link import UploadLink
from app.models.user import User
from app.schemas.media.upload_link import MAX_REVIEWED_PHOTO_COUNT, GuestPhotoRead
from app.services.accounts.access_service import Member
from app.services.media.media_service import IS_PENDING_REVIEW, delete_media_items, lock_group_media
from app.services.media.signed_url_service import build_media_item_read
from app.services.media.upload_service import publish_album_addition
from app.unit_of_work import UnitOfWork

_creator = aliased(User)
# The link's creator while they are in its group, and then the group's owner.
REVIEWER_ID = func.coalesce(
    select(_creator.id)
    .where(_creator.id == UploadLink.creator_id, _creator.group_id == UploadLink.group_id)
    .scalar_subquery(),
    select(Group.owner_id).where(Group.id == UploadLink.group_id).scalar_subquery(),
)


async def list_pending_photos(unit_of_work: UnitOfWork, member: Member) -> list[GuestPhotoRead]:
    rows = await unit_of_work.session.execute(
        select(MediaItem, Album)
        .join_from(MediaItem, UploadLink)
        .join(Album, Album.id == UploadLink.album_id)
        .where(IS_PENDING_REVIEW, _build_reviewer_condition(member))
        .order_by(MediaItem.sequence_number)
        .limit(MAX_REVIEWED_PHOTO_COUNT)
    )
    return [
        GuestPhotoRead(
            album_id=album.id,
            album_title=album.title,
            guest_name=item.guest_name,
            media_item=build_media_item_read(unit_of_work.settings, item),
        )
        for item, album in rows
    ]


async def accept_photos(unit_of_work: UnitOfWork, member: Member, media_ids: set[UUID]) -> None:
    """Move pending photos into their albums, as if member had uploaded them."""
    await _begin_review(unit_of_work, member, media_ids)
    album_ids = await unit_of_work.session.scalars(
        update(MediaItem)
        .where(
            MediaItem.id.in_(media_ids),
            MediaItem.upload_link_id == UploadLink.id,
            IS_PENDING_REVIEW,
        )
        .values(album_id=UploadLink.album_id, uploader_id=member.user.id)
        .returning(MediaItem.album_id)
    )
    album_query = select(Album).where(Album.id.in_(set(album_ids)))
    for album in await unit_of_work.session.scalars(album_query):
        await publish_album_addition(unit_of_work, album)


async def reject_photos(unit_of_work: UnitOfWork, member: Member, media_ids: set[UUID]) -> None:
    await _begin_review(unit_of_work, member, media_ids)
    await delete_media_items(unit_of_work, MediaItem.id.in_(media_ids) & IS_PENDING_REVIEW)


async def _begin_review(unit_of_work: UnitOfWork, member: Member, media_ids: set[UUID]) -> None:
    """Raise 404 unless member is the reviewer of every photo, pending or already reviewed."""
    await lock_group_media(unit_of_work, member.group.id)
    reviewable_ids = await unit_of_work.session.scalars(
        select(MediaItem.id)
        .join(UploadLink)
        .where(MediaItem.id.in_(media_ids), _build_reviewer_condition(member))
    )
    if unknown_ids := media_ids.difference(reviewable_ids):
        raise NotFoundError("Guest photo", min(unknown_ids))
    unit_of_work.emit_resource_changed(member.group.id, "guestPhotos")


def _build_reviewer_condition(member: Member) -> ColumnElement[bool]:
    return (UploadLink.group_id == member.group.id) & (member.user.id == REVIEWER_ID)
