"""Converts voice recordings, and the sound of videos, to AAC."""

from collections.abc import Hashable
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph

from app.services.media.errors import MediaCorruptError, UnsupportedFormatError
from app.services.media.limits import MAX_RECORDING_DURATION_MS
from app.services.media.pipelines.containers import (
    StreamDecoder,
    open_input_container,
    open_mp4_output,
)
from app.services.media.pipelines.renditions import AUDIO_FILE_NAME, MediaProperties
from app.services.media.pipelines.stream_encoder import StreamEncoder, build_filter_graph
from app.services.media.pipelines.timeline import Timeline

SAMPLE_RATE = 48_000
BIT_RATE_PER_CHANNEL = 64_000
# Audio that drifts further from its timestamp is padded with silence or trimmed.
MAX_DRIFT_SEC = 0.05


class AacEncoder(StreamEncoder[av.AudioFrame]):
    def __init__(self, source_stream: av.AudioStream, output: OutputContainer, layout: str) -> None:
        stream = output.add_stream("aac", rate=SAMPLE_RATE, options={"aac_coder": "fast"})
        stream.cctx.layout = layout
        stream.cctx.bit_rate = BIT_RATE_PER_CHANNEL * stream.cctx.layout.nb_channels
        super().__init__(StreamDecoder(source_stream), output, stream, Fraction(SAMPLE_RATE))
        self._output_format = (
            f"sample_fmts=fltp:sample_rates={SAMPLE_RATE}:channel_layouts={layout}"
        )

    def prepare_frame(self, frame: av.AudioFrame) -> Hashable:
        return frame.format.name, frame.layout.name, frame.sample_rate

    def build_graph(self, frame: av.AudioFrame) -> Graph:
        # Gaps are filled after the conversion, where silence takes the least memory.
        gap_filter = ("aresample", f"async=1:min_hard_comp={MAX_DRIFT_SEC}:first_pts=0")
        format_filter = ("aformat", self._output_format)
        return build_filter_graph(frame, [format_filter, gap_filter, format_filter])


def find_audio_stream(container: InputContainer) -> av.AudioStream | None:
    """Return the first stream that has a decoder; an iPhone's spatial audio track has none."""
    return next((stream for stream in container.streams.audio if stream.cctx is not None), None)


def convert_recording(source_path: Path, output_directory: Path) -> MediaProperties:
    # max_pixels keeps FFmpeg from decoding a video stream while it opens the file.
    with open_input_container(source_path, max_pixels="1") as source:
        duration_ms = Timeline(source).measure_duration_ms(MAX_RECORDING_DURATION_MS)
    if duration_ms == 0:
        raise MediaCorruptError("recording has duration_ms 0")

    output_path = output_directory / AUDIO_FILE_NAME
    with (
        open_input_container(source_path, max_pixels="1") as source,
        open_mp4_output(output_path) as output,
    ):
        audio_stream = find_audio_stream(source)
        if audio_stream is None:
            raise UnsupportedFormatError("file has no decodable audio stream")
        encoder = AacEncoder(audio_stream, output, "mono")
        timeline = Timeline(source)
        for packet in timeline.read_packets():
            if packet.stream_index == audio_stream.index:
                encoder.write_packet(packet)
        encoder.write_packet(None)
        encoder.require_complete(timeline.get_stream_end_sec(audio_stream))
    return MediaProperties(duration_ms=duration_ms, display_byte_size=output_path.stat().st_size)
