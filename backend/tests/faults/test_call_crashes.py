"""The senior's socket is on an API process that is killed; the caller's is on another."""

import pytest

from tests.calls.devices import OFFER, Device, connect_call
from tests.stories.requests import create_story
from tests.support.waiting import wait_until


@pytest.fixture
async def caller(household, factory, connect_socket):
    await factory.grant_plan(household.group_id)
    return Device(household.owner, await connect_socket(household.owner.token))


@pytest.fixture
def connect_callee(household, connect_socket, api_process):
    async def connect_to_api_process():
        socket = await connect_socket(household.senior.token, url=api_process.url)
        return Device(household.senior, socket)

    return connect_to_api_process


async def kill_api_process(api_process, callee):
    await api_process.kill()
    await wait_until(lambda: not callee.socket.is_connected)


async def test_active_call_relays_signals_after_restart(api_process, caller, connect_callee):
    callee = await connect_callee()
    call_id = await connect_call(caller, callee)

    await kill_api_process(api_process, callee)
    await api_process.start()
    callee = await connect_callee()
    await callee.sync_call(call_id)
    await caller.send_event("call:signal", call_id, signal=OFFER)

    assert (await callee.socket.wait_for_event("call:signal"))["signal"] == OFFER


async def test_slide_change_during_outage_reaches_senior_on_other_process(
    api_process, household, caller, connect_callee, connect_socket
):
    story = await create_story(household.owner)
    callee = await connect_callee()
    call_id = await connect_call(caller, callee, kind="guided", storyId=story["id"])
    state = {"sequenceNumber": 1, "slideIndex": 2, "zoom": 1, "panX": 0.5, "panY": 0.5}

    await kill_api_process(api_process, callee)
    await caller.send_event("guided:state", call_id, **state)
    callee = Device(household.senior, await connect_socket(household.senior.token))
    snapshot = await callee.send_event("call:sync", call_id)

    assert snapshot["guidedState"]["slideIndex"] == 2


async def test_ringing_call_can_be_answered_after_restart(api_process, caller, connect_callee):
    callee = await connect_callee()
    call_id = await caller.start_call(callee.account)
    await callee.sync_call(call_id)

    await kill_api_process(api_process, callee)
    await api_process.start()
    callee = await connect_callee()
    await callee.send_event("call:answer", call_id)

    assert (await caller.socket.wait_for_event("call:answer"))["state"] == "active"
