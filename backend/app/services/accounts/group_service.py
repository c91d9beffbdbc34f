"""Group membership. An enrolled user is in exactly one group."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from app.errors import NotFoundError, UnprocessableError
from app.models.accounts.device_session import RevocationReason
from app.models.group import Group
from app.models.media.media_item import MediaItem
from app.models.user import Role, User
from app.services.accounts.access_service import Member, forbid_paired_device, require_owner
from app.services.accounts.departure_service import revoke_granted_access
from app.services.accounts.group_merge_service import merge_group
from app.services.accounts.session_service import revoke_user_sessions
from app.services.accounts.user_deletion_service import delete_user
from app.services.exchange.exchange_erasure_service import end_member_exchange
from app.services.revision_service import announce_membership_change
from app.unit_of_work import UnitOfWork


async def lock_group(unit_of_work: UnitOfWork, group_id: UUID) -> Group:
    """Reload the group, and block membership changes and new rows in it until the commit."""
    await unit_of_work.session.flush()
    group = await unit_of_work.session.get(
        Group, group_id, populate_existing=True, with_for_update=True
    )
    if group is None:
        raise NotFoundError(Group.__name__, group_id)
    return group


async def lock_owned_group(unit_of_work: UnitOfWork, member: Member) -> Group:
    """Check ownership under the lock, because a parallel request can transfer it."""
    group = await lock_group(unit_of_work, member.group.id)
    require_owner(member)
    return group


async def list_members(unit_of_work: UnitOfWork, group_id: UUID) -> Sequence[User]:
    query = select(User).where(User.group_id == group_id).order_by(User.created_at, User.id)
    return (await unit_of_work.session.scalars(query)).all()


async def get_member(unit_of_work: UnitOfWork, group_id: UUID, user_id: UUID) -> User:
    user = await unit_of_work.session.scalar(select(User).filter_by(id=user_id, group_id=group_id))
    if user is None:
        raise NotFoundError("Member", user_id)
    return user


async def create_group(
    unit_of_work: UnitOfWork, owner: User, time_zone: str, country: str
) -> Group:
    group = Group(
        owner_id=owner.id,
        senior_user_id=owner.id if owner.role is Role.SENIOR else None,
        time_zone=time_zone,
        country=country,
    )
    unit_of_work.session.add(group)
    await unit_of_work.session.flush()
    await _attach_member(unit_of_work, group, owner)
    return group


async def set_country(unit_of_work: UnitOfWork, member: Member, country: str) -> None:
    require_owner(member)
    if member.group.country != country:
        member.group.country = country
        unit_of_work.emit_resource_changed(member.group.id, "group")


async def adopt_owner_time_zone(unit_of_work: UnitOfWork, group: Group) -> None:
    """Give a group without a senior its owner's time zone. Events keep their wall-clock times."""
    if group.senior_user_id is None:
        owner = await unit_of_work.session.get_one(User, group.owner_id)
        group.time_zone = owner.time_zone or group.time_zone


async def join_group(unit_of_work: UnitOfWork, group: Group, user: User) -> None:
    """Move user into group, which the caller has locked. A sole member takes the content along."""
    if user.group_id == group.id:
        return
    forbid_paired_device(user)
    if user.group_id is not None:
        previous_group = await lock_group(unit_of_work, user.group_id)
        if previous_group.owner_id == user.id:
            await _require_sole_member(unit_of_work, previous_group)
            await merge_group(unit_of_work, previous_group, group)
        else:
            await _detach_member(unit_of_work, previous_group, user)
    await _attach_member(unit_of_work, group, user)


async def leave_group(unit_of_work: UnitOfWork, group: Group, user: User) -> None:
    """Move user, who is not the owner, out of group and into a new, empty one."""
    time_zone, country = group.time_zone, group.country
    # The group's zone and country are the senior's.
    if user.id != group.senior_user_id:
        time_zone, country = user.time_zone or time_zone, user.country or country
    await _detach_member(unit_of_work, group, user)
    # A user with no email cannot sign in again, so nobody could delete the account later.
    if user.email is None:
        await delete_user(unit_of_work, user)
    else:
        await create_group(unit_of_work, user, time_zone, country)


async def remove_member(
    unit_of_work: UnitOfWork, group: Group, user: User, reason: RevocationReason
) -> None:
    await revoke_user_sessions(unit_of_work, user.id, reason)
    await leave_group(unit_of_work, group, user)


async def _require_sole_member(unit_of_work: UnitOfWork, group: Group) -> None:
    member_count = len(await list_members(unit_of_work, group.id))
    if member_count > 1:
        raise UnprocessableError(
            "ownership_transfer_required",
            f"the owner cannot leave a group whose member_count is {member_count}",
        )


async def _attach_member(unit_of_work: UnitOfWork, group: Group, user: User) -> None:
    user.group_id = group.id
    if user.photo_id is not None:
        await unit_of_work.session.execute(
            update(MediaItem).where(MediaItem.id == user.photo_id).values(group_id=group.id)
        )
    unit_of_work.emit_resource_changed(group.id, "me", "group")


async def _detach_member(unit_of_work: UnitOfWork, group: Group, user: User) -> None:
    await revoke_granted_access(unit_of_work, group.id, user.id)
    await end_member_exchange(unit_of_work, group.id, user.id)
    if group.senior_user_id == user.id:
        group.senior_user_id = None
        await adopt_owner_time_zone(unit_of_work, group)
    user.group_id = None
    user.is_paired = False
    announce_membership_change(unit_of_work, group.id)
