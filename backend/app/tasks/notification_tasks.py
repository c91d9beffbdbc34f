from datetime import timedelta

from app.services.notification_service import purge_notifications
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(purge_notifications, interval=timedelta(hours=12))]
