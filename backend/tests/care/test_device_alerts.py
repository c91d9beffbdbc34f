from datetime import timedelta

import pytest

from app.models.user import Language, User
from tests.care.requests import DEVICE_PATH, send_report

OFFLINE_TITLE = "Odette’s device is offline"
LOW_BATTERY_TITLE = "Odette’s device needs charging"
RECHARGING_TITLE = "Odette’s device is back online and recharging"
RECOVERY_TITLE = "Odette’s device is back to normal"


@pytest.fixture
def list_owner_titles(household, push_recorder):
    return lambda: [
        notification.title
        for notification in push_recorder.notifications
        if notification.user_id == household.owner.id
    ]


@pytest.fixture
def run_offline_check(clock, task_queue):
    async def run_check_after(**elapsed_time):
        clock.shift(timedelta(**elapsed_time))
        await task_queue.run_task("alert_offline_devices")

    return run_check_after


async def report_battery(senior, battery_percent, is_charging=False):
    await send_report(senior, state={"batteryPercent": battery_percent, "isCharging": is_charging})


async def test_no_alert_before_12_hours_offline(household, run_offline_check, list_owner_titles):
    await send_report(household.senior)

    await run_offline_check(hours=11, minutes=55)

    assert list_owner_titles() == []


async def test_outage_sends_one_alert_and_one_recovery(
    household, run_offline_check, list_owner_titles
):
    await send_report(household.senior)

    await run_offline_check(hours=12)
    await run_offline_check(days=3)
    await send_report(household.senior)
    await send_report(household.senior)

    assert list_owner_titles() == [OFFLINE_TITLE, RECOVERY_TITLE]


@pytest.mark.parametrize(
    ("is_charging", "expected_title"), [(True, RECHARGING_TITLE), (False, LOW_BATTERY_TITLE)]
)
async def test_device_that_reconnects_with_low_battery_is_normal_only_once_recharged(
    household, run_offline_check, list_owner_titles, is_charging, expected_title
):
    await send_report(household.senior)
    await run_offline_check(hours=12)

    for battery_percent in (3, 10, 35):
        await report_battery(household.senior, battery_percent, is_charging)

    assert list_owner_titles() == [OFFLINE_TITLE, expected_title, RECOVERY_TITLE]


async def test_unpaired_device_raises_no_alert(household, run_offline_check, list_owner_titles):
    await send_report(household.senior)
    await household.owner.client.delete(DEVICE_PATH)

    await run_offline_check(days=1)

    assert list_owner_titles() == []


@pytest.mark.parametrize(
    ("battery_percent", "is_charging"), [(5, True), (21, False), (None, False)]
)
async def test_charging_sufficient_or_unknown_battery_raises_no_alert(
    household, list_owner_titles, battery_percent, is_charging
):
    await report_battery(household.senior, battery_percent, is_charging)

    assert list_owner_titles() == []


async def test_intermittent_charging_sends_one_alert_and_one_recovery(household, list_owner_titles):
    for state in [(20, False), (20, True), (19, False), (22, True), (20, False), (35, True)]:
        await report_battery(household.senior, *state)

    assert list_owner_titles() == [LOW_BATTERY_TITLE, RECOVERY_TITLE]


async def test_senior_gets_no_alert(household, push_recorder):
    await report_battery(household.senior, 10)

    recipient_ids = {notification.user_id for notification in push_recorder.notifications}
    assert recipient_ids == {household.owner.id, household.relative.id}


async def test_each_alert_is_emailed_in_the_recipient_language(
    household, factory, run_offline_check, task_queue, smtp_sink
):
    await factory.update_row(User, household.relative.id, language=Language.FR)

    await report_battery(household.senior, 10)
    await run_offline_check(hours=12)
    await report_battery(household.senior, 2, is_charging=True)
    await report_battery(household.senior, 40, is_charging=True)
    await task_queue.run_queued_tasks()

    messages = smtp_sink.find_messages(household.relative.email)
    assert [message["Subject"].partition(": ")[2] for message in messages] == [
        "son appareil doit être rechargé",
        "son appareil est hors ligne",
        "son appareil est reconnecté et se recharge",
        "son appareil fonctionne de nouveau",
    ]
