from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel

from app.errors import UnprocessableError
from app.models.calendar.event import Event, Recurrence
from app.models.group import Group
from app.schemas.calendar.event import EventWrite, OccurrenceException
from app.schemas.fields import validate_year
from app.services.resource_service import (
    ResourceWrite,
    accept_write,
    has_values,
    lock_resource,
    save_resource,
)
from app.unit_of_work import UnitOfWork

WEEKLY_RECURRENCES = (Recurrence.WEEKLY, Recurrence.BIWEEKLY)


async def put_event(
    unit_of_work: UnitOfWork, group: Group, write: ResourceWrite[EventWrite]
) -> Event:
    stored_event = await lock_resource(unit_of_work, Event, group.id, write.resource_id)
    values = _build_values(write, stored_event, group.time_zone)
    is_identical = has_values(stored_event, values)
    event = stored_event or Event(id=write.resource_id, group_id=group.id)
    if await accept_write(unit_of_work, stored_event, write, is_identical=is_identical):
        await save_resource(unit_of_work, event, write, values)
        # These rules involve stored values that the body can omit. An error rolls back.
        _validate_event(event, write.body.exceptions)
    return event


def _build_values(
    write: ResourceWrite[EventWrite], stored_event: Event | None, time_zone: str
) -> dict[str, Any]:
    body = write.body
    values = write.extract_values(stored_event)
    values["start"] = _convert_to_wall_clock(body.start, time_zone)
    values["end"] = _convert_to_wall_clock(body.end, time_zone)
    if "exceptions" in values:
        values["exceptions"] = _serialize_exceptions(body.exceptions, stored_event)
    if "recurrence" in values:
        return _build_cleared_values(body.recurrence) | values
    return values


def _build_cleared_values(recurrence: Recurrence | None) -> dict[str, Any]:
    """Return an empty value for each field that an event with recurrence cannot have."""
    values: dict[str, Any] = {}
    if recurrence is None:
        values |= {"last_date": None, "exceptions": []}
    if recurrence not in WEEKLY_RECURRENCES:
        values["weekdays"] = None
    if recurrence != Recurrence.MONTHLY:
        values["week_of_month"] = None
    return values


def _serialize_exceptions(
    exceptions: list[OccurrenceException], stored_event: Event | None
) -> list[dict[str, Any]]:
    """A field that an override omits keeps its value in the stored override of the same date."""
    stored_exceptions: list[dict[str, Any]] = stored_event.exceptions if stored_event else []
    stored_overrides = {exception["date"]: exception["override"] for exception in stored_exceptions}
    serialized_exceptions = []
    for exception in exceptions:
        serialized = exception.model_dump(mode="json")
        if exception.override and (stored_override := stored_overrides.get(serialized["date"])):
            sent_values = exception.override.model_dump(mode="json", exclude_unset=True)
            serialized["override"] = stored_override | sent_values
        serialized_exceptions.append(serialized)
    return serialized_exceptions


def _convert_to_wall_clock(time: datetime, time_zone: str) -> datetime:
    if time.tzinfo is None:
        return time
    try:
        return validate_year(time.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None))
    except ValueError as error:
        raise UnprocessableError("validation_failed", str(error)) from error


def _validate_event(event: Event, sent_exceptions: list[OccurrenceException]) -> None:
    for name in _build_cleared_values(event.recurrence):
        if getattr(event, name):
            raise UnprocessableError(
                "validation_failed",
                f"{to_camel(name)} is not allowed with recurrence {event.recurrence or 'null'}",
            )
    overrides = [exception.override for exception in sent_exceptions if exception.override]
    for start, end in [(event.start, event.end), *((item.start, item.end) for item in overrides)]:
        if end < start:
            raise UnprocessableError("validation_failed", f"end {end} is before start {start}")
    if event.last_date is not None and event.last_date < event.start.date():
        raise UnprocessableError(
            "validation_failed", f"lastDate {event.last_date} is before start {event.start}"
        )
