"""A device sends a code again after the first response was lost."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models.accounts.device_session import DeviceSession
from app.models.user import Role
from tests.accounts.requests import build_pair_body, create_pairing_code
from tests.support.responses import get_error

DEVICE_KEY = "0b9f6c1e-52a7-4d38-8f41-7c3e9a6d2b15"


@pytest.fixture(params=["/auth/pair", "/auth/verify"])
async def redeem_code(request, client, household, smtp_sink):
    """await redeem_code(**fields) sends the same valid code each time."""
    if request.param == "/auth/pair":
        body = build_pair_body(await create_pairing_code(household.owner))
    else:
        email = household.relative.email
        await client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": smtp_sink.get_latest_code(email)}
    return lambda **fields: client.post(request.param, json=body | fields)


async def test_retry_signs_the_same_device_in(redeem_code, build_client):
    lost_session = (await redeem_code(deviceKey=DEVICE_KEY)).json()

    session = (await redeem_code(deviceKey=DEVICE_KEY)).raise_for_status().json()

    assert (await build_client(session["token"]).get("/me")).json() == lost_session["user"]


async def test_retry_succeeds_after_the_code_lifetime(redeem_code, clock):
    await redeem_code(deviceKey=DEVICE_KEY)
    clock.shift(timedelta(hours=2))

    assert (await redeem_code(deviceKey=DEVICE_KEY)).status_code == 200


async def test_parallel_retries_share_one_session(redeem_code, fetch_rows):
    previous_ids = await fetch_rows(select(DeviceSession.id))

    responses = await asyncio.gather(*(redeem_code(deviceKey=DEVICE_KEY) for _ in range(4)))

    assert {response.status_code for response in responses} == {200}
    assert len(await fetch_rows(select(DeviceSession.id))) == len(previous_ids) + 1


@pytest.mark.parametrize("fields", [{}, {"deviceKey": str(uuid4())}], ids=["no key", "other key"])
async def test_used_code_is_refused_for_another_device(redeem_code, fields):
    await redeem_code(deviceKey=DEVICE_KEY)

    assert get_error(await redeem_code(**fields)) == (422, "invalid_code")


async def test_device_key_is_refused_without_its_code(redeem_code):
    await redeem_code(deviceKey=DEVICE_KEY)

    response = await redeem_code(deviceKey=DEVICE_KEY, code="00000000")

    assert get_error(response) == (422, "invalid_code")


async def test_retry_is_refused_once_the_device_is_unpaired(client, owner):
    body = build_pair_body(await create_pairing_code(owner), deviceKey=DEVICE_KEY)
    await client.post("/auth/pair", json=body)

    await owner.client.delete("/group/senior-device")

    assert get_error(await client.post("/auth/pair", json=body)) == (422, "invalid_code")


async def test_retry_can_preview_the_used_code(client, owner):
    body = build_pair_body(await create_pairing_code(owner), deviceKey=DEVICE_KEY)
    await client.post("/auth/pair", json=body)

    response = await client.post("/auth/pair/preview", json=body)

    assert response.json() == {"ownerName": "Claire", "seniorName": "Odette"}


async def test_signed_in_senior_can_retry_joining(factory, owner):
    senior = await factory.create_owner(role=Role.SENIOR)
    body = build_pair_body(await create_pairing_code(owner), deviceKey=DEVICE_KEY)
    await senior.client.post("/group/join", json=body)

    response = await senior.client.post("/group/join", json=body)

    assert response.raise_for_status().json()["user"]["groupId"] == str(owner.group_id)
