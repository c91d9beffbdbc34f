"""Signs and verifies rendition URLs, and builds the responses that carry them."""

from uuid import UUID

from app.clock import get_current_time
from app.config import Settings
from app.errors import ForbiddenError
from app.keyed_hash import compute_keyed_hash, is_accepted, list_accepted_hashes
from app.models.media.media_item import MediaItem, MediaKind, UploadState
from app.schemas.media.media_item import ImageRead, MediaItemRead
from app.services.media.pipelines.renditions import (
    AUDIO_FILE_NAME,
    PHOTO_FILE_NAME,
    POSTER_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    VIDEO_FILE_NAME,
)

SIGNATURE_PURPOSE = "media-url"
URL_LIFETIME_SEC = 24 * 3600
# A URL stays the same for this long, so that clients can cache it.
EXPIRY_ROUNDING_SEC = 3600

FILE_NAMES_BY_KIND = {
    MediaKind.PHOTO: {"display_url": PHOTO_FILE_NAME, "thumbnail_url": THUMBNAIL_FILE_NAME},
    MediaKind.VIDEO: {
        "display_url": VIDEO_FILE_NAME,
        "thumbnail_url": THUMBNAIL_FILE_NAME,
        "poster_url": POSTER_FILE_NAME,
    },
    MediaKind.AUDIO: {"display_url": AUDIO_FILE_NAME},
}


def build_media_item_read(settings: Settings, item: MediaItem) -> MediaItemRead:
    item_read = MediaItemRead.model_validate(item)
    if item.upload_state is UploadState.DONE:
        for field_name, file_name in FILE_NAMES_BY_KIND[item.kind].items():
            setattr(item_read, field_name, build_signed_url(settings, item.id, file_name))
    return item_read


def build_optional_item_read(settings: Settings, item: MediaItem | None) -> MediaItemRead | None:
    return None if item is None else build_media_item_read(settings, item)


def build_image_read(settings: Settings, photo_id: UUID) -> ImageRead:
    return ImageRead(
        id=photo_id,
        display_url=build_signed_url(settings, photo_id, PHOTO_FILE_NAME),
        thumbnail_url=build_signed_url(settings, photo_id, THUMBNAIL_FILE_NAME),
    )


def build_signed_url(settings: Settings, media_id: UUID, file_name: str) -> str:
    timestamp = int(get_current_time().timestamp())
    expires = timestamp - timestamp % EXPIRY_ROUNDING_SEC + URL_LIFETIME_SEC
    signed_path = _build_signed_path(media_id, file_name, expires)
    signature = compute_keyed_hash(settings, SIGNATURE_PURPOSE, signed_path)
    return f"{settings.public_url}{signed_path}&signature={signature}"


def verify_signed_url(
    settings: Settings, media_id: UUID, file_name: str, expires: int, signature: str
) -> None:
    signed_path = _build_signed_path(media_id, file_name, expires)
    if not is_accepted(signature, list_accepted_hashes(settings, SIGNATURE_PURPOSE, signed_path)):
        raise ForbiddenError("invalid_signature", "signature does not match the URL")
    if expires < get_current_time().timestamp():
        raise ForbiddenError("url_expired", f"the URL expired; renew it with GET /media/{media_id}")


def _build_signed_path(media_id: UUID, file_name: str, expires: int) -> str:
    return f"/media/{media_id}/{file_name}?expires={expires}"
