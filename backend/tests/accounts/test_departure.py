"""A member's upload links and invites end with their membership."""

import asyncio

import pytest
from sqlalchemy import text

from app.models.accounts.device_session import RevocationReason
from app.models.accounts.invite import Invite
from app.models.user import Role, User
from app.services.accounts import group_service
from app.unit_of_work import open_unit_of_work
from tests.accounts.requests import (
    accept_invite,
    build_pair_body,
    create_invite,
    create_pairing_code,
    transfer_ownership,
)
from tests.guest_uploads.requests import (
    Guest,
    create_link,
    fetch_pending_ids,
    get_link_token,
    post_guest_photo,
    post_link,
    upload_guest_photo,
)
from tests.media.requests import create_album, fetch_items
from tests.support.responses import get_error
from tests.support.waiting import wait_until

BLOCKED_BACKEND_QUERY = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def remove_member(factory, owner, member):
    return await owner.client.delete(f"/group/members/{member.id}")


async def leave_group(factory, owner, member):
    return await member.client.post("/group/leave", json={})


async def delete_account(factory, owner, member):
    return await member.client.delete("/me")


async def join_group(factory, owner, member):
    await factory.grant_plan(owner.group_id)
    return await accept_invite(member, await create_invite(owner, member.email))


async def join_other_group(factory, owner, member):
    return await join_group(factory, await factory.create_owner(), member)


async def replace_senior(factory, owner, member):
    senior = await factory.create_owner(role=Role.SENIOR)
    body = build_pair_body(await create_pairing_code(owner))
    return await senior.client.post("/group/join", json=body)


FAMILY_DEPARTURES = [remove_member, leave_group, delete_account, join_other_group]


@pytest.fixture
async def invitee(factory):
    return await factory.create_owner()


@pytest.fixture
async def invite(factory, household, invitee):
    """An invite from household.owner, who has since made household.relative the owner."""
    await factory.grant_plan(household.group_id)
    invite = await create_invite(household.owner, invitee.email)
    (await transfer_ownership(household.owner, household.relative)).raise_for_status()
    return invite


@pytest.fixture
def create_guest(build_client):
    async def create_guest_of(creator):
        link = await create_link(creator, await create_album(creator))
        return Guest(build_client(get_link_token(link)))

    return create_guest_of


@pytest.mark.parametrize("end_membership", FAMILY_DEPARTURES)
async def test_departure_revokes_link(factory, household, create_guest, end_membership):
    guest = await create_guest(household.relative)

    (await end_membership(factory, household.owner, household.relative)).raise_for_status()

    assert get_error(await post_guest_photo(guest)) == (403, "link_revoked")


async def test_departure_keeps_links_of_other_members(factory, household, create_guest):
    guest = await create_guest(household.owner)

    await remove_member(factory, household.owner, household.relative)

    assert (await post_guest_photo(guest)).status_code == 204


async def test_departure_leaves_pending_photos_to_owner(factory, household, create_guest):
    media_id = await upload_guest_photo(await create_guest(household.relative))

    await remove_member(factory, household.owner, household.relative)

    assert await fetch_pending_ids(household.owner) == [media_id]


async def test_link_stays_revoked_when_its_creator_returns(factory, household, create_guest):
    guest = await create_guest(household.relative)
    await leave_group(factory, household.owner, household.relative)

    (await join_group(factory, household.owner, household.relative)).raise_for_status()

    assert get_error(await post_guest_photo(guest)) == (403, "link_revoked")


async def test_link_of_sole_member_moves_with_its_album(factory, household, owner, create_guest):
    guest = await create_guest(owner)

    (await join_group(factory, household.owner, owner)).raise_for_status()

    assert (await post_guest_photo(guest)).status_code == 204


@pytest.fixture
def send_during_removal(household, runtime, fetch_rows):
    """Remove household.relative while request waits for the group's lock. Return its response."""

    async def send_request(request):
        async with open_unit_of_work(runtime) as unit_of_work:
            group = await group_service.lock_group(unit_of_work, household.group_id)
            response_task = asyncio.create_task(request)
            await wait_until(lambda: fetch_rows(BLOCKED_BACKEND_QUERY))
            user = await unit_of_work.session.get_one(User, household.relative.id)
            await group_service.remove_member(unit_of_work, group, user, RevocationReason.REMOVED)
        return await response_task

    return send_request


async def test_link_created_during_removal_is_refused(household, send_during_removal):
    album = await create_album(household.relative)

    response = await send_during_removal(post_link(household.relative, album))

    assert get_error(response) == (404, "not_found")


async def test_guest_photo_stored_during_removal_is_refused(
    household, create_guest, send_during_removal
):
    guest = await create_guest(household.relative)

    response = await send_during_removal(post_guest_photo(guest))

    assert get_error(response) == (403, "link_revoked")


@pytest.mark.parametrize("end_membership", FAMILY_DEPARTURES)
async def test_departure_deletes_invite(factory, household, invitee, invite, end_membership):
    (await end_membership(factory, household.relative, household.owner)).raise_for_status()

    assert get_error(await accept_invite(invitee, invite)) == (404, "not_found")


@pytest.mark.parametrize("end_membership", [remove_member, replace_senior])
async def test_departure_of_senior_deletes_invite(factory, invitee, end_membership):
    senior = await factory.create_user()
    profile = {"displayName": "Odette", "language": "fr", "role": "senior"}
    await senior.client.put("/me", json=profile | {"timeZone": "Europe/Paris", "country": "FR"})
    group_id = (await senior.client.get("/group")).json()["id"]
    await factory.grant_plan(group_id)
    relative = await factory.create_member(group_id)
    invite = await create_invite(senior, invitee.email)
    await transfer_ownership(senior, relative)

    (await end_membership(factory, relative, senior)).raise_for_status()

    assert get_error(await accept_invite(invitee, invite)) == (404, "not_found")


async def test_departure_notifies_invitee(factory, household, invitee, invite, connect_socket):
    socket = await connect_socket(invitee.token)

    await remove_member(factory, household.relative, household.owner)

    assert "receivedInvites" in await socket.drain_changed_resources()


async def test_departure_keeps_invites_of_other_members(factory, household, invitee, invite):
    member = await factory.create_member(household.group_id)

    await remove_member(factory, household.relative, member)

    assert (await accept_invite(invitee, invite)).is_success


async def test_invite_renewed_by_new_owner_outlives_first_sender(
    factory, household, invitee, invite
):
    await create_invite(household.relative, invitee.email)

    await remove_member(factory, household.relative, household.owner)

    assert await fetch_items(invitee, "/me/invites") != []


async def test_any_departure_deletes_invite_with_unknown_sender(
    factory, household, invitee, invite
):
    await factory.update_row(Invite, invite["id"], sender_id=None)

    await remove_member(factory, household.relative, household.owner)

    assert await fetch_items(invitee, "/me/invites") == []
