from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.exchange.reply import ReplyKind
from app.schemas.base import ApiModel
from app.schemas.fields import Instant, NonNegativeInteger


class ReplyWrite(ApiModel):
    kind: ReplyKind
    story_id: UUID | None = None
    note_id: UUID | None = None
    note_version: NonNegativeInteger | None = Field(
        None, description="The version that was shown. A note edited since then stays unseen."
    )
    recipient_id: UUID | None = Field(
        None, description="Defaults to the author of the story or note, or else the whole family."
    )
    recording_id: UUID | None = None
    created_at: Instant | None = Field(None, description="Defaults to the time of the request.")

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        if self.story_id and self.note_id:
            raise ValueError("storyId and noteId must not both be set")
        if (self.kind is ReplyKind.VOICE) != (self.recording_id is not None):
            raise ValueError("recordingId must be set if and only if kind is voice")
        return self


class ReplyRead(ApiModel):
    """recipientId is null for a reply to the whole family."""

    id: UUID
    kind: ReplyKind
    story_id: UUID | None
    note_id: UUID | None
    recipient_id: UUID | None
    recording_id: UUID | None
    created_at: datetime
