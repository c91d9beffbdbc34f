"""Schedules the stories that stories_demo created, if any."""

from uuid import uuid4

from app.clock import get_current_time
from dev.household import Household

DAYS_BY_HOUR = {10: [1, 2, 3, 4, 5], 16: [0, 3, 6]}


async def seed_demo_data(household: Household) -> None:
    client = household.get_client("claire")
    stories = (await client.get("/stories")).json()["items"]
    current_hour = household.get_local_time().hour
    for story, (default_hour, days) in zip(stories, DAYS_BY_HOUR.items(), strict=False):
        # No prompt is due within an hour of seeding.
        hour = default_hour + 2 if default_hour - current_hour in (0, 1) else default_hour
        await client.put(
            f"/schedules/{uuid4()}",
            json={
                "storyId": story["id"],
                "timeOfDay": f"{hour}:00",
                "days": days,
                "updatedAt": get_current_time().isoformat(),
            },
        )
