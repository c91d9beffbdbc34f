"""Records which stories and notes are on the senior's device, and which the senior has seen."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from app.clock import get_current_time
from app.database import acquire_lock
from app.models.exchange.note import Note
from app.models.exchange.story_receipt import STORY_RECEIPTS, StoryReceipt
from app.models.exchange.story_view import StoryView
from app.models.stories.story import Story
from app.schemas.exchange.receipt import DeliveryWrite, StoryReceiptRead
from app.services.accounts.access_service import Member, require_group_senior
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork


async def list_story_receipts(
    unit_of_work: UnitOfWork, group_id: UUID, story_id: UUID | None
) -> list[StoryReceiptRead]:
    """List the receipts of the group, those of deleted stories included."""
    query = select_resources(StoryReceipt, group_id).order_by(StoryReceipt.id)
    if story_id is not None:
        query = query.filter_by(id=story_id)
    return list(map(StoryReceiptRead.model_validate, await unit_of_work.session.scalars(query)))


async def record_delivery(unit_of_work: UnitOfWork, senior: Member, body: DeliveryWrite) -> None:
    require_group_senior(senior)
    session, group_id, now = unit_of_work.session, senior.group.id, get_current_time()
    await _lock_receipts(unit_of_work, group_id)
    receipt_values = select(Story.id, Story.group_id, literal(senior.user.id), literal(now)).where(
        Story.group_id == group_id, Story.id.in_(body.story_ids)
    )
    story_ids = await session.scalars(
        insert(StoryReceipt)
        .from_select(["id", "group_id", "senior_id", "delivered_at"], receipt_values)
        .on_conflict_do_nothing()
        .returning(StoryReceipt.id)
    )
    _emit_changed_rows(unit_of_work, group_id, STORY_RECEIPTS, story_ids.all())
    note_ids = await session.scalars(
        update(Note)
        .filter_by(group_id=group_id, delivered_at=None)
        .where(Note.id.in_(body.note_ids))
        .values(delivered_at=now)
        .returning(Note.id)
    )
    _emit_changed_rows(unit_of_work, group_id, "notes", note_ids.all())


async def reset_deliveries(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Mark unseen stories and notes as undelivered, after a device is unpaired or replaced."""
    story_ids = await unit_of_work.session.scalars(
        delete(StoryReceipt).filter_by(group_id=group_id, seen_at=None).returning(StoryReceipt.id)
    )
    _emit_changed_rows(unit_of_work, group_id, STORY_RECEIPTS, story_ids.all())
    note_ids = await unit_of_work.session.scalars(
        update(Note)
        .filter_by(group_id=group_id, seen_at=None)
        .where(Note.delivered_at.is_not(None))
        .values(delivered_at=None)
        .returning(Note.id)
    )
    _emit_changed_rows(unit_of_work, group_id, "notes", note_ids.all())


async def mark_note_seen(
    unit_of_work: UnitOfWork, group_id: UUID, note_id: UUID, version: int | None, time: datetime
) -> None:
    """version is the one that the senior saw, or None for the current one."""
    statement = update(Note).filter_by(group_id=group_id, id=note_id, seen_at=None)
    if version is not None:
        statement = statement.where(Note.sent_version <= version)
    note_ids = await unit_of_work.session.scalars(
        statement.values(seen_at=time, delivered_at=func.least(Note.delivered_at, time)).returning(
            Note.id
        )
    )
    _emit_changed_rows(unit_of_work, group_id, "notes", note_ids.all())


async def mark_story_seen(
    unit_of_work: UnitOfWork, senior: Member, story_id: UUID, time: datetime
) -> None:
    session, group_id = unit_of_work.session, senior.group.id
    await _lock_receipts(unit_of_work, group_id)
    receipt = await session.get(StoryReceipt, story_id) or StoryReceipt(
        id=story_id, group_id=group_id, senior_id=senior.user.id, delivered_at=time
    )
    receipt.delivered_at = min(receipt.delivered_at, time)
    receipt.seen_at = min(receipt.seen_at or time, time)
    receipt.last_seen_at = max(receipt.last_seen_at or time, time)
    session.add(receipt)
    if session.is_modified(receipt):
        unit_of_work.emit_row_changed(group_id, STORY_RECEIPTS, story_id)


async def record_story_view(
    unit_of_work: UnitOfWork, senior: Member, story_id: UUID, time: datetime
) -> StoryView:
    """Mark the story as seen, and return its view of that date, locked for the caller's changes."""
    await mark_story_seen(unit_of_work, senior, story_id, time)
    group = senior.group
    key = {"story_id": story_id, "date": time.astimezone(ZoneInfo(group.time_zone)).date()}
    view = await unit_of_work.session.scalar(select(StoryView).filter_by(**key))
    if view is None:
        view = StoryView(group_id=group.id, senior_id=senior.user.id, seen_at=time, **key)
        await add_row(unit_of_work, view)
    view.seen_at = min(view.seen_at, time)
    unit_of_work.emit_resource_changed(group.id, *StoryView.resource_names)
    return view


async def _lock_receipts(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    await acquire_lock(unit_of_work.session, f"story-receipts:{group_id}")


def _emit_changed_rows(
    unit_of_work: UnitOfWork, group_id: UUID, resource_name: str, row_ids: Sequence[UUID]
) -> None:
    for row_id in row_ids:
        unit_of_work.emit_row_changed(group_id, resource_name, row_id)
