"""Keeps a freed number from other groups, because senders keep using it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from app.clock import get_current_time
from app.models.group import Group
from app.models.messages.withheld_number import WithheldNumber
from app.unit_of_work import UnitOfWork

WITHHOLDING_PERIOD = timedelta(days=180)


async def free_phone_number(unit_of_work: UnitOfWork, group: Group) -> None:
    """Clear and withhold the number of group, if it has one. The caller holds lock_group."""
    if group.phone_number is None:
        return
    expires_at = get_current_time() + WITHHOLDING_PERIOD
    await unit_of_work.session.merge(
        WithheldNumber(phone_number=group.phone_number, group_id=group.id, expires_at=expires_at)
    )
    group.phone_number = None
    await unit_of_work.session.flush()


async def move_withheld_numbers(
    unit_of_work: UnitOfWork, source_group_id: UUID, target_group_id: UUID
) -> None:
    await unit_of_work.session.execute(
        update(WithheldNumber).filter_by(group_id=source_group_id).values(group_id=target_group_id)
    )


async def list_previous_numbers(unit_of_work: UnitOfWork, group_id: UUID) -> set[str]:
    query = select(WithheldNumber.phone_number).filter_by(group_id=group_id)
    return set(await unit_of_work.session.scalars(query))


async def list_unavailable_numbers(unit_of_work: UnitOfWork, group_id: UUID) -> set[str]:
    """List the numbers that are assigned, or withheld from group_id."""
    assigned_query = select(Group.phone_number).where(Group.phone_number.is_not(None))
    withheld_query = select(WithheldNumber.phone_number).where(
        WithheldNumber.group_id.is_distinct_from(group_id),
        WithheldNumber.expires_at > get_current_time(),
    )
    # One statement has one snapshot, so a number that is being freed is in either table.
    return set(await unit_of_work.session.scalars(assigned_query.union(withheld_query)))


async def purge_withheld_numbers(unit_of_work: UnitOfWork) -> None:
    await unit_of_work.session.execute(
        delete(WithheldNumber).where(WithheldNumber.expires_at <= get_current_time())
    )
