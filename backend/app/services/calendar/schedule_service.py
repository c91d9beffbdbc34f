from uuid import UUID

from app.models.calendar.schedule import Schedule
from app.models.stories.story import Story
from app.schemas.calendar.schedule import ScheduleWrite
from app.services.media.media_service import lock_group_media
from app.services.resource_service import ResourceWrite, get_resource_or_tombstone, put_resource
from app.unit_of_work import UnitOfWork


async def put_schedule(
    unit_of_work: UnitOfWork, group_id: UUID, write: ResourceWrite[ScheduleWrite]
) -> Schedule:
    """Save a schedule. It is stored as disabled when its story has been deleted."""
    # delete_story holds this lock, so it cannot miss a schedule that is being saved.
    await lock_group_media(unit_of_work, group_id)
    overrides = {}
    if story_id := write.body.story_id:
        story = await get_resource_or_tombstone(unit_of_work, Story, group_id, story_id)
        overrides = {} if story.deleted_at is None else {"enabled": False}
    return await put_resource(
        unit_of_work, Schedule, group_id, write, lambda row: write.extract_values(row) | overrides
    )
