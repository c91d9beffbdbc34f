from sqlalchemy import delete, update

from app.models.accounts.device_session import RevocationReason
from app.models.accounts.invite import Invite
from app.models.accounts.sign_in_code import SignInCode
from app.models.exchange.reply import Reply
from app.models.media.media_item import MediaItem
from app.models.pending_email import PendingEmail
from app.models.stories.story import Story
from app.models.user import User
from app.services.accounts.session_service import revoke_user_sessions
from app.services.exchange.exchange_erasure_service import erase_replies
from app.services.media.media_service import delete_media_items
from app.unit_of_work import UnitOfWork


async def delete_user(unit_of_work: UnitOfWork, user: User) -> None:
    """Delete user, who owns no group. Foreign keys delete or anonymize the rows that name it."""
    session = unit_of_work.session
    await revoke_user_sessions(unit_of_work, user.id, RevocationReason.ACCOUNT_DELETED)
    await delete_media_items(unit_of_work, MediaItem.id == user.photo_id)
    await erase_replies(
        unit_of_work, (Reply.sender_id == user.id) | (Reply.recipient_id == user.id)
    )
    await session.execute(
        update(Story)
        .filter_by(author_id=user.id, deleted_at=None)
        .values(fallback_author_name=user.display_name)
    )
    await session.execute(delete(SignInCode).filter_by(email=user.email))
    await session.execute(delete(PendingEmail).filter_by(recipient=user.email))
    invite_deletion = delete(Invite).filter_by(email=user.email).returning(Invite.group_id)
    for group_id in await session.scalars(invite_deletion):
        unit_of_work.emit_resource_changed(group_id, "sentInvites")
    await session.delete(user)
    await session.flush()
