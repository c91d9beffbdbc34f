"""Walks every table of the metadata, so that a new table cannot keep deleted data unnoticed."""

from uuid import uuid4

import pytest

from app.models.base import Base
from app.models.user import User
from tests.accounts.requests import create_invite, create_pairing_code
from tests.guest_uploads.requests import Guest, create_link, get_link_token, upload_guest_photo
from tests.isolation.snapshot import fetch_all_rows, take_group_snapshot
from tests.media.requests import build_album_body, list_item_directories
from tests.messages.requests import (
    ENCODED_PHOTO,
    accept_named_senders_only,
    deliver_message,
    enable_messaging,
    enable_webhook,
)
from tests.privacy.household_content import STORY_NARRATION, STORY_TITLE, create_core_content

RELATIVE_NAME = "Bartholomew"


@pytest.fixture(autouse=True)
async def fill_every_table(
    factory, household, client, build_client, connect_socket, settings, monkeypatch
):
    owner, relative = household.owner, household.relative
    await enable_messaging(factory, household.group_id)
    await factory.update_row(User, relative.id, display_name=RELATIVE_NAME)
    await create_core_content(household, relative)
    socket = await connect_socket(relative.token)
    await socket.call(
        "call:ring", {"callId": str(uuid4()), "calleeId": str(owner.id), "kind": "voice"}
    )
    await create_pairing_code(owner)
    await create_invite(owner)
    await client.post("/auth/code", json={"email": relative.email})
    album_response = await relative.client.put(
        f"/albums/{uuid4()}", json=build_album_body(), headers={"Idempotency-Key": "entry-1"}
    )
    link = await create_link(relative, album_response.json())
    await upload_guest_photo(Guest(build_client(get_link_token(link))))
    enable_webhook(monkeypatch, settings)
    await deliver_message(client, photos=[ENCODED_PHOTO])
    await accept_named_senders_only(relative)


async def test_fixture_fills_every_table(runtime):
    filled_tables = {row["table"] for row in await fetch_all_rows(runtime.engine)}

    assert filled_tables == set(Base.metadata.tables), "Add the table's rows to fill_every_table."


async def test_deleted_group_leaves_only_anonymous_revoked_sessions(household, runtime):
    await household.relative.client.delete("/me")

    await household.owner.client.delete("/me")

    rows = await fetch_all_rows(runtime.engine)
    assert {(row["table"], row.get("user_id")) for row in rows} == {("device_sessions", None)}


async def test_deleted_group_leaves_no_file(household, settings):
    await household.relative.client.delete("/me")

    await household.owner.client.delete("/me")

    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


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
    ]
    rows = await fetch_all_rows(runtime.engine)
    assert [row for row in rows if any(value in repr(row) for value in personal_values)] == []


async def test_deleted_member_leaves_no_profile_photo_story_photo_or_recording(household, settings):
    directory_count = len(list_item_directories(settings))

    await household.relative.client.delete("/me", params={"removeStories": True})

    assert len(list_item_directories(settings)) == directory_count - 3
