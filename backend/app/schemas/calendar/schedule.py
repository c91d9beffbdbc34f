from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import TimeOfDay

Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]


def normalize_days(days: list[int]) -> list[int]:
    return sorted(set(days))


class ScheduleFields(ApiModel):
    story_id: UUID | None = Field(description="Null plays whatever is new.")
    time_of_day: TimeOfDay
    days: Annotated[
        list[Weekday], Field(min_length=1, max_length=7), AfterValidator(normalize_days)
    ]
    enabled: bool = True


class ScheduleWrite(EditableWrite, ScheduleFields):
    pass


class ScheduleRead(EditableRead, ScheduleFields):
    pass


class ScheduleList(ApiModel):
    items: list[ScheduleRead]
