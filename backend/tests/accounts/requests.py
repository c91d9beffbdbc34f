"""Request bodies and short request sequences for account tests."""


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


def build_pair_body(code):
    return {"code": code, "timeZone": "Europe/Paris"}


async def create_pairing_code(owner, **overrides):
    body = build_pairing_code_body(**overrides)
    response = await owner.client.post("/group/pairing-codes", json=body)
    return response.raise_for_status().json()["code"]


async def fetch_group(account):
    return (await account.client.get("/group")).raise_for_status().json()
