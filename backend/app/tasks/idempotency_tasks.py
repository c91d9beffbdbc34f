from datetime import timedelta

from app.services.resource_service import purge_idempotency_records
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(purge_idempotency_records, interval=timedelta(hours=6))]
