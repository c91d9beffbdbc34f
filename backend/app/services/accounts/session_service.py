"""Device sessions: creation, authentication and revocation."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    bindparam,
    delete,
    func,
    select,
    update,
)

from app.clock import get_current_time
from app.errors import UnauthorizedError
from app.models.accounts.device_session import DeviceSession, RevocationReason
from app.models.group import Group
from app.models.user import User
from app.runtime import Runtime
from app.services.accounts.access_service import Identity
from app.services.accounts.token_service import (
    TOKEN_LIFETIME,
    TokenClaims,
    decode_token,
    encode_token,
)
from app.services.query_conditions import build_any_condition
from app.unit_of_work import UnitOfWork, open_unit_of_work

# Built once, because every request runs it.
SELECT_IDENTITY = (
    select(DeviceSession.revoked_at, DeviceSession.revocation_reason, User, Group)
    .add_columns(DeviceSession.token_key_id, DeviceSession.token_issued_at)
    .select_from(DeviceSession)
    .outerjoin(User, User.id == DeviceSession.user_id)
    .outerjoin(Group, Group.id == User.group_id)
    .where(DeviceSession.id == bindparam("session_id"))
)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


async def start_session(
    unit_of_work: UnitOfWork, user_id: UUID, redemption_hash: str | None = None
) -> str:
    """Create a device session and return its first token."""
    token = encode_token(unit_of_work.settings, user_id, uuid4())
    claims = decode_token(unit_of_work.settings, token)
    unit_of_work.session.add(
        DeviceSession(
            id=claims.session_id,
            user_id=user_id,
            redemption_hash=redemption_hash,
            token_key_id=claims.key_id,
            token_issued_at=claims.issued_at,
        )
    )
    await unit_of_work.session.flush()
    return token


async def load_identity(
    unit_of_work: UnitOfWork, session_id: UUID, claims: TokenClaims | None = None
) -> Identity:
    """claims, those of the request's token, are recorded when the device has changed tokens."""
    result = await unit_of_work.session.execute(SELECT_IDENTITY, {"session_id": session_id})
    row = result.one_or_none()
    # session_revoked makes a device erase its data, so it is never the answer for a session that
    # is merely unknown, as after the restore of an older backup.
    if row is None:
        raise UnauthorizedError("invalid_token", f"session {session_id} does not exist")
    revoked_at, reason, user, group, key_id, issued_at = row
    if revoked_at is not None or user is None:
        raise UnauthorizedError(
            "session_revoked", f"session {session_id} was revoked", reason=reason
        )
    if claims is not None and (claims.key_id, claims.issued_at) != (key_id, issued_at):
        unit_of_work.run_after_commit(partial(_record_token, unit_of_work.runtime, claims))
    return Identity(user, group, session_id)


async def revoke_session(unit_of_work: UnitOfWork, session_id: UUID) -> None:
    await _revoke_sessions(
        unit_of_work, RevocationReason.SIGNED_OUT, DeviceSession.id == session_id
    )


async def revoke_user_sessions(
    unit_of_work: UnitOfWork,
    user_id: UUID,
    reason: RevocationReason,
    except_session_id: UUID | None = None,
) -> None:
    """End HTTP and socket access for the sessions of user_id."""
    await _revoke_sessions(
        unit_of_work,
        reason,
        DeviceSession.user_id == user_id,
        DeviceSession.id != except_session_id,
    )


async def disconnect_revoked_sessions(unit_of_work: UnitOfWork, session_ids: list[UUID]) -> None:
    """Disconnect the sockets of each session in session_ids that is revoked."""
    query = select(DeviceSession).where(
        build_any_condition(DeviceSession.id, session_ids),
        DeviceSession.revoked_at.is_not(None),
    )
    _disconnect_sessions(unit_of_work, await unit_of_work.session.scalars(query))


async def purge_device_sessions(unit_of_work: UnitOfWork) -> None:
    """Delete the sessions whose tokens have all expired."""
    # The last token that a device sent can have been renewed until it expired.
    cutoff = get_current_time() - 2 * TOKEN_LIFETIME
    last_used_at = func.coalesce(DeviceSession.revoked_at, DeviceSession.token_issued_at)
    await unit_of_work.session.execute(delete(DeviceSession).where(last_used_at < cutoff))


async def _record_token(runtime: Runtime, claims: TokenClaims) -> None:
    # In the request's transaction, the row's lock could deadlock with a revocation.
    async with open_unit_of_work(runtime) as unit_of_work:
        await unit_of_work.session.execute(
            update(DeviceSession)
            .filter_by(id=claims.session_id)
            .values(token_key_id=claims.key_id, token_issued_at=claims.issued_at)
        )


async def _revoke_sessions(
    unit_of_work: UnitOfWork, reason: RevocationReason, *conditions: ColumnElement[bool]
) -> None:
    device_sessions = await unit_of_work.session.scalars(
        update(DeviceSession)
        .where(*conditions, DeviceSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time(), revocation_reason=reason)
        .returning(DeviceSession)
    )
    _disconnect_sessions(unit_of_work, device_sessions)


def _disconnect_sessions(
    unit_of_work: UnitOfWork, device_sessions: Iterable[DeviceSession]
) -> None:
    socket_manager = unit_of_work.runtime.socket_manager
    for device_session in device_sessions:
        room = get_session_room(device_session.id)
        payload = {"reason": device_session.revocation_reason}
        unit_of_work.emit_to_room(room, "session:revoked", payload)
        unit_of_work.run_after_commit(partial(socket_manager.disconnect_room, room))
