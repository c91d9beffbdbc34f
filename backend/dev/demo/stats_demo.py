"""Plays of the stories that stories_demo created, and Rose's reaction to the newest."""

from datetime import timedelta
from itertools import cycle
from uuid import uuid4

from app.clock import get_current_time
from dev.household import DemoUserName, Household

# One digit for each of 30 days, ending with today.
DAILY_PLAY_COUNTS = [int(digit) for digit in "120324123102432352314324342345"]
PLAYS: list[tuple[DemoUserName, str]] = [
    ("rose", "featured"),
    ("rose", "schedule"),
    ("rose", "arrival"),
    ("rose", "featured"),
    ("claire", "manual"),
]
PLAY_INTERVAL = timedelta(minutes=25)


async def log_plays(household: Household, story_ids: list[str]) -> None:
    """The later a story is in story_ids, the more often it is played."""
    weighted_story_ids = cycle(
        story_id for weight, story_id in enumerate(story_ids, start=1) for _ in range(weight)
    )
    plays = cycle(PLAYS)
    for day_offset, play_count in enumerate(reversed(DAILY_PLAY_COUNTS)):
        for play_number in range(1, play_count + 1):
            user_name, trigger = next(plays)
            age = timedelta(days=day_offset) + play_number * PLAY_INTERVAL
            body = {
                "storyId": next(weighted_story_ids),
                "startedAt": (get_current_time() - age).isoformat(),
                "secondsWatched": 45,
                "trigger": trigger,
                "isCompleted": trigger != "featured",
            }
            await household.get_client(user_name).put(f"/play-logs/{uuid4()}", json=body)


async def seed_demo_data(household: Household) -> None:
    client = household.get_client("rose")
    stories = (await client.get("/stories")).json()["items"]
    if not stories or "rose" not in household.accounts:
        return
    stories.sort(key=lambda story: story["updatedAt"])
    await log_plays(household, [story["id"] for story in stories])
    await client.put(f"/story-reactions/{uuid4()}", json={"storyId": stories[-1]["id"]})
