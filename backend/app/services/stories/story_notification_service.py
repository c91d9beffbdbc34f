"""Words the notifications about stories in each recipient's language, and sends them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from app.clock import get_current_time
from app.models.notification import NotificationKind
from app.models.stories.story import Story
from app.models.user import Language, User
from app.services.accounts.access_service import Member
from app.services.notification_service import (
    list_family_recipients,
    notify_user,
    trim_notifications,
)
from app.services.resource_service import select_resources
from app.services.stories.slide_queries import IS_SLIDE_PLAYABLE, SLIDES
from app.services.stories.story_read_service import AUTHOR_NAME
from app.unit_of_work import UnitOfWork

NEW_STORY_TITLES = {Language.EN: "New story", Language.FR: "Nouvelle histoire"}
UPDATED_STORY_TITLES = {Language.EN: "Story updated", Language.FR: "Histoire mise à jour"}
STORY_BODIES = {Language.EN: "{title} by {author}", Language.FR: "{title} par {author}"}
REACTION_TITLES = {
    Language.EN: "{name} loved your story",
    Language.FR: "{name} a adoré votre histoire",
}
FAMILY_REACTION_TITLES = {
    Language.EN: "{name} loved a story",
    Language.FR: "{name} a adoré une histoire",
}


async def announce_story_edit(unit_of_work: UnitOfWork, story: Story, editor_id: UUID) -> None:
    await _announce_stories(unit_of_work, story.group_id, Story.id == story.id, editor_id)
    await trim_notifications(unit_of_work, story.group_id)


async def announce_playable_stories(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Announce the stories that had nothing to play when they were saved, and now do."""
    await _announce_stories(unit_of_work, group_id, Story.published_at.is_(None))


async def announce_reaction(unit_of_work: UnitOfWork, story: Story, member: Member) -> None:
    """Notify the author, or all family members if the senior reacts and none is the author."""
    if member.is_senior:
        recipients = await list_family_recipients(unit_of_work, story.group_id, story.author_id)
    else:
        query = _select_recipients(story.group_id, member.user.id).filter_by(id=story.author_id)
        recipients = list(await unit_of_work.session.scalars(query))
    for recipient in recipients:
        titles = REACTION_TITLES if recipient.id == story.author_id else FAMILY_REACTION_TITLES
        notify_user(
            unit_of_work,
            recipient,
            titles[recipient.language].format(name=member.user.display_name),
            story.title,
            NotificationKind.REACTION,
            story.id,
            is_in_activity=not member.is_senior,
        )


async def _announce_stories(
    unit_of_work: UnitOfWork,
    group_id: UUID,
    condition: ColumnElement[bool],
    editor_id: UUID | None = None,
) -> None:
    """Notify all but editor_id (by default the author) of the matching stories that can play."""
    playable_slides = select(SLIDES).where(IS_SLIDE_PLAYABLE)
    rows = await unit_of_work.session.execute(
        select_resources(Story, group_id)
        .add_columns(AUTHOR_NAME)
        .where(condition, playable_slides.exists())
    )
    for story, author_name in rows:
        titles = UPDATED_STORY_TITLES if story.published_at else NEW_STORY_TITLES
        story.published_at = story.published_at or get_current_time()
        recipient_query = _select_recipients(group_id, editor_id or story.author_id)
        for recipient in await unit_of_work.session.scalars(recipient_query):
            body = STORY_BODIES[recipient.language].format(title=story.title, author=author_name)
            notify_user(
                unit_of_work,
                recipient,
                titles[recipient.language],
                body,
                NotificationKind.STORY,
                story.id,
            )


def _select_recipients(group_id: UUID, excluded_user_id: UUID | None) -> Select[User]:
    return select(User).where(User.group_id == group_id, User.id != excluded_user_id)
