from typing import Annotated
from uuid import UUID

from pydantic import Field, NaiveDatetime

from app.models.media.media_item import MAX_BATCH_SIZE, MediaKind, UploadState
from app.schemas.base import ApiModel


class BatchPosition(ApiModel):
    """Uploads that share a batchId are listed together, by batchIndex, whenever they arrive."""

    batch_id: UUID | None = None
    batch_index: Annotated[int, Field(ge=0, lt=MAX_BATCH_SIZE)] = 0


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
