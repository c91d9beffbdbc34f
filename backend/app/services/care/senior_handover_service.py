"""Keeps the senior's history and settings when another account becomes the group's senior."""

from uuid import UUID

from sqlalchemy import delete, select, update

from app.models.accounts.invite import Invite
from app.models.base import Base, GroupScoped
from app.models.group import Group
from app.models.media.upload_link import UploadLink
from app.models.senior_device import SeniorDevice
from app.models.stories.story_reaction import StoryReaction
from app.models.user import User
from app.schemas.senior_device import SettingValues
from app.services.care.senior_device_service import select_device
from app.services.revision_service import announce_membership_change
from app.unit_of_work import UnitOfWork

# These are not transferred, because departure_service revokes them.
ACCESS_GRANT_MODELS = (Invite, UploadLink)


async def transfer_senior_data(unit_of_work: UnitOfWork, group: Group, successor: User) -> None:
    """Call it before the current senior of group, if any, leaves and successor joins."""
    await _transfer_device(unit_of_work, group, successor)
    if group.senior_user_id is not None:
        await _transfer_rows(unit_of_work, group.id, group.senior_user_id, successor.id)
    announce_membership_change(unit_of_work, group.id)


async def _transfer_device(unit_of_work: UnitOfWork, group: Group, successor: User) -> None:
    session = unit_of_work.session
    # successor has a stale row if it was this group's senior before.
    await session.execute(delete(SeniorDevice).filter_by(group_id=group.id, user_id=successor.id))
    if device := await session.scalar(select_device(group).with_for_update()):
        # Defaults are excluded, so that they do not overwrite the values of the new device's setup.
        settings = SettingValues.model_validate(device.target_settings)
        device.pending_settings = settings.model_dump(exclude_defaults=True)
    else:
        await session.execute(
            update(SeniorDevice)
            .filter_by(group_id=successor.group_id, user_id=successor.id)
            .values(group_id=group.id)
        )


async def _transfer_rows(
    unit_of_work: UnitOfWork, group_id: UUID, previous_id: UUID, successor_id: UUID
) -> None:
    """Reassign every row of the group that names previous_id."""
    previous_story_ids = select(StoryReaction.story_id).filter_by(
        group_id=group_id, user_id=previous_id
    )
    await unit_of_work.session.execute(
        delete(StoryReaction).where(
            StoryReaction.user_id == successor_id, StoryReaction.story_id.in_(previous_story_ids)
        )
    )
    for mapper in Base.registry.mappers:
        model = mapper.class_
        if not issubclass(model, GroupScoped) or model in ACCESS_GRANT_MODELS:
            continue
        for column in mapper.columns:
            if any(key.column.table is User.__table__ for key in column.foreign_keys):
                await unit_of_work.session.execute(
                    update(model)
                    .where(model.group_id == group_id, column == previous_id)
                    .values({column.key: successor_id})
                )
