import re

from httpx import URL

from tests.accounts.requests import build_pair_body, create_invite, create_pairing_code
from tests.guest_uploads.requests import create_link, get_link_token
from tests.media.requests import upload_photo
from tests.support.waiting import wait_until


async def build_requests_by_secret(owner, album, smtp_sink):
    """Obtain one secret of each kind, and build the request that uses it."""
    client = owner.client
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


async def test_logs_hold_no_secret_after_successes_and_failures(
    api_process,
    remote_owner,
    album,
    factory,
    settings,
    proxies,
    start_worker,
    smtp_sink,
    connect_socket,
):
    worker = await start_worker()
    requests_by_secret = await build_requests_by_secret(remote_owner, album, smtp_sink)

    async def use_secrets():
        await connect_socket(remote_owner.token, api_process.url)
        send_request = remote_owner.client.send
        return {(await send_request(request)).is_success for request in requests_by_secret.values()}

    async with proxies["database_url"].cause_outage():
        assert await use_secrets() == {False}
    assert await use_secrets() == {True}
    await factory.grant_plan(remote_owner.group_id)
    async with proxies["smtp_url"].cause_outage():
        invite = await create_invite(remote_owner)
        await wait_until(lambda: "ServiceUnavailableError" in worker.log)
    await wait_until(lambda: "POST /group/invites" in api_process.log)

    log = api_process.log + worker.log
    secrets = [*requests_by_secret, invite["id"], settings.secret_key.get_secret_value()]
    assert [
        secret for secret in secrets if re.search(rf"(?<!\d){re.escape(secret)}(?!\d)", log)
    ] == []
