"""Opens a TIFF's full-size image, which a thumbnail can precede."""

from contextlib import suppress
from dataclasses import replace
from functools import partial
from pathlib import Path

import pyvips
from PIL import Image

from app.services.media.errors import UndevelopedRawError
from app.services.media.pipelines.photo_formats import pillow_decoder, raw, vips_decoder
from app.services.media.pipelines.photo_formats.metadata import (
    find_capture_time,
    find_orientation,
    get_tag,
)
from app.services.media.pipelines.photo_formats.source import DECODE_ERRORS, PhotoSource
from app.services.media.pipelines.photo_formats.tiff_directories import (
    Directory,
    Tag,
    list_directories,
    read_tags,
)
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE

# libvips reads these row by row. It lacks some others, such as old scanners' JPEG compression.
STREAMED_VALUES_BY_TAG = {
    # None, three kinds of fax, LZW, Deflate under two codes, and PackBits
    Tag.Compression: {1, 2, 3, 4, 5, 8, 32946, 32773},
    # Grey in either direction, RGB, and a palette
    Tag.PhotometricInterpretation: {0, 1, 2, 3},
    Tag.BitsPerSample: {1, 8, 16},
    # Unsigned integers
    Tag.SampleFormat: {1},
    # Interleaved
    Tag.PlanarConfiguration: {1},
    # Unspecified, or alpha that is not premultiplied
    Tag.ExtraSamples: {0, 2},
    Tag.TileWidth: set(),
    # libvips refuses a file with an invalid value for one of these, and Pillow ignores the value.
    Tag.Orientation: set(range(1, 9)),
    Tag.ResolutionUnit: {1, 2, 3},
}
MAX_UNSTREAMED_EDGE = 4096


def open_tiff(path: Path) -> PhotoSource:
    with path.open("rb") as file:
        directories = list_directories(file)
        camera_directory = Directory(read_tags(file, directories[0].get_number(Tag.ExifOffset)))
        return _open_full_size_image(path, directories, camera_directory)


def _open_full_size_image(
    path: Path, directories: list[Directory], camera_directory: Directory
) -> PhotoSource:
    first_page = directories[0]
    xmp = get_tag(first_page.tags, Tag.XMLPacket, b"")
    # Writers give this tag any of three types, for which Pillow returns bytes, a tuple or a string.
    xmp = xmp if isinstance(xmp, bytes) else str(xmp).encode()
    orientation = find_orientation(first_page.tags, xmp)

    if raw.is_raw_file(path, directories):
        source = raw.open_embedded_jpeg(path, directories, camera_directory)
        source = replace(source, orientation=orientation)
    else:
        source = _open_directory(path, _select_full_size_directory(directories), orientation)
    return replace(source, taken_at=find_capture_time(first_page.tags, camera_directory.tags, xmp))


def _select_full_size_directory(directories: list[Directory]) -> Directory:
    """Return the first page, unless it is the thumbnail of another image."""
    first_page = directories[0]
    candidates = [
        directory for directory in directories if first_page.is_reduced or directory.page_index == 0
    ]
    directory = max(candidates, key=lambda candidate: candidate.pixel_count)
    # Some RAW formats describe their sensor data in no directory. Pillow opens no subdirectory.
    is_thumbnail = directory.is_reduced and max(directory.size) < DISPLAY_LONG_EDGE
    if is_thumbnail or (directory.subdirectory_index >= 0 and not _is_streamable(directory)):
        raise UndevelopedRawError
    return directory


def _open_directory(path: Path, directory: Directory, orientation: int) -> PhotoSource:
    if not _is_streamable(directory):
        return _open_with_pillow(path, directory)
    # Each library refuses some damaged tags that the other ignores. Only Pillow does so on opening.
    if max(directory.size) <= MAX_UNSTREAMED_EDGE and directory.subdirectory_index < 0:
        with suppress(*DECODE_ERRORS):
            return _open_with_pillow(path, directory)
    return _open_with_vips(path, directory, orientation)


def _is_streamable(directory: Directory) -> bool:
    return Tag.PhotometricInterpretation in directory.tags and all(
        streamed_values.issuperset(directory.get_numbers(tag))
        for tag, streamed_values in STREAMED_VALUES_BY_TAG.items()
    )


def _open_with_vips(path: Path, directory: Directory, orientation: int) -> PhotoSource:
    image = pyvips.Image.tiffload(
        path,
        page=directory.page_index,
        subifd=directory.subdirectory_index,
        # libtiff reads a whole compressed strip, which is otherwise limited to 50 MB.
        unlimited=True,
        **vips_decoder.LOAD_OPTIONS,
    )
    byte_count = vips_decoder.estimate_streaming_byte_count(image) + path.stat().st_size
    decode = partial(vips_decoder.decode_with_vips, image)
    return PhotoSource((image.width, image.height), orientation, None, byte_count, decode)


def _open_with_pillow(path: Path, directory: Directory) -> PhotoSource:
    """Pillow applies a TIFF's orientation itself."""
    with Image.open(path, formats=["TIFF"]) as image:
        image.seek(directory.page_index)
        size = image.size

    width, height = directory.size
    block_width = directory.get_number(Tag.TileWidth, width)
    strip_height = min(height, directory.get_number(Tag.RowsPerStrip) or height)
    block_pixel_count = block_width * directory.get_number(Tag.TileLength, strip_height)
    bit_count = max(directory.get_numbers(Tag.BitsPerSample), default=1)
    # libtiff converts YCbCr to four bytes a pixel.
    sample_count = max(4, directory.get_number(Tag.SamplesPerPixel))
    image_byte_count = pillow_decoder.estimate_image_byte_count(directory.size)
    is_rotated = directory.get_number(Tag.Orientation, 1) != 1 or size != directory.size
    loading_byte_count = block_pixel_count * sample_count * bit_count // 8 + path.stat().st_size
    if is_rotated:
        loading_byte_count += pillow_decoder.estimate_image_byte_count(size)
    scaling_byte_count = pillow_decoder.estimate_scaling_byte_count(size)
    byte_count = image_byte_count + max(loading_byte_count, scaling_byte_count)
    decode = partial(pillow_decoder.decode_with_pillow, path, frame_index=directory.page_index)
    return PhotoSource(size, 1, None, byte_count, decode)
