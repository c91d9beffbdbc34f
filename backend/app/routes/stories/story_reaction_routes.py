from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.stories.story_reaction import StoryReactionRead, StoryReactionWrite
from app.services.stories import story_reaction_service

router = APIRouter(prefix="/story-reactions", tags=["stories"])


@router.put("/{reaction_id}")
async def put_story_reaction(
    reaction_id: UUID,
    body: StoryReactionWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
) -> StoryReactionRead:
    reaction = await story_reaction_service.put_story_reaction(
        unit_of_work, member, reaction_id, body
    )
    return StoryReactionRead.model_validate(reaction)
