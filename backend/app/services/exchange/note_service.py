from uuid import UUID

from sqlalchemy import ColumnElement

from app.clock import get_current_time
from app.errors import NotFoundError, UnprocessableError
from app.models.exchange.note import Note
from app.models.media.media_item import MediaItem
from app.schemas.exchange.note import NoteRead, NoteWrite
from app.services.accounts.access_service import Member, require_author_or_owner
from app.services.accounts.group_service import get_member
from app.services.limits.note_limit_service import require_unexpired_notes_within_limit
from app.services.media.media_service import lock_group_media, reference_media
from app.services.media.signed_url_service import build_optional_item_read
from app.services.resource_service import (
    ResourceWrite,
    accept_write,
    delete_resource,
    has_values,
    lock_resource,
    save_resource,
    select_resources,
)
from app.unit_of_work import UnitOfWork

CONTENT_FIELD_NAMES = ("text", "recording_id")
MAX_LISTED_EXPIRED_NOTE_COUNT = 20


async def put_note(
    unit_of_work: UnitOfWork, member: Member, write: ResourceWrite[NoteWrite]
) -> None:
    """Create or update a note. A past expiresAt is accepted, because the write can be queued."""
    group_id = member.group.id
    await lock_group_media(unit_of_work, group_id)
    note = await lock_resource(unit_of_work, Note, group_id, write.resource_id)
    if note is not None:
        require_author_or_owner(member, note.author_id)
    values = write.extract_values(note)
    if not await accept_write(unit_of_work, note, write, is_identical=has_values(note, values)):
        return

    content = {name: values.get(name, getattr(note, name, None)) for name in CONTENT_FIELD_NAMES}
    if not any(content.values()):
        raise UnprocessableError("validation_failed", "a note needs text or a recordingId")
    await reference_media(unit_of_work, group_id, recording_ids=[content["recording_id"]])
    now = get_current_time()
    if not has_values(note, content):
        values |= {
            "sent_at": min(write.body.updated_at, now),
            "sent_version": note.version + 1 if note else 1,
            "delivered_at": None,
            "seen_at": None,
        }
    was_unexpired = note is not None and note.expires_at > now
    note = note or Note(id=write.resource_id, group_id=group_id, author_id=member.user.id)
    await save_resource(unit_of_work, note, write, values)
    if not was_unexpired and note.expires_at > now:
        await require_unexpired_notes_within_limit(unit_of_work, group_id)
    # After the insert, which waits for a parallel removal of the author.
    await get_member(unit_of_work, group_id, member.user.id)


async def delete_note(
    unit_of_work: UnitOfWork, member: Member, note_id: UUID, base_version: int | None
) -> None:
    note = await delete_resource(
        unit_of_work,
        Note,
        member.group.id,
        note_id,
        base_version,
        authorize=lambda row: require_author_or_owner(member, row.author_id),
    )
    if note is not None:
        note.recording_id = None


async def list_notes(
    unit_of_work: UnitOfWork, member: Member, include_expired_unseen: bool
) -> list[NoteRead]:
    """List the group's unexpired notes, and optionally member's latest that expired unseen."""
    now = get_current_time()
    if not include_expired_unseen:
        return await _read_notes(unit_of_work, member.group.id, Note.expires_at > now)
    note_ids = select_resources(Note, member.group.id).with_only_columns(Note.id)
    expired_unseen_ids = (
        note_ids.where(Note.author_id == member.user.id, Note.seen_at.is_(None))
        .where(Note.expires_at <= now)
        .order_by(Note.expires_at.desc(), Note.sent_at.desc())
        .limit(MAX_LISTED_EXPIRED_NOTE_COUNT)
    )
    listed_ids = note_ids.where(Note.expires_at > now).union_all(expired_unseen_ids)
    return await _read_notes(unit_of_work, member.group.id, Note.id.in_(listed_ids))


async def get_note(unit_of_work: UnitOfWork, group_id: UUID, note_id: UUID) -> NoteRead:
    notes = await _read_notes(unit_of_work, group_id, Note.id == note_id)
    if not notes:
        raise NotFoundError("Note", note_id)
    return notes[0]


async def _read_notes(
    unit_of_work: UnitOfWork, group_id: UUID, condition: ColumnElement[bool]
) -> list[NoteRead]:
    rows = await unit_of_work.session.execute(
        select_resources(Note, group_id)
        .add_columns(MediaItem)
        .outerjoin(MediaItem, MediaItem.id == Note.recording_id)
        .where(condition)
        .order_by(Note.sent_at, Note.id)
    )
    return [
        NoteRead.model_validate(note).model_copy(
            update={"recording": build_optional_item_read(unit_of_work.settings, recording)}
        )
        for note, recording in rows
    ]
