from uuid import UUID

from app.clock import get_current_time
from app.models.stories.play_log import PlayLog
from app.models.stories.story import Story
from app.schemas.stories.play_log import PlayLogWrite
from app.services.accounts.access_service import Member
from app.services.exchange.receipt_service import record_story_view
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import get_resource_or_tombstone, lock_resource
from app.unit_of_work import UnitOfWork


async def put_play_log(
    unit_of_work: UnitOfWork, member: Member, play_log_id: UUID, body: PlayLogWrite
) -> PlayLog:
    """Record a play once. A play log never changes, so a replay returns the stored row."""
    group_id = member.group.id
    await get_resource_or_tombstone(unit_of_work, Story, group_id, body.story_id)
    if stored_log := await lock_resource(unit_of_work, PlayLog, group_id, play_log_id):
        return stored_log

    play_log = PlayLog(
        id=play_log_id,
        group_id=group_id,
        story_id=body.story_id,
        device_user_id=member.user.id,
        # A device with a fast clock must not log a play on a day that the stats do not show.
        started_at=min(body.started_at, get_current_time()),
        seconds_watched=body.seconds_watched,
        trigger=body.trigger,
        is_completed=body.is_completed,
    )
    await add_row(unit_of_work, play_log)
    unit_of_work.emit_resource_changed(group_id, *PlayLog.resource_names)
    if member.is_senior:
        view = await record_story_view(unit_of_work, member, body.story_id, play_log.started_at)
        view.play_count += 1
        view.is_completed |= body.is_completed
    return play_log
