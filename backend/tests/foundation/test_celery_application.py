import asyncio
from unittest.mock import AsyncMock

import pytest

from app.celery_application import build_celery
from app.errors import ServiceUnavailableError, UnprocessableError

EMAIL_ARGUMENTS = {"recipient": "claire@example.com", "subject": "Hi", "text": "Hi", "html": "Hi"}


@pytest.fixture
def celery(settings, gateways):
    with build_celery(settings, gateways) as celery:
        yield celery


async def apply_task(celery, task_name, **arguments):
    """Run a task as a worker does, outside any event loop, and return its final state."""
    return (await asyncio.to_thread(celery.tasks[task_name].apply, kwargs=arguments)).state


def test_purge_tasks_are_scheduled(celery):
    expected_names = {"purge_sign_in_codes", "purge_pairing_codes", "purge_idempotency_records"}

    assert celery.conf.beat_schedule.keys() >= expected_names


async def test_every_periodic_task_runs_in_one_process(celery):
    states = {name: await apply_task(celery, name) for name in celery.conf.beat_schedule}

    assert states == dict.fromkeys(states, "SUCCESS")


@pytest.mark.parametrize(
    ("error", "expected_state", "expected_attempt_count"),
    [
        (ServiceUnavailableError("mail_unavailable", "SMTP is down"), "SUCCESS", 3),
        (UnprocessableError("invalid_email", "unknown recipient"), "FAILURE", 1),
    ],
)
async def test_email_task_retries_only_temporary_failures(
    celery, gateways, monkeypatch, error, expected_state, expected_attempt_count
):
    send_message = AsyncMock(side_effect=[error, error, None])
    monkeypatch.setattr(gateways.mail, "send_message", send_message)

    state = await apply_task(celery, "send_email", **EMAIL_ARGUMENTS)

    assert (state, send_message.await_count) == (expected_state, expected_attempt_count)
