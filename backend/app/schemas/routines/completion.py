from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CalendarDate, Instant


class RoutineCompletionWrite(ApiModel):
    routine_id: UUID
    date: CalendarDate = Field(description="The date of the occurrence, in the group's time zone.")
    completed_at: Instant


class RoutineCompletionRead(RoutineCompletionWrite):
    id: UUID
    member_id: UUID | None = Field(description="Who marked it done; null for a deleted account.")


class RoutineCompletionList(ApiModel):
    items: list[RoutineCompletionRead]
