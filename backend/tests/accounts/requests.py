"""Request bodies and short request sequences for account tests."""

from uuid import UUID

from tests.support.factories import Account


def build_profile_body(**overrides):
    return {
        "displayName": "Claire",
        "language": "en",
        "role": "family",
        "timeZone": "America/Toronto",
        "country": "CA",
    } | overrides


def build_pairing_code_body(**overrides):
    return {"displayName": "Odette", "language": "fr"} | overrides


def build_pair_body(code, **fields):
    return {"code": code, "timeZone": "Europe/Paris"} | fields


async def create_pairing_code(owner, **overrides):
    body = build_pairing_code_body(**overrides)
    response = await owner.client.post("/group/pairing-codes", json=body)
    return response.raise_for_status().json()["code"]


async def pair_new_device(build_client, owner):
    body = build_pair_body(await create_pairing_code(owner))
    session = (await build_client().post("/auth/pair", json=body)).raise_for_status().json()
    user, token = session["user"], session["token"]
    return Account(UUID(user["id"]), owner.group_id, user["email"], token, build_client(token))


async def join_group(account, owner):
    body = build_pair_body(await create_pairing_code(owner))
    return await account.client.post("/group/join", json=body)


async def fetch_group(account):
    return (await account.client.get("/group")).raise_for_status().json()


async def post_invite(owner, email="lea@example.com", **fields):
    return await owner.client.post("/group/invites", json={"email": email} | fields)


async def create_invite(owner, email="lea@example.com", **fields):
    return (await post_invite(owner, email, **fields)).raise_for_status().json()


async def accept_invite(account, invite):
    return await account.client.post(f"/me/invites/{invite['id']}/accept")


async def transfer_ownership(owner, new_owner):
    return await owner.client.put("/group/owner", json={"userId": str(new_owner.id)})
