import json
from uuid import uuid4

import pytest
from fastapi import Request
from httpx import ASGITransport, AsyncClient

from app.application import build_http_api
from app.models.accounts.device_session import DeviceSession
from app.routes.body_limit import MAX_JSON_BODY_BYTES, begin_upload
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from tests.accounts.requests import build_profile_body
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
MALFORMED_BODIES = [b"{", '{"displayName": "Zoé"}'.encode("latin-1")]
CHUNK = b" " * 1024**2


class ChunkedBody:
    def __init__(self, chunk_count):
        self.chunk_count = chunk_count
        self.read_chunk_count = 0

    async def __aiter__(self):
        for _ in range(self.chunk_count):
            self.read_chunk_count += 1
            yield CHUNK


@pytest.fixture
def example_client(runtime, owner):
    """The owner's client for an app with example routes."""
    app = build_http_api()
    app.state.runtime = runtime

    @app.post("/example-upload")
    async def receive_upload(request: Request, unit_of_work: CurrentUnitOfWork, _: CurrentMember):
        await begin_upload(request, unit_of_work, 6 * len(CHUNK))
        return [runtime.engine.pool.checkedout() async for _ in request.stream()]

    @app.post("/example-failed-commit")
    async def violate_foreign_key(unit_of_work: CurrentUnitOfWork):
        unit_of_work.session.add(DeviceSession(user_id=uuid4()))

    return AsyncClient(
        transport=ASGITransport(app), base_url=owner.client.base_url, headers=owner.client.headers
    )


@pytest.mark.parametrize("display_name", ["a\x00b", "a\ud83db"], ids=["NUL", "lone surrogate"])
async def test_unstorable_text_returns_422_naming_field(owner, display_name):
    content = json.dumps(build_profile_body(displayName=display_name))

    response = await owner.client.put("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")
    assert "displayName" in response.json()["detail"]


@pytest.mark.parametrize("content", MALFORMED_BODIES)
async def test_malformed_body_without_token_returns_401(client, content):
    response = await client.put("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("content", MALFORMED_BODIES)
async def test_malformed_body_returns_422(owner, content):
    response = await owner.client.put("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_unknown_path_returns_error_body(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_declared_oversized_body_is_refused_unread(client):
    body = ChunkedBody(5)
    headers = JSON_HEADERS | {"Content-Length": str(5 * len(CHUNK))}

    response = await client.post("/auth/code", content=body, headers=headers)

    assert get_error(response) == (413, "body_too_large")
    assert response.json()["limit"] == MAX_JSON_BODY_BYTES
    assert body.read_chunk_count == 0


async def test_chunked_oversized_body_is_refused_at_limit(client):
    body = ChunkedBody(50)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert body.read_chunk_count == 5


async def test_upload_holds_no_database_connection(example_client):
    response = await example_client.post("/example-upload", content=ChunkedBody(6))

    assert set(response.json()) == {0}


async def test_upload_has_its_own_limit(example_client):
    response = await example_client.post("/example-upload", content=ChunkedBody(7))

    assert get_error(response) == (413, "file_too_large")


async def test_failed_commit_is_not_acknowledged(example_client):
    assert get_error(await example_client.post("/example-failed-commit")) == (500, "internal_error")
