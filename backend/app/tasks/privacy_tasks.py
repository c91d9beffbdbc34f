from app.services.privacy.account_deletion_service import delete_group_files
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(delete_group_files)]
