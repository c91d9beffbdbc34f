from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class WithheldNumber(Base):
    """A number that a group has released. Until expires_at, only that group can be assigned it."""

    __tablename__ = "withheld_numbers"

    phone_number: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
