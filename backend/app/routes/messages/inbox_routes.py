from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.messages.inbox import InboxRead, InboxWrite
from app.services.messages import inbox_service

router = APIRouter(prefix="/group", tags=["messages"])


@router.get("/inbox")
async def get_inbox(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> InboxRead:
    return await inbox_service.build_inbox_read(unit_of_work, member.group)


@router.put("/inbox")
async def put_inbox(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: InboxWrite
) -> InboxRead:
    await inbox_service.save_inbox(unit_of_work, member, body)
    return await inbox_service.build_inbox_read(unit_of_work, member.group)


@router.post("/phone-number")
async def assign_phone_number(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> InboxRead:
    """Give the group a number of its country, unless it has one."""
    await inbox_service.assign_phone_number(unit_of_work, member)
    return await inbox_service.build_inbox_read(unit_of_work, member.group)
