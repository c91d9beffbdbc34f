from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import uuid4

from app.clock import get_current_time
from dev.household import Household

# From this hour on, the events start tomorrow, so that no reminder is due right after seeding.
CUTOFF_HOUR = 13


class DemoEvent(NamedTuple):
    """Each text is an (English, French) pair. Without start_time, the event lasts all day."""

    title: tuple[str, str]
    day_offset: int
    start_time: time | None = None
    duration_min: int = 0
    recurrence: str | None = None
    reminder_min: int | None = None
    note: tuple[str, str] | None = None
    weekdays: list[int] | None = None
    week_of_month: int | None = None


EVENTS = [
    DemoEvent(
        ("Tea with Claire", "Thé avec Claire"),
        0,
        time(14, 30),
        90,
        reminder_min=30,
        note=("Claire is bringing the scones.", "Claire apporte les scones."),
    ),
    DemoEvent(("Hairdresser", "Coiffeuse"), 1, time(10), 60),
    DemoEvent(("Nurse’s visit", "Visite de l’infirmière"), 3, time(9, 30), 30, "weekly"),
    DemoEvent(("Marc’s birthday", "Fête de Marc"), 5, recurrence="yearly"),
    DemoEvent(("Choir practice", "Chorale"), 5, time(15), 90, "weekly"),
    DemoEvent(
        ("Nadia, home help", "Nadia, aide à domicile"),
        6,
        time(10),
        120,
        "weekly",
        weekdays=[1, 3, 5],
    ),
    DemoEvent(("Bridge club", "Club de bridge"), 6, time(14), 120, "monthly", week_of_month=2),
    DemoEvent(("Lunch with Marc", "Dîner avec Marc"), -3, time(12), 90),
]


async def seed_demo_data(household: Household) -> None:
    now = household.get_local_time()
    first_date = now.date() + timedelta(days=0 if now.hour < CUTOFF_HOUR else 1)
    for event in EVENTS:
        start_date = first_date + timedelta(days=event.day_offset)
        start = datetime.combine(start_date, event.start_time or time.min)
        await household.get_client("claire").put(
            f"/events/{uuid4()}",
            json={
                "title": household.select_text(*event.title),
                "start": start.isoformat(),
                "end": (start + timedelta(minutes=event.duration_min)).isoformat(),
                "allDay": event.start_time is None,
                "note": household.select_text(*event.note) if event.note else None,
                "reminderMin": event.reminder_min,
                "recurrence": event.recurrence,
                "weekdays": event.weekdays,
                "weekOfMonth": event.week_of_month,
                "updatedAt": get_current_time().isoformat(),
            },
        )
