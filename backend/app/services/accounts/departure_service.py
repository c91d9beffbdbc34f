"""Ends the access to a group that a departing member gave to other people."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update

from app.models.accounts.invite import Invite
from app.models.media.upload_link import UploadLink
from app.models.user import User
from app.unit_of_work import UnitOfWork


async def revoke_granted_access(unit_of_work: UnitOfWork, group_id: UUID, user_id: UUID) -> None:
    """Revoke the upload links and delete the invites of user_id. The caller holds lock_group."""
    session = unit_of_work.session
    await session.execute(
        update(UploadLink).filter_by(group_id=group_id, creator_id=user_id).values(is_revoked=True)
    )
    invited_emails = await session.scalars(
        delete(Invite)
        .filter_by(group_id=group_id)
        .where(or_(Invite.sender_id == user_id, Invite.sender_id.is_(None)))
        .returning(Invite.email)
    )
    for invitee in await session.scalars(select(User).where(User.email.in_(invited_emails.all()))):
        unit_of_work.emit_user_resource_changed(invitee, "receivedInvites")
    unit_of_work.emit_resource_changed(group_id, *UploadLink.resource_names, "sentInvites")
