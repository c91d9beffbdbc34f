import asyncio

import pytest

from app.routes.messages.webhook_routes import MAX_WEBHOOK_BODY_BYTES
from tests.media.requests import list_item_directories
from tests.messages.requests import (
    ENCODED_PHOTO,
    build_signed_headers,
    deliver_message,
    encode_delivery,
    fetch_bodies,
    fetch_messages,
    post_webhook,
)
from tests.support.responses import get_error


async def test_signed_text_is_listed(client, household):
    await deliver_message(client, body=" <b>Bonne fête</b> 🎂 ")

    assert await fetch_bodies(household.senior) == ["<b>Bonne fête</b> 🎂"]


async def test_message_has_the_number_of_its_sender(client, household):
    await deliver_message(client, fromNumber="+15145550142")

    [message] = await fetch_messages(household.senior)
    assert message["fromNumber"] == "+15145550142"


async def test_delivery_notifies_senior_device(client, household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await deliver_message(client)

    assert "messages" in await socket.drain_changed_resources()


@pytest.mark.parametrize(
    ("signing_options", "expected_code"),
    [
        ({"secret": "another secret"}, "invalid_signature"),
        ({"age_sec": 360}, "stale_timestamp"),
        ({"age_sec": -360}, "stale_timestamp"),
    ],
)
async def test_wrongly_signed_request_is_refused(client, household, signing_options, expected_code):
    content = encode_delivery()

    response = await post_webhook(client, content, build_signed_headers(content, **signing_options))

    assert get_error(response) == (403, expected_code)
    assert await fetch_messages(household.senior) == []


async def test_signature_covers_body(client, household):
    headers = build_signed_headers(encode_delivery(id="1"))

    response = await post_webhook(client, encode_delivery(id="1", body="Changed"), headers)

    assert get_error(response) == (403, "invalid_signature")


async def test_signature_covers_timestamp(client, household):
    content = encode_delivery()
    headers = build_signed_headers(content, age_sec=3600)
    headers["Veranda-Timestamp"] = build_signed_headers(content)["Veranda-Timestamp"]

    assert get_error(await post_webhook(client, content, headers)) == (403, "invalid_signature")


async def test_unsigned_request_is_refused(client, household):
    response = await post_webhook(client, encode_delivery(), headers={})

    assert get_error(response) == (422, "validation_failed")


async def test_webhook_is_disabled_without_secret(client, household, settings, monkeypatch):
    monkeypatch.setattr(settings, "message_webhook_secret", None)

    assert get_error(await post_webhook(client, encode_delivery())) == (403, "webhook_disabled")


@pytest.mark.parametrize("photos", [[], [ENCODED_PHOTO]], ids=["text", "photo"])
async def test_parallel_retries_store_one_copy(client, household, settings, photos):
    await asyncio.gather(*(deliver_message(client, id="sms-1", photos=photos) for _ in range(4)))

    assert await fetch_bodies(household.senior) == ["Hello"]
    assert len(list_item_directories(settings)) == len(photos)


async def test_unassigned_recipient_returns_404(client, household):
    response = await post_webhook(client, encode_delivery(toNumber="+14385550199"))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [b"{", b"[]", b"\xff", encode_delivery(fromNumber=""), encode_delivery(body=" ")],
    ids=["truncated", "array", "binary", "no sender", "no content"],
)
async def test_malformed_delivery_returns_422(client, household, content):
    assert get_error(await post_webhook(client, content)) == (422, "validation_failed")


async def test_oversized_request_names_limit(client, household):
    response = await post_webhook(client, bytes(MAX_WEBHOOK_BODY_BYTES + 1))

    assert (response.status_code, response.json()["limit"]) == (413, MAX_WEBHOOK_BODY_BYTES)


async def test_unstorable_characters_do_not_lose_text(client, household):
    await deliver_message(client, body="See you\x00 soon \ud83d")

    assert await fetch_bodies(household.senior) == ["See you soon"]
