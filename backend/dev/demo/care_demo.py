from dev.household import Household


async def seed_demo_data(household: Household) -> None:
    if "rose" not in household.accounts:
        return
    report = {
        "state": {
            "batteryPercent": 82,
            "isCharging": True,
            "isPinned": True,
            "missingPermissions": [],
            "isNewestStoryDownloaded": True,
            "isHomeApp": True,
            "spokenAnswers": "working",
        },
        "settings": {"language": household.options.language},
        "socketId": "demo",
        "timeZone": household.options.time_zone,
        "isNewDevice": False,
    }
    await household.get_client("rose").put("/group/senior-device/report", json=report)
