from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupScoped
from app.models.exchange.activity_entry import ActivityKind
from app.models.row_limit import HistoryLimit


class FollowUp(GroupScoped):
    """An activity item that is open for one family member. Closing it deletes the row."""

    __tablename__ = "follow_ups"
    __table_args__ = (Index(None, "user_id", "occurred_at"),)
    row_limit = HistoryLimit(5_000, "occurred_at")

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The id, kind and time of the activity item. kind determines the table that has item_id.
    item_id: Mapped[UUID]
    kind: Mapped[ActivityKind]
    occurred_at: Mapped[datetime]
