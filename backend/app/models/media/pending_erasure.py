from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class PendingErasure(Base):
    """A deleted media item whose files can still be on disk. It outlives the item's group."""

    __tablename__ = "pending_erasures"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
