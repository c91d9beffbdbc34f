from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete

from app.clock import get_current_time
from app.models.notification import Notification, NotificationKind
from app.models.user import User
from app.schemas.notification import NotificationList, NotificationRead
from app.schemas.page import PageRequest
from app.services.accounts.access_service import Member
from app.services.limits.row_limit_service import trim_history
from app.services.pagination import fetch_page
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

NOTIFICATION_RETENTION = timedelta(days=90)


def notify_user(
    unit_of_work: UnitOfWork,
    recipient: User,
    title: str,
    body: str,
    kind: NotificationKind,
    story_id: UUID | None = None,
) -> None:
    """Store a notification in the caller's transaction, and deliver it after the commit."""
    content = {"id": uuid4(), "kind": kind, "title": title, "body": body}
    unit_of_work.session.add(
        Notification(
            group_id=recipient.group_id, user_id=recipient.id, story_id=story_id, **content
        )
    )
    unit_of_work.emit_to_user(recipient.id, "notification:created", content | {"storyId": story_id})
    unit_of_work.emit_to_user(recipient.id, "resource:changed", {"resource": "notifications"})
    if push := unit_of_work.gateways.push:
        unit_of_work.run_after_commit(partial(push.send_notification, recipient.id, title, body))


async def trim_notifications(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Call it after the notify_user calls for a change that a member can repeat at will."""
    await trim_history(unit_of_work, Notification, Notification.group_id == group_id)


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
