import asyncio
import errno
import os
from uuid import uuid4

import pytest

from app.models.media.media_item import MediaKind
from app.services.media import ingest
from tests.media.media_files import build_exif, encode_photo, encode_recording
from tests.media.requests import (
    build_media_path,
    create_album,
    fetch_items,
    list_item_directories,
    post_upload,
    upload_photo,
)
from tests.stories.requests import create_story
from tests.support.responses import get_error


async def test_upload_returns_the_upright_size_and_capture_time(owner, media_path):
    content = encode_photo(exif=build_exif(6, "1962:06:09 14:30:00"))

    item = (await post_upload(owner, media_path, content)).json()

    assert (item["kind"], item["uploadState"]) == ("photo", "done")
    assert (item["width"], item["height"], item["takenAt"]) == (48, 64, "1962-06-09T14:30:00")


async def test_upload_keeps_the_original(owner, media_path, settings):
    content = encode_photo(exif=build_exif())

    await post_upload(owner, media_path, content)

    [directory] = list_item_directories(settings)
    assert (directory / "original").read_bytes() == content


@pytest.mark.parametrize(
    ("story_mode", "expected_resources"),
    [("photo", {"albums", "albumMedia"}), ("album", {"albums", "albumMedia", "stories", "stats"})],
)
async def test_upload_makes_devices_refetch_what_changed(
    owner, album, connect_socket, story_mode, expected_resources
):
    await create_story(owner, album, mode=story_mode)
    socket = await connect_socket(owner.token)

    await upload_photo(owner, album)

    assert await socket.drain_changed_resources() == expected_resources


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"Dear Odette", (415, "unsupported_media"), id="text"),
        pytest.param(b"", (415, "unsupported_media"), id="empty"),
        pytest.param(encode_recording(), (415, "unsupported_media"), id="audio"),
        pytest.param(encode_photo()[:-60], (422, "media_corrupt"), id="truncated"),
    ],
)
async def test_bad_file_fails_alone_and_leaves_nothing(
    owner, album, media_path, settings, content, expected_error
):
    response, photo = await asyncio.gather(
        post_upload(owner, media_path, content), upload_photo(owner, album)
    )

    assert get_error(response) == expected_error
    assert [item["id"] for item in await fetch_items(owner, media_path)] == [photo["id"]]
    assert len(list_item_directories(settings)) == 1


async def test_photo_bytes_are_counted_against_the_limit(owner, media_path, settings, monkeypatch):
    monkeypatch.setitem(ingest.MAX_BYTE_SIZE_BY_KIND, MediaKind.PHOTO, 600)

    response = await post_upload(owner, media_path)

    assert get_error(response) == (413, "file_too_large")
    assert list_item_directories(settings) == []


async def test_parallel_and_repeated_uploads_make_one_item(owner, media_path, settings):
    media_id = uuid4()

    responses = await asyncio.gather(
        *(post_upload(owner, media_path, media_id=media_id) for _ in range(4))
    )
    responses.append(await post_upload(owner, media_path, media_id=media_id))

    assert {response.json()["id"] for response in responses} == {str(media_id)}
    assert len(await fetch_items(owner, media_path)) == len(list_item_directories(settings)) == 1


async def test_replay_does_not_restore_a_deleted_item(owner, album, media_path, settings):
    photo = await upload_photo(owner, album)
    await owner.client.delete(f"/media/{photo['id']}")

    response = await post_upload(owner, media_path, media_id=photo["id"])

    assert get_error(response) == (410, "resource_deleted")
    assert list_item_directories(settings) == []


async def test_id_of_an_item_in_another_album_is_refused(owner, album):
    photo = await upload_photo(owner, album)
    other_media_path = build_media_path(await create_album(owner))

    response = await post_upload(owner, other_media_path, media_id=photo["id"])

    assert get_error(response) == (409, "edit_conflict")


async def test_parallel_uploads_cannot_exceed_the_quota(
    owner, album, media_path, settings, monkeypatch
):
    await upload_photo(owner, album)
    [directory] = list_item_directories(settings)
    item_byte_size = sum(path.stat().st_size for path in directory.iterdir())
    monkeypatch.setattr(settings, "group_storage_limit_bytes", 2 * item_byte_size)

    responses = await asyncio.gather(*(post_upload(owner, media_path) for _ in range(2)))

    assert set(map(get_error, responses)) == {(200, None), (413, "storage_quota_exceeded")}
    assert len(list_item_directories(settings)) == 2


async def test_replay_succeeds_when_the_quota_is_exhausted(
    owner, album, media_path, settings, monkeypatch
):
    photo = await upload_photo(owner, album)
    monkeypatch.setattr(settings, "group_storage_limit_bytes", 1)

    response = await post_upload(owner, media_path, media_id=photo["id"])

    assert response.status_code == 200


async def test_full_disk_returns_507_and_leaves_nothing(owner, media_path, settings, monkeypatch):
    def fail_fsync(descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    (await owner.client.get("/health")).raise_for_status()
    monkeypatch.setattr(os, "fsync", fail_fsync)

    response = await post_upload(owner, media_path)

    assert get_error(response) == (507, "storage_unavailable")
    assert await fetch_items(owner, media_path) == list_item_directories(settings) == []
