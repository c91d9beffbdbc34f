import pytest

from tests.calls.devices import OFFER, connect_call
from tests.stories.requests import create_story

CANDIDATE = {
    "type": "candidate",
    "negotiationId": 1,
    "candidate": "candidate:1 1 udp 1 127.0.0.1 5000 typ host",
    "sdpMid": "0",
    "sdpMLineIndex": 0,
}


def build_state(call_id, **overrides):
    viewport = {"zoom": 2, "panX": 0.25, "panY": 0.5}
    return {"callId": call_id, "sequenceNumber": 1, "slideIndex": 2} | viewport | overrides


@pytest.fixture
async def guided_call_id(caller, callee):
    story = await create_story(caller.account)
    return await connect_call(caller, callee, kind="guided", storyId=story["id"])


async def test_signal_reaches_only_the_peer_device(caller, callee, second_callee, relative):
    call_id = await connect_call(caller, callee)

    await caller.send_event("call:signal", call_id, signal=OFFER)

    assert await callee.drain_payloads("call:signal") == [{"callId": call_id, "signal": OFFER}]
    for device in (caller, second_callee, relative):
        assert await device.drain_payloads("call:signal") == []


async def test_candidate_reaches_the_caller_unchanged(caller, callee):
    await callee.send_event("call:signal", await connect_call(caller, callee), signal=CANDIDATE)

    assert (await caller.socket.wait_for_event("call:signal"))["signal"] == CANDIDATE


async def test_device_outside_the_call_cannot_signal(caller, callee, second_callee, relative):
    call_id = await connect_call(caller, callee)

    for device in (second_callee, relative):
        result = await device.send_event("call:signal", call_id, signal=OFFER)
        assert result["code"] == "not_found"


async def test_signal_is_refused_before_the_answer(caller, callee):
    call_id = await caller.start_call(callee.account)

    assert (await caller.send_event("call:signal", call_id, signal=OFFER))["code"] == "not_found"


async def test_signal_is_refused_after_the_end(caller, callee):
    call_id = await connect_call(caller, callee)
    await callee.send_event("call:end", call_id)

    assert (await caller.send_event("call:signal", call_id, signal=OFFER))["code"] == "not_found"


async def test_guided_state_is_relayed_with_no_query(
    caller, callee, guided_call_id, record_queries
):
    state = build_state(guided_call_id)

    with record_queries() as statements:
        await caller.socket.call("guided:state", state)

    assert await callee.socket.wait_for_event("guided:state") == state
    assert statements == []


async def test_stale_guided_state_is_dropped(caller, callee, guided_call_id):
    for number in (9, 8, 9, 10):
        await caller.socket.call("guided:state", build_state(guided_call_id, sequenceNumber=number))

    states = await callee.drain_payloads("guided:state")
    assert [state["sequenceNumber"] for state in states] == [9, 10]


async def test_only_the_host_sends_guided_states(callee, guided_call_id):
    result = await callee.socket.call("guided:state", build_state(guided_call_id))

    assert result["code"] == "host_required"


async def test_video_call_has_no_guided_states(caller, callee):
    state = build_state(await connect_call(caller, callee))

    assert (await caller.socket.call("guided:state", state))["code"] == "host_required"


@pytest.mark.parametrize("overrides", [{"slideIndex": -1}, {"zoom": 0}, {"panX": 2}])
async def test_out_of_range_guided_state_is_refused(caller, guided_call_id, overrides):
    result = await caller.socket.call("guided:state", build_state(guided_call_id, **overrides))

    assert result["code"] == "validation_failed"


async def test_reconnect_restores_the_latest_state(caller, callee, guided_call_id, connect_device):
    await callee.socket.disconnect()
    state = build_state(guided_call_id)
    await caller.socket.call("guided:state", state)

    reconnected_callee = await connect_device(callee.account)

    snapshot = await reconnected_callee.send_event("call:sync", guided_call_id)
    assert snapshot["guidedState"] == state


async def test_story_of_another_group_cannot_be_shown(caller, household, factory):
    story = await create_story(await factory.create_owner())

    result = await caller.send_ring(household.senior, kind="guided", storyId=story["id"])

    assert result["code"] == "not_found"
