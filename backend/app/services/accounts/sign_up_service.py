"""Creates the account of a new e-mail address, when the operator allows it."""

from sqlalchemy import exists, select

from app.clock import get_current_time
from app.errors import ForbiddenError
from app.models.accounts.invite import Invite
from app.models.user import Language, User
from app.services.limits.storage_limit_service import assign_storage_pool
from app.unit_of_work import UnitOfWork


async def sign_up(
    unit_of_work: UnitOfWork, email: str, language: Language, client_address: str
) -> User:
    await require_sign_up_allowed(unit_of_work, email)
    pool_id = await assign_storage_pool(unit_of_work, client_address)
    user = User(email=email, language=language, storage_pool_id=pool_id)
    unit_of_work.session.add(user)
    await unit_of_work.session.flush()
    return user


async def require_sign_up_allowed(unit_of_work: UnitOfWork, email: str) -> None:
    allowlist = unit_of_work.settings.sign_up_allowlist
    domain = email.rpartition("@")[2]
    if allowlist is None or email in allowlist or f"@{domain}" in allowlist:
        return
    is_invited = exists().where(Invite.email == email, Invite.expires_at > get_current_time())
    if not await unit_of_work.session.scalar(select(is_invited)):
        raise ForbiddenError(
            "sign_up_restricted", "email has no invite and is not in SIGN_UP_ALLOWLIST"
        )
