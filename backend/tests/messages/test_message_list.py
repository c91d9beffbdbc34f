from datetime import timedelta

import pytest

from app.models.group import Plan
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    fetch_bodies,
    fetch_message_page,
    fetch_messages,
    fetch_senders,
    mark_read,
)
from tests.support.responses import get_error


async def test_pages_are_newest_first(client, household):
    for body in "ABC":
        await deliver_message(client, body=body)

    first_page = await fetch_message_page(household.senior, limit=2)
    last_page = await fetch_message_page(household.senior, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"] + last_page["items"]] == ["C", "B", "A"]
    assert last_page["nextCursor"] is None


async def test_unread_count_covers_all_pages(client, household):
    for _ in range(3):
        await deliver_message(client)

    assert (await fetch_message_page(household.senior, limit=2))["unreadCount"] == 3


@pytest.mark.parametrize(("reader_name", "expected_count"), [("senior", 0), ("owner", 1)])
async def test_only_senior_reading_counts(client, household, reader_name, expected_count):
    await deliver_message(client)
    [message] = await fetch_messages(household.owner)

    await mark_read(getattr(household, reader_name), message)

    assert (await fetch_message_page(household.relative))["unreadCount"] == expected_count


async def test_second_receipt_keeps_first_read_time(client, household):
    await deliver_message(client)
    await mark_read(household.senior, *await fetch_messages(household.senior))
    [read_message] = await fetch_messages(household.senior)

    await mark_read(household.senior, read_message)

    assert await fetch_messages(household.senior) == [read_message]


@pytest.mark.parametrize("path", ["/messages", "/message-senders"])
async def test_list_requires_messaging_plan(factory, household, path):
    await factory.grant_plan(household.group_id, Plan.SHARE)

    assert get_error(await household.owner.client.get(path)) == (403, "plan_required")


async def test_message_received_after_expiry_is_listed_after_renewal(client, factory, household):
    await factory.grant_plan(household.group_id, Plan.SHARE_MESSAGING, timedelta(days=-10))
    await deliver_message(client)

    await factory.grant_plan(household.group_id, Plan.SHARE_MESSAGING)

    assert await fetch_bodies(household.senior) == ["Hello"]


async def test_query_count_is_independent_of_message_count(client, household, record_queries):
    query_counts = set()
    for index in range(3):
        await deliver_message(client, fromNumber=f"+1514555012{index}", photos=[ENCODED_PHOTO])
        with record_queries() as statements:
            await fetch_messages(household.owner)
            await fetch_senders(household.owner)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
