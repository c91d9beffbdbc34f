"""Erases notes, replies and receipts when a member leaves the group or is deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update

from app.clock import get_current_time
from app.models.exchange.follow_up import FollowUp
from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from app.models.exchange.story_receipt import STORY_RECEIPTS, StoryReceipt
from app.models.exchange.story_view import StoryView
from app.models.media.media_item import MediaItem
from app.services.media.cleanup_service import IS_REFERENCED
from app.services.media.media_service import delete_media_items
from app.services.query_conditions import build_any_condition
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork


async def end_member_exchange(unit_of_work: UnitOfWork, group_id: UUID, user_id: UUID) -> None:
    """Erase the notes, follow-ups, story receipts and story views of user_id in the group."""
    session = unit_of_work.session
    note_query = select_resources(Note, group_id).filter_by(author_id=user_id)
    recording_ids = (await session.scalars(note_query.with_only_columns(Note.recording_id))).all()
    await session.execute(
        update(Note)
        .filter_by(group_id=group_id, author_id=user_id, deleted_at=None)
        .values(deleted_at=get_current_time(), text="", recording_id=None)
    )
    await _erase_recordings(unit_of_work, recording_ids)
    await session.execute(delete(FollowUp).filter_by(group_id=group_id, user_id=user_id))
    await session.execute(delete(StoryReceipt).filter_by(group_id=group_id, senior_id=user_id))
    await session.execute(delete(StoryView).filter_by(group_id=group_id, senior_id=user_id))
    unit_of_work.emit_resource_changed(group_id, *Note.resource_names, STORY_RECEIPTS, "stats")


async def erase_replies(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    result = await unit_of_work.session.execute(
        delete(Reply).where(condition).returning(Reply.group_id, Reply.recording_id)
    )
    rows = result.all()
    await _erase_recordings(unit_of_work, [row.recording_id for row in rows])
    for group_id in {row.group_id for row in rows}:
        unit_of_work.emit_resource_changed(group_id, *Reply.resource_names)


async def _erase_recordings(unit_of_work: UnitOfWork, recording_ids: Sequence[UUID | None]) -> None:
    """Delete each of recording_ids that no story, note or reply still references."""
    is_listed = build_any_condition(MediaItem.id, filter(None, recording_ids))
    await delete_media_items(unit_of_work, is_listed & ~IS_REFERENCED)
