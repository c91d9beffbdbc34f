"""Deletes an account, and the group of an owner who is its only family member."""

from sqlalchemy import delete, select

from app.database import allow_long_statements
from app.errors import UnprocessableError
from app.models.accounts.device_session import RevocationReason
from app.models.base import Base, GroupScoped
from app.models.group import Group
from app.models.idempotency_record import IdempotencyRecord
from app.models.media.media_item import MediaItem
from app.models.stories.story import Story
from app.models.user import Role
from app.services.accounts.access_service import Identity, forbid_paired_device, require_enrolment
from app.services.accounts.departure_service import revoke_granted_access
from app.services.accounts.group_service import list_members, remove_member
from app.services.accounts.membership_service import lock_membership
from app.services.accounts.user_deletion_service import delete_user
from app.services.exchange.exchange_erasure_service import end_member_exchange
from app.services.media.erasure_service import enqueue_erasure
from app.services.messages.number_withholding_service import free_phone_number
from app.services.privacy.story_erasure_service import erase_authored_stories
from app.services.revision_service import delete_revisions
from app.unit_of_work import UnitOfWork


async def delete_account(
    unit_of_work: UnitOfWork, identity: Identity, *, remove_stories: bool
) -> None:
    user = identity.user
    forbid_paired_device(user)
    await allow_long_statements(unit_of_work.session)
    if identity.group is not None:
        group = await lock_membership(unit_of_work, require_enrolment(identity))
        await revoke_granted_access(unit_of_work, group.id, user.id)
        await end_member_exchange(unit_of_work, group.id, user.id)
        if group.owner_id == user.id:
            await _delete_group(unit_of_work, group)
        elif remove_stories:
            await erase_authored_stories(unit_of_work, group.id, user.id)
        unit_of_work.emit_resource_changed(group.id, "group", *Story.resource_names)
    await delete_user(unit_of_work, user)


async def _delete_group(unit_of_work: UnitOfWork, group: Group) -> None:
    """A senior who has an e-mail address keeps the account, in a new, empty group."""
    members = await list_members(unit_of_work, group.id)
    other_members = [user for user in members if user.id != group.owner_id]
    if any(user.role is Role.FAMILY for user in other_members):
        raise UnprocessableError(
            "ownership_transfer_required", f"group {group.id} has other family members"
        )
    for senior in other_members:
        await remove_member(unit_of_work, group, senior, RevocationReason.GROUP_DELETED)

    storage_keys = await unit_of_work.session.scalars(
        select(MediaItem.storage_key).where(MediaItem.group_id == group.id)
    )
    await enqueue_erasure(unit_of_work, storage_keys.all())
    await free_phone_number(unit_of_work, group)
    await _delete_idempotency_records(unit_of_work, group)
    delete_revisions(unit_of_work, group.id)
    await unit_of_work.session.delete(group)
    await unit_of_work.session.flush()


async def _delete_idempotency_records(unit_of_work: UnitOfWork, group: Group) -> None:
    """They have no foreign key, so the group's deletion does not cascade to them."""
    for mapper in Base.registry.mappers:
        if issubclass(model := mapper.class_, GroupScoped):
            resource_ids = select(model.id).where(model.group_id == group.id)
            await unit_of_work.session.execute(
                delete(IdempotencyRecord).where(IdempotencyRecord.resource_id.in_(resource_ids))
            )
