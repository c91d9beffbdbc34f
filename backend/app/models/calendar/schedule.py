from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import EditableResource
from app.models.row_limit import RowLimit


class Schedule(EditableResource):
    __tablename__ = "schedules"
    resource_names = ("schedules",)
    row_limit = RowLimit(1000)

    # Null leaves the choice of a story to the senior's device.
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), index=True
    )
    # HH:MM in the group's time zone.
    time_of_day: Mapped[str]
    # 0 is Sunday.
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    enabled: Mapped[bool]
