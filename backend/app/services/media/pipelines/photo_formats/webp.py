"""Opens a WebP. libwebp refuses a file with a damaged metadata chunk, so it is given none."""

import mmap
import struct
from pathlib import Path

import pyvips
from PIL import Image

from app.services.media.pipelines.photo_formats.metadata import read_metadata
from app.services.media.pipelines.photo_formats.source import PhotoSource, map_file
from app.services.media.pipelines.photo_formats.vips_decoder import LOAD_OPTIONS, decode_with_vips
from app.services.media.pipelines.renditions import Size

FIRST_CHUNK_OFFSET = 12
CHUNK_HEADER_BYTE_COUNT = 8
SIZE_END_OFFSET = 30
# In the order that the format requires. The first ANMF is an animation's first frame.
IMAGE_CHUNK_TYPES = (b"VP8X", b"ANIM", b"ANMF", b"ALPH", b"VP8 ", b"VP8L")
METADATA_CHUNK_TYPES = (b"ICCP", b"EXIF", b"XMP ")
# libwebp scales lossy pixels as it decodes them, and holds lossless ones and alpha at full size.
LOSSLESS_CHUNK_TYPES = {b"ANMF", b"ALPH", b"VP8L"}
LOSSLESS_PIXEL_BYTE_COUNT = 5
# The mapping, the chunks, the rebuilt file and libvips's copy of it.
FILE_COPY_COUNT = 4


def open_webp(path: Path) -> PhotoSource:
    data = map_file(path)
    chunks = _find_chunks(data)
    icc_profile, exif_block, xmp = (
        data[chunks[chunk_type]][CHUNK_HEADER_BYTE_COUNT:] if chunk_type in chunks else b""
        for chunk_type in METADATA_CHUNK_TYPES
    )
    image_chunks = [chunks[chunk_type] for chunk_type in IMAGE_CHUNK_TYPES if chunk_type in chunks]
    riff_header = struct.pack(
        "<4sI4s", b"RIFF", 4 + sum(chunk.stop - chunk.start for chunk in image_chunks), b"WEBP"
    )
    content = b"".join([riff_header, *(data[chunk] for chunk in image_chunks)])
    width, height = _read_size(content[FIRST_CHUNK_OFFSET:SIZE_END_OFFSET])

    def decode_image(size: Size) -> Image.Image:
        scale = max(size[0] / width, size[1] / height)
        image = pyvips.Image.webpload_buffer(content, scale=scale, **LOAD_OPTIONS)
        return decode_with_vips(image, size, icc_profile)

    byte_count = len(data) * FILE_COPY_COUNT
    if LOSSLESS_CHUNK_TYPES & chunks.keys():
        byte_count += width * height * LOSSLESS_PIXEL_BYTE_COUNT
    return PhotoSource((width, height), *read_metadata(exif_block, xmp), byte_count, decode_image)


def _read_size(first_chunk: bytes) -> Size:
    """libvips would allocate a full-size frame to read the header."""
    chunk_type, content = first_chunk[:4], first_chunk[CHUNK_HEADER_BYTE_COUNT:]
    if chunk_type == b"VP8X":
        height, width = divmod(int.from_bytes(content[4:10], "little"), 2**24)
        return width + 1, height + 1
    if chunk_type == b"VP8L":
        height, width = divmod(int.from_bytes(content[1:5], "little") % 2**28, 2**14)
        return width + 1, height + 1
    width, height = struct.unpack_from("<6xHH", content)
    return width % 2**14, height % 2**14


def _find_chunks(data: mmap.mmap) -> dict[bytes, slice]:
    """Return the first chunk of each known type, with its header and its padding."""
    chunks: dict[bytes, slice] = {}
    offset = FIRST_CHUNK_OFFSET
    while offset + CHUNK_HEADER_BYTE_COUNT <= len(data):
        chunk_type, length = struct.unpack_from("<4sI", data, offset)
        end = offset + CHUNK_HEADER_BYTE_COUNT + length + length % 2
        if chunk_type in IMAGE_CHUNK_TYPES + METADATA_CHUNK_TYPES:
            chunks.setdefault(chunk_type, slice(offset, end))
        offset = end
    return chunks
