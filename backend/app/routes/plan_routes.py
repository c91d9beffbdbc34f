from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.accounts.group import GroupRead, PurchaseRequest
from app.services.accounts.account_read_service import build_group_read
from app.services.plans import plan_service

router = APIRouter(tags=["plans"])


@router.post("/group/purchases")
async def redeem_receipt(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: PurchaseRequest
) -> GroupRead:
    """Apply the receipt of a new or a restored purchase."""
    await plan_service.redeem_receipt(unit_of_work, member, body.receipt)
    return await build_group_read(unit_of_work, member)
