"""Ending a user's other sessions, and the reason that a revoked device is given."""

from tests.accounts.requests import pair_new_device
from tests.support.responses import get_error
from tests.support.waiting import wait_until


async def fetch_revocation_reason(account):
    response = await account.client.get("/me")
    assert get_error(response) == (401, "session_revoked")
    return response.json()["reason"]


async def test_signing_out_other_devices_revokes_them(factory, owner):
    lost_phone = await factory.create_session(owner)

    await owner.client.post("/auth/sign-out-others")

    assert await fetch_revocation_reason(lost_phone) == "signed_out_remotely"


async def test_signing_out_other_devices_disconnects_their_sockets(factory, owner, connect_socket):
    socket = await connect_socket((await factory.create_session(owner)).token)

    await owner.client.post("/auth/sign-out-others")

    await wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session:revoked", {"reason": "signed_out_remotely"})]


async def test_signing_out_other_devices_keeps_sessions_of_caller_and_other_members(household):
    (await household.owner.client.post("/auth/sign-out-others")).raise_for_status()

    for account in (household.owner, household.relative, household.senior):
        assert (await account.client.get("/me")).status_code == 200


async def test_paired_device_cannot_sign_out_other_devices(household):
    response = await household.senior.client.post("/auth/sign-out-others")

    assert get_error(response) == (403, "paired_device_forbidden")


async def test_removal_gives_reason_removed(household):
    for member in (household.relative, household.senior):
        await household.owner.client.delete(f"/group/members/{member.id}")

        assert await fetch_revocation_reason(member) == "removed"


async def test_unpairing_gives_reason_unpaired(household):
    await household.owner.client.delete("/group/senior-device")

    assert await fetch_revocation_reason(household.senior) == "unpaired"


async def test_replacement_gives_reason_replaced(build_client, household):
    await pair_new_device(build_client, household.owner)

    assert await fetch_revocation_reason(household.senior) == "replaced"


async def test_group_deletion_gives_reason_group_deleted(build_client, owner):
    device = await pair_new_device(build_client, owner)

    await owner.client.delete("/me")

    assert await fetch_revocation_reason(device) == "group_deleted"


async def test_account_deletion_gives_reason_account_deleted(factory, owner):
    other_phone = await factory.create_session(owner)

    await owner.client.delete("/me")

    assert await fetch_revocation_reason(other_phone) == "account_deleted"
