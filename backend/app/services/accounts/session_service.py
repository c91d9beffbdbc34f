"""Device sessions: creation, authentication and revocation."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select, update

from app.clock import get_current_time
from app.errors import UnauthorizedError
from app.models.accounts.device_session import DeviceSession
from app.models.group import Group
from app.models.user import User
from app.services.accounts.access_service import Identity
from app.services.accounts.token_service import encode_token
from app.unit_of_work import UnitOfWork


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


async def start_session(unit_of_work: UnitOfWork, user_id: UUID) -> str:
    """Create a device session and return its first token."""
    device_session = DeviceSession(user_id=user_id)
    unit_of_work.session.add(device_session)
    await unit_of_work.session.flush()
    return encode_token(unit_of_work.settings, user_id, device_session.id)


async def load_identity(unit_of_work: UnitOfWork, session_id: UUID) -> Identity:
    result = await unit_of_work.session.execute(
        select(DeviceSession.revoked_at, User, Group)
        .select_from(DeviceSession)
        .outerjoin(User, User.id == DeviceSession.user_id)
        .outerjoin(Group, Group.id == User.group_id)
        .where(DeviceSession.id == session_id)
    )
    row = result.one_or_none()
    # session_revoked makes a device erase its data, so it is never the answer for a session that
    # is merely unknown, as after the restore of an older backup.
    if row is None:
        raise UnauthorizedError("invalid_token", f"session {session_id} does not exist")
    revoked_at, user, group = row
    if revoked_at is not None or user is None:
        raise UnauthorizedError("session_revoked", f"session {session_id} was revoked")
    return Identity(user, group, session_id)


async def revoke_session(unit_of_work: UnitOfWork, session_id: UUID) -> None:
    await _revoke_sessions(unit_of_work, DeviceSession.id == session_id)


async def revoke_user_sessions(
    unit_of_work: UnitOfWork, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    """End HTTP and socket access for the sessions of user_id."""
    await _revoke_sessions(
        unit_of_work, DeviceSession.user_id == user_id, DeviceSession.id != except_session_id
    )


async def disconnect_revoked_sessions(unit_of_work: UnitOfWork, session_ids: list[UUID]) -> None:
    """Disconnect the sockets of each session in session_ids that is revoked."""
    query = select(DeviceSession.id).where(
        DeviceSession.id == any_(literal(session_ids, ARRAY(Uuid))),
        DeviceSession.revoked_at.is_not(None),
    )
    _disconnect_sessions(unit_of_work, await unit_of_work.session.scalars(query))


async def _revoke_sessions(unit_of_work: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    session_ids = await unit_of_work.session.scalars(
        update(DeviceSession)
        .where(*conditions, DeviceSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(DeviceSession.id)
    )
    _disconnect_sessions(unit_of_work, session_ids)


def _disconnect_sessions(unit_of_work: UnitOfWork, session_ids: Iterable[UUID]) -> None:
    socket_manager = unit_of_work.runtime.socket_manager
    for room in map(get_session_room, session_ids):
        unit_of_work.emit_to_room(room, "session:revoked", {})
        unit_of_work.run_after_commit(partial(socket_manager.disconnect_room, room))
