"""Every operation in openapi.json is either declared public or has an isolation case."""

import json
import re
from types import SimpleNamespace
from uuid import uuid4

import pytest

from app.models.group import Plan
from tests.isolation.cases import (
    accounts,
    calendar,
    calls,
    care,
    exchange,
    guest_uploads,
    media,
    messages,
    plans,
    privacy,
    routines,
    stories,
    weather,
)
from tests.isolation.registry import PRIVATE_TEXT, normalize_operation
from tests.isolation.snapshot import take_group_snapshot
from tests.support.databases import BACKEND_DIRECTORY

OPENAPI_PATHS = json.loads((BACKEND_DIRECTORY / "openapi.json").read_bytes())["paths"]
OPERATIONS = {
    normalize_operation(f"{method.upper()} {path}")
    for path, path_item in OPENAPI_PATHS.items()
    for method in path_item
}
REGISTRIES = [
    accounts.cases,
    calendar.cases,
    calls.cases,
    care.cases,
    exchange.cases,
    guest_uploads.cases,
    media.cases,
    messages.cases,
    plans.cases,
    privacy.cases,
    routines.cases,
    stories.cases,
    weather.cases,
]
CASES = [case for registry in REGISTRIES for case in registry.cases]
COVERED_OPERATIONS = {case.operation for case in CASES}
PUBLIC_OPERATIONS = set().union(*(registry.public_operations for registry in REGISTRIES))
PROTECTED_OPERATIONS = sorted(OPERATIONS - PUBLIC_OPERATIONS)


@pytest.fixture
async def scenario(factory, runtime, smtp_sink, task_queue, monkeypatch):
    """Two households with the full plan, so that no plan gate hides a missing check."""
    caller = await factory.create_household()
    other = await factory.create_household(display_name=PRIVATE_TEXT)
    for household in (caller, other):
        await factory.grant_plan(household.group_id, Plan.SHARE_MESSAGING)
    return SimpleNamespace(
        caller=caller,
        other=other,
        factory=factory,
        monkeypatch=monkeypatch,
        runtime=runtime,
        smtp_sink=smtp_sink,
        task_queue=task_queue,
    )


def matches_operation(request, operation):
    pattern = "[^/]+".join(map(re.escape, operation.split("{}")))
    return re.fullmatch(pattern, f"{request.method} {request.url.path}")


def find_leaked_values(response, private_values):
    """A response may echo a value that its own request supplied."""
    request_bytes = response.request.url.raw_path + response.request.content
    encoded_values = (str(value).encode() for value in private_values)
    return [
        value
        for value in encoded_values
        if value in response.content and value not in request_bytes
    ]


@pytest.mark.parametrize("token", [None, "malformed"])
@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
async def test_protected_operation_returns_401_without_valid_token(build_client, operation, token):
    method, path = operation.replace("{}", str(uuid4())).split()

    response = await build_client(token).request(
        method, path, content="{", headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 401, (
        f"{operation} needs a CurrentMember parameter or, if it is public by design, "
        f'cases.allow_public("{operation}") in tests/isolation/cases/<feature>.py'
    )


@pytest.mark.parametrize(
    "case", CASES, ids=lambda case: f"{case.operation} {case.build_request.__name__}"
)
async def test_operation_does_not_reach_another_group(
    case, scenario, client, runtime, connect_socket
):
    other = scenario.other
    request = await case.build_request(scenario)
    await request.aread()
    other_socket = await connect_socket(other.owner.token)
    snapshot = await take_group_snapshot(runtime.engine, other.group_id)
    private_values = [PRIVATE_TEXT, other.owner.email, other.relative.email, *snapshot.row_ids]

    response = await client.send(request)

    assert matches_operation(request, case.operation)
    assert response.status_code == case.expected_status, response.text
    assert find_leaked_values(response, private_values) == []
    assert await take_group_snapshot(runtime.engine, other.group_id) == snapshot
    assert await other_socket.drain_events() == []
    if case.check_response:
        case.check_response(response)


def test_every_protected_operation_has_a_case():
    missing_cases = [
        f'@cases.register("{operation}", expected_status=...)'
        for operation in PROTECTED_OPERATIONS
        if operation not in COVERED_OPERATIONS
    ]

    assert not missing_cases, "\n".join(
        ["Add to tests/isolation/cases/<feature>.py, as in cases/accounts.py:", *missing_cases]
    )


def test_every_declared_operation_is_in_openapi_document():
    unknown_operations = (COVERED_OPERATIONS | PUBLIC_OPERATIONS) - OPERATIONS

    assert not unknown_operations, "Correct these operations, or run `npm run api:generate`."
