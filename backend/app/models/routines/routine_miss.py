import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import HistoryLimit


class MissReason(StrEnum):
    NO_ANSWER = auto()
    DEVICE_OFFLINE = auto()


class RoutineMiss(GroupContent):
    """An occurrence that had no completion an hour after its time. A later completion hides it."""

    __tablename__ = "routine_misses"
    __table_args__ = (UniqueConstraint("routine_id", "date"), Index(None, "group_id", "due_at"))
    resource_names = ACTIVITY_RESOURCE_NAMES
    row_limit = HistoryLimit(20_000, "due_at")

    routine_id: Mapped[UUID] = mapped_column(ForeignKey("routines.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    due_at: Mapped[dt.datetime]
    reason: Mapped[MissReason]
    # True after the miss notification is sent, until a completion triggers its correction.
    has_uncorrected_notice: Mapped[bool]
