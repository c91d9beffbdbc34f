"""Converts voice recordings, and the sound of videos, to AAC."""

from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from app.services.media.errors import MediaCorruptError, UnsupportedFormatError
from app.services.media.limits import MAX_RECORDING_DURATION_MS
from app.services.media.pipelines.containers import (
    get_start_time_sec,
    measure_duration_ms,
    open_input_container,
    open_mp4_output,
)
from app.services.media.pipelines.renditions import AUDIO_FILE_NAME, MediaProperties
from app.services.media.pipelines.stream_encoder import StreamEncoder

SAMPLE_RATE = 48_000
BIT_RATE_PER_CHANNEL = 64_000


def find_audio_stream(container: InputContainer) -> av.AudioStream | None:
    """Return the first stream that has a decoder; an iPhone's spatial audio track has none."""
    return next((stream for stream in container.streams.audio if stream.cctx is not None), None)


def add_aac_encoder(output: OutputContainer, layout: str, start_time_sec: float) -> StreamEncoder:
    stream = output.add_stream("aac", rate=SAMPLE_RATE, options={"aac_coder": "fast"})
    stream.cctx.layout = layout
    stream.cctx.bit_rate = BIT_RATE_PER_CHANNEL * stream.cctx.layout.nb_channels
    filter_specs = [
        ("asetpts", f"PTS-({start_time_sec})/TB"),
        # async=1 fills timestamp gaps with silence, which keeps sound and picture in step.
        ("aresample", f"{SAMPLE_RATE}:async=1:first_pts=0"),
        ("aformat", f"sample_fmts=fltp:channel_layouts={layout}"),
    ]
    return StreamEncoder(output, stream, filter_specs)


def convert_recording(source_path: Path, output_directory: Path) -> MediaProperties:
    with open_input_container(source_path) as source:
        duration_ms = measure_duration_ms(source, MAX_RECORDING_DURATION_MS)
    if duration_ms == 0:
        raise MediaCorruptError("recording has duration_ms 0")

    output_path = output_directory / AUDIO_FILE_NAME
    with open_input_container(source_path) as source, open_mp4_output(output_path) as output:
        audio_stream = find_audio_stream(source)
        if audio_stream is None:
            raise UnsupportedFormatError("file has no decodable audio stream")
        encoder = add_aac_encoder(output, "mono", get_start_time_sec(source))
        for frame in source.decode(audio_stream):
            encoder.encode_frame(frame)
        encoder.flush_frames()
    return MediaProperties(duration_ms=duration_ms, display_byte_size=output_path.stat().st_size)
