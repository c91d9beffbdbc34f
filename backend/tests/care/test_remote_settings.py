import asyncio
from datetime import timedelta

import pytest

from app.clock import get_current_time
from tests.accounts.requests import pair_new_device
from tests.care.requests import SETTINGS_PATH, change_settings, fetch_device, send_report
from tests.exchange.requests import fetch_activity
from tests.support.responses import get_error

MONTREAL = {"name": "Montréal", "latitude": 45.50884, "longitude": -73.58781}
QUIET_HOURS = {"start": "22:00", "end": "07:00"}


@pytest.fixture(autouse=True)
async def send_first_report(household):
    await send_report(household.senior)


async def fetch_settings(account):
    return (await fetch_device(account))["settings"]


async def test_change_is_offered_until_the_device_reports_it(household):
    await change_settings(household.owner, fontScale=150)

    assert await send_report(household.senior) == {"fontScale": 150}
    assert await send_report(household.senior) == {"fontScale": 150}
    assert (await fetch_settings(household.owner))["isPending"] is True


async def test_change_is_applied_once_the_device_reports_it(household):
    await change_settings(household.owner, weatherLocation=MONTREAL, quietHours=QUIET_HOURS)

    await send_report(household.senior, settings=await send_report(household.senior))

    settings = await fetch_settings(household.owner)
    assert settings["isPending"] is False
    assert settings["appliedAt"] is not None


