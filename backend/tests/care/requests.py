"""Request bodies and short request sequences for tests of the senior's device."""

DEVICE_PATH = "/group/senior-device"
REPORT_PATH = f"{DEVICE_PATH}/report"
SETTINGS_PATH = f"{DEVICE_PATH}/settings"

DEFAULT_STATE = {
    "batteryPercent": 82,
    "isCharging": False,
    "isPinned": True,
    "missingPermissions": [],
    "isNewestStoryDownloaded": True,
}


def build_report_body(state=None, settings=None, **overrides):
    return {
        "state": DEFAULT_STATE | (state or {}),
        "settings": {"language": "fr"} | (settings or {}),
        "socketId": "socket-1",
        "timeZone": "America/Toronto",
        "isNewDevice": False,
    } | overrides


async def send_report(senior, **overrides):
    """Return the settings that the device is told to apply."""
    response = await senior.client.put(REPORT_PATH, json=build_report_body(**overrides))
    return response.raise_for_status().json()["pendingSettings"]


async def change_settings(owner, **changes):
    (await owner.client.patch(SETTINGS_PATH, json=changes)).raise_for_status()


async def fetch_device(account):
    return (await account.client.get(DEVICE_PATH)).raise_for_status().json()
