"""Reads what an export holds, so that streaming it needs no database connection."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import true
from sqlalchemy.orm import joinedload

from app.models.calendar.event import Event
from app.models.calendar.notice_card import NoticeCard
from app.models.calendar.schedule import Schedule
from app.models.group import Group
from app.models.media.album import Album
from app.models.media.media_item import MediaItem, MediaKind
from app.models.messages.inbound_message import InboundMessage
from app.models.stories.story import Story
from app.models.user import User
from app.schemas.base import ApiModel
from app.schemas.calendar.event import EventList
from app.schemas.calendar.notice_card import NoticeCardList
from app.schemas.calendar.schedule import ScheduleList
from app.schemas.export import (
    GroupExport,
    MessageExportList,
    NoteExportList,
    ReplyExportList,
    SlideExport,
    StoryExport,
)
from app.services.accounts.group_service import list_members
from app.services.media.media_service import select_media_items
from app.services.privacy.archive_names import assign_unique_names
from app.services.privacy.exchange_export import (
    list_note_exports,
    list_reply_exports,
    name_recordings,
)
from app.services.privacy.routine_export import list_completion_exports
from app.services.resource_service import select_resources
from app.services.routines.routine_service import list_routines
from app.services.stories.slide_queries import SLIDES
from app.services.stories.story_read_service import AUTHOR_NAME
from app.unit_of_work import UnitOfWork


class ExportedFile(NamedTuple):
    media_id: UUID
    kind: MediaKind
    storage_key: str
    # The path in the archive. Its extension follows from the file's content.
    path_stem: str


@dataclass(frozen=True)
class ExportSnapshot:
    files: list[ExportedFile]
    stories: list[StoryExport]
    # The other JSON documents, by file name.
    documents: dict[str, ApiModel]


async def load_export_snapshot(unit_of_work: UnitOfWork, group: Group) -> ExportSnapshot:
    scalars = unit_of_work.session.scalars
    members = await list_members(unit_of_work, group.id)
    stories = await _list_stories(unit_of_work, group.id)
    events = await scalars(select_resources(Event, group.id).order_by(Event.start))
    cards = await scalars(select_resources(NoticeCard, group.id).order_by(NoticeCard.order))
    schedules = await scalars(select_resources(Schedule, group.id).order_by(Schedule.time_of_day))
    messages = await scalars(
        select_resources(InboundMessage, group.id)
        .options(joinedload(InboundMessage.sender))
        .order_by(InboundMessage.sequence_number)
    )
    notes = await list_note_exports(unit_of_work, group.id)
    replies = await list_reply_exports(unit_of_work, group.id)
    path_stems = name_recordings(notes, replies, group.time_zone) | _name_attachments(
        members, stories
    )
    return ExportSnapshot(
        files=await _list_files(unit_of_work, group.id, path_stems),
        stories=stories,
        documents={
            "group.json": GroupExport(
                time_zone=group.time_zone, country=group.country, members=members
            ),
            "events.json": EventList(items=events.all()),
            "messages.json": MessageExportList(items=messages.all()),
            "notes.json": NoteExportList(items=notes),
            "notice-cards.json": NoticeCardList(items=cards.all()),
            "replies.json": ReplyExportList(items=replies),
            "routine-completions.json": await list_completion_exports(unit_of_work, group.id),
            "routines.json": await list_routines(unit_of_work, group.id),
            "schedules.json": ScheduleList(items=schedules.all()),
        },
    )


async def _list_stories(unit_of_work: UnitOfWork, group_id: UUID) -> list[StoryExport]:
    story_query = select_resources(Story, group_id)
    slide_rows = await unit_of_work.session.execute(
        story_query.with_only_columns(Story.id, SLIDES)
        .join_from(Story, SLIDES, true())
        .order_by(SLIDES.c.position)
    )
    slides_by_story_id = defaultdict(list)
    for row in slide_rows:
        slide = SlideExport(file=row.media_item_id, caption=row.caption, recording=row.recording_id)
        slides_by_story_id[row.id].append(slide)

    story_rows = await unit_of_work.session.execute(
        story_query.add_columns(AUTHOR_NAME).order_by(Story.updated_at, Story.id)
    )
    return [
        StoryExport(
            id=story.id,
            title=story.title,
            author_name=author_name,
            mode=story.mode,
            featured=story.featured,
            updated_at=story.updated_at,
            narration=story.narration,
            recording=story.recording_id,
            slides=slides_by_story_id[story.id],
        )
        for story, author_name in story_rows
    ]


def _name_attachments(members: Sequence[User], stories: list[StoryExport]) -> dict[UUID, str]:
    """Map each profile photo and recording to a path stem that names its member or story."""
    member_names = {user.photo_id: user.display_name or "" for user in members if user.photo_id}
    path_stems = {
        photo_id: f"Profile photos/{name}"
        for photo_id, name in assign_unique_names(member_names).items()
    }
    story_names = assign_unique_names({story.id: story.title for story in stories})
    for story in stories:
        directory = f"Recordings/{story_names[story.id]}"
        if story.recording is not None:
            path_stems[story.recording] = f"{directory}/Narration"
        for slide_number, slide in enumerate(story.slides, start=1):
            if slide.recording is not None:
                path_stems[slide.recording] = f"{directory}/Photo {slide_number:04}"
    return path_stems


async def _list_files(
    unit_of_work: UnitOfWork, group_id: UUID, attachment_stems: dict[UUID, str]
) -> list[ExportedFile]:
    items = await unit_of_work.session.execute(
        select_media_items(group_id)
        .with_only_columns(
            MediaItem.id,
            MediaItem.album_id,
            MediaItem.kind,
            MediaItem.storage_key,
            MediaItem.taken_at,
        )
        .order_by(MediaItem.sequence_number)
    )
    albums = await unit_of_work.session.scalars(
        select_resources(Album, group_id).order_by(Album.updated_at, Album.id)
    )
    album_names = assign_unique_names({album.id: album.title for album in albums})

    files = []
    file_counts = Counter[str]()
    for media_id, album_id, kind, storage_key, taken_at in items:
        path_stem = attachment_stems.get(media_id)
        if path_stem is None:
            directory = "Recordings" if kind is MediaKind.AUDIO else "Other photos"
            if album_id in album_names:
                directory = f"Albums/{album_names[album_id]}"
            file_counts[directory] += 1
            date_suffix = f" {taken_at:%Y-%m-%d}" if taken_at else ""
            path_stem = f"{directory}/{file_counts[directory]:04}{date_suffix}"
        files.append(ExportedFile(media_id, kind, storage_key, path_stem))
    return files
