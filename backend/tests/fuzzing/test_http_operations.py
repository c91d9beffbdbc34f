"""Fuzzes every operation in openapi.json that takes input. FUZZ_EXAMPLE_COUNT lengthens the run."""

import json
from functools import partial
from types import SimpleNamespace
from unittest.mock import AsyncMock
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
import schemathesis

from dev.receipt_verifier import DevReceiptVerifier
from dev.weather_provider import SampleWeatherProvider
from tests.fuzzing.database_snapshot import take_database_snapshot
from tests.fuzzing.preconditions import PRECONDITIONS
from tests.fuzzing.runner import fuzz_operation, list_operations
from tests.media.media_files import encode_photo, encode_recording
from tests.messages.requests import GROUP_NUMBER, SENDER_NUMBER, build_signed_headers
from tests.support.databases import BACKEND_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")
OPERATIONS = [
    operation
    for operation in list_operations(SCHEMA)
    if operation.definition.raw.keys() & {"parameters", "requestBody"}
]
OVERRIDES = {
    # The server caps updatedAt at its own clock, so this one wins against the stored row.
    "updated_at": "2199-01-01T00:00:00Z",
    # build_request replaces this timestamp with the current one, and signs the body.
    "veranda_timestamp": 0,
    "from_number": SENDER_NUMBER,
    "to_number": GROUP_NUMBER,
}


def encode_value(value):
    return str(value).encode(errors="surrogatepass")


def build_request(client, operation, operation_input):
    path = operation.path.format_map(
        {name: quote(encode_value(value), "%") for name, value in operation_input["path"].items()}
    )
    query = {name: value for name, value in operation_input["query"].items() if value is not None}
    url = f"{path}?{urlencode(query, doseq=True, errors='surrogatepass')}"
    headers = {name: encode_value(value) for name, value in operation_input["headers"].items()}
    body = operation_input["body"]
    if "multipart/form-data" in operation.get_request_payload_content_types():
        content = encode_recording() if operation.path == "/recordings" else encode_photo()
        media_id = body.get("id") if isinstance(body, dict) else body
        files = {"id": (None, encode_value(media_id)), "file": content}
        return client.build_request(operation.method, url, headers=headers, files=files)
    headers["Content-Type"] = "application/json"
    content = body if isinstance(body, bytes) else json.dumps(body).encode()
    if headers.get("Veranda-Timestamp") == b"0":
        headers |= build_signed_headers(content)
    return client.build_request(operation.method, url, headers=headers, content=content)


async def send_request(clients, operation, operation_input):
    """Send as each of clients in turn, until one of them is allowed to."""
    for client in clients:
        try:
            response = await client.send(build_request(client, operation, operation_input))
            assert not response.is_server_error, response.text
        except Exception as error:
            error.add_note(f"{operation.label} with {operation_input!a}")
            raise
        if response.status_code not in (401, 403):
            break
    return response.is_success


async def send_input(clients, operation, operation_input):
    is_accepted = await send_request(clients, operation, operation_input)
    if is_accepted and operation.method == "put" and operation_input["path"]:
        # A stored id updates a row, and a new id creates one.
        new_ids = dict.fromkeys(operation_input["path"], uuid4())
        await send_request(clients, operation, operation_input | {"path": new_ids})
    return is_accepted


async def fuzz_http_operation(scenario, operation):
    """Return whether the server accepted any input."""
    runtime, clients = scenario.runtime, scenario.clients
    if operation.label not in PRECONDITIONS:
        return await fuzz_operation(
            runtime, operation, partial(send_input, clients, operation), OVERRIDES
        )

    values, sender = await PRECONDITIONS[operation.label](scenario)
    restore_rows = await take_database_snapshot(runtime.engine)

    async def send_input_and_restore_rows(operation_input):
        is_accepted = await send_input(
            [sender.client] if sender else clients, operation, operation_input
        )
        # An accepted input can consume the precondition, as it does a code or an invite.
        if is_accepted:
            await restore_rows()
        return is_accepted

    return await fuzz_operation(runtime, operation, send_input_and_restore_rows, OVERRIDES | values)


@pytest.fixture
def scenario(factory, household, filled_database, runtime, gateways, smtp_sink, monkeypatch):
    monkeypatch.setattr(gateways, "weather", SampleWeatherProvider())
    monkeypatch.setattr(gateways, "receipt_verifier", DevReceiptVerifier())
    # A 429 would keep the later inputs from reaching their service.
    monkeypatch.setattr(runtime.rate_limiter, "hit", AsyncMock(return_value=True))
    accounts = (household.relative, household.owner, household.senior, filled_database.guest)
    return SimpleNamespace(
        clients=[account.client for account in accounts],
        factory=factory,
        household=household,
        runtime=runtime,
        smtp_sink=smtp_sink,
    )


@pytest.mark.parametrize("method", sorted({operation.method for operation in OPERATIONS}))
async def test_generated_requests_get_no_server_error(method, scenario, runtime, subtests):
    restore_rows = await take_database_snapshot(runtime.engine)

    for operation in (operation for operation in OPERATIONS if operation.method == method):
        await restore_rows()
        with subtests.test(operation.label):
            assert await fuzz_http_operation(scenario, operation), (
                "Every input was refused. Add the operation to PRECONDITIONS."
            )
