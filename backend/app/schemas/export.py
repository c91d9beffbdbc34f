"""The export's link, and the JSON documents that have no equivalent in the API."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, SerializationInfo

from app.models.exchange.reply import ReplyKind
from app.models.stories.story import StoryMode
from app.models.user import Relationship, Role
from app.schemas.base import ApiModel
from app.schemas.fields import CalendarDate


def find_archive_path(media_id: UUID, info: SerializationInfo[dict[UUID, str]]) -> str | None:
    return info.context.get(media_id)


# A media id that is serialized as its file's path. The context maps ids to paths in the archive.
FileReference = Annotated[UUID, PlainSerializer(find_archive_path)]


class ExportLinkRead(ApiModel):
    url: str


class MemberExport(ApiModel):
    display_name: str
    role: Role
    relationship: Relationship | None


class GroupExport(ApiModel):
    time_zone: str
    country: str
    members: list[MemberExport]


class SlideExport(ApiModel):
    file: FileReference
    caption: str
    recording: FileReference | None


class StoryExport(ApiModel):
    id: UUID
    title: str
    author_name: str
    mode: StoryMode
    featured: bool
    updated_at: datetime
    narration: str
    recording: FileReference | None
    slides: list[SlideExport]


class StoryExportList(ApiModel):
    items: list[StoryExport]


class SenderExport(ApiModel):
    phone_number: str
    name: str | None


class MessageExport(ApiModel):
    sender: SenderExport
    received_at: datetime
    body: str
    photo_ids: list[FileReference] = Field(serialization_alias="photos")


class MessageExportList(ApiModel):
    items: list[MessageExport]


class NoteExport(ApiModel):
    id: UUID
    author_name: str
    text: str
    recording: FileReference | None
    sent_at: datetime
    expires_at: datetime
    seen_at: datetime | None


class NoteExportList(ApiModel):
    items: list[NoteExport]


class ReplyExport(ApiModel):
    """recipientName is null for a reply to the whole family."""

    id: UUID
    kind: ReplyKind
    sender_name: str
    recipient_name: str | None
    story_id: UUID | None
    note_id: UUID | None
    recording: FileReference | None
    created_at: datetime


class ReplyExportList(ApiModel):
    items: list[ReplyExport]


class RoutineCompletionExport(ApiModel):
    routine_id: UUID
    title: str
    date: CalendarDate
    completed_at: datetime
    member_name: str | None


class RoutineCompletionExportList(ApiModel):
    items: list[RoutineCompletionExport]
