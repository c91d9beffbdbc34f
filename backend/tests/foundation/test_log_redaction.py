import logging
from uuid import uuid4

import pytest
from httpx import AsyncClient

from app.log_redaction import redact_request_target

MEDIA_PATH = "/media/0b0e7c9e-52d1-4f0c-9a3e-6f1d2c7b8a90/display.jpg"


@pytest.fixture
async def live_client(server_url, caplog):
    caplog.set_level(logging.WARNING, logger="httpx")
    caplog.set_level(logging.INFO)
    async with AsyncClient(base_url=server_url, trust_env=False) as client:
        yield client


@pytest.mark.parametrize(
    ("target", "expected_target"),
    [
        ("/group/pairing-codes", "/group/pairing-codes"),
        (f"{MEDIA_PATH}?expires=1&signature=abc", f"{MEDIA_PATH}?[redacted]"),
        ("/links/Xk3_9fQa-7Lm/photos", "/links/[redacted]/photos"),
    ],
)
def test_only_words_and_uuids_stay_in_request_target(target, expected_target):
    assert redact_request_target(target) == expected_target


async def test_access_log_omits_signature(live_client, caplog):
    signature = uuid4().hex

    await live_client.get(MEDIA_PATH, params={"signature": signature})

    assert MEDIA_PATH in caplog.text
    assert signature not in caplog.text


async def test_sign_in_logs_no_code_or_token(live_client, smtp_sink, connect_socket, caplog):
    email = "claire@example.com"
    await live_client.post("/auth/code", json={"email": email})
    code = smtp_sink.get_latest_code(email)
    response = await live_client.post("/auth/verify", json={"email": email, "code": code})
    token = response.json()["token"]
    await connect_socket(token)

    assert "/auth/verify" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text
