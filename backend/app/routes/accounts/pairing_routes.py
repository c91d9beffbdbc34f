from fastapi import APIRouter

from app.routes.dependencies import ClientAddress, CurrentMember, CurrentUnitOfWork
from app.schemas.accounts.auth import SessionRead
from app.schemas.accounts.pairing import (
    PairingCodeRead,
    PairingCodeRequest,
    PairingPreviewRead,
    PairingPreviewRequest,
    PairRequest,
)
from app.services.accounts import pairing_service, redemption_service

router = APIRouter(tags=["pairing"])


@router.post("/group/pairing-codes")
async def create_pairing_code(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: PairingCodeRequest
) -> PairingCodeRead:
    return await pairing_service.create_pairing_code(unit_of_work, member, body)


@router.post("/auth/pair/preview")
async def preview_pairing(
    unit_of_work: CurrentUnitOfWork, client_address: ClientAddress, body: PairingPreviewRequest
) -> PairingPreviewRead:
    """Name the group that a code belongs to, without consuming the code."""
    return await redemption_service.preview_pairing_code(unit_of_work, body, client_address)


@router.post("/auth/pair")
async def pair_device(
    unit_of_work: CurrentUnitOfWork, client_address: ClientAddress, body: PairRequest
) -> SessionRead:
    """Sign this device in as the group's senior, and revoke the senior's other devices."""
    return await redemption_service.redeem_pairing_code(unit_of_work, body, client_address)


@router.post("/group/join")
async def pair_signed_in_senior(
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    client_address: ClientAddress,
    body: PairRequest,
) -> SessionRead:
    """Pair a senior who signed in by e-mail. The calling device keeps its session."""
    return await redemption_service.redeem_pairing_code_in_session(
        unit_of_work, member, body, client_address
    )


@router.delete("/group/senior-device", status_code=204)
async def unpair_senior_device(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> None:
    await pairing_service.unpair_senior_device(unit_of_work, member)
