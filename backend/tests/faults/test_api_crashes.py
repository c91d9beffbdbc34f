import asyncio
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from app.models.stories.story import StorySlide
from tests.media.multipart_bodies import FILE_PART, HEADERS, ID_PART, MEDIA_ID
from tests.media.requests import (
    build_media_path,
    fetch_items,
    list_item_directories,
    post_upload,
    upload_photo,
)
from tests.stories.requests import build_story_body
from tests.support.databases import lock_table, select_lock_waits
from tests.support.waiting import wait_until


async def test_upload_interrupted_by_kill_is_stored_once_by_its_retry(
    api_process, remote_owner, album, client, settings, task_queue, clock
):
    media_path = build_media_path(album)
    acknowledged_photo = await upload_photo(remote_owner, album)

    async def stream_body_until_kill():
        yield ID_PART + FILE_PART
        await wait_until(lambda: len(list_item_directories(settings)) == 2)
        await api_process.kill()

    with pytest.raises(httpx.TransportError):
        await remote_owner.client.post(
            media_path, content=stream_body_until_kill(), headers=HEADERS
        )
    await api_process.start()
    (await post_upload(remote_owner, media_path, media_id=MEDIA_ID)).raise_for_status()
    clock.shift(timedelta(days=2))
    await task_queue.run_task("delete_orphaned_files")
    clock.shift(timedelta(days=-2))

    items = await fetch_items(remote_owner, media_path)
    assert sorted(item["id"] for item in items) == sorted([acknowledged_photo["id"], MEDIA_ID])
    assert [(await client.get(item["displayUrl"])).status_code for item in items] == [200, 200]
    assert len(list_item_directories(settings)) == 2


async def test_write_interrupted_by_kill_is_stored_once_by_its_retry(
    api_process, remote_owner, album, runtime, fetch_rows
):
    request = remote_owner.client.build_request(
        "PUT",
        f"/stories/{uuid4()}",
        json=build_story_body(album, [await upload_photo(remote_owner, album)]),
        headers={"Idempotency-Key": "entry-1"},
    )
    # The lock stops the transaction after the story and its Idempotency-Key, before its slide.
    async with lock_table(runtime.engine, "story_slides", "SHARE"):
        interrupted_write = asyncio.create_task(remote_owner.client.send(request))
        await wait_until(lambda: fetch_rows(select_lock_waits("story_slides")))
        await api_process.kill()
    with pytest.raises(httpx.TransportError):
        await interrupted_write
    await api_process.start()
    assert await fetch_items(remote_owner, "/stories") == []

    statuses = [(await remote_owner.client.send(request)).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert len(await fetch_items(remote_owner, "/stories")) == 1
    assert len(await fetch_rows(select(StorySlide))) == 1
