import os
import re
import signal
from contextlib import contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.media.media_item import MediaItem, UploadState
from app.tasks import TASKS
from tests.accounts.requests import create_invite
from tests.media.requests import fetch_json, list_item_directories, upload_video
from tests.support.waiting import wait_until


@contextmanager
def block_conversion(settings):
    """Replace each original with a FIFO, on which a conversion blocks once it has begun."""
    directories = list_item_directories(settings)
    for directory in directories:
        (directory / "original").rename(directory / "backup")
        os.mkfifo(directory / "original")
    yield
    for directory in directories:
        (directory / "backup").replace(directory / "original")


async def test_conversion_interrupted_by_kill_is_finished_by_next_worker(
    owner, album, client, settings, start_worker, task_queue, clock
):
    video = await upload_video(owner, album)

    async def fetch_display_url():
        return (await fetch_json(owner, f"/media/{video['id']}"))["displayUrl"]

    with block_conversion(settings):
        worker = await start_worker()
        await wait_until(lambda: len(list_item_directories(settings)) == 2)
        await worker.kill()
    await start_worker()
    clock.shift(timedelta(days=2))
    await task_queue.run_task("requeue_unconverted_videos")
    display_url = await wait_until(fetch_display_url)
    await task_queue.run_task("delete_orphaned_files")

    assert (await client.get(display_url)).status_code == 200
    assert len(list_item_directories(settings)) == 1


@pytest.mark.parametrize("send_signal", [os.kill, os.killpg], ids=["main process", "all processes"])
async def test_worker_shutdown_does_not_count_as_an_attempt(
    owner, album, settings, start_worker, fetch_rows, send_signal
):
    await upload_video(owner, album)

    async def has_attempt_count(expected_count):
        [item] = await fetch_rows(select(MediaItem))
        return item.conversion_attempt_count == expected_count

    with block_conversion(settings):
        worker = await start_worker()
        await wait_until(lambda: has_attempt_count(1))
        send_signal(worker.pid, signal.SIGTERM)

        assert await wait_until(lambda: has_attempt_count(0))


@pytest.mark.parametrize(("concurrency", "expected_conversion_count"), [(1, 1), (3, 2)])
async def test_videos_do_not_delay_email_in_worker_of_both_queues(
    owner, album, factory, settings, start_worker, smtp_sink, concurrency, expected_conversion_count
):
    video_count = 4
    await factory.grant_plan(owner.group_id)
    for _ in range(video_count):
        await upload_video(owner, album)

    def count_conversions():
        return len(list_item_directories(settings)) - video_count

    with block_conversion(settings):
        await start_worker(f"--concurrency={concurrency}")
        await wait_until(lambda: count_conversions() >= expected_conversion_count)
        await create_invite(owner, "lea@example.com")
        await wait_until(lambda: smtp_sink.find_messages("lea@example.com"))

        assert count_conversions() == expected_conversion_count


async def test_worker_that_lost_redis_during_a_conversion_sends_email(
    owner, album, factory, settings, proxies, start_worker, smtp_sink
):
    await factory.grant_plan(owner.group_id)
    await upload_video(owner, album)

    with block_conversion(settings):
        worker = await start_worker()
        await wait_until(lambda: len(list_item_directories(settings)) == 2)
        async with proxies["redis_url"].cause_outage():
            await wait_until(lambda: re.search("Cannot connect|Unrecoverable", worker.log))
        await create_invite(owner, "lea@example.com")

        assert await wait_until(lambda: smtp_sink.find_messages("lea@example.com"))


async def test_worker_of_both_queues_converts_more_videos_than_it_has_processes(
    owner, album, start_worker, fetch_rows
):
    for _ in range(3):
        await upload_video(owner, album)

    async def has_converted_all():
        return set(await fetch_rows(select(MediaItem.upload_state))) == {UploadState.DONE}

    await start_worker()

    assert await wait_until(has_converted_all)


async def test_beat_enqueues_every_periodic_task_at_start_without_a_schedule_file(
    start_celery, task_queue, tmp_path
):
    expected_names = sorted(definition.name for definition in TASKS if definition.interval)
    task_names = []

    def has_every_task():
        task_names.extend(name for name, _ in task_queue.pop_tasks())
        return len(task_names) >= len(expected_names)

    await start_celery("beat", "--schedule", str(tmp_path / "missing" / "schedule"))
    await wait_until(has_every_task)

    assert sorted(task_names) == expected_names
