from contextlib import aclosing

import pytest

from app.application import build_app
from app.schemas.base import ApiModel
from app.schemas.fields import DisplayName
from app.services.accounts.access_service import require_owner
from app.sockets.router import SocketRouter
from tests.support.live_server import serve_app

router = SocketRouter()


class RenamePayload(ApiModel):
    display_name: DisplayName


@router.on_event("example:rename", RenamePayload)
async def rename_owner(unit_of_work, connection, payload):
    member = await connection.load_member(unit_of_work)
    require_owner(member)
    member.user.display_name = payload.display_name
    return payload


@router.on_event("example:fail", ApiModel)
async def raise_unexpected_error(unit_of_work, connection, payload):
    raise LookupError("internal state")


@router.on_disconnect
async def emit_disconnected(unit_of_work, connection):
    unit_of_work.emit_to_user(connection.user_id, "example:disconnected", connection.socket_id)


@pytest.fixture(scope="module")
async def server_url(settings, gateways):
    app = build_app(settings, gateways)
    app.state.socket_dispatcher.include_router(router)
    async with aclosing(app.state.runtime), serve_app(app) as url:
        yield url


async def test_handler_result_is_acknowledged_after_commit(owner, connect_socket):
    socket = await connect_socket(owner.token)

    acknowledgement = await socket.call("example:rename", {"displayName": " Zoé "})

    assert acknowledgement == {"displayName": "Zoé"}
    assert (await owner.client.get("/me")).json()["displayName"] == "Zoé"


@pytest.mark.parametrize("payload", [None, "text", {"displayName": ""}])
async def test_invalid_payload_is_acknowledged_as_error(owner, connect_socket, payload):
    socket = await connect_socket(owner.token)

    assert (await socket.call("example:rename", payload))["code"] == "validation_failed"


async def test_api_error_is_acknowledged_with_its_code(household, connect_socket):
    socket = await connect_socket(household.relative.token)

    assert (await socket.call("example:rename", {"displayName": "Zoé"}))["code"] == "owner_required"


async def test_unexpected_error_is_acknowledged_without_its_message(owner, connect_socket):
    socket = await connect_socket(owner.token)

    acknowledgement = await socket.call("example:fail", {})

    assert acknowledgement == {"code": "internal_error", "detail": "unexpected server error"}


async def test_disconnect_callback_receives_closed_connection(owner, connect_socket):
    observer = await connect_socket(owner.token)
    socket = await connect_socket(owner.token)
    socket_id = socket.client.get_sid()

    await socket.disconnect()

    assert await observer.wait_for_event("example:disconnected") == socket_id
