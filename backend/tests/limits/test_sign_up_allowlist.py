from datetime import timedelta

import pytest
from pydantic import ValidationError

from app.config import Settings
from tests.accounts.requests import create_invite
from tests.support.responses import get_error

UNLISTED_EMAIL = "lea@example.com"
REFUSAL = (403, "sign_up_restricted")


def parse_allowlist(settings, text):
    return Settings(**settings.model_dump() | {"sign_up_allowlist": text}).sign_up_allowlist


@pytest.fixture(autouse=True)
def restrict_sign_up(settings, monkeypatch):
    allowlist = parse_allowlist(settings, " Claire@Example.com,\n@Famille-Roy.example.org, ")
    monkeypatch.setattr(settings, "sign_up_allowlist", allowlist)


@pytest.fixture
async def invite(factory, owner):
    await factory.grant_plan(owner.group_id)
    return await create_invite(owner, UNLISTED_EMAIL)


def request_code(client, email):
    return client.post("/auth/code", json={"email": email})


def verify_latest_code(client, smtp_sink, email):
    body = {"email": email, "code": smtp_sink.get_latest_code(email)}
    return client.post("/auth/verify", json=body)


@pytest.mark.parametrize("email", ["claire@example.com", "tom@famille-roy.example.org"])
async def test_listed_address_or_domain_signs_up(client, smtp_sink, email):
    await request_code(client, email)

    assert (await verify_latest_code(client, smtp_sink, email)).status_code == 200


@pytest.mark.parametrize("email", [UNLISTED_EMAIL, "tom@la-famille-roy.example.org"])
async def test_other_address_is_refused_and_gets_no_email(client, smtp_sink, email):
    assert get_error(await request_code(client, email)) == REFUSAL
    assert smtp_sink.messages == []


async def test_existing_account_signs_in(client, smtp_sink, owner):
    await request_code(client, owner.email)

    assert (await verify_latest_code(client, smtp_sink, owner.email)).status_code == 200


async def test_invited_address_signs_up(client, smtp_sink, invite):
    await request_code(client, UNLISTED_EMAIL)

    assert (await verify_latest_code(client, smtp_sink, UNLISTED_EMAIL)).status_code == 200


async def test_expired_invite_does_not_allow_sign_up(client, invite, clock):
    clock.shift(timedelta(days=8))

    assert get_error(await request_code(client, UNLISTED_EMAIL)) == REFUSAL


async def test_code_is_refused_once_its_invite_is_revoked(client, smtp_sink, owner, invite):
    await request_code(client, UNLISTED_EMAIL)

    await owner.client.delete(f"/group/invites/{invite['id']}")

    assert get_error(await verify_latest_code(client, smtp_sink, UNLISTED_EMAIL)) == REFUSAL


def test_entry_that_is_neither_address_nor_domain_fails_validation(settings):
    with pytest.raises(ValidationError, match=r"sign_up_allowlist\s+.*@-sign"):
        parse_allowlist(settings, "example.com")
