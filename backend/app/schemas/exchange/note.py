from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CleanText, Instant
from app.schemas.media.media_item import MediaItemRead


class NoteWrite(EditableWrite):
    """A note needs text, a recording or both."""

    text: Annotated[str, Field(max_length=300), CleanText] = ""
    recording_id: UUID | None = None
    expires_at: Instant


class NoteRead(EditableRead):
    """An edit of text or recordingId sets sentAt, and clears deliveredAt and seenAt."""

    author_id: UUID
    text: str
    recording_id: UUID | None
    recording: MediaItemRead | None = None
    expires_at: datetime
    sent_at: datetime
    delivered_at: datetime | None
    seen_at: datetime | None


class NoteList(ApiModel):
    items: list[NoteRead]
