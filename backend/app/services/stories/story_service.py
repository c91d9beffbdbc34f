"""Saves and deletes stories."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select, true, update

from app.errors import NotFoundError
from app.models.calendar.schedule import Schedule
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem
from app.models.stories.story import MAX_SLIDE_COUNT, Story, StoryMode, StorySlide
from app.models.user import Role
from app.schemas.stories.story import SlideWrite, StoryWrite
from app.services.accounts.access_service import (
    Member,
    require_active_plan,
    require_author_or_owner,
)
from app.services.limits.album_slide_limit_service import require_album_slides_within_limit
from app.services.limits.row_limit_service import measure_text, require_capacity
from app.services.media.media_service import lock_group_media, reference_media
from app.services.resource_service import (
    ResourceWrite,
    accept_write,
    delete_resource,
    has_values,
    lock_resource,
    save_resource,
)
from app.services.stories.slide_queries import SLIDES
from app.services.stories.story_notification_service import announce_story_edit
from app.unit_of_work import UnitOfWork

CLOUD_SOURCES = (AlbumSource.CLOUD_A, AlbumSource.CLOUD_B)


async def put_story(
    unit_of_work: UnitOfWork, member: Member, write: ResourceWrite[StoryWrite]
) -> None:
    group_id = member.group.id
    await lock_group_media(unit_of_work, group_id)
    story = await lock_resource(unit_of_work, Story, group_id, write.resource_id)
    body = write.body
    if story is not None:
        require_author_or_owner(member, story.author_id)
        body = await _keep_omitted_slide_fields(unit_of_work, story.id, body)
    if body.mode is StoryMode.ALBUM:
        body = await _omit_removed_album_items(unit_of_work, group_id, body)

    values = write.extract_values(story, "slides")
    is_identical = has_values(story, values) and (
        await _has_slides(unit_of_work, write.resource_id, body.slides)
    )
    if not await accept_write(unit_of_work, story, write, is_identical=is_identical):
        return

    # The album can be a tombstone: a queued story still keeps its text and its own files.
    album = await unit_of_work.session.get(Album, body.album_id)
    if album is None or album.group_id != group_id:
        raise NotFoundError("Album", body.album_id)
    if album.source in CLOUD_SOURCES and member.user.role is Role.FAMILY:
        require_active_plan(member.group)
    await reference_media(
        unit_of_work,
        group_id,
        album_item_ids=[slide.media_item_id for slide in body.slides],
        recording_ids=[body.recording_id, *(slide.recording_id for slide in body.slides)],
    )

    has_new_source = not has_values(story, {"mode": body.mode, "album_id": body.album_id})
    story = story or Story(
        id=write.resource_id,
        group_id=group_id,
        author_id=member.user.id,
        fallback_author_name=member.user.display_name,
    )
    await save_resource(unit_of_work, story, write, values)
    await _replace_slides(unit_of_work, story, body.slides)
    if has_new_source and body.mode is StoryMode.ALBUM and album.source is AlbumSource.GROUP:
        await require_album_slides_within_limit(unit_of_work, group_id)
    await announce_story_edit(unit_of_work, story, member.user.id)


async def delete_story(
    unit_of_work: UnitOfWork, member: Member, story_id: UUID, base_version: int | None
) -> None:
    await lock_group_media(unit_of_work, member.group.id)
    story = await delete_resource(
        unit_of_work,
        Story,
        member.group.id,
        story_id,
        base_version,
        authorize=lambda row: require_author_or_owner(member, row.author_id),
    )
    if story is not None:
        await detach_deleted_stories(unit_of_work, member.group.id, [story_id])


async def detach_deleted_stories(
    unit_of_work: UnitOfWork, group_id: UUID, story_ids: Sequence[UUID]
) -> None:
    """Release the media of the tombstones story_ids, and disable their schedules."""
    session = unit_of_work.session
    await session.execute(update(Story).where(Story.id.in_(story_ids)).values(recording_id=None))
    await session.execute(delete(StorySlide).where(StorySlide.story_id.in_(story_ids)))
    disabled_ids = await session.scalars(
        update(Schedule)
        .where(Schedule.story_id.in_(story_ids), Schedule.enabled)
        .values(enabled=False, version=Schedule.version + 1)
        .returning(Schedule.id)
    )
    if disabled_ids.all():
        unit_of_work.emit_resource_changed(group_id, *Schedule.resource_names)


async def _keep_omitted_slide_fields(
    unit_of_work: UnitOfWork, story_id: UUID, body: StoryWrite
) -> StoryWrite:
    """A field that a slide omits keeps its value in the stored slide of the same media item."""
    if all(slide.model_fields_set == SlideWrite.model_fields.keys() for slide in body.slides):
        return body
    rows = await unit_of_work.session.scalars(select(StorySlide).filter_by(story_id=story_id))
    stored_slides = {row.media_item_id: SlideWrite.model_validate(row) for row in rows}
    slides = [
        stored_slides.get(slide.media_item_id, slide).model_copy(
            update=slide.model_dump(exclude_unset=True)
        )
        for slide in body.slides
    ]
    return body.model_copy(update={"slides": slides})


async def _omit_removed_album_items(
    unit_of_work: UnitOfWork, group_id: UUID, body: StoryWrite
) -> StoryWrite:
    """Drop the slides whose items were removed from the group album after the client read it."""
    removed_ids = set(
        await unit_of_work.session.scalars(
            select(MediaItem.id)
            .where(MediaItem.group_id == group_id, MediaItem.deleted_at.is_not(None))
            .join(Album)
            .where(Album.id == body.album_id, Album.source == AlbumSource.GROUP)
        )
    )
    slides = [slide for slide in body.slides if slide.media_item_id not in removed_ids]
    return body.model_copy(update={"slides": slides})


async def _has_slides(unit_of_work: UnitOfWork, story_id: UUID, slides: list[SlideWrite]) -> bool:
    """An editor sends back the appended slides that it read, which is not a change."""
    result = await unit_of_work.session.execute(
        select(SLIDES)
        .join_from(Story, SLIDES, true())
        .where(Story.id == story_id)
        .order_by(SLIDES.c.position)
    )
    rows = result.all()
    listed_count = sum(row.position < MAX_SLIDE_COUNT for row in rows)
    compared_rows = rows[: max(listed_count, len(slides))]
    return slides == [SlideWrite.model_validate(row) for row in compared_rows]


async def _replace_slides(unit_of_work: UnitOfWork, story: Story, slides: list[SlideWrite]) -> None:
    slide_rows = [
        {"story_id": story.id, "position": position, **slide.model_dump()}
        for position, slide in enumerate(slides)
    ]
    stored_query = select(StorySlide.caption).filter_by(story_id=story.id)
    stored_sizes = [
        measure_text(StorySlide, {"caption": caption})
        for caption in await unit_of_work.session.scalars(stored_query)
    ]
    await require_capacity(
        unit_of_work,
        StorySlide,
        story.group_id,
        added_row_count=len(slides) - len(stored_sizes),
        added_byte_size=sum(measure_text(StorySlide, row) for row in slide_rows)
        - sum(stored_sizes),
    )
    await unit_of_work.session.execute(delete(StorySlide).where(StorySlide.story_id == story.id))
    if slide_rows:
        # Without render_nulls, the ORM starts a new batch wherever recording_id turns null.
        statement = insert(StorySlide).execution_options(render_nulls=True)
        await unit_of_work.session.execute(statement, slide_rows)
