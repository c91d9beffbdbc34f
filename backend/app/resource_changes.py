"""Turns the changes of one transaction into revision counters and resource:changed events."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time

CHANGE_EVENT_NAME = "resource:changed"

# Every transaction locks its counters in this order, so two of them cannot deadlock here.
# A group without members has been deleted, and must get no new counter.
# Recipients come from the database and not from a group room, so a socket never has to change rooms
# when its user changes groups.
INCREMENT_REVISIONS = text("""
    INSERT INTO resource_revisions AS stored (group_id, resource_name, revision, previous_revision)
    SELECT group_id, resource_name, :min_revision, 0
    FROM unnest(CAST(:group_ids AS uuid[]), CAST(:names AS text[])) AS keys(group_id, resource_name)
    WHERE EXISTS (SELECT FROM users WHERE users.group_id = keys.group_id)
    ORDER BY group_id, resource_name
    ON CONFLICT (group_id, resource_name) DO UPDATE
    SET previous_revision = stored.revision,
        revision = greatest(stored.revision + 1, excluded.revision)
    RETURNING group_id, resource_name, revision, previous_revision,
        ARRAY(SELECT id FROM users WHERE users.group_id = stored.group_id) AS member_ids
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


async def increment_revisions(
    session: AsyncSession, changes: dict[ResourceKey, ResourceChange]
) -> list[ChangeEvent]:
    """Increment the counters of changes, and return their events in the same order.

    Commit next: a transaction that holds a counter must wait for no other lock.
    """
    await session.flush()
    parameters = {
        "group_ids": [key.group_id for key in changes],
        "names": [key.resource_name for key in changes],
        "min_revision": convert_to_revision(get_current_time()),
    }
    rows = await session.execute(INCREMENT_REVISIONS, parameters)
    counters = {ResourceKey(row.group_id, row.resource_name): row for row in rows}

    events = []
    for key, change in changes.items():
        if key not in counters:
            continue
        payload = {
            "resource": key.resource_name,
            "revision": counters[key].revision,
            "previousRevision": counters[key].previous_revision,
        }
        if change.row_id is not None:
            payload["rowId"] = change.row_id
        events.append(ChangeEvent(list(change.user_ids or counters[key].member_ids), payload))
    return events
