from datetime import timedelta

import pytest

from tests.media.requests import (
    create_album,
    list_item_directories,
    post_upload,
    upload_photo,
    upload_recording,
)
from tests.stories.requests import create_story, edit_story


@pytest.fixture
def run_cleanup(task_queue, clock):
    async def run_before_and_after(day_count):
        await task_queue.run_task("delete_unreferenced_media")
        clock.shift(timedelta(days=day_count))
        await task_queue.run_task("delete_unreferenced_media")
        await task_queue.run_task("delete_orphaned_files")

    return run_before_and_after


async def create_narrated_gallery_story(owner):
    album = await create_album(owner, source="local")
    slide = {
        "mediaItemId": (await upload_photo(owner, album))["id"],
        "recordingId": (await upload_recording(owner))["id"],
    }
    recording = await upload_recording(owner)
    return await create_story(owner, album, [], slides=[slide], recordingId=recording["id"])


@pytest.mark.parametrize(("day_count", "expected_directory_count"), [(29, 3), (31, 0)])
async def test_media_of_a_deleted_gallery_story_is_deleted_after_30_days(
    owner, settings, run_cleanup, day_count, expected_directory_count
):
    story = await create_narrated_gallery_story(owner)
    await owner.client.delete(f"/stories/{story['id']}")

    await run_cleanup(day_count)

    assert len(list_item_directories(settings)) == expected_directory_count


async def test_media_in_use_is_kept(owner, album, settings, run_cleanup):
    await create_narrated_gallery_story(owner)
    await upload_photo(owner, album)
    await post_upload(owner, "/me/photo")

    await run_cleanup(31)

    assert len(list_item_directories(settings)) == 5


async def test_using_a_recording_restarts_its_retention(owner, run_cleanup):
    recording = await upload_recording(owner)
    await run_cleanup(20)
    story = await create_story(owner, recordingId=recording["id"])
    await edit_story(owner, story, recordingId=None)

    await run_cleanup(20)

    assert (await owner.client.get(f"/media/{recording['id']}")).status_code == 200
