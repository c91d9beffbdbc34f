from app.services.pending_email_service import (
    MIN_RETRY_DELAY,
    requeue_pending_emails,
    send_pending_email,
)
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(send_pending_email),
    TaskDefinition(requeue_pending_emails, interval=MIN_RETRY_DELAY),
]
