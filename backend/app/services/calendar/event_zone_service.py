"""Rewrites wall-clock event times for another time zone, so that each keeps its instant."""

from calendar import monthrange
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import inspect

from app.models.calendar.event import LAST_WEEK_OF_MONTH, Event, Recurrence
from app.schemas.calendar.event import OccurrenceException, OccurrenceOverride
from app.schemas.fields import MAX_YEAR, MIN_YEAR
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

MIN_TIME = datetime.fromisoformat(f"{MIN_YEAR}-01-01T00:00")
MAX_TIME = datetime.fromisoformat(f"{MAX_YEAR}-12-31T23:59")


class MonthlyRule(NamedTuple):
    """Repeats on the day of the month of first_date or, with week_of_month, on its weekday."""

    first_date: date
    week_of_month: int | None

    def get_date(self, month_index: int) -> date:
        """As in the app, a month that lacks the day uses its last day."""
        year, month_offset = divmod(month_index, 12)
        _, day_count = monthrange(year, month_offset + 1)
        days = [date(year, month_offset + 1, day) for day in range(1, day_count + 1)]
        if self.week_of_month is None:
            return days[min(self.first_date.day, day_count) - 1]
        days = [day for day in days if day.weekday() == self.first_date.weekday()]
        return days[-1 if self.week_of_month == LAST_WEEK_OF_MONTH else self.week_of_month - 1]


async def convert_group_events(
    unit_of_work: UnitOfWork, group_id: UUID, source_zone_name: str, target_zone_name: str
) -> None:
    """An all-day event keeps its dates. A series keeps the instant of its first occurrence."""
    zones = ZoneInfo(source_zone_name), ZoneInfo(target_zone_name)
    for event in await unit_of_work.session.scalars(select_resources(Event, group_id)):
        previous_start_date = event.start.date()
        _convert_event(event, *zones)
        event.version += 1
        if event.recurrence == Recurrence.BIWEEKLY and event.start.date() != previous_start_date:
            unit_of_work.session.add_all(_split_biweekly_series(event, previous_start_date))


def _convert_event(event: Event, source_zone: ZoneInfo, target_zone: ZoneInfo) -> None:
    previous_rule = MonthlyRule(event.start.date(), event.week_of_month)
    _convert_times(event, source_zone, target_zone)
    exceptions = [OccurrenceException.model_validate(values) for values in event.exceptions]
    for exception in exceptions:
        if exception.override is not None:
            _convert_times(exception.override, source_zone, target_zone)
    if day_shift := event.start.date() - previous_rule.first_date:
        _shift_rule(event, previous_rule, day_shift)
        for exception in exceptions:
            exception.date = _shift_series_date(event, previous_rule, day_shift, exception.date)
        if event.last_date is not None:
            event.last_date = _shift_series_date(event, previous_rule, day_shift, event.last_date)
    event.exceptions = [exception.model_dump(mode="json") for exception in exceptions]


def _convert_times(
    details: Event | OccurrenceOverride, source_zone: ZoneInfo, target_zone: ZoneInfo
) -> None:
    if details.all_day:
        return
    start, end = (
        _clamp_time(time.replace(tzinfo=source_zone).astimezone(target_zone).replace(tzinfo=None))
        for time in (details.start, details.end)
    )
    # Where target_zone's clocks go back, a later instant can have an earlier wall-clock time.
    details.start, details.end = start, max(start, end)


def _shift_rule(event: Event, previous_rule: MonthlyRule, day_shift: timedelta) -> None:
    if event.weekdays:
        event.weekdays = sorted((weekday + day_shift.days) % 7 for weekday in event.weekdays)
    if event.week_of_month is not None:
        # The date of start can precede the first occurrence, which the new rule must keep.
        month_index = _get_month_index(previous_rule.first_date)
        if previous_rule.get_date(month_index) < previous_rule.first_date:
            month_index += 1
        _move_start(event, previous_rule.get_date(month_index) - previous_rule.first_date)
        week_number = (event.start.day - 1) // 7 + 1
        is_last_week = (event.start + timedelta(weeks=1)).month != event.start.month
        if week_number == 5 or (is_last_week and event.week_of_month == LAST_WEEK_OF_MONTH):
            week_number = LAST_WEEK_OF_MONTH
        event.week_of_month = week_number


def _shift_series_date(
    event: Event, previous_rule: MonthlyRule, day_shift: timedelta, series_date: date
) -> date:
    """Map series_date, of the series before its start moved by day_shift, to event."""
    shifted_date = series_date + day_shift
    if event.recurrence in (Recurrence.MONTHLY, Recurrence.YEARLY):
        # Months differ in length, so the occurrence is found by its index.
        month_index = _get_month_index(series_date)
        if previous_rule.get_date(month_index) > series_date:
            month_index -= 1
        rule = MonthlyRule(event.start.date(), event.week_of_month)
        month_shift = _get_month_index(rule.first_date) - _get_month_index(
            rule.first_date - day_shift
        )
        shifted_date = rule.get_date(month_index + month_shift)
    return _clamp_time(datetime.combine(shifted_date, MIN_TIME.time())).date()


def _split_biweekly_series(event: Event, previous_start_date: date) -> list[Event]:
    """Return a new series for the weekdays that a shift across Monday put in the other week."""
    day_shift = (event.start.date() - previous_start_date).days
    offsets_by_week: dict[int, list[int]] = {}
    for weekday in event.weekdays or []:
        # The days from start to the first occurrence on weekday. date.weekday() is 0 on Monday.
        offset = ((weekday - day_shift - 1) % 7 - previous_start_date.weekday()) % 14
        if event.start.date() + timedelta(offset) <= (event.last_date or date.max):
            offsets_by_week.setdefault((event.start.weekday() + offset) // 7 % 2, []).append(offset)
    copies = [_copy_event(event) for _ in range(len(offsets_by_week) - 1)]
    for series, offsets in zip([event, *copies], offsets_by_week.values(), strict=False):
        series.weekdays = sorted((series.start.isoweekday() + offset) % 7 for offset in offsets)
        series.exceptions = [
            exception
            for exception in series.exceptions
            if date.fromisoformat(str(exception["date"])).isoweekday() % 7 in series.weekdays
        ]
        _move_start(series, timedelta(min(offsets)))
    return copies


def _copy_event(event: Event) -> Event:
    values = {column.key: getattr(event, column.key) for column in inspect(Event).column_attrs}
    return Event(**values | {"id": uuid4()})


def _move_start(event: Event, shift: timedelta) -> None:
    event.start, event.end = _clamp_time(event.start + shift), _clamp_time(event.end + shift)


def _get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1


def _clamp_time(time: datetime) -> datetime:
    return min(max(time, MIN_TIME), MAX_TIME)
