"""Sign-in with an e-mailed code."""

import math
from datetime import timedelta

from sqlalchemy import delete, select

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import TooManyRequestsError, UnprocessableError
from app.keyed_hash import compute_keyed_hash, is_accepted, list_accepted_hashes
from app.models.accounts.sign_in_code import SignInCode
from app.models.user import Language, User
from app.services.accounts.code_service import generate_numeric_code
from app.services.accounts.sign_up_service import require_sign_up_allowed, sign_up
from app.services.mail_service import render_email, send_email
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILED_ATTEMPT_COUNT = 5

CODES_PER_EMAIL = RateLimit("sign-in-codes-per-email", "20/hour")
CODES_PER_CLIENT = RateLimit("sign-in-codes-per-client", "1000/hour")
VERIFICATIONS_PER_CLIENT = RateLimit("sign-in-verifications-per-client", "2000/hour")


async def send_sign_in_code(
    unit_of_work: UnitOfWork, email: str, language: Language | None, client_address: str
) -> None:
    """E-mail a code that replaces the previous one. language defaults to the user's own."""
    await CODES_PER_CLIENT.count_attempt(unit_of_work, client_address)
    await CODES_PER_EMAIL.count_attempt(unit_of_work, email)
    _reject_during_lockout(await unit_of_work.session.get(SignInCode, email))
    user = await find_user_by_email(unit_of_work, email)
    if user is None:
        await require_sign_up_allowed(unit_of_work, email)
    language = language or (user.language if user else Language.EN)
    # A slow SMTP server must not hold a database connection.
    await unit_of_work.commit()

    # Sending before storing keeps the previous code valid when the delivery fails.
    code = generate_numeric_code()
    variables = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    await send_email(unit_of_work, email, **render_email("sign_in_code", language, variables))

    sign_in_code = await _lock_sign_in_code(unit_of_work, email) or SignInCode(email=email)
    sign_in_code.code_hash = compute_keyed_hash(unit_of_work.settings, f"sign-in:{email}", code)
    sign_in_code.language = language
    sign_in_code.expires_at = get_current_time() + CODE_LIFETIME
    unit_of_work.session.add(sign_in_code)


async def verify_sign_in_code(
    unit_of_work: UnitOfWork, email: str, code: str, client_address: str
) -> User:
    """Consume the code and return its user, who is created on the first sign-in."""
    await VERIFICATIONS_PER_CLIENT.count_attempt(unit_of_work, client_address)
    sign_in_code = await _lock_sign_in_code(unit_of_work, email)
    _reject_during_lockout(sign_in_code)
    mismatch_error = UnprocessableError(
        "invalid_code", "code does not match the code sent to email"
    )
    if sign_in_code is None:
        raise mismatch_error
    if sign_in_code.expires_at <= get_current_time():
        raise UnprocessableError("code_expired", f"code is older than {CODE_LIFETIME}")
    code_hashes = list_accepted_hashes(unit_of_work.settings, f"sign-in:{email}", code)
    if not is_accepted(sign_in_code.code_hash, code_hashes):
        _count_failed_attempt(sign_in_code)
        # Raising rolls the transaction back, and the attempt has to count.
        await unit_of_work.commit()
        raise mismatch_error

    await unit_of_work.session.delete(sign_in_code)
    user = await find_user_by_email(unit_of_work, email)
    return user or await sign_up(unit_of_work, email, sign_in_code.language, client_address)


async def unlock_sign_in(unit_of_work: UnitOfWork, email: str) -> bool:
    """Reset the failed attempts and the limit on codes. Return whether either blocked email."""
    was_blocked = await is_sign_in_blocked(unit_of_work, email)
    if sign_in_code := await _lock_sign_in_code(unit_of_work, email):
        sign_in_code.failed_attempt_count = 0
        sign_in_code.locked_until = None
    await CODES_PER_EMAIL.clear_attempts(unit_of_work, email)
    return was_blocked


async def is_sign_in_blocked(unit_of_work: UnitOfWork, email: str) -> bool:
    try:
        _reject_during_lockout(await unit_of_work.session.get(SignInCode, email))
        await CODES_PER_EMAIL.require_remaining_attempt(unit_of_work, email)
    except TooManyRequestsError:
        return True
    return False


async def find_user_by_email(unit_of_work: UnitOfWork, email: str) -> User | None:
    return (await unit_of_work.session.scalars(select(User).filter_by(email=email))).one_or_none()


async def purge_sign_in_codes(unit_of_work: UnitOfWork) -> None:
    # A lockout starts before its code expires, so it has ended by this cutoff.
    cutoff = get_current_time() - LOCKOUT_DURATION
    await unit_of_work.session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))


async def _lock_sign_in_code(unit_of_work: UnitOfWork, email: str) -> SignInCode | None:
    await acquire_lock(unit_of_work.session, f"sign-in:{email}")
    return await unit_of_work.session.get(SignInCode, email, populate_existing=True)


def _reject_during_lockout(sign_in_code: SignInCode | None) -> None:
    now = get_current_time()
    if sign_in_code and sign_in_code.locked_until and sign_in_code.locked_until > now:
        raise TooManyRequestsError(
            "sign_in_locked",
            f"sign-in is locked after {MAX_FAILED_ATTEMPT_COUNT} failed attempts",
            retry_after_sec=math.ceil((sign_in_code.locked_until - now).total_seconds()),
        )


def _count_failed_attempt(sign_in_code: SignInCode) -> None:
    sign_in_code.failed_attempt_count += 1
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        sign_in_code.failed_attempt_count = 0
        sign_in_code.locked_until = get_current_time() + LOCKOUT_DURATION
