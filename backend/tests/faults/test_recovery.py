import resource
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models.pending_email import PendingEmail
from tests.accounts.requests import create_invite
from tests.calendar.requests import build_event_body, build_put_request, save_row
from tests.care.requests import send_report
from tests.media.multipart_bodies import CLOSING_BOUNDARY, FILE_PART, HEADERS, ID_PART, MEDIA_ID
from tests.media.requests import build_media_path, fetch_items, list_item_directories, post_upload
from tests.support.responses import get_error
from tests.support.waiting import wait_until


@pytest.fixture
def send_pending_emails(task_queue, fetch_rows, clock):
    async def requeue_and_wait_for_worker():
        clock.shift(timedelta(minutes=1))
        await task_queue.run_task("requeue_pending_emails")
        await wait_until(lambda: fetch_rows(select(1).where(~select(PendingEmail).exists())))

    return requeue_and_wait_for_worker


@pytest.mark.parametrize(
    ("setting_name", "expected_outage_status"), [("database_url", 503), ("redis_url", 200)]
)
async def test_write_sent_during_and_after_outage_exists_once(
    remote_owner, proxies, setting_name, expected_outage_status
):
    await save_row(remote_owner, "/events", build_event_body(title="Before"))
    request = build_put_request(remote_owner, "/events", build_event_body(title="During"))

    async with proxies[setting_name].cause_outage():
        outage_response = await remote_owner.client.send(request)
    retry_response = await remote_owner.client.send(request)

    assert outage_response.status_code == expected_outage_status
    assert retry_response.status_code == 200
    events = await fetch_items(remote_owner, "/events")
    assert sorted(event["title"] for event in events) == ["Before", "During"]


async def test_first_request_after_postgresql_restarts_succeeds(remote_owner, proxies):
    await remote_owner.client.get("/me")

    async with proxies["database_url"].cause_outage():
        # This route uses no database, and its response follows the closing of the connections.
        await remote_owner.client.get("/unknown-path")

    assert (await remote_owner.client.get("/me")).status_code == 200


async def test_upload_that_loses_postgresql_is_stored_once_by_its_retry(
    remote_owner, album, proxies, settings
):
    media_path = build_media_path(album)

    async def stream_body():
        yield ID_PART + FILE_PART
        await wait_until(lambda: list_item_directories(settings))
        proxies["database_url"].stop()
        yield CLOSING_BOUNDARY

    response = await remote_owner.client.post(media_path, content=stream_body(), headers=HEADERS)
    await proxies["database_url"].start()
    await post_upload(remote_owner, media_path, media_id=MEDIA_ID)

    assert get_error(response) == (503, "service_unavailable")
    assert [item["id"] for item in await fetch_items(remote_owner, media_path)] == [MEDIA_ID]
    assert len(list_item_directories(settings)) == 1


async def test_upload_to_full_disk_is_stored_once_by_its_retry(
    remote_owner, album, settings, set_api_resource_limit
):
    media_path = build_media_path(album)
    media_id = str(uuid4())
    # As on a full disk, the kernel accepts part of the file and then fails the write.
    set_api_resource_limit(resource.RLIMIT_FSIZE, 100)

    response = await post_upload(remote_owner, media_path, media_id=media_id)
    set_api_resource_limit(resource.RLIMIT_FSIZE, resource.RLIM_INFINITY)
    await post_upload(remote_owner, media_path, media_id=media_id)

    assert get_error(response) == (507, "storage_unavailable")
    assert [item["id"] for item in await fetch_items(remote_owner, media_path)] == [media_id]
    assert len(list_item_directories(settings)) == 1


async def test_alert_raised_during_redis_outage_is_emailed_once(
    remote_owner, household, proxies, start_worker, send_pending_emails, smtp_sink
):
    senior = replace(household.senior, client=remote_owner.client)
    senior.client.headers["Authorization"] = f"Bearer {senior.token}"
    await start_worker()

    async with proxies["redis_url"].cause_outage():
        await send_report(senior, state={"batteryPercent": 5})
    await send_pending_emails()

    assert len(smtp_sink.find_messages(household.owner.email)) == 1


async def test_invite_sent_during_smtp_outage_is_emailed_once(
    remote_owner, factory, proxies, start_worker, send_pending_emails, smtp_sink
):
    await factory.grant_plan(remote_owner.group_id)
    worker = await start_worker()

    async with proxies["smtp_url"].cause_outage():
        await create_invite(remote_owner, "lea@example.com")
        await wait_until(lambda: "ServiceUnavailableError" in worker.log)
    await send_pending_emails()

    assert len(smtp_sink.find_messages("lea@example.com")) == 1


async def test_socket_is_closed_after_redis_outage_and_gets_events_on_reconnection(
    owner, api_process, proxies, connect_socket
):
    # A new process cannot still be recovering from the outage of an earlier test.
    await api_process.kill()
    await api_process.start()
    socket = await connect_socket(owner.token, api_process.url)
    await socket.drain_events()

    async with proxies["redis_url"].cause_outage():
        await save_row(owner, "/events", build_event_body())
    await wait_until(lambda: not socket.is_connected)
    new_socket = await connect_socket(owner.token, api_process.url)
    await save_row(owner, "/events", build_event_body())

    assert socket.events == []
    assert await new_socket.drain_changed_resources() == {"events"}


async def test_revocation_reaches_socket_whose_process_has_lost_redis(
    owner, api_process, proxies, connect_socket
):
    socket = await connect_socket(owner.token, api_process.url)

    async with proxies["redis_url"].cause_outage():
        await owner.client.post("/auth/sign-out")
        await wait_until(lambda: not socket.is_connected)

    assert socket.events == [("session:revoked", {"reason": "signed_out"})]
