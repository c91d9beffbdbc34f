"""Walks every table of the metadata, so that a new table cannot keep deleted data unnoticed."""

import pytest

from app.models.base import Base
from tests.accounts.requests import create_invite
from tests.exchange.requests import NOTE_TEXT
from tests.isolation.snapshot import fetch_all_rows, take_group_snapshot
from tests.media.requests import list_item_directories
from tests.privacy.household_content import STORY_NARRATION, STORY_TITLE, create_core_content
from tests.support.filled_database import RELATIVE_NAME

pytestmark = pytest.mark.usefixtures("filled_database")


async def test_fixture_fills_every_table(runtime):
    filled_tables = {row["table"] for row in await fetch_all_rows(runtime.engine)}

    assert filled_tables == set(Base.metadata.tables), "Add the table's rows to fill_every_table."


async def test_deleted_group_leaves_only_anonymous_rows(household, runtime, task_queue):
    await household.relative.client.delete("/me")

    await household.owner.client.delete("/me")
    await task_queue.run_task("erase_deleted_files")

    rows = await fetch_all_rows(runtime.engine)
    assert {row["table"] for row in rows} == {"deployments", "device_sessions", "withheld_numbers"}
    assert {row.get(name) for row in rows for name in ("user_id", "group_id")} == {None}


async def test_deleted_group_leaves_no_file(household, settings, task_queue):
    await household.relative.client.delete("/me")

    await household.owner.client.delete("/me")
    await task_queue.run_queued_tasks()

    file_names = [path.name for path in settings.media_directory.rglob("*") if path.is_file()]
    assert file_names == ["deployment-id"]


async def test_deleted_group_leaves_other_group_unchanged(factory, household, runtime):
    other_household = await factory.create_household()
    await create_core_content(other_household, other_household.owner)
    snapshot = await take_group_snapshot(runtime.engine, other_household.group_id)

    for account in (household.relative, household.owner):
        (await account.client.delete("/me", params={"removeStories": True})).raise_for_status()

    assert await take_group_snapshot(runtime.engine, other_household.group_id) == snapshot


async def test_no_table_holds_anything_of_deleted_member(factory, household, owner, runtime):
    relative = household.relative
    await factory.grant_plan(owner.group_id)
    await create_invite(owner, relative.email)

    await relative.client.delete("/me", params={"removeStories": True})

    personal_values = [
        str(relative.id),
        relative.email,
        RELATIVE_NAME,
        STORY_TITLE,
        STORY_NARRATION,
        NOTE_TEXT,
    ]
    rows = await fetch_all_rows(runtime.engine)
    assert [row for row in rows if any(value in repr(row) for value in personal_values)] == []


async def test_deleted_member_leaves_no_profile_photo_story_photo_or_recordings(
    household, settings
):
    directory_count = len(list_item_directories(settings))

    await household.relative.client.delete("/me", params={"removeStories": True})

    assert len(list_item_directories(settings)) == directory_count - 4
