"""Moves what a group has into the group that its only member joins."""

from uuid import UUID

from sqlalchemy import delete, select, update

from app.database import allow_long_statements
from app.models.base import Base, GroupContent
from app.models.exchange.note import Note
from app.models.group import Group, Plan, PlanStatus
from app.models.media.media_item import MediaItem
from app.models.messages.inbox import Inbox
from app.models.stories.story import Story, StorySlide
from app.services.calendar.event_zone_service import convert_group_events
from app.services.limits.album_slide_limit_service import require_album_slides_within_limit
from app.services.limits.note_limit_service import require_unexpired_notes_within_limit
from app.services.limits.row_limit_service import require_usage_within
from app.services.limits.storage_limit_service import require_group_storage
from app.services.messages.number_withholding_service import (
    free_phone_number,
    move_withheld_numbers,
)
from app.services.revision_service import delete_revisions
from app.services.routines.routine_service import expire_past_occurrences
from app.unit_of_work import UnitOfWork

# Two groups that are within their limits can always merge, and repeated merges stay bounded.
MERGED_LIMIT_FACTOR = 2


async def merge_group(unit_of_work: UnitOfWork, source_group: Group, target_group: Group) -> None:
    """Move the content of source_group to target_group, and delete source_group.

    Its phone number moves if target_group has none, and its plan if _rank_plan ranks it higher.
    """
    session = unit_of_work.session
    await allow_long_statements(session)
    await convert_group_events(
        unit_of_work, source_group.id, source_group.time_zone, target_group.time_zone
    )
    await expire_past_occurrences(unit_of_work, source_group.id)
    await _move_content(unit_of_work, source_group.id, target_group.id)
    if source_group.phone_number and not target_group.phone_number:
        await _move_inbox(unit_of_work, source_group.id, target_group.id)
    else:
        await free_phone_number(unit_of_work, source_group)
    await move_withheld_numbers(unit_of_work, source_group.id, target_group.id)

    await session.refresh(source_group, ["receipt"])
    # subscription_id and phone_number are unique, so source_group is deleted before they move.
    await session.delete(source_group)
    await session.flush()
    delete_revisions(unit_of_work, source_group.id)

    target_group.phone_number = target_group.phone_number or source_group.phone_number
    if source_group.has_active_plan:
        _merge_plans(source_group, target_group)


def _rank_plan(group: Group) -> tuple[object, ...]:
    is_paid = group.plan_status is PlanStatus.ACTIVE
    has_messaging = group.plan is Plan.SHARE_MESSAGING
    return group.has_active_plan, is_paid, has_messaging, group.plan_expires_at


def _merge_plans(source_group: Group, target_group: Group) -> None:
    """Keep the higher-ranked plan. A Share plan with a later expiry resumes when it ends."""
    groups = source_group, target_group
    share_expiries = [group.deferred_share_expires_at for group in groups]
    share_expiries += [group.plan_expires_at for group in groups if group.plan is Plan.SHARE]
    target_group.deferred_share_expires_at = max(filter(None, share_expiries), default=None)
    if _rank_plan(source_group) > _rank_plan(target_group):
        target_group.plan = source_group.plan
        target_group.plan_expires_at = source_group.plan_expires_at
        target_group.subscription_id = source_group.subscription_id
        target_group.receipt = source_group.receipt


async def _move_content(
    unit_of_work: UnitOfWork, source_group_id: UUID, target_group_id: UUID
) -> None:
    """Reassign the rows of every model that derives from GroupContent."""
    for mapper in Base.registry.mappers:
        model = mapper.class_
        if not issubclass(model, GroupContent):
            continue
        moved_row_id = await unit_of_work.session.scalar(
            update(model)
            .where(model.group_id == source_group_id)
            .values(group_id=target_group_id)
            .returning(model.id)
        )
        if moved_row_id is not None:
            unit_of_work.emit_resource_changed(target_group_id, *model.resource_names)
            await _require_merged_limits(unit_of_work, model, target_group_id)


async def _require_merged_limits(
    unit_of_work: UnitOfWork, model: type[GroupContent], group_id: UUID
) -> None:
    await require_usage_within(unit_of_work, model, group_id, MERGED_LIMIT_FACTOR)
    if model is MediaItem:
        await require_group_storage(unit_of_work, group_id, 0, MERGED_LIMIT_FACTOR)
    if model is Note:
        await require_unexpired_notes_within_limit(unit_of_work, group_id, MERGED_LIMIT_FACTOR)
    if model is Story:
        await require_usage_within(unit_of_work, StorySlide, group_id, MERGED_LIMIT_FACTOR)
        await require_album_slides_within_limit(unit_of_work, group_id, MERGED_LIMIT_FACTOR)


async def _move_inbox(
    unit_of_work: UnitOfWork, source_group_id: UUID, target_group_id: UUID
) -> None:
    session = unit_of_work.session
    await session.execute(delete(Inbox).filter_by(group_id=target_group_id))
    inbox = await session.scalar(select(Inbox).filter_by(group_id=source_group_id))
    inbox = inbox or Inbox(accepts_named_senders_only=False)
    inbox.group_id = target_group_id
    inbox.message_id_namespace = inbox.message_id_namespace or source_group_id
    session.add(inbox)
