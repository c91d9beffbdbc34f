from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupContent, WallClockColumn
from app.models.row_limit import RowLimit

MAX_BATCH_SIZE = 1_000_000


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()


class UploadState(StrEnum):
    """Only a video is ever UPLOADING, while it converts, or FAILED."""

    UPLOADING = auto()
    DONE = auto()
    FAILED = auto()


class MediaItem(GroupContent):
    """An uploaded file. Recordings, profile photos and pending guest photos have no album_id."""

    __tablename__ = "media_items"
    __table_args__ = (
        Index(None, "album_id", "sequence_number"),
        Index(None, "batch_id"),
        Index(None, "created_at", postgresql_where=text("upload_state = 'uploading'")),
    )
    resource_names = ("albums", "albumMedia")
    row_limit = RowLimit(100_000, max_text_byte_size=None)

    # The album order. Each generated value reserves MAX_BATCH_SIZE numbers for its batch.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(increment=MAX_BATCH_SIZE))
    # Files that were picked together share a batch_id, and batch_index is the order picked.
    batch_id: Mapped[UUID | None]
    batch_index: Mapped[int | None]
    album_id: Mapped[UUID | None] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"))
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    upload_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("upload_links.id", ondelete="CASCADE"), index=True
    )
    guest_name: Mapped[str | None]
    kind: Mapped[MediaKind]
    # Names the item's directory. Each upload attempt has its own, so parallel ones never collide.
    storage_key: Mapped[str] = mapped_column(unique=True)
    # The original and its renditions together, as counted against the group's quota.
    stored_byte_size: Mapped[int] = mapped_column(BigInteger)

    width: Mapped[int | None]
    height: Mapped[int | None]
    taken_at: Mapped[WallClockColumn | None]
    duration_ms: Mapped[int | None]
    display_byte_size: Mapped[int | None]
    placeholder_color: Mapped[str | None]

    upload_state: Mapped[UploadState]
    failure_code: Mapped[str | None]
    conversion_attempt_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    unreferenced_since: Mapped[datetime | None]
    # A deleted row stays as a tombstone, so that a replayed upload cannot restore it.
    deleted_at: Mapped[datetime | None]
