import asyncio

import pytest
from sqlalchemy import text

from app.services.accounts.group_service import lock_group
from app.unit_of_work import open_unit_of_work
from tests.accounts.requests import (
    build_pair_body,
    build_pairing_code_body,
    create_pairing_code,
    fetch_group,
    transfer_ownership,
)
from tests.media.requests import fetch_items
from tests.stories.requests import create_story
from tests.support.responses import get_error
from tests.support.waiting import wait_until

BLOCKED_CONNECTION_QUERY = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def remove_member(account, member):
    return await account.client.delete(f"/group/members/{member.id}")


async def test_removal_revokes_token(household):
    await remove_member(household.owner, household.relative)

    assert get_error(await household.relative.client.get("/me")) == (401, "session_revoked")


async def test_removal_disconnects_socket(household, connect_socket):
    socket = await connect_socket(household.relative.token)

    await remove_member(household.owner, household.relative)

    await wait_until(lambda: not socket.is_connected)
    assert ("session:revoked", {"reason": "removed"}) in socket.events


async def test_removed_member_gets_new_empty_group(factory, household):
    await create_story(household.relative)

    await remove_member(household.owner, household.relative)

    relative = await factory.create_session(household.relative)
    assert (await fetch_group(relative))["ownerId"] == str(relative.id)
    assert await fetch_items(relative, "/stories") == []


async def test_only_owner_removes_member(household):
    response = await remove_member(household.relative, household.senior)

    assert get_error(response) == (403, "owner_required")


async def test_owner_cannot_be_removed(household):
    response = await remove_member(household.owner, household.owner)

    assert get_error(response) == (422, "ownership_transfer_required")


async def test_member_who_leaves_stays_signed_in_to_free_group(factory, household):
    await factory.grant_plan(household.group_id)

    await household.relative.client.post("/group/leave", json={})

    group = await fetch_group(household.relative)
    assert (group["ownerId"], group["plan"]) == (str(household.relative.id), "none")


@pytest.mark.parametrize(
    ("member_name", "expected_error"),
    [("owner", (422, "ownership_transfer_required")), ("senior", (403, "paired_device_forbidden"))],
)
async def test_owner_and_paired_senior_cannot_leave(household, member_name, expected_error):
    response = await getattr(household, member_name).client.post("/group/leave", json={})

    assert get_error(response) == expected_error


async def test_ownership_passes_to_family_member(household):
    await transfer_ownership(household.owner, household.relative)

    assert (await fetch_group(household.owner))["ownerId"] == str(household.relative.id)


async def test_ownership_cannot_pass_to_senior(household):
    response = await transfer_ownership(household.owner, household.senior)

    assert get_error(response) == (422, "family_required")


async def test_member_cannot_take_ownership(household):
    response = await transfer_ownership(household.relative, household.relative)

    assert get_error(response) == (403, "owner_required")


async def test_transfer_cancels_pairing_codes(household, client):
    code = await create_pairing_code(household.owner)

    await transfer_ownership(household.owner, household.relative)

    response = await client.post("/auth/pair", json=build_pair_body(code))
    assert get_error(response) == (422, "invalid_code")


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/group/pairing-codes"), ("DELETE", "/group/senior-device")]
)
async def test_pairing_request_during_transfer_is_refused(
    household, runtime, fetch_rows, method, path
):
    async with open_unit_of_work(runtime) as transfer:
        group = await lock_group(transfer, household.group_id)
        request_task = asyncio.create_task(
            household.owner.client.request(method, path, json=build_pairing_code_body())
        )
        await wait_until(lambda: fetch_rows(BLOCKED_CONNECTION_QUERY))
        group.owner_id = household.relative.id

    assert get_error(await request_task) == (403, "owner_required")
