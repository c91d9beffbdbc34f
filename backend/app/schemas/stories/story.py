from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.stories.story import MAX_SLIDE_COUNT, StoryMode
from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CleanText
from app.schemas.media.media_item import MediaItemRead


class SlideWrite(ApiModel):
    media_item_id: UUID
    caption: Annotated[str, Field(max_length=500), CleanText] = ""
    recording_id: UUID | None = None


class StoryWrite(EditableWrite):
    album_id: UUID
    title: Annotated[str, Field(min_length=1, max_length=80), CleanText]
    mode: StoryMode
    narration: Annotated[str, Field(max_length=2000), CleanText] = ""
    featured: bool = True
    recording_id: UUID | None = None
    slides: Annotated[list[SlideWrite], Field(max_length=MAX_SLIDE_COUNT)]


class SlideRead(ApiModel):
    media_item_id: UUID
    caption: str
    recording_id: UUID | None
    recording: MediaItemRead | None
    media_item: MediaItemRead


class StorySummary(EditableRead):
    """contentVersion changes whenever the full story does, apart from its URLs and reactions."""

    album_id: UUID
    author_id: UUID | None
    author_name: str
    title: str
    mode: StoryMode
    featured: bool
    published_at: datetime | None = Field(description="When it could first be played.")
    slide_count: int
    content_version: str
    cover: MediaItemRead | None
    reaction_user_ids: list[UUID]


class StoryRead(StorySummary):
    narration: str
    recording_id: UUID | None
    recording: MediaItemRead | None
    slides: list[SlideRead]


class StoryList(ApiModel):
    items: list[StorySummary]
