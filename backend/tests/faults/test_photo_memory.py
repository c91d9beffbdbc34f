"""The memory of a real API process that decodes the largest photos."""

import asyncio
import re
import resource
import sys
from pathlib import Path

import psutil
import pytest

from tests.media.photo.photo_files import encode_oversized_jpeg, encode_oversized_webp
from tests.media.requests import build_media_path, list_item_directories, post_upload
from tests.support.responses import get_error

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")

# libjpeg takes 600 MB for this one, and reports a failed allocation as damaged data.
LARGE_JPEG = encode_oversized_jpeg(16_000, 12_500, progressive=True)
LARGE_WEBP = encode_oversized_webp(16_000, 15_000)
DECODING_TIMEOUT_SEC = 120


def read_memory_byte_count(process, field_name):
    status = Path(f"/proc/{process.pid}/status").read_text()
    return 1024 * int(re.search(rf"{field_name}:\s+(\d+) kB", status)[1])


async def test_largest_photos_add_less_than_the_limit(remote_owner, album, api_process):
    remote_owner.client.timeout = DECODING_TIMEOUT_SEC
    idle_byte_count = read_memory_byte_count(api_process, "VmRSS")
    path = build_media_path(album)

    responses = await asyncio.gather(
        *(post_upload(remote_owner, path, content) for content in [LARGE_JPEG] * 3 + [LARGE_WEBP])
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert read_memory_byte_count(api_process, "VmHWM") - idle_byte_count < 1_500_000_000


@pytest.mark.parametrize("content", [LARGE_JPEG, LARGE_WEBP], ids=["JPEG", "WebP"])
async def test_running_out_of_memory_is_retryable(
    remote_owner, album, api_process, set_api_resource_limit, settings, content
):
    data_byte_size = psutil.Process(api_process.pid).memory_info().data
    set_api_resource_limit(resource.RLIMIT_DATA, data_byte_size + 150_000_000)

    response = await post_upload(remote_owner, build_media_path(album), content)

    assert get_error(response) == (503, "service_unavailable")
    assert list_item_directories(settings) == []
