from datetime import timedelta

from app.services.plans.plan_status_service import enqueue_plan_status_updates, update_plan_status
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(enqueue_plan_status_updates, interval=timedelta(minutes=15)),
    TaskDefinition(update_plan_status),
]
