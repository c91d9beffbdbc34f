from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.call import HEARTBEAT_TIMEOUT, Call
from app.models.user import User
from tests.calls.devices import OFFER, connect_call, list_calls


@pytest.mark.parametrize(("age_sec", "expected_state"), [(50, "ringing"), (60, "missed")])
async def test_call_rings_for_60_seconds(caller, callee, backdate_call, age_sec, expected_state):
    call_id = await caller.start_call(callee.account)
    await backdate_call(call_id, started_at=age_sec)

    assert (await caller.sync_call(call_id))["state"] == expected_state


async def test_overdue_call_cannot_be_answered(caller, callee, backdate_call):
    call_id = await caller.start_call(callee.account)
    await backdate_call(call_id, started_at=60)

    assert (await callee.send_event("call:answer", call_id))["code"] == "call_not_ringing"


async def test_active_call_has_no_time_limit(caller, callee, backdate_call):
    call_id = await connect_call(caller, callee)
    await backdate_call(call_id, started_at=86400, answered_at=86400)

    assert (await caller.sync_call(call_id))["state"] == "active"


async def test_call_ends_when_the_peer_sends_no_heartbeat(caller, callee, backdate_call):
    call_id = await connect_call(caller, callee)
    await backdate_call(call_id, caller_seen_at=45)

    assert (await callee.sync_call(call_id))["endReason"] == "connection_lost"


@pytest.mark.parametrize("outage_sec", [40, 45, 600])
async def test_call_outlasts_a_server_outage(caller, callee, backdate_call, task_queue, outage_sec):
    call_id = await connect_call(caller, callee)
    await backdate_call(call_id, caller_seen_at=outage_sec + 9, callee_seen_at=outage_sec)
    await task_queue.run_task("close_overdue_calls")

    calls = [await device.sync_call(call_id) for device in (callee, callee, caller)]

    assert [call["state"] for call in calls] == ["active"] * 3


async def test_connected_media_renews_the_heartbeat_of_the_peer(
    caller, callee, backdate_call, fetch_rows
):
    call_id = await connect_call(caller, callee)
    await backdate_call(call_id, caller_seen_at=40, callee_seen_at=10)

    await callee.send_event("call:sync", call_id, isMediaConnected=True)

    [call] = await fetch_rows(select(Call))
    assert call.callee_seen_at - call.caller_seen_at < timedelta(seconds=10)


async def test_call_that_both_devices_left_does_not_make_a_member_busy(
    caller, callee, relative, backdate_call
):
    await backdate_call(await connect_call(caller, callee), caller_seen_at=50, callee_seen_at=45)

    assert (await relative.send_ring(callee.account))["call"]["state"] == "ringing"


async def test_call_that_both_devices_left_ends_near_its_last_heartbeat(
    caller, callee, backdate_call, fetch_rows
):
    await backdate_call(
        await connect_call(caller, callee), caller_seen_at=3605, callee_seen_at=3600
    )

    await list_calls(caller.account)

    [call] = await fetch_rows(select(Call))
    assert call.ended_at == call.caller_seen_at + HEARTBEAT_TIMEOUT


async def test_overdue_call_does_not_make_a_member_busy(caller, callee, relative, backdate_call):
    await backdate_call(await connect_call(caller, callee), callee_seen_at=45)

    assert (await relative.send_ring(callee.account))["call"]["state"] == "ringing"


async def test_history_shows_an_overdue_call_as_missed(caller, household, backdate_call):
    await backdate_call(await caller.start_call(household.senior), started_at=60)

    assert [call["state"] for call in await list_calls(household.senior)] == ["missed"]


async def test_periodic_task_closes_an_overdue_call(caller, callee, backdate_call, task_queue):
    await backdate_call(await caller.start_call(callee.account), caller_seen_at=45)

    await task_queue.run_task("close_overdue_calls")

    assert (await callee.socket.wait_for_event("call:end"))["state"] == "missed"


async def test_restarted_app_ends_its_previous_call(caller, callee, connect_device):
    await connect_call(caller, callee)
    restarted_caller = await connect_device(caller.account)

    assert await restarted_caller.sync_call(None) is None
    assert (await callee.socket.wait_for_event("call:end"))["endReason"] == "connection_lost"


async def test_new_ring_replaces_the_previous_call_of_the_device(caller, callee):
    await connect_call(caller, callee)

    assert (await caller.send_ring(callee.account))["call"]["state"] == "ringing"


async def test_device_that_connects_late_gets_the_ringing_call(caller, household, connect_device):
    call_id = await caller.start_call(household.senior)

    callee = await connect_device(household.senior)

    assert (await callee.sync_call(None))["id"] == call_id


async def test_call_survives_a_reconnect_to_another_process(caller, callee, connect_device):
    call_id = await connect_call(caller, callee)
    await callee.socket.disconnect()
    reconnected_callee = await connect_device(callee.account)
    await reconnected_callee.sync_call(call_id)

    await caller.send_event("call:signal", call_id, signal=OFFER)

    assert (await reconnected_callee.socket.wait_for_event("call:signal"))["signal"] == OFFER


async def test_heartbeat_restores_a_room_that_redis_lost(caller, callee, runtime, settings):
    call_id = await connect_call(caller, callee)
    assert await runtime.redis.delete(settings.build_redis_key("call", call_id)) == 1
    await caller.sync_call(call_id)

    await caller.send_event("call:signal", call_id, signal=OFFER)

    assert (await callee.socket.wait_for_event("call:signal"))["signal"] == OFFER


async def test_call_ends_when_a_party_leaves_the_group(relative, callee, factory):
    call_id = await connect_call(relative, callee)
    other_owner = await factory.create_owner()
    await factory.update_row(User, relative.account.id, group_id=other_owner.group_id)

    assert await relative.sync_call(call_id) is None
    assert (await callee.sync_call(call_id))["state"] == "ended"
