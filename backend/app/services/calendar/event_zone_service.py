"""Rewrites wall-clock event times for another time zone, so that each keeps its instant."""

from calendar import monthrange
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from app.models.calendar.event import Event, Recurrence
from app.schemas.calendar.event import OccurrenceException, OccurrenceOverride
from app.schemas.fields import MAX_YEAR, MIN_YEAR
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

MIN_TIME = datetime.fromisoformat(f"{MIN_YEAR}-01-01T00:00")
MAX_TIME = datetime.fromisoformat(f"{MAX_YEAR}-12-31T23:59")


async def convert_group_events(
    unit_of_work: UnitOfWork, group_id: UUID, source_zone_name: str, target_zone_name: str
) -> None:
    """An all-day event keeps its dates. A series keeps the instant of its first occurrence."""
    zones = ZoneInfo(source_zone_name), ZoneInfo(target_zone_name)
    for event in await unit_of_work.session.scalars(select_resources(Event, group_id)):
        _convert_event(event, *zones)
        event.version += 1


def _convert_event(event: Event, source_zone: ZoneInfo, target_zone: ZoneInfo) -> None:
    previous_first_date = event.start.date()
    _convert_times(event, source_zone, target_zone)
    exceptions = [OccurrenceException.model_validate(values) for values in event.exceptions]
    for exception in exceptions:
        exception.date = _shift_series_date(event, previous_first_date, exception.date)
        if exception.override is not None:
            _convert_times(exception.override, source_zone, target_zone)
    event.exceptions = [exception.model_dump(mode="json") for exception in exceptions]
    if event.last_date is not None:
        event.last_date = _shift_series_date(event, previous_first_date, event.last_date)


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


def _shift_series_date(event: Event, previous_first_date: date, series_date: date) -> date:
    """Map series_date, of the series that began on previous_first_date, to the converted event."""
    first_date = event.start.date()
    shifted_date = series_date + (first_date - previous_first_date)
    if shifted_date != series_date and event.recurrence in (Recurrence.MONTHLY, Recurrence.YEARLY):
        # Months differ in length, so the occurrence is found by its index.
        month_count = _get_month_index(series_date) - _get_month_index(previous_first_date)
        if _add_months(previous_first_date, month_count) > series_date:
            month_count -= 1
        shifted_date = _add_months(first_date, month_count)
    return _clamp_time(datetime.combine(shifted_date, MIN_TIME.time())).date()


def _get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1


def _add_months(day: date, month_count: int) -> date:
    """As in the app, a month that lacks the day uses its last day."""
    year, month_offset = divmod(_get_month_index(day) + month_count, 12)
    _, day_count = monthrange(year, month_offset + 1)
    return date(year, month_offset + 1, min(day.day, day_count))


def _clamp_time(time: datetime) -> datetime:
    return min(max(time, MIN_TIME), MAX_TIME)
