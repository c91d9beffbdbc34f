from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.clock import get_current_time
from app.models.base import GroupContent
from app.models.messages.message_sender import MessageSender


class InboundMessage(GroupContent):
    __tablename__ = "inbound_messages"
    __table_args__ = (
        Index(None, "group_id", "sequence_number"),
        Index(None, "sender_id", "sequence_number"),
    )
    resource_names = MessageSender.resource_names

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("message_senders.id", ondelete="CASCADE"))
    body: Mapped[str]
    # Media items without an album, which are deleted with the message.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    rejected_photo_count: Mapped[int]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the senior first opened it.
    read_at: Mapped[datetime | None]

    sender: Mapped[MessageSender] = relationship(lazy="raise")
