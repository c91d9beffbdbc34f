"""Lists and deletes a group's messages, and records that the senior has read one."""

from uuid import UUID

from sqlalchemy import Select, func
from sqlalchemy.orm import contains_eager

from app.clock import get_current_time
from app.errors import ForbiddenError
from app.models.group import Group, Plan
from app.models.media.media_item import MediaItem
from app.models.messages.deleted_message import DeletedMessage
from app.models.messages.inbound_message import InboundMessage
from app.models.messages.inbox import Inbox
from app.models.messages.message_sender import MessageSender
from app.models.user import Role
from app.schemas.messages.message import MessageList, MessageRead, ReadReceiptWrite
from app.schemas.page import PageRequest
from app.services.accounts.access_service import Member, require_active_plan
from app.services.limits.row_limit_service import add_row
from app.services.media.media_service import delete_media_items, select_media_items
from app.services.media.signed_url_service import build_media_item_read
from app.services.messages.inbox_service import load_inbox
from app.services.messages.sender_service import build_sender_read
from app.services.pagination import fetch_page
from app.services.resource_service import get_resource, lock_resource, select_resources
from app.unit_of_work import UnitOfWork


async def list_messages(unit_of_work: UnitOfWork, group: Group, page: PageRequest) -> MessageList:
    require_active_plan(group, Plan.SHARE_MESSAGING)
    query = _select_accepted_messages(await load_inbox(unit_of_work, group.id))
    messages, next_cursor = await fetch_page(
        unit_of_work,
        query.options(contains_eager(InboundMessage.sender)),
        InboundMessage.sequence_number,
        page,
        is_descending=True,
    )
    unread_count = await unit_of_work.session.scalar(
        query.where(InboundMessage.read_at.is_(None)).with_only_columns(
            func.count(InboundMessage.id)
        )
    )
    photo_ids = [photo_id for message in messages for photo_id in message.photo_ids]
    photos = await unit_of_work.session.scalars(
        select_media_items(group.id).where(MediaItem.id.in_(photo_ids))
    )
    photos_by_id = {item.id: build_media_item_read(unit_of_work.settings, item) for item in photos}
    items = [
        MessageRead(
            id=message.id,
            sender=build_sender_read(message.sender, group.country),
            body=message.body,
            photos=[photos_by_id[photo_id] for photo_id in message.photo_ids],
            rejected_photo_count=message.rejected_photo_count,
            rejected_attachment_kinds=message.rejected_attachment_kinds,
            received_at=message.received_at,
            read_at=message.read_at,
        )
        for message in messages
    ]
    return MessageList(items=items, next_cursor=next_cursor, unread_count=unread_count)


async def mark_message_read(
    unit_of_work: UnitOfWork, member: Member, message_id: UUID, receipt: ReadReceiptWrite
) -> None:
    message = await get_resource(unit_of_work, InboundMessage, member.group.id, message_id)
    if member.user.id == member.group.senior_user_id and message.read_at is None:
        message.read_at = min(receipt.updated_at, get_current_time())
        unit_of_work.emit_resource_changed(member.group.id, "messages")


async def delete_message(unit_of_work: UnitOfWork, member: Member, message_id: UUID) -> None:
    """Deleting an unknown message_id succeeds, so that a repeated request is not an error."""
    if member.user.role is not Role.FAMILY:
        raise ForbiddenError("family_required", f"role {member.user.role} cannot delete a message")
    group_id = member.group.id
    message = await lock_resource(unit_of_work, InboundMessage, group_id, message_id)
    if message is None:
        return
    await unit_of_work.session.delete(message)
    await add_row(unit_of_work, DeletedMessage(id=message_id, group_id=group_id))
    await delete_media_items(unit_of_work, MediaItem.id.in_(message.photo_ids))
    unit_of_work.emit_resource_changed(group_id, *InboundMessage.resource_names)


def _select_accepted_messages(inbox: Inbox) -> Select[InboundMessage]:
    query = (
        select_resources(InboundMessage, inbox.group_id)
        .join(InboundMessage.sender)
        .where(~MessageSender.is_blocked)
    )
    if inbox.accepts_named_senders_only:
        return query.where(MessageSender.name.is_not(None))
    return query
