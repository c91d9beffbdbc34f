"""Validates a video and reads its properties, quickly enough to run during the upload."""

import struct
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition

from app.services.media.errors import MediaCorruptError, TooManyPixelsError, UnsupportedFormatError
from app.services.media.limits import MAX_VIDEO_DURATION_MS, MAX_VIDEO_PIXEL_COUNT
from app.services.media.pipelines.capture_time import find_video_capture_time
from app.services.media.pipelines.containers import measure_duration_ms, open_input_container
from app.services.media.pipelines.renditions import MediaProperties, Size
from app.services.media.pipelines.scheduler import PipelineCost
from app.services.media.pipelines.stream_encoder import FilterSpec

# Three 16-bit planes and the decoder's tables.
FRAME_PIXEL_BYTE_COUNT = 8
# A container's sample tables, and the packets that are read ahead.
DEMUXER_BYTE_COUNT = 30_000_000
OPENING_COST = PipelineCost(DEMUXER_BYTE_COUNT + MAX_VIDEO_PIXEL_COUNT * FRAME_PIXEL_BYTE_COUNT)


def estimate_probe_cost(source_path: Path) -> PipelineCost:
    """Return what probe_video will need. This itself takes up to OPENING_COST."""
    with open_input_container(source_path) as source:
        context = get_video_stream(source).cctx
        pixel_count = context.width * context.height
        # A decoder returns its first frame once it holds those that can be shown before it.
        frame_count = context.reorder_depth + 2
    return PipelineCost(DEMUXER_BYTE_COUNT + frame_count * pixel_count * FRAME_PIXEL_BYTE_COUNT)


def probe_video(source_path: Path) -> MediaProperties:
    with open_input_container(source_path) as source:
        stream = get_video_stream(source)
        width, height = compute_upright_size(stream, decode_first_frame(source, stream))
        taken_at = find_video_capture_time({**stream.metadata, **source.metadata})
    with open_input_container(source_path) as source:
        duration_ms = measure_duration_ms(source, MAX_VIDEO_DURATION_MS)
    return MediaProperties(width=width, height=height, taken_at=taken_at, duration_ms=duration_ms)


def get_video_stream(container: InputContainer) -> av.VideoStream:
    for stream in container.streams.video:
        # attached_pic marks the cover art of an audio file.
        if stream.cctx is not None and Disposition.attached_pic not in stream.disposition:
            pixel_count = stream.cctx.width * stream.cctx.height
            if pixel_count > MAX_VIDEO_PIXEL_COUNT:
                raise TooManyPixelsError(pixel_count, MAX_VIDEO_PIXEL_COUNT)
            return stream
    raise UnsupportedFormatError("file has no decodable video stream")


def decode_first_frame(container: InputContainer, stream: av.VideoStream) -> av.VideoFrame:
    frame = next(container.decode(stream), None)
    if frame is None:
        raise MediaCorruptError("video stream has no decodable frame")
    return frame


def build_orientation_filters(frame: av.VideoFrame) -> list[FilterSpec]:
    """Return the filters that apply the rotation and mirroring of frame's display matrix."""
    display_matrix = frame.side_data.get("DISPLAYMATRIX")
    if display_matrix is None:
        return []
    x_to_x, x_to_y, _, y_to_x, y_to_y = struct.unpack_from("5i", bytes(display_matrix))
    swaps_axes = abs(x_to_y) > abs(x_to_x)
    x_scale, y_scale = (y_to_x, x_to_y) if swaps_axes else (x_to_x, y_to_y)

    filter_specs: list[FilterSpec] = []
    if swaps_axes:
        filter_specs.append(("transpose", "cclock_flip"))
    if x_scale < 0:
        filter_specs.append(("hflip", None))
    if y_scale < 0:
        filter_specs.append(("vflip", None))
    return filter_specs


def has_swapped_axes(frame: av.VideoFrame) -> bool:
    return any(name == "transpose" for name, _ in build_orientation_filters(frame))


def compute_upright_size(stream: av.VideoStream, frame: av.VideoFrame) -> Size:
    """Return the displayed size: camcorders store non-square pixels, and phones a rotation."""
    width = max(1, round(frame.width * float(stream.sample_aspect_ratio or 1)))
    return (frame.height, width) if has_swapped_axes(frame) else (width, frame.height)
