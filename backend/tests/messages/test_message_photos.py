import asyncio
from datetime import timedelta

import pytest

from app.routes.messages.webhook_routes import MAX_UNQUEUED_BODY_BYTES
from app.services.messages.delivery_service import MAX_PHOTO_COUNT
from tests.media.media_files import encode_photo
from tests.media.requests import list_item_directories
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    encode_base64,
    fetch_messages,
)


async def test_photo_without_text_is_served(client, household):
    await deliver_message(client, body=None, photos=[ENCODED_PHOTO])

    [message] = await fetch_messages(household.senior)
    assert (await client.get(message["photos"][0]["displayUrl"])).status_code == 200


async def test_media_urls_lists_each_photo(client, household):
    await deliver_message(client, photos=[ENCODED_PHOTO] * 2)

    [message] = await fetch_messages(household.senior)
    first_photo, second_photo = message["photos"]
    assert message["mediaUrls"] == [first_photo["displayUrl"], second_photo["displayUrl"]]


@pytest.mark.parametrize(
    "bad_photo",
    ["", "é", encode_base64(b"BEGIN:VCARD"), encode_base64(encode_photo()[:200])],
    ids=["empty", "not base64", "not a photo", "truncated"],
)
async def test_bad_photo_fails_alone(client, household, bad_photo):
    await deliver_message(client, photos=[bad_photo, ENCODED_PHOTO])

    [message] = await fetch_messages(household.senior)
    assert message["body"] == "Hello"
    assert (len(message["photos"]), message["rejectedPhotoCount"]) == (1, 1)


async def test_photos_over_count_limit_are_rejected(client, household):
    await deliver_message(client, photos=[ENCODED_PHOTO] * (MAX_PHOTO_COUNT + 2))

    [message] = await fetch_messages(household.senior)
    assert (len(message["photos"]), message["rejectedPhotoCount"]) == (MAX_PHOTO_COUNT, 2)


async def test_full_quota_does_not_lose_text(client, household, settings, monkeypatch):
    monkeypatch.setattr(settings, "group_storage_limit_bytes", 1)

    await deliver_message(client, photos=[ENCODED_PHOTO])

    [message] = await fetch_messages(household.senior)
    assert (message["body"], message["rejectedPhotoCount"]) == ("Hello", 1)


async def test_server_fetches_no_url_from_message(client, household, task_queue):
    connections = []

    def record_connection(_reader, writer):
        connections.append(writer)
        writer.close()

    async with await asyncio.start_server(record_connection, "127.0.0.1", 0) as listener:
        url = f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}/photo.jpg"
        await deliver_message(client, body=url, photos=[url], mediaUrls=[url])
        await task_queue.run_queued_tasks()
        [message] = await fetch_messages(household.senior)

    assert connections == []
    assert (message["body"], message["photos"]) == (url, [])


async def test_photo_survives_media_cleanup(client, household, clock, task_queue, settings):
    await deliver_message(client, photos=[ENCODED_PHOTO])

    for _ in range(2):
        clock.shift(timedelta(days=40))
        await task_queue.run_task("delete_unreferenced_media")
        await task_queue.run_task("delete_orphaned_files")

    assert len(list_item_directories(settings)) == 1


async def test_concurrent_large_deliveries_are_all_stored(client, household):
    large_photo = encode_base64(encode_photo() + bytes(MAX_UNQUEUED_BODY_BYTES))

    await asyncio.gather(*(deliver_message(client, photos=[large_photo]) for _ in range(3)))

    messages = await fetch_messages(household.senior)
    assert [len(message["photos"]) for message in messages] == [1, 1, 1]
