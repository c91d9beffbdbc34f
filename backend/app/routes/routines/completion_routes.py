from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.routines.completion import (
    RoutineCompletionList,
    RoutineCompletionRead,
    RoutineCompletionWrite,
)
from app.services.routines import completion_service

router = APIRouter(prefix="/routine-completions", tags=["routines"])


@router.get("")
async def list_routine_completions(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> RoutineCompletionList:
    return await completion_service.list_recent_completions(unit_of_work, member.group)


@router.put("/{completion_id}")
async def put_routine_completion(
    completion_id: UUID,
    body: RoutineCompletionWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
) -> RoutineCompletionRead:
    completion = await completion_service.put_completion(unit_of_work, member, completion_id, body)
    return RoutineCompletionRead.model_validate(completion)


@router.delete("/{completion_id}", status_code=204)
async def delete_routine_completion(
    completion_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    await completion_service.undo_completion(unit_of_work, member.group.id, completion_id)
