from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CleanText
from app.schemas.media.media_item import MediaItemRead

MAX_GUEST_NAME_LENGTH = 60
MAX_REVIEWED_PHOTO_COUNT = 10_000


class UploadLinkRead(ApiModel):
    id: UUID
    album_id: UUID
    creator_id: UUID | None
    url: str
    expires_at: datetime
    photo_count: int
    max_photo_count: int
    is_full: bool


class UploadLinkList(ApiModel):
    items: list[UploadLinkRead]


class GuestLinkRead(ApiModel):
    """All that a guest learns about the group."""

    album_title: str
    reviewer_name: str | None
    expires_at: datetime
    max_photo_byte_size: int


class GuestUploadRequest(ApiModel):
    guest_name: Annotated[str, Field(max_length=MAX_GUEST_NAME_LENGTH), CleanText] = ""


class GuestPhotoRead(ApiModel):
    """albumId is the album that the photo joins when it is accepted."""

    album_id: UUID
    album_title: str
    guest_name: str | None
    media_item: MediaItemRead


class GuestPhotoList(ApiModel):
    items: list[GuestPhotoRead]


class ReviewRequest(ApiModel):
    media_ids: Annotated[set[UUID], Field(min_length=1, max_length=MAX_REVIEWED_PHOTO_COUNT)]
