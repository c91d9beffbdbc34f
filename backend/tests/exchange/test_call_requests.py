"""Call requests and missed calls, and what closes them."""

import asyncio
from datetime import timedelta

import pytest

from app.models.user import Language, User
from tests.calls.devices import Device, connect_call
from tests.exchange.requests import (
    close_follow_up,
    fetch_activity,
    fetch_notification_titles,
    fetch_open_ids,
    format_time,
    request_call,
    send_reply,
    send_voice_reply,
)


@pytest.fixture
def count_alerts(task_queue, smtp_sink):
    """await count_alerts(account) returns the numbers of notifications and e-mails."""

    async def count_account_alerts(account):
        await task_queue.run_queued_tasks()
        titles = await fetch_notification_titles(account, "call_request")
        return len(titles), len(smtp_sink.find_messages(account.email))

    return count_account_alerts


@pytest.fixture
def complete_call(factory, connect_socket):
    """await complete_call(caller, callee) ends a call, answered unless outcome says otherwise."""

    async def start_and_end_call(caller, callee, outcome="answered"):
        await factory.grant_plan(caller.group_id)
        devices = [Device(user, await connect_socket(user.token)) for user in (caller, callee)]
        if outcome == "answered":
            call_id = await connect_call(*devices)
        else:
            call_id = await devices[0].start_call(callee)
        await devices[outcome == "declined"].send_event("call:end", call_id)
        return call_id

    return start_and_end_call


async def test_request_alerts_only_its_recipient_without_a_plan(household, count_alerts):
    await request_call(household.senior, household.relative)

    assert await count_alerts(household.relative) == (1, 1)
    assert await count_alerts(household.owner) == (0, 0)


async def test_email_is_in_the_recipients_language(factory, household, task_queue, smtp_sink):
    await factory.update_row(User, household.owner.id, language=Language.FR)

    await request_call(household.senior, household.owner)

    await task_queue.run_queued_tasks()
    assert smtp_sink.messages[0]["Subject"] == "Odette vous demande d’appeler"


@pytest.mark.parametrize(("age_min", "is_mentioned"), [(1, False), (180, True)])
async def test_email_mentions_a_delay(household, task_queue, smtp_sink, age_min, is_mentioned):
    await request_call(household.senior, household.owner, createdAt=format_time(minutes=-age_min))

    await task_queue.run_queued_tasks()
    assert ("reached us late" in smtp_sink.get_latest_body(household.owner.email)) is is_mentioned


async def test_parallel_requests_alert_once(household, count_alerts):
    await asyncio.gather(*(request_call(household.senior, household.owner) for _ in range(5)))

    assert await count_alerts(household.owner) == (1, 1)


@pytest.mark.parametrize(("delay_min", "expected_count"), [(59, 1), (61, 2)])
async def test_request_alerts_again_after_an_hour(
    household, clock, count_alerts, delay_min, expected_count
):
    await request_call(household.senior, household.owner)
    clock.shift(timedelta(minutes=delay_min))

    await request_call(household.senior, household.owner)

    assert await count_alerts(household.owner) == (expected_count, expected_count)


async def test_requests_that_arrive_together_from_the_outbox_alert_once(household, count_alerts):
    for age_hours in (6, 3):
        await request_call(
            household.senior, household.owner, createdAt=format_time(hours=-age_hours)
        )

    assert await count_alerts(household.owner) == (1, 1)


async def test_alert_interval_applies_per_recipient(household, count_alerts):
    await request_call(household.senior, household.owner)

    await send_reply(household.senior, "call_request")

    assert await count_alerts(household.owner) == (1, 1)
    assert await count_alerts(household.relative) == (1, 1)


async def test_repeated_requests_are_one_item(household):
    replies = [await request_call(household.senior, household.owner) for _ in range(3)]

    [item] = await fetch_activity(household.owner, "call_request")

    assert (item["id"], item["count"], item["isOpen"]) == (replies[-1]["id"], 3, True)


