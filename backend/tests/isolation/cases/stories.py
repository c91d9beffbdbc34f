from uuid import uuid4

from tests.isolation.cases.media import create_other_album, create_other_photo
from tests.isolation.registry import PRIVATE_TEXT, IsolationCases
from tests.media.requests import create_album, upload_recording
from tests.stories.requests import (
    build_play_log_body,
    build_story_body,
    create_reaction,
    create_story,
    log_play,
)

cases = IsolationCases()


async def create_other_story(scenario):
    return await create_story(scenario.other.owner, title=PRIVATE_TEXT)


def build_put_request(scenario, path, body):
    return scenario.caller.owner.client.build_request("PUT", path, json=body)


def assert_no_plays(response):
    assert not any(day["playCount"] for day in response.json()["dailyPlayCounts"])


@cases.register("GET /stories", expected_status=200)
async def list_own_stories(scenario):
    await create_other_story(scenario)
    await create_story(scenario.caller.owner, items=[], mode="album")
    return scenario.caller.owner.client.build_request("GET", "/stories")


@cases.register("GET /stories/{id}", expected_status=404)
async def read_other_story(scenario):
    story = await create_other_story(scenario)
    return scenario.caller.owner.client.build_request("GET", f"/stories/{story['id']}")


@cases.register("DELETE /stories/{id}", expected_status=404)
async def delete_other_story(scenario):
    story = await create_other_story(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/stories/{story['id']}")


@cases.register("PUT /stories/{id}", expected_status=404)
async def overwrite_other_story(scenario):
    story = await create_other_story(scenario)
    body = build_story_body(await create_album(scenario.caller.owner))
    return build_put_request(scenario, f"/stories/{story['id']}", body)


@cases.register("PUT /stories/{id}", expected_status=404)
async def reference_other_album(scenario):
    body = build_story_body(await create_other_album(scenario), mode="album")
    return build_put_request(scenario, f"/stories/{uuid4()}", body)


@cases.register("PUT /stories/{id}", expected_status=404)
async def reference_other_photo(scenario):
    photo = await create_other_photo(scenario)
    body = build_story_body(await create_album(scenario.caller.owner), [photo])
    return build_put_request(scenario, f"/stories/{uuid4()}", body)


@cases.register("PUT /stories/{id}", expected_status=404)
async def reference_other_recording_from_story(scenario):
    recording = await upload_recording(scenario.other.owner)
    body = build_story_body(await create_album(scenario.caller.owner), recordingId=recording["id"])
    return build_put_request(scenario, f"/stories/{uuid4()}", body)


@cases.register("PUT /stories/{id}", expected_status=404)
async def reference_other_recording_from_slide(scenario):
    body = await create_story(scenario.caller.owner)
    body["slides"][0]["recordingId"] = (await upload_recording(scenario.other.owner))["id"]
    return build_put_request(scenario, f"/stories/{uuid4()}", body)


@cases.register("PUT /story-reactions/{id}", expected_status=404)
async def react_to_other_story(scenario):
    story = await create_other_story(scenario)
    return build_put_request(scenario, f"/story-reactions/{uuid4()}", {"storyId": story["id"]})


@cases.register("PUT /story-reactions/{id}", expected_status=404)
async def replay_other_reaction(scenario):
    reaction = await create_reaction(scenario.other.senior, await create_other_story(scenario))
    body = {"storyId": (await create_story(scenario.caller.owner))["id"]}
    return build_put_request(scenario, f"/story-reactions/{reaction['id']}", body)


@cases.register("PUT /play-logs/{id}", expected_status=404)
async def log_play_of_other_story(scenario):
    body = build_play_log_body(await create_other_story(scenario))
    return build_put_request(scenario, f"/play-logs/{uuid4()}", body)


@cases.register("PUT /play-logs/{id}", expected_status=404)
async def replay_other_play_log(scenario):
    play_log = await log_play(scenario.other.senior, await create_other_story(scenario))
    body = build_play_log_body(await create_story(scenario.caller.owner))
    return build_put_request(scenario, f"/play-logs/{play_log['id']}", body)


@cases.register("GET /stats", expected_status=200, check_response=assert_no_plays)
async def read_own_stats(scenario):
    await log_play(scenario.other.senior, await create_other_story(scenario))
    return scenario.caller.owner.client.build_request("GET", "/stats")


@cases.register("GET /notifications", expected_status=200)
async def list_own_notifications(scenario):
    await create_other_story(scenario)
    return scenario.caller.owner.client.build_request("GET", "/notifications")
