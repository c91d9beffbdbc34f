from uuid import uuid4

from httpx import AsyncClient

from tests.query_counts.scenario import Scenario

TIME_ZONE = "America/Toronto"
PROFILE = {"displayName": "Lea", "language": "en", "timeZone": TIME_ZONE, "country": "CA"}


async def enrol_user(scenario: Scenario, role: str) -> AsyncClient:
    email = f"{uuid4().hex}@example.com"
    anonymous_client = scenario.build_client()
    await anonymous_client.post("/auth/code", json={"email": email})
    credentials = {"email": email, "code": scenario.code_recorder.get_latest_code()}
    session = await anonymous_client.post("/auth/verify", json=credentials)
    client = scenario.build_client(session.json()["token"])
    await client.put("/me", json=PROFILE | {"role": role})
    return client


async def invite_user(scenario: Scenario, invitee: AsyncClient) -> str:
    """Return the invite's id."""
    email = (await invitee.get("/me")).json()["email"]
    invite = await scenario.owner.post("/group/invites", json={"email": email})
    return str(invite.json()["id"])


async def add_family_member(scenario: Scenario) -> None:
    invitee = await enrol_user(scenario, "family")
    await scenario.owner.delete(f"/group/invites/{await invite_user(scenario, invitee)}")
    await invitee.delete(f"/me/invites/{await invite_user(scenario, invitee)}")
    invite_id = await invite_user(scenario, invitee)
    await scenario.owner.get("/group/invites")
    await invitee.get(f"/invite/{invite_id}")
    await invitee.get("/me/invites")
    await invitee.post(f"/me/invites/{invite_id}/accept")
    await invitee.post("/pin-reset/code")
    await invitee.post("/pin-reset/verify", json={"code": scenario.code_recorder.get_latest_code()})
    await invitee.post("/auth/renew")
    await invitee.post("/auth/sign-out-others")
    await invitee.post("/auth/sign-out")


async def create_pairing_request(scenario: Scenario) -> dict[str, str]:
    senior = {"displayName": "Rose", "language": "en"}
    response = await scenario.owner.post("/group/pairing-codes", json=senior)
    return {"code": response.json()["code"], "timeZone": TIME_ZONE}


async def replace_senior_device(scenario: Scenario) -> None:
    pairing_request = await create_pairing_request(scenario)
    await scenario.build_client().post("/auth/pair/preview", json=pairing_request)
    await scenario.build_client().post("/auth/pair", json=pairing_request)
    await scenario.owner.delete("/group/senior-device")


async def join_as_senior(scenario: Scenario) -> None:
    senior = await enrol_user(scenario, "senior")
    await senior.post("/group/join", json=await create_pairing_request(scenario))


async def manage_group(scenario: Scenario) -> None:
    await scenario.owner.put("/group/country", json={"country": "US"})
    await scenario.owner.post("/group/purchases", json={"receipt": f"dev:share:active:{uuid4()}"})
    await scenario.owner.put("/group/owner", json={"userId": scenario.relative_id})
    await scenario.owner.post("/group/leave", json={})


async def remove_relative(scenario: Scenario) -> None:
    await scenario.owner.delete(f"/group/members/{scenario.relative_id}")


async def export_group(scenario: Scenario) -> None:
    await scenario.owner.get("/group/export")
    link = await scenario.owner.post("/group/export/links")
    await scenario.owner.get(link.json()["url"])


async def delete_group(scenario: Scenario) -> None:
    await scenario.relative.delete("/me", params={"removeStories": True})
    await scenario.owner.delete("/me")
