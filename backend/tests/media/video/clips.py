"""Generates clips with a flash and a beep in each second, damages them, and reads renditions."""

import io
from array import array
from fractions import Fraction
from typing import NamedTuple

import av

from app.services.media.pipelines.video.conversion import convert_video

FRAME_RATE = 25
# Within each second.
MARK_START_SEC, MARK_END_SEC = 0.4, 0.6


class Playback(NamedTuple):
    """Simulated playback, in which audio samples are sequential regardless of their timestamps."""

    video_duration_sec: float
    flash_times: list[float]
    beep_times: list[float]


def is_marked(time_sec):
    return MARK_START_SEC <= round(time_sec % 1, 3) < MARK_END_SEC


def build_audio_frame(index, sample_rate, start_sec):
    """Return the samples that go with a picture: a square wave during a mark, or silence."""
    sample_count = sample_rate // FRAME_RATE
    level = 16000 if is_marked(index / FRAME_RATE) else 0
    samples = array("h", [level] * 20 + [-level] * 20) * (sample_count // 40 + 1)
    frame = av.AudioFrame(format="s16", layout="mono", samples=sample_count)
    frame.planes[0].update(samples[:sample_count].tobytes())
    frame.sample_rate, frame.time_base = sample_rate, Fraction(1, sample_rate)
    frame.pts = (index + start_sec * FRAME_RATE) * sample_count
    return frame


def encode_clip(
    container_format="mpegts",
    codec="libx264",
    audio_codec="aac",
    *,
    duration_sec=2,
    audio_duration_sec=None,
    start_sec=0,
    size=(64, 48),
    pix_fmt="yuv420p",
    layout="stereo",
    sample_rate=48000,
    container_options=None,
    codec_options=None,
):
    buffer = io.BytesIO()
    with av.open(buffer, "w", container_format, container_options=container_options) as container:
        video = container.add_stream(codec, rate=FRAME_RATE, options=codec_options)
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt, video.cctx.gop_size = pix_fmt, 10
        audio = container.add_stream(audio_codec, rate=sample_rate) if audio_codec else None
        if audio:
            audio.cctx.layout = layout
        for index in range(duration_sec * FRAME_RATE):
            color = (255, 255, 255) if is_marked(index / FRAME_RATE) else (90, 90, 90)
            frame = av.VideoFrame.solid(*size, color)
            frame.pts = index + start_sec * FRAME_RATE
            container.mux(video.encode(frame))
            if audio and index < (audio_duration_sec or duration_sec) * FRAME_RATE:
                container.mux(audio.encode(build_audio_frame(index, sample_rate, start_sec)))
        for stream in container.streams:
            container.mux(stream.encode(None))
    return buffer.getvalue()


def list_packets(content, stream_type):
    with av.open(io.BytesIO(content)) as container:
        return [packet for packet in container.demux(**{stream_type: 0}) if packet.size]


def damage_packets(content, stream_type, indexes):
    """Overwrite the packets at indexes, in a format that stores each packet in one piece."""
    packets, damaged_content = list_packets(content, stream_type), bytearray(content)
    for index in indexes:
        start = content.index(bytes(packets[index]), packets[index].pos)
        damaged_content[start : start + packets[index].size] = b"\xff" * packets[index].size
    return bytes(damaged_content)


def write_source(directory, content):
    (directory / "original").write_bytes(content)
    return directory / "original"


def convert_content(directory, content):
    convert_video(write_source(directory, content), directory)
    return directory / "display.mp4"


def decode_frames(video_path):
    with av.open(video_path) as container:
        return list(container.decode(video=0))


def list_onsets(times):
    """Return the first of each run of close times."""
    return [time for time, last in zip(times, [-1, *times], strict=False) if time - last > 0.3]


def play_rendition(video_path):
    frames = decode_frames(video_path)
    center = frames[0].width // 2, frames[0].height // 2
    bright_times = [frame.time for frame in frames if frame.to_image().getpixel(center)[1] > 200]
    loud_times, elapsed_sec = [], 0
    with av.open(video_path) as container:
        for frame in container.decode(audio=0):
            if max(array("f", bytes(frame.planes[0]))[: frame.samples]) > 0.1:
                loud_times.append(elapsed_sec)
            elapsed_sec += frame.samples / frame.sample_rate
    video_duration_sec = frames[-1].time + 1 / FRAME_RATE
    return Playback(video_duration_sec, list_onsets(bright_times), list_onsets(loud_times))
