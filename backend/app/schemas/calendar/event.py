from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from app.models.calendar.event import Recurrence
from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CalendarDate, CleanText, WallClockDateTime, Weekdays, validate_year

MAX_REMINDER_MIN = 4 * 7 * 24 * 60
MAX_EXCEPTION_COUNT = 1000

EventDateTime = Annotated[
    datetime,
    Field(description="Wall-clock time in the group's zone. A time with an offset is converted."),
    AfterValidator(validate_year),
]


class EventDetails(ApiModel):
    """An all-day event covers every date from that of start to that of end, inclusive."""

    title: Annotated[str, Field(min_length=1, max_length=100), CleanText]
    start: EventDateTime
    end: EventDateTime
    all_day: bool = False
    note: Annotated[str, Field(max_length=2000), CleanText] | None = None
    reminder_min: Annotated[int, Field(ge=0, le=MAX_REMINDER_MIN)] | None = None


class OccurrenceOverride(EventDetails):
    start: WallClockDateTime
    end: WallClockDateTime


class OccurrenceException(ApiModel):
    """Replaces the occurrence that the series has on date, or cancels it when override is null."""

    date: CalendarDate
    override: OccurrenceOverride | None = None


class EventWrite(EditableWrite, EventDetails):
    recurrence: Recurrence | None = None
    weekdays: Weekdays | None = Field(
        default=None, description="For weekly and biweekly, whose weeks begin on Monday."
    )
    week_of_month: Literal[1, 2, 3, 4, -1] | None = Field(
        default=None, description="For monthly, on the weekday of start. -1 is the last."
    )
    last_date: CalendarDate | None = None
    exceptions: list[OccurrenceException] = Field(default=[], max_length=MAX_EXCEPTION_COUNT)

    @model_validator(mode="after")
    def validate_exception_dates(self) -> Self:
        if len({exception.date for exception in self.exceptions}) < len(self.exceptions):
            raise ValueError("exceptions contains a date more than once")
        return self


class EventRead(EditableRead):
    """start and end are wall-clock times in the group's zone."""

    # Not derived from EventWrite, whose validators would run again on every listed row.
    title: str
    start: datetime
    end: datetime
    all_day: bool
    note: str | None
    reminder_min: int | None
    recurrence: Recurrence | None
    weekdays: list[int] | None
    week_of_month: int | None
    last_date: date | None
    exceptions: list[OccurrenceException]
    group_id: UUID


class EventList(ApiModel):
    items: list[EventRead]
