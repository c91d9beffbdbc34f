from datetime import timedelta

from app.services.messages.number_release_service import (
    enqueue_number_release_updates,
    update_number_release,
)
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(enqueue_number_release_updates, interval=timedelta(hours=1)),
    TaskDefinition(update_number_release),
]
