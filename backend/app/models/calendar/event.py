from datetime import date
from enum import StrEnum, auto

from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import EditableResource, WallClockColumn
from app.models.row_limit import RowLimit

LAST_WEEK_OF_MONTH = -1


class Recurrence(StrEnum):
    DAILY = auto()
    WEEKLY = auto()
    BIWEEKLY = auto()
    MONTHLY = auto()
    YEARLY = auto()


class Event(EditableResource):
    """A single event, or a series whose occurrences each device computes."""

    __tablename__ = "events"
    resource_names = ("events",)
    row_limit = RowLimit(10_000)

    title: Mapped[str]
    start: Mapped[WallClockColumn]
    end: Mapped[WallClockColumn]
    all_day: Mapped[bool]
    note: Mapped[str | None]
    reminder_min: Mapped[int | None]
    recurrence: Mapped[Recurrence | None]
    # For a weekly or biweekly series; 0 is Sunday. Null means the weekday of start.
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    # For a monthly series on the weekday of start. Null means the day of the month of start.
    week_of_month: Mapped[int | None]
    last_date: Mapped[date | None]
    # Serialized OccurrenceException schemas, always read and written with the series.
    exceptions: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
