import asyncio
from datetime import timedelta

from tests.accounts.requests import fetch_group, pair_new_device
from tests.care.requests import (
    DEFAULT_STATE,
    DEVICE_PATH,
    REPORT_PATH,
    build_report_body,
    fetch_device,
    send_report,
)
from tests.support.responses import get_error


async def fetch_status(account):
    return (await fetch_device(account))["status"]


async def test_device_is_empty_before_its_first_report(household):
    assert await fetch_device(household.owner) == {"status": None, "settings": None}


async def test_any_member_reads_the_reported_state(household):
    state = DEFAULT_STATE | {"isCharging": True, "missingPermissions": ["camera"]}

    await send_report(household.senior, state=state)

    assert (await fetch_status(household.relative)).items() >= (state | {"isOnline": True}).items()


async def test_status_includes_spoken_answers_state(household):
    await send_report(household.senior, state={"spokenAnswers": "not_working"})

    assert (await fetch_status(household.relative))["spokenAnswers"] == "not_working"


async def test_status_includes_is_home_app(household):
    await send_report(household.senior, state={"isHomeApp": True})

    assert (await fetch_status(household.relative))["isHomeApp"] is True


async def test_unpaired_device_has_no_status(household):
    await send_report(household.senior)

    await household.owner.client.delete(DEVICE_PATH)

    assert await fetch_status(household.relative) is None


async def test_replacement_device_has_no_status_before_its_first_report(household, build_client):
    await send_report(household.senior)

    await pair_new_device(build_client, household.owner)

    assert await fetch_status(household.relative) is None


async def test_parallel_first_reports_both_succeed(household):
    results = await asyncio.gather(send_report(household.senior), send_report(household.senior))

    assert results == [{}, {}]


async def test_family_member_cannot_report(household):
    response = await household.owner.client.put(REPORT_PATH, json=build_report_body())

    assert get_error(response) == (403, "senior_required")


async def test_device_is_offline_once_its_socket_closes(household, connect_socket):
    senior_socket = await connect_socket(household.senior.token)
    await send_report(household.senior, socketId=senior_socket.client.get_sid())
    owner_socket = await connect_socket(household.owner.token)

    await senior_socket.disconnect()

    assert (await owner_socket.wait_for_event("resource:changed"))["resource"] == "seniorDevice"
    assert (await fetch_status(household.owner))["isOnline"] is False


async def test_device_is_offline_once_its_reports_stop(household, clock):
    await send_report(household.senior)

    clock.shift(timedelta(minutes=11))

    assert (await fetch_status(household.owner))["isOnline"] is False


async def test_changed_report_makes_the_family_refetch(household, connect_socket):
    await send_report(household.senior)
    socket = await connect_socket(household.owner.token)

    await send_report(household.senior, state={"isPinned": False})

    assert await socket.drain_changed_resources() == {"seniorDevice"}


async def test_unchanged_report_emits_nothing(household, connect_socket):
    await send_report(household.senior)
    socket = await connect_socket(household.owner.token)

    await send_report(household.senior)

    assert await socket.drain_events() == []


async def test_report_updates_the_group_time_zone(household):
    await send_report(household.senior, timeZone="Europe/Paris")

    assert (await fetch_group(household.owner))["timeZone"] == "Europe/Paris"


async def test_report_with_unknown_time_zone_keeps_the_group_time_zone(household):
    await send_report(household.senior, timeZone="GMT+01:00")

    assert (await fetch_group(household.owner))["timeZone"] == "America/Toronto"
