"""Builds the photo files that no encoder writes: damaged ones, oversized ones and RAW layouts."""

import struct
import zlib

from PIL import ExifTags, Image

from tests.media.media_files import create_marked_image, encode_photo

Tag = ExifTags.Base
PNG_HEADER_END = 33
PNG_END_CHUNK_START = -12
TIFF_LONG = 4


def insert_bytes(content, offset, inserted_bytes):
    return content[:offset] + inserted_bytes + content[offset:]


def create_noise_image(size=(128, 128)):
    return Image.merge("RGB", [Image.effect_noise(size, 64) for _ in range(3)])


def build_png_chunk(chunk_type, content, checksum=None):
    checksum = zlib.crc32(chunk_type + content) if checksum is None else checksum
    return struct.pack(">I", len(content)) + chunk_type + content + struct.pack(">I", checksum)


def build_jpeg_segment(marker, content, length_error=0):
    return struct.pack(">BBH", 0xFF, marker, len(content) + 2 + length_error) + content


def encode_oversized_jpeg(width, height, **save_options):
    """libjpeg fills in the missing blocks, so the file is small and decodes to the full size."""
    content = bytearray(encode_photo(**save_options))
    frame_marker = b"\xff\xc2" if save_options.get("progressive") else b"\xff\xc0"
    struct.pack_into(">2H", content, content.index(frame_marker) + 5, height, width)
    return bytes(content)


def encode_oversized_webp(width, height):
    """A lossless WebP of one colour spends no bits on its pixels, at any size."""
    content = bytearray(encode_photo(Image.new("RGB", (8, 8), "red"), "WEBP", lossless=True))
    struct.pack_into("<I", content, 21, (width - 1) | (height - 1) << 14)
    return bytes(content)


def describe_rgb_image(size):
    """Return the tags and the data of an uncompressed create_marked_image()."""
    return {
        Tag.ImageWidth: size[0],
        Tag.ImageLength: size[1],
        Tag.BitsPerSample: 8,
        Tag.Compression: 1,
        Tag.PhotometricInterpretation: 2,
        Tag.SamplesPerPixel: 3,
        Tag.StripOffsets: create_marked_image(size).tobytes(),
        Tag.StripByteCounts: size[0] * size[1] * 3,
    }


def build_tiff(*pages, magic=b""):
    """Each page maps tags to values. magic follows the header.

    An int is a LONG, and a tuple an entry's type, count and value. bytes are stored and pointed
    to, as is a dict, which is another directory. A list holds several such directories.
    """
    content = bytearray(b"II*\0\0\0\0\0" + magic)

    def append_bytes(data):
        content.extend(data + bytes(len(data) % 2))
        return len(content) - len(data) - len(data) % 2

    def encode_value(value):
        if isinstance(value, tuple):
            entry_type, count, data = value
            return entry_type, count, append_bytes(data) if isinstance(data, bytes) else data
        if isinstance(value, list) and len(value) > 1:
            offsets = struct.pack(f"<{len(value)}I", *map(append_directory, value))
            return TIFF_LONG, len(value), append_bytes(offsets)
        if isinstance(value, dict):
            return TIFF_LONG, 1, append_directory(value)
        return TIFF_LONG, 1, append_bytes(value) if isinstance(value, bytes) else value

    def append_directory(tags, next_offset=0):
        entries = [struct.pack("<HHII", tag, *encode_value(tags[tag])) for tag in sorted(tags)]
        header, footer = struct.pack("<H", len(entries)), struct.pack("<I", next_offset)
        return append_bytes(header + b"".join(entries) + footer)

    offset = 0
    for page in reversed(pages):
        offset = append_directory(page, offset)
    struct.pack_into("<I", content, 4, offset)
    return bytes(content)
