"""Opens, reads and decodes video and audio containers with PyAV, skipping what is damaged."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from app.services.media.errors import MediaCorruptError, UnsupportedFormatError
from app.services.media.limits import MAX_VIDEO_BYTE_SIZE, MAX_VIDEO_PIXEL_COUNT
from app.services.media.pipelines.signatures import find_demuxer_name, read_header

STORAGE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EACCES, errno.EIO)
# After an error a demuxer resumes further on, unless the rest of the file is missing.
MAX_DEMUX_ERROR_COUNT = 1000
# A stream can hold larger frames than its header declares. The margin is for padded rows.
DECODER_OPTIONS = {"max_pixels": str(round(MAX_VIDEO_PIXEL_COUNT * 1.1))}


def raise_resource_error(error: av.FFmpegError) -> None:
    """Raise OSError or MemoryError when error is a resource failure, and otherwise return."""
    if error.errno in STORAGE_ERRNOS:
        raise OSError(error.errno, error.strerror) from error
    # A thread that cannot start gives EAGAIN, and x264 reports a failed allocation as external.
    if isinstance(error, av.MemoryError | av.BlockingIOError | av.ExternalError):
        raise MemoryError(error.strerror) from error


@contextmanager
def open_input_container(source_path: Path, **probe_options: str) -> Iterator[InputContainer]:
    """Open source_path with an allowed demuxer. Opening decodes a few frames with probe_options.

    An FFmpeg error inside the block becomes MediaCorruptError, unless it is a resource failure.
    """
    demuxer_name = find_demuxer_name(read_header(source_path))
    if demuxer_name is None:
        raise UnsupportedFormatError("file signature matches no supported container format")
    container_options = {"protocol_whitelist": "file"}
    if demuxer_name == "mpegts":
        # A concatenated clip continues the same streams, even under other packet ids.
        container_options["merge_pmt_versions"] = "1"
        # A recorder can leave any number of unused bytes, between packets or at the end.
        container_options["resync_size"] = str(MAX_VIDEO_BYTE_SIZE)
    try:
        with av.open(
            source_path,
            "r",
            format=demuxer_name,
            options=DECODER_OPTIONS | probe_options,
            container_options=container_options,
        ) as container:
            yield container
    except av.FFmpegError as error:
        raise_resource_error(error)
        raise MediaCorruptError(f"{demuxer_name} decoding failed: {error.strerror}") from error


def open_mp4_output(output_path: Path) -> OutputContainer:
    """Create an MP4 whose index precedes its data, so that playback starts while it downloads."""
    return av.open(output_path, "w", format="mp4", container_options={"movflags": "+faststart"})


def read_packets(container: InputContainer) -> Iterator[av.Packet[Stream]]:
    """Yield the packets of every stream, except empty ones, which would flush a decoder."""
    error_count = 0
    while error_count < MAX_DEMUX_ERROR_COUNT:
        error_count += 1
        try:
            for packet in container.demux():
                if packet.size:
                    error_count = 0
                    yield packet
        except (av.BlockingIOError, av.MemoryError):
            # MPEG-TS asks for another read after damaged bytes, and a damaged size can be huge.
            continue
        except av.FFmpegError as error:
            raise_resource_error(error)
        else:
            return
    raise MediaCorruptError(f"demuxing failed {MAX_DEMUX_ERROR_COUNT} times in a row")


class StreamDecoder:
    def __init__(self, stream: av.VideoStream | av.AudioStream) -> None:
        self.stream = stream
        self.packet_count = 0
        self.damaged_packet_indexes: list[int] = []
        self._next_pts = 0

    def decode_packet(self, packet: av.Packet[Stream] | None) -> list[Any]:
        """Return frames that all have a pts, or none for a damaged packet. None ends the stream."""
        self.packet_count += 1
        try:
            frames = self.stream.decode(packet)
        except av.FFmpegError as error:
            raise_resource_error(error)
            self.damaged_packet_indexes.append(self.packet_count - 1)
            return []
        for frame in frames:
            # AVI stores decoding timestamps only, and MPEG-PS omits some timestamps.
            timestamp = frame.best_effort_timestamp
            frame.pts = self._next_pts if timestamp is None else timestamp
            frame.time_base = self.stream.time_base
            if isinstance(frame, av.AudioFrame):
                frame.duration = round(frame.samples / frame.sample_rate / float(frame.time_base))
            self._next_pts = frame.pts + frame.duration
        return frames
