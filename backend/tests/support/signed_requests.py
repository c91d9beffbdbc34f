from uuid import uuid4

from httpx import URL

from tests.accounts.requests import build_pair_body, create_pairing_code
from tests.guest_uploads.requests import create_link, get_link_token
from tests.media.requests import create_album, upload_photo


async def build_requests_by_secret(owner, smtp_sink):
    """Obtain one secret of each kind that SECRET_KEY signs or hashes, and a request to use it."""
    client = owner.client
    album = await create_album(owner)
    await client.post("/auth/code", json={"email": owner.email})
    used_code, device_key = smtp_sink.get_latest_code(owner.email), str(uuid4())
    redemption = {"email": owner.email, "code": used_code, "deviceKey": device_key}
    (await client.post("/auth/verify", json=redemption)).raise_for_status()
    await client.post("/auth/code", json={"email": owner.email})
    sign_in_code = smtp_sink.get_latest_code(owner.email)
    await client.post("/pin-reset/code")
    pin_reset_code = smtp_sink.get_latest_code(owner.email)
    pairing_code = await create_pairing_code(owner)
    link_token = get_link_token(await create_link(owner, album))
    photo_url = URL((await upload_photo(owner, album))["displayUrl"])
    export_url = URL((await client.post("/group/export/links")).json()["url"])
    return {
        owner.token: client.build_request("POST", "/auth/renew"),
        device_key: client.build_request("POST", "/auth/verify", json=redemption),
        sign_in_code: client.build_request(
            "POST", "/auth/verify", json={"email": owner.email, "code": sign_in_code}
        ),
        pin_reset_code: client.build_request(
            "POST", "/pin-reset/verify", json={"code": pin_reset_code}
        ),
        pairing_code: client.build_request(
            "POST", "/auth/pair", json=build_pair_body(pairing_code)
        ),
        link_token: client.build_request(
            "GET", "/guest/link", headers={"Authorization": f"Bearer {link_token}"}
        ),
        photo_url.params["signature"]: client.build_request("GET", photo_url.raw_path.decode()),
        export_url.params["token"]: client.build_request("GET", export_url.raw_path.decode()),
    }
