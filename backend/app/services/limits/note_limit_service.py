"""Limits a group's unexpired notes, because GET /notes lists them in one response."""

from uuid import UUID

from sqlalchemy import func

from app.clock import get_current_time
from app.models.exchange.note import Note
from app.services.limits.row_limit_service import require_within_limit
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

MAX_UNEXPIRED_NOTE_COUNT = 500


async def require_unexpired_notes_within_limit(
    unit_of_work: UnitOfWork, group_id: UUID, limit_factor: int = 1
) -> None:
    """Raise 422 past the limit. Call it after the write, under lock_group_media."""
    note_count = await unit_of_work.session.scalar(
        select_resources(Note, group_id)
        .where(Note.expires_at > get_current_time())
        .with_only_columns(func.count())
    )
    limit = MAX_UNEXPIRED_NOTE_COUNT * limit_factor
    require_within_limit("row_limit_exceeded", "unexpired_notes", note_count or 0, limit)
