import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import HistoryLimit


class RoutineCompletion(GroupContent):
    """One member's record that a routine is done, for a date in the group's time zone."""

    __tablename__ = "routine_completions"
    __table_args__ = (
        Index(None, "routine_id", "date"),
        Index(None, "group_id", "completed_at"),
        Index(
            "uq_routine_completions_effective",
            "routine_id",
            "date",
            unique=True,
            postgresql_where=text("is_effective"),
        ),
    )
    resource_names = ("routineCompletions", *ACTIVITY_RESOURCE_NAMES)
    row_limit = HistoryLimit(50_000, "completed_at")

    routine_id: Mapped[UUID] = mapped_column(ForeignKey("routines.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    completed_at: Mapped[dt.datetime]
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # True for the one row of a routine and date that clients see.
    is_effective: Mapped[bool]
    # An undone row stays, so that a replayed PUT cannot restore it.
    undone_at: Mapped[dt.datetime | None]
