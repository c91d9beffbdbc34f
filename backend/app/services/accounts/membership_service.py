"""What a member can do to a membership: remove one, leave, or transfer ownership."""

from uuid import UUID

from sqlalchemy import delete

from app.errors import UnprocessableError
from app.models.accounts.device_session import RevocationReason
from app.models.accounts.pairing_code import PairingCode
from app.models.group import Group
from app.models.user import Role, User
from app.services.accounts import group_service
from app.services.accounts.access_service import Member, forbid_paired_device
from app.services.media.media_service import lock_group_media
from app.services.privacy.story_erasure_service import erase_authored_stories
from app.services.revision_service import announce_membership_change
from app.unit_of_work import UnitOfWork


async def lock_membership(unit_of_work: UnitOfWork, member: Member) -> Group:
    """Lock the group and its media, and raise 404 if a parallel request has moved member out."""
    # Story writes and uploads take the media lock before they reference the group's row.
    await lock_group_media(unit_of_work, member.group.id)
    group = await group_service.lock_group(unit_of_work, member.group.id)
    await group_service.get_member(unit_of_work, group.id, member.user.id)
    return group


async def remove_member(unit_of_work: UnitOfWork, owner: Member, user_id: UUID) -> None:
    group = await group_service.lock_owned_group(unit_of_work, owner)
    user = await group_service.get_member(unit_of_work, group.id, user_id)
    _forbid_owner(group, user)
    await group_service.remove_member(unit_of_work, group, user, RevocationReason.REMOVED)


async def leave_group(unit_of_work: UnitOfWork, member: Member, *, remove_stories: bool) -> None:
    forbid_paired_device(member.user)
    group = await lock_membership(unit_of_work, member)
    _forbid_owner(group, member.user)
    if remove_stories:
        await erase_authored_stories(unit_of_work, group.id, member.user.id)
    await group_service.leave_group(unit_of_work, group, member.user)


async def transfer_ownership(unit_of_work: UnitOfWork, owner: Member, user_id: UUID) -> None:
    group = await group_service.lock_owned_group(unit_of_work, owner)
    user = await group_service.get_member(unit_of_work, group.id, user_id)
    if user.role is not Role.FAMILY:
        raise UnprocessableError("family_required", f"the role of userId is {user.role}")
    group.owner_id = user.id
    await group_service.adopt_owner_time_zone(unit_of_work, group)
    # A senior who no longer owns the group is managed by the owner, like any paired senior.
    owner.user.is_paired = owner.user.role is Role.SENIOR
    # The previous owner's codes could still displace the senior's device.
    await unit_of_work.session.execute(delete(PairingCode).filter_by(group_id=group.id))
    announce_membership_change(unit_of_work, group.id)


def _forbid_owner(group: Group, user: User) -> None:
    if group.owner_id == user.id:
        raise UnprocessableError("ownership_transfer_required", f"user {user.id} owns the group")
