from datetime import timedelta

from app.services.media.cleanup_service import delete_unreferenced_media
from app.services.media.erasure_service import erase_deleted_files
from app.services.media.trash_service import delete_orphaned_files
from app.services.media.video_conversion_service import (
    REQUEUE_INTERVAL,
    convert_uploaded_video,
    refund_conversion_attempt,
    requeue_unconverted_videos,
)
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(convert_uploaded_video, on_worker_stop=refund_conversion_attempt),
    TaskDefinition(requeue_unconverted_videos, interval=REQUEUE_INTERVAL),
    TaskDefinition(erase_deleted_files, interval=timedelta(minutes=1)),
    TaskDefinition(delete_orphaned_files, interval=timedelta(hours=12)),
    TaskDefinition(delete_unreferenced_media, interval=timedelta(hours=12)),
]
