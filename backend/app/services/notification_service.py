from datetime import timedelta

from sqlalchemy import delete

from app.clock import get_current_time
from app.models.notification import Notification
from app.schemas.notification import NotificationList, NotificationRead
from app.schemas.page import PageRequest
from app.services.accounts.access_service import Member
from app.services.pagination import fetch_page
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

NOTIFICATION_RETENTION = timedelta(days=90)


async def list_notifications(
    unit_of_work: UnitOfWork, member: Member, page: PageRequest
) -> NotificationList:
    query = select_resources(Notification, member.group.id).filter_by(user_id=member.user.id)
    notifications, next_cursor = await fetch_page(
        unit_of_work, query, Notification.sequence_number, page, is_descending=True
    )
    return NotificationList(
        items=[NotificationRead.model_validate(notification) for notification in notifications],
        next_cursor=next_cursor,
    )


async def purge_notifications(unit_of_work: UnitOfWork) -> None:
    cutoff = get_current_time() - NOTIFICATION_RETENTION
    await unit_of_work.session.execute(delete(Notification).where(Notification.created_at < cutoff))
