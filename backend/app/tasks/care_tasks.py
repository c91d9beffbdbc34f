from datetime import timedelta

from app.services.care.device_alert_service import alert_offline_devices
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(alert_offline_devices, interval=timedelta(minutes=10))]
