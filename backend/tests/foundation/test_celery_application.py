import asyncio
from unittest.mock import AsyncMock

import pytest

from app.celery_application import build_celery, register_task
from app.tasks import TaskDefinition

# Redis can still hold tasks that release 1.1.0 enqueued.
RELEASED_TASK_NAMES = {
    "alert_offline_devices",
    "close_overdue_calls",
    "convert_uploaded_video",
    "delete_group_files",
    "delete_orphaned_files",
    "delete_unreferenced_media",
    "enqueue_number_release_updates",
    "enqueue_plan_status_updates",
    "purge_idempotency_records",
    "purge_invites",
    "purge_notifications",
    "purge_pairing_codes",
    "purge_sign_in_codes",
    "refresh_weather",
    "requeue_pending_emails",
    "requeue_unconverted_videos",
    "send_pending_email",
    "update_number_release",
    "update_plan_status",
}


@pytest.fixture
def celery(settings, gateways):
    with build_celery(settings, gateways) as celery:
        yield celery


async def apply_task(celery, task_name):
    """Run a task as a worker does, outside any event loop, and return its final state."""
    return (await asyncio.to_thread(celery.tasks[task_name].apply)).state


def test_released_task_names_are_registered(celery):
    assert celery.tasks.keys() >= RELEASED_TASK_NAMES


def test_purge_tasks_are_scheduled(celery):
    expected_names = {"purge_sign_in_codes", "purge_pairing_codes", "purge_idempotency_records"}

    assert celery.conf.beat_schedule.keys() >= expected_names


async def test_every_periodic_task_runs_in_one_process(celery):
    states = {name: await apply_task(celery, name) for name in celery.conf.beat_schedule}

    assert states == dict.fromkeys(states, "SUCCESS")


@pytest.mark.parametrize(
    ("error", "expected_state", "expected_attempt_count"),
    [(ConnectionError(), "SUCCESS", 3), (LookupError(), "FAILURE", 1)],
)
async def test_task_is_retried_only_after_connection_error(
    celery, settings, gateways, error, expected_state, expected_attempt_count
):
    function = AsyncMock(side_effect=[error, error, None])
    function.__name__ = "example_task"
    register_task(celery, TaskDefinition(function), settings, gateways)

    state = await apply_task(celery, "example_task")

    assert (state, function.await_count) == (expected_state, expected_attempt_count)
