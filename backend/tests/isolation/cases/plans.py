from dev.receipt_verifier import DevReceiptVerifier
from tests.accounts.requests import build_profile_body, create_invite
from tests.isolation.registry import IsolationCases
from tests.plans.requests import build_purchase_body, post_purchase
from tests.stories.requests import create_story

cases = IsolationCases()
cases.allow_public("GET /invite/{id}")


@cases.register("POST /group/purchases", expected_status=422)
async def redeem_receipt_of_other_group(scenario):
    gateways = scenario.runtime.gateways
    scenario.monkeypatch.setattr(gateways, "receipt_verifier", DevReceiptVerifier())
    (await post_purchase(scenario.other.owner)).raise_for_status()
    body = build_purchase_body()
    return scenario.caller.owner.client.build_request("POST", "/group/purchases", json=body)


@cases.register("PUT /group/country", expected_status=204)
async def set_own_country(scenario):
    body = {"country": "FR"}
    return scenario.caller.owner.client.build_request("PUT", "/group/country", json=body)


@cases.register("PUT /group/owner", expected_status=404)
async def transfer_ownership_to_other_group(scenario):
    body = {"userId": str(scenario.other.relative.id)}
    return scenario.caller.owner.client.build_request("PUT", "/group/owner", json=body)


@cases.register("DELETE /group/members/{id}", expected_status=404)
async def remove_member_of_other_group(scenario):
    path = f"/group/members/{scenario.other.relative.id}"
    return scenario.caller.owner.client.build_request("DELETE", path)


@cases.register("POST /group/leave", expected_status=200)
async def leave_own_group(scenario):
    await create_story(scenario.other.relative)
    body = {"removeStories": True}
    return scenario.caller.relative.client.build_request("POST", "/group/leave", json=body)


@cases.register("POST /group/invites", expected_status=200)
async def invite_member_of_other_group(scenario):
    body = {"email": scenario.other.relative.email}
    return scenario.caller.owner.client.build_request("POST", "/group/invites", json=body)


@cases.register("GET /group/invites", expected_status=200)
async def list_sent_invites(scenario):
    await create_invite(scenario.other.owner)
    return scenario.caller.owner.client.build_request("GET", "/group/invites")


@cases.register("DELETE /group/invites/{id}", expected_status=404)
async def revoke_invite_of_other_group(scenario):
    invite = await create_invite(scenario.other.owner)
    return scenario.caller.owner.client.build_request("DELETE", f"/group/invites/{invite['id']}")


@cases.register("GET /me/invites", expected_status=200)
async def list_received_invites(scenario):
    await create_invite(scenario.other.owner)
    return scenario.caller.relative.client.build_request("GET", "/me/invites")


@cases.register("POST /me/invites/{id}/accept", expected_status=404)
async def accept_invite_for_other_address(scenario):
    path = f"/me/invites/{(await create_invite(scenario.other.owner))['id']}/accept"
    return scenario.caller.relative.client.build_request("POST", path)


@cases.register("PUT /me", expected_status=404)
async def enrol_with_invite_for_other_address(scenario):
    body = build_profile_body(inviteId=(await create_invite(scenario.other.owner))["id"])
    return (await scenario.factory.create_user()).client.build_request("PUT", "/me", json=body)


@cases.register("DELETE /me/invites/{id}", expected_status=204)
async def decline_invite_for_other_address(scenario):
    invite = await create_invite(scenario.other.owner)
    return scenario.caller.relative.client.build_request("DELETE", f"/me/invites/{invite['id']}")