async def test_only_the_newest_open_request_is_listed(household):
    await request_call(household.senior, household.owner, createdAt=format_time(hours=-3))

    reply = await request_call(household.senior, household.owner)

    assert await fetch_open_ids(household.owner) == [reply["id"]]


async def test_relative_closes_a_request_and_the_earlier_missed_call(household, complete_call):
    await complete_call(household.senior, household.owner, "missed")
    reply = await request_call(household.senior, household.owner)

    await close_follow_up(household.owner, reply["id"])

    assert await fetch_open_ids(household.owner) == []


async def test_closing_a_request_leaves_a_later_one_open(household):
    first_reply = await request_call(household.senior, household.owner)
    later_reply = await request_call(household.senior, household.owner)

    await close_follow_up(household.owner, first_reply["id"])

    assert await fetch_open_ids(household.owner) == [later_reply["id"]]


async def test_other_member_cannot_close_a_request(household):
    reply = await request_call(household.senior, household.relative)

    await close_follow_up(household.owner, reply["id"])

    assert await fetch_open_ids(household.relative) == [reply["id"]]


async def test_request_after_a_closed_one_opens_without_a_second_alert(household, count_alerts):
    await close_follow_up(
        household.owner, (await request_call(household.senior, household.owner))["id"]
    )

    await request_call(household.senior, household.owner)

    items = await fetch_activity(household.owner, "call_request")
    assert [item["isOpen"] for item in items] == [True, False]
    assert await count_alerts(household.owner) == (1, 1)


@pytest.mark.parametrize("names", [("owner", "senior"), ("senior", "owner")])
async def test_answered_call_closes_only_that_relatives_request(household, complete_call, names):
    reply = await send_reply(household.senior, "call_request")

    await complete_call(*(getattr(household, name) for name in names))

    assert await fetch_open_ids(household.owner) == []
    assert await fetch_open_ids(household.relative) == [reply["id"]]


async def test_unanswered_call_back_leaves_the_request_open(household, complete_call):
    reply = await request_call(household.senior, household.owner)

    await complete_call(household.owner, household.senior, "missed")

    assert await fetch_open_ids(household.owner) == [reply["id"]]


async def test_answered_call_leaves_a_voice_reply_open(household, complete_call):
    reply = await send_voice_reply(household.senior)

    await complete_call(household.owner, household.senior)

    assert await fetch_open_ids(household.owner) == [reply["id"]]


async def test_request_that_arrives_after_an_answered_call_is_not_opened(
    household, complete_call, count_alerts
):
    await complete_call(household.owner, household.senior)

    await request_call(household.senior, household.owner, createdAt=format_time(minutes=-5))

    assert await fetch_open_ids(household.owner) == []
    assert await count_alerts(household.owner) == (0, 0)


async def test_missed_call_from_the_senior_is_open_for_its_callee(household, complete_call):
    call_id = await complete_call(household.senior, household.owner, "missed")

    assert await fetch_open_ids(household.owner) == [call_id]
    assert await fetch_open_ids(household.relative) == []


async def test_declined_call_is_not_open(household, complete_call):
    await complete_call(household.senior, household.owner, "declined")

    assert await fetch_open_ids(household.owner) == []


async def test_answered_call_closes_a_missed_call(household, complete_call):
    await complete_call(household.senior, household.owner, "missed")

    await complete_call(household.owner, household.senior)

    assert await fetch_open_ids(household.owner) == []


async def test_history_has_only_the_seniors_calls(household, complete_call):
    await complete_call(household.relative, household.senior)
    await complete_call(household.relative, household.owner)

    [item] = await fetch_activity(household.owner, "call")

    assert (item["memberId"], item["call"]["state"]) == (str(household.relative.id), "ended")


async def test_ended_call_reaches_the_other_members(household, complete_call, connect_socket):
    socket = await connect_socket(household.owner.token)

    await complete_call(household.relative, household.senior)

    assert "activity" in await socket.drain_changed_resources()
