from tests.care.requests import send_report
from tests.media.requests import fetch_items
from tests.stories.requests import create_reaction, create_story


async def fetch_notification_kinds(account):
    return [notification["kind"] for notification in await fetch_items(account, "/notifications")]


async def test_story_and_reaction_have_distinct_kinds(household):
    await create_reaction(household.senior, await create_story(household.owner))

    assert await fetch_notification_kinds(household.relative) == ["story"]
    assert await fetch_notification_kinds(household.owner) == ["reaction"]


async def test_device_alert_and_recovery_have_distinct_kinds(household):
    await send_report(household.senior, state={"batteryPercent": 10, "isCharging": False})
    await send_report(household.senior, state={"batteryPercent": 80, "isCharging": False})

    assert await fetch_notification_kinds(household.owner) == ["device_recovery", "device_alert"]
