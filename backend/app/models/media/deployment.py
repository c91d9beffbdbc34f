from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class Deployment(Base):
    """At most one row, which ties the database to the MEDIA_DIRECTORY that has the same id."""

    __tablename__ = "deployments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
