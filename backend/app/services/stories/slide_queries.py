"""The one definition of a story's slides, as SQL that correlates with an enclosing Story."""

from sqlalchemy import (
    ColumnElement,
    Uuid,
    cast,
    exists,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.sql.selectable import LateralFromClause

from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem, UploadState
from app.models.stories.story import MAX_SLIDE_COUNT, Story, StoryMode, StorySlide
from app.services.accounts.access_service import Member


def _build_slides_subquery() -> LateralFromClause:
    """Select position, media_item_id, caption, recording_id and upload_state for each slide.

    The listed slides come first. A whole-album story on a group album continues with the
    album's other items in upload order, up to MAX_SLIDE_COUNT slides in all. Those appended
    slides have positions above MAX_SLIDE_COUNT.
    """
    is_story_slide = StorySlide.story_id == Story.id
    listed_slides = (
        select(
            StorySlide.position,
            StorySlide.media_item_id,
            StorySlide.caption,
            StorySlide.recording_id,
            MediaItem.upload_state,
        )
        .join(MediaItem, MediaItem.id == StorySlide.media_item_id)
        .where(is_story_slide)
        .correlate(Story)
    )

    is_listed = exists().where(is_story_slide, StorySlide.media_item_id == MediaItem.id)
    listed_count = select(func.count(StorySlide.position)).where(is_story_slide).correlate(Story)
    album_source = select(Album.source).where(Album.id == Story.album_id).correlate(Story)
    appended_slides = (
        select(
            MediaItem.sequence_number + MAX_SLIDE_COUNT,
            MediaItem.id,
            literal(""),
            cast(null(), Uuid),
            MediaItem.upload_state,
        )
        .where(
            Story.mode == StoryMode.ALBUM,
            album_source.scalar_subquery() == AlbumSource.GROUP,
            MediaItem.album_id == Story.album_id,
            MediaItem.deleted_at.is_(None),
            ~is_listed.correlate(Story, MediaItem),
        )
        .order_by(MediaItem.sequence_number)
        .limit(MAX_SLIDE_COUNT - listed_count.scalar_subquery())
        .correlate(Story)
    )
    return union_all(listed_slides, appended_slides).lateral("slides")


# Built once, because building it takes longer than running it for one story.
SLIDES = _build_slides_subquery()
IS_SLIDE_PLAYABLE = SLIDES.c.upload_state == UploadState.DONE


def build_visibility_condition(member: Member) -> ColumnElement[bool]:
    """An editor also gets converting and failed videos, so that saving does not drop them."""
    if member.is_owner:
        return true()
    return IS_SLIDE_PLAYABLE | (Story.author_id == member.user.id)
