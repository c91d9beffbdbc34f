from tests.query_counts.scenario import Scenario

COORDINATES = {"latitude": 45.5, "longitude": -73.6}
COLLECTION_PATHS = (
    "/activity",
    "/albums",
    "/calls",
    "/events",
    "/group",
    "/group/inbox",
    "/group/senior-device",
    "/guest-photos",
    "/me",
    "/message-senders",
    "/messages",
    "/notes",
    "/notice-cards",
    "/notifications",
    "/schedules",
    "/stats",
    "/stories",
    "/story-receipts",
    "/upload-links",
)
DEVICE_REPORT = {
    "state": {
        "batteryPercent": 82,
        "isCharging": True,
        "isPinned": True,
        "missingPermissions": [],
        "isNewestStoryDownloaded": True,
    },
    "settings": {},
    "socketId": None,
    "timeZone": "America/Toronto",
    "isNewDevice": False,
}


async def refetch_collections(scenario: Scenario) -> None:
    for path in COLLECTION_PATHS:
        await scenario.owner.get(path)


async def configure_device(scenario: Scenario) -> None:
    await scenario.senior.get("/health")
    await scenario.senior.get("/group/revisions")
    await scenario.senior.get("/cities", params={"query": "Laval"})
    await scenario.senior.get("/cities/nearest", params=COORDINATES)
    await scenario.senior.get("/weather", params=COORDINATES)
    await scenario.senior.put("/group/senior-device/report", json=DEVICE_REPORT)
    await scenario.owner.patch("/group/senior-device/settings", json={"fontScale": 150})
