from fastapi import APIRouter

from app.routes.dependencies import ClientAddress, CurrentIdentity, CurrentUnitOfWork
from app.schemas.accounts.auth import SessionRead, SignInCodeRequest, TokenRead, VerifyCodeRequest
from app.services.accounts import session_service, sign_in_service
from app.services.accounts.access_service import forbid_paired_device
from app.services.accounts.account_read_service import build_session_read
from app.services.accounts.token_service import encode_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def send_sign_in_code(
    unit_of_work: CurrentUnitOfWork, client_address: ClientAddress, body: SignInCodeRequest
) -> None:
    await sign_in_service.send_sign_in_code(unit_of_work, body.email, body.language, client_address)


@router.post("/verify")
async def verify_sign_in_code(
    unit_of_work: CurrentUnitOfWork, client_address: ClientAddress, body: VerifyCodeRequest
) -> SessionRead:
    user = await sign_in_service.verify_sign_in_code(
        unit_of_work, body.email, body.code, client_address
    )
    token = await session_service.start_session(unit_of_work, user.id)
    return build_session_read(unit_of_work, user, token)


@router.post("/renew")
async def renew_token(unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity) -> TokenRead:
    """Issue another token for the same session. The previous token stays valid."""
    token = encode_token(unit_of_work.settings, identity.user.id, identity.session_id)
    return TokenRead(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity) -> None:
    forbid_paired_device(identity.user)
    await session_service.revoke_session(unit_of_work, identity.session_id)
