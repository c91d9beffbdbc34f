from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.clock import get_current_time
from app.models.base import GroupContent
from app.models.messages.message_sender import MessageSender
from app.models.row_limit import MEGABYTE, RowLimit


class AttachmentKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()
    CONTACT = auto()
    CALENDAR = auto()
    DOCUMENT = auto()


class InboundMessage(GroupContent):
    __tablename__ = "inbound_messages"
    __table_args__ = (
        Index(None, "group_id", "sequence_number"),
        Index(None, "sender_id", "sequence_number"),
    )
    resource_names = MessageSender.resource_names
    row_limit = RowLimit(100_000, max_text_byte_size=24 * MEGABYTE)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("message_senders.id", ondelete="CASCADE"))
    body: Mapped[str]
    # Media items without an album, which are deleted with the message.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Counts every attachment that was left out, of any kind.
    rejected_photo_count: Mapped[int]
    # An AttachmentKind for each of those whose kind is known.
    rejected_attachment_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the senior first opened it.
    read_at: Mapped[datetime | None]

    sender: Mapped[MessageSender] = relationship(lazy="raise")
