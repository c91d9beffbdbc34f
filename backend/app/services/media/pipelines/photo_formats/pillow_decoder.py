"""Decodes with Pillow, which holds a whole image in memory unless it is a JPEG."""

from functools import partial
from pathlib import Path

from PIL import Image

from app.services.media.pipelines.downscale import REDUCING_GAP, downscale_image
from app.services.media.pipelines.photo_color import (
    convert_to_resizable_mode,
    convert_to_srgb,
    flatten_alpha,
)
from app.services.media.pipelines.photo_formats.source import PhotoSource
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE, Size

# Pillow's default refuses 200 MP phone photos. photo.py enforces the limits.
Image.MAX_IMAGE_PIXELS = None

PILLOW_FORMATS = ("GIF", "BMP", "TIFF")
PIXEL_BYTE_COUNT = 4
ROW_POINTER_BYTE_COUNT = 8
# Converting a mode copies its input up to three times, so a large image is converted in strips.
STRIP_PIXEL_COUNT = 2**20
STRIP_COPY_COUNT = 4
# downscale_image holds a band of its input three times.
BAND_COPY_COUNT = 3


def open_bitmap(path: Path) -> PhotoSource:
    """Open a BMP, or the first frame of a GIF."""
    with Image.open(path, formats=PILLOW_FORMATS) as image:
        byte_count = estimate_image_byte_count(image.size) + estimate_scaling_byte_count(image.size)
        return PhotoSource(image.size, 1, None, byte_count, partial(decode_with_pillow, path))


def estimate_image_byte_count(size: Size) -> int:
    width, height = size
    return (width * PIXEL_BYTE_COUNT + ROW_POINTER_BYTE_COUNT) * height


def estimate_scaling_byte_count(size: Size) -> int:
    """Return what decode_with_pillow allocates after it has loaded an image of size."""
    factor, strip_height = _plan_reduction(size)
    width, height = size
    strip_byte_count = width * min(height, strip_height) * PIXEL_BYTE_COUNT * STRIP_COPY_COUNT
    return strip_byte_count + width * height // factor**2 * (PIXEL_BYTE_COUNT + BAND_COPY_COUNT)


def decode_with_pillow(path: Path, size: Size, frame_index: int = 0) -> Image.Image:
    with Image.open(path, formats=PILLOW_FORMATS) as image:
        image.seek(frame_index)
        image.load()
        resized_image = downscale_image(_flatten_and_reduce(image), size)
        return convert_to_srgb(resized_image, image.info.get("icc_profile"))


def _plan_reduction(size: Size) -> tuple[int, int]:
    """Return the box reduction factor, and a strip height that is a multiple of it."""
    factor = max(1, max(size) // (REDUCING_GAP * DISPLAY_LONG_EDGE))
    return factor, factor * max(1, STRIP_PIXEL_COUNT // (size[0] * factor))


def _flatten_and_reduce(image: Image.Image) -> Image.Image:
    factor, strip_height = _plan_reduction(image.size)
    mode = flatten_alpha(convert_to_resizable_mode(image.crop((0, 0, 1, 1)))).mode
    reduced_image = Image.new(mode, (-(-image.width // factor), -(-image.height // factor)))
    for top in range(0, image.height, strip_height):
        strip = image.crop((0, top, image.width, min(top + strip_height, image.height)))
        opaque_strip = flatten_alpha(convert_to_resizable_mode(strip))
        reduced_image.paste(opaque_strip.reduce(factor), (0, top // factor))
    return reduced_image
