"""Opens video and audio containers with PyAV, and measures their duration."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from app.services.media.errors import MediaCorruptError, MediaTooLongError, UnsupportedFormatError
from app.services.media.limits import MAX_VIDEO_PIXEL_COUNT
from app.services.media.pipelines.signatures import find_demuxer_name, read_header

STORAGE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EACCES)
# A recorder that is stopped at the limit overshoots it, and headers round their duration.
DURATION_TOLERANCE_MS = 2000
# Opening a file decodes a frame, before its size can be checked. The margin is for padded rows.
DECODER_OPTIONS = {"max_pixels": str(round(MAX_VIDEO_PIXEL_COUNT * 1.1))}


@contextmanager
def open_input_container(source_path: Path) -> Iterator[InputContainer]:
    """Open source_path with an allowed demuxer.

    An FFmpeg error inside the block becomes OSError when storage caused it, and
    MediaCorruptError otherwise.
    """
    demuxer_name = find_demuxer_name(read_header(source_path))
    if demuxer_name is None:
        raise UnsupportedFormatError("file signature matches no supported container format")
    try:
        with av.open(
            source_path,
            "r",
            format=demuxer_name,
            options=DECODER_OPTIONS,
            container_options={"protocol_whitelist": "file"},
        ) as container:
            yield container
    except av.FFmpegError as error:
        if error.errno in STORAGE_ERRNOS:
            raise OSError(error.errno, error.strerror) from error
        raise MediaCorruptError(f"{demuxer_name} decoding failed: {error.strerror}") from error


def open_mp4_output(output_path: Path) -> OutputContainer:
    """Create an MP4 whose index precedes its data, so that playback starts while it downloads."""
    return av.open(output_path, "w", format="mp4", container_options={"movflags": "+faststart"})


def get_start_time_sec(container: InputContainer) -> float:
    return (container.start_time or 0) / av.time_base


def measure_duration_ms(container: InputContainer, max_duration_ms: int) -> int:
    """Read every packet's timestamp, without decoding. Consumes container.

    The header is not enough: Chromium's WebM has no duration, and a truncated file keeps its own.
    """
    declared_duration_ms = round((container.duration or 0) * 1000 / av.time_base)
    require_duration_within(declared_duration_ms, max_duration_ms)

    start_time_sec = get_start_time_sec(container)
    duration_ms = 0
    for packet in container.demux():
        timestamp = packet.dts if packet.pts is None else packet.pts
        if timestamp is not None:
            end_time_sec = (timestamp + (packet.duration or 0)) * float(packet.time_base)
            duration_ms = max(duration_ms, round((end_time_sec - start_time_sec) * 1000))
            require_duration_within(duration_ms, max_duration_ms)

    if duration_ms + DURATION_TOLERANCE_MS < declared_duration_ms:
        raise MediaCorruptError(
            f"file is truncated: packets end at {duration_ms} ms of {declared_duration_ms} ms"
        )
    return duration_ms


def require_duration_within(duration_ms: int, max_duration_ms: int) -> None:
    if duration_ms > max_duration_ms + DURATION_TOLERANCE_MS:
        raise MediaTooLongError(duration_ms, max_duration_ms)
