"""Rose's plays of the stories that stories_demo created, and her reaction to the newest."""

from datetime import timedelta
from itertools import cycle
from uuid import UUID, uuid4

from app.models.stories.play_log import PlayLog, PlayTrigger
from app.unit_of_work import open_unit_of_work
from dev.household import Household

# One digit for each of 30 days, ending with today.
DAILY_PLAY_COUNTS = [int(digit) for digit in "120324123102432352314324342345"]
TRIGGERS = [PlayTrigger.FEATURED, PlayTrigger.SCHEDULE, PlayTrigger.FEATURED]


def build_play_logs(household: Household, story_ids: list[UUID]) -> list[PlayLog]:
    """The later a story is in story_ids, the more often it is played."""
    weighted_story_ids = cycle(
        story_id for weight, story_id in enumerate(story_ids, start=1) for _ in range(weight)
    )
    triggers = cycle(TRIGGERS)
    return [
        PlayLog(
            group_id=household.group_id,
            story_id=next(weighted_story_ids),
            device_user_id=household.accounts["rose"].user_id,
            started_at=household.get_local_time() - timedelta(days=day_offset),
            seconds_watched=45,
            trigger=next(triggers),
        )
        for day_offset, play_count in enumerate(reversed(DAILY_PLAY_COUNTS))
        for _ in range(play_count)
    ]


async def seed_demo_data(household: Household) -> None:
    client = household.get_client("rose")
    stories = (await client.get("/stories")).json()["items"]
    if not stories or "rose" not in household.accounts:
        return
    stories.sort(key=lambda story: story["updatedAt"])
    story_ids = [UUID(story["id"]) for story in stories]
    async with open_unit_of_work(household.runtime) as unit_of_work:
        unit_of_work.session.add_all(build_play_logs(household, story_ids))
    await client.put(f"/story-reactions/{uuid4()}", json={"storyId": stories[-1]["id"]})
