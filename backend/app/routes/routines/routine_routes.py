from uuid import UUID

from fastapi import APIRouter

from app.models.routines.routine import Routine
from app.routes.dependencies import BaseVersion, CurrentMember, CurrentUnitOfWork, IdempotencyKey
from app.schemas.routines.routine import RoutineList, RoutineRead, RoutineWrite
from app.services.resource_service import ResourceWrite, delete_resource, get_resource
from app.services.routines import routine_service

router = APIRouter(prefix="/routines", tags=["routines"])


@router.get("")
async def list_routines(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> RoutineList:
    return await routine_service.list_routines(unit_of_work, member.group.id)


@router.get("/{routine_id}")
async def get_routine(
    routine_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> RoutineRead:
    routine = await get_resource(unit_of_work, Routine, member.group.id, routine_id)
    return RoutineRead.model_validate(routine)


@router.put("/{routine_id}")
async def put_routine(
    routine_id: UUID,
    body: RoutineWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> RoutineRead:
    write = ResourceWrite(routine_id, body, idempotency_key)
    routine = await routine_service.put_routine(unit_of_work, member.group.id, write)
    return RoutineRead.model_validate(routine)


@router.delete("/{routine_id}", status_code=204)
async def delete_routine(
    routine_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await delete_resource(unit_of_work, Routine, member.group.id, routine_id, base_version)
