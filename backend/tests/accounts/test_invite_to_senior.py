"""An account with the senior role cannot accept an invite, and both sides are told."""

import pytest

from app.models.user import Language
from tests.accounts.requests import build_profile_body, create_invite, join_group
from tests.media.requests import fetch_items


@pytest.fixture
async def invited_user(factory, inviter):
    user = await factory.create_user()
    await create_invite(inviter, user.email)
    return user


async def enrol_as_senior(user):
    (await user.client.put("/me", json=build_profile_body(role="senior"))).raise_for_status()


async def test_sent_invite_flags_a_senior_invitee(factory, inviter):
    senior = await factory.create_senior_owner()

    assert (await create_invite(inviter, senior.email))["isInviteeSenior"] is True


async def test_invitee_without_an_account_is_not_a_senior(inviter):
    assert (await create_invite(inviter))["isInviteeSenior"] is False


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [(Language.EN, "pairing code"), (Language.FR, "code de jumelage")],
)
async def test_email_tells_the_senior_how_to_join(
    factory, inviter, task_queue, smtp_sink, language, expected_text
):
    senior = await factory.create_senior_owner(language=language)

    await create_invite(inviter, senior.email)

    await task_queue.run_queued_tasks()
    assert expected_text in smtp_sink.get_latest_body(senior.email)


async def test_senior_sees_the_invite_without_an_address(factory, inviter):
    senior = await factory.create_senior_owner()
    invite = await create_invite(inviter, senior.email)

    assert await fetch_items(senior, "/me/invites") == [
        {"id": invite["id"], "ownerName": "Claire", "ownerEmail": None}
    ]


async def test_enrolment_as_a_senior_flags_the_sent_invite(inviter, invited_user, connect_socket):
    socket = await connect_socket(inviter.token)

    await enrol_as_senior(invited_user)

    assert "sentInvites" in await socket.drain_changed_resources()
    assert (await fetch_items(inviter, "/group/invites"))[0]["isInviteeSenior"] is True


async def test_invitee_who_enrols_as_a_senior_is_emailed(invited_user, task_queue, smtp_sink):
    await task_queue.run_queued_tasks()

    await enrol_as_senior(invited_user)

    await task_queue.run_queued_tasks()
    assert "pairing code" in smtp_sink.get_latest_body(invited_user.email)


async def test_pairing_deletes_the_invite(factory, inviter):
    senior = await factory.create_senior_owner()
    await create_invite(inviter, senior.email)

    await join_group(senior, inviter)

    assert await fetch_items(inviter, "/group/invites") == []
