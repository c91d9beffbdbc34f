import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.group import Group
from app.models.user import Role
from tests.accounts.requests import (
    accept_invite,
    build_profile_body,
    create_invite,
    fetch_group,
    transfer_ownership,
)
from tests.media.requests import fetch_items
from tests.stories.requests import create_story
from tests.support.responses import get_error


@pytest.fixture
async def invitee(factory):
    return await factory.create_owner(display_name="Léa")


@pytest.fixture
async def invite(inviter, invitee):
    return await create_invite(inviter, invitee.email)


async def test_received_invite_names_owner(inviter, invitee, invite):
    assert await fetch_items(invitee, "/me/invites") == [
        {"id": invite["id"], "ownerName": "Claire", "ownerEmail": inviter.email}
    ]


async def test_accepting_joins_group(inviter, invitee, invite):
    assert (await accept_invite(invitee, invite)).json()["groupId"] == str(inviter.group_id)


async def test_stories_of_sole_member_move_to_new_group(inviter, invitee, invite):
    story = await create_story(invitee)

    await accept_invite(invitee, invite)

    assert [summary["id"] for summary in await fetch_items(inviter, "/stories")] == [story["id"]]


async def test_other_address_cannot_accept(owner, invite):
    assert get_error(await accept_invite(owner, invite)) == (404, "not_found")


async def test_invite_works_once(invitee, invite):
    await accept_invite(invitee, invite)
    await invitee.client.post("/group/leave", json={})

    assert get_error(await accept_invite(invitee, invite)) == (404, "not_found")


async def test_invite_expires_after_seven_days(clock, invitee, invite):
    clock.shift(timedelta(days=7))

    assert get_error(await accept_invite(invitee, invite)) == (422, "invite_expired")


async def test_expired_invite_is_not_listed(clock, invitee, invite):
    clock.shift(timedelta(days=7))

    assert await fetch_items(invitee, "/me/invites") == []


async def test_revoked_invite_cannot_be_accepted(inviter, invitee, invite):
    await inviter.client.delete(f"/group/invites/{invite['id']}")

    assert get_error(await accept_invite(invitee, invite)) == (404, "not_found")


async def test_declining_removes_invite(inviter, invitee, invite):
    await invitee.client.delete(f"/me/invites/{invite['id']}")

    assert await fetch_items(inviter, "/group/invites") == []


async def test_senior_cannot_accept(factory, inviter):
    senior = await factory.create_owner(role=Role.SENIOR)

    response = await accept_invite(senior, await create_invite(inviter, senior.email))

    assert get_error(response) == (403, "family_required")


async def test_owner_with_members_cannot_accept(factory, invitee, invite):
    await factory.create_member(invitee.group_id)

    assert get_error(await accept_invite(invitee, invite)) == (422, "ownership_transfer_required")


async def test_refused_invite_can_be_accepted_after_transfer(factory, invitee, invite):
    relative = await factory.create_member(invitee.group_id)
    await accept_invite(invitee, invite)

    await transfer_ownership(invitee, relative)

    assert (await accept_invite(invitee, invite)).status_code == 200


async def test_member_of_another_group_leaves_stories_there(factory, inviter, owner):
    relative = await factory.create_member(owner.group_id)
    await create_story(relative)

    (await accept_invite(relative, await create_invite(inviter, relative.email))).raise_for_status()

    assert len(await fetch_items(owner, "/stories")) == 1
    assert await fetch_items(relative, "/stories") == []


async def test_owners_who_accept_each_other_in_parallel_share_one_group(factory, owner, invitee):
    for account in (owner, invitee):
        await factory.grant_plan(account.group_id)
    first_invite = await create_invite(owner, invitee.email)
    second_invite = await create_invite(invitee, owner.email)

    responses = await asyncio.gather(
        accept_invite(invitee, first_invite), accept_invite(owner, second_invite)
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert len((await fetch_group(owner))["members"]) == 2


async def test_enrolment_with_invite_creates_no_group(factory, inviter, fetch_rows):
    user = await factory.create_user()
    await create_invite(inviter, user.email)
    [invite] = await fetch_items(user, "/me/invites")

    body = build_profile_body(displayName="Léa", inviteId=invite["id"])
    profile = (await user.client.put("/me", json=body)).json()

    assert (profile["displayName"], profile["groupId"]) == ("Léa", str(inviter.group_id))
    assert await fetch_rows(select(Group.id)) == [inviter.group_id]


async def test_enrolment_without_agreement_does_not_join(factory, inviter):
    user = await factory.create_user()
    await create_invite(inviter, user.email)

    await user.client.put("/me", json=build_profile_body())

    assert (await fetch_group(user))["ownerId"] == str(user.id)
