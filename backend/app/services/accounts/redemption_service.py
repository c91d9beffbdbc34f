"""Exchanges a single-use code for a session, so that a lost response can be asked for again.

A session stores the hash of its code together with the deviceKey that came with it. The same two
values get that session again. Without that deviceKey, the code is used up.
"""

from collections.abc import Awaitable, Callable

from sqlalchemy import select

from app.database import acquire_lock
from app.errors import UnprocessableError
from app.keyed_hash import list_accepted_hashes
from app.models.accounts.device_session import DeviceSession
from app.models.group import Group
from app.models.user import User
from app.schemas.accounts.auth import CodeRedemption, SessionRead, VerifyCodeRequest
from app.schemas.accounts.pairing import PairingPreviewRead, PairingPreviewRequest, PairRequest
from app.services.accounts import pairing_service, sign_in_service
from app.services.accounts.access_service import Member
from app.services.accounts.account_read_service import build_session_read
from app.services.accounts.session_service import start_session
from app.services.accounts.token_service import encode_token
from app.unit_of_work import UnitOfWork

PAIRING_SCOPE = "pairing"


async def redeem_sign_in_code(
    unit_of_work: UnitOfWork, request: VerifyCodeRequest, client_address: str
) -> SessionRead:
    async def consume_code() -> User:
        user = await sign_in_service.verify_sign_in_code(
            unit_of_work, request.email, request.code, client_address
        )
        await pairing_service.pair_returning_senior(unit_of_work, user)
        return user

    redemption_hashes = _hash_redemption(unit_of_work, request.email, request)
    return await _start_session_once(unit_of_work, redemption_hashes, consume_code)


async def redeem_pairing_code(
    unit_of_work: UnitOfWork, request: PairRequest, client_address: str
) -> SessionRead:
    return await _start_session_once(
        unit_of_work,
        _hash_redemption(unit_of_work, PAIRING_SCOPE, request),
        lambda: pairing_service.pair_device(unit_of_work, request, client_address),
    )


async def redeem_pairing_code_in_session(
    unit_of_work: UnitOfWork, member: Member, request: PairRequest, client_address: str
) -> SessionRead:
    redemption_hashes = _hash_redemption(unit_of_work, PAIRING_SCOPE, request)
    device_session = await _find_redeemed_session(unit_of_work, redemption_hashes)
    if device_session is None:
        await pairing_service.pair_signed_in_senior(unit_of_work, member, request, client_address)
        device_session = await unit_of_work.session.get_one(DeviceSession, member.session_id)
        device_session.redemption_hash = next(iter(redemption_hashes), None)
    return await _read_session(unit_of_work, device_session)


async def preview_pairing_code(
    unit_of_work: UnitOfWork, request: PairingPreviewRequest, client_address: str
) -> PairingPreviewRead:
    redemption_hashes = _hash_redemption(unit_of_work, PAIRING_SCOPE, request)
    if device_session := await _find_redeemed_session(unit_of_work, redemption_hashes):
        senior = await unit_of_work.session.get_one(User, device_session.user_id)
        group_id, senior_name = senior.group_id, senior.display_name
    else:
        code = await pairing_service.get_valid_code(unit_of_work, request.code, client_address)
        group_id, senior_name = code.group_id, code.senior_name
    if request.expected_group_id not in (None, group_id):
        raise UnprocessableError("code_of_other_group", "code is not of expectedGroupId")
    owner_name = await unit_of_work.session.scalar(
        select(User.display_name).join(Group, Group.owner_id == User.id).where(Group.id == group_id)
    )
    return PairingPreviewRead(owner_name=owner_name, senior_name=senior_name)


def _hash_redemption(unit_of_work: UnitOfWork, scope: str, request: CodeRedemption) -> list[str]:
    """Return a hash for each accepted key, or none without a deviceKey. The first is stored."""
    if request.device_key is None:
        return []
    text = f"{scope}:{request.code}:{request.device_key}"
    return list_accepted_hashes(unit_of_work.settings, "redemption", text)


async def _find_redeemed_session(
    unit_of_work: UnitOfWork, redemption_hashes: list[str]
) -> DeviceSession | None:
    if not redemption_hashes:
        return None
    # A retry can arrive while the first request is still running.
    await acquire_lock(unit_of_work.session, f"redemption:{min(redemption_hashes)}")
    query = select(DeviceSession).where(
        DeviceSession.redemption_hash.in_(redemption_hashes), DeviceSession.revoked_at.is_(None)
    )
    return (await unit_of_work.session.scalars(query)).first()


async def _start_session_once(
    unit_of_work: UnitOfWork,
    redemption_hashes: list[str],
    consume_code: Callable[[], Awaitable[User]],
) -> SessionRead:
    if device_session := await _find_redeemed_session(unit_of_work, redemption_hashes):
        return await _read_session(unit_of_work, device_session)
    user = await consume_code()
    token = await start_session(unit_of_work, user.id, next(iter(redemption_hashes), None))
    return build_session_read(unit_of_work, user, token)


async def _read_session(unit_of_work: UnitOfWork, device_session: DeviceSession) -> SessionRead:
    await unit_of_work.session.flush()
    user = await unit_of_work.session.get_one(User, device_session.user_id, populate_existing=True)
    token = encode_token(unit_of_work.settings, user.id, device_session.id)
    return build_session_read(unit_of_work, user, token)
