"""Each size limit, at its real value, against an API process that has little memory to spare."""

import resource
import struct
from fractions import Fraction
from itertools import chain, repeat
from uuid import uuid4

import psutil
import pytest

from app.models.media.media_item import MediaItem
from tests.media.media_files import encode_photo, encode_recording, encode_video
from tests.media.multipart_bodies import ID_PART, encode_part, post_chunks
from tests.media.requests import build_media_path, list_item_directories, post_upload, upload_photo
from tests.stories.requests import put_new_story
from tests.support.raw_requests import post_body_prefix
from tests.support.responses import get_error

MIB = 1024**2
GIB = 1024**3
MEMORY_HEADROOM_BYTES = 90 * MIB


@pytest.fixture(autouse=True)
def cap_api_memory(api_process, set_api_resource_limit):
    data_byte_size = psutil.Process(api_process.pid).memory_info().data
    set_api_resource_limit(resource.RLIMIT_DATA, data_byte_size + MEMORY_HEADROOM_BYTES)


def get_limit_error(response):
    return *get_error(response), response.json().get("limit")


@pytest.mark.parametrize(("encode_file", "limit"), [(encode_photo, 100 * MIB), (encode_video, GIB)])
async def test_oversized_file_is_refused_before_it_is_sent(remote_owner, album, encode_file, limit):
    body_prefix = ID_PART + encode_part("file", encode_file())

    response = await post_body_prefix(
        remote_owner.client, build_media_path(album), body_prefix, content_length=limit + MIB
    )

    assert get_limit_error(response) == (413, "file_too_large", limit)


async def test_oversized_photo_without_content_length_is_not_buffered(
    remote_owner, album, settings
):
    chunks = chain([ID_PART, encode_part("file", encode_photo())], repeat(bytes(MIB), 101))

    response, _ = await post_chunks(remote_owner.client, build_media_path(album), chunks)

    assert get_limit_error(response) == (413, "file_too_large", 100 * MIB)
    assert list_item_directories(settings) == []


async def test_oversized_json_body_is_refused(remote_owner, album):
    response = await put_new_story(remote_owner, album, narration="a" * 4 * MIB)

    assert get_limit_error(response) == (413, "body_too_large", 4 * MIB)


async def test_photo_with_too_many_pixels_is_not_decoded(remote_owner, album):
    content = bytearray(encode_photo())
    struct.pack_into(">2H", content, content.index(b"\xff\xc0") + 5, 15_000, 20_000)

    response = await post_upload(remote_owner, build_media_path(album), bytes(content))

    assert get_limit_error(response) == (422, "too_many_pixels", 250_000_000)


async def test_video_over_ten_minutes_is_refused(remote_owner, album):
    content = encode_video(duration_sec=660, frame_rate=Fraction(1, 10))

    response = await post_upload(remote_owner, build_media_path(album), content)

    assert get_limit_error(response) == (422, "media_too_long", 600_000)


async def test_recording_over_five_minutes_is_refused(remote_owner):
    content = encode_recording(310, "wav", "pcm_s16le", sample_rate=8000)

    response = await post_upload(remote_owner, "/recordings", content)

    assert get_limit_error(response) == (422, "media_too_long", 300_000)


@pytest.mark.parametrize(
    ("slide", "slide_count"),
    [({"mediaItemId": str(uuid4())}, 1001), ({}, 200_000)],
    ids=["valid slides", "invalid slides"],
)
async def test_story_with_too_many_slides_is_refused(remote_owner, album, slide, slide_count):
    response = await put_new_story(remote_owner, album, slides=[slide] * slide_count)

    assert get_error(response) == (422, "validation_failed")
    assert "at most 1000 items" in response.json()["detail"]


async def test_upload_beyond_group_storage_is_refused(owner, remote_owner, album, factory):
    photo = await upload_photo(owner, album)
    await factory.update_row(MediaItem, photo["id"], stored_byte_size=50 * GIB)

    response = await post_upload(remote_owner, build_media_path(album))

    assert get_limit_error(response) == (413, "storage_quota_exceeded", 50 * GIB)
