from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from app.models.messages.inbound_message import AttachmentKind
from app.schemas.base import ApiModel
from app.schemas.fields import Instant
from app.schemas.media.media_item import MediaItemRead
from app.schemas.messages.sender import SenderRead


class MessageRead(ApiModel):
    """rejectedPhotoCount counts every attachment that was left out.

    rejectedAttachmentKinds has an entry for each of those whose kind is known.
    """

    id: UUID
    sender: SenderRead
    body: str
    photos: list[MediaItemRead]
    rejected_photo_count: int
    rejected_attachment_kinds: list[AttachmentKind]
    received_at: datetime
    read_at: datetime | None

    @computed_field
    def from_number(self) -> str:
        return self.sender.phone_number

    @computed_field
    def media_urls(self) -> list[str]:
        return [photo.display_url for photo in self.photos if photo.display_url]


class MessageList(ApiModel):
    """unreadCount covers all pages."""

    items: list[MessageRead]
    next_cursor: str | None
    unread_count: int


class ReadReceiptWrite(ApiModel):
    """updatedAt is when the message was opened."""

    updated_at: Instant
