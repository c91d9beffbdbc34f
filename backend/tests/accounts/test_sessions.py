import secrets
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import delete

from app.models.user import User
from app.services.accounts.session_service import load_identity
from app.services.accounts.token_service import decode_token, encode_token
from app.sockets import dispatcher
from app.unit_of_work import open_unit_of_work
from tests.support.databases import delete_redis_keys
from tests.support.live_server import RecordingSocket
from tests.support.responses import get_error
from tests.support.waiting import wait_until


async def test_token_names_user_and_session_for_one_year(owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})

    assert claims.keys() == {"sub", "sid", "iat", "exp"}
    assert claims["sub"] == str(owner.id)
    assert timedelta(seconds=claims["exp"] - claims["iat"]) == timedelta(days=365)


async def test_expired_token_is_invalid(owner, clock):
    clock.shift(timedelta(days=366))

    assert get_error(await owner.client.get("/me")) == (401, "invalid_token")


async def test_token_signed_with_another_key_is_invalid(owner, settings, build_client):
    other_settings = settings.model_copy(update={"secret_key": SecretStr(secrets.token_hex(32))})
    token = encode_token(other_settings, owner.id, decode_token(settings, owner.token).session_id)

    assert get_error(await build_client(token).get("/me")) == (401, "invalid_token")


async def test_unknown_session_is_invalid_and_not_revoked(owner, settings, build_client):
    token = encode_token(settings, owner.id, uuid4())

    assert get_error(await build_client(token).get("/me")) == (401, "invalid_token")


async def test_session_of_deleted_user_is_revoked(runtime, household):
    async with open_unit_of_work(runtime) as unit_of_work:
        await unit_of_work.session.execute(delete(User).filter_by(id=household.relative.id))

    assert get_error(await household.relative.client.get("/me")) == (401, "session_revoked")


async def test_renewed_token_outlives_previous_token(owner, clock, build_client):
    clock.shift(timedelta(days=300))
    token = (await owner.client.post("/auth/renew")).json()["token"]

    clock.shift(timedelta(days=300))

    assert (await build_client(token).get("/me")).status_code == 200


async def test_lost_renewal_response_after_ninety_days_keeps_device_signed_in(household, clock):
    clock.shift(timedelta(days=90))

    (await household.senior.client.post("/auth/renew")).raise_for_status()

    assert (await household.senior.client.get("/me")).status_code == 200


async def test_sign_out_revokes_every_token_of_session(owner, build_client):
    token = (await owner.client.post("/auth/renew")).json()["token"]

    await owner.client.post("/auth/sign-out")

    assert get_error(await build_client(token).get("/me")) == (401, "session_revoked")


async def test_sign_out_keeps_other_device_signed_in(factory, owner, connect_socket):
    other_device = await factory.create_session(owner)
    socket = await connect_socket(other_device.token)

    await owner.client.post("/auth/sign-out")

    assert (await other_device.client.get("/me")).status_code == 200
    assert await socket.drain_events() == []


async def test_paired_device_cannot_sign_out(household):
    response = await household.senior.client.post("/auth/sign-out")

    assert get_error(response) == (403, "paired_device_forbidden")


@pytest.mark.parametrize("token", [None, "", "malformed", 42])
async def test_socket_refuses_invalid_token(connect_socket, token):
    socket = await connect_socket(token)

    assert socket.connect_error["code"] == "invalid_token"


async def test_socket_refuses_revoked_session(owner, connect_socket):
    await owner.client.post("/auth/sign-out")

    socket = await connect_socket(owner.token)

    assert socket.connect_error["code"] == "session_revoked"


async def test_sign_out_disconnects_socket(owner, connect_socket):
    socket = await connect_socket(owner.token)

    await owner.client.post("/auth/sign-out")

    await wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session:revoked", {"reason": "signed_out"})]


async def test_unpairing_disconnects_socket_on_another_instance(
    household, connect_socket, second_server_url
):
    socket = await connect_socket(household.senior.token, second_server_url)

    await household.owner.client.delete("/group/senior-device")

    await wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session:revoked", {"reason": "unpaired"})]


async def test_sign_out_disconnects_socket_after_redis_lost_its_data(
    owner, connect_socket, second_server_url, runtime
):
    socket = await connect_socket(owner.token, second_server_url)
    await delete_redis_keys(runtime)

    await owner.client.post("/auth/sign-out")

    await wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session:revoked", {"reason": "signed_out"})]


async def test_sign_out_closes_socket_that_is_still_connecting(
    owner, runtime, server_url, monkeypatch
):
    async def load_identity_then_sign_out(unit_of_work, session_id):
        await load_identity(unit_of_work, session_id)
        await owner.client.post("/auth/sign-out")

    monkeypatch.setattr(dispatcher, "load_identity", load_identity_then_sign_out)
    socket = RecordingSocket(runtime)

    await socket.begin_connection(server_url, owner.token)

    await wait_until(lambda: socket.client.eio.state == "disconnected")
    assert not socket.is_connected
