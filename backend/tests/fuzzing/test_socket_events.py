"""Fuzzes the payload of every socket event."""

from uuid import uuid4

import pytest
import schemathesis
from fastapi import FastAPI

from app.application import SOCKET_ROUTERS
from tests.calls.devices import Device, connect_call
from tests.fuzzing.generation import EXTREME_TEXTS
from tests.fuzzing.runner import fuzz_operation, list_operations
from tests.stories.requests import create_story


def build_event_schema():
    """Describe each event as POST /<event name>, for schemathesis to generate its payloads."""
    app = FastAPI()
    for router in SOCKET_ROUTERS:
        for route in router.event_routes:

            @app.post(f"/{route.event_name}")
            def receive_event(payload: route.payload_model): ...

    return schemathesis.openapi.from_dict(app.openapi())


@pytest.mark.parametrize(
    "operation", list_operations(build_event_schema()), ids=lambda operation: operation.path[1:]
)
async def test_generated_payloads_get_no_server_error(
    operation, household, factory, runtime, connect_socket
):
    await factory.grant_plan(household.group_id)
    story = await create_story(household.owner)
    caller = Device(household.owner, await connect_socket(household.owner.token))
    callee = Device(household.senior, await connect_socket(household.senior.token))
    event_name = operation.path[1:]
    if event_name == "call:answer":
        await callee.start_call(caller.account)
    else:
        await connect_call(caller, callee, kind="guided", storyId=story["id"])
    ring_values = {"call_id": str(uuid4()), "kind": "guided", "story_id": story["id"]}

    async def send_input(event_input):
        acknowledgement = await caller.socket.call(event_name, event_input["body"])
        code = acknowledgement.get("code")
        assert code not in ("internal_error", "service_unavailable"), ascii(event_input)
        return code is None

    overrides = ring_values if event_name == "call:ring" else {}

    assert await fuzz_operation(runtime, operation, send_input, overrides), (
        "Every input was refused."
    )


@pytest.mark.parametrize("token", EXTREME_TEXTS, ids=range(len(EXTREME_TEXTS)))
async def test_extreme_token_is_refused_as_invalid(connect_socket, token):
    socket = await connect_socket(token)

    assert socket.connect_error["code"] == "invalid_token"
