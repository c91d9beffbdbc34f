from uuid import UUID

from fastapi import APIRouter

from app.models.calendar.schedule import Schedule
from app.routes.dependencies import BaseVersion, CurrentMember, CurrentUnitOfWork, IdempotencyKey
from app.schemas.calendar.schedule import ScheduleList, ScheduleRead, ScheduleWrite
from app.services.calendar import schedule_service
from app.services.resource_service import (
    ResourceWrite,
    delete_resource,
    get_resource,
    select_resources,
)

router = APIRouter(prefix="/schedules", tags=["calendar"])


@router.get("")
async def list_schedules(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> ScheduleList:
    query = select_resources(Schedule, member.group.id).order_by(Schedule.time_of_day, Schedule.id)
    schedules = await unit_of_work.session.scalars(query)
    return ScheduleList(items=[ScheduleRead.model_validate(schedule) for schedule in schedules])


@router.get("/{schedule_id}")
async def get_schedule(
    schedule_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> ScheduleRead:
    schedule = await get_resource(unit_of_work, Schedule, member.group.id, schedule_id)
    return ScheduleRead.model_validate(schedule)


@router.put("/{schedule_id}")
async def put_schedule(
    schedule_id: UUID,
    body: ScheduleWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> ScheduleRead:
    write = ResourceWrite(schedule_id, body, idempotency_key)
    schedule = await schedule_service.put_schedule(unit_of_work, member.group.id, write)
    return ScheduleRead.model_validate(schedule)


@router.delete("/{schedule_id}", status_code=204)
async def delete_schedule(
    schedule_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await delete_resource(unit_of_work, Schedule, member.group.id, schedule_id, base_version)
