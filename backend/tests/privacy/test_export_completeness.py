"""Walks every table of the metadata, so that the export cannot leave out a new table unnoticed."""

import re

from app.models.base import Base
from app.models.group import Group
from app.services.privacy.export_snapshot import load_export_snapshot
from app.unit_of_work import open_unit_of_work

UNEXPORTED_TABLES = {
    # They grant access.
    "device_sessions",
    "invites",
    "pairing_codes",
    "sign_in_codes",
    "upload_links",
    # They record the app's use or a setting, and hold nothing that the family wrote.
    "activity_entries",
    "calls",
    "follow_ups",
    "inboxes",
    "notifications",
    "play_logs",
    "routine_misses",
    "senior_devices",
    "story_reactions",
    "story_receipts",
    "story_views",
    # They are the server's own state.
    "deleted_messages",
    "deployments",
    "idempotency_records",
    "pending_emails",
    "pending_erasures",
    "resource_revisions",
    "withheld_numbers",
}


async def test_every_table_is_exported_or_listed_as_unexported(
    filled_database, household, runtime, record_queries
):
    async with open_unit_of_work(runtime) as unit_of_work:
        with record_queries() as statements:
            group = await unit_of_work.session.get_one(Group, household.group_id)
            await load_export_snapshot(unit_of_work, group)

    read_tables = set(re.findall(r"(?:FROM|JOIN) (\w+)", " ".join(statements)))
    assert Base.metadata.tables.keys() - read_tables == UNEXPORTED_TABLES, (
        "Read the table in load_export_snapshot, or list it in UNEXPORTED_TABLES with the reason."
    )
