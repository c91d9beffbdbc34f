"""Logs each Celery task's outcome, and records what the status command reads."""

import logging
import time
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.beat import Service
from celery.exceptions import Retry
from celery.signals import after_task_publish, beat_init, before_task_publish
from redis import Redis

from app.database import CONNECT_TIMEOUT_SEC
from app.logs import current_request_id

logger = logging.getLogger(__name__)

ENQUEUE_TIME_HEADER = "enqueued_at"
REQUEST_ID_HEADER = "request_id"
BEAT_HEARTBEAT_NAME = "beat-heartbeat"
# Beat sends a task every 30 seconds.
BEAT_HEARTBEAT_LIFETIME = timedelta(seconds=90)


class LoggedTask(Task):  # type: ignore[type-arg]
    def __call__(self, **arguments: object) -> None:
        current_request_id.set(getattr(self.request, REQUEST_ID_HEADER, None) or self.request.id)
        start_time = time.perf_counter()

        def log_outcome(level: int, outcome: str, error: Exception | None = None) -> None:
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.log(level, "task %s %s %.0fms", self.name, outcome, duration_ms, exc_info=error)

        try:
            self.run(**arguments)
        except Retry as error:
            log_outcome(logging.WARNING, "will be retried", error)
            raise
        except Exception as error:
            log_outcome(logging.ERROR, "failed", error)
            raise
        log_outcome(logging.INFO, "succeeded")


def build_broker_key(celery: Celery, name: str) -> str:
    return f"{celery.conf.broker_transport_options['global_keyprefix']}{name}"


@before_task_publish.connect
def add_task_headers(headers: dict[str, Any], **_: object) -> None:
    headers[ENQUEUE_TIME_HEADER] = time.time()
    headers[REQUEST_ID_HEADER] = current_request_id.get()


@beat_init.connect
def start_beat_heartbeat(sender: Service, **_: object) -> None:
    redis = Redis.from_url(sender.app.conf.broker_url, socket_timeout=CONNECT_TIMEOUT_SEC)

    def record_heartbeat(**_: object) -> None:
        key = build_broker_key(sender.app, BEAT_HEARTBEAT_NAME)
        redis.set(key, time.time(), ex=BEAT_HEARTBEAT_LIFETIME)

    after_task_publish.connect(record_heartbeat, weak=False)
