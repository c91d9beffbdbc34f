"""Opens a JPEG. Pillow refuses a file with damaged metadata, so it is given none."""

import mmap
import re
import struct
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import IO, cast

from PIL import Image

from app.services.media.pipelines.downscale import downscale_image
from app.services.media.pipelines.photo_color import convert_to_srgb
from app.services.media.pipelines.photo_formats.jpeg_segments import (
    END_OF_IMAGE,
    START_OF_IMAGE,
    Segment,
    iterate_header_segments,
    read_segment,
)
from app.services.media.pipelines.photo_formats.metadata import read_metadata
from app.services.media.pipelines.photo_formats.pillow_decoder import (
    BAND_COPY_COUNT,
    PIXEL_BYTE_COUNT,
)
from app.services.media.pipelines.photo_formats.source import PhotoSource, map_file
from app.services.media.pipelines.photo_formats.spliced_file import SplicedFile
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE, Size, fit_size

# Baseline, extended and progressive, with Huffman or arithmetic coding. The rest are lossless or
# hierarchical, and hold a RAW file's sensor data.
FRAME_MARKERS = (0xC0, 0xC1, 0xC2, 0xC9, 0xCA)
PROGRESSIVE_FRAME_MARKERS = (0xC2, 0xCA)
EXIF_PREFIX = b"Exif\0"
XMP_PREFIX = b"http://ns.adobe.com/xap/1.0/\0"
ICC_PREFIX = b"ICC_PROFILE\0"
# These segments say how the components are coded. Each is kept if it has its whole fixed part.
COLOR_SEGMENT_PATTERN = re.compile(rb"JFIF\0.{9}|Adobe.{7}", re.DOTALL)

COEFFICIENT_BYTE_COUNT = 2
BLOCK_COEFFICIENT_COUNT = 64
DRAFT_SCALES = (8, 4, 2)
# libjpeg reads ahead, so it needs these bytes to finish a scan that no end marker follows.
READ_AHEAD_PADDING = bytes(16)
ARBITRARY_SCAN_DATA = bytes(range(1, 255)) * 4


@dataclass(frozen=True)
class JpegStream:
    path: Path
    data: mmap.mmap
    # The header's segments that decoding needs, without scan.
    header: bytes
    scan: Segment
    end_offset: int
    # The horizontal and vertical sampling factors of each component.
    sampling_factors: list[tuple[int, int]]
    has_several_scans: bool

    def needs_end_marker(self) -> bool:
        """Several scans need END_OF_IMAGE, at which libjpeg fills in whatever is missing."""
        scan_range = self.scan.end, self.end_offset
        return self.has_several_scans and self.data.rfind(END_OF_IMAGE, *scan_range) < 0


def open_jpeg(path: Path, start_offset: int = 0, length: int | None = None) -> PhotoSource:
    """start_offset and length select a JPEG that is embedded in another file."""
    data = map_file(path)
    end_offset = min(start_offset + (length or len(data)), len(data))
    *segments, scan = iterate_header_segments(data, start_offset)
    header, exif_block, xmp, icc_parts = bytearray(START_OF_IMAGE), b"", b"", []
    for segment in segments:
        content = segment.read_content(data)
        if not segment.is_metadata or COLOR_SEGMENT_PATTERN.match(content):
            header += data[segment.start : segment.end]
        elif content.startswith(EXIF_PREFIX):
            exif_block = exif_block or content[len(EXIF_PREFIX) + 1 :]
        elif content.startswith(XMP_PREFIX):
            xmp += content
        elif content.startswith(ICC_PREFIX):
            icc_parts.append(content.removeprefix(ICC_PREFIX))

    frame = next((segment for segment in segments if segment.marker in FRAME_MARKERS), None)
    if frame is None:
        raise ValueError("the JPEG has no baseline or progressive frame")
    frame_content = frame.read_content(data)
    height, width, component_count = struct.unpack_from(">xHHB", frame_content)
    stream = JpegStream(
        path,
        data,
        bytes(header),
        scan,
        end_offset,
        sampling_factors=[divmod(factors, 16) for factors in frame_content[7::3]],
        has_several_scans=frame.marker in PROGRESSIVE_FRAME_MARKERS
        or scan.read_content(data)[0] < component_count,
    )

    def decode_image(size: Size) -> Image.Image:
        # Each part starts with its index and the number of parts.
        icc_profile = b"".join(part[2:] for part in sorted(icc_parts))
        return convert_to_srgb(_decode_stream(stream, size), icc_profile)

    byte_count = _estimate_byte_count(stream, (width, height))
    return PhotoSource((width, height), *read_metadata(exif_block, xmp), byte_count, decode_image)


def _estimate_byte_count(stream: JpegStream, size: Size) -> int:
    width, height = size
    display_width, display_height = fit_size(size, DISPLAY_LONG_EDGE)
    max_scale = min(width // display_width, height // display_height)
    draft_scale = next((scale for scale in DRAFT_SCALES if scale <= max_scale), 1)
    # The header is mapped and copied twice. A search for a missing end marker maps the rest.
    byte_count = 3 * stream.scan.start + (stream.end_offset if stream.needs_end_marker() else 0)
    byte_count += width * height // draft_scale**2 * (PIXEL_BYTE_COUNT + BAND_COPY_COUNT)
    if stream.has_several_scans:
        # At any scale, libjpeg holds every coefficient until the last scan.
        factors = stream.sampling_factors
        full_block_count = max(x for x, _ in factors) * max(y for _, y in factors)
        coefficient_count = width * height * sum(x * y for x, y in factors) // full_block_count
        byte_count += coefficient_count * COEFFICIENT_BYTE_COUNT
    return byte_count


def _decode_stream(stream: JpegStream, size: Size) -> Image.Image:
    """Accept a stream without END_OF_IMAGE only if no pixel is missing."""
    if not stream.needs_end_marker():
        return _decode_with_suffix(stream, READ_AHEAD_PADDING, size)

    # The last scan is complete if more data would not change the result.
    if _has_every_scan(stream):
        image = _decode_with_suffix(stream, END_OF_IMAGE, size)
        if image == _decode_with_suffix(stream, ARBITRARY_SCAN_DATA + END_OF_IMAGE, size):
            return image
    raise ValueError("the JPEG is truncated")


def _has_every_scan(stream: JpegStream) -> bool:
    """Return whether the scans include the lowest bit of every coefficient of every component."""
    coefficient_counts: Counter[int] = Counter()
    for match in re.compile(rb"\xff\xda\0").finditer(stream.data, stream.scan.start):
        content = read_segment(stream.data, match.start()).read_content(stream.data)
        *selectors, first_index, last_index, bit_positions = content[1:]
        if bit_positions % 16 == 0:
            for component_id in selectors[::2]:
                coefficient_counts[component_id] += last_index - first_index + 1
    return coefficient_counts.total() >= BLOCK_COEFFICIENT_COUNT * len(stream.sampling_factors)


def _decode_with_suffix(stream: JpegStream, suffix: bytes, size: Size) -> Image.Image:
    scan_range = range(stream.scan.start, stream.end_offset)
    with (
        stream.path.open("rb") as file,
        Image.open(
            cast(IO[bytes], SplicedFile(stream.header, file, scan_range, suffix)), formats=["JPEG"]
        ) as image,
    ):
        # draft() makes libjpeg decode at 1/2, 1/4 or 1/8 scale. It needs the aspect-correct size.
        image.draft(None, size)
        return downscale_image(image, size)
