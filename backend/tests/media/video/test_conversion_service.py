import errno
from datetime import timedelta
from unittest.mock import patch

import av
import pytest
from sqlalchemy import true

from app.database import acquire_lock
from app.errors import InsufficientStorageError
from app.services.media import video_conversion_service
from app.services.media.errors import OutOfMemoryError
from app.services.media.pipelines import containers
from app.services.media.video_conversion_service import (
    MAX_CONVERSION_ATTEMPT_COUNT,
    retry_failed_conversions,
)
from app.unit_of_work import open_unit_of_work
from tests.media.requests import fetch_json, list_item_directories, upload_video
from tests.stories.requests import create_story
from tests.support.live_server import build_change_event


@pytest.fixture
async def video(owner, album):
    return await upload_video(owner, album)


@pytest.fixture
async def failed_video(video, task_queue):
    for _ in range(MAX_CONVERSION_ATTEMPT_COUNT):
        await interrupt_conversion(task_queue, video)
    await task_queue.run_queued_tasks()
    return video


async def post_retry(account, video):
    return (await account.client.post(f"/media/{video['id']}/conversion")).raise_for_status()


async def fetch_state(owner, video):
    item = await fetch_json(owner, f"/media/{video['id']}")
    return item["uploadState"], item["failureCode"]


async def interrupt_conversion(task_queue, video, error=RuntimeError, expected_error=RuntimeError):
    with (
        patch.object(video_conversion_service, "convert_video", side_effect=error),
        pytest.raises(expected_error),
    ):
        await task_queue.run_task("convert_uploaded_video", media_id=video["id"])


def test_video_has_no_url_until_it_is_converted(video):
    assert (video["kind"], video["uploadState"]) == ("video", "uploading")
    assert (video["width"], video["durationMs"], video["displayUrl"]) == (64, 300, None)


async def test_conversion_publishes_the_video_and_its_poster(
    owner, client, video, task_queue, settings
):
    await task_queue.run_queued_tasks()

    item = await fetch_json(owner, f"/media/{video['id']}")
    content_types = [
        (await client.get(item[url_name])).headers["Content-Type"]
        for url_name in ("displayUrl", "posterUrl", "thumbnailUrl")
    ]
    assert content_types == ["video/mp4", "image/jpeg", "image/jpeg"]
    assert len(list_item_directories(settings)) == 1


async def test_conversion_makes_devices_refetch(owner, video, task_queue, connect_socket):
    socket = await connect_socket(owner.token)

    await task_queue.run_queued_tasks()

    assert await socket.drain_changed_resources() == {"albums", "albumMedia"}


async def test_conversion_names_the_story_that_shows_the_video(
    owner, album, video, task_queue, connect_socket
):
    await create_story(owner, album)
    story = await create_story(owner, album, [video])
    socket = await connect_socket(owner.token)

    await task_queue.run_queued_tasks()

    assert build_change_event("stories", story["id"]) in await socket.drain_events()


async def test_undecodable_video_fails_with_its_reason(owner, video, task_queue, settings):
    [directory] = list_item_directories(settings)
    (directory / "original").write_bytes((directory / "original").read_bytes()[:100])

    await task_queue.run_queued_tasks()

    assert await fetch_state(owner, video) == ("failed", "media_corrupt")


@pytest.mark.parametrize("interrupted_attempt_count", [0, MAX_CONVERSION_ATTEMPT_COUNT - 1])
async def test_lost_or_interrupted_conversion_is_retried(
    owner, video, task_queue, clock, interrupted_attempt_count
):
    task_queue.pop_tasks()
    for _ in range(interrupted_attempt_count):
        await interrupt_conversion(task_queue, video)
    clock.shift(timedelta(minutes=2))

    await task_queue.run_task("requeue_unconverted_videos")
    await task_queue.run_queued_tasks()

    assert await fetch_state(owner, video) == ("done", None)


async def test_video_fails_after_max_attempt_count(owner, failed_video):
    assert await fetch_state(owner, failed_video) == ("failed", "conversion_failed")


async def test_retry_converts_a_failed_video(owner, failed_video, task_queue):
    response = await post_retry(owner, failed_video)
    await task_queue.run_queued_tasks()

    assert (response.json()["uploadState"], response.json()["failureCode"]) == ("uploading", None)
    assert await fetch_state(owner, failed_video) == ("done", None)


async def test_retry_makes_devices_refetch(owner, failed_video, connect_socket):
    socket = await connect_socket(owner.token)

    await post_retry(owner, failed_video)

    assert await socket.drain_changed_resources() >= {"albumMedia", "stories"}


async def test_repeated_retry_does_not_enqueue_a_converted_video(owner, failed_video, task_queue):
    await post_retry(owner, failed_video)
    await task_queue.run_queued_tasks()

    response = await post_retry(owner, failed_video)

    assert (response.json()["uploadState"], task_queue.pop_tasks()) == ("done", [])


async def test_retry_of_all_videos_counts_the_failed_ones(owner, album, failed_video, runtime):
    await upload_video(owner, album)

    async with open_unit_of_work(runtime) as unit_of_work:
        assert await retry_failed_conversions(unit_of_work, true()) == 1


async def test_decoder_that_runs_out_of_memory_leaves_the_video_to_retry(owner, video, task_queue):
    error = av.MemoryError(errno.ENOMEM, "Cannot allocate memory")
    with patch.object(containers.av, "open", side_effect=error), pytest.raises(OutOfMemoryError):
        await task_queue.run_queued_tasks()

    assert await fetch_state(owner, video) == ("uploading", None)


async def test_full_disk_does_not_count_as_an_attempt(owner, video, task_queue):
    disk_error = OSError(errno.ENOSPC, "No space left on device")
    for _ in range(MAX_CONVERSION_ATTEMPT_COUNT):
        await interrupt_conversion(task_queue, video, disk_error, InsufficientStorageError)

    await task_queue.run_queued_tasks()

    assert await fetch_state(owner, video) == ("done", None)


async def test_video_that_another_worker_is_converting_is_skipped(
    owner, video, task_queue, runtime
):
    async with open_unit_of_work(runtime) as other_worker:
        await acquire_lock(other_worker.session, f"video-conversion:{video['id']}")
        await task_queue.run_queued_tasks()

    assert await fetch_state(owner, video) == ("uploading", None)


async def test_video_removed_before_its_conversion_leaves_nothing(
    owner, video, task_queue, settings
):
    await owner.client.delete(f"/media/{video['id']}")

    await task_queue.run_queued_tasks()

    assert list_item_directories(settings) == []
