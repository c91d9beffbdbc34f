"""Invites: the owner asks an e-mail address to join, and only that address can agree."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from app.clock import get_current_time
from app.errors import NotFoundError, UnprocessableError
from app.models.accounts.invite import Invite
from app.models.group import Group
from app.models.user import Language, Role, User
from app.schemas.accounts.invite import InviteRequest, ReceivedInviteRead, SentInviteRead
from app.services.accounts.access_service import (
    Member,
    require_active_plan,
    require_owner,
    require_role,
)
from app.services.accounts.group_service import join_group, lock_group, lock_owned_group
from app.services.accounts.sign_in_service import find_user_by_email
from app.services.limits.row_limit_service import require_capacity
from app.services.mail_service import render_email
from app.services.pending_email_service import enqueue_email
from app.services.rate_limit_service import RateLimit
from app.services.resource_service import lock_resource, select_resources
from app.services.template_service import render_page
from app.unit_of_work import UnitOfWork

INVITE_LIFETIME = timedelta(days=7)
# The owner still sees an expired invite for this long, and can send it again.
EXPIRED_INVITE_RETENTION = timedelta(days=30)

INVITES_PER_GROUP = RateLimit("invites-per-group", "50/day")


async def send_invite(
    unit_of_work: UnitOfWork, member: Member, request: InviteRequest
) -> SentInviteRead:
    """Inviting an address again renews its invite, so that the earlier link keeps working."""
    group = await lock_owned_group(unit_of_work, member)
    require_active_plan(group)
    invitee = await find_user_by_email(unit_of_work, request.email)
    if invitee is not None and invitee.group_id == group.id:
        raise UnprocessableError("already_member", "email belongs to a member of the group")
    await require_capacity(unit_of_work, User, group.id, 1)
    await INVITES_PER_GROUP.count_attempt(unit_of_work, group.id)

    query = select_resources(Invite, group.id).filter_by(email=request.email)
    invite = await unit_of_work.session.scalar(query)
    invite = invite or Invite(group_id=group.id, email=request.email)
    invite.sender_id = member.user.id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    unit_of_work.session.add(invite)
    await unit_of_work.session.flush()

    language = invitee.language if invitee else request.language or member.user.language
    invitee_role = invitee.role if invitee else None
    await _announce_invite(unit_of_work, invite, member.user.display_name, invitee_role, language)
    return _build_sent_invite_read(invite, invitee_role)


async def announce_invites_to_senior(unit_of_work: UnitOfWork, senior: User) -> None:
    """Notify senior and each inviting group that invites from before enrolment are unusable."""
    for received in await list_received_invites(unit_of_work, senior):
        invite = await unit_of_work.session.get_one(Invite, received.id)
        await _announce_invite(
            unit_of_work, invite, received.owner_name, Role.SENIOR, senior.language
        )


async def list_sent_invites(unit_of_work: UnitOfWork, member: Member) -> list[SentInviteRead]:
    require_owner(member)
    rows = await unit_of_work.session.execute(
        select_resources(Invite, member.group.id)
        .add_columns(User.role)
        .outerjoin(User, User.email == Invite.email)
        .order_by(Invite.expires_at.desc())
    )
    return [_build_sent_invite_read(invite, invitee_role) for invite, invitee_role in rows]


async def list_received_invites(unit_of_work: UnitOfWork, user: User) -> list[ReceivedInviteRead]:
    invites = await _list_unexpired_invites(unit_of_work, Invite.email == user.email)
    if user.role is Role.SENIOR:
        return [invite.model_copy(update={"owner_email": None}) for invite in invites]
    return invites


async def render_invite_page(unit_of_work: UnitOfWork, invite_id: UUID, language: Language) -> str:
    invites = await _list_unexpired_invites(unit_of_work, Invite.id == invite_id)
    if not invites:
        return render_page("invite_unavailable", language, {})
    variables = {"owner_name": invites[0].owner_name, "app_url": f"veranda://invite/{invite_id}"}
    return render_page("invite", language, variables)


async def accept_invite(unit_of_work: UnitOfWork, user: User, invite_id: UUID) -> None:
    require_role(user, Role.FAMILY)
    is_own_invite = (Invite.id == invite_id) & (Invite.email == user.email)
    group_id = await unit_of_work.session.scalar(select(Invite.group_id).where(is_own_invite))
    # In id order, so that two owners who accept each other's invites cannot deadlock.
    for locked_group_id in sorted(filter(None, {group_id, user.group_id})):
        await lock_group(unit_of_work, locked_group_id)
    await unit_of_work.session.refresh(user)

    invite = await _delete_invite(unit_of_work, is_own_invite)
    if invite is None:
        raise NotFoundError(Invite.__name__, invite_id)
    if invite.is_expired:
        raise UnprocessableError("invite_expired", f"invite is older than {INVITE_LIFETIME}")
    await require_capacity(unit_of_work, User, invite.group_id, 1)
    await join_group(unit_of_work, await unit_of_work.session.get_one(Group, group_id), user)


async def decline_invite(unit_of_work: UnitOfWork, user: User, invite_id: UUID) -> None:
    await _delete_invite(unit_of_work, (Invite.id == invite_id) & (Invite.email == user.email))


async def revoke_invite(unit_of_work: UnitOfWork, member: Member, invite_id: UUID) -> None:
    require_owner(member)
    if await lock_resource(unit_of_work, Invite, member.group.id, invite_id):
        await _delete_invite(unit_of_work, Invite.id == invite_id)


async def delete_invite_of_member(unit_of_work: UnitOfWork, user: User) -> None:
    """Delete the invite to the group that user has joined by pairing."""
    await _delete_invite(
        unit_of_work, (Invite.group_id == user.group_id) & (Invite.email == user.email)
    )


async def purge_invites(unit_of_work: UnitOfWork) -> None:
    cutoff = get_current_time() - EXPIRED_INVITE_RETENTION
    await unit_of_work.session.execute(delete(Invite).where(Invite.expires_at < cutoff))


def _build_sent_invite_read(invite: Invite, invitee_role: Role | None) -> SentInviteRead:
    invite_read = SentInviteRead.model_validate(invite)
    invite_read.is_invitee_senior = invitee_role is Role.SENIOR
    return invite_read


async def _announce_invite(
    unit_of_work: UnitOfWork,
    invite: Invite,
    owner_name: str | None,
    invitee_role: Role | None,
    language: Language,
) -> None:
    variables = {
        "email": invite.email,
        "lifetime_days": INVITE_LIFETIME.days,
        "owner_name": owner_name,
        "page_url": f"{unit_of_work.settings.public_url}/invite/{invite.id}?language={language}",
    }
    template_name = "invite_to_senior" if invitee_role is Role.SENIOR else "invite"
    content = render_email(template_name, language, variables)
    enqueue_email(unit_of_work, invite.group_id, invite.email, content)
    await _emit_invite_changed(unit_of_work, invite)


async def _list_unexpired_invites(
    unit_of_work: UnitOfWork, condition: ColumnElement[bool]
) -> list[ReceivedInviteRead]:
    rows = await unit_of_work.session.execute(
        select(Invite.id, User.display_name.label("owner_name"), User.email.label("owner_email"))
        .join_from(Invite, Group, Group.id == Invite.group_id)
        .join(User, User.id == Group.owner_id)
        .where(condition, Invite.expires_at > get_current_time())
        .order_by(Invite.expires_at.desc())
    )
    return [ReceivedInviteRead.model_validate(row) for row in rows]


async def _delete_invite(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> Invite | None:
    invite = await unit_of_work.session.scalar(delete(Invite).where(condition).returning(Invite))
    if invite is not None:
        await _emit_invite_changed(unit_of_work, invite)
    return invite


async def _emit_invite_changed(unit_of_work: UnitOfWork, invite: Invite) -> None:
    unit_of_work.emit_resource_changed(invite.group_id, "sentInvites")
    if invitee := await find_user_by_email(unit_of_work, invite.email):
        unit_of_work.emit_user_resource_changed(invitee, "receivedInvites")
