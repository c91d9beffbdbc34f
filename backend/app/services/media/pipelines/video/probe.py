"""Validates a video and reads its properties, quickly enough to run during the upload."""

from pathlib import Path

from app.services.media.errors import TooManyPixelsError
from app.services.media.limits import MAX_VIDEO_DURATION_MS, MAX_VIDEO_PIXEL_COUNT
from app.services.media.pipelines.capture_time import find_video_capture_time
from app.services.media.pipelines.containers import open_input_container
from app.services.media.pipelines.renditions import MediaProperties
from app.services.media.pipelines.scheduler import PipelineCost
from app.services.media.pipelines.timeline import Timeline
from app.services.media.pipelines.video import geometry
from app.services.media.pipelines.video.decoding import (
    PACKETS_PER_FRAME,
    decode_first_frame,
    get_video_stream,
    select_thread_count,
)

# Three 16-bit planes and the decoder's tables.
FRAME_PIXEL_BYTE_COUNT = 8
# A container's sample tables, and the packets that are read ahead.
DEMUXER_BYTE_COUNT = 30_000_000
OPENING_COST = PipelineCost(DEMUXER_BYTE_COUNT + MAX_VIDEO_PIXEL_COUNT * FRAME_PIXEL_BYTE_COUNT)


def estimate_probe_cost(source_path: Path) -> PipelineCost:
    """Return the cost of probe_video. The estimate itself costs up to OPENING_COST."""
    # Opening a file decodes a frame of each stream, so the declared sizes are checked first.
    _count_frame_pixels(source_path, codec_whitelist="none")
    frame_byte_count = _count_frame_pixels(source_path) * FRAME_PIXEL_BYTE_COUNT
    return PipelineCost(DEMUXER_BYTE_COUNT + (PACKETS_PER_FRAME + 1) * frame_byte_count)


def probe_video(source_path: Path) -> MediaProperties:
    with open_input_container(source_path) as source:
        duration_ms = Timeline(source).measure_duration_ms(MAX_VIDEO_DURATION_MS)
    with open_input_container(source_path) as source:
        stream = get_video_stream(source)
        frame = decode_first_frame(source, stream)
        # Refuses now what the worker would refuse.
        select_thread_count(stream, frame)
        size = geometry.compute_square_pixel_size(frame, geometry.get_pixel_aspect_ratio(stream))
        width, height = geometry.orient_size(size, frame)
        taken_at = find_video_capture_time({**stream.metadata, **source.metadata})
    return MediaProperties(width=width, height=height, taken_at=taken_at, duration_ms=duration_ms)


def _count_frame_pixels(source_path: Path, **probe_options: str) -> int:
    """Add up one frame of each video stream, and refuse a sum over MAX_VIDEO_PIXEL_COUNT."""
    with open_input_container(source_path, **probe_options) as source:
        contexts = [stream.cctx for stream in source.streams.video if stream.cctx is not None]
        pixel_count = sum(context.width * context.height for context in contexts)
    if pixel_count > MAX_VIDEO_PIXEL_COUNT:
        raise TooManyPixelsError(pixel_count, MAX_VIDEO_PIXEL_COUNT)
    return pixel_count
