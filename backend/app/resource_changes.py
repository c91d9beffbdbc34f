"""Turns the changes of one transaction into revision counters and resource:changed events."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.models.user import User

CHANGE_EVENT_NAME = "resource:changed"

# Every transaction locks its counters in this order, so two of them cannot deadlock here.
RAISE_REVISIONS = text("""
    INSERT INTO resource_revisions AS stored (group_id, resource_name, revision, previous_revision)
    SELECT group_id, resource_name, :min_revision, 0
    FROM unnest(CAST(:group_ids AS uuid[]), CAST(:names AS text[])) AS keys(group_id, resource_name)
    ORDER BY group_id, resource_name
    ON CONFLICT (group_id, resource_name) DO UPDATE
    SET previous_revision = stored.revision,
        revision = greatest(stored.revision + 1, excluded.revision)
    RETURNING group_id, resource_name, revision, previous_revision
""")


class ResourceKey(NamedTuple):
    group_id: UUID
    resource_name: str


@dataclass(frozen=True)
class ResourceChange:
    """Without row_id any row can have changed, and without user_ids every member is affected."""

    row_id: UUID | None = None
    user_ids: frozenset[UUID] | None = None

    def merge(self, other: "ResourceChange") -> "ResourceChange":
        return ResourceChange(
            self.row_id if self.row_id == other.row_id else None,
            self.user_ids | other.user_ids if self.user_ids and other.user_ids else None,
        )


class ChangeEvent(NamedTuple):
    user_ids: list[UUID]
    payload: dict[str, object]


def convert_to_revision(time: datetime) -> int:
    return int(time.timestamp() * 1000)


async def raise_revisions(
    session: AsyncSession, changes: dict[ResourceKey, ResourceChange]
) -> list[ChangeEvent]:
    """Raise the counters of changes, and return their events in the same order.

    Commit next: a transaction that holds a counter must wait for no other lock.
    """
    await session.flush()
    # Recipients come from the database and not from a group room, so a socket never has to
    # change rooms when its user changes groups.
    query = select(User.id, User.group_id).where(
        User.group_id.in_({key.group_id for key in changes})
    )
    member_ids: dict[UUID | None, list[UUID]] = {}
    for user_id, group_id in await session.execute(query):
        member_ids.setdefault(group_id, []).append(user_id)

    # A group without members has been deleted, and must get no new counter.
    keys = [key for key in changes if key.group_id in member_ids]
    parameters = {
        "group_ids": [key.group_id for key in keys],
        "names": [key.resource_name for key in keys],
        "min_revision": convert_to_revision(get_current_time()),
    }
    rows = await session.execute(RAISE_REVISIONS, parameters)
    counters = {ResourceKey(row.group_id, row.resource_name): row for row in rows}

    events = []
    for key in keys:
        change = changes[key]
        payload = {
            "resource": key.resource_name,
            "revision": counters[key].revision,
            "previousRevision": counters[key].previous_revision,
        }
        if change.row_id is not None:
            payload["rowId"] = change.row_id
        events.append(ChangeEvent(list(change.user_ids or member_ids[key.group_id]), payload))
    return events
