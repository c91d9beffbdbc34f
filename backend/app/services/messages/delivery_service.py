"""Stores a message that the webhook has authenticated."""

import asyncio
import logging
from collections.abc import AsyncIterator
from uuid import UUID, uuid5

from sqlalchemy import select

from app.errors import (
    ContentTooLargeError,
    GoneError,
    NotFoundError,
    UnprocessableError,
    UnsupportedMediaError,
)
from app.models.group import Group
from app.models.media.media_item import MediaKind
from app.models.messages.deleted_message import DeletedMessage
from app.models.messages.inbound_message import AttachmentKind, InboundMessage
from app.models.messages.message_sender import MessageSender
from app.phone_numbers import normalize_number
from app.schemas.messages.webhook import MessageDeliveryRequest
from app.services.limits.row_limit_service import add_row, measure_text, require_capacity
from app.services.media.upload_service import IncomingFile, UploadTarget, store_upload
from app.services.messages.attachments import Attachment, parse_attachments
from app.services.messages.inbox_service import load_inbox
from app.services.messages.sender_service import lock_senders
from app.services.resource_service import lock_resource
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

MAX_PHOTO_COUNT = 10


async def deliver_message(unit_of_work: UnitOfWork, delivery: MessageDeliveryRequest) -> None:
    """Store delivery once. It checks no plan, so that a renewal finds the messages of the lapse."""
    attachments = await asyncio.to_thread(parse_attachments, delivery.photos)
    if not delivery.body and not attachments:
        raise UnprocessableError("validation_failed", "body and photos are both empty")
    group = await _get_recipient_group(unit_of_work, normalize_number(delivery.to_number))
    from_number = normalize_number(delivery.from_number, group.country)
    senders = await lock_senders(unit_of_work, group.id, from_number)
    if any(sender.is_blocked for sender in senders):
        return
    inbox = await load_inbox(unit_of_work, group.id)
    message_id = uuid5(inbox.message_id_namespace or group.id, delivery.id)
    if await _is_delivered(unit_of_work, group.id, message_id):
        return
    # A refusal after _store_photos would leave photos that no message can delete.
    if senders[0] not in unit_of_work.session:
        await require_capacity(unit_of_work, MessageSender, group.id, 1)
    byte_size = measure_text(InboundMessage, {"body": delivery.body})
    await require_capacity(unit_of_work, InboundMessage, group.id, 1, byte_size)
    try:
        photo_ids = await _store_photos(unit_of_work, group.id, message_id, attachments)
    except GoneError:
        # A photo is deleted only with its message.
        return

    # Storing a photo commits, which releases the first locks.
    sender, *_ = await lock_senders(unit_of_work, group.id, from_number)
    if await _is_delivered(unit_of_work, group.id, message_id):
        return
    rejected_kinds = [kind for index, _, kind in attachments if index not in photo_ids]
    if sender not in unit_of_work.session:
        await add_row(unit_of_work, sender)
    await add_row(
        unit_of_work,
        InboundMessage(
            id=message_id,
            group_id=group.id,
            sender=sender,
            body=delivery.body or "",
            photo_ids=list(photo_ids.values()),
            rejected_photo_count=len(rejected_kinds),
            rejected_attachment_kinds=list(filter(None, rejected_kinds)),
        ),
    )
    unit_of_work.emit_resource_changed(group.id, *InboundMessage.resource_names)


async def _get_recipient_group(unit_of_work: UnitOfWork, phone_number: str) -> Group:
    group = await unit_of_work.session.scalar(select(Group).filter_by(phone_number=phone_number))
    if group is None:
        raise NotFoundError("Group with toNumber", phone_number)
    return group


async def _is_delivered(unit_of_work: UnitOfWork, group_id: UUID, message_id: UUID) -> bool:
    """Lock message_id, and return whether its message is stored or was deleted."""
    return bool(
        await lock_resource(unit_of_work, InboundMessage, group_id, message_id)
        or await unit_of_work.session.get(DeletedMessage, message_id)
    )


async def _store_photos(
    unit_of_work: UnitOfWork, group_id: UUID, message_id: UUID, attachments: list[Attachment]
) -> dict[int, UUID]:
    """Return the accepted photos' ids by part_index. A retry derives the same ids."""
    target = UploadTarget(group_id, uploader_id=None, accepted_kinds=(MediaKind.PHOTO,))
    photos = [attachment for attachment in attachments if attachment.kind is AttachmentKind.PHOTO]
    photo_ids = {}
    for index, content, _ in photos[:MAX_PHOTO_COUNT]:
        incoming_file = IncomingFile(_stream_content(content), uuid5(message_id, str(index)))
        try:
            photo_ids[index] = (await store_upload(unit_of_work, target, incoming_file)).id
        except (ContentTooLargeError, UnprocessableError, UnsupportedMediaError) as error:
            logger.warning("photo %d of message %s rejected: %s", index, message_id, error.code)
        await unit_of_work.commit()
    return photo_ids


async def _stream_content(content: bytes) -> AsyncIterator[bytes]:
    yield content
