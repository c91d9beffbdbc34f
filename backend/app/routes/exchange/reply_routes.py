"""The replies and delivery reports of the senior's device, and story receipts."""

from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork, RowIdFilter
from app.schemas.exchange.receipt import DeliveryWrite, StoryReceiptList
from app.schemas.exchange.reply import ReplyRead, ReplyWrite
from app.services.exchange import receipt_service, reply_service

router = APIRouter(tags=["exchange"])


@router.put("/replies/{reply_id}")
async def put_reply(
    reply_id: UUID, body: ReplyWrite, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> ReplyRead:
    reply = await reply_service.put_reply(unit_of_work, member, reply_id, body)
    return ReplyRead.model_validate(reply)


@router.put("/deliveries/{delivery_id}", status_code=204)
async def put_delivery(
    delivery_id: UUID, body: DeliveryWrite, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    """Mark stories and notes as delivered. delivery_id only names the write in the outbox."""
    await receipt_service.record_delivery(unit_of_work, member, body)


@router.get("/story-receipts")
async def list_story_receipts(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, story_id: RowIdFilter = None
) -> StoryReceiptList:
    receipts = await receipt_service.list_story_receipts(unit_of_work, member.group.id, story_id)
    return StoryReceiptList(items=receipts)
