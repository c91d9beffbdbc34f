from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base
from app.models.row_limit import HistoryLimit


class IdempotencyRecord(Base):
    """An Idempotency-Key whose write to resource_id has been committed."""

    __tablename__ = "idempotency_records"
    # The limit applies per resource_id, not per group.
    row_limit = HistoryLimit(1000, "created_at")

    resource_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # The row's version after the write. It is null for a write that preceded versions.
    version: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
