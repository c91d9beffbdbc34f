import errno
import re
from unittest.mock import Mock

import av
import pytest

from app.services.media.errors import MediaCorruptError, MediaTooLongError
from app.services.media.pipelines.audio import convert_recording
from app.services.media.pipelines.containers import open_input_container, read_packets
from app.services.media.pipelines.timeline import Timeline
from app.services.media.pipelines.video.probe import probe_video
from tests.media.media_files import encode_recording
from tests.media.video.clips import (
    MARK_START_SEC,
    convert_content,
    damage_packets,
    decode_frames,
    encode_clip,
    play_rendition,
    write_source,
)

MJPEG_AVI = {"container_format": "avi", "codec": "mjpeg", "pix_fmt": "yuvj420p"}
MPEG_PS = {"container_format": "mpeg", "codec": "mpeg2video", "audio_codec": "mp2"}
VIDEO_PES_PATTERN = re.compile(rb"\x00\x00\x01\xe0")


def assert_playback_is_complete(directory, content, duration_sec, beep_seconds=None):
    """Every flash is on time, and so is the beep of each of beep_seconds."""
    playback = play_rendition(convert_content(directory, content))
    flash_times = playback.flash_times

    assert playback.video_duration_sec == pytest.approx(duration_sec, abs=0.15)
    assert flash_times == pytest.approx([s + MARK_START_SEC for s in range(duration_sec)], abs=0.15)
    expected_beep_times = [flash_times[second] for second in beep_seconds or range(duration_sec)]
    assert playback.beep_times == pytest.approx(expected_beep_times, abs=0.08)
    duration_ms = probe_video(directory / "original").duration_ms
    assert duration_ms == pytest.approx(duration_sec * 1000, abs=150)


@pytest.mark.parametrize(
    ("clip_options", "stream_type", "indexes"),
    [
        (MJPEG_AVI | {"audio_codec": "pcm_s16le"}, "video", [0, 20, 21, -1]),
        ({"container_format": "mp4"}, "video", [18]),
        ({"container_format": "mp4"}, "audio", [1, *range(35, 45), -1]),
        ({"container_format": "mov", "codec": "mpeg4"}, "video", [19]),
        ({"container_format": "matroska", "audio_codec": "ac3"}, "audio", [25, 26, 27, 28]),
    ],
)
def test_damaged_packets_are_skipped(tmp_path, clip_options, stream_type, indexes):
    content = damage_packets(encode_clip(**clip_options), stream_type, indexes)

    assert_playback_is_complete(tmp_path, content, 2)


def test_damaged_packet_of_a_recording_is_skipped(tmp_path):
    content = damage_packets(encode_recording(), "audio", [10])

    properties = convert_recording(write_source(tmp_path, content), tmp_path)

    assert properties.duration_ms == pytest.approx(1000, abs=30)


def test_bytes_that_are_no_packet_are_skipped(tmp_path):
    assert_playback_is_complete(
        tmp_path, encode_clip() + bytes(188_000) + encode_clip(start_sec=2), 4
    )


@pytest.mark.parametrize("shift_sec", [-5, 3, 5000])
def test_one_damaged_timestamp_does_not_move_the_rest(tmp_path, shift_sec):
    content = bytearray(encode_clip(codec="mpeg2video", duration_sec=6, start_sec=30))
    # The header's dts or pts has its bits 15 to 29 here, in units of 0.36 s.
    header = list(VIDEO_PES_PATTERN.finditer(content))[20].start()
    for field in range(header + 10, header + 9 + content[header + 8], 5):
        value = int.from_bytes(content[field : field + 2]) + 2 * round(shift_sec * 90000 / 2**15)
        content[field : field + 2] = value.to_bytes(2)

    playback = play_rendition(convert_content(tmp_path, bytes(content)))

    assert playback.video_duration_sec == pytest.approx(6, abs=0.15)
    assert playback.flash_times[-1] == pytest.approx(playback.beep_times[-1], abs=0.08)


@pytest.mark.parametrize(
    "clips",
    [
        [{}, {}],
        [MPEG_PS, MPEG_PS],
        [{"duration_sec": 1}] * 4,
        [{"container_format": "matroska"}] * 2,
        [{}, {"start_sec": 30_000}],
        [{"start_sec": 30_000}, {}],
        [{}, {"container_options": {"mpegts_start_pid": "512"}}],
    ],
    ids=["TS", "PS", "short", "Matroska", "forward", "backward", "other packet ids"],
)
def test_joined_clips_play_one_after_another(tmp_path, clips):
    assert_playback_is_complete(tmp_path, b"".join(encode_clip(**options) for options in clips), 4)


@pytest.mark.parametrize(
    ("first_options", "expected_beep_seconds"),
    [({"audio_duration_sec": 1}, [0, 3, 4]), ({"audio_codec": None}, [3, 4])],
)
def test_audio_stays_synchronized_after_a_clip_with_missing_audio(
    tmp_path, first_options, expected_beep_seconds
):
    content = encode_clip(duration_sec=3, **first_options) + encode_clip()

    assert_playback_is_complete(tmp_path, content, 5, expected_beep_seconds)


def test_duration_limit_counts_every_joined_clip(tmp_path):
    source_path = write_source(tmp_path, encode_clip() * 3)

    with open_input_container(source_path) as source, pytest.raises(MediaTooLongError):
        Timeline(source).measure_duration_ms(3000)


@pytest.mark.parametrize(
    "changes",
    [{"layout": "5.1"}, {"sample_rate": 32000}, {"size": (128, 96)}, {"pix_fmt": "yuv422p10le"}],
)
def test_format_may_change_midway(tmp_path, changes):
    content = encode_clip(audio_codec="ac3") + encode_clip(audio_codec="ac3", **changes)

    assert_playback_is_complete(tmp_path, content, 4)


def test_other_aspect_ratio_midway_gets_black_bars(tmp_path):
    video_path = convert_content(tmp_path, encode_clip() + encode_clip(size=(48, 96)))

    image = decode_frames(video_path)[-1].to_image().convert("L")
    assert image.point(lambda level: level > 45).getbbox() == (20, 0, 44, 48)


def test_change_of_codec_midway_raises_media_corrupt(tmp_path):
    content = encode_clip() + encode_clip(codec="mpeg2video")

    with pytest.raises(MediaCorruptError):
        convert_content(tmp_path, content)


@pytest.mark.parametrize("indexes", [range(25, 50), range(5, 45)], ids=["second half", "middle"])
def test_mostly_undecodable_video_raises_media_corrupt(tmp_path, indexes):
    content = damage_packets(encode_clip(**MJPEG_AVI), "video", indexes)

    with pytest.raises(MediaCorruptError):
        convert_content(tmp_path, content)


def test_demuxer_allocation_failure_raises_media_corrupt():
    container = Mock(**{"demux.side_effect": av.MemoryError(errno.ENOMEM, "Cannot allocate")})

    with pytest.raises(MediaCorruptError):
        list(read_packets(container))


def test_short_clip_that_lost_its_second_half_is_refused(tmp_path):
    content = encode_clip("matroska", duration_sec=3)

    with pytest.raises(MediaCorruptError):
        probe_video(write_source(tmp_path, content[: len(content) // 2]))
