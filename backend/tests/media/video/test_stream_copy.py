import io
from fractions import Fraction

import av
import pytest
from av.video.reformatter import ColorTrc
from PIL import Image

from app.services.media.pipelines.video import stream_copy
from tests.media.media_files import encode_video, find_red_quadrant
from tests.media.video.clips import (
    convert_content,
    damage_packets,
    decode_frames,
    encode_clip,
    list_packets,
    play_rendition,
)

# x264 writes its settings into the first frame, as a camcorder writes its location.
X264_USER_DATA = b"x264 - core"


def is_copied(source, video_path, stream_type="video"):
    """The last 8 bytes of a packet are coded data, in any container."""
    source_tails, output_tails = (
        [bytes(packet)[-8:] for packet in list_packets(content, stream_type)]
        for content in (source, video_path.read_bytes())
    )
    return source_tails == output_tails


def is_encoded(video_path):
    return X264_USER_DATA in video_path.read_bytes()


@pytest.mark.parametrize("container_format", ["mp4", "mov", "matroska", "mpegts"])
def test_streams_that_meet_the_rules_are_copied(tmp_path, container_format):
    content = encode_clip(container_format)

    video_path = convert_content(tmp_path, content)

    playback = play_rendition(video_path)
    assert not is_encoded(video_path)
    assert playback.flash_times == pytest.approx([0.4, 1.4], abs=0.05)
    assert playback.beep_times == pytest.approx(playback.flash_times, abs=0.05)


@pytest.mark.parametrize(
    ("clip_options", "is_expected_copied"),
    [({}, True), ({"layout": "5.1"}, False), ({"audio_codec": "mp3"}, False)],
)
def test_audio_is_copied_or_encoded_independently_of_video(
    tmp_path, clip_options, is_expected_copied
):
    content = encode_clip("mp4", **clip_options)

    video_path = convert_content(tmp_path, content)

    assert not is_encoded(video_path)
    assert is_copied(content, video_path, "audio") == is_expected_copied


@pytest.mark.parametrize(
    "video_options",
    [
        {"codec": "mpeg4"},
        {"size": (2048, 16)},
        {"frame_rate": 60},
        {"container_format": "avi"},
        {"codec_attributes": {"pix_fmt": "yuv420p10le"}},
        {"codec_attributes": {"pix_fmt": "yuv444p"}},
        {"codec_attributes": {"color_trc": ColorTrc.ARIB_STD_B67}},
        {"codec_attributes": {"sample_aspect_ratio": Fraction(2)}},
        {"codec_attributes": {"options": {"flags": "+ildct"}}},
        {"display_rotation": {"degrees": 90, "hflip": True}},
    ],
    ids=str,
)
def test_stream_that_breaks_a_rule_is_encoded(tmp_path, video_options):
    assert is_encoded(convert_content(tmp_path, encode_video(**video_options)))


@pytest.mark.parametrize("container_format", ["mp4", "matroska"])
def test_stream_over_the_bit_rate_is_encoded(tmp_path, monkeypatch, container_format):
    monkeypatch.setattr(stream_copy, "MAX_BIT_RATE", 1000)

    assert is_encoded(convert_content(tmp_path, encode_clip(container_format)))


@pytest.mark.parametrize("index", [10, 18], ids=["key frame", "other frame"])
def test_damaged_stream_is_encoded(tmp_path, index):
    content = damage_packets(encode_clip("mp4"), "video", [index])

    assert is_encoded(convert_content(tmp_path, content))


@pytest.mark.parametrize(
    "changes", [{"size": (96, 72)}, {"codec_options": {"profile": "baseline"}}], ids=str
)
def test_stream_whose_parameters_change_is_encoded(tmp_path, changes):
    first_clip = encode_clip(audio_codec=None)
    content = first_clip + encode_clip(audio_codec=None, start_sec=3, **changes)

    assert is_encoded(convert_content(tmp_path, content))


def test_frames_that_an_edit_list_trims_are_left_out(tmp_path):
    buffer = io.BytesIO()
    with av.open(io.BytesIO(encode_clip("mp4"))) as source, av.open(buffer, "w", "mp4") as output:
        stream = output.add_stream_from_template(source.streams.video[0])
        for packet in source.demux(video=0):
            if packet.size:
                trimmed_ticks = 5 * packet.duration
                packet.pts, packet.dts = packet.pts - trimmed_ticks, packet.dts - trimmed_ticks
                packet.stream = stream
                output.mux(packet)

    video_path = convert_content(tmp_path, buffer.getvalue())

    assert len(list_packets(video_path.read_bytes(), "video")) == 45


def test_copy_has_no_tag_or_user_data(tmp_path):
    content = encode_video(audio_codec="aac", metadata={"location": "+45.5000-073.5000/"})

    video_path = convert_content(tmp_path, content)

    assert X264_USER_DATA in content
    assert X264_USER_DATA not in video_path.read_bytes()
    assert b"+45.5000" not in video_path.read_bytes()


@pytest.mark.parametrize(
    ("degrees", "expected_size", "expected_quadrant"),
    [(-90, (48, 64), "top-right"), (90, (48, 64), "bottom-left"), (-180, (64, 48), "bottom-right")],
)
def test_copy_keeps_its_rotation_and_has_an_upright_poster(
    tmp_path, degrees, expected_size, expected_quadrant
):
    video_path = convert_content(tmp_path, encode_video(display_rotation={"degrees": degrees}))

    assert decode_frames(video_path)[0].rotation == degrees
    with Image.open(tmp_path / "poster.jpg") as poster:
        assert (poster.size, find_red_quadrant(poster)) == (expected_size, expected_quadrant)
