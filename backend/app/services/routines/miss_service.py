"""Finds the occurrences that have no completion an hour after their time."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select, union

from app.clock import get_current_time
from app.models.group import Group
from app.models.routines.routine import Routine
from app.models.routines.routine_completion import RoutineCompletion
from app.models.routines.routine_miss import MissReason, RoutineMiss
from app.models.user import User
from app.services.care.senior_device_service import select_device
from app.services.limits.row_limit_service import add_row
from app.services.routines.completion_service import lock_occurrence
from app.services.routines.notice_service import send_miss_notice
from app.services.routines.routine_service import ANSWER_PERIOD
from app.unit_of_work import UnitOfWork

# After a longer outage of the workers, an older occurrence is no longer reported.
MAX_REPORT_DELAY = timedelta(hours=24)


async def enqueue_routine_miss_reports(unit_of_work: UnitOfWork) -> None:
    session = unit_of_work.session
    # A date in any time zone is at most one day before the UTC date.
    first_date = (get_current_time() - MAX_REPORT_DELAY).date() - timedelta(days=1)
    recorded_rows = await session.execute(
        union(
            select(RoutineMiss.routine_id, RoutineMiss.date).where(RoutineMiss.date >= first_date),
            select(RoutineCompletion.routine_id, RoutineCompletion.date).where(
                RoutineCompletion.date >= first_date, RoutineCompletion.is_effective
            ),
        )
    )
    recorded_occurrences = set(map(tuple, recorded_rows))
    for routine, group in await session.execute(_select_prompted_routines()):
        for due_date, _ in _list_overdue_occurrences(routine, group):
            if (routine.id, due_date) not in recorded_occurrences:
                unit_of_work.enqueue_task(
                    report_routine_miss, routine_id=routine.id, iso_date=due_date
                )


async def report_routine_miss(unit_of_work: UnitOfWork, routine_id: str, iso_date: str) -> None:
    """Checks every condition again, because the task can be late or repeated."""
    session, due_date = unit_of_work.session, date.fromisoformat(iso_date)
    if await lock_occurrence(unit_of_work, UUID(routine_id), due_date):
        return
    query = _select_prompted_routines().where(Routine.id == UUID(routine_id))
    row = (await session.execute(query)).first()
    if row is None:
        return
    routine, group = row
    due_at = dict(_list_overdue_occurrences(routine, group)).get(due_date)
    miss_query = select(RoutineMiss).filter_by(routine_id=routine.id, date=due_date)
    if due_at is None or await session.scalar(miss_query):
        return

    device = await session.scalar(select_device(group))
    is_online = device is not None and device.is_online and not group.is_awaiting_device
    miss = RoutineMiss(
        group_id=group.id,
        routine_id=routine.id,
        date=due_date,
        due_at=due_at,
        reason=MissReason.NO_ANSWER if is_online else MissReason.DEVICE_OFFLINE,
        has_uncorrected_notice=routine.alerts_when_missed,
    )
    await add_row(unit_of_work, miss)
    unit_of_work.emit_resource_changed(group.id, *RoutineMiss.resource_names)
    if routine.alerts_when_missed:
        await send_miss_notice(unit_of_work, group, routine, miss)


def _select_prompted_routines() -> Select[Routine, Group]:
    """Select the enabled routines of groups whose senior is paired or is the owner."""
    return (
        select(Routine, Group)
        .join(Group, Group.id == Routine.group_id)
        .join(User, User.id == Group.senior_user_id)
        .where(Routine.enabled, Routine.deleted_at.is_(None))
        .where(User.is_paired | (Group.owner_id == User.id))
    )


def _list_overdue_occurrences(routine: Routine, group: Group) -> Iterator[tuple[date, datetime]]:
    """Yield the date and the due time of each occurrence whose ANSWER_PERIOD has ended."""
    now, time_zone = get_current_time(), ZoneInfo(group.time_zone)
    earliest_due_at = max(routine.active_since, now - MAX_REPORT_DELAY)
    if group.last_paired_at is not None:
        earliest_due_at = max(earliest_due_at, group.last_paired_at - ANSWER_PERIOD)
    today = now.astimezone(time_zone).date()
    for due_date in (today - timedelta(days=1), today):
        local_time = datetime.combine(due_date, time.fromisoformat(routine.time_of_day), time_zone)
        due_at = local_time.astimezone(UTC)
        is_scheduled = due_date.isoweekday() % 7 in routine.days
        if is_scheduled and earliest_due_at <= due_at <= now - ANSWER_PERIOD:
            yield due_date, due_at
