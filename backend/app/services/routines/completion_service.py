"""Marks a routine done for a date, and undoes that."""

from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select, update

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import GoneError
from app.models.group import Group
from app.models.routines.routine import Routine
from app.models.routines.routine_completion import RoutineCompletion
from app.schemas.routines.completion import RoutineCompletionList, RoutineCompletionWrite
from app.services.accounts.access_service import Member
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import get_resource_or_tombstone, lock_resource, select_resources
from app.services.routines.notice_service import correct_miss_notice
from app.unit_of_work import UnitOfWork

LISTED_PERIOD = timedelta(days=14)


def select_completions(group_id: UUID) -> Select[RoutineCompletion]:
    """Build a query for the effective completions of the routines that are not deleted."""
    return (
        select_resources(RoutineCompletion, group_id)
        .join(Routine, Routine.id == RoutineCompletion.routine_id)
        .where(RoutineCompletion.is_effective, Routine.deleted_at.is_(None))
    )


async def list_recent_completions(unit_of_work: UnitOfWork, group: Group) -> RoutineCompletionList:
    today = get_current_time().astimezone(ZoneInfo(group.time_zone)).date()
    completions = await unit_of_work.session.scalars(
        select_completions(group.id)
        .where(RoutineCompletion.date >= today - LISTED_PERIOD)
        .order_by(RoutineCompletion.completed_at, RoutineCompletion.id)
    )
    return RoutineCompletionList(items=completions.all())


async def lock_occurrence(
    unit_of_work: UnitOfWork, routine_id: UUID, occurrence_date: date
) -> RoutineCompletion | None:
    """Serialize the writes about one routine and date, and return its effective completion."""
    await acquire_lock(unit_of_work.session, f"routine-occurrence:{routine_id}:{occurrence_date}")
    return await unit_of_work.session.scalar(
        select(RoutineCompletion)
        .filter_by(routine_id=routine_id, date=occurrence_date, is_effective=True)
        .execution_options(populate_existing=True)
    )


async def put_completion(
    unit_of_work: UnitOfWork, member: Member, completion_id: UUID, body: RoutineCompletionWrite
) -> RoutineCompletion:
    """Return the effective completion, which is an earlier one when the date was done already."""
    group_id = member.group.id
    routine = await get_resource_or_tombstone(unit_of_work, Routine, group_id, body.routine_id)
    stored_completion = await lock_resource(
        unit_of_work, RoutineCompletion, group_id, completion_id
    )
    if stored_completion and stored_completion.undone_at:
        raise GoneError("resource_deleted", f"RoutineCompletion {completion_id} was undone")
    effective_completion = await lock_occurrence(unit_of_work, routine.id, body.date)
    if stored_completion:
        return effective_completion or stored_completion

    completion = RoutineCompletion(
        id=completion_id,
        group_id=group_id,
        routine_id=routine.id,
        date=body.date,
        completed_at=min(body.completed_at, get_current_time()),
        member_id=member.user.id,
        is_effective=effective_completion is None,
    )
    await add_row(unit_of_work, completion)
    if effective_completion:
        return effective_completion
    unit_of_work.emit_resource_changed(group_id, *RoutineCompletion.resource_names)
    if routine.deleted_at is None:
        await correct_miss_notice(unit_of_work, member, routine, completion)
    return completion


async def undo_completion(unit_of_work: UnitOfWork, group_id: UUID, completion_id: UUID) -> None:
    """Undo one member's completions of a date. Another member's then becomes effective.

    Undoing a relative's mistake must not prompt a senior who has also answered Done.
    """
    completion = await lock_resource(unit_of_work, RoutineCompletion, group_id, completion_id)
    if completion is None or completion.undone_at:
        return
    await lock_occurrence(unit_of_work, completion.routine_id, completion.date)
    occurrence = {"routine_id": completion.routine_id, "date": completion.date, "undone_at": None}
    await unit_of_work.session.execute(
        update(RoutineCompletion)
        .filter_by(**occurrence, member_id=completion.member_id)
        .values(undone_at=get_current_time(), is_effective=False)
    )
    successor = await unit_of_work.session.scalar(
        select(RoutineCompletion)
        .filter_by(**occurrence)
        .order_by(RoutineCompletion.is_effective.desc(), RoutineCompletion.completed_at)
        .limit(1)
    )
    if successor:
        successor.is_effective = True
    unit_of_work.emit_resource_changed(group_id, *RoutineCompletion.resource_names)
