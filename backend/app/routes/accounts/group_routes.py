from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.accounts.group import GroupRead
from app.services.accounts.account_read_service import build_group_read

router = APIRouter(tags=["group"])


@router.get("/group")
async def get_group(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> GroupRead:
    return await build_group_read(unit_of_work, member)
