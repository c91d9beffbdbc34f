import asyncio

import pytest

from tests.media.requests import list_item_directories
from tests.messages.requests import (
    ENCODED_PHOTO,
    SENDER_NUMBER,
    accept_named_senders_only,
    deliver_message,
    fetch_bodies,
    fetch_message_page,
    fetch_messages,
    fetch_senders,
    put_sender,
)
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "typed_number",
    ["5145550117", " (514) 555-0117 ", "1.514.555.0117", "\u202a+1 514\u202f555\u20110117\u202c"],
)
async def test_typed_number_names_sender_of_earlier_message(client, household, typed_number):
    await deliver_message(client)

    await put_sender(household.relative, phoneNumber=typed_number, name="Léa")

    [message] = await fetch_messages(household.senior)
    assert message["sender"]["name"] == "Léa"


@pytest.mark.parametrize(
    ("from_number", "expected_display_number"),
    [
        ("514-555-0117", "(514) 555-0117"),
        ("+442079460123", "+44 20 7946 0123"),
        ("72345", "72345"),
        ("Clinic", "CLINIC"),
    ],
)
async def test_unknown_sender_has_readable_number(
    client, household, from_number, expected_display_number
):
    await deliver_message(client, fromNumber=from_number)

    [sender] = await fetch_senders(household.owner)
    assert (sender["name"], sender["displayNumber"]) == (None, expected_display_number)


@pytest.mark.parametrize("typed_number", ["555-0117", "Léa", "06 39 98 12 34"])
async def test_invalid_number_is_refused(household, typed_number):
    response = await put_sender(household.owner, phoneNumber=typed_number, name="Léa")

    assert get_error(response) == (422, "invalid_phone_number")


@pytest.mark.parametrize("from_number", [SENDER_NUMBER, "72345"])
async def test_blocking_hides_earlier_messages(client, household, from_number):
    await deliver_message(client, fromNumber=from_number)

    await put_sender(household.owner, phoneNumber=from_number, isBlocked=True)

    page = await fetch_message_page(household.senior)
    assert (page["items"], page["unreadCount"]) == ([], 0)


async def test_message_from_blocked_sender_is_not_stored(client, household, settings):
    await deliver_message(client, body="Before")
    await put_sender(household.owner, isBlocked=True)

    await deliver_message(client, body="While blocked", photos=[ENCODED_PHOTO])

    await put_sender(household.owner, isBlocked=False)
    assert await fetch_bodies(household.senior) == ["Before"]
    assert not list_item_directories(settings)


async def test_named_only_withholds_message_until_sender_is_named(client, household):
    await accept_named_senders_only(household.relative)
    await deliver_message(client)
    assert await fetch_bodies(household.senior) == []

    await put_sender(household.owner, name="Léa")

    assert await fetch_bodies(household.senior) == ["Hello"]


async def test_sender_list_shows_latest_withheld_text(client, household):
    await accept_named_senders_only(household.owner)
    await deliver_message(client)

    await deliver_message(client, body="This is Léa")

    [sender] = await fetch_senders(household.owner)
    assert sender["latestExcerpt"] == "This is Léa"


async def test_parallel_messages_create_one_sender(client, household):
    await asyncio.gather(*(deliver_message(client) for _ in range(4)))

    assert len(await fetch_senders(household.owner)) == 1


async def test_sender_without_name_block_or_message_is_removed(household):
    (await put_sender(household.owner, name="Léa")).raise_for_status()

    await put_sender(household.owner, name=" ")

    assert await fetch_senders(household.owner) == []


async def put_sender_fields(account, **fields):
    body = {"phoneNumber": SENDER_NUMBER} | fields
    return await account.client.put("/message-senders", json=body)


@pytest.mark.parametrize(
    ("fields", "expected_values"),
    [({"name": "Léa"}, ("Léa", True)), ({"isBlocked": False}, ("Sales", False))],
)
async def test_omitted_sender_field_is_kept(household, fields, expected_values):
    await put_sender(household.owner, name="Sales", isBlocked=True)

    await put_sender_fields(household.relative, **fields)

    [sender] = await fetch_senders(household.owner)
    assert (sender["name"], sender["isBlocked"]) == expected_values


@pytest.mark.parametrize("base_version", [0, 1])
async def test_stale_sender_write_is_refused_with_stored_sender(household, base_version):
    await put_sender(household.owner, name="Sales")
    await put_sender(household.owner, name="Sales", isBlocked=True, baseVersion=1)

    response = await put_sender(household.relative, name="Léa", baseVersion=base_version)

    [sender] = await fetch_senders(household.owner)
    assert get_error(response) == (409, "edit_conflict")
    assert response.json()["sender"].items() <= sender.items()
    assert (sender["name"], sender["isBlocked"], sender["version"]) == ("Sales", True, 2)


async def test_repeated_sender_write_succeeds(household):
    await put_sender(household.owner, name="Léa", baseVersion=0)

    response = await put_sender(household.owner, name="Léa", baseVersion=0)

    assert response.status_code == 204
