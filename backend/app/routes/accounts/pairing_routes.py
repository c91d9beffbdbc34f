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
from app.services.accounts import pairing_service, session_service
from app.services.accounts.account_read_service import build_session_read
from app.services.accounts.token_service import encode_token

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
    return await pairing_service.preview_pairing(unit_of_work, body.code, client_address)


@router.post("/auth/pair")
async def pair_device(
    unit_of_work: CurrentUnitOfWork, client_address: ClientAddress, body: PairRequest
) -> SessionRead:
    """Sign this device in as the group's senior, and revoke the senior's other devices."""
    senior = await pairing_service.pair_device(unit_of_work, body, client_address)
    token = await session_service.start_session(unit_of_work, senior.id)
    return build_session_read(unit_of_work, senior, token)


@router.post("/group/join")
async def pair_signed_in_senior(
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    client_address: ClientAddress,
    body: PairRequest,
) -> SessionRead:
    """Pair a senior who signed in by e-mail. The calling device keeps its session."""
    await pairing_service.pair_signed_in_senior(unit_of_work, member, body, client_address)
    token = encode_token(unit_of_work.settings, member.user.id, member.session_id)
    return build_session_read(unit_of_work, member.user, token)


@router.delete("/group/senior-device", status_code=204)
async def unpair_senior_device(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> None:
    await pairing_service.unpair_senior_device(unit_of_work, member)
