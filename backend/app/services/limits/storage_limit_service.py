"""Limits the media of one group, and of the groups that signed up from one client address."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select

from app.errors import ContentTooLargeError
from app.models.group import HAS_ACTIVE_PLAN, Group
from app.models.media.media_item import MediaItem
from app.models.user import User
from app.unit_of_work import UnitOfWork

# IP addresses are reassigned, so a sign-up after this duration starts a new pool.
POOL_OPEN_DURATION = timedelta(days=7)


async def assign_storage_pool(unit_of_work: UnitOfWork, client_address: str) -> UUID:
    """Return the pool of a new user. Only Redis holds client_address, while its pool is open."""
    key = unit_of_work.settings.build_redis_key("storage-pool", client_address)
    pipeline = unit_of_work.redis.pipeline()
    pipeline.set(key, uuid4().hex, ex=POOL_OPEN_DURATION, nx=True)
    pipeline.get(key)
    _, pool_id = await pipeline.execute()
    return UUID(pool_id)


async def require_storage(unit_of_work: UnitOfWork, group_id: UUID, added_byte_size: int) -> None:
    """Raise 413 unless added_byte_size fits in the group's quota and in its pool's."""
    await require_group_storage(unit_of_work, group_id, added_byte_size)
    groups_without_plan = (
        select(Group.id).join(User, User.id == Group.owner_id).where(~HAS_ACTIVE_PLAN)
    )
    pool_id = await unit_of_work.session.scalar(
        groups_without_plan.with_only_columns(User.storage_pool_id).where(Group.id == group_id)
    )
    if pool_id is None:
        return
    # No lock, so that groups never wait for each other. Parallel uploads can each pass the limit.
    is_in_pool = MediaItem.group_id.in_(groups_without_plan.where(User.storage_pool_id == pool_id))
    byte_size = await _sum_stored_bytes(unit_of_work, is_in_pool) + added_byte_size
    settings = unit_of_work.settings
    limit = max(settings.client_storage_limit_bytes, settings.group_storage_limit_bytes)
    if byte_size > limit:
        raise ContentTooLargeError(
            "client_storage_exceeded",
            f"{byte_size} bytes exceed CLIENT_STORAGE_LIMIT_BYTES {limit}",
            limit=limit,
        )


async def require_group_storage(
    unit_of_work: UnitOfWork, group_id: UUID, added_byte_size: int, limit_factor: int = 1
) -> None:
    used_byte_size = await _sum_stored_bytes(unit_of_work, MediaItem.group_id == group_id)
    byte_size = used_byte_size + added_byte_size
    limit = unit_of_work.settings.group_storage_limit_bytes * limit_factor
    if byte_size > limit:
        raise ContentTooLargeError(
            "storage_quota_exceeded",
            f"{byte_size} bytes exceed the limit of {limit}, set by GROUP_STORAGE_LIMIT_BYTES",
            limit=limit,
        )


async def _sum_stored_bytes(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> int:
    query = select(func.sum(MediaItem.stored_byte_size)).where(
        condition, MediaItem.deleted_at.is_(None)
    )
    return int(await unit_of_work.session.scalar(query) or 0)
