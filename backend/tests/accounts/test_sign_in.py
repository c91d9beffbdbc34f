import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.accounts.sign_in_code import SignInCode
from app.models.user import Language
from app.services.accounts.sign_in_service import CODES_PER_EMAIL
from tests.support.responses import get_error

EMAIL = "claire@example.com"
WRONG_CODE = "0000000"


@pytest.fixture
def request_code(client, smtp_sink):
    async def request_and_read_code(email=EMAIL, **fields):
        (await client.post("/auth/code", json={"email": email, **fields})).raise_for_status()
        return smtp_sink.get_latest_code(EMAIL)

    return request_and_read_code


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def submit_wrong_codes(client, attempt_count):
    return await asyncio.gather(*(verify_code(client, WRONG_CODE) for _ in range(attempt_count)))


async def test_first_sign_in_creates_user_who_has_not_enrolled(client, build_client, request_code):
    session = (await verify_code(client, await request_code(language="fr"))).json()

    user = (await build_client(session["token"]).get("/me")).json()
    assert user == session["user"]
    assert (user["email"], user["language"]) == (EMAIL, "fr")
    assert (user["role"], user["groupId"]) == (None, None)


async def test_sign_in_returns_existing_user(client, factory, request_code):
    owner = await factory.create_owner(email=EMAIL)

    response = await verify_code(client, await request_code())

    assert response.json()["user"]["id"] == str(owner.id)


async def test_email_ignores_case_and_surrounding_spaces(client, request_code):
    code = await request_code(" Claire@Example.COM ")

    response = await verify_code(client, code, "CLAIRE@example.com\n")

    assert response.json()["user"]["email"] == EMAIL


async def test_curly_apostrophe_is_the_same_address_as_a_straight_one(client, smtp_sink):
    await client.post("/auth/code", json={"email": "O\u2019Brien@example.com"})
    code = smtp_sink.get_latest_code("o'brien@example.com")

    response = await verify_code(client, code, "o'brien@example.com")

    assert response.json()["user"]["email"] == "o'brien@example.com"


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", " – "])
async def test_code_ignores_separators(client, request_code, separator):
    code = await request_code()

    response = await verify_code(client, f" {code[:3]}{separator}{code[3:]} ")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "claire", "claire@example", f"{EMAIL}\nBcc: {EMAIL}", "=?utf-8?q?tom?=@example.com"],
)
async def test_malformed_email_is_rejected(client, smtp_sink, email):
    response = await client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "invalid_email")
    assert smtp_sink.messages == []


async def test_email_defaults_to_language_of_user(factory, request_code, smtp_sink):
    await factory.create_owner(email=EMAIL, language=Language.FR)

    await request_code()

    assert smtp_sink.messages[0]["Subject"] == "Votre code de connexion Veranda"


async def test_html_part_has_same_code_as_text_part(request_code, smtp_sink):
    code = await request_code()

    assert f">{code}<" in smtp_sink.get_latest_body(EMAIL, "html")


async def test_code_is_stored_hashed(request_code, fetch_rows):
    code = await request_code()

    [code_hash] = await fetch_rows(select(SignInCode.code_hash))
    assert code not in code_hash


async def test_code_works_once_even_in_parallel(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_does_not_work_for_another_email(client, request_code):
    response = await verify_code(client, await request_code(), "tom@example.com")

    assert get_error(response) == (422, "invalid_code")


async def test_code_expires_after_ten_minutes(client, request_code, clock):
    code = await request_code()

    clock.shift(timedelta(minutes=10))

    assert get_error(await verify_code(client, code)) == (422, "code_expired")


async def test_new_code_replaces_previous_code(client, request_code):
    previous_code = await request_code()
    await request_code()

    assert get_error(await verify_code(client, previous_code)) == (422, "invalid_code")


async def test_code_works_after_four_wrong_attempts(client, request_code):
    code = await request_code()
    await submit_wrong_codes(client, 4)

    assert (await verify_code(client, code)).status_code == 200


async def test_only_five_parallel_attempts_are_evaluated(client, request_code):
    await request_code()

    responses = await submit_wrong_codes(client, 12)

    assert Counter(map(get_error, responses)) == {
        (422, "invalid_code"): 5,
        (429, "sign_in_locked"): 7,
    }


async def test_wrong_attempts_count_across_requested_codes(client, request_code):
    await request_code()
    await submit_wrong_codes(client, 3)
    code = await request_code()
    await submit_wrong_codes(client, 2)

    assert get_error(await verify_code(client, code)) == (429, "sign_in_locked")


async def test_lockout_refuses_new_code_and_reports_remaining_time(client, request_code, clock):
    await request_code()
    await submit_wrong_codes(client, 5)
    clock.shift(timedelta(minutes=14))

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (429, "sign_in_locked")
    assert 0 < response.json()["retryAfterSec"] <= 60


async def test_lockout_ends_after_fifteen_minutes(client, request_code, clock):
    await request_code()
    await submit_wrong_codes(client, 5)

    clock.shift(timedelta(minutes=15))

    assert (await verify_code(client, await request_code())).status_code == 200


async def test_lockout_does_not_affect_signed_in_device(client, factory, request_code):
    owner = await factory.create_owner(email=EMAIL)
    await request_code()

    await submit_wrong_codes(client, 5)

    assert (await owner.client.get("/me")).status_code == 200


async def test_code_requests_are_rate_limited(client, request_code):
    for _ in range(CODES_PER_EMAIL.rate.amount):
        await request_code()

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == response.json()["retryAfterSec"]


async def test_smtp_failure_returns_503_and_keeps_previous_code(
    client, request_code, smtp_sink, monkeypatch
):
    code = await request_code()
    monkeypatch.setattr(smtp_sink, "recipient_reply", "451 Try again later")

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")
    assert (await verify_code(client, code)).status_code == 200


async def test_recipient_rejected_by_smtp_returns_invalid_email(client, smtp_sink, monkeypatch):
    monkeypatch.setattr(smtp_sink, "recipient_reply", "550 No such user")

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (422, "invalid_email")


async def test_purge_deletes_expired_code(request_code, clock, task_queue, fetch_rows):
    await request_code()
    clock.shift(timedelta(minutes=26))

    await task_queue.run_task("purge_sign_in_codes")

    assert await fetch_rows(select(SignInCode)) == []


async def test_purge_keeps_active_lockout(client, request_code, clock, task_queue):
    code = await request_code()
    clock.shift(timedelta(minutes=9))
    await submit_wrong_codes(client, 5)
    clock.shift(timedelta(minutes=14))

    await task_queue.run_task("purge_sign_in_codes")

    assert get_error(await verify_code(client, code)) == (429, "sign_in_locked")
