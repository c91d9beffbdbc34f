from datetime import timedelta

from app.services.messages.number_release_service import (
    enqueue_number_release_updates,
    update_number_release,
)
from app.services.messages.number_withholding_service import purge_withheld_numbers
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(enqueue_number_release_updates, interval=timedelta(hours=1)),
    TaskDefinition(update_number_release),
    TaskDefinition(purge_withheld_numbers, interval=timedelta(days=1)),
]
