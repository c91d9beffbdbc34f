from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from app.models.base import Base


@dataclass
class GroupSnapshot:
    row_ids: set[UUID]
    rows: list[str]


async def fetch_all_rows(engine):
    async with engine.connect() as connection:
        return [
            {"table": table.name, **row}
            for table in Base.metadata.tables.values()
            for row in (await connection.execute(select(table))).mappings()
        ]


def references_any(row, row_ids):
    return any(isinstance(value, UUID) and value in row_ids for value in row.values())


def is_invite_counter(row):
    """Another group increments this counter when it invites a member, whose device must refetch."""
    return row["table"] == "resource_revisions" and row["resource_name"] == "receivedInvites"


async def take_group_snapshot(engine, group_id):
    """Collect the group's row and every row that references it, directly or not.

    A row of another group enters the snapshot as soon as it references one of these.
    """
    all_rows = [row for row in await fetch_all_rows(engine) if not is_invite_counter(row)]
    row_ids = {group_id}
    while True:
        rows = [row for row in all_rows if references_any(row, row_ids)]
        found_ids = {row["id"] for row in rows if isinstance(row.get("id"), UUID)}
        if found_ids <= row_ids:
            return GroupSnapshot(row_ids, sorted(map(repr, rows)))
        row_ids |= found_ids
