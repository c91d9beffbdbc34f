"""Converts a video to upright 8-bit SDR H.264/AAC, with a poster and a thumbnail."""

from fractions import Fraction
from pathlib import Path

import av
from av.container import OutputContainer
from av.video.frame import PictureType
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc
from PIL import Image

from app.services.media.pipelines.audio import add_aac_encoder, find_audio_stream
from app.services.media.pipelines.containers import (
    get_start_time_sec,
    open_input_container,
    open_mp4_output,
)
from app.services.media.pipelines.renditions import (
    DISPLAY_LONG_EDGE,
    POSTER_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    VIDEO_FILE_NAME,
    MediaProperties,
    Size,
    compute_placeholder_color,
    create_thumbnail,
    fit_size,
    write_jpeg,
)
from app.services.media.pipelines.stream_encoder import FilterSpec, StreamEncoder
from app.services.media.pipelines.video_probe import (
    build_orientation_filters,
    compute_upright_size,
    decode_first_frame,
    get_video_stream,
    has_swapped_axes,
)

MAX_FRAME_RATE = Fraction(30)
X264_OPTIONS = {"preset": "veryfast", "crf": "23", "maxrate": "5M", "bufsize": "10M"}
HDR_TRANSFER_FUNCTIONS = (ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67)
# The first frames are often black, white or blurred.
POSTER_TIME_SEC = 1


def convert_video(source_path: Path, output_directory: Path) -> MediaProperties:
    """Write the renditions, and return their display_byte_size and placeholder_color."""
    video_path = output_directory / VIDEO_FILE_NAME
    transcode_video(source_path, video_path)
    poster = extract_poster(video_path)
    thumbnail = create_thumbnail(poster)
    write_jpeg(poster, output_directory / POSTER_FILE_NAME)
    write_jpeg(thumbnail, output_directory / THUMBNAIL_FILE_NAME)
    return MediaProperties(
        display_byte_size=video_path.stat().st_size,
        placeholder_color=compute_placeholder_color(thumbnail),
    )


def transcode_video(source_path: Path, output_path: Path) -> None:
    """Re-encode one video and one audio stream. No metadata is copied, so no location is."""
    with open_input_container(source_path) as source:
        first_frame = decode_first_frame(source, get_video_stream(source))

    with open_input_container(source_path) as source, open_mp4_output(output_path) as output:
        start_time_sec = get_start_time_sec(source)
        video_stream = get_video_stream(source)
        video_stream.cctx.thread_type = "AUTO"
        encoders = {
            video_stream.index: add_h264_encoder(output, video_stream, first_frame, start_time_sec)
        }
        audio_stream = find_audio_stream(source)
        if audio_stream is not None:
            encoders[audio_stream.index] = add_aac_encoder(output, "stereo", start_time_sec)

        for packet in source.demux(list(encoders)):
            for frame in source.streams[packet.stream_index].decode(packet):
                if isinstance(frame, av.VideoFrame):
                    # x264 would otherwise copy the source's frame types: all key frames for MJPEG.
                    frame.pict_type = PictureType.NONE
                encoders[packet.stream_index].encode_frame(frame)
        for encoder in encoders.values():
            encoder.flush_frames()


def add_h264_encoder(
    output: OutputContainer,
    source_stream: av.VideoStream,
    first_frame: av.VideoFrame,
    start_time_sec: float,
) -> StreamEncoder:
    frame_rate = select_frame_rate(source_stream)
    width, height = fit_size(compute_upright_size(source_stream, first_frame), DISPLAY_LONG_EDGE)
    # 4:2:0 chroma subsampling needs even dimensions.
    output_size = max(2, width - width % 2), max(2, height - height % 2)

    stream = output.add_stream("libx264", rate=frame_rate, options=X264_OPTIONS)
    stream.cctx.width, stream.cctx.height = output_size
    stream.cctx.pix_fmt = "yuv420p"
    stream.cctx.color_range = ColorRange.MPEG
    stream.cctx.colorspace = Colorspace.ITU709
    stream.cctx.color_primaries = ColorPrimaries.BT709
    stream.cctx.color_trc = ColorTrc.BT709

    filter_specs: list[FilterSpec] = [("setpts", f"PTS-({start_time_sec})/TB")]
    if first_frame.interlaced_frame:
        filter_specs.append(("bwdif", "mode=send_frame"))
    filter_specs += [
        ("fps", f"fps={frame_rate}:start_time=0:eof_action=pass"),
        build_scale_filter(first_frame, output_size),
        ("format", "yuv420p"),
        *build_orientation_filters(first_frame),
        ("setsar", "1"),
    ]
    return StreamEncoder(output, stream, filter_specs)


def select_frame_rate(stream: av.VideoStream) -> Fraction:
    source_rate = stream.guessed_rate or MAX_FRAME_RATE
    return min(Fraction(source_rate.numerator, source_rate.denominator), MAX_FRAME_RATE)


def build_scale_filter(first_frame: av.VideoFrame, output_size: Size) -> FilterSpec:
    # Scaling precedes rotation, which then moves fewer pixels.
    width, height = reversed(output_size) if has_swapped_axes(first_frame) else output_size
    arguments = f"w={width}:h={height}:out_color_matrix=bt709:out_range=tv"
    if first_frame.color_trc in HDR_TRANSFER_FUNCTIONS:
        arguments += ":out_primaries=bt709:out_transfer=bt709:intent=perceptual"
    return "scale", arguments


def extract_poster(video_path: Path) -> Image.Image:
    """Return the frame at POSTER_TIME_SEC, or the last frame of a shorter video."""
    with open_input_container(video_path) as container:
        stream = get_video_stream(container)
        for frame in container.decode(stream):
            if (frame.time or 0) >= POSTER_TIME_SEC:
                break
        return frame.to_image()
