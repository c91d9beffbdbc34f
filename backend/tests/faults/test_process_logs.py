"""The log output of the production processes."""

import re
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import text

from tests.accounts.requests import create_invite
from tests.calendar.requests import build_event_body, put_row
from tests.media.requests import build_media_path, post_upload
from tests.support.signed_requests import build_requests_by_secret
from tests.support.waiting import wait_until

PRIVATE_WORD = "oncologist"
TIME_PATTERN = r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}\+00:00"


@asynccontextmanager
async def refuse_events(engine):
    """PostgreSQL's error for a violated constraint quotes the whole row."""
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE events ADD CONSTRAINT refusal CHECK (false)"))
    try:
        yield
    finally:
        async with engine.begin() as connection:
            await connection.execute(text("ALTER TABLE events DROP CONSTRAINT refusal"))


def wait_for_line(process, pattern):
    return wait_until(lambda: re.search(rf"^{TIME_PATTERN} {pattern}$", process.log, re.MULTILINE))


async def test_request_and_its_task_log_one_id_with_their_outcomes(
    api_process, remote_owner, factory, start_worker
):
    worker = await start_worker()
    await factory.grant_plan(remote_owner.group_id)

    response = await remote_owner.client.post("/group/invites", json={"email": "lea@example.com"})

    prefix = rf"INFO {response.headers['X-Request-Id']} \S+:"
    request_line = rf"{prefix} POST /group/invites 200 \d+ms user_id={remote_owner.id}"
    assert await wait_for_line(api_process, request_line)
    assert await wait_for_line(worker, rf"{prefix} task send_pending_email succeeded \d+ms")


async def test_logs_hold_no_secret_after_successes_and_failures(
    api_process, remote_owner, settings, proxies, smtp_sink, connect_socket
):
    requests_by_secret = await build_requests_by_secret(remote_owner, smtp_sink)

    async def use_secrets():
        await connect_socket(remote_owner.token, f"{api_process.url}?token={remote_owner.token}")
        send_request = remote_owner.client.send
        return {(await send_request(request)).is_success for request in requests_by_secret.values()}

    async with proxies["database_url"].cause_outage():
        assert await use_secrets() == {False}
    assert await use_secrets() == {True}
    await wait_until(lambda: "GET /group/export/download 200" in api_process.log)

    secrets = [*requests_by_secret, settings.secret_key.get_secret_value()]
    assert [
        secret
        for secret in secrets
        if re.search(rf"(?<!\w){re.escape(secret)}(?!\w)", api_process.log)
    ] == []


async def test_api_log_holds_no_text_of_failed_requests(
    api_process, remote_owner, album, runtime, connect_socket
):
    client = remote_owner.client
    socket = await connect_socket(remote_owner.token, api_process.url)
    await socket.call("call:ring", {"kind": PRIVATE_WORD})
    await client.get(f"/{PRIVATE_WORD}")
    await client.get(f"/events/{PRIVATE_WORD}", params={"query": PRIVATE_WORD})
    await client.get("/socket.io/", params={"EIO": 4, "transport": PRIVATE_WORD})
    await client.put(f"/events/{uuid4()}", content=PRIVATE_WORD)
    content = b"\xff\xd8\xff" + PRIVATE_WORD.encode()
    await post_upload(remote_owner, build_media_path(album), content, fileName=PRIVATE_WORD)

    async with refuse_events(runtime.engine):
        await put_row(remote_owner, "/events", build_event_body(title=PRIVATE_WORD))

    await wait_for_line(api_process, r".* PUT /events/\{event_id\} 500 .*error_code=internal_error")
    assert "CheckViolationError: 23514: events: refusal" in api_process.log
    assert PRIVATE_WORD not in api_process.log


async def test_worker_log_holds_no_text_of_a_failed_task(
    owner, factory, start_worker, smtp_sink, monkeypatch
):
    email = f"{PRIVATE_WORD}@example.com"
    monkeypatch.setattr(smtp_sink, "recipient_reply", f"450 {email} is busy")
    worker = await start_worker()
    await factory.grant_plan(owner.group_id)

    invite = await create_invite(owner, email)

    await wait_for_line(worker, r"ERROR .* task send_pending_email failed \d+ms")
    await worker.kill()
    assert "SMTPRecipientsRefused" in worker.log
    assert [word for word in (PRIVATE_WORD, invite["id"]) if word in worker.log] == []
