from uuid import UUID

from fastapi import APIRouter

from app.models.calendar.notice_card import NoticeCard
from app.routes.dependencies import BaseVersion, CurrentMember, CurrentUnitOfWork, IdempotencyKey
from app.schemas.calendar.notice_card import NoticeCardList, NoticeCardRead, NoticeCardWrite
from app.services.resource_service import (
    ResourceWrite,
    delete_resource,
    get_resource,
    put_resource,
    select_resources,
)

router = APIRouter(prefix="/notice-cards", tags=["calendar"])


@router.get("")
async def list_notice_cards(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> NoticeCardList:
    query = select_resources(NoticeCard, member.group.id).order_by(
        NoticeCard.order, NoticeCard.label.collate("C"), NoticeCard.id
    )
    notice_cards = await unit_of_work.session.scalars(query)
    return NoticeCardList(
        items=[NoticeCardRead.model_validate(notice_card) for notice_card in notice_cards]
    )


@router.get("/{notice_card_id}")
async def get_notice_card(
    notice_card_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> NoticeCardRead:
    notice_card = await get_resource(unit_of_work, NoticeCard, member.group.id, notice_card_id)
    return NoticeCardRead.model_validate(notice_card)


@router.put("/{notice_card_id}")
async def put_notice_card(
    notice_card_id: UUID,
    body: NoticeCardWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> NoticeCardRead:
    write = ResourceWrite(notice_card_id, body, idempotency_key)
    notice_card = await put_resource(unit_of_work, NoticeCard, member.group.id, write)
    return NoticeCardRead.model_validate(notice_card)


@router.delete("/{notice_card_id}", status_code=204)
async def delete_notice_card(
    notice_card_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await delete_resource(unit_of_work, NoticeCard, member.group.id, notice_card_id, base_version)
