"""Finds the streams that already meet the rendition's rules, and copies them without metadata."""

from abc import ABC, abstractmethod
from collections.abc import Hashable
from typing import Generic

import av
from av.bitstream import BitStreamFilterContext
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from app.services.media.pipelines.audio import MAX_DRIFT_SEC, find_audio_stream
from app.services.media.pipelines.containers import StreamDecoder
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE
from app.services.media.pipelines.stream_encoder import FrameT
from app.services.media.pipelines.timeline import MAX_MISSING_SEC, Timeline
from app.services.media.pipelines.video import geometry
from app.services.media.pipelines.video.color import BT709, has_playable_colors, select_matrix
from app.services.media.pipelines.video.decoding import get_video_stream
from app.services.media.pipelines.video.h264_encoder import MAX_BIT_RATE, MAX_FRAME_RATE

H264_PROFILES = ("Constrained Baseline", "Baseline", "Main", "High")
# These do not store the order in which B-frames are shown.
FORMATS_WITHOUT_PTS = ("avi", "asf", "mpeg")
PIXEL_FORMATS = ("yuv420p", "yuvj420p")
# A phone's clock makes 30 fps come out a little higher.
FRAME_RATE_TOLERANCE = 1.02
AAC_LAYOUTS = ("mono", "stereo")
MAX_SAMPLE_RATE = 48_000
MAX_AUDIO_BIT_RATE = 330_000
# An AAC stream starts with samples that only prime the decoder, and that an edit list leaves out.
MAX_PRIMING_SEC = 0.3
MP4_CODEC_TAGS = {"h264": "avc1", "aac": "mp4a"}
PARAMETER_SET_FILTER = "filter_units=pass_types=7|8"


class CopyCheck(ABC, Generic[FrameT]):
    """Reads a stream's packets, and finds whether a player can be given them unchanged."""

    def __init__(self, stream: av.VideoStream | av.AudioStream, max_bit_rate: int) -> None:
        stream.cctx.options = {**stream.cctx.options, "err_detect": "explode"}
        self.stream = stream
        self.is_passing = True
        self.decoder = StreamDecoder(stream)
        self._max_bit_rate = max_bit_rate
        self._byte_count = 0
        self._last_dts: int | None = None
        self._frame_formats: set[Hashable] = set()

    @abstractmethod
    def check_frame(self, frame: FrameT) -> Hashable:
        """Update is_passing, and return the properties that must not change midway."""

    def check_packet(self, packet: av.Packet[Stream]) -> None:
        self.is_passing &= (
            packet.pts is not None
            and (self._last_dts is None or (packet.dts or 0) > self._last_dts)
            and not packet.is_corrupt
            and not packet.has_sidedata("new_extradata")
        )
        self._last_dts = packet.dts
        self._byte_count += packet.size
        self._decode_packet(packet)

    def finish_check(self, duration_sec: float) -> None:
        self._decode_packet(None)
        self.is_passing &= len(self._frame_formats) == 1
        self.is_passing &= self._byte_count * 8 <= self._max_bit_rate * duration_sec

    def _decode_packet(self, packet: av.Packet[Stream] | None) -> None:
        self._frame_formats.update(map(self.check_frame, self.decoder.decode_packet(packet)))
        self.is_passing &= not self.decoder.damaged_packet_indexes


class H264Check(CopyCheck[av.VideoFrame]):
    """Decodes the key frames, and only the headers of the others, which takes a tenth as long."""

    def __init__(self, stream: av.VideoStream) -> None:
        super().__init__(stream, MAX_BIT_RATE)
        stream.cctx.skip_frame = "NONKEY"
        self._parameter_sets: set[bytes] = set()
        self.is_passing = (
            stream.cctx.name == "h264"
            and stream.container.format.name not in FORMATS_WITHOUT_PTS
            and max(stream.cctx.width, stream.cctx.height) <= DISPLAY_LONG_EDGE
            and stream.cctx.profile in H264_PROFILES
            and geometry.get_pixel_aspect_ratio(stream) == 1
            # Only a declared rate is known before the packets are read. It saves decoding them.
            and (stream.cctx.bit_rate or 0) <= MAX_BIT_RATE
        )
        if self.is_passing:
            self._parameter_filter = BitStreamFilterContext(PARAMETER_SET_FILTER, stream)

    def check_packet(self, packet: av.Packet[Stream]) -> None:
        if self.decoder.packet_count == 0:
            start_sec = (packet.pts or 0) * float(packet.time_base)
            self.is_passing &= packet.is_keyframe and start_sec < MAX_MISSING_SEC
        # A copy would publish the footage that an edit list trimmed away.
        self.is_passing &= not packet.is_discard
        super().check_packet(packet)
        if self.is_passing and packet.is_keyframe:
            self._parameter_sets.add(b"".join(map(bytes, self._parameter_filter.filter(packet))))
            # iOS decodes every frame with the parameter sets of the header.
            self.is_passing = len(self._parameter_sets) == 1

    def check_frame(self, frame: av.VideoFrame) -> Hashable:
        self.is_passing &= (
            frame.format.name in PIXEL_FORMATS
            and max(frame.width, frame.height) <= DISPLAY_LONG_EDGE
            and has_playable_colors(frame)
            and not (frame.interlaced_frame or frame.decode_error_flags)
            and not geometry.is_mirrored(frame)
        )
        return frame.width, frame.height, frame.format.name, frame.colorspace

    def finish_check(self, duration_sec: float) -> None:
        interval_count = self.decoder.packet_count - 1
        self.is_passing &= interval_count <= duration_sec * MAX_FRAME_RATE * FRAME_RATE_TOLERANCE
        super().finish_check(duration_sec)


