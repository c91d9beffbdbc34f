import io

import av
import pytest

from tests.media.media_files import encode_photo, encode_recording, encode_video
from tests.media.requests import list_item_directories, post_upload
from tests.support.responses import get_error

# Like Chromium's MediaRecorder, the Matroska muxer writes no duration in live mode.
LIVE_OPTIONS = {"live": "1"}


@pytest.mark.parametrize(
    "encoding",
    [
        {"container_format": "mp4", "codec": "aac", "sample_rate": 44100},
        {"container_format": "webm", "codec": "libopus", "container_options": LIVE_OPTIONS},
        {"container_format": "ogg", "codec": "libopus"},
        {"container_format": "wav", "codec": "pcm_s16le"},
    ],
    ids=lambda encoding: encoding["container_format"],
)
async def test_recording_becomes_aac_in_mp4(owner, client, encoding):
    recording = (await post_upload(owner, "/recordings", encode_recording(**encoding))).json()

    response = await client.get(recording["displayUrl"])

    assert (recording["kind"], response.headers["Content-Type"]) == ("audio", "audio/mp4")
    assert recording["durationMs"] == pytest.approx(1000, abs=50)
    with av.open(io.BytesIO(response.content)) as output:
        assert [stream.cctx.name for stream in output.streams] == ["aac"]
        assert output.duration / av.time_base == pytest.approx(1, abs=0.1)


async def test_recording_over_five_minutes_is_refused_without_a_declared_duration(owner):
    content = encode_recording(310, "matroska", "pcm_s16le", 8000, LIVE_OPTIONS)

    response = await post_upload(owner, "/recordings", content)

    assert get_error(response) == (422, "media_too_long")
    assert response.json()["limit"] == 300_000


@pytest.mark.parametrize("encode_content", [encode_photo, encode_video])
async def test_file_without_sound_is_refused(owner, settings, encode_content):
    response = await post_upload(owner, "/recordings", encode_content())

    assert get_error(response) == (415, "unsupported_media")
    assert list_item_directories(settings) == []
