from uuid import UUID

from pydantic import NaiveDatetime

from app.models.media.media_item import MediaKind, UploadState
from app.schemas.base import ApiModel


class ImageRead(ApiModel):
    id: UUID
    display_url: str
    thumbnail_url: str


class MediaItemRead(ApiModel):
    """The URLs are null unless uploadState is done."""

    id: UUID
    album_id: UUID | None
    uploader_id: UUID | None
    kind: MediaKind
    width: int | None
    height: int | None
    taken_at: NaiveDatetime | None
    duration_ms: int | None
    upload_state: UploadState
    failure_code: str | None
    display_byte_size: int | None
    placeholder_color: str | None
    display_url: str | None = None
    thumbnail_url: str | None = None
    poster_url: str | None = None


class MediaItemList(ApiModel):
    items: list[MediaItemRead]
    next_cursor: str | None