class AacCheck(CopyCheck[av.AudioFrame]):
    def __init__(self, stream: av.AudioStream) -> None:
        super().__init__(stream, MAX_AUDIO_BIT_RATE)
        self.is_passing = stream.cctx.name == "aac" and stream.cctx.profile == "LC"
        self._decoded_sec = 0.0

    def check_packet(self, packet: av.Packet[Stream]) -> None:
        if packet.is_discard:
            self.is_passing &= -MAX_PRIMING_SEC <= (packet.pts or 0) * float(packet.time_base) < 0
        super().check_packet(packet)

    def check_frame(self, frame: av.AudioFrame) -> Hashable:
        # Players ignore a gap in the audio, which then runs ahead of the video.
        self.is_passing &= (
            abs((frame.time or 0) - self._decoded_sec) <= MAX_DRIFT_SEC
            and frame.layout.name in AAC_LAYOUTS
            and frame.sample_rate <= MAX_SAMPLE_RATE
        )
        self._decoded_sec += frame.samples / frame.sample_rate
        return frame.layout.name, frame.sample_rate


def find_copyable_stream_indexes(source: InputContainer) -> set[int]:
    """Consumes source."""
    checks: list[H264Check | AacCheck] = [H264Check(get_video_stream(source))]
    if audio_stream := find_audio_stream(source):
        checks.append(AacCheck(audio_stream))
    timeline = Timeline(source)
    for packet in timeline.read_packets():
        for check in checks:
            if check.is_passing and check.stream.index == packet.stream_index:
                check.check_packet(packet)
        if timeline.has_jumps or not any(check.is_passing for check in checks):
            return set()
    for check in checks:
        if check.is_passing:
            check.finish_check(timeline.get_stream_end_sec(check.stream))
    return {check.stream.index for check in checks if check.is_passing}


def build_h264_filters(first_frame: av.VideoFrame) -> str:
    """Return bitstream filters that remove metadata, and set the tags that an encoding gets."""
    # Slices and parameter sets pass. The other units, such as SEI, can hold a location.
    return (
        "filter_units=pass_types=1|5|7|8,"
        f"h264_metadata=matrix_coefficients={select_matrix(first_frame)}"
        f":colour_primaries={BT709}:transfer_characteristics={BT709}"
    )


class StreamCopier:
    """Copies the packets and the display matrix of a stream, and none of its tags."""

    def __init__(
        self,
        source_stream: av.VideoStream | av.AudioStream,
        output: OutputContainer,
        bitstream_filters: str = "null",
    ) -> None:
        self.duration_sec = 0.0
        self._output = output
        self._output_stream = stream = output.add_stream_from_template(source_stream)
        self._filter = BitStreamFilterContext(bitstream_filters, source_stream, stream)
        # The template's tag is that of the source's container.
        stream.cctx.codec_tag = MP4_CODEC_TAGS[source_stream.cctx.name]

    def write_packet(self, packet: av.Packet[Stream] | None) -> None:
        """None ends the stream."""
        for filtered_packet in self._filter.filter(packet):
            end_pts = (filtered_packet.pts or 0) + (filtered_packet.duration or 0)
            self.duration_sec = max(self.duration_sec, end_pts * float(filtered_packet.time_base))
            filtered_packet.stream = self._output_stream
            self._output.mux(filtered_packet)
