from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.routines.requests import save_routine

TIME_ZONE = ZoneInfo("America/Toronto")


@pytest.fixture
def set_local_time(clock):
    """The default date is a Monday."""

    def move_clock(time_of_day, date="2027-01-11"):
        local_time = datetime.fromisoformat(f"{date}T{time_of_day}").replace(tzinfo=TIME_ZONE)
        clock.move_to(local_time.timestamp())

    move_clock("06:00")
    return move_clock


@pytest.fixture
async def household(set_local_time, factory):
    return await factory.create_household()


@pytest.fixture
async def routine(household):
    return await save_routine(household.owner)
