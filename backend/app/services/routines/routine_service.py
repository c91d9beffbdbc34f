from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, update

from app.clock import get_current_time
from app.models.routines.routine import Routine
from app.schemas.routines.routine import RoutineList, RoutineWrite
from app.services.resource_service import ResourceWrite, put_resource, select_resources
from app.unit_of_work import UnitOfWork

# The senior's device repeats its prompt for this long, and the occurrence then counts as missed.
ANSWER_PERIOD = timedelta(hours=1)


async def list_routines(unit_of_work: UnitOfWork, group_id: UUID) -> RoutineList:
    query = select_resources(Routine, group_id).order_by(Routine.time_of_day, Routine.id)
    return RoutineList(items=(await unit_of_work.session.scalars(query)).all())


async def put_routine(
    unit_of_work: UnitOfWork, group_id: UUID, write: ResourceWrite[RoutineWrite]
) -> Routine:
    def build_values(routine: Routine | None) -> dict[str, Any]:
        values = write.extract_values(routine)
        return values | {"active_since": _compute_active_since(routine, values)}

    return await put_resource(unit_of_work, Routine, group_id, write, build_values)


async def expire_past_occurrences(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Advance active_since before a merge, so that past occurrences are not reported as missed."""
    cutoff = get_current_time() - ANSWER_PERIOD
    await unit_of_work.session.execute(
        update(Routine)
        .filter_by(group_id=group_id)
        .values(active_since=func.greatest(Routine.active_since, cutoff))
    )


def _compute_active_since(routine: Routine | None, values: Mapping[str, Any]) -> datetime:
    """A new or resumed routine does not prompt for a time that has passed.

    A rescheduled one keeps an occurrence that is still within its ANSWER_PERIOD.
    """
    current_minute = get_current_time().replace(second=0, microsecond=0)
    if routine is None or (values.get("enabled") and not routine.enabled):
        return current_minute
    if (values["time_of_day"], values["days"]) != (routine.time_of_day, routine.days):
        return max(routine.active_since, current_minute - ANSWER_PERIOD)
    return routine.active_since
