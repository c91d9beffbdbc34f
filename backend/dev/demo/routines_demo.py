"""Two daily routines and a weekly one, marked done for the past days except for one evening."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from app.clock import get_current_time
from app.models.routines.routine_miss import MissReason, RoutineMiss
from app.unit_of_work import open_unit_of_work
from dev.household import Household

EVERY_DAY = list(range(7))
HISTORY_DAY_COUNT = 3


async def save_routine(household: Household, **fields: object) -> str:
    routine_id = str(uuid4())
    body = {"days": EVERY_DAY, "updatedAt": get_current_time().isoformat()} | fields
    await household.get_client("claire").put(f"/routines/{routine_id}", json=body)
    return routine_id


def compute_due_time(household: Household, hour: int, age_days: int) -> datetime:
    now = household.get_local_time()
    return datetime.combine(now.date() - timedelta(days=age_days), time(hour), now.tzinfo)


async def mark_done(household: Household, routine_id: str, due_at: datetime) -> None:
    """An occurrence of the next hour is marked too, so that no prompt follows the seeding."""
    if due_at > get_current_time() + timedelta(hours=1):
        return
    body = {
        "routineId": routine_id,
        "date": due_at.date().isoformat(),
        "completedAt": (due_at + timedelta(minutes=4)).isoformat(),
    }
    await household.get_client("rose").put(f"/routine-completions/{uuid4()}", json=body)


async def record_miss(household: Household, routine_id: str, due_at: datetime) -> None:
    async with open_unit_of_work(household.runtime) as unit_of_work:
        unit_of_work.session.add(
            RoutineMiss(
                group_id=household.group_id,
                routine_id=UUID(routine_id),
                date=due_at.date(),
                due_at=due_at,
                reason=MissReason.NO_ANSWER,
                has_uncorrected_notice=False,
            )
        )


async def seed_demo_data(household: Household) -> None:
    select_text = household.select_text
    morning_id = await save_routine(
        household,
        title=select_text("Morning pills", "Pilules du matin"),
        note=select_text(
            "The blue box, with a glass of water.", "La boîte bleue, avec un verre d’eau."
        ),
        timeOfDay="08:00",
    )
    evening_id = await save_routine(
        household, title=select_text("Evening pills", "Pilules du soir"), timeOfDay="20:00"
    )
    await save_routine(
        household,
        title=select_text("Water the plants", "Arroser les plantes"),
        timeOfDay="10:00",
        days=[(household.get_local_time().isoweekday() + 2) % 7],
        alertsWhenMissed=False,
    )
    for age_days in range(HISTORY_DAY_COUNT):
        await mark_done(household, morning_id, compute_due_time(household, 8, age_days))
        record_evening = record_miss if age_days == 1 else mark_done
        await record_evening(household, evening_id, compute_due_time(household, 20, age_days))