async def test_change_signals_the_device(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await change_settings(household.owner, simpleMode=True)

    assert await socket.wait_for_event("settings:pending") == {}


async def test_remote_and_local_changes_to_different_fields_both_survive(household):
    await change_settings(household.owner, fontScale=150)

    await send_report(household.senior, settings={"theme": "dark"})

    values = (await fetch_settings(household.owner))["values"]
    assert (values["fontScale"], values["theme"]) == (150, "dark")


async def report_local_font_scale(senior, changed_at, **overrides):
    change_times = {"fontScale": changed_at.isoformat()}
    return await send_report(
        senior, settings={"fontScale": 180}, settingChangeTimes=change_times, **overrides
    )


async def test_later_change_at_the_device_replaces_the_pending_one(household):
    await change_settings(household.owner, fontScale=140, theme="dark")

    pending_settings = await report_local_font_scale(household.senior, get_current_time())

    settings = await fetch_settings(household.owner)
    assert pending_settings == {"theme": "dark"}
    assert settings["values"]["fontScale"] == 180
    assert settings["overriddenValues"] == {"fontScale": 140}


async def test_earlier_change_at_the_device_keeps_the_pending_one(household):
    changed_at = get_current_time() - timedelta(minutes=1)
    await change_settings(household.owner, fontScale=140)

    assert await report_local_font_scale(household.senior, changed_at) == {"fontScale": 140}


async def test_change_at_a_new_device_replaces_the_inherited_value(household):
    await send_report(household.senior, settings={"fontScale": 140})

    pending_settings = await report_local_font_scale(
        household.senior, get_current_time(), isNewDevice=True
    )

    assert pending_settings == {}
    assert (await fetch_settings(household.owner))["overriddenValues"] == {}


async def test_empty_change_clears_overridden_values(household):
    await change_settings(household.owner, fontScale=140)
    await report_local_font_scale(household.senior, get_current_time())

    await change_settings(household.owner)

    assert (await fetch_settings(household.owner))["overriddenValues"] == {}


@pytest.mark.parametrize(
    ("changes", "expected_values"),
    [({"theme": "dark"}, {"fontScale": 140}), ({"fontScale": 150}, {})],
)
async def test_change_clears_only_the_overridden_values_that_it_names(
    household, changes, expected_values
):
    await change_settings(household.owner, fontScale=140)
    await report_local_font_scale(household.senior, get_current_time())

    await change_settings(household.relative, **changes)

    assert (await fetch_settings(household.owner))["overriddenValues"] == expected_values


async def test_applied_at_is_null_before_the_first_remote_change(household):
    await send_report(household.senior, settings={"language": "en"}, isNewDevice=True)
    await send_report(household.senior)

    assert (await fetch_settings(household.owner))["appliedAt"] is None


async def test_language_chosen_at_pairing_is_not_an_applied_change(household, build_client):
    device = await pair_new_device(build_client, household.owner)
    language = (await send_report(device, settings={"language": "en"}))["language"]

    await send_report(device, settings={"language": language})

    settings = await fetch_settings(household.owner)
    assert (settings["isPending"], settings["appliedAt"]) == (False, None)


async def test_reverting_a_change_reaches_a_device_that_already_applied_it(household):
    await change_settings(household.owner, fontScale=150)
    await change_settings(household.owner, fontScale=100)

    assert await send_report(household.senior, settings={"fontScale": 150}) == {"fontScale": 100}


async def test_null_turns_quiet_hours_off(household):
    await change_settings(household.owner, quietHours=None)

    pending_settings = await send_report(household.senior, settings={"quietHours": QUIET_HOURS})

    assert pending_settings == {"quietHours": None}


async def test_new_device_gets_the_previous_settings_despite_a_lost_response(household):
    previous_settings = {"fontScale": 180, "weatherLocation": MONTREAL}
    await send_report(household.senior, settings=previous_settings)

    await send_report(household.senior, isNewDevice=True)

    assert await send_report(household.senior, isNewDevice=True) == previous_settings


async def test_new_device_gets_the_language_chosen_at_pairing(household):
    pending_settings = await send_report(
        household.senior, settings={"language": "en"}, isNewDevice=True
    )

    assert pending_settings == {"language": "fr"}


async def test_senior_language_follows_the_device(household):
    await send_report(household.senior, settings={"language": "en"})

    assert (await household.senior.client.get("/me")).json()["language"] == "en"


async def test_device_only_settings_are_not_forwarded(household):
    await change_settings(household.owner, pinned=False, autoAnswerUserIds=["id"], pin="1234")

    assert await send_report(household.senior) == {}


async def test_senior_cannot_change_settings_remotely(household):
    response = await household.senior.client.patch(SETTINGS_PATH, json={"fontScale": 150})

    assert get_error(response) == (403, "family_required")


async def test_parallel_changes_by_two_members_both_survive(household):
    await asyncio.gather(
        change_settings(household.owner, fontScale=150),
        change_settings(household.relative, theme="dark"),
    )

    assert await send_report(household.senior) == {"fontScale": 150, "theme": "dark"}


async def test_parallel_changes_to_each_end_of_quiet_hours_both_survive(household):
    await change_settings(household.owner, quietHours=QUIET_HOURS)

    await asyncio.gather(
        change_settings(household.owner, quietHours={"start": "21:00"}),
        change_settings(household.relative, quietHours={"end": "08:00"}),
    )

    assert await send_report(household.senior) == {"quietHours": {"start": "21:00", "end": "08:00"}}


@pytest.mark.parametrize(
    ("stored_hours", "changed_hours"),
    [
        (None, {"start": "07:00", "end": "07:00"}),
        (QUIET_HOURS, {"start": "07:00"}),
        (None, {"start": "13:00"}),
    ],
)
async def test_quiet_hours_need_two_different_times(household, stored_hours, changed_hours):
    await change_settings(household.owner, quietHours=stored_hours)

    response = await household.owner.client.patch(SETTINGS_PATH, json={"quietHours": changed_hours})

    assert get_error(response) == (422, "invalid_quiet_hours")


async def test_report_with_equal_quiet_hours_is_accepted(household):
    quiet_hours = {"start": "07:00", "end": "07:00"}

    assert await send_report(household.senior, settings={"quietHours": quiet_hours}) == {}


async def test_history_has_one_item_for_each_run_of_changes_by_a_member(household, clock):
    for font_scale in (110, 120):
        await change_settings(household.relative, fontScale=font_scale)
    await change_settings(household.relative, theme="dark")
    await change_settings(household.owner, simpleMode=True)
    clock.shift(timedelta(hours=1))
    await change_settings(household.owner, language="en")

    items = await fetch_activity(household.owner, "settings_change")

    assert [(item["memberId"], item["details"]["settingNames"]) for item in items] == [
        (str(household.owner.id), ["language"]),
        (str(household.owner.id), ["simpleMode"]),
        (str(household.relative.id), ["fontScale", "theme"]),
    ]


@pytest.mark.parametrize(
    "changes",
    [
        {"fontScale": 201},
        {"fontScale": None},
        {"autoReturnSec": 29},
        {"quietHours": {"start": "24:00", "end": "07:00"}},
        {"weatherLocation": MONTREAL | {"name": "a\x00b"}},
    ],
)
async def test_invalid_change_is_rejected(household, changes):
    response = await household.owner.client.patch(SETTINGS_PATH, json=changes)

    assert get_error(response) == (422, "validation_failed")


async def test_announcements_are_on_by_default(household):
    assert (await fetch_settings(household.owner))["values"]["announcesArrivals"] is True


async def test_announcements_stay_off_for_a_device_that_does_not_report_the_setting(household):
    await change_settings(household.owner, announcesArrivals=False)

    assert await send_report(household.senior) == {"announcesArrivals": False}


async def test_photo_frame_is_off_by_default(household):
    assert (await fetch_settings(household.owner))["values"]["showsPhotoFrame"] is False


async def test_photo_frame_setting_reaches_the_device(household):
    await change_settings(household.owner, showsPhotoFrame=True)

    assert await send_report(household.senior) == {"showsPhotoFrame": True}
