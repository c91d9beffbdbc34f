from datetime import timedelta

from app.services.accounts.invite_service import purge_invites
from app.services.accounts.pairing_service import purge_pairing_codes
from app.services.accounts.sign_in_service import purge_sign_in_codes
from app.tasks.definition import TaskDefinition

PURGE_INTERVAL = timedelta(minutes=10)

TASKS = [
    TaskDefinition(purge_sign_in_codes, interval=PURGE_INTERVAL),
    TaskDefinition(purge_pairing_codes, interval=PURGE_INTERVAL),
    TaskDefinition(purge_invites, interval=timedelta(hours=12)),
]
