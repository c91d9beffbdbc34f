from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel

DeliveredIds = Annotated[list[UUID], Field(max_length=10_000)]


class DeliveryWrite(ApiModel):
    """What the senior's device has downloaded. An id that the group lacks is ignored."""

    story_ids: DeliveredIds = Field(default=[])
    note_ids: DeliveredIds = Field(default=[])


class StoryReceiptRead(ApiModel):
    """id is the story's. seenAt and lastSeenAt are null until the senior has seen it."""

    id: UUID
    delivered_at: datetime
    seen_at: datetime | None
    last_seen_at: datetime | None


class StoryReceiptList(ApiModel):
    items: list[StoryReceiptRead]
