"""Reads stories as one member sees them, in a constant number of queries."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import aliased
from sqlalchemy.sql.selectable import LateralFromClause

from app.errors import NotFoundError
from app.models.media.media_item import MediaItem
from app.models.stories.story import Story
from app.models.stories.story_reaction import StoryReaction
from app.models.user import User
from app.schemas.stories.story import SlideRead, StoryRead, StorySummary
from app.services.accounts.access_service import Member
from app.services.media.signed_url_service import build_media_item_read, build_optional_item_read
from app.services.resource_service import select_resources
from app.services.stories.slide_queries import (
    IS_SLIDE_PLAYABLE,
    SLIDES,
    build_visibility_condition,
)
from app.unit_of_work import UnitOfWork

COVER = aliased(MediaItem, name="cover")
SLIDE_ITEM = aliased(MediaItem)
SLIDE_RECORDING = aliased(MediaItem)
AUTHOR_NAME = func.coalesce(
    select(User.display_name).where(User.id == Story.author_id).scalar_subquery(),
    Story.fallback_author_name,
)


async def list_stories(
    unit_of_work: UnitOfWork, member: Member, story_id: UUID | None, media_item_id: UUID | None
) -> list[StorySummary]:
    """List stories, last edited first. One with nothing to play is listed only for its editors."""
    condition = true() if story_id is None else Story.id == story_id
    if media_item_id is not None:
        condition &= select(SLIDES).where(SLIDES.c.media_item_id == media_item_id).exists()
    return [
        summary
        for summary in await list_summaries(unit_of_work, member, condition)
        if summary.slide_count > 0 or member.is_owner or summary.author_id == member.user.id
    ]


async def get_story(unit_of_work: UnitOfWork, member: Member, story_id: UUID) -> StoryRead:
    # The summary is read first: after a concurrent edit, its contentVersion causes a refetch.
    summaries = await list_summaries(unit_of_work, member, Story.id == story_id)
    if not summaries:
        raise NotFoundError("Story", story_id)
    result = await unit_of_work.session.execute(
        select(Story.narration, Story.recording_id, MediaItem)
        .outerjoin(MediaItem, MediaItem.id == Story.recording_id)
        .where(Story.id == story_id)
    )
    narration, recording_id, recording = result.one()
    return StoryRead(
        **dict(summaries[0]),
        narration=narration,
        recording_id=recording_id,
        recording=build_optional_item_read(unit_of_work.settings, recording),
        slides=await _list_slides(unit_of_work, member, story_id),
    )


async def list_summaries(
    unit_of_work: UnitOfWork, member: Member, condition: ColumnElement[bool]
) -> list[StorySummary]:
    totals = _build_totals_subquery(member)
    reaction_user_ids = select(
        func.array_agg(StoryReaction.user_id).aggregate_order_by(StoryReaction.created_at)
    ).where(StoryReaction.story_id == Story.id)
    content_version = func.md5(
        func.concat_ws(
            ",",
            Story.version,
            func.extract("epoch", Story.updated_at),
            AUTHOR_NAME,
            totals.c.slide_states,
        )
    )
    rows = await unit_of_work.session.execute(
        select_resources(Story, member.group.id)
        .add_columns(
            COVER,
            totals.c.slide_count,
            AUTHOR_NAME.label("author_name"),
            content_version.label("content_version"),
            reaction_user_ids.label("reaction_user_ids"),
        )
        .select_from(Story)
        .join(totals, true())
        .outerjoin(COVER, COVER.id == totals.c.cover_id)
        .where(condition)
        .order_by(Story.updated_at.desc(), Story.id)
    )
    return [
        StorySummary(
            id=row.Story.id,
            version=row.Story.version,
            album_id=row.Story.album_id,
            author_id=row.Story.author_id,
            author_name=row.author_name,
            title=row.Story.title,
            mode=row.Story.mode,
            featured=row.Story.featured,
            updated_at=row.Story.updated_at,
            published_at=row.Story.published_at,
            slide_count=row.slide_count,
            content_version=row.content_version,
            cover=build_optional_item_read(unit_of_work.settings, row.cover),
            reaction_user_ids=row.reaction_user_ids or [],
        )
        for row in rows
    ]


def _build_totals_subquery(member: Member) -> LateralFromClause:
    """Aggregate the slides that member sees. The cover is the first playable one."""
    item_ids = func.array_agg(SLIDES.c.media_item_id).aggregate_order_by(SLIDES.c.position)
    slide_state = func.concat(SLIDES.c.media_item_id, SLIDES.c.upload_state)
    return (
        select(
            func.count().label("slide_count"),
            item_ids.filter(IS_SLIDE_PLAYABLE)[1].label("cover_id"),
            func.aggregate_strings(slide_state, ",")
            .aggregate_order_by(SLIDES.c.position)
            .label("slide_states"),
        )
        .where(build_visibility_condition(member))
        .correlate(Story)
        .lateral("totals")
    )


async def _list_slides(unit_of_work: UnitOfWork, member: Member, story_id: UUID) -> list[SlideRead]:
    rows = await unit_of_work.session.execute(
        select(SLIDES.c.caption, SLIDES.c.recording_id, SLIDE_ITEM, SLIDE_RECORDING)
        .select_from(Story)
        .join(SLIDES, build_visibility_condition(member))
        .join(SLIDE_ITEM, SLIDE_ITEM.id == SLIDES.c.media_item_id)
        .outerjoin(SLIDE_RECORDING, SLIDE_RECORDING.id == SLIDES.c.recording_id)
        .where(Story.id == story_id)
        .order_by(SLIDES.c.position)
    )
    return [
        SlideRead(
            media_item_id=item.id,
            caption=caption,
            recording_id=recording_id,
            recording=build_optional_item_read(unit_of_work.settings, recording),
            media_item=build_media_item_read(unit_of_work.settings, item),
        )
        for caption, recording_id, item, recording in rows
    ]
