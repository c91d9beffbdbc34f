import os
import signal
from contextlib import contextmanager
from datetime import timedelta

import pytest
from celery.beat import PersistentScheduler
from sqlalchemy import select

from app.celery_application import build_celery
from app.models.media.media_item import MediaItem
from app.runtime import DEFAULT_QUEUE_NAME
from tests.accounts.requests import create_invite
from tests.media.requests import fetch_json, list_item_directories, upload_video
from tests.support.waiting import wait_until


@contextmanager
def block_conversion(settings):
    """Replace the only original with a FIFO, on which a conversion blocks once it has begun."""
    [directory] = list_item_directories(settings)
    original_path = directory / "original"
    backup_path = original_path.rename(settings.media_directory / "original")
    os.mkfifo(original_path)
    yield
    backup_path.replace(original_path)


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
async def test_stopped_worker_does_not_use_up_an_attempt(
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


async def test_video_does_not_delay_worker_of_default_queue(
    owner, album, factory, settings, start_worker, smtp_sink
):
    await factory.grant_plan(owner.group_id)
    await upload_video(owner, album)

    with block_conversion(settings):
        await start_worker("--queues", DEFAULT_QUEUE_NAME)
        await create_invite(owner, "lea@example.com")

        assert await wait_until(lambda: smtp_sink.find_messages("lea@example.com"))


async def test_beat_enqueues_every_periodic_task_that_is_due(
    settings, gateways, start_celery, task_queue, clock, tmp_path
):
    schedule_path = str(tmp_path / "schedule")
    # A schedule file from two days ago makes every interval overdue.
    clock.shift(timedelta(days=-2))
    with build_celery(settings, gateways) as celery:
        PersistentScheduler(celery, schedule_filename=schedule_path).close()
    task_names = []

    def has_every_task():
        task_names.extend(name for name, _ in task_queue.pop_tasks())
        return len(task_names) >= len(celery.conf.beat_schedule)

    await start_celery("beat", "--schedule", schedule_path)
    await wait_until(has_every_task)

    assert sorted(task_names) == sorted(celery.conf.beat_schedule)
