from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, true
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupScoped
from app.models.row_limit import HistoryLimit


class NotificationKind(StrEnum):
    """Selects a notification's icon, and the screen that it opens."""

    STORY = auto()
    REACTION = auto()
    GUEST_PHOTOS = auto()
    DEVICE_ALERT = auto()
    DEVICE_RECOVERY = auto()
    VOICE_REPLY = auto()
    CALL_REQUEST = auto()
    ROUTINE_MISSED = auto()
    ROUTINE_DONE = auto()


class Notification(GroupScoped):
    """title and body are in the language that the recipient had when it was sent."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)
    row_limit = HistoryLimit(20_000, "sequence_number")

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="SET NULL"), index=True
    )
    # False when its cause is an activity item of its own.
    is_in_activity: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
