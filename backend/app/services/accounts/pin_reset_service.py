"""The code that lets a device replace its forgotten PIN. The server never sees a PIN."""

from datetime import timedelta

from app.errors import UnprocessableError
from app.keyed_hash import list_accepted_hashes
from app.models.user import User
from app.services.accounts.access_service import Member
from app.services.accounts.code_service import generate_numeric_code
from app.services.mail_service import render_email, send_email
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

# Longer than a sign-in code's, because the owner has to pass it on.
CODE_LIFETIME = timedelta(minutes=30)
CODE_PURPOSE = "pin-reset"

CODES_PER_USER = RateLimit("pin-reset-codes-per-user", "5/hour")
ATTEMPTS_PER_USER = RateLimit("pin-reset-attempts-per-user", "5 per 15 minutes")


async def send_pin_reset_code(unit_of_work: UnitOfWork, member: Member) -> None:
    """E-mail the group's owner a code that works only for the calling device session."""
    await CODES_PER_USER.count_attempt(unit_of_work, member.user.id)
    owner = await unit_of_work.session.get_one(User, member.group.owner_id)
    if owner.email is None:
        raise UnprocessableError("invalid_email", f"owner {owner.id} has no email")
    # A slow SMTP server must not hold a database connection.
    await unit_of_work.commit()

    code = generate_numeric_code()
    variables = {
        "code": code,
        "name": member.user.display_name,
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
    }
    content = render_email("pin_reset_code", owner.language, variables)
    current_key, *_ = _list_keys(unit_of_work, member, code)
    await unit_of_work.redis.set(current_key, 1, ex=CODE_LIFETIME)
    await send_email(unit_of_work, owner.email, **content)


async def verify_pin_reset_code(unit_of_work: UnitOfWork, member: Member, code: str) -> None:
    """Consume code, or raise 422 when it is wrong, used or expired."""
    await ATTEMPTS_PER_USER.count_attempt(unit_of_work, member.user.id)
    if not await unit_of_work.redis.delete(*_list_keys(unit_of_work, member, code)):
        raise UnprocessableError("invalid_code", "code does not match a current PIN reset code")


def _list_keys(unit_of_work: UnitOfWork, member: Member, code: str) -> list[str]:
    settings = unit_of_work.settings
    return [
        settings.build_redis_key(CODE_PURPOSE, member.session_id, code_hash)
        for code_hash in list_accepted_hashes(settings, CODE_PURPOSE, code)
    ]
