from app.errors import ServiceUnavailableError
from app.services.mail_service import send_email
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(send_email, retry_on=(ServiceUnavailableError,))]
