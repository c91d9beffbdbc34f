import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from app.clock import get_current_time
from tests.media.requests import fetch_json
from tests.stories.requests import create_story, log_play


async def fetch_play_counts(account):
    return [day["playCount"] for day in (await fetch_json(account, "/stats"))["dailyPlayCounts"]]


async def test_five_plays_show_today_after_29_empty_days(household):
    story = await create_story(household.owner)

    for trigger in ("featured", "schedule", "guided", "manual", "manual"):
        await log_play(household.senior, story, trigger=trigger)

    assert await fetch_play_counts(household.owner) == [0] * 29 + [5]


async def test_replayed_log_counts_once(owner):
    story = await create_story(owner)
    play_log_id = uuid4()

    await asyncio.gather(*(log_play(owner, story, play_log_id) for _ in range(3)))

    assert sum(await fetch_play_counts(owner)) == 1


async def test_play_of_a_deleted_story_counts(owner):
    story = await create_story(owner)
    await owner.client.delete(f"/stories/{story['id']}")

    await log_play(owner, story)

    assert sum(await fetch_play_counts(owner)) == 1


async def test_deleted_story_is_not_a_top_story(owner):
    story = await create_story(owner)
    await log_play(owner, story)

    await owner.client.delete(f"/stories/{story['id']}")

    assert (await fetch_json(owner, "/stats"))["topStories"] == []


async def test_start_time_from_a_fast_clock_is_capped(owner):
    tomorrow = get_current_time() + timedelta(days=1)

    play_log = await log_play(owner, await create_story(owner), startedAt=tomorrow.isoformat())

    assert datetime.fromisoformat(play_log["startedAt"]) <= get_current_time()


async def test_days_follow_the_groups_time_zone_across_a_clock_change(factory, clock):
    clock.move_to(datetime(2026, 3, 20, 2, tzinfo=UTC))
    owner = await factory.create_owner(time_zone="America/Toronto")
    story = await create_story(owner)
    for started_at in ("02-18T04:59", "02-18T05:00", "03-10T03:59", "03-10T04:00", "03-20T01:00"):
        await log_play(owner, story, startedAt=f"2026-{started_at}Z")

    days = (await fetch_json(owner, "/stats"))["dailyPlayCounts"]

    assert (days[0]["date"], days[-1]["date"]) == ("2026-02-18", "2026-03-19")
    assert {day["date"]: day["playCount"] for day in days if day["playCount"]} == {
        "2026-02-18": 1,
        "2026-03-09": 1,
        "2026-03-10": 1,
        "2026-03-19": 1,
    }


async def test_top_stories_are_ranked_by_recent_plays(owner):
    popular_story, other_story = await create_story(owner), await create_story(owner)
    old_start_time = (get_current_time() - timedelta(days=31)).isoformat()
    await log_play(owner, other_story)
    for _ in range(2):
        await log_play(owner, popular_story)
        await log_play(owner, other_story, startedAt=old_start_time)

    top_stories = (await fetch_json(owner, "/stats"))["topStories"]

    assert [(row["storyId"], row["playCount"]) for row in top_stories] == [
        (popular_story["id"], 2),
        (other_story["id"], 1),
    ]


async def test_top_story_has_its_cover(owner):
    story = await create_story(owner)
    await log_play(owner, story)

    [top_story] = (await fetch_json(owner, "/stats"))["topStories"]

    assert top_story["cover"]["id"] == story["cover"]["id"]


async def test_seniors_plays_are_counted_separately(household):
    story = await create_story(household.owner)
    for account in (household.senior, household.owner, household.relative):
        await log_play(account, story)

    stats = await fetch_json(household.owner, "/stats")

    for counts in (stats["dailyPlayCounts"][-1], stats["topStories"][0]):
        assert (counts["playCount"], counts["seniorPlayCount"]) == (3, 1)


async def test_deleted_members_plays_are_not_those_of_a_missing_senior(factory, owner):
    relative = await factory.create_member(owner.group_id)
    await log_play(relative, await create_story(owner))

    await relative.client.delete("/me")

    assert (await fetch_json(owner, "/stats"))["dailyPlayCounts"][-1]["seniorPlayCount"] == 0
