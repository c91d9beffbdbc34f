"""Encodes any video stream as upright 8-bit SDR H.264."""

from collections.abc import Hashable
from fractions import Fraction
from pathlib import Path
from tempfile import NamedTemporaryFile

import av
from av.container import OutputContainer
from av.filter import Graph
from av.video.frame import PictureType
from av.video.reformatter import ColorRange

from app.services.media.pipelines.containers import StreamDecoder
from app.services.media.pipelines.photo_formats.tone_mapping import ColorCodes
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE, Size, fit_size
from app.services.media.pipelines.stream_encoder import (
    FilterSpec,
    StreamEncoder,
    build_filter_graph,
)
from app.services.media.pipelines.video import color, geometry
from app.services.media.pipelines.video.decoding import MAX_THREAD_COUNT, select_thread_count

MAX_FRAME_RATE = Fraction(30)
MAX_BIT_RATE = 5_000_000
X264_OPTIONS: dict[str, str | int] = {
    "preset": "veryfast",
    "crf": 23,
    "maxrate": MAX_BIT_RATE,
    "bufsize": 2 * MAX_BIT_RATE,
}
# A frame whose aspect ratio differs by less is stretched instead of getting black bars.
MAX_STRETCH_FACTOR = 1.03


class H264Encoder(StreamEncoder[av.VideoFrame]):
    """The output takes its size and orientation from first_frame."""

    def __init__(
        self, source_stream: av.VideoStream, output: OutputContainer, first_frame: av.VideoFrame
    ) -> None:
        self._source_stream = source_stream
        self._frame_rate = _select_frame_rate(source_stream)
        self._first_aspect_ratio = geometry.get_pixel_aspect_ratio(source_stream)
        self._first_coded_aspect_ratio: float | None = None
        source_size = geometry.compute_square_pixel_size(first_frame, self._first_aspect_ratio)
        # Scaling precedes the orientation filters, which then move fewer pixels.
        self._scaled_size = _round_to_even(fit_size(source_size, DISPLAY_LONG_EDGE))
        self._orientation_filters = geometry.build_orientation_filters(first_frame)
        matrix = color.select_matrix(first_frame)
        self._matrix = matrix if matrix in color.PLAYABLE_MATRICES else color.BT709
        self._codes: ColorCodes | None = None
        self._is_interlaced = False

        stream = output.add_stream("libx264", rate=self._frame_rate, options=X264_OPTIONS)
        stream.cctx.width, stream.cctx.height = geometry.orient_size(self._scaled_size, first_frame)
        stream.cctx.pix_fmt = "yuv420p"
        stream.cctx.color_range = ColorRange.MPEG
        stream.cctx.colorspace = self._matrix
        stream.cctx.color_primaries = stream.cctx.color_trc = color.BT709
        stream.cctx.thread_type = "FRAME"
        stream.cctx.thread_count = MAX_THREAD_COUNT
        super().__init__(StreamDecoder(source_stream), output, stream, self._frame_rate)

    def prepare_frame(self, frame: av.VideoFrame) -> Hashable:
        # x264 would otherwise copy the source's frame types: all key frames for MJPEG.
        frame.pict_type = PictureType.NONE
        self._codes = color.find_codes_to_convert(frame)
        frame.colorspace = color.select_matrix(frame)
        # The scaler refuses unknown tags, and the lookup table does any conversion.
        frame.color_primaries = frame.color_trc = color.BT709
        # Film on a DVD alternates between interlaced and progressive frames.
        self._is_interlaced |= frame.interlaced_frame
        return (
            (frame.width, frame.height, self._get_pixel_aspect_ratio(), self._is_interlaced),
            (frame.format.name, frame.colorspace, frame.color_range, self._codes),
        )

    def build_graph(self, frame: av.VideoFrame) -> Graph:
        # Refuses a stream that grows beyond the memory bound midway.
        select_thread_count(self._source_stream, frame)
        width, height = self._fit_frame(frame)
        # Side data holds HDR levels, captions and vendors' data, which x264 would write.
        filter_specs: list[FilterSpec] = [("sidedata", "mode=delete")]
        if self._is_interlaced:
            filter_specs.append(("bwdif", "mode=send_frame:deint=interlaced"))
        filter_specs.append(("fps", f"fps={self._frame_rate}:start_time=0:eof_action=pass"))
        with NamedTemporaryFile(suffix=".cube") as table_file:
            if self._codes is not None:
                color.write_lookup_table(self._codes, Path(table_file.name))
                filter_specs += [
                    ("scale", f"w={width}:h={height}"),
                    # lut3d has SIMD code for 16 bits, and none for 10.
                    ("format", "gbrp16le"),
                    ("lut3d", f"file='{table_file.name}'"),
                ]
            filter_specs += [
                ("scale", f"w={width}:h={height}:out_color_matrix={self._matrix}:out_range=tv"),
                ("format", "yuv420p"),
                ("setsar", "1"),
            ]
            if (width, height) != self._scaled_size:
                filter_specs.append(("pad", "{}:{}:-1:-1".format(*self._scaled_size)))
            return build_filter_graph(frame, filter_specs + self._orientation_filters)

    def _get_pixel_aspect_ratio(self) -> float:
        """The container's ratio overrides the codec's, until the codec's changes."""
        coded_ratio = float(self._source_stream.cctx.sample_aspect_ratio or 1)
        self._first_coded_aspect_ratio = self._first_coded_aspect_ratio or coded_ratio
        is_unchanged = coded_ratio == self._first_coded_aspect_ratio
        return self._first_aspect_ratio if is_unchanged else coded_ratio

    def _fit_frame(self, frame: av.VideoFrame) -> Size:
        width, height = geometry.compute_square_pixel_size(frame, self._get_pixel_aspect_ratio())
        scale, other_scale = sorted((self._scaled_size[0] / width, self._scaled_size[1] / height))
        if other_scale / scale < MAX_STRETCH_FACTOR:
            return self._scaled_size
        return _round_to_even((round(width * scale), round(height * scale)))


def _select_frame_rate(stream: av.VideoStream) -> Fraction:
    source_rate = stream.guessed_rate or MAX_FRAME_RATE
    return min(Fraction(source_rate.numerator, source_rate.denominator), MAX_FRAME_RATE)


def _round_to_even(size: Size) -> Size:
    """4:2:0 chroma subsampling needs even dimensions."""
    width, height = size
    return max(2, width - width % 2), max(2, height - height % 2)
