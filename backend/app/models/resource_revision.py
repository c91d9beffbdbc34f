from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class ResourceRevision(Base):
    """The counter of one resource of one group. Its first change creates the row."""

    __tablename__ = "resource_revisions"

    # Not a foreign key: its check would wait for the group's lock while holding other counters.
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    resource_name: Mapped[str] = mapped_column(primary_key=True)
    # At least the time of the last change in ms, so that no value recurs after a restored backup.
    revision: Mapped[int] = mapped_column(BigInteger)
    previous_revision: Mapped[int] = mapped_column(BigInteger)
