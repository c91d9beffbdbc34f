"""Release 1.1.0 kept a departed member's links, and did not record who sent an invite."""

import asyncio
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import asyncpg
import pytest
from alembic import command

from app.clock import get_current_time
from tests.support import databases

GROUP_ID, FOUNDER_ID, LATER_MEMBER_ID = uuid4(), uuid4(), uuid4()

# The founder has made one link and one invite.
ROW_INSERTIONS = f"""
    INSERT INTO users (id, language, is_paired, created_at) VALUES
        ('{FOUNDER_ID}', 'en', false, '2026-01-01'),
        ('{LATER_MEMBER_ID}', 'en', false, '2026-03-01');
    INSERT INTO groups (id, owner_id, plan, country, time_zone, created_at)
        VALUES ('{GROUP_ID}', '{FOUNDER_ID}', 'share', 'CA', 'America/Toronto', '2026-02-01');
    UPDATE users SET group_id = '{GROUP_ID}';
    INSERT INTO albums (id, group_id, title, source, updated_at)
        VALUES (gen_random_uuid(), '{GROUP_ID}', 'Summer', 'group', now());
    INSERT INTO upload_links (
        id, group_id, album_id, creator_id, expires_at, is_revoked, photo_count, stored_byte_size
    ) SELECT id, group_id, id, '{FOUNDER_ID}', now() + '7 days', false, 0, 0 FROM albums;
    INSERT INTO invites (id, group_id, email, expires_at)
        VALUES (gen_random_uuid(), '{GROUP_ID}', 'lea@example.com', now() + '7 days');
"""
TRANSFER = f"UPDATE groups SET owner_id = '{LATER_MEMBER_ID}';"
REMOVAL = f"UPDATE users SET group_id = NULL WHERE id = '{FOUNDER_ID}';"
ACCOUNT_DELETION = f"DELETE FROM users WHERE id = '{FOUNDER_ID}';"


@pytest.fixture
async def run_upgrade_after():
    """Run statements on a database of revision 0010, upgrade it and return its link and invite."""
    name = await databases.create_database()
    config = databases.build_alembic_config(name)
    await asyncio.to_thread(command.upgrade, config, "0010")
    connection = await asyncpg.connect(databases.build_database_url(name))

    async def execute_and_upgrade(*statements):
        await connection.execute("".join([ROW_INSERTIONS, *statements]))
        await asyncio.to_thread(command.upgrade, config, "heads")
        row = await connection.fetchrow(
            "SELECT is_revoked, sender_id, invites.expires_at FROM upload_links, invites"
        )
        is_expired = row["expires_at"] < get_current_time() + timedelta(days=1)
        return SimpleNamespace(**row, is_expired=is_expired)

    yield execute_and_upgrade
    await connection.close()
    await databases.drop_database(name)


async def test_link_and_invite_of_owner_stay(run_upgrade_after):
    result = await run_upgrade_after()

    assert (result.is_revoked, result.is_expired, result.sender_id) == (False, False, FOUNDER_ID)


async def test_invite_from_before_or_after_transfer_has_unknown_sender(run_upgrade_after):
    result = await run_upgrade_after(TRANSFER)

    assert (result.is_expired, result.sender_id) == (False, None)


@pytest.mark.parametrize("departure", [REMOVAL, ACCOUNT_DELETION], ids=["removal", "deletion"])
async def test_link_and_invite_of_departed_owner_end(run_upgrade_after, departure):
    result = await run_upgrade_after(TRANSFER, departure)

    assert (result.is_revoked, result.is_expired) == (True, True)
