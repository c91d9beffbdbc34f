import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.accounts.pairing_code import PairingCode
from app.services.accounts.pairing_service import FAILURES_PER_CLIENT
from tests.accounts.requests import (
    build_pair_body,
    build_pairing_code_body,
    create_pairing_code,
    fetch_group,
)
from tests.support.responses import get_error


async def pair_device(client, code):
    return await client.post("/auth/pair", json=build_pair_body(code))


async def test_code_has_eight_unambiguous_characters(owner):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", await create_pairing_code(owner))


async def test_code_signs_device_in_as_senior(client, build_client, owner):
    session = (await pair_device(client, await create_pairing_code(owner))).json()

    senior = (await build_client(session["token"]).get("/me")).json()
    assert senior == session["user"]
    assert (senior["displayName"], senior["language"], senior["role"]) == ("Odette", "fr", "senior")
    assert (senior["email"], senior["isPaired"]) == (None, True)
    assert senior["groupId"] == str(owner.group_id)


async def test_pairing_sets_senior_and_time_zone_of_group(client, owner):
    senior = (await pair_device(client, await create_pairing_code(owner))).json()["user"]

    group = await fetch_group(owner)
    assert (group["seniorUserId"], group["timeZone"]) == (senior["id"], "Europe/Paris")


async def test_pairing_notifies_owner(client, owner, connect_socket):
    socket = await connect_socket(owner.token)

    await pair_device(client, await create_pairing_code(owner))

    assert "group" in await socket.drain_changed_resources()


async def test_code_ignores_case_spaces_and_dashes(client, owner):
    code = (await create_pairing_code(owner)).lower()

    assert (await pair_device(client, f" {code[:4]} - {code[4:]} ")).status_code == 200


async def test_code_works_once_even_in_parallel(client, owner):
    code = await create_pairing_code(owner)

    responses = await asyncio.gather(*(pair_device(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_new_code_invalidates_the_earlier_one(client, owner):
    earlier_code = await create_pairing_code(owner)

    await create_pairing_code(owner)

    assert get_error(await pair_device(client, earlier_code)) == (422, "invalid_code")


async def test_code_expires_after_thirty_minutes(client, owner, clock):
    code = await create_pairing_code(owner)

    clock.shift(timedelta(minutes=30))

    assert get_error(await pair_device(client, code)) == (422, "code_expired")


async def test_failed_attempts_are_rate_limited(client, owner):
    code = await create_pairing_code(owner)
    for _ in range(FAILURES_PER_CLIENT.rate.amount):
        await client.post("/auth/pair/preview", json={"code": "00000000"})

    assert get_error(await pair_device(client, code)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/group/pairing-codes"), ("DELETE", "/group/senior-device")]
)
async def test_only_owner_manages_pairing(household, method, path):
    response = await household.relative.client.request(method, path, json=build_pairing_code_body())

    assert get_error(response) == (403, "owner_required")


async def test_unused_code_does_not_affect_paired_device(household):
    await create_pairing_code(household.owner, displayName="Mamie")

    assert (await household.senior.client.get("/me")).json()["displayName"] == "Odette"


async def test_pairing_again_keeps_user_id(client, household):
    response = await pair_device(client, await create_pairing_code(household.owner))

    assert response.json()["user"]["id"] == str(household.senior.id)


async def test_pairing_again_revokes_previous_device(client, household):
    await pair_device(client, await create_pairing_code(household.owner))

    assert get_error(await household.senior.client.get("/me")) == (401, "session_revoked")


async def test_pairing_again_changes_paired_at(client, owner):
    await pair_device(client, await create_pairing_code(owner))
    first_paired_at = (await fetch_group(owner))["members"][-1]["pairedAt"]

    await pair_device(client, await create_pairing_code(owner))

    assert (await fetch_group(owner))["members"][-1]["pairedAt"] > first_paired_at


async def test_unpairing_revokes_device(household):
    await household.owner.client.delete("/group/senior-device")

    assert get_error(await household.senior.client.get("/me")) == (401, "session_revoked")


async def test_unpairing_keeps_senior_in_group(household):
    await household.owner.client.delete("/group/senior-device")

    senior = (await fetch_group(household.owner))["members"][-1]
    assert (senior["id"], senior["isPaired"]) == (str(household.senior.id), False)


async def test_pairing_after_unpairing_keeps_user_id(client, household):
    await household.owner.client.delete("/group/senior-device")

    senior = (await pair_device(client, await create_pairing_code(household.owner))).json()["user"]

    assert (senior["id"], senior["isPaired"]) == (str(household.senior.id), True)


async def test_unpairing_without_senior_returns_204(owner):
    assert (await owner.client.delete("/group/senior-device")).status_code == 204


async def test_preview_names_owner_and_senior(client, owner):
    code = await create_pairing_code(owner)

    response = await client.post("/auth/pair/preview", json={"code": code})

    assert response.json() == {"ownerName": "Claire", "seniorName": "Odette"}


async def test_preview_does_not_consume_code(client, owner):
    code = await create_pairing_code(owner)

    (await client.post("/auth/pair/preview", json={"code": code})).raise_for_status()

    assert (await pair_device(client, code)).status_code == 200


async def test_preview_refuses_code_of_unexpected_group(client, owner, household):
    body = {"code": await create_pairing_code(owner), "expectedGroupId": str(household.group_id)}

    response = await client.post("/auth/pair/preview", json=body)

    assert get_error(response) == (422, "code_of_other_group")


async def test_preview_accepts_code_of_expected_group(client, owner):
    body = {"code": await create_pairing_code(owner), "expectedGroupId": str(owner.group_id)}

    assert (await client.post("/auth/pair/preview", json=body)).status_code == 200


async def test_purge_deletes_only_expired_codes(factory, owner, clock, task_queue, fetch_rows):
    await create_pairing_code(await factory.create_owner(), displayName="Expired")
    clock.shift(timedelta(days=2))
    await create_pairing_code(owner, displayName="Valid")

    await task_queue.run_task("purge_pairing_codes")

    assert await fetch_rows(select(PairingCode.senior_name)) == ["Valid"]
