"""The storage that sign-ups from one client share, and the media disk's reserve."""

import shutil
from datetime import timedelta
from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from app.models.media.media_item import MediaItem
from tests.accounts.requests import build_profile_body
from tests.media.media_files import encode_photo
from tests.media.multipart_bodies import CLOSING_BOUNDARY, FILE_PART, ID_PART, post_chunks
from tests.media.requests import (
    build_media_path,
    create_album,
    list_item_directories,
    post_upload,
    upload_photo,
)
from tests.support.factories import Account
from tests.support.responses import get_error

ADDRESS = "192.0.2.1"
POOL_BYTE_SIZE = 1_000_000
GIBIBYTE = 1024**3


@pytest.fixture
def sign_up(app, build_client, smtp_sink, settings, monkeypatch):
    monkeypatch.setattr(settings, "group_storage_limit_bytes", POOL_BYTE_SIZE)
    monkeypatch.setattr(settings, "client_storage_limit_bytes", POOL_BYTE_SIZE)

    async def sign_up_from(address):
        transport = ASGITransport(app, client=(address, 1))
        client = AsyncClient(transport=transport, base_url=settings.public_url)
        email = f"{uuid4().hex}@example.com"
        await client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": smtp_sink.get_latest_code(email)}
        token = (await client.post("/auth/verify", json=body)).json()["token"]
        user = (await build_client(token).put("/me", json=build_profile_body())).json()
        return Account(UUID(user["id"]), UUID(user["groupId"]), email, token, build_client(token))

    return sign_up_from


@pytest.fixture
def fill_storage(factory):
    async def store_item(account):
        item = await upload_photo(account, await create_album(account))
        await factory.update_row(MediaItem, item["id"], stored_byte_size=POOL_BYTE_SIZE)

    return store_item


@pytest.fixture
def disk(monkeypatch):
    usage = SimpleNamespace(total=1000 * GIBIBYTE, free=500 * GIBIBYTE)
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: usage)
    return usage


async def post_photo(account):
    return await post_upload(account, build_media_path(await create_album(account)))


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_error"),
    [
        (ADDRESS, ADDRESS, (413, "client_storage_exceeded")),
        (ADDRESS, f"::ffff:{ADDRESS}", (413, "client_storage_exceeded")),
        ("2001:db8::1", "2001:db8::ffff:2", (413, "client_storage_exceeded")),
        (ADDRESS, "192.0.2.2", (200, None)),
        ("2001:db8::1", "2001:db8:0:1::1", (200, None)),
    ],
)
async def test_sign_ups_from_one_client_share_storage(
    sign_up, fill_storage, first_address, second_address, expected_error
):
    await fill_storage(await sign_up(first_address))

    assert get_error(await post_photo(await sign_up(second_address))) == expected_error


@pytest.mark.parametrize("paying_index", [0, 1])
async def test_group_with_a_plan_is_outside_the_pool(factory, sign_up, fill_storage, paying_index):
    accounts = [await sign_up(ADDRESS), await sign_up(ADDRESS)]
    await fill_storage(accounts[0])

    await factory.grant_plan(accounts[paying_index].group_id)

    assert (await post_photo(accounts[1])).status_code == 200


async def test_group_with_an_expired_plan_is_in_the_pool(factory, sign_up, fill_storage):
    await fill_storage(await sign_up(ADDRESS))
    account = await sign_up(ADDRESS)

    await factory.grant_plan(account.group_id, expires_in=timedelta(days=-8))

    assert get_error(await post_photo(account)) == (413, "client_storage_exceeded")


@pytest.mark.parametrize(
    ("total", "free", "expected_status"),
    [(1000, 2.1, 200), (1000, 1.9, 507), (10, 1.1, 200), (10, 0.9, 507)],
)
async def test_default_reserve_is_2_gib_or_a_tenth_of_a_small_disk(
    owner, disk, total, free, expected_status
):
    disk.total, disk.free = total * GIBIBYTE, free * GIBIBYTE

    assert (await post_photo(owner)).status_code == expected_status


async def test_file_that_would_enter_the_reserve_is_refused_before_its_end(
    owner, disk, settings, monkeypatch
):
    monkeypatch.setattr(settings, "min_free_disk_bytes", disk.free - 1_000_000)
    path = build_media_path(await create_album(owner))
    chunks = [ID_PART, FILE_PART, CLOSING_BOUNDARY]

    response, read_chunk_count = await post_chunks(owner.client, path, chunks, 2_000_000)

    assert (get_error(response), read_chunk_count) == ((507, "storage_unavailable"), 2)


async def test_upload_is_aborted_when_free_space_drops_below_the_reserve(owner, disk, settings):
    def generate_chunks():
        yield from (ID_PART, FILE_PART, bytes(1024**2))
        disk.free = GIBIBYTE
        yield from [bytes(1024**2)] * 20

    path = build_media_path(await create_album(owner))

    response, read_chunk_count = await post_chunks(owner.client, path, generate_chunks())

    assert get_error(response) == (507, "storage_unavailable")
    assert read_chunk_count < 10
    assert list_item_directories(settings) == []


async def test_replay_succeeds_while_the_disk_is_low(owner, disk):
    album = await create_album(owner)
    photo = await upload_photo(owner, album)
    disk.free = 0

    response = await post_upload(owner, build_media_path(album), encode_photo(), photo["id"])

    assert response.status_code == 200
