"""An upload link's token, lifetime and quota."""

from uuid import UUID

from app.clock import get_current_time
from app.config import Settings
from app.errors import ContentTooLargeError, ForbiddenError, UnauthorizedError
from app.keyed_hash import compute_keyed_hash, is_accepted, list_accepted_hashes
from app.models.media.upload_link import UploadLink
from app.unit_of_work import UnitOfWork

MAX_LINK_PHOTO_COUNT = 200
MAX_LINK_BYTE_SIZE = 2 * 1024**3
SIGNATURE_PURPOSE = "upload-link"
# 128 bits in hexadecimal. A longer signature would only make the QR code denser.
SIGNATURE_LENGTH = 32


class InvalidLinkError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_link", "the token names no upload link")


def build_link_token(settings: Settings, link_id: UUID) -> str:
    """The token is derived and never stored, so the database alone does not reveal it."""
    return _format_token(link_id, compute_keyed_hash(settings, SIGNATURE_PURPOSE, link_id.hex))


def verify_link_token(settings: Settings, token: str) -> UUID:
    try:
        link_id = UUID(token.partition("-")[0])
    except ValueError:
        raise InvalidLinkError from None
    signatures = list_accepted_hashes(settings, SIGNATURE_PURPOSE, link_id.hex)
    if not is_accepted(token, [_format_token(link_id, signature) for signature in signatures]):
        raise InvalidLinkError
    return link_id


async def get_active_link(unit_of_work: UnitOfWork, link_id: UUID) -> UploadLink:
    link = await unit_of_work.session.get(UploadLink, link_id, populate_existing=True)
    if link is None:
        raise InvalidLinkError
    if link.is_revoked:
        raise ForbiddenError("link_revoked", "the upload link is revoked")
    if link.expires_at <= get_current_time():
        raise ForbiddenError("link_expired", f"expires_at {link.expires_at.isoformat()} has passed")
    return link


def is_quota_reached(link: UploadLink) -> bool:
    return link.photo_count >= MAX_LINK_PHOTO_COUNT or link.stored_byte_size >= MAX_LINK_BYTE_SIZE


def require_remaining_quota(link: UploadLink) -> None:
    if is_quota_reached(link):
        raise ContentTooLargeError(
            "link_quota_exceeded",
            f"the link has reached {MAX_LINK_PHOTO_COUNT} photos or {MAX_LINK_BYTE_SIZE} bytes",
            limit=MAX_LINK_PHOTO_COUNT,
        )


async def consume_link_quota(unit_of_work: UnitOfWork, link_id: UUID, byte_size: int) -> None:
    """Count one photo. The caller holds lock_group_media, which serializes parallel uploads."""
    link = await get_active_link(unit_of_work, link_id)
    require_remaining_quota(link)
    link.photo_count += 1
    link.stored_byte_size += byte_size
    unit_of_work.emit_resource_changed(link.group_id, *UploadLink.resource_names)


def _format_token(link_id: UUID, signature: str) -> str:
    return f"{link_id.hex}-{signature[:SIGNATURE_LENGTH]}"
