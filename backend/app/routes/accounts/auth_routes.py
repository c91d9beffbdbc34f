from fastapi import APIRouter

from app.models.accounts.device_session import RevocationReason
from app.routes.dependencies import ClientAddress, CurrentIdentity, CurrentUnitOfWork
from app.schemas.accounts.auth import SessionRead, SignInCodeRequest, TokenRead, VerifyCodeRequest
from app.services.accounts import redemption_service, session_service, sign_in_service
from app.services.accounts.access_service import forbid_paired_device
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
    return await redemption_service.redeem_sign_in_code(unit_of_work, body, client_address)


@router.post("/renew")
async def renew_token(unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity) -> TokenRead:
    """Issue another token for the same session. The previous token stays valid."""
    token = encode_token(unit_of_work.settings, identity.user.id, identity.session_id)
    return TokenRead(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity) -> None:
    forbid_paired_device(identity.user)
    await session_service.revoke_session(unit_of_work, identity.session_id)


@router.post("/sign-out-others", status_code=204)
async def sign_out_other_devices(
    unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity
) -> None:
    forbid_paired_device(identity.user)
    await session_service.revoke_user_sessions(
        unit_of_work,
        identity.user.id,
        RevocationReason.SIGNED_OUT_REMOTELY,
        except_session_id=identity.session_id,
    )
