from uuid import UUID

import pytest

from app.models.media.media_item import MediaItem, UploadState
from tests.media.requests import (
    create_album,
    fetch_json,
    list_item_directories,
    upload_photo,
    upload_recording,
    upload_video,
)
from tests.stories.requests import create_story, edit_story, fetch_slide_item_ids
from tests.support.responses import get_error


@pytest.fixture
async def album(household):
    return await create_album(household.owner)


@pytest.fixture
async def photo(household, album):
    return await upload_photo(household.relative, album)


async def delete_item(account, item):
    return await account.client.delete(f"/media/{item['id']}")


@pytest.mark.parametrize("member_name", ["relative", "owner"])
async def test_uploader_or_owner_removes_a_photo(household, photo, settings, member_name):
    response = await delete_item(getattr(household, member_name), photo)

    assert (response.status_code, list_item_directories(settings)) == (204, [])


async def test_other_member_cannot_remove_a_photo(household, photo):
    response = await delete_item(household.senior, photo)

    assert get_error(response) == (403, "author_or_owner_required")


async def test_repeated_removal_succeeds(household, photo):
    await delete_item(household.relative, photo)

    assert (await delete_item(household.relative, photo)).status_code == 204


async def test_uploader_cannot_remove_a_photo_that_another_member_chose(household, album, photo):
    await create_story(household.owner, album, [photo], title="Picnic")

    response = await delete_item(household.relative, photo)

    assert get_error(response) == (422, "media_in_use")
    assert response.json()["storyTitle"] == "Picnic"


async def test_deleted_story_does_not_prevent_removal(household, album, photo):
    story = await create_story(household.owner, album, [photo])
    await household.owner.client.delete(f"/stories/{story['id']}")

    assert (await delete_item(household.relative, photo)).status_code == 204


async def test_removed_photo_leaves_the_members_own_story(household, album, photo):
    kept_photo = await upload_photo(household.relative, album)
    story = await create_story(household.relative, album, [photo, kept_photo])

    await delete_item(household.relative, photo)

    assert await fetch_slide_item_ids(household.relative, story) == [kept_photo["id"]]


async def test_photo_that_a_whole_album_story_only_appends_is_removed(household, album, photo):
    story = await create_story(household.owner, album, [], mode="album")

    await delete_item(household.relative, photo)

    assert (story["slideCount"], await fetch_slide_item_ids(household.owner, story)) == (1, [])


@pytest.mark.parametrize("mode", ["photo", "album"])
async def test_owner_removes_a_photo_from_another_members_story(household, album, photo, mode):
    story = await create_story(household.relative, album, [photo], mode=mode)

    await delete_item(household.owner, photo)

    assert await fetch_slide_item_ids(household.relative, story) == []


async def test_uploader_removes_a_photo_that_a_whole_album_story_lists(household, album, photo):
    story = await create_story(household.owner, album, [], mode="album")
    await edit_story(household.owner, story, title="Saved again")

    await delete_item(household.relative, photo)

    assert await fetch_slide_item_ids(household.owner, story) == []


async def test_uploader_removes_a_failed_video_that_a_whole_album_story_lists(
    household, album, factory
):
    video = await upload_video(household.relative, album)
    await factory.update_row(MediaItem, UUID(video["id"]), upload_state=UploadState.FAILED)
    story = await create_story(household.owner, album, [video], mode="album")

    await delete_item(household.relative, video)

    assert await fetch_slide_item_ids(household.owner, story) == []


async def test_whole_album_story_is_saved_without_a_photo_removed_meanwhile(
    household, album, photo
):
    kept_photo = await upload_photo(household.owner, album)
    story = await create_story(household.owner, album, [], mode="album")
    await delete_item(household.relative, photo)

    response = await edit_story(household.owner, story, title="Saved again")

    assert [slide["mediaItemId"] for slide in response.json()["slides"]] == [kept_photo["id"]]


async def test_stories_are_listed_by_the_photo_that_they_show(household, album, photo):
    await create_story(household.relative, album, [photo], title="Chosen")
    await create_story(household.relative, album, [], mode="album", title="Appended")
    await create_story(household.relative, album, title="Another photo")

    stories = await fetch_json(household.owner, "/stories", mediaItemId=photo["id"])

    assert {story["title"] for story in stories["items"]} == {"Chosen", "Appended"}


async def test_recording_is_not_an_album_item(owner):
    response = await delete_item(owner, await upload_recording(owner))

    assert get_error(response) == (404, "not_found")
