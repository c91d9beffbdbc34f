from uuid import UUID

from sqlalchemy import select

from app.clock import get_current_time
from app.database import acquire_lock
from app.models.stories.story import Story
from app.models.stories.story_reaction import StoryReaction
from app.schemas.stories.story_reaction import StoryReactionWrite
from app.services.accounts.access_service import Member
from app.services.exchange.receipt_service import record_story_view
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import get_resource_or_tombstone, lock_resource
from app.services.stories.story_notification_service import announce_reaction
from app.unit_of_work import UnitOfWork


async def put_story_reaction(
    unit_of_work: UnitOfWork, member: Member, reaction_id: UUID, body: StoryReactionWrite
) -> StoryReaction:
    """A member reacts to a story once: a repeated tap returns the first reaction."""
    group_id, user_id, story_id = member.group.id, member.user.id, body.story_id
    story = await get_resource_or_tombstone(unit_of_work, Story, group_id, story_id)
    if replayed_reaction := await lock_resource(unit_of_work, StoryReaction, group_id, reaction_id):
        return replayed_reaction
    await acquire_lock(unit_of_work.session, f"story-reaction:{story_id}:{user_id}")
    query = select(StoryReaction).filter_by(story_id=story_id, user_id=user_id)
    if first_reaction := await unit_of_work.session.scalar(query):
        return first_reaction

    now = get_current_time()
    reaction = StoryReaction(
        id=reaction_id,
        group_id=group_id,
        story_id=story_id,
        user_id=user_id,
        created_at=min(body.created_at or now, now),
    )
    await add_row(unit_of_work, reaction)
    if member.is_senior:
        view = await record_story_view(unit_of_work, member, story_id, reaction.created_at)
        view.has_reaction = True
    if story.deleted_at is None:
        unit_of_work.emit_row_changed(group_id, "stories", story_id)
        await announce_reaction(unit_of_work, story, member)
    return reaction
