from datetime import datetime
from uuid import UUID

from app.models.notification import NotificationKind
from app.schemas.base import ApiModel


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    story_id: UUID | None
    created_at: datetime


class NotificationList(ApiModel):
    items: list[NotificationRead]
    next_cursor: str | None
