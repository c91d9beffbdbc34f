from datetime import datetime

from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import EditableResource
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import RowLimit


class Routine(EditableResource):
    __tablename__ = "routines"
    resource_names = ("routines", *ACTIVITY_RESOURCE_NAMES)
    row_limit = RowLimit(200)

    title: Mapped[str]
    note: Mapped[str | None]
    # HH:MM in the group's time zone.
    time_of_day: Mapped[str]
    # 0 is Sunday.
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    enabled: Mapped[bool]
    alerts_when_missed: Mapped[bool]
    # An occurrence that is due earlier is neither prompted nor reported as missed.
    active_since: Mapped[datetime]
