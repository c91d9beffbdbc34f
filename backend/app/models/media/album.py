from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import EditableResource
from app.models.row_limit import RowLimit


class AlbumSource(StrEnum):
    LOCAL = auto()
    CLOUD_A = auto()
    CLOUD_B = auto()
    GROUP = auto()


class Album(EditableResource):
    """A group album is shared. Any other album holds the uploaded copies for a story."""

    __tablename__ = "albums"
    resource_names = ("albums",)
    # A story from a gallery has an album of its own, so this exceeds the limit of stories.
    row_limit = RowLimit(12_000)

    title: Mapped[str]
    source: Mapped[AlbumSource]
    external_ref: Mapped[str | None]
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
