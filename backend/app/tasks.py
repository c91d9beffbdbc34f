"""Every Celery task, and the interval of each periodic one."""

from dataclasses import dataclass
from datetime import timedelta

from app.services.accounts.invite_service import purge_invites
from app.services.accounts.pairing_service import purge_pairing_codes
from app.services.accounts.session_service import purge_device_sessions
from app.services.accounts.sign_in_service import purge_sign_in_codes
from app.services.calls.call_expiry_service import close_overdue_calls
from app.services.care.device_alert_service import alert_offline_devices
from app.services.media.cleanup_service import delete_unreferenced_media
from app.services.media.erasure_service import delete_group_files, erase_deleted_files
from app.services.media.trash_service import delete_orphaned_files
from app.services.media.video_conversion_service import (
    convert_uploaded_video,
    decrement_attempt_count,
    requeue_unconverted_videos,
)
from app.services.messages.number_release_service import (
    enqueue_number_release_updates,
    update_number_release,
)
from app.services.messages.number_withholding_service import purge_withheld_numbers
from app.services.notification_service import purge_notifications
from app.services.pending_email_service import requeue_pending_emails, send_pending_email
from app.services.plans.plan_status_service import enqueue_plan_status_updates, update_plan_status
from app.services.resource_service import purge_idempotency_records
from app.services.routines.miss_service import enqueue_routine_miss_reports, report_routine_miss
from app.services.weather.weather_service import refresh_weather
from app.unit_of_work import TaskFunction


@dataclass(frozen=True)
class TaskDefinition:
    """A Celery task, named after its function. Keep the name: queued tasks outlive a release.

    function receives a unit of work and the keyword arguments of enqueue_task. It must be
    idempotent, because a task that was interrupted runs again. With interval, it also runs
    periodically. It is retried with backoff after a connection error.

    on_worker_stop receives the same arguments when a worker is told to stop during the task.
    """

    function: TaskFunction
    interval: timedelta | None = None
    on_worker_stop: TaskFunction | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


TASKS = [
    TaskDefinition(purge_sign_in_codes, interval=timedelta(minutes=10)),
    TaskDefinition(purge_pairing_codes, interval=timedelta(minutes=10)),
    TaskDefinition(purge_device_sessions, interval=timedelta(days=1)),
    TaskDefinition(purge_invites, interval=timedelta(hours=12)),
    TaskDefinition(close_overdue_calls, interval=timedelta(minutes=1)),
    TaskDefinition(alert_offline_devices, interval=timedelta(minutes=10)),
    TaskDefinition(enqueue_routine_miss_reports, interval=timedelta(minutes=1)),
    TaskDefinition(report_routine_miss),
    TaskDefinition(purge_idempotency_records, interval=timedelta(hours=6)),
    TaskDefinition(send_pending_email),
    TaskDefinition(requeue_pending_emails, interval=timedelta(seconds=30)),
    TaskDefinition(convert_uploaded_video, on_worker_stop=decrement_attempt_count),
    TaskDefinition(requeue_unconverted_videos, interval=timedelta(minutes=1)),
    TaskDefinition(delete_group_files),
    TaskDefinition(erase_deleted_files, interval=timedelta(minutes=1)),
    TaskDefinition(delete_orphaned_files, interval=timedelta(hours=12)),
    TaskDefinition(delete_unreferenced_media, interval=timedelta(hours=12)),
    TaskDefinition(enqueue_number_release_updates, interval=timedelta(hours=1)),
    TaskDefinition(update_number_release),
    TaskDefinition(purge_withheld_numbers, interval=timedelta(days=1)),
    TaskDefinition(purge_notifications, interval=timedelta(hours=12)),
    TaskDefinition(enqueue_plan_status_updates, interval=timedelta(minutes=15)),
    TaskDefinition(update_plan_status),
    TaskDefinition(refresh_weather, interval=timedelta(minutes=15)),
]
