"""Opens a PNG. libvips skips damaged metadata, and does not report cICP or what follows IDAT."""

import mmap
import struct
import zlib
from collections.abc import Iterator
from contextlib import suppress
from functools import partial
from pathlib import Path

import pyvips

from app.services.media.pipelines.photo_formats.metadata import read_metadata
from app.services.media.pipelines.photo_formats.source import PhotoSource, map_file
from app.services.media.pipelines.photo_formats.tone_mapping import ColorCodes
from app.services.media.pipelines.photo_formats.vips_decoder import (
    LOAD_OPTIONS,
    decode_with_vips,
    estimate_streaming_byte_count,
    get_row_byte_count,
)

FIRST_CHUNK_OFFSET = 8
INTERLACE_METHOD_OFFSET = 28
# A chunk's length, type and checksum.
CHUNK_OVERHEAD_BYTE_COUNT = 12
MAX_TEXT_BYTE_COUNT = 4 * 1024**2
XMP_KEYWORD = b"XML:com.adobe.xmp"
# ImageMagick stores EXIF as hexadecimal text, after three header lines.
HEX_EXIF_KEYWORD = b"Raw profile type exif"


def open_png(path: Path) -> PhotoSource:
    data = map_file(path)
    exif_block, xmp, color_codes = b"", b"", None
    for chunk_type, start, end in _iterate_chunks(data):
        with suppress(ValueError, IndexError, zlib.error):
            if chunk_type == b"eXIf":
                exif_block = data[start:end]
            elif chunk_type == b"cICP":
                color_codes = ColorCodes(data[start], data[start + 1])
            elif chunk_type in (b"tEXt", b"zTXt", b"iTXt"):
                keyword, _, body = data[start:end].partition(b"\0")
                if keyword == XMP_KEYWORD:
                    xmp = _read_text(chunk_type, body)
                elif keyword == HEX_EXIF_KEYWORD:
                    hex_text = _read_text(chunk_type, body).split(b"\n", 3)[3]
                    exif_block = bytes.fromhex(hex_text.decode())

    image = pyvips.Image.pngload(path, **LOAD_OPTIONS)
    # libpng keeps the text chunks, which can be most of the file.
    byte_count = estimate_streaming_byte_count(image) + len(data)
    if data[INTERLACE_METHOD_OFFSET]:
        byte_count += get_row_byte_count(image) * image.height
    decode = partial(decode_with_vips, image, color_codes=color_codes)
    size = image.width, image.height
    return PhotoSource(size, *read_metadata(exif_block, xmp), byte_count, decode)


def _iterate_chunks(data: mmap.mmap) -> Iterator[tuple[bytes, int, int]]:
    """Yield each chunk's type, and the start and end of its content."""
    offset = FIRST_CHUNK_OFFSET
    while offset + CHUNK_OVERHEAD_BYTE_COUNT <= len(data):
        length, chunk_type = struct.unpack_from(">I4s", data, offset)
        if chunk_type == b"IEND":
            return
        yield chunk_type, offset + 8, offset + 8 + length
        offset += length + CHUNK_OVERHEAD_BYTE_COUNT


def _read_text(chunk_type: bytes, body: bytes) -> bytes:
    """body is what follows the keyword."""
    if chunk_type == b"iTXt":
        # The compression flag and method, a language tag and a translated keyword come first.
        is_compressed, text = body[0] == 1, body[2:].split(b"\0", 2)[2]
    else:
        is_compressed = chunk_type == b"zTXt"
        text = body[1:] if is_compressed else body
    return zlib.decompressobj().decompress(text, MAX_TEXT_BYTE_COUNT) if is_compressed else text
