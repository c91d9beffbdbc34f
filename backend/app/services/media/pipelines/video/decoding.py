"""Selects a video stream, and sets up its decoder within a memory bound."""

import os

import av
from av.codec.context import Flags
from av.container import InputContainer
from av.stream import Disposition

from app.services.media.errors import MediaCorruptError, TooManyPixelsError, UnsupportedFormatError
from app.services.media.pipelines.containers import DECODER_OPTIONS, StreamDecoder, read_packets

MAX_THREAD_COUNT = min(8, os.cpu_count() or 1)
# The filters and the encoder take up to 500 MB more.
MAX_DECODER_BYTE_COUNT = 900_000_000
# The references of HEVC at its largest picture size. Only H.264's decoder reports its own number.
DEFAULT_REFERENCE_COUNT = 6
# The frame that the filters hold, and the motion vectors of all frames.
OVERHEAD_FRAME_COUNT = 2
# An interlaced frame can be coded as two packets.
PACKETS_PER_FRAME = 2


def get_video_stream(container: InputContainer) -> av.VideoStream:
    for stream in container.streams.video:
        # attached_pic marks the cover art of an audio file.
        if stream.cctx is not None and Disposition.attached_pic not in stream.disposition:
            stream.cctx.options = {**DECODER_OPTIONS}
            if stream.cctx.name == "hevc":
                # It would drop every frame from a damaged one to the next key frame.
                stream.cctx.flags |= Flags.output_corrupt
            return stream
    raise UnsupportedFormatError("file has no decodable video stream")


def decode_first_frame(container: InputContainer, stream: av.VideoStream) -> av.VideoFrame:
    """Consumes container, and leaves the decoder of stream with the properties of the frame."""
    decoder = StreamDecoder(stream)
    flush_packet_count = None
    for packet in read_packets(container):
        if packet.stream_index != stream.index:
            continue
        if packet.is_keyframe and flush_packet_count is None:
            flush_packet_count = decoder.packet_count + PACKETS_PER_FRAME
        frames: list[av.VideoFrame] = decoder.decode_packet(packet)
        # Without the flush, the decoder would first fill its reorder buffer with up to 16 frames.
        if not frames and decoder.packet_count == flush_packet_count and not packet.is_discard:
            frames, flush_packet_count = decoder.decode_packet(None), None
            stream.cctx.flush_buffers()
        if frames:
            return frames[0]
    if frames := decoder.decode_packet(None):
        return frames[0]
    raise MediaCorruptError("video stream has no decodable frame")


def select_thread_count(stream: av.VideoStream, frame: av.VideoFrame) -> int:
    """Return how many frames like frame can be decoded at once. stream has decoded frame.

    Raises TooManyPixelsError when even one exceeds MAX_DECODER_BYTE_COUNT.
    """
    codec_context = stream.cctx
    if codec_context.codec.intra_only:
        reference_count = 0
    elif codec_context.name == "h264":
        reference_count = max(codec_context.refs, codec_context.reorder_depth)
    else:
        reference_count = max(DEFAULT_REFERENCE_COUNT, codec_context.reorder_depth)
    held_frame_count = reference_count + OVERHEAD_FRAME_COUNT
    pixel_count = frame.width * frame.height
    max_pixel_count = MAX_DECODER_BYTE_COUNT * 8 // frame.format.padded_bits_per_pixel
    thread_count = max_pixel_count // pixel_count - held_frame_count
    if thread_count < 1:
        raise TooManyPixelsError(pixel_count, max_pixel_count // (held_frame_count + 1))
    return min(thread_count, MAX_THREAD_COUNT)
