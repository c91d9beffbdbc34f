"""Converts a video to upright 8-bit SDR H.264/AAC, with a poster and a thumbnail."""

from pathlib import Path

import av
from av.container import OutputContainer
from PIL import Image

from app.services.media.errors import MediaCorruptError
from app.services.media.pipelines.audio import AacEncoder, find_audio_stream
from app.services.media.pipelines.containers import open_input_container, open_mp4_output
from app.services.media.pipelines.renditions import (
    POSTER_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    VIDEO_FILE_NAME,
    MediaProperties,
    compute_placeholder_color,
    create_thumbnail,
    write_jpeg,
)
from app.services.media.pipelines.timeline import Timeline, is_much_shorter
from app.services.media.pipelines.video.decoding import (
    decode_first_frame,
    get_video_stream,
    select_thread_count,
)
from app.services.media.pipelines.video.h264_encoder import H264Encoder
from app.services.media.pipelines.video.stream_copy import (
    StreamCopier,
    build_h264_filters,
    find_copyable_stream_indexes,
)

# The first frames are often black, white or blurred.
POSTER_TIME_SEC = 1


def convert_video(source_path: Path, output_directory: Path) -> MediaProperties:
    """Write the renditions, and return their duration, size and placeholder_color."""
    video_path = output_directory / VIDEO_FILE_NAME
    copied_indexes: set[int] | None = None
    try:
        with open_input_container(source_path) as source:
            copied_indexes = find_copyable_stream_indexes(source)
        duration_sec, poster = _write_video(source_path, video_path, copied_indexes)
    except MediaCorruptError:
        # The bitstream filter and the muxer refuse some damage that a decoder skips.
        if copied_indexes == set():
            raise
        duration_sec, poster = _write_video(source_path, video_path, set())
    thumbnail = create_thumbnail(poster)
    write_jpeg(poster, output_directory / POSTER_FILE_NAME)
    write_jpeg(thumbnail, output_directory / THUMBNAIL_FILE_NAME)
    return MediaProperties(
        duration_ms=round(duration_sec * 1000),
        display_byte_size=video_path.stat().st_size,
        placeholder_color=compute_placeholder_color(thumbnail),
    )


def _write_video(
    source_path: Path, output_path: Path, copied_indexes: set[int]
) -> tuple[float, Image.Image]:
    """Write one video and one audio stream, and return the source's duration and the poster.

    No metadata is copied, so no location is.
    """
    with open_input_container(source_path) as source, open_mp4_output(output_path) as output:
        video_stream, audio_stream = get_video_stream(source), find_audio_stream(source)
        is_copied = video_stream.index in copied_indexes
        video_writer = _create_video_writer(source_path, video_stream, output, is_copied)
        writers: dict[int, StreamCopier | H264Encoder | AacEncoder] = {
            video_stream.index: video_writer
        }
        if audio_stream is not None:
            writers[audio_stream.index] = (
                StreamCopier(audio_stream, output)
                if audio_stream.index in copied_indexes
                else AacEncoder(audio_stream, output, "stereo")
            )

        timeline = Timeline(source)
        for packet in timeline.read_packets():
            if writer := writers.get(packet.stream_index):
                writer.write_packet(packet)
        for writer in writers.values():
            writer.write_packet(None)

        if isinstance(video_writer, H264Encoder):
            video_writer.require_complete(timeline.get_stream_end_sec(video_stream))
        # A concatenated clip can have streams of its own, which are not written.
        duration_sec = max(writer.duration_sec for writer in writers.values())
        if is_much_shorter(duration_sec, timeline.duration_sec):
            raise MediaCorruptError(
                f"the written streams end at {duration_sec:.1f} s of {timeline.duration_sec:.1f} s"
            )
    return timeline.duration_sec, _extract_poster(output_path)


def _create_video_writer(
    source_path: Path, stream: av.VideoStream, output: OutputContainer, is_copied: bool
) -> StreamCopier | H264Encoder:
    # A decoder's threads are fixed when it opens, so another one decodes the first frame.
    with open_input_container(source_path) as probed_source:
        probed_stream = get_video_stream(probed_source)
        first_frame = decode_first_frame(probed_source, probed_stream)
        stream.cctx.thread_count = select_thread_count(probed_stream, first_frame)
    if is_copied:
        return StreamCopier(stream, output, build_h264_filters(first_frame))
    stream.cctx.thread_type = "AUTO"
    return H264Encoder(stream, output, first_frame)


def _extract_poster(video_path: Path) -> Image.Image:
    """Return the frame at POSTER_TIME_SEC, or the last frame of a shorter video."""
    # A copy spends most of its time here, so it decodes only the frames that others refer to.
    with open_input_container(video_path) as container:
        stream = get_video_stream(container)
        stream.cctx.skip_frame = "NONREF"
        frame = None
        for frame in container.decode(stream):
            if (frame.time or 0) >= POSTER_TIME_SEC:
                break
        if frame is None:
            raise MediaCorruptError("the rendition has no decodable frame")
        # A copied stream keeps its rotation in a display matrix.
        return frame.to_image().rotate(frame.rotation, expand=True)
