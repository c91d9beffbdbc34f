import asyncio
from uuid import uuid4

import httpx
import pytest

from app.services.media.limits import MAX_PHOTO_BYTE_SIZE, MAX_VIDEO_BYTE_SIZE
from tests.media.multipart_bodies import (
    CLOSING_BOUNDARY,
    FILE_PART,
    HEADERS,
    ID_PART,
    MEDIA_ID,
    encode_part,
    post_chunks,
)
from tests.media.requests import fetch_items, list_item_directories
from tests.support.responses import get_error
from tests.support.waiting import wait_until


@pytest.mark.parametrize(
    "parts", [ID_PART + FILE_PART, FILE_PART + ID_PART], ids=["id first", "file first"]
)
async def test_parts_are_parsed_in_either_order_across_small_chunks(owner, media_path, parts):
    body = parts + CLOSING_BOUNDARY
    chunks = [body[offset : offset + 7] for offset in range(0, len(body), 7)]

    response, _ = await post_chunks(owner.client, media_path, chunks)

    assert (response.json()["id"], response.json()["width"]) == (MEDIA_ID, 64)


@pytest.mark.parametrize(
    "chunks",
    [
        pytest.param([FILE_PART, CLOSING_BOUNDARY], id="no id"),
        pytest.param([ID_PART, CLOSING_BOUNDARY], id="no file"),
        pytest.param([FILE_PART, encode_part("id", b"\xff"), CLOSING_BOUNDARY], id="invalid id"),
        pytest.param([ID_PART, FILE_PART, FILE_PART, CLOSING_BOUNDARY], id="two files"),
        pytest.param([ID_PART, FILE_PART], id="no closing boundary"),
        pytest.param(
            [ID_PART, FILE_PART, encode_part("note", bytes(20_000)), CLOSING_BOUNDARY],
            id="oversized field",
        ),
        pytest.param([b"{}"], id="not multipart"),
    ],
)
async def test_malformed_body_is_refused_and_leaves_nothing(owner, media_path, settings, chunks):
    response, _ = await post_chunks(owner.client, media_path, chunks)

    assert get_error(response) == (422, "validation_failed")
    assert list_item_directories(settings) == []


async def test_json_body_is_refused(owner, media_path):
    assert get_error(await owner.client.post(media_path, json={})) == (422, "validation_failed")


async def test_body_is_not_read_without_a_token(client, media_path):
    response, read_chunk_count = await post_chunks(client, media_path, [ID_PART, FILE_PART])

    assert (response.status_code, read_chunk_count) == (401, 0)


async def test_body_is_not_read_for_an_unknown_album(owner):
    path = f"/albums/{uuid4()}/media"

    response, read_chunk_count = await post_chunks(owner.client, path, [ID_PART, FILE_PART])

    assert (response.status_code, read_chunk_count) == (404, 0)


@pytest.mark.parametrize(
    ("limit", "expected_read_chunk_count"), [(MAX_VIDEO_BYTE_SIZE, 0), (MAX_PHOTO_BYTE_SIZE, 1)]
)
async def test_oversized_content_length_is_refused_at_once(
    owner, media_path, limit, expected_read_chunk_count
):
    response, read_chunk_count = await post_chunks(
        owner.client, media_path, [FILE_PART, ID_PART], content_length=2 * limit
    )

    assert get_error(response) == (413, "file_too_large")
    assert (response.json()["limit"], read_chunk_count) == (limit, expected_read_chunk_count)


async def test_no_database_connection_is_held_while_the_body_arrives(owner, media_path, runtime):
    connection_counts = []

    def generate_chunks():
        for chunk in (ID_PART, FILE_PART, CLOSING_BOUNDARY):
            connection_counts.append(runtime.engine.pool.checkedout())
            yield chunk

    response, _ = await post_chunks(owner.client, media_path, generate_chunks())

    assert (response.status_code, connection_counts) == (200, [0, 0, 0])


async def test_album_deleted_during_the_upload_leaves_nothing(owner, album, media_path, settings):
    async def stream_body():
        yield ID_PART + FILE_PART
        await owner.client.delete(f"/albums/{album['id']}")
        yield CLOSING_BOUNDARY

    response = await owner.client.post(media_path, content=stream_body(), headers=HEADERS)

    assert get_error(response) == (404, "not_found")
    assert list_item_directories(settings) == []


async def test_member_removed_during_the_upload_stores_nothing(
    factory, owner, media_path, settings
):
    relative = await factory.create_member(owner.group_id)

    async def stream_body():
        yield ID_PART + FILE_PART
        await owner.client.delete(f"/group/members/{relative.id}")
        yield CLOSING_BOUNDARY

    response = await relative.client.post(media_path, content=stream_body(), headers=HEADERS)

    assert get_error(response) == (404, "not_found")
    assert list_item_directories(settings) == []


async def test_disconnect_leaves_nothing(owner, media_path, settings, server_url):
    async def stream_body():
        yield ID_PART + FILE_PART
        await wait_until(lambda: list_item_directories(settings))
        raise asyncio.CancelledError

    async with httpx.AsyncClient(
        base_url=server_url, headers=owner.client.headers, trust_env=False
    ) as client:
        with pytest.raises(asyncio.CancelledError):
            await client.post(media_path, content=stream_body(), headers=HEADERS)

    await wait_until(lambda: not list_item_directories(settings))
    assert await fetch_items(owner, media_path) == []
