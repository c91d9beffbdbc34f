from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from app.models.exchange.activity_entry import ActivityKind
from app.models.routines.routine_miss import MissReason
from app.models.senior_device import DeviceHealth
from app.schemas.base import ApiModel
from app.schemas.call import CallRead
from app.schemas.fields import CalendarDate
from app.schemas.media.media_item import MediaItemRead
from app.schemas.notification import NotificationRead
from app.schemas.page import PageRequest


class ActivityPageRequest(PageRequest):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$")] | None = None


class ActivityRoutineRead(ApiModel):
    id: UUID
    title: str
    date: CalendarDate
    miss_reason: MissReason | None = None


class ActivityItemRead(ApiModel):
    """docs/exchange.md lists the fields that each kind sets."""

    id: UUID
    kind: ActivityKind
    occurred_at: datetime
    is_open: bool = Field(False, description="Whether the reader has yet to act on it.")
    member_id: UUID | None = None
    story_id: UUID | None = None
    note_id: UUID | None = None
    note_text: str | None = None
    recording: MediaItemRead | None = None
    count: int = 1
    is_completed: bool = False
    has_reaction: bool = False
    call: CallRead | None = None
    notification: NotificationRead | None = None
    routine: ActivityRoutineRead | None = None
    details: dict[str, Any] = Field(default={})


class ActivityList(ApiModel):
    items: list[ActivityItemRead]
    next_cursor: str | None


class TodayRead(ApiModel):
    last_touch_at: datetime | None
    device_health: DeviceHealth | None = Field(description="Null without a reporting device.")
    open_items: list[ActivityItemRead] = Field(description="The reader's, of any date.")
    items: list[ActivityItemRead] = Field(description="Today's, without notifications.")
    attention_count: int = Field(description="The open items, plus 1 for device trouble.")
