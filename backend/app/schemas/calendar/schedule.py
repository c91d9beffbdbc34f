from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import TimeOfDay, Weekdays


class ScheduleFields(ApiModel):
    story_id: UUID | None = Field(description="Null plays whatever is new.")
    time_of_day: TimeOfDay
    days: Weekdays
    enabled: bool = True


class ScheduleWrite(EditableWrite, ScheduleFields):
    pass


class ScheduleRead(EditableRead, ScheduleFields):
    pass


class ScheduleList(ApiModel):
    items: list[ScheduleRead]
