"""Finds the sessions and upload links that depend on PREVIOUS_SECRET_KEY during a rotation."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from app.clock import get_current_time
from app.keyed_hash import compute_key_id
from app.models.accounts.device_session import DeviceSession
from app.models.group import Group
from app.models.media.upload_link import UploadLink
from app.models.senior_device import SeniorDevice
from app.models.user import Role, User
from app.services.accounts.token_service import TOKEN_LIFETIME
from app.unit_of_work import UnitOfWork


class SeniorSession(NamedTuple):
    user_id: UUID
    owner_email: str | None
    last_seen_at: datetime | None


class KeyUsage(NamedTuple):
    senior_sessions: list[SeniorSession]
    family_session_count: int
    upload_link_count: int


async def find_key_usage(unit_of_work: UnitOfWork, key: str) -> KeyUsage:
    """Find what key signed. A row from 1.1.0 has no key id, and is included."""
    session, now, key_id = unit_of_work.session, get_current_time(), compute_key_id(key)
    session_query = (
        select(User.id)
        .join_from(User, DeviceSession, DeviceSession.user_id == User.id)
        .where(
            DeviceSession.revoked_at.is_(None),
            func.coalesce(DeviceSession.token_key_id, key_id) == key_id,
            func.coalesce(DeviceSession.token_issued_at, now) > now - TOKEN_LIFETIME,
        )
    )
    owner = aliased(User)
    senior_rows = await session.execute(
        session_query.add_columns(owner.email, SeniorDevice.last_seen_at)
        .join_from(User, Group, Group.id == User.group_id)
        .join_from(Group, owner, owner.id == Group.owner_id)
        .outerjoin(
            SeniorDevice, (SeniorDevice.user_id == User.id) & (SeniorDevice.group_id == Group.id)
        )
        .where(User.role == Role.SENIOR)
        .order_by(SeniorDevice.last_seen_at.desc().nulls_last())
    )
    family_query = session_query.where(User.role.is_distinct_from(Role.SENIOR))
    link_query = select(func.count()).where(
        ~UploadLink.is_revoked,
        UploadLink.expires_at > now,
        func.coalesce(UploadLink.key_id, key_id) == key_id,
    )
    return KeyUsage(
        [SeniorSession(*row) for row in senior_rows],
        await session.scalar(select(func.count()).select_from(family_query.subquery())) or 0,
        await session.scalar(link_query) or 0,
    )
