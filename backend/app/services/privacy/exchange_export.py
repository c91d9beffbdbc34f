"""The export's notes and replies, and the names of their recordings."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import aliased

from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from app.models.user import User
from app.schemas.export import NoteExport, ReplyExport
from app.services.privacy.archive_names import assign_unique_names
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork


async def list_note_exports(unit_of_work: UnitOfWork, group_id: UUID) -> list[NoteExport]:
    rows = await unit_of_work.session.execute(
        select_resources(Note, group_id)
        .add_columns(User.display_name)
        .join(User, User.id == Note.author_id)
        .order_by(Note.sent_at, Note.id)
    )
    return [
        NoteExport(**vars(note), author_name=author_name, recording=note.recording_id)
        for note, author_name in rows
    ]


async def list_reply_exports(unit_of_work: UnitOfWork, group_id: UUID) -> list[ReplyExport]:
    recipient = aliased(User)
    rows = await unit_of_work.session.execute(
        select_resources(Reply, group_id)
        .add_columns(User.display_name, recipient.display_name)
        .join(User, User.id == Reply.sender_id)
        .outerjoin(recipient, recipient.id == Reply.recipient_id)
        .order_by(Reply.created_at, Reply.id)
    )
    return [
        ReplyExport(
            **vars(reply),
            sender_name=sender_name,
            recipient_name=recipient_name,
            recording=reply.recording_id,
        )
        for reply, sender_name, recipient_name in rows
    ]


def name_recordings(
    notes: list[NoteExport], replies: list[ReplyExport], time_zone: str
) -> dict[UUID, str]:
    """Map each recording to a path stem with its local time and its speaker."""

    def format_title(time: datetime, name: str) -> str:
        return f"{time.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H.%M} {name}"

    titles_by_directory = {
        "Notes": {
            note.recording: format_title(note.sent_at, note.author_name)
            for note in notes
            if note.recording
        },
        "Replies": {
            reply.recording: format_title(reply.created_at, reply.sender_name)
            for reply in replies
            if reply.recording
        },
    }
    return {
        recording_id: f"{directory}/{name}"
        for directory, titles in titles_by_directory.items()
        for recording_id, name in assign_unique_names(titles).items()
    }
