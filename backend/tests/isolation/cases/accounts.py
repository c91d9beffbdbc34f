from tests.accounts.requests import (
    build_pair_body,
    build_pairing_code_body,
    build_profile_body,
    create_pairing_code,
)
from tests.isolation.registry import IsolationCases

cases = IsolationCases()
cases.allow_public(
    "GET /health",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/pair",
    "POST /auth/pair/preview",
)


@cases.register("POST /auth/renew", expected_status=200)
async def renew_own_token(scenario):
    return scenario.caller.owner.client.build_request("POST", "/auth/renew")


@cases.register("POST /auth/sign-out", expected_status=204)
async def revoke_own_session(scenario):
    return scenario.caller.owner.client.build_request("POST", "/auth/sign-out")


@cases.register("POST /auth/sign-out-others", expected_status=204)
async def revoke_own_other_sessions(scenario):
    return scenario.caller.owner.client.build_request("POST", "/auth/sign-out-others")


@cases.register("GET /group/revisions", expected_status=200)
async def read_own_revisions(scenario):
    return scenario.caller.owner.client.build_request("GET", "/group/revisions")


@cases.register("GET /me", expected_status=200)
async def read_own_profile(scenario):
    return scenario.caller.owner.client.build_request("GET", "/me")


@cases.register("PUT /me", expected_status=200)
async def put_profile_with_other_group_ids(scenario):
    body = build_profile_body(id=str(scenario.other.owner.id), groupId=str(scenario.other.group_id))
    return scenario.caller.owner.client.build_request("PUT", "/me", json=body)


@cases.register("GET /group", expected_status=200)
async def read_own_group(scenario):
    return scenario.caller.owner.client.build_request("GET", "/group")


@cases.register("POST /group/pairing-codes", expected_status=200)
async def create_code_with_other_group_id(scenario):
    body = build_pairing_code_body(groupId=str(scenario.other.group_id))
    return scenario.caller.owner.client.build_request("POST", "/group/pairing-codes", json=body)


@cases.register("POST /group/join", expected_status=403)
async def move_paired_device_to_other_group(scenario):
    body = build_pair_body(await create_pairing_code(scenario.other.owner))
    return scenario.caller.senior.client.build_request("POST", "/group/join", json=body)


@cases.register("DELETE /group/senior-device", expected_status=204)
async def unpair_own_senior(scenario):
    await create_pairing_code(scenario.other.owner)
    return scenario.caller.owner.client.build_request("DELETE", "/group/senior-device")
