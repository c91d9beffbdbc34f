from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, EditableResource
from app.models.row_limit import MEGABYTE, RowLimit

MAX_SLIDE_COUNT = 1000


class StoryMode(StrEnum):
    ALBUM = auto()
    PHOTO = auto()


class Story(EditableResource):
    __tablename__ = "stories"
    resource_names = ("stories", "stats")
    row_limit = RowLimit(10_000, max_text_byte_size=24 * MEGABYTE)

    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Shown once the author's account is deleted.
    fallback_author_name: Mapped[str]
    title: Mapped[str]
    mode: Mapped[StoryMode]
    narration: Mapped[str]
    featured: Mapped[bool]
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL"), index=True
    )
    # Null until the group is notified, which waits for the first playable slide.
    published_at: Mapped[datetime | None]


class StorySlide(Base):
    """A slide that the author listed. A deleted story or media item has none."""

    __tablename__ = "story_slides"
    __table_args__ = (Index(None, "media_item_id", "story_id"),)
    row_limit = RowLimit(250_000, max_text_byte_size=24 * MEGABYTE)

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_item_id: Mapped[UUID] = mapped_column(ForeignKey("media_items.id", ondelete="CASCADE"))
    caption: Mapped[str]
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL"), index=True
    )
