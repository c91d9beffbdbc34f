"""The activity items of routines: see exchange/activity_sources.py."""

from sqlalchemy import exists

from app.models.exchange.activity_entry import ActivityKind
from app.models.routines.routine import Routine
from app.models.routines.routine_completion import RoutineCompletion
from app.models.routines.routine_miss import RoutineMiss
from app.schemas.exchange.activity import ActivityItemRead, ActivityRoutineRead
from app.services.accounts.access_service import Member
from app.services.exchange.activity_sources import ActivityFilter
from app.services.resource_service import select_resources
from app.services.routines.completion_service import select_completions
from app.unit_of_work import UnitOfWork


async def list_completion_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    query = select_completions(member.group.id).add_columns(Routine.title)
    rows = await unit_of_work.session.execute(
        item_filter.apply(query, RoutineCompletion.completed_at)
    )
    return [
        ActivityItemRead(
            id=completion.id,
            kind=ActivityKind.ROUTINE_DONE,
            occurred_at=completion.completed_at,
            member_id=completion.member_id,
            routine=ActivityRoutineRead(
                id=completion.routine_id, title=title, date=completion.date
            ),
        )
        for completion, title in rows
    ]


async def list_miss_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    has_completion = exists().where(
        RoutineCompletion.routine_id == RoutineMiss.routine_id,
        RoutineCompletion.date == RoutineMiss.date,
        RoutineCompletion.is_effective,
    )
    query = (
        select_resources(RoutineMiss, member.group.id)
        .add_columns(Routine.title)
        .join(Routine, Routine.id == RoutineMiss.routine_id)
        .where(Routine.deleted_at.is_(None), ~has_completion)
    )
    rows = await unit_of_work.session.execute(item_filter.apply(query, RoutineMiss.due_at))
    return [
        ActivityItemRead(
            id=miss.id,
            kind=ActivityKind.ROUTINE_MISSED,
            occurred_at=miss.due_at,
            routine=ActivityRoutineRead(
                id=miss.routine_id, title=title, date=miss.date, miss_reason=miss.reason
            ),
        )
        for miss, title in rows
    ]
