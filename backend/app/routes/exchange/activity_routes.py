from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.exchange.activity import ActivityList, ActivityPageRequest, TodayRead
from app.services.exchange import activity_service, follow_up_service

router = APIRouter(tags=["exchange"])


@router.get("/activity")
async def list_activity(
    page: Annotated[ActivityPageRequest, Query()],
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
) -> ActivityList:
    """List the senior's activity and the caller's notifications, newest first."""
    return await activity_service.list_activity(unit_of_work, member, page)


@router.get("/activity/today")
async def get_today(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> TodayRead:
    return await activity_service.get_today(unit_of_work, member)


@router.delete("/follow-ups/{item_id}", status_code=204)
async def close_follow_up(
    item_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    """Close an activity item for the caller, if it is open."""
    await follow_up_service.close_follow_up(unit_of_work, member, item_id)
