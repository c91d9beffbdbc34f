from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import EditableResource
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import RowLimit


class Note(EditableResource):
    """A text, a recording or both, for the senior. An expired note is kept for the activity."""

    __tablename__ = "notes"
    __table_args__ = (Index(None, "group_id", "expires_at"),)
    resource_names = ("notes", *ACTIVITY_RESOURCE_NAMES)
    row_limit = RowLimit(50_000)

    # Null only in a tombstone, because a member's notes are erased when the member departs.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    text: Mapped[str]
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
    # The updated_at and version of the write that set the current text and recording.
    sent_at: Mapped[datetime]
    sent_version: Mapped[int]
    delivered_at: Mapped[datetime | None]
    seen_at: Mapped[datetime | None]
