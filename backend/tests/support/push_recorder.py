from typing import NamedTuple
from uuid import UUID

from app.models.notification import NotificationKind


class RecordedNotification(NamedTuple):
    user_id: UUID
    title: str
    body: str
    kind: NotificationKind
    story_id: UUID | None


class PushRecorder:
    """A PushGateway that keeps the notifications of committed transactions."""

    def __init__(self):
        self.notifications = []

    def send_notification(
        self, unit_of_work, user_id, title, body, kind=NotificationKind.STORY, story_id=None
    ):
        async def record_notification():
            self.notifications.append(RecordedNotification(user_id, title, body, kind, story_id))

        unit_of_work.run_after_commit(record_notification)
