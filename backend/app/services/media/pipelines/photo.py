"""Creates a photo's display and thumbnail renditions."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image

from app.services.media.errors import MediaCorruptError, TooManyPixelsError
from app.services.media.limits import MAX_PHOTO_PIXEL_COUNT, MAX_PIPELINE_BYTE_COUNT
from app.services.media.pipelines.photo_formats.heif import open_heif
from app.services.media.pipelines.photo_formats.jpeg import open_jpeg
from app.services.media.pipelines.photo_formats.pillow_decoder import open_bitmap
from app.services.media.pipelines.photo_formats.png import open_png
from app.services.media.pipelines.photo_formats.source import DECODE_ERRORS, PhotoSource
from app.services.media.pipelines.photo_formats.tiff import open_tiff
from app.services.media.pipelines.photo_formats.webp import open_webp
from app.services.media.pipelines.renditions import (
    DISPLAY_LONG_EDGE,
    PHOTO_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    MediaProperties,
    compute_placeholder_color,
    create_thumbnail,
    fit_size,
    write_jpeg,
)
from app.services.media.pipelines.scheduler import PipelineCost
from app.services.media.pipelines.signatures import find_file_extension, read_header

OPENER_BY_EXTENSION = {
    "jpg": open_jpeg,
    "png": open_png,
    "gif": open_bitmap,
    "bmp": open_bitmap,
    "tiff": open_tiff,
    "webp": open_webp,
    "heic": open_heif,
    "avif": open_heif,
}
# Every copy at display size together: 16-bit pixels, colour conversion, rotation and encoding.
DISPLAY_PIXEL_BYTE_COUNT = 20
# The decoders' fixed tables and buffers.
BASE_BYTE_COUNT = 8_000_000

TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
AXIS_SWAPPING_ORIENTATIONS = (5, 6, 7, 8)


def estimate_photo_cost(source_path: Path) -> PipelineCost:
    """Read the header, and return the cost of create_photo_renditions."""
    return _compute_cost(_open_photo(source_path))


def create_photo_renditions(source_path: Path, output_directory: Path) -> MediaProperties:
    source = _open_photo(source_path)
    with _translate_decode_errors():
        display_image = source.decode(fit_size(source.size, DISPLAY_LONG_EDGE))

    # Rotation costs time per pixel, so it follows the downscale.
    if source.orientation in TRANSPOSE_BY_ORIENTATION:
        display_image = display_image.transpose(TRANSPOSE_BY_ORIENTATION[source.orientation])
    thumbnail = create_thumbnail(display_image)

    display_path = output_directory / PHOTO_FILE_NAME
    write_jpeg(display_image, display_path)
    write_jpeg(thumbnail, output_directory / THUMBNAIL_FILE_NAME)

    width, height = source.size
    if source.orientation in AXIS_SWAPPING_ORIENTATIONS:
        width, height = height, width
    return MediaProperties(
        width=width,
        height=height,
        taken_at=source.taken_at,
        display_byte_size=display_path.stat().st_size,
        placeholder_color=compute_placeholder_color(thumbnail),
    )


def _open_photo(source_path: Path) -> PhotoSource:
    extension = find_file_extension(read_header(source_path))
    with _translate_decode_errors():
        source = OPENER_BY_EXTENSION[extension or ""](source_path)
    if min(source.size) < 1:
        raise MediaCorruptError(f"photo has the size {source.size}")

    cost = _compute_cost(source)
    # A layout that must be held in memory whole has a lower limit.
    budget_pixel_count = cost.pixel_count * MAX_PIPELINE_BYTE_COUNT // cost.byte_count
    pixel_limit = min(MAX_PHOTO_PIXEL_COUNT, budget_pixel_count)
    if cost.pixel_count > pixel_limit:
        raise TooManyPixelsError(cost.pixel_count, pixel_limit)
    return source


def _compute_cost(source: PhotoSource) -> PipelineCost:
    display_width, display_height = fit_size(source.size, DISPLAY_LONG_EDGE)
    display_byte_count = display_width * display_height * DISPLAY_PIXEL_BYTE_COUNT
    byte_count = BASE_BYTE_COUNT + source.decoder_byte_count + display_byte_count
    return PipelineCost(byte_count, pixel_count=source.size[0] * source.size[1])


@contextmanager
def _translate_decode_errors() -> Iterator[None]:
    try:
        yield
    except DECODE_ERRORS as error:
        raise MediaCorruptError(f"photo decoding raised {type(error).__name__}") from error
