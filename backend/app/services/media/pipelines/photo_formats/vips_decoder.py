"""Decodes with libvips, which scales an image while it reads it, and keeps 16-bit samples."""

import logging

import pyvips
from PIL import Image

from app.services.media.pipelines.photo_color import convert_to_srgb
from app.services.media.pipelines.photo_formats.tone_mapping import (
    ColorCodes,
    convert_coded_colors,
    select_color_codes,
)
from app.services.media.pipelines.renditions import Size

# Each thread has its own row buffers, and the cache would keep images after their conversion.
pyvips.concurrency_set(1)
pyvips.cache_set_max(0)
logging.getLogger("pyvips").setLevel(logging.ERROR)

LOAD_OPTIONS = {"access": "sequential", "fail_on": "error"}
# Measured: the caches between a loader and resize() hold up to this many of the input's rows,
# and a row at most twice.
CACHED_ROW_COUNT = 2000
LOADER_ROW_COUNT = 128


def get_row_byte_count(image: pyvips.Image) -> int:
    return int(image.width * image.bands * (2 if image.format == "ushort" else 1))


def estimate_streaming_byte_count(image: pyvips.Image) -> int:
    row_count: int = min(2 * image.height, CACHED_ROW_COUNT) + LOADER_ROW_COUNT
    return row_count * get_row_byte_count(image)


def decode_with_vips(
    image: pyvips.Image,
    size: Size,
    icc_profile: bytes | None = None,
    color_codes: ColorCodes | None = None,
) -> Image.Image:
    """image is grey or RGB, with 8 or 16 bits. icc_profile defaults to the one that it embeds."""
    if icc_profile is None and image.get_typeof("icc-profile-data"):
        icc_profile = image.get("icc-profile-data")
    max_value = 65535 if image.format == "ushort" else 255
    color_band_count = 3 if image.bands >= 3 else 1

    if image.bands > color_band_count:
        image = image[: color_band_count + 1].flatten(background=max_value, max_alpha=max_value)
    if (image.width, image.height) != size:
        image = image.resize(size[0] / image.width, vscale=size[1] / image.height, kernel="cubic")
    if color_codes := select_color_codes(color_codes, icc_profile):
        image, icc_profile = convert_coded_colors(image, color_codes), None

    pixels = image.cast("uchar", shift=image.format == "ushort").write_to_memory()
    mode = "RGB" if image.bands == 3 else "L"
    return convert_to_srgb(Image.frombytes(mode, size, pixels), icc_profile)
