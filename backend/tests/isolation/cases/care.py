from tests.care.requests import (
    DEVICE_PATH,
    REPORT_PATH,
    SETTINGS_PATH,
    build_report_body,
    send_report,
)
from tests.isolation.registry import PRIVATE_TEXT, IsolationCases

cases = IsolationCases()


async def report_other_device(scenario):
    location = {"name": PRIVATE_TEXT, "latitude": 0, "longitude": 0}
    await send_report(scenario.other.senior, settings={"weatherLocation": location})


@cases.register("GET /group/senior-device", expected_status=200)
async def read_own_device(scenario):
    await report_other_device(scenario)
    return scenario.caller.owner.client.build_request("GET", DEVICE_PATH)


@cases.register("PATCH /group/senior-device/settings", expected_status=404)
async def change_settings_when_only_other_device_exists(scenario):
    await report_other_device(scenario)
    body = {"fontScale": 150}
    return scenario.caller.owner.client.build_request("PATCH", SETTINGS_PATH, json=body)


@cases.register("PUT /group/senior-device/report", expected_status=200)
async def report_as_new_device(scenario):
    await report_other_device(scenario)
    body = build_report_body(isNewDevice=True, timeZone="Europe/Paris")
    return scenario.caller.senior.client.build_request("PUT", REPORT_PATH, json=body)


@cases.register("POST /pin-reset/code", expected_status=204)
async def request_own_pin_reset_code(scenario):
    return scenario.caller.senior.client.build_request("POST", "/pin-reset/code")


@cases.register("POST /pin-reset/verify", expected_status=422)
async def verify_other_group_pin_reset_code(scenario):
    await scenario.other.senior.client.post("/pin-reset/code")
    body = {"code": scenario.smtp_sink.get_latest_code(scenario.other.owner.email)}
    return scenario.caller.senior.client.build_request("POST", "/pin-reset/verify", json=body)
