"""Keeps one process free of videos in a Celery worker that consumes both queues.

The worker stops consuming the video queue while videos occupy all of its other processes.
"""

from typing import Any

from celery import Celery, bootsteps
from celery.signals import task_received, worker_init
from celery.worker.consumer import Consumer
from celery.worker.request import Request
from celery.worker.state import reserved_requests

from app.runtime import QUEUE_NAMES, VIDEO_QUEUE_NAME, VIDEO_TASK_NAME

MIN_PROCESS_COUNT = 2
RESUME_POLL_INTERVAL_SEC = 0.5


class VideoConsumerLimit(bootsteps.StartStopStep):
    """Celery stops and starts this step each time that it reconnects to Redis."""

    requires = ("celery.worker.consumer.tasks:Tasks",)

    def __init__(self, consumer: Consumer, **options: object) -> None:
        super().__init__(consumer, **options)
        self.enabled = _consumes_both_queues(consumer.app)
        self._is_paused = False
        self._timer_entry: Any = None

    def start(self, consumer: Consumer) -> None:
        task_received.connect(self._pause_if_full, sender=consumer)
        self._timer_entry = consumer.timer.call_repeatedly(
            RESUME_POLL_INTERVAL_SEC, self._resume_if_free, (consumer,)
        )

    def stop(self, consumer: Consumer) -> None:
        if self._timer_entry is not None:
            self._timer_entry.cancel()

    def _pause_if_full(self, sender: Consumer, request: Request, **_: object) -> None:
        # request is not among reserved_requests yet.
        if request.name == VIDEO_TASK_NAME and _count_free_video_slots(sender) <= 1:
            self._is_paused = True
            sender.cancel_task_queue(VIDEO_QUEUE_NAME)

    def _resume_if_free(self, consumer: Consumer) -> None:
        if self._is_paused and _count_free_video_slots(consumer) > 0:
            self._is_paused = False
            consumer.add_task_queue(VIDEO_QUEUE_NAME)


def limit_video_consumer(celery: Celery) -> None:
    worker_init.connect(_require_second_process)
    celery.steps["consumer"].add(VideoConsumerLimit)


def _require_second_process(sender: Any, **_: object) -> None:  # noqa: ANN401
    if sender.concurrency == 1 and _consumes_both_queues(sender.app):
        sender.concurrency = MIN_PROCESS_COUNT


def _consumes_both_queues(celery: Celery) -> bool:
    return set(QUEUE_NAMES) <= set(celery.amqp.queues.consume_from)


def _count_free_video_slots(consumer: Consumer) -> int:
    video_count = sum(request.name == VIDEO_TASK_NAME for request in list(reserved_requests))
    return max(1, consumer.pool.num_processes - 1) - video_count
