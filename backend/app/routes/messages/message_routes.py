from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.messages.message import MessageList, ReadReceiptWrite
from app.schemas.messages.sender import SenderList, SenderWrite
from app.schemas.page import PageRequest
from app.services.messages import message_service, sender_service

router = APIRouter(tags=["messages"])


@router.get("/messages")
async def list_messages(
    page: Annotated[PageRequest, Query()], unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> MessageList:
    """List the messages of accepted senders, newest first."""
    return await message_service.list_messages(unit_of_work, member.group, page)


@router.delete("/messages/{message_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_message(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, message_id: UUID
) -> None:
    """Delete a message and its photos. The senior cannot."""
    await message_service.delete_message(unit_of_work, member, message_id)


@router.put("/read-receipts/{message_id}", status_code=HTTPStatus.NO_CONTENT)
async def put_read_receipt(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, message_id: UUID, body: ReadReceiptWrite
) -> None:
    """Mark a message as read. Only the senior's first receipt has an effect."""
    await message_service.mark_message_read(unit_of_work, member, message_id, body)


@router.get("/message-senders")
async def list_senders(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> SenderList:
    """List the unknown senders, then the named ones, then the blocked ones."""
    return await sender_service.list_senders(unit_of_work, member.group)


@router.put("/message-senders", status_code=HTTPStatus.NO_CONTENT)
async def put_sender(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: SenderWrite
) -> None:
    """Name or block a number. A sender with no name, block or message is removed."""
    await sender_service.save_sender(unit_of_work, member.group, body)
