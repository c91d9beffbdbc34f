from datetime import datetime
from typing import Annotated

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CleanText, TimeOfDay, Weekdays


class RoutineFields(ApiModel):
    title: Annotated[str, Field(min_length=1, max_length=100), CleanText]
    note: Annotated[str, Field(max_length=2000), CleanText] | None = None
    time_of_day: TimeOfDay
    days: Weekdays
    enabled: bool = True
    alerts_when_missed: bool = True


class RoutineWrite(EditableWrite, RoutineFields):
    pass


class RoutineRead(EditableRead, RoutineFields):
    active_since: datetime = Field(description="An earlier occurrence is not prompted.")


class RoutineList(ApiModel):
    items: list[RoutineRead]
