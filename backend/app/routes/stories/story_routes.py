from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import (
    BaseVersion,
    CurrentMember,
    CurrentUnitOfWork,
    IdempotencyKey,
    RowIdFilter,
)
from app.schemas.stories.story import StoryList, StoryRead, StoryWrite
from app.services.resource_service import ResourceWrite
from app.services.stories import story_read_service, story_service

MediaItemFilter = Annotated[
    UUID | None,
    Query(alias="mediaItemId", description="Limits the list to the stories that show this item."),
]

router = APIRouter(prefix="/stories", tags=["stories"])


@router.get("")
async def list_stories(
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    story_id: RowIdFilter = None,
    media_item_id: MediaItemFilter = None,
) -> StoryList:
    stories = await story_read_service.list_stories(unit_of_work, member, story_id, media_item_id)
    return StoryList(items=stories)


@router.get("/{story_id}")
async def get_story(
    story_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> StoryRead:
    return await story_read_service.get_story(unit_of_work, member, story_id)


@router.put("/{story_id}")
async def put_story(
    story_id: UUID,
    body: StoryWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> StoryRead:
    write = ResourceWrite(story_id, body, idempotency_key)
    await story_service.put_story(unit_of_work, member, write)
    return await story_read_service.get_story(unit_of_work, member, story_id)


@router.delete("/{story_id}", status_code=204)
async def delete_story(
    story_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await story_service.delete_story(unit_of_work, member, story_id, base_version)
