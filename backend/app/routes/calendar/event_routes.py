from uuid import UUID

from fastapi import APIRouter

from app.models.calendar.event import Event
from app.routes.dependencies import (
    BaseVersion,
    CurrentMember,
    CurrentUnitOfWork,
    IdempotencyKey,
    RowIdFilter,
)
from app.schemas.calendar.event import EventList, EventRead, EventWrite
from app.services.calendar import event_service
from app.services.resource_service import (
    ResourceWrite,
    delete_resource,
    get_resource,
    select_resources,
)

router = APIRouter(prefix="/events", tags=["calendar"])


@router.get("")
async def list_events(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, event_id: RowIdFilter = None
) -> EventList:
    query = select_resources(Event, member.group.id).order_by(Event.start, Event.id)
    if event_id is not None:
        query = query.where(Event.id == event_id)
    events = await unit_of_work.session.scalars(query)
    return EventList(items=[EventRead.model_validate(event) for event in events])


@router.get("/{event_id}")
async def get_event(
    event_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> EventRead:
    event = await get_resource(unit_of_work, Event, member.group.id, event_id)
    return EventRead.model_validate(event)


@router.put("/{event_id}")
async def put_event(
    event_id: UUID,
    body: EventWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> EventRead:
    write = ResourceWrite(event_id, body, idempotency_key)
    event = await event_service.put_event(unit_of_work, member.group, write)
    return EventRead.model_validate(event)


@router.delete("/{event_id}", status_code=204)
async def delete_event(
    event_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await delete_resource(unit_of_work, Event, member.group.id, event_id, base_version)
