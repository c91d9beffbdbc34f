from functools import partial

import pytest

from app.services.accounts.sign_in_service import CODES_PER_EMAIL, MAX_FAILED_ATTEMPT_COUNT
from app.unit_of_work import open_unit_of_work
from tests.accounts.requests import fetch_group
from tests.exchange.requests import fetch_note, put_delivery, save_note
from tests.media.requests import fetch_items, list_item_directories
from tests.stories.requests import create_story
from tests.support.responses import get_error

REVOKED = (401, "session_revoked")


async def lock_sign_in(client, email):
    await client.post("/auth/code", json={"email": email})
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await client.post("/auth/verify", json={"email": email, "code": "0"})


async def fetch_members(account):
    return {member["id"]: member for member in (await fetch_group(account))["members"]}


@pytest.mark.parametrize("command", ["show-account", "revoke-sessions", "delete-account"])
async def test_unknown_account_is_named(run_cli, command):
    result = await run_cli(command, "nobody@example.com")

    assert (result.exit_code, "nobody@example.com" in result.output) == (2, True)


async def test_show_account_gives_the_lock_and_the_id_of_a_senior(run_cli, household, client):
    await lock_sign_in(client, household.relative.email)

    result = await run_cli("show-account", f" {household.relative.email.upper()}")

    assert "Sign-in: locked" in result.output
    assert f"Member: {household.senior.id}, 'Odette', senior, paired" in result.output


async def test_show_account_reports_an_unenrolled_user(run_cli, factory):
    result = await run_cli("show-account", (await factory.create_user()).email)

    assert (result.exit_code, "not enrolled" in result.output) == (0, True)


async def test_unlock_keeps_the_pending_code_valid(run_cli, owner, client, smtp_sink):
    await lock_sign_in(client, owner.email)

    await run_cli("unlock-sign-in", owner.email)

    body = {"email": owner.email, "code": smtp_sink.get_latest_code(owner.email)}
    assert (await client.post("/auth/verify", json=body)).status_code == 200


async def test_unlocked_address_can_request_codes_again(run_cli, owner, client, runtime):
    async with open_unit_of_work(runtime) as unit_of_work:
        await CODES_PER_EMAIL.try_count_attempts(
            unit_of_work, owner.email, CODES_PER_EMAIL.rate.amount
        )

    result = await run_cli("unlock-sign-in", owner.email)

    assert "is unlocked" in result.output
    assert (await client.post("/auth/code", json={"email": owner.email})).status_code == 204


async def test_revoke_sessions_ends_only_that_accounts_access(run_cli, household, connect_socket):
    socket = await connect_socket(household.relative.token)

    await run_cli("revoke-sessions", household.relative.email)

    assert await socket.wait_for_event("session:revoked") == {"reason": "revoked_by_operator"}
    assert get_error(await household.relative.client.get("/me")) == REVOKED
    assert (await household.owner.client.get("/me")).status_code == 200


async def test_revoking_a_paired_senior_clears_is_paired(run_cli, household):
    await run_cli("revoke-sessions", str(household.senior.id), input="y\n")

    assert not (await fetch_members(household.owner))[str(household.senior.id)]["isPaired"]


async def test_revoking_a_paired_senior_resets_its_deliveries(run_cli, household):
    note = await save_note(household.owner)
    await put_delivery(household.senior, noteIds=[note["id"]])

    await run_cli("revoke-sessions", str(household.senior.id), "--yes")

    assert (await fetch_note(household.owner, note))["deliveredAt"] is None


async def test_revoking_a_paired_senior_invalidates_the_device_status(
    run_cli, household, connect_socket
):
    socket = await connect_socket(household.owner.token)

    await run_cli("revoke-sessions", str(household.senior.id), "--yes")

    assert await socket.drain_changed_resources() == {"group", "seniorDevice", "activityToday"}


@pytest.mark.parametrize("command", ["revoke-sessions", "delete-account"])
async def test_declined_command_leaves_the_senior_signed_in(run_cli, household, command):
    result = await run_cli(command, str(household.senior.id), input="n\n")

    assert (result.exit_code, (await household.senior.client.get("/me")).status_code) == (1, 200)


async def test_deleting_a_sole_owner_erases_the_groups_files(run_cli, owner, task_queue, settings):
    await create_story(owner)

    await run_cli("delete-account", owner.email, "--yes")
    await task_queue.run_queued_tasks()

    assert get_error(await owner.client.get("/me")) == REVOKED
    assert list_item_directories(settings) == []


async def test_deleting_an_owner_with_family_needs_a_new_owner(run_cli, household):
    delete_owner = partial(run_cli, "delete-account", household.owner.email, "--yes")

    refusal = await delete_owner()
    await delete_owner("--new-owner", household.relative.email)

    assert (refusal.exit_code, "--new-owner" in refusal.output) == (1, True)
    assert (await fetch_group(household.relative))["ownerId"] == str(household.relative.id)
    assert get_error(await household.owner.client.get("/me")) == REVOKED


async def test_paired_senior_is_deleted_by_id(run_cli, household):
    await run_cli("delete-account", str(household.senior.id), "--yes")

    assert str(household.senior.id) not in await fetch_members(household.owner)


@pytest.mark.parametrize(("options", "story_count"), [([], 1), (["--remove-stories"], 0)])
async def test_delete_account_removes_stories_only_with_remove_stories(
    run_cli, household, options, story_count
):
    await create_story(household.relative)

    await run_cli("delete-account", household.relative.email, "--yes", *options)

    assert len(await fetch_items(household.owner, "/stories")) == story_count
