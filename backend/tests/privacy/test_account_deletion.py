from sqlalchemy import select

from app.models.user import User
from tests.accounts.requests import fetch_group
from tests.media.requests import post_upload
from tests.support.responses import get_error
from tests.support.waiting import wait_until


async def test_user_who_has_not_enrolled_can_delete_account(factory, fetch_rows):
    user = await factory.create_user()

    await user.client.delete("/me")

    assert await fetch_rows(select(User)) == []


async def test_paired_device_cannot_delete_account(household):
    assert get_error(await household.senior.client.delete("/me")) == (
        403,
        "paired_device_forbidden",
    )


async def test_owner_with_other_family_must_transfer_ownership(household):
    response = await household.owner.client.delete("/me")

    assert get_error(response) == (422, "ownership_transfer_required")
    assert len((await fetch_group(household.senior))["members"]) == 3


async def test_group_deletion_revokes_every_device(household, connect_socket, second_server_url):
    await household.relative.client.delete("/me")
    accounts = [household.owner, household.senior]
    sockets = [await connect_socket(account.token, second_server_url) for account in accounts]

    await household.owner.client.delete("/me")

    await wait_until(lambda: not any(socket.is_connected for socket in sockets))
    for account in accounts:
        assert get_error(await account.client.get("/me")) == (401, "session_revoked")


async def test_senior_with_email_keeps_account_and_photo(factory, household, client):
    await factory.update_row(User, household.senior.id, email="odette@example.com")
    await post_upload(household.senior, "/me/photo")
    await household.relative.client.delete("/me")

    await household.owner.client.delete("/me")

    [senior] = (await fetch_group(await factory.create_session(household.senior)))["members"]
    assert (await client.get(senior["photo"]["displayUrl"])).status_code == 200


async def test_members_refetch_group_after_deletion(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await household.relative.client.delete("/me")

    assert "group" in await socket.drain_changed_resources()
