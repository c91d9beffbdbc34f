from datetime import datetime
from zoneinfo import ZoneInfo

from app.errors import UnprocessableError
from app.models.calendar.event import Event
from app.models.group import Group
from app.schemas.calendar.event import EventWrite
from app.schemas.fields import validate_year
from app.services.resource_service import ResourceWrite, put_resource
from app.unit_of_work import UnitOfWork


async def put_event(
    unit_of_work: UnitOfWork, group: Group, write: ResourceWrite, body: EventWrite
) -> Event:
    start = _convert_to_wall_clock(body.start, group.time_zone)
    end = _convert_to_wall_clock(body.end, group.time_zone)
    event = body.model_copy(update={"start": start, "end": end})
    _validate_times(event)

    values = event.model_dump(exclude={"updated_at", "exceptions"})
    values["exceptions"] = [exception.model_dump(mode="json") for exception in event.exceptions]
    return await put_resource(unit_of_work, Event, group.id, write, values)


def _convert_to_wall_clock(time: datetime, time_zone: str) -> datetime:
    if time.tzinfo is None:
        return time
    try:
        return validate_year(time.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None))
    except ValueError as error:
        raise UnprocessableError("validation_failed", str(error)) from error


def _validate_times(event: EventWrite) -> None:
    overrides = [exception.override for exception in event.exceptions if exception.override]
    for details in (event, *overrides):
        if details.end < details.start:
            raise UnprocessableError(
                "validation_failed", f"end {details.end} is before start {details.start}"
            )
    if event.last_date is not None and event.last_date < event.start.date():
        raise UnprocessableError(
            "validation_failed", f"lastDate {event.last_date} is before start {event.start}"
        )
