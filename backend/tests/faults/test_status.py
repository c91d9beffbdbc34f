import re

import pytest

from app.task_monitoring import BEAT_HEARTBEAT_NAME, build_broker_key
from tests.support.commands import run_command
from tests.support.waiting import wait_until


async def run_status(settings):
    """Return the exit code and the names of the failed checks."""
    result = await run_command(settings, "status")
    return result.exit_code, set(re.findall(r"^FAIL (\S+)", result.output, re.MULTILINE))


async def test_status_passes_once_beat_and_workers_of_both_queues_run(
    process_settings, start_worker, start_celery, runtime
):
    await start_worker("--queues=default", "--hostname=default@%h")
    assert await run_status(process_settings) == (1, {"workers", "beat"})

    await start_worker("--queues=video", "--hostname=video@%h")
    await start_celery("beat")
    heartbeat_key = build_broker_key(runtime.celery, BEAT_HEARTBEAT_NAME)
    await wait_until(lambda: runtime.redis.exists(heartbeat_key))

    assert await run_status(process_settings) == (0, set())


@pytest.mark.parametrize(
    ("setting_name", "expected_names"),
    [
        ("database_url", {"database", "e-mails", "media"}),
        ("redis_url", {"redis", "queues"}),
        ("smtp_url", {"smtp"}),
    ],
)
async def test_outage_fails_only_its_checks(
    process_settings, proxies, setting_name, expected_names
):
    async with proxies[setting_name].cause_outage():
        result = await run_status(process_settings)

    assert result == (1, expected_names | {"workers", "beat"})
