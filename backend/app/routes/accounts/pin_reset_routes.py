from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.accounts.pin_reset import PinResetRequest
from app.services.accounts import pin_reset_service

router = APIRouter(tags=["pin-reset"])


@router.post("/pin-reset/code", status_code=204)
async def send_pin_reset_code(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> None:
    await pin_reset_service.send_pin_reset_code(unit_of_work, member)


@router.post("/pin-reset/verify", status_code=204)
async def verify_pin_reset_code(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: PinResetRequest
) -> None:
    await pin_reset_service.verify_pin_reset_code(unit_of_work, member, body.code)
