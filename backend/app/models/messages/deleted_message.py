from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupContent
from app.models.row_limit import HistoryLimit


class DeletedMessage(GroupContent):
    """The id of a deleted InboundMessage, so that the gateway's retry cannot restore it."""

    __tablename__ = "deleted_messages"
    row_limit = HistoryLimit(10_000, "created_at")

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
