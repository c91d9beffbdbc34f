from uuid import UUID

from sqlalchemy import select

from app.models.media.media_item import MediaItem
from app.models.stories.story import Story, StoryMode, StorySlide
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork


async def emit_item_stories_changed(unit_of_work: UnitOfWork, item: MediaItem) -> None:
    """Announce only the stories that can show item, because the whole list grows to megabytes."""
    is_listing = Story.id.in_(select(StorySlide.story_id).filter_by(media_item_id=item.id))
    is_whole_album = (Story.mode == StoryMode.ALBUM) & (Story.album_id == item.album_id)
    query = select_resources(Story, item.group_id).where(is_listing | is_whole_album)
    story_ids = await unit_of_work.session.scalars(query.with_only_columns(Story.id))
    emit_stories_changed(unit_of_work, item.group_id, list(story_ids))


def emit_stories_changed(unit_of_work: UnitOfWork, group_id: UUID, story_ids: list[UUID]) -> None:
    collection_name, *affected_names = Story.resource_names
    for story_id in story_ids:
        unit_of_work.emit_row_changed(group_id, collection_name, story_id)
        unit_of_work.emit_resource_changed(group_id, *affected_names)
