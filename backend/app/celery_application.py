import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from celery import Celery
from celery.signals import worker_shutting_down
from celery.worker.state import active_requests

from app.config import Settings
from app.database import TASK_SESSION_SETTINGS, UNTIMED_SESSION_SETTINGS
from app.errors import CONNECTION_ERRORS
from app.gateways import Gateways
from app.runtime import VIDEO_TASK_NAME, build_celery_client
from app.tasks import TASKS, TaskDefinition
from app.unit_of_work import TaskFunction, open_standalone_unit_of_work
from app.video_consumer import limit_video_consumer

FIRST_RETRY_DELAY_SEC = 5
MAX_RETRY_DELAY_SEC = 1800
MAX_RETRY_COUNT = 100
EPOCH = datetime.fromtimestamp(0, UTC)


def register_task(
    celery: Celery, definition: TaskDefinition, settings: Settings, gateways: Gateways
) -> None:
    is_video_task = definition.name == VIDEO_TASK_NAME
    # A lock timeout would discard a finished conversion. A blocked one delays only other videos.
    session_settings = UNTIMED_SESSION_SETTINGS if is_video_task else TASK_SESSION_SETTINGS

    async def run_in_unit_of_work(function: TaskFunction, arguments: dict[str, object]) -> None:
        # Connections belong to one event loop, and asyncio.run creates a loop for each task.
        async with open_standalone_unit_of_work(
            settings, gateways, session_settings
        ) as unit_of_work:
            await function(unit_of_work, **arguments)

    @celery.task(
        name=definition.name,
        shared=False,
        autoretry_for=CONNECTION_ERRORS,
        retry_backoff=FIRST_RETRY_DELAY_SEC,
        retry_backoff_max=MAX_RETRY_DELAY_SEC,
        # A periodic task is retried by its next run, and a video by requeue_unconverted_videos,
        # because Celery's delayed retry would bypass limit_video_consumer.
        max_retries=0 if definition.interval or is_video_task else MAX_RETRY_COUNT,
    )
    def run_task(**arguments: object) -> None:
        asyncio.run(run_in_unit_of_work(definition.function, arguments))

    def handle_worker_stop(**_: object) -> None:
        for request in list(active_requests):
            if request.name == definition.name and definition.on_worker_stop is not None:
                coroutine = run_in_unit_of_work(definition.on_worker_stop, request.kwargs)
                # This is a signal handler, whose own thread can be inside a task's event loop.
                with ThreadPoolExecutor(1) as executor:
                    executor.submit(asyncio.run, coroutine).result()

    if definition.on_worker_stop is not None:
        worker_shutting_down.connect(handle_worker_stop, weak=False)


def build_celery(settings: Settings, gateways: Gateways) -> Celery:
    celery = build_celery_client(settings)
    celery.conf.update(
        # Beat writes no schedule file. Every periodic task is due when it starts, so that
        # restarts cannot keep postponing one.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            definition.name: {
                "task": definition.name,
                "schedule": definition.interval,
                "last_run_at": EPOCH,
            }
            for definition in TASKS
            if definition.interval is not None
        },
        task_acks_late=True,
        worker_prefetch_multiplier=1,
    )
    limit_video_consumer(celery)
    for definition in TASKS:
        register_task(celery, definition, settings, gateways)
    return celery
