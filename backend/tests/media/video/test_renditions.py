from datetime import UTC, datetime
from fractions import Fraction

import av
import pytest
from PIL import Image

from app.services.media.errors import MediaCorruptError, MediaTooLongError, UnsupportedFormatError
from app.services.media.pipelines.video.probe import probe_video
from tests.media.media_files import RED, encode_recording, encode_video, find_red_quadrant
from tests.media.video.clips import convert_content, decode_frames, write_source


@pytest.mark.parametrize(
    ("container_format", "codec", "audio_codec"),
    [
        ("mov", "libx264", "aac"),
        ("webm", "libvpx", "libopus"),
        ("avi", "mpeg4", "pcm_s16le"),
        ("mpegts", "libx264", "ac3"),
        ("mpeg", "mpeg2video", "mp2"),
        ("asf", "wmv2", "mp2"),
    ],
)
def test_allowed_container_becomes_h264_and_aac(tmp_path, container_format, codec, audio_codec):
    content = encode_video(
        1, 25, container_format=container_format, codec=codec, audio_codec=audio_codec
    )

    with av.open(convert_content(tmp_path, content)) as output:
        assert [stream.cctx.name for stream in output.streams] == ["h264", "aac"]
        assert output.duration / av.time_base == pytest.approx(1, abs=0.15)
    assert probe_video(tmp_path / "original").duration_ms == pytest.approx(1000, abs=150)


@pytest.mark.parametrize(
    ("display_rotation", "expected_size", "expected_quadrant"),
    [
        ({"degrees": -90}, (48, 64), "top-right"),
        ({"degrees": 90}, (48, 64), "bottom-left"),
        ({"degrees": 180}, (64, 48), "bottom-right"),
        ({"degrees": 0, "hflip": True}, (64, 48), "top-right"),
        ({"degrees": 90, "hflip": True}, (48, 64), "bottom-right"),
    ],
)
def test_display_matrix_is_applied_once(
    tmp_path, display_rotation, expected_size, expected_quadrant
):
    content = encode_video(codec="mpeg4", display_rotation=display_rotation)
    video_path = convert_content(tmp_path, content)

    properties = probe_video(tmp_path / "original")
    frame = decode_frames(video_path)[0]
    assert (properties.width, properties.height) == (frame.width, frame.height) == expected_size
    assert (frame.rotation, find_red_quadrant(frame.to_image())) == (0, expected_quadrant)


@pytest.mark.parametrize("duration_sec", [0.1, 0.3, 2])
def test_poster_keeps_the_colors_of_a_clip_of_any_duration(tmp_path, duration_sec):
    convert_content(tmp_path, encode_video(duration_sec))

    with Image.open(tmp_path / "poster.jpg") as poster:
        assert poster.getpixel((8, 8)) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((2560, 64), (1920, 48)), ((65, 49), (64, 48))]
)
def test_output_size_is_bounded_and_even(tmp_path, size, expected_size):
    frame = decode_frames(convert_content(tmp_path, encode_video(size=size, codec="mpeg4")))[0]

    assert (frame.width, frame.height) == expected_size


def test_non_square_pixels_widen_the_reported_size(tmp_path):
    content = encode_video(codec_attributes={"sample_aspect_ratio": Fraction(2)})

    assert probe_video(write_source(tmp_path, content)).width == 128


def test_frame_rate_is_capped_at_30(tmp_path):
    assert len(decode_frames(convert_content(tmp_path, encode_video(1, frame_rate=120)))) == 30


def test_output_index_precedes_its_data(tmp_path):
    output = convert_content(tmp_path, encode_video()).read_bytes()

    assert output.index(b"moov") < output.index(b"mdat")


def test_output_has_no_location(tmp_path):
    content = encode_video(codec="mpeg4", metadata={"location": "+45.5000-073.5000/"})

    with av.open(convert_content(tmp_path, content)) as output:
        assert b"+45.5000" in content
        assert "location" not in str(output.metadata)


@pytest.mark.parametrize(
    ("metadata", "expected_taken_at"),
    [
        (
            {"com.apple.quicktime.creationdate": "2019-07-24T11:25:40+0300"},
            datetime(2019, 7, 24, 11, 25, 40),
        ),
        ({"creation_time": "2019-07-24T08:25:40Z"}, datetime(2019, 7, 24, 8, 25, 40, tzinfo=UTC)),
    ],
)
def test_taken_at_is_the_creation_time(tmp_path, metadata, expected_taken_at):
    source_path = write_source(tmp_path, encode_video(metadata=metadata))

    assert probe_video(source_path).taken_at == expected_taken_at


def test_video_over_ten_minutes_is_refused(tmp_path):
    content = encode_video(duration_sec=660, frame_rate=Fraction(1, 10))

    with pytest.raises(MediaTooLongError):
        probe_video(write_source(tmp_path, content))


@pytest.mark.parametrize("container_format", ["mp4", "matroska"])
def test_truncated_video_is_refused(tmp_path, container_format):
    content = encode_video(duration_sec=20, container_format=container_format)

    with pytest.raises(MediaCorruptError):
        probe_video(write_source(tmp_path, content[: len(content) // 2]))


def test_audio_file_is_not_a_video(tmp_path):
    with pytest.raises(UnsupportedFormatError):
        probe_video(write_source(tmp_path, encode_recording()))


@pytest.mark.parametrize(
    "playlist",
    [
        b"ffconcat version 1.0\nfile clip.mp4\n",
        b"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nclip.mp4\n#EXT-X-ENDLIST\n",
    ],
)
def test_playlist_that_references_another_file_is_refused(tmp_path, playlist):
    (tmp_path / "clip.mp4").write_bytes(encode_video())

    with pytest.raises(UnsupportedFormatError):
        probe_video(write_source(tmp_path, playlist))
