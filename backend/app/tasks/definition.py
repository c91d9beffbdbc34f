"""What a tasks/**/*_tasks.py module lists in its TASKS."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from app.discovery import import_submodules
from app.unit_of_work import UnitOfWork

TaskFunction = Callable[Concatenate[UnitOfWork, ...], Awaitable[None]]


@dataclass(frozen=True)
class TaskDefinition:
    """A Celery task, named after its function.

    function receives a unit of work and the keyword arguments of enqueue_task. It must be
    idempotent, because a task whose worker died is delivered again. With interval, it also runs
    periodically. It is retried with backoff after a connection error.

    on_worker_stop receives the same arguments when a worker is told to stop during the task.
    """

    function: TaskFunction
    interval: timedelta | None = None
    on_worker_stop: TaskFunction | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


def find_task_definitions() -> dict[str, TaskDefinition]:
    modules = import_submodules("app.tasks", "_tasks")
    return {definition.name: definition for module in modules for definition in module.TASKS}
