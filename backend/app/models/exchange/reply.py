from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import RowLimit


class ReplyKind(StrEnum):
    ACKNOWLEDGEMENT = auto()
    VOICE = auto()
    CALL_REQUEST = auto()


class Reply(GroupContent):
    __tablename__ = "replies"
    __table_args__ = (Index(None, "group_id", "created_at"),)
    resource_names = ACTIVITY_RESOURCE_NAMES
    row_limit = RowLimit(200_000, max_text_byte_size=None)

    kind: Mapped[ReplyKind]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null addresses every family member.
    recipient_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="SET NULL"), index=True
    )
    note_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notes.id", ondelete="SET NULL"), index=True
    )
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL"), index=True
    )
    # When the senior made it, which can be long before it arrived.
    created_at: Mapped[datetime]
    # A repeated call request supersedes the previous one in the activity, and counts both.
    request_count: Mapped[int] = mapped_column(default=1)
    is_superseded: Mapped[bool] = mapped_column(default=False)
