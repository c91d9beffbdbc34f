from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from app.clock import get_current_time
from app.models.exchange.activity_entry import HISTORY_RESOURCE_NAME
from app.models.notification import Notification, NotificationKind
from app.models.user import Role, User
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
    *,
    is_in_activity: bool = True,
) -> None:
    """Store a notification in the caller's transaction, and deliver it after the commit."""
    content = {"id": uuid4(), "kind": kind, "title": title, "body": body}
    unit_of_work.session.add(
        Notification(
            group_id=recipient.group_id,
            user_id=recipient.id,
            story_id=story_id,
            is_in_activity=is_in_activity,
            **content,
        )
    )
    unit_of_work.emit_to_user(recipient.id, "notification:created", content | {"storyId": story_id})
    unit_of_work.emit_user_resource_changed(recipient, "notifications")
    if is_in_activity and recipient.group_id is not None:
        unit_of_work.emit_resource_changed(recipient.group_id, HISTORY_RESOURCE_NAME)
    if push := unit_of_work.gateways.push:
        unit_of_work.run_after_commit(partial(push.send_notification, recipient.id, title, body))


async def list_family_recipients(
    unit_of_work: UnitOfWork, group_id: UUID, addressee_id: UUID | None
) -> list[User]:
    """Return the family member addressee_id, or the whole family when it has no such member."""
    query = select(User).filter_by(group_id=group_id, role=Role.FAMILY)
    family_members = list(await unit_of_work.session.scalars(query))
    return [user for user in family_members if user.id == addressee_id] or family_members


async def trim_notifications(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Apply the HistoryLimit. Call it after notify_user wherever a member can repeat the cause."""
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
    group_ids = await unit_of_work.session.scalars(
        delete(Notification)
        .where(Notification.created_at < cutoff)
        .returning(Notification.group_id)
    )
    for group_id in set(group_ids):
        unit_of_work.emit_resource_changed(group_id, "notifications", HISTORY_RESOURCE_NAME)
