"""The revision counters of a whole group. app/resource_changes.py increments them."""

from datetime import datetime, time
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select

from app.clock import get_current_time
from app.models.base import Base, GroupContent
from app.models.exchange.activity_entry import TODAY_RESOURCE_NAME
from app.models.group import Group
from app.models.resource_revision import ResourceRevision
from app.resource_changes import convert_to_revision
from app.runtime import Runtime
from app.unit_of_work import UnitOfWork, open_unit_of_work

# The resources that depend on the members, apart from those of the GroupContent models.
MEMBER_RESOURCE_NAMES = ("me", "group", "calls", "notifications", "seniorDevice", "sentInvites")
# Built once, because every connected device runs it every five minutes.
SELECT_REVISIONS = (
    select(ResourceRevision.resource_name, ResourceRevision.revision)
    .where(ResourceRevision.group_id == bindparam("group_id"))
    .order_by(ResourceRevision.resource_name)
)


async def get_revisions(unit_of_work: UnitOfWork, group: Group) -> dict[str, int]:
    """A resource that has never changed is absent."""
    rows = await unit_of_work.session.execute(SELECT_REVISIONS, {"group_id": group.id})
    revisions = {row.resource_name: row.revision for row in rows}
    for resource_name, changed_at in _list_unwritten_changes(group):
        revisions[resource_name] = max(
            revisions.get(resource_name, 0), convert_to_revision(changed_at)
        )
    return revisions


def announce_membership_change(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Any row can name a member, and what a member sees depends on the group's owner and senior."""
    unit_of_work.emit_resource_changed(group_id, *MEMBER_RESOURCE_NAMES)
    for mapper in Base.registry.mappers:
        if issubclass(model := mapper.class_, GroupContent):
            unit_of_work.emit_resource_changed(group_id, *model.resource_names)


def delete_revisions(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    """Delete the counters of a deleted group after the commit, when no other lock is held."""
    unit_of_work.run_after_commit(partial(_delete_counters, unit_of_work.runtime, group_id))


def _list_unwritten_changes(group: Group) -> list[tuple[str, datetime]]:
    """Return the past times at which a resource changed although none of its rows was written."""
    now = get_current_time()
    time_zone = ZoneInfo(group.time_zone)
    day_start = datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)
    changes = [
        # A member who moves to a new group finds another value there, and so learns of the move.
        ("me", group.created_at),
        ("group", group.plan_expires_at),
        ("group", group.plan_grace_ends_at),
        ("stats", day_start),
        (TODAY_RESOURCE_NAME, day_start),
    ]
    return [(name, changed_at) for name, changed_at in changes if changed_at and changed_at <= now]


async def _delete_counters(runtime: Runtime, group_id: UUID) -> None:
    async with open_unit_of_work(runtime) as unit_of_work:
        await unit_of_work.session.execute(delete(ResourceRevision).filter_by(group_id=group_id))
