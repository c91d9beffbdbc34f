from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupScoped
from app.models.row_limit import HistoryLimit

# The query keys of GET /activity and GET /activity/today.
HISTORY_RESOURCE_NAME = "activity"
TODAY_RESOURCE_NAME = "activityToday"
ACTIVITY_RESOURCE_NAMES = (HISTORY_RESOURCE_NAME, TODAY_RESOURCE_NAME)


class ActivityKind(StrEnum):
    ACKNOWLEDGEMENT = auto()
    VOICE = auto()
    CALL_REQUEST = auto()
    STORY_VIEW = auto()
    CALL = auto()
    NOTIFICATION = auto()
    SETTINGS_CHANGE = auto()
    ROUTINE_DONE = auto()
    ROUTINE_MISSED = auto()


class ActivityEntry(GroupScoped):
    """An activity item of a kind that has no table of its own."""

    __tablename__ = "activity_entries"
    __table_args__ = (Index(None, "group_id", "occurred_at"),)
    row_limit = HistoryLimit(20_000, "occurred_at")

    kind: Mapped[ActivityKind]
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Returned as stored, so its keys are camelCase.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
