"""The checks of the status command. Each returns a summary, or raises CheckFailedError."""

import asyncio
import json
import time
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import NamedTuple

from celery import Celery
from sqlalchemy import func, select

from app.clock import get_current_time
from app.errors import ApiError
from app.logs import describe_error
from app.models.pending_email import PendingEmail
from app.runtime import DEFAULT_QUEUE_NAME, QUEUE_NAMES, VIDEO_QUEUE_NAME, VIDEO_TASK_NAME, Runtime
from app.services.media.deployment_service import require_media_directory
from app.services.media.disk_space import measure_disk_space
from app.services.operations.schema_service import CODE_REVISION, require_schema
from app.task_monitoring import (
    BEAT_HEARTBEAT_LIFETIME,
    BEAT_HEARTBEAT_NAME,
    ENQUEUE_TIME_HEADER,
    build_broker_key,
)
from app.unit_of_work import UnitOfWork, open_unit_of_work

CHECK_TIMEOUT_SEC = 20
WORKER_REPLY_TIMEOUT_SEC = 2
MAX_QUEUE_AGES = {DEFAULT_QUEUE_NAME: timedelta(minutes=5), VIDEO_QUEUE_NAME: timedelta(hours=1)}
MAX_PENDING_EMAIL_AGE = timedelta(minutes=30)
# check_disk fails below this multiple of the reserve, before uploads are refused.
DISK_RESERVE_FACTOR = 2


class CheckFailedError(Exception):
    pass


class CheckResult(NamedTuple):
    name: str
    has_passed: bool
    summary: str


async def check_database(unit_of_work: UnitOfWork) -> str:
    revision = await require_schema(unit_of_work)
    return _require_condition(
        revision == CODE_REVISION, f"revision {revision}; this code has {CODE_REVISION}"
    )


async def check_redis(unit_of_work: UnitOfWork) -> str:
    await unit_of_work.redis.ping()
    return "answers"


async def check_workers(unit_of_work: UnitOfWork) -> str:
    # Fail early, because Celery would retry its connection indefinitely.
    await unit_of_work.redis.ping()
    queue_names = await asyncio.to_thread(_fetch_consumed_queues, unit_of_work.runtime.celery)
    if unconsumed_names := [name for name in QUEUE_NAMES if name not in queue_names]:
        raise CheckFailedError(f"no worker consumes {' or '.join(unconsumed_names)}")
    return f"consume {' and '.join(QUEUE_NAMES)}"


async def check_beat(unit_of_work: UnitOfWork) -> str:
    key = build_broker_key(unit_of_work.runtime.celery, BEAT_HEARTBEAT_NAME)
    if (timestamp := await unit_of_work.redis.get(key)) is None:
        raise CheckFailedError(f"sent no task in {BEAT_HEARTBEAT_LIFETIME.seconds} s")
    return f"sent a task {time.time() - float(timestamp):.0f} s ago"


async def check_queues(unit_of_work: UnitOfWork) -> str:
    summaries, is_within_max_age = [], True
    for queue_name, max_age in MAX_QUEUE_AGES.items():
        key = build_broker_key(unit_of_work.runtime.celery, queue_name)
        oldest_message = await unit_of_work.redis.lindex(key, -1)
        headers = json.loads(oldest_message)["headers"] if oldest_message else {}
        age_sec = time.time() - headers.get(ENQUEUE_TIME_HEADER, time.time())
        task_count = await unit_of_work.redis.llen(key)
        summaries.append(f"{queue_name}: {task_count} waiting, for up to {max(age_sec, 0):.0f} s")
        is_within_max_age &= age_sec <= max_age.total_seconds()
    return _require_condition(is_within_max_age, "; ".join(summaries))


async def check_smtp(unit_of_work: UnitOfWork) -> str:
    await unit_of_work.gateways.mail.check_connection()
    return "accepts a connection"


async def check_pending_emails(unit_of_work: UnitOfWork) -> str:
    """A server that accepts a connection can still refuse MAIL_FROM."""
    is_overdue = PendingEmail.created_at < get_current_time() - MAX_PENDING_EMAIL_AGE
    email_count = await unit_of_work.session.scalar(select(func.count()).where(is_overdue))
    return _require_condition(
        not email_count, f"{email_count} unsent for over {MAX_PENDING_EMAIL_AGE.seconds} s"
    )


async def check_disk(unit_of_work: UnitOfWork) -> str:
    free_byte_size, reserve_byte_size = await measure_disk_space(unit_of_work.settings)
    return _require_condition(
        free_byte_size >= reserve_byte_size * DISK_RESERVE_FACTOR,
        f"{free_byte_size / 1024**3:.1f} GiB free; "
        f"uploads stop at {reserve_byte_size / 1024**3:.1f} GiB",
    )


async def check_media_marker(unit_of_work: UnitOfWork) -> str:
    await require_schema(unit_of_work)
    await require_media_directory(unit_of_work)
    return "MEDIA_DIRECTORY belongs to the database"


CHECKS: dict[str, Callable[[UnitOfWork], Awaitable[str]]] = {
    "database": check_database,
    "redis": check_redis,
    "workers": check_workers,
    "beat": check_beat,
    "queues": check_queues,
    "smtp": check_smtp,
    "e-mails": check_pending_emails,
    "disk": check_disk,
    "media": check_media_marker,
}


async def run_checks(unit_of_work: UnitOfWork) -> list[CheckResult]:
    return await asyncio.gather(*(run_check(unit_of_work.runtime, name) for name in CHECKS))


async def run_check(runtime: Runtime, name: str) -> CheckResult:
    """Each check has its own transaction, so that one failure hides no other result."""
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SEC), open_unit_of_work(runtime) as unit_of_work:
            return CheckResult(name, True, await CHECKS[name](unit_of_work))
    except CheckFailedError as error:
        return CheckResult(name, False, str(error))
    except ApiError as error:
        return CheckResult(name, False, error.detail)
    except Exception as error:
        return CheckResult(name, False, describe_error(error))


def _require_condition(condition: bool, summary: str) -> str:
    if not condition:
        raise CheckFailedError(summary)
    return summary


def _fetch_consumed_queues(celery: Celery) -> set[str]:
    inspector = celery.control.inspect(timeout=WORKER_REPLY_TIMEOUT_SEC)
    queues_by_worker = inspector.active_queues() or {}
    queue_names = {queue["name"] for queues in queues_by_worker.values() for queue in queues}
    if queues_by_worker and VIDEO_QUEUE_NAME not in queue_names:
        # VideoConsumerLimit stops consuming the queue while its worker has no free video slot.
        tasks_by_worker = inspector.active() or {}
        if any(
            task["name"] == VIDEO_TASK_NAME for tasks in tasks_by_worker.values() for task in tasks
        ):
            queue_names.add(VIDEO_QUEUE_NAME)
    return queue_names
