from uuid import uuid4

from tests.calendar.requests import build_put_request
from tests.calls.devices import build_missed_call
from tests.care.requests import change_settings, send_report
from tests.exchange.requests import (
    build_note_body,
    format_time,
    request_call,
    save_note,
    send_voice_reply,
)
from tests.isolation.cases.stories import create_other_story
from tests.isolation.registry import PRIVATE_TEXT, IsolationCases
from tests.media.requests import upload_recording
from tests.stories.requests import log_play

cases = IsolationCases()


async def create_other_note(scenario):
    return await save_note(scenario.other.owner, text=PRIVATE_TEXT)


async def create_other_activity(scenario):
    other = scenario.other
    await log_play(other.senior, await create_other_story(scenario))
    await send_voice_reply(other.senior, noteId=(await create_other_note(scenario))["id"])
    await send_report(other.senior, state={"batteryPercent": 5}, lastTouchAt=format_time())
    await change_settings(other.owner, fontScale=150)
    await scenario.factory.insert_rows(build_missed_call(other.senior, other.owner))


def build_reply_request(scenario, reply_id=None, kind="call_request", **fields):
    path = f"/replies/{reply_id or uuid4()}"
    return scenario.caller.senior.client.build_request("PUT", path, json={"kind": kind} | fields)


def assert_all_empty(response):
    assert not any(response.json().values())


@cases.register("GET /notes", expected_status=200)
async def list_own_notes(scenario):
    await create_other_note(scenario)
    return scenario.caller.senior.client.build_request("GET", "/notes")


@cases.register("GET /notes/{id}", expected_status=404)
async def read_other_note(scenario):
    note = await create_other_note(scenario)
    return scenario.caller.owner.client.build_request("GET", f"/notes/{note['id']}")


@cases.register("DELETE /notes/{id}", expected_status=404)
async def delete_other_note(scenario):
    note = await create_other_note(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/notes/{note['id']}")


@cases.register("PUT /notes/{id}", expected_status=404)
async def overwrite_other_note(scenario):
    note = await create_other_note(scenario)
    return build_put_request(scenario.caller.owner, "/notes", build_note_body(id=note["id"]))


@cases.register("PUT /notes/{id}", expected_status=404)
async def reference_other_recording_from_note(scenario):
    body = build_note_body(recordingId=(await upload_recording(scenario.other.owner))["id"])
    return build_put_request(scenario.caller.owner, "/notes", body)


@cases.register("PUT /replies/{id}", expected_status=404)
async def replay_other_reply(scenario):
    reply = await send_voice_reply(scenario.other.senior)
    return build_reply_request(scenario, reply["id"])


@cases.register("PUT /replies/{id}", expected_status=404)
async def reply_to_other_story(scenario):
    return build_reply_request(scenario, storyId=(await create_other_story(scenario))["id"])


@cases.register("PUT /replies/{id}", expected_status=404)
async def reply_to_other_note(scenario):
    return build_reply_request(scenario, noteId=(await create_other_note(scenario))["id"])


@cases.register("PUT /replies/{id}", expected_status=404)
async def reply_to_other_member(scenario):
    return build_reply_request(scenario, recipientId=str(scenario.other.owner.id))


@cases.register("PUT /replies/{id}", expected_status=404)
async def reference_other_recording_from_reply(scenario):
    recording = await upload_recording(scenario.other.senior)
    return build_reply_request(scenario, kind="voice", recordingId=recording["id"])


@cases.register("PUT /deliveries/{id}", expected_status=204)
async def deliver_other_story_and_note(scenario):
    story, note = await create_other_story(scenario), await create_other_note(scenario)
    body = {"storyIds": [story["id"]], "noteIds": [note["id"]]}
    return scenario.caller.senior.client.build_request("PUT", f"/deliveries/{uuid4()}", json=body)


@cases.register("GET /story-receipts", expected_status=200, check_response=assert_all_empty)
async def read_other_receipt(scenario):
    play_log = await log_play(scenario.other.senior, await create_other_story(scenario))
    params = {"id": play_log["storyId"]}
    return scenario.caller.owner.client.build_request("GET", "/story-receipts", params=params)


@cases.register("GET /activity", expected_status=200, check_response=assert_all_empty)
async def list_own_activity(scenario):
    await create_other_activity(scenario)
    return scenario.caller.owner.client.build_request("GET", "/activity")


@cases.register("GET /activity/today", expected_status=200, check_response=assert_all_empty)
async def read_own_today(scenario):
    await create_other_activity(scenario)
    return scenario.caller.owner.client.build_request("GET", "/activity/today")


@cases.register("DELETE /follow-ups/{id}", expected_status=204)
async def close_other_follow_up(scenario):
    reply = await request_call(scenario.other.senior, scenario.other.owner)
    return scenario.caller.owner.client.build_request("DELETE", f"/follow-ups/{reply['id']}")
