from uuid import uuid4

from tests.calendar.requests import build_put_request
from tests.isolation.registry import PRIVATE_TEXT, IsolationCases
from tests.routines.requests import (
    COMPLETIONS_PATH,
    build_completion_body,
    build_routine_body,
    save_completion,
    save_routine,
)

cases = IsolationCases()


async def create_other_routine(scenario):
    return await save_routine(scenario.other.owner, title=PRIVATE_TEXT)


async def create_other_completion(scenario):
    return await save_completion(scenario.other.senior, await create_other_routine(scenario))


@cases.register("GET /routines", expected_status=200)
async def list_own_routines(scenario):
    await create_other_routine(scenario)
    return scenario.caller.owner.client.build_request("GET", "/routines")


@cases.register("GET /routines/{id}", expected_status=404)
async def read_other_routine(scenario):
    routine = await create_other_routine(scenario)
    return scenario.caller.owner.client.build_request("GET", f"/routines/{routine['id']}")


@cases.register("PUT /routines/{id}", expected_status=404)
async def overwrite_other_routine(scenario):
    body = build_routine_body(id=(await create_other_routine(scenario))["id"])
    return build_put_request(scenario.caller.owner, "/routines", body)


@cases.register("DELETE /routines/{id}", expected_status=404)
async def delete_other_routine(scenario):
    routine = await create_other_routine(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/routines/{routine['id']}")


@cases.register("GET /routine-completions", expected_status=200)
async def list_own_completions(scenario):
    await create_other_completion(scenario)
    return scenario.caller.owner.client.build_request("GET", COMPLETIONS_PATH)


@cases.register("GET /activity", expected_status=200)
async def list_own_routine_activity(scenario):
    await create_other_completion(scenario)
    return scenario.caller.owner.client.build_request("GET", "/activity")


@cases.register("PUT /routine-completions/{id}", expected_status=404)
async def complete_other_routine(scenario):
    body = build_completion_body(await create_other_routine(scenario))
    path = f"{COMPLETIONS_PATH}/{uuid4()}"
    return scenario.caller.owner.client.build_request("PUT", path, json=body)


@cases.register("PUT /routine-completions/{id}", expected_status=404)
async def overwrite_other_completion(scenario):
    path = f"{COMPLETIONS_PATH}/{(await create_other_completion(scenario))['id']}"
    body = build_completion_body(await save_routine(scenario.caller.owner))
    return scenario.caller.owner.client.build_request("PUT", path, json=body)


@cases.register("DELETE /routine-completions/{id}", expected_status=404)
async def undo_other_completion(scenario):
    path = f"{COMPLETIONS_PATH}/{(await create_other_completion(scenario))['id']}"
    return scenario.caller.owner.client.build_request("DELETE", path)
