from typing import Annotated

from fastapi import APIRouter, Query

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.notification import NotificationList
from app.schemas.page import PageRequest
from app.services import notification_service

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    page: Annotated[PageRequest, Query()], unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> NotificationList:
    """List the caller's notifications, newest first."""
    return await notification_service.list_notifications(unit_of_work, member, page)
