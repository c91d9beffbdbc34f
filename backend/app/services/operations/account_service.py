"""The account operations of the operator's CLI."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from app.errors import NotFoundError
from app.models.accounts.device_session import DeviceSession, RevocationReason
from app.models.group import Group
from app.models.media.media_item import MediaItem, UploadState
from app.models.user import User
from app.services.accounts.access_service import Identity, require_enrolment
from app.services.accounts.group_service import list_members, lock_group
from app.services.accounts.membership_service import lock_membership, transfer_ownership
from app.services.accounts.pairing_service import end_pairing
from app.services.accounts.session_service import revoke_user_sessions
from app.services.accounts.sign_in_service import is_sign_in_blocked
from app.services.privacy import account_deletion_service
from app.unit_of_work import UnitOfWork


class AccountReport(NamedTuple):
    user: User
    is_sign_in_blocked: bool
    sessions: Sequence[DeviceSession]
    group: Group | None
    members: Sequence[User]
    failed_videos: Sequence[MediaItem]


async def get_user(unit_of_work: UnitOfWork, account: str | UUID) -> User:
    """account is an e-mail address or, since a paired senior can have none, a user id."""
    column = User.id if isinstance(account, UUID) else User.email
    user = await unit_of_work.session.scalar(select(User).where(column == account))
    if user is None:
        raise NotFoundError("Account", account)
    return user


async def build_account_report(unit_of_work: UnitOfWork, account: str | UUID) -> AccountReport:
    identity = await _build_identity(unit_of_work, account)
    user, group = identity.user, identity.group
    sessions = await unit_of_work.session.scalars(
        select(DeviceSession)
        .filter_by(user_id=user.id, revoked_at=None)
        .order_by(DeviceSession.created_at)
    )
    failed_videos = await unit_of_work.session.scalars(
        select(MediaItem).filter_by(
            group_id=user.group_id, upload_state=UploadState.FAILED, deleted_at=None
        )
    )
    return AccountReport(
        user,
        user.email is not None and await is_sign_in_blocked(unit_of_work, user.email),
        sessions.all(),
        group,
        await list_members(unit_of_work, group.id) if group else [],
        failed_videos.all(),
    )


async def revoke_sessions(unit_of_work: UnitOfWork, user_id: UUID) -> None:
    user = await get_user(unit_of_work, user_id)
    reason = RevocationReason.REVOKED_BY_OPERATOR
    if user.is_paired and user.group_id is not None:
        await end_pairing(unit_of_work, await lock_group(unit_of_work, user.group_id), user, reason)
    else:
        await revoke_user_sessions(unit_of_work, user.id, reason)


async def delete_account(
    unit_of_work: UnitOfWork, user_id: UUID, new_owner: str | UUID | None, remove_stories: bool
) -> None:
    """Delete as the user would in the app. A paired senior is unpaired first."""
    identity = await _build_identity(unit_of_work, user_id)
    if identity.group is not None:
        await lock_membership(unit_of_work, require_enrolment(identity))
    if new_owner is not None:
        successor = await get_user(unit_of_work, new_owner)
        await transfer_ownership(unit_of_work, require_enrolment(identity), successor.id)
    identity.user.is_paired = False
    await account_deletion_service.delete_account(
        unit_of_work, identity, remove_stories=remove_stories
    )


async def _build_identity(unit_of_work: UnitOfWork, account: str | UUID) -> Identity:
    """Return an Identity with a random session id, because the operator has no session."""
    user = await get_user(unit_of_work, account)
    group = await unit_of_work.session.get(Group, user.group_id) if user.group_id else None
    return Identity(user, group, uuid4())
