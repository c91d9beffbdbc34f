import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models.call import Call
from tests.calls.devices import connect_call, list_calls


async def test_ring_reaches_every_device_of_the_callee(caller, callee, second_callee):
    call_id = await caller.start_call(callee.account)

    for device in (callee, second_callee):
        call = await device.socket.wait_for_event("call:ring")
        assert (call["id"], call["state"]) == (call_id, "ringing")


async def test_answer_reaches_the_caller_and_the_second_device(caller, callee, second_callee):
    await connect_call(caller, callee)

    for device in (caller, second_callee):
        assert (await device.socket.wait_for_event("call:answer"))["state"] == "active"


async def test_decline_reaches_the_caller(caller, callee):
    await callee.send_event("call:decline", await caller.start_call(callee.account))

    assert (await caller.socket.wait_for_event("call:end"))["state"] == "declined"


async def test_cancelled_call_is_missed(caller, callee):
    await caller.send_event("call:end", await caller.start_call(callee.account))

    assert (await callee.socket.wait_for_event("call:end"))["state"] == "missed"


@pytest.mark.parametrize(
    ("is_connection_lost", "expected_reason"), [(False, "hung_up"), (True, "connection_lost")]
)
async def test_end_reports_its_reason(caller, callee, is_connection_lost, expected_reason):
    call_id = await connect_call(caller, callee)

    await callee.send_event("call:end", call_id, isConnectionLost=is_connection_lost)

    call = await caller.socket.wait_for_event("call:end")
    assert (call["state"], call["endReason"]) == ("ended", expected_reason)


async def test_second_caller_gets_busy_without_a_ring(caller, callee, relative):
    await connect_call(caller, callee)

    snapshot = await relative.send_ring(callee.account)

    assert snapshot["call"]["endReason"] == "busy"
    assert len(await callee.drain_payloads("call:ring")) == 1


async def test_busy_call_is_listed_as_missed(caller, callee, relative):
    await connect_call(caller, callee)

    await relative.send_ring(callee.account)

    assert [call["state"] for call in await list_calls(callee.account)] == ["missed"]


async def test_simultaneous_calls_to_each_other_become_one_active_call(caller, callee, fetch_rows):
    await asyncio.gather(caller.send_ring(callee.account), callee.send_ring(caller.account))

    assert [call.state for call in await fetch_rows(select(Call))] == ["active"]


async def test_only_one_of_two_simultaneous_answers_succeeds(caller, callee, second_callee):
    call_id = await caller.start_call(callee.account)

    results = await asyncio.gather(
        callee.send_event("call:answer", call_id), second_callee.send_event("call:answer", call_id)
    )

    assert {result.get("code") for result in results} == {None, "call_not_ringing"}


async def test_only_the_callee_can_answer(caller, callee, relative):
    call_id = await caller.start_call(callee.account)

    for device in (caller, relative):
        assert (await device.send_event("call:answer", call_id))["code"] == "call_not_ringing"


async def test_other_devices_cannot_end_an_active_call(caller, callee, second_callee, relative):
    call_id = await connect_call(caller, callee)

    await second_callee.send_event("call:decline", call_id)
    await second_callee.sync_call(None)
    await relative.send_event("call:end", call_id)

    assert (await caller.sync_call(call_id))["state"] == "active"


async def test_second_device_cannot_start_another_call(caller, callee, second_callee, household):
    await connect_call(caller, callee)

    assert (await second_callee.send_ring(household.relative))["code"] == "already_in_call"


@pytest.mark.parametrize(("expired_days", "expected_code"), [(6, None), (8, "plan_required")])
async def test_ring_needs_an_active_or_grace_plan(
    caller, household, factory, expired_days, expected_code
):
    await factory.grant_plan(household.group_id, expires_in=timedelta(days=-expired_days))

    assert (await caller.send_ring(household.senior)).get("code") == expected_code


async def test_answer_needs_the_plan(caller, callee, household, factory):
    call_id = await caller.start_call(callee.account)
    await factory.grant_plan(household.group_id, expires_in=timedelta(days=-8))

    assert (await callee.send_event("call:answer", call_id))["code"] == "plan_required"


async def test_answer_without_a_plan_ends_the_call_with_plan_expired(
    caller, callee, household, factory
):
    call_id = await caller.start_call(callee.account)
    await factory.grant_plan(household.group_id, expires_in=timedelta(days=-8))

    await callee.send_event("call:answer", call_id)

    call = await caller.socket.wait_for_event("call:end")
    assert (call["state"], call["endReason"]) == ("missed", "plan_expired")


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"microphoneError": "denied"}, "callee_microphone_denied"),
        ({"microphoneError": "unavailable"}, "callee_microphone_unavailable"),
        ({"isConnectionLost": True}, "connection_lost"),
    ],
)
async def test_failed_answer_is_not_a_decline(caller, callee, fields, expected_reason):
    await callee.send_event("call:end", await caller.start_call(callee.account), **fields)

    call = await caller.socket.wait_for_event("call:end")
    assert (call["state"], call["endReason"]) == ("missed", expected_reason)


async def test_ring_to_another_group_is_not_found(caller, factory):
    assert (await caller.send_ring(await factory.create_owner()))["code"] == "not_found"


async def test_ring_to_oneself_is_refused(caller):
    assert (await caller.send_ring(caller.account))["code"] == "validation_failed"


async def test_ring_with_a_used_call_id_is_refused(caller, household):
    call_id = await caller.start_call(household.senior)

    assert (await caller.send_ring(household.senior, callId=call_id))["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("has_story_id", "expected_code"), [(False, "validation_failed"), (True, "not_found")]
)
async def test_guided_ring_needs_an_existing_story(caller, household, has_story_id, expected_code):
    story_id = str(uuid4()) if has_story_id else None

    result = await caller.send_ring(household.senior, kind="guided", storyId=story_id)

    assert result["code"] == expected_code
