import pytest

from tests.accounts.requests import build_profile_body
from tests.media.requests import create_album, fetch_items, upload_photo
from tests.privacy.household_content import create_core_content
from tests.stories.requests import create_story, edit_story
from tests.support.responses import get_error


@pytest.fixture(params=["leave_group", "delete_account"])
def end_membership(request, household):
    async def send_request(**options):
        client = household.relative.client
        if request.param == "leave_group":
            response = await client.post("/group/leave", json=options)
        else:
            response = await client.delete("/me", params=options)
        response.raise_for_status()

    return send_request


async def test_stories_stay_by_default_under_latest_name(household, end_membership, client):
    await create_core_content(household, household.relative)
    await household.relative.client.put("/me", json=build_profile_body(displayName="Thomas"))

    await end_membership()

    [story] = await fetch_items(household.senior, "/stories")
    assert story["authorName"] == "Thomas"
    assert (await client.get(story["cover"]["displayUrl"])).status_code == 200


async def test_only_own_stories_are_removed_on_request(household, end_membership):
    await create_story(household.relative)
    owner_story = await create_story(household.owner)

    await end_membership(removeStories=True)

    stories = await fetch_items(household.owner, "/stories")
    assert [story["id"] for story in stories] == [owner_story["id"]]


async def test_removed_story_has_its_schedules_disabled(household, end_membership):
    await create_core_content(household, household.relative)

    await end_membership(removeStories=True)

    [schedule] = await fetch_items(household.senior, "/schedules")
    assert schedule["enabled"] is False


async def test_replayed_edit_does_not_restore_removed_story(household, end_membership):
    story = await create_story(household.relative)

    await end_membership(removeStories=True)

    assert get_error(await edit_story(household.owner, story)) == (410, "resource_deleted")


async def test_photo_in_group_album_stays(household, end_membership, client):
    story = await create_story(household.relative)

    await end_membership(removeStories=True)

    assert (await client.get(story["cover"]["displayUrl"])).status_code == 200


async def test_photo_in_story_of_another_member_stays(household, end_membership, client):
    album = await create_album(household.relative, source="local")
    photo = await upload_photo(household.relative, album)
    await create_story(household.owner, album, [photo])

    await end_membership(removeStories=True)

    assert (await client.get(photo["displayUrl"])).status_code == 200
