"""Creates a photo's display and thumbnail renditions."""

import logging
import struct
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from app.services.media.errors import MediaCorruptError, TooManyPixelsError
from app.services.media.limits import MAX_PHOTO_PIXEL_COUNT
from app.services.media.pipelines.capture_time import parse_capture_time
from app.services.media.pipelines.downscale import downscale_image
from app.services.media.pipelines.photo_color import (
    convert_to_resizable_mode,
    convert_to_srgb,
    flatten_alpha,
)
from app.services.media.pipelines.renditions import (
    DISPLAY_LONG_EDGE,
    PHOTO_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    MediaProperties,
    Size,
    compute_placeholder_color,
    create_thumbnail,
    fit_size,
    write_jpeg,
)

logger = logging.getLogger(__name__)

register_heif_opener()
# Pillow's default refuses 200 MP phone photos. decode_photo enforces MAX_PHOTO_PIXEL_COUNT.
Image.MAX_IMAGE_PIXELS = None

# The JPEG plugin also opens MPO files, such as iPhone HDR photos.
PILLOW_FORMATS = ("JPEG", "PNG", "GIF", "TIFF", "WEBP", "AVIF", "HEIF")
# Pillow's plugins have no common exception type for damaged input.
DECODE_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    LookupError,
    TypeError,
    struct.error,
)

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


@dataclass(frozen=True)
class DecodedPhoto:
    """Pixels at display size, with orientation and icc_profile not yet applied."""

    image: Image.Image
    original_size: Size
    icc_profile: bytes | None
    orientation: int
    taken_at: datetime | None


def create_photo_renditions(source_path: Path, output_directory: Path) -> MediaProperties:
    with source_path.open("rb") as source_file:
        try:
            photo = decode_photo(source_file)
        except DECODE_ERRORS as error:
            raise MediaCorruptError(f"photo decoding raised {type(error).__name__}") from error

    # Colour conversion and rotation cost time per pixel, so they follow the downscale.
    display_image = convert_to_srgb(photo.image, photo.icc_profile)
    if photo.orientation in TRANSPOSE_BY_ORIENTATION:
        display_image = display_image.transpose(TRANSPOSE_BY_ORIENTATION[photo.orientation])
    thumbnail = create_thumbnail(display_image)

    display_path = output_directory / PHOTO_FILE_NAME
    write_jpeg(display_image, display_path)
    write_jpeg(thumbnail, output_directory / THUMBNAIL_FILE_NAME)

    width, height = photo.original_size
    if photo.orientation in AXIS_SWAPPING_ORIENTATIONS:
        width, height = height, width
    return MediaProperties(
        width=width,
        height=height,
        taken_at=photo.taken_at,
        display_byte_size=display_path.stat().st_size,
        placeholder_color=compute_placeholder_color(thumbnail),
    )


def decode_photo(source_file: BinaryIO) -> DecodedPhoto:
    with Image.open(source_file, formats=PILLOW_FORMATS) as image:
        pixel_count = image.width * image.height
        if pixel_count > MAX_PHOTO_PIXEL_COUNT:
            raise TooManyPixelsError(pixel_count, MAX_PHOTO_PIXEL_COUNT)

        original_size = image.size
        display_size = fit_size(original_size, DISPLAY_LONG_EDGE)
        # draft() makes libjpeg decode at 1/2, 1/4 or 1/8 scale. It needs the aspect-correct size.
        image.draft(None, display_size)
        image.load()
        # Loading a TIFF applies and removes its orientation, so EXIF is read afterwards.
        orientation, taken_at = read_exif_fields(image)
        opaque_image = flatten_alpha(convert_to_resizable_mode(image))
        resized_image = downscale_image(opaque_image, display_size)
        return DecodedPhoto(
            resized_image, original_size, image.info.get("icc_profile"), orientation, taken_at
        )


def read_exif_fields(image: Image.Image) -> tuple[int, datetime | None]:
    """Return the orientation and the capture time. Damaged EXIF counts as absent."""
    try:
        exif = image.getexif()
        capture_time = exif.get_ifd(ExifTags.IFD.Exif).get(ExifTags.Base.DateTimeOriginal)
        return exif.get(ExifTags.Base.Orientation, 1), parse_capture_time(capture_time)
    except DECODE_ERRORS as error:
        logger.info("Ignoring damaged EXIF in a %s image: %s", image.format, error)
        return 1, None
