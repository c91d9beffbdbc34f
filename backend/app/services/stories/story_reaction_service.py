from uuid import UUID

from sqlalchemy import select

from app.database import acquire_lock
from app.models.stories.story_reaction import StoryReaction
from app.services.accounts.access_service import Member
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import lock_resource
from app.services.stories.story_notification_service import announce_reaction
from app.services.stories.story_service import get_story_or_tombstone
from app.unit_of_work import UnitOfWork


async def put_story_reaction(
    unit_of_work: UnitOfWork, member: Member, reaction_id: UUID, story_id: UUID
) -> StoryReaction:
    """A member reacts to a story once: a repeated tap returns the first reaction."""
    group_id, user_id = member.group.id, member.user.id
    story = await get_story_or_tombstone(unit_of_work, group_id, story_id)
    if replayed_reaction := await lock_resource(unit_of_work, StoryReaction, group_id, reaction_id):
        return replayed_reaction
    await acquire_lock(unit_of_work.session, f"story-reaction:{story_id}:{user_id}")
    query = select(StoryReaction).filter_by(story_id=story_id, user_id=user_id)
    if first_reaction := await unit_of_work.session.scalar(query):
        return first_reaction

    reaction = StoryReaction(id=reaction_id, group_id=group_id, story_id=story_id, user_id=user_id)
    await add_row(unit_of_work, reaction)
    if story.deleted_at is None:
        unit_of_work.emit_row_changed(group_id, "stories", story_id)
        await announce_reaction(unit_of_work, story, member.user)
    return reaction
