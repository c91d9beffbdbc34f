"""Members create, list and revoke upload links."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, exists

from app.clock import get_current_time
from app.config import Settings
from app.errors import UnprocessableError
from app.keyed_hash import get_current_key_id
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem
from app.models.media.upload_link import UploadLink
from app.models.user import Role
from app.schemas.media.upload_link import UploadLinkRead
from app.services.accounts.access_service import Member, require_author_or_owner, require_role
from app.services.accounts.group_service import get_member
from app.services.guest_uploads.link_access_service import (
    MAX_LINK_PHOTO_COUNT,
    build_link_token,
    is_quota_reached,
)
from app.services.limits.row_limit_service import add_row
from app.services.media.media_service import IS_PENDING_REVIEW, delete_media_items, lock_group_media
from app.services.rate_limit_service import RateLimit
from app.services.resource_service import get_resource, select_resources
from app.unit_of_work import UnitOfWork

LINK_LIFETIME = timedelta(days=14)
LINK_CREATION_LIMIT = RateLimit("upload-links", "60/hour")


async def list_upload_links(unit_of_work: UnitOfWork, member: Member) -> list[UploadLinkRead]:
    """List the member's active links. The owner gets everyone's, in order to revoke them."""
    query = _select_active_links(member.group.id).order_by(UploadLink.expires_at)
    if not member.is_owner:
        query = query.filter_by(creator_id=member.user.id)
    links = await unit_of_work.session.scalars(query)
    return [_build_link_read(unit_of_work.settings, link) for link in links]


async def create_upload_link(
    unit_of_work: UnitOfWork, member: Member, album_id: UUID
) -> UploadLinkRead:
    """Create a link, or return the member's active link to the album."""
    require_role(member.user, Role.FAMILY)
    group_id = member.group.id
    await lock_group_media(unit_of_work, group_id)
    album = await get_resource(unit_of_work, Album, group_id, album_id)
    if album.source is not AlbumSource.GROUP:
        raise UnprocessableError("validation_failed", f"source must be group, not {album.source}")

    values = {"album_id": album_id, "creator_id": member.user.id}
    link = await unit_of_work.session.scalar(_select_active_links(group_id).filter_by(**values))
    if link is None:
        await LINK_CREATION_LIMIT.count_attempt(unit_of_work, group_id)
        expires_at = get_current_time() + LINK_LIFETIME
        key_id = get_current_key_id(unit_of_work.settings)
        link = UploadLink(group_id=group_id, expires_at=expires_at, key_id=key_id, **values)
        await add_row(unit_of_work, link)
        # The insert waits for a parallel removal of member, which cannot have revoked this link.
        await get_member(unit_of_work, group_id, member.user.id)
        unit_of_work.emit_resource_changed(group_id, "uploadLinks")
    return _build_link_read(unit_of_work.settings, link)


async def revoke_upload_link(unit_of_work: UnitOfWork, member: Member, link_id: UUID) -> None:
    """The link's pending photos remain to be reviewed."""
    await lock_group_media(unit_of_work, member.group.id)
    link = await get_resource(unit_of_work, UploadLink, member.group.id, link_id)
    require_author_or_owner(member, link.creator_id)
    link.is_revoked = True
    unit_of_work.emit_resource_changed(link.group_id, "uploadLinks")


async def revoke_album_links(unit_of_work: UnitOfWork, member: Member, album_id: UUID) -> None:
    """Revoke the links of an album that member is deleting, and delete their pending photos."""
    is_pending_photo = IS_PENDING_REVIEW & (MediaItem.upload_link_id == UploadLink.id)
    rows = await unit_of_work.session.execute(
        select_resources(UploadLink, member.group.id)
        .filter_by(album_id=album_id)
        .add_columns(exists().where(is_pending_photo))
    )
    for link, has_pending_photos in rows:
        if has_pending_photos:
            require_author_or_owner(member, link.creator_id)
        link.is_revoked = True
        unit_of_work.emit_resource_changed(link.group_id, *UploadLink.resource_names)
    await delete_media_items(unit_of_work, is_pending_photo & (UploadLink.album_id == album_id))


def _select_active_links(group_id: UUID) -> Select[UploadLink]:
    return select_resources(UploadLink, group_id).where(
        ~UploadLink.is_revoked, UploadLink.expires_at > get_current_time()
    )


def _build_link_read(settings: Settings, link: UploadLink) -> UploadLinkRead:
    return UploadLinkRead(
        id=link.id,
        album_id=link.album_id,
        creator_id=link.creator_id,
        # A browser never sends the fragment, so no access log or proxy records the token.
        url=f"{settings.public_url}/guest/upload#{build_link_token(settings, link.id)}",
        expires_at=link.expires_at,
        photo_count=link.photo_count,
        max_photo_count=MAX_LINK_PHOTO_COUNT,
        is_full=is_quota_reached(link),
    )
