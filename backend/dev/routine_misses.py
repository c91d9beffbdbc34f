"""Lets a test or a demo miss a routine without waiting for an hour."""

from datetime import timedelta
from uuid import UUID

from app.clock import get_current_time
from app.models.routines.routine import Routine
from app.runtime import Runtime
from app.services.routines.miss_service import report_routine_miss
from app.unit_of_work import open_unit_of_work


async def report_past_occurrences(runtime: Runtime, routine_id: str) -> None:
    """Backdate the routine, and run the server's own report for each date that can be overdue."""
    now = get_current_time()
    async with open_unit_of_work(runtime) as unit_of_work:
        routine = await unit_of_work.session.get_one(Routine, UUID(routine_id))
        routine.active_since = now - timedelta(days=1)
        unit_of_work.emit_resource_changed(routine.group_id, *Routine.resource_names)
        for day_offset in (-2, -1, 0, 1):
            iso_date = (now + timedelta(days=day_offset)).date().isoformat()
            await report_routine_miss(unit_of_work, routine_id, iso_date)
