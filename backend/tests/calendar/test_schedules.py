from uuid import uuid4

import pytest

from tests.calendar.requests import build_schedule_body, put_row, save_row
from tests.media.requests import fetch_items
from tests.stories.requests import create_story
from tests.support.responses import get_error


async def create_empty_story(account):
    return await create_story(account, items=[], mode="album")


async def test_days_are_sorted_without_duplicates(household):
    body = build_schedule_body(await create_empty_story(household.owner), days=[6, 0, 6])
    await save_row(household.owner, "/schedules", body)

    [schedule] = await fetch_items(household.senior, "/schedules")

    assert schedule["days"] == [0, 6]


async def test_deleting_a_story_disables_only_its_schedules(owner):
    deleted_story, kept_story = await create_empty_story(owner), await create_empty_story(owner)
    for story in (deleted_story, kept_story):
        await save_row(owner, "/schedules", build_schedule_body(story))

    await owner.client.delete(f"/stories/{deleted_story['id']}")

    schedules = await fetch_items(owner, "/schedules")
    enabled_by_story_id = {schedule["storyId"]: schedule["enabled"] for schedule in schedules}
    assert enabled_by_story_id == {deleted_story["id"]: False, kept_story["id"]: True}


async def test_schedule_for_a_deleted_story_is_saved_as_disabled(owner):
    story = await create_empty_story(owner)
    await owner.client.delete(f"/stories/{story['id']}")

    schedule = await save_row(owner, "/schedules", build_schedule_body(story))

    assert schedule["enabled"] is False


async def test_schedule_for_an_unknown_story_is_not_found(owner):
    response = await put_row(owner, "/schedules", build_schedule_body({"id": str(uuid4())}))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "changes",
    [{"timeOfDay": "24:00"}, {"timeOfDay": "10:00\n"}, {"days": []}, {"days": [7]}],
    ids=str,
)
async def test_invalid_schedule_is_rejected(owner, changes):
    body = build_schedule_body(await create_empty_story(owner), **changes)

    response = await put_row(owner, "/schedules", body)

    assert get_error(response) == (422, "validation_failed")


async def test_schedule_with_null_story_id_stays_enabled_after_story_deletion(owner):
    story = await create_empty_story(owner)
    schedule = await save_row(owner, "/schedules", build_schedule_body(story))
    await save_row(owner, "/schedules", schedule | {"storyId": None})

    await owner.client.delete(f"/stories/{story['id']}")

    [schedule] = (await owner.client.get("/schedules")).json()["items"]
    assert (schedule["storyId"], schedule["enabled"]) == (None, True)
