"""Stores the senior's replies, and notifies their recipients."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from app.clock import get_current_time
from app.errors import UnprocessableError
from app.models.call import Call
from app.models.exchange.activity_entry import ActivityKind
from app.models.exchange.follow_up import FollowUp
from app.models.exchange.note import Note
from app.models.exchange.reply import Reply, ReplyKind
from app.models.notification import Notification, NotificationKind
from app.models.stories.story import Story
from app.models.user import Language, Role, User
from app.schemas.exchange.reply import ReplyWrite
from app.services.accounts.access_service import Member, require_group_senior
from app.services.accounts.group_service import get_member
from app.services.exchange.receipt_service import mark_note_seen, mark_story_seen
from app.services.limits.row_limit_service import add_row
from app.services.mail_service import render_email
from app.services.media.media_service import lock_group_media, reference_media
from app.services.notification_service import (
    list_family_recipients,
    notify_user,
    trim_notifications,
)
from app.services.pending_email_service import enqueue_email
from app.services.resource_service import get_resource_or_tombstone, lock_resource
from app.unit_of_work import UnitOfWork

CALL_REQUEST_INTERVAL = timedelta(hours=1)
# The e-mail of an older call request says that it was delayed.
DELAYED_REQUEST_THRESHOLD = timedelta(minutes=10)

VOICE_TITLES = {Language.EN: "{name} answered you", Language.FR: "{name} vous a répondu"}
VOICE_BODIES = {Language.EN: "Voice message", Language.FR: "Message vocal"}
# The title is the subject of templates/email/<language>/call_request.jinja.
CALL_REQUEST_BODIES = {
    Language.EN: "Call in Veranda or by phone.",
    Language.FR: "Appelez avec Veranda ou par téléphone.",
}


async def put_reply(
    unit_of_work: UnitOfWork, senior: Member, reply_id: UUID, body: ReplyWrite
) -> Reply:
    """Store a reply once. A reply never changes, so a replay returns the stored row."""
    require_group_senior(senior)
    group_id = senior.group.id
    # It also serializes parallel call requests, and a recipient's deletion.
    await lock_group_media(unit_of_work, group_id)
    if stored_reply := await lock_resource(unit_of_work, Reply, group_id, reply_id):
        return stored_reply

    addressee_id = await _find_addressee_id(unit_of_work, group_id, body)
    recipients = await list_family_recipients(unit_of_work, group_id, addressee_id)
    await reference_media(unit_of_work, group_id, recording_ids=[body.recording_id])
    now = get_current_time()
    reply = Reply(
        id=reply_id,
        group_id=group_id,
        sender_id=senior.user.id,
        recipient_id=next((user.id for user in recipients if user.id == addressee_id), None),
        created_at=min(body.created_at or now, now),
        **body.model_dump(include={"kind", "story_id", "note_id", "recording_id"}),
    )
    await add_row(unit_of_work, reply)
    unit_of_work.emit_resource_changed(group_id, *Reply.resource_names)

    if body.story_id:
        await mark_story_seen(unit_of_work, senior, body.story_id, reply.created_at)
    if body.note_id:
        await mark_note_seen(
            unit_of_work, group_id, body.note_id, body.note_version, reply.created_at
        )
    if reply.kind is ReplyKind.VOICE:
        for recipient in recipients:
            await _deliver_voice_reply(unit_of_work, reply, senior.user, recipient)
    elif reply.kind is ReplyKind.CALL_REQUEST:
        await _supersede_previous_request(unit_of_work, reply)
        for recipient in recipients:
            await _deliver_call_request(unit_of_work, reply, senior.user, recipient)
    await trim_notifications(unit_of_work, group_id)
    return reply


async def _find_addressee_id(
    unit_of_work: UnitOfWork, group_id: UUID, body: ReplyWrite
) -> UUID | None:
    """Return the named recipient, or else the author, who can be the senior or have departed."""
    subject: Story | Note | None = None
    if body.story_id:
        subject = await get_resource_or_tombstone(unit_of_work, Story, group_id, body.story_id)
    if body.note_id:
        subject = await get_resource_or_tombstone(unit_of_work, Note, group_id, body.note_id)
    if body.recipient_id is None:
        return subject.author_id if subject else None
    recipient = await get_member(unit_of_work, group_id, body.recipient_id)
    if recipient.role is not Role.FAMILY:
        raise UnprocessableError("family_required", f"the role of recipientId is {recipient.role}")
    return recipient.id


async def _deliver_voice_reply(
    unit_of_work: UnitOfWork, reply: Reply, senior: User, recipient: User
) -> None:
    await _open_follow_up(unit_of_work, reply, recipient)
    title = VOICE_TITLES[recipient.language].format(name=senior.display_name)
    body = VOICE_BODIES[recipient.language]
    kind = NotificationKind.VOICE_REPLY
    notify_user(unit_of_work, recipient, title, body, kind, is_in_activity=False)


async def _supersede_previous_request(unit_of_work: UnitOfWork, reply: Reply) -> None:
    """Replace the open request that the same recipient got within CALL_REQUEST_INTERVAL."""
    previous_request = await unit_of_work.session.scalar(
        select(Reply)
        .filter_by(group_id=reply.group_id, kind=reply.kind, recipient_id=reply.recipient_id)
        .where(
            ~Reply.is_superseded,
            Reply.created_at.between(reply.created_at - CALL_REQUEST_INTERVAL, reply.created_at),
            exists().where(FollowUp.group_id == reply.group_id, FollowUp.item_id == Reply.id),
        )
        .order_by(Reply.created_at.desc())
    )
    if previous_request is not None:
        previous_request.is_superseded = True
        reply.request_count += previous_request.request_count


async def _deliver_call_request(
    unit_of_work: UnitOfWork, reply: Reply, senior: User, recipient: User
) -> None:
    if await _has_answered_call_since(unit_of_work, reply, recipient):
        return
    await _open_follow_up(unit_of_work, reply, recipient)
    now = get_current_time()
    kind = NotificationKind.CALL_REQUEST
    recent_notification = exists().where(
        Notification.group_id == reply.group_id,
        Notification.user_id == recipient.id,
        Notification.kind == kind,
        Notification.created_at > now - CALL_REQUEST_INTERVAL,
    )
    if await unit_of_work.session.scalar(select(recent_notification)):
        return
    is_delayed = now - reply.created_at > DELAYED_REQUEST_THRESHOLD
    variables = {"name": senior.display_name, "is_delayed": is_delayed}
    content = render_email("call_request", recipient.language, variables)
    body = CALL_REQUEST_BODIES[recipient.language]
    notify_user(unit_of_work, recipient, content["subject"], body, kind, is_in_activity=False)
    if recipient.email is not None:
        enqueue_email(unit_of_work, reply.group_id, recipient.email, content)


async def _has_answered_call_since(unit_of_work: UnitOfWork, reply: Reply, recipient: User) -> bool:
    """A call request that was queued offline can arrive after its call was answered."""
    user_ids = (reply.sender_id, recipient.id)
    answered_call = exists().where(
        Call.group_id == reply.group_id,
        Call.caller_id.in_(user_ids),
        Call.callee_id.in_(user_ids),
        Call.answered_at > reply.created_at,
    )
    return bool(await unit_of_work.session.scalar(select(answered_call)))


async def _open_follow_up(unit_of_work: UnitOfWork, reply: Reply, recipient: User) -> None:
    follow_up = FollowUp(
        group_id=reply.group_id,
        user_id=recipient.id,
        item_id=reply.id,
        kind=ActivityKind(reply.kind),
        occurred_at=reply.created_at,
    )
    await add_row(unit_of_work, follow_up)
