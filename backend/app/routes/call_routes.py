from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.call import CallList
from app.services.calls.call_history_service import list_recent_calls

router = APIRouter(prefix="/calls", tags=["calls"])


@router.get("")
async def list_calls(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> CallList:
    """List the user's most recent finished calls, newest first. It needs the Share Plan."""
    return await list_recent_calls(unit_of_work, member)
