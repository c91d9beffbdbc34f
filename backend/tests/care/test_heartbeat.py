from datetime import timedelta

import pytest

from app.models.group import Group
from app.models.senior_device import ONLINE_TIMEOUT
from app.services.care.device_report_service import record_disconnection
from app.unit_of_work import open_unit_of_work
from tests.care.requests import change_settings, fetch_device, send_report

REPORT_INTERVAL = timedelta(minutes=5)


async def send_heartbeat(socket):
    return (await socket.call("device:heartbeat", {}))["isAccepted"]


@pytest.fixture
async def socket(household, connect_socket):
    """The socket of a senior's device that has reported."""
    socket = await connect_socket(household.senior.token)
    await send_report(household.senior, socketId=socket.client.get_sid())
    await socket.drain_events()
    return socket


async def test_heartbeats_keep_the_device_online(household, socket, clock):
    for _ in range(3):
        clock.shift(REPORT_INTERVAL)
        await send_heartbeat(socket)

    assert (await fetch_device(household.owner))["status"]["isOnline"] is True


async def test_heartbeat_of_an_online_device_causes_no_refetch(socket):
    assert await send_heartbeat(socket) is True
    assert await socket.drain_events() == []


async def test_heartbeat_on_a_new_socket_announces_that_the_device_is_online(
    household, socket, connect_socket
):
    owner_socket = await connect_socket(household.owner.token)
    await socket.disconnect()
    await owner_socket.wait_for_event("resource:changed")

    await send_heartbeat(await connect_socket(household.senior.token))

    assert await owner_socket.drain_changed_resources() == {"seniorDevice"}
    assert (await fetch_device(household.owner))["status"]["isOnline"] is True


async def test_reconnection_within_the_grace_period_causes_no_refetch(
    household, socket, connect_socket, monkeypatch
):
    monkeypatch.setattr("app.sockets.dispatcher.RECONNECTION_GRACE_SEC", 3600)
    owner_socket = await connect_socket(household.owner.token)
    await socket.disconnect()

    await send_heartbeat(await connect_socket(household.senior.token))

    assert await owner_socket.drain_events() == []


async def test_late_disconnection_of_a_replaced_socket_keeps_the_device_online(
    runtime, household, socket, connect_socket
):
    await send_heartbeat(await connect_socket(household.senior.token))

    async with open_unit_of_work(runtime) as unit_of_work:
        await record_disconnection(unit_of_work, household.senior.id, socket.client.get_sid())

    assert (await fetch_device(household.owner))["status"]["isOnline"] is True


async def test_heartbeat_is_refused_before_the_first_report(household, connect_socket):
    assert await send_heartbeat(await connect_socket(household.senior.token)) is False


async def test_heartbeat_is_refused_while_settings_are_pending(household, socket):
    await change_settings(household.owner, fontScale=150)

    assert await send_heartbeat(socket) is False


async def test_heartbeat_is_refused_after_a_new_pairing(factory, household, socket):
    await factory.update_row(Group, household.group_id, is_awaiting_device=True)

    assert await send_heartbeat(socket) is False


async def test_heartbeat_is_refused_after_a_long_silence(socket, clock):
    clock.shift(ONLINE_TIMEOUT)

    assert await send_heartbeat(socket) is False


async def test_heartbeat_of_a_family_member_is_refused(household, socket, connect_socket):
    assert await send_heartbeat(await connect_socket(household.owner.token)) is False
