from typing import TYPE_CHECKING, Protocol
from uuid import UUID, uuid4

from sqlalchemy import select

from app.models.notification import Notification, NotificationKind
from app.models.user import User

if TYPE_CHECKING:
    from app.unit_of_work import UnitOfWork


class PushGateway(Protocol):
    def send_notification(
        self,
        unit_of_work: "UnitOfWork",
        user_id: UUID,
        title: str,
        body: str,
        kind: NotificationKind = NotificationKind.STORY,
        story_id: UUID | None = None,
    ) -> None:
        """Deliver a notification to user_id if, and only if, unit_of_work commits."""


class SocketPushGateway:
    """Stores the notification and emits it to the user's connected devices."""

    def send_notification(
        self,
        unit_of_work: "UnitOfWork",
        user_id: UUID,
        title: str,
        body: str,
        kind: NotificationKind = NotificationKind.STORY,
        story_id: UUID | None = None,
    ) -> None:
        notification = Notification(
            id=uuid4(),
            group_id=select(User.group_id).where(User.id == user_id).scalar_subquery(),
            user_id=user_id,
            kind=kind,
            title=title,
            body=body,
            story_id=story_id,
        )
        unit_of_work.session.add(notification)
        payload = {
            "id": notification.id,
            "kind": kind,
            "title": title,
            "body": body,
            "storyId": story_id,
        }
        unit_of_work.emit_to_user(user_id, "notification:created", payload)
        unit_of_work.emit_to_user(user_id, "resource:changed", {"resource": "notifications"})
