import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.accounts.device_session import DeviceSession
from tests.guest_uploads.requests import create_link
from tests.media.requests import create_album
from tests.support.signed_requests import build_requests_by_secret


@pytest.fixture
def drop_previous_key(settings, monkeypatch):
    return lambda: monkeypatch.setattr(settings, "previous_secret_key", None)


async def send_requests(client, requests_by_secret):
    """Return whether each request succeeded, by its path."""
    return [
        (request.url.path, (await client.send(request)).is_success)
        for request in requests_by_secret.values()
    ]


async def renew_token(account):
    return (await account.client.post("/auth/renew")).raise_for_status().json()["token"]


async def test_secrets_of_the_previous_key_are_accepted_after_rotation(
    owner, smtp_sink, rotate_key
):
    requests_by_secret = await build_requests_by_secret(owner, smtp_sink)

    rotate_key()

    results = await send_requests(owner.client, requests_by_secret)
    assert [path for path, is_success in results if not is_success] == []


async def test_secrets_of_the_previous_key_are_refused_once_it_is_dropped(
    owner, smtp_sink, rotate_key, drop_previous_key
):
    requests_by_secret = await build_requests_by_secret(owner, smtp_sink)

    rotate_key()
    drop_previous_key()

    results = await send_requests(owner.client, requests_by_secret)
    assert [path for path, is_success in results if is_success] == []


async def test_secrets_of_the_new_key_are_accepted_once_the_previous_one_is_dropped(
    factory, smtp_sink, rotate_key, drop_previous_key
):
    rotate_key()
    owner = await factory.create_owner()
    requests_by_secret = await build_requests_by_secret(owner, smtp_sink)

    drop_previous_key()

    results = await send_requests(owner.client, requests_by_secret)
    assert [path for path, is_success in results if not is_success] == []


async def test_socket_connects_with_a_token_of_the_previous_key(owner, connect_socket, rotate_key):
    rotate_key()

    assert (await connect_socket(owner.token)).is_connected


async def test_only_a_token_of_the_previous_key_is_told_to_renew(
    household, build_client, rotate_key
):
    rotate_key()
    clients = [household.senior.client, build_client(await renew_token(household.senior))]

    responses = [await client.get("/me") for client in clients]

    assert [response.headers.get("Veranda-Renew-Token") for response in responses] == ["true", None]


async def test_renewed_token_outlasts_the_previous_key(
    household, build_client, rotate_key, drop_previous_key
):
    rotate_key()
    token = await renew_token(household.senior)

    drop_previous_key()

    assert (await build_client(token).get("/me")).status_code == 200


async def test_check_counts_what_still_needs_the_previous_key(run_cli, household, rotate_key):
    await create_link(household.owner, await create_album(household.owner))
    rotate_key()
    await create_link(household.owner, await create_album(household.owner))

    result = await run_cli("check-key-rotation")

    assert re.findall(r"again: (\d+)", result.output) == ["1", "2", "1"]
    assert f"{household.senior.id}, owner {household.owner.email}" in result.output


async def test_check_passes_only_when_the_seniors_device_has_used_its_new_token(
    run_cli, household, build_client, rotate_key
):
    rotate_key()

    token = await renew_token(household.senior)
    result_after_renewal = await run_cli("check-key-rotation")
    await build_client(token).get("/me")
    result_after_use = await run_cli("check-key-rotation")

    assert (result_after_renewal.exit_code, result_after_use.exit_code) == (1, 0)


async def test_session_is_purged_only_when_no_token_of_it_can_be_valid(
    owner, clock, task_queue, fetch_rows
):
    session_counts = []
    for day_count in (729, 2):
        clock.shift(timedelta(days=day_count))
        await task_queue.run_task("purge_device_sessions")
        session_counts.append(len(await fetch_rows(select(DeviceSession))))

    assert session_counts == [1, 0]
