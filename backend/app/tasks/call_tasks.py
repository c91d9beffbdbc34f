from datetime import timedelta

from app.services.calls.call_expiry_service import close_overdue_calls
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(close_overdue_calls, interval=timedelta(minutes=1))]
