from typing import NamedTuple
from uuid import UUID


class RecordedNotification(NamedTuple):
    user_id: UUID
    title: str
    body: str


class PushRecorder:
    """A PushGateway that keeps what it is given."""

    def __init__(self):
        self.notifications = []

    async def send_notification(self, user_id, title, body):
        self.notifications.append(RecordedNotification(user_id, title, body))
