import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.accounts.invite import Invite
from app.models.user import User
from app.services.accounts.invite_service import INVITES_PER_GROUP
from tests.accounts.requests import create_invite, post_invite
from tests.media.requests import fetch_items
from tests.support.responses import get_error


@pytest.fixture
def open_emailed_link(client, smtp_sink, task_queue):
    async def fetch_page(invite):
        await task_queue.run_queued_tasks()
        url = re.search(r"http\S+", smtp_sink.get_latest_body(invite["email"])).group()
        return (await client.get(url)).raise_for_status().text

    return fetch_page


async def test_invite_requires_plan(owner):
    assert get_error(await post_invite(owner)) == (403, "plan_required")


async def test_invite_requires_owner(inviter, household):
    assert get_error(await post_invite(household.relative)) == (403, "owner_required")


async def test_only_owner_lists_invites(household):
    response = await household.senior.client.get("/group/invites")

    assert get_error(response) == (403, "owner_required")


async def test_only_owner_revokes_invite(inviter, household):
    invite = await create_invite(inviter)

    response = await household.relative.client.delete(f"/group/invites/{invite['id']}")

    assert get_error(response) == (403, "owner_required")


async def test_member_cannot_be_invited(inviter, household):
    response = await post_invite(inviter, household.relative.email.upper())

    assert get_error(response) == (422, "already_member")


async def test_inviting_same_address_again_renews_its_invite(clock, inviter):
    invite = await create_invite(inviter, "lea@example.com")
    clock.shift(timedelta(days=8))

    await create_invite(inviter, " Lea@Example.COM ")

    [renewed_invite] = await fetch_items(inviter, "/group/invites")
    assert (renewed_invite["id"], renewed_invite["isExpired"]) == (invite["id"], False)


async def test_invites_are_rate_limited(inviter):
    for _ in range(INVITES_PER_GROUP.rate.amount):
        await create_invite(inviter)

    assert get_error(await post_invite(inviter)) == (429, "rate_limited")


async def test_signed_in_invitee_refetches_invites(inviter, owner, connect_socket):
    socket = await connect_socket(owner.token)

    await create_invite(inviter, owner.email)

    assert await socket.drain_changed_resources() == {"receivedInvites"}


@pytest.mark.parametrize(
    ("language", "expected_label"), [("en", "Open Veranda"), ("fr", "Ouvrir Veranda")]
)
async def test_emailed_page_links_to_app(inviter, open_emailed_link, language, expected_label):
    invite = await create_invite(inviter, language=language)

    page = await open_emailed_link(invite)

    assert re.search(f'href="veranda://invite/{invite["id"]}"[^>]*>{expected_label}<', page)


async def test_page_escapes_owner_name(factory, inviter, open_emailed_link):
    await factory.update_row(User, inviter.id, display_name="<b>Claire</b>")

    page = await open_emailed_link(await create_invite(inviter))

    assert "&lt;b&gt;Claire" in page
    assert "<b>" not in page


async def test_encoded_word_in_owner_name_stays_text_in_subject(
    factory, inviter, task_queue, smtp_sink
):
    await factory.update_row(User, inviter.id, display_name="=?utf-8?q?Claire=0D=0AX-Added:_1?=")
    await create_invite(inviter)

    await task_queue.run_queued_tasks()

    [message] = smtp_sink.messages
    assert "X-Added" not in message
    assert "Claire=0D=0AX-Added" in message["Subject"]


async def test_page_of_expired_invite_names_nobody(clock, inviter, open_emailed_link):
    invite = await create_invite(inviter)
    clock.shift(timedelta(days=7))

    page = await open_emailed_link(invite)

    assert "no longer open" in page
    assert "Claire" not in page


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(36, 1), (38, 0)])
async def test_expired_invite_is_purged_after_30_days(
    clock, inviter, task_queue, fetch_rows, elapsed_days, expected_count
):
    await create_invite(inviter)
    clock.shift(timedelta(days=elapsed_days))

    await task_queue.run_task("purge_invites")

    assert len(await fetch_rows(select(Invite))) == expected_count
