from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.row_limit import HistoryLimit


class PlayTrigger(StrEnum):
    FEATURED = auto()
    SCHEDULE = auto()
    GUIDED = auto()
    MANUAL = auto()
    ARRIVAL = auto()


class PlayLog(GroupContent):
    __tablename__ = "play_logs"
    __table_args__ = (Index(None, "group_id", "started_at"),)
    resource_names = ("stats",)
    row_limit = HistoryLimit(50_000, "started_at")

    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id", ondelete="CASCADE"), index=True)
    device_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    started_at: Mapped[datetime]
    seconds_watched: Mapped[int]
    trigger: Mapped[PlayTrigger]
    is_completed: Mapped[bool] = mapped_column(server_default=false())
