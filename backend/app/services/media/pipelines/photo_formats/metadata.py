"""Reads the orientation and capture time from EXIF and XMP. A damaged field counts as absent."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime
from typing import Any

from PIL import ExifTags, Image

from app.services.media.pipelines.capture_time import find_xmp_capture_time, parse_capture_time
from app.services.media.pipelines.photo_formats.source import DECODE_ERRORS

XMP_ORIENTATION_PATTERN = re.compile(rb"""tiff:Orientation(?:=["']|>)([1-8])""")


def read_metadata(exif_block: bytes, xmp: bytes) -> tuple[int, datetime | None]:
    """Return the orientation and the capture time."""
    exif = Image.Exif()
    camera_tags = {}
    with suppress(*DECODE_ERRORS):
        exif.load(exif_block)
        camera_tags = exif.get_ifd(ExifTags.IFD.Exif)
    return find_orientation(exif, xmp), find_capture_time(exif, camera_tags, xmp)


def find_orientation(image_tags: Mapping[int, Any], xmp: bytes) -> int:
    orientation = get_tag(image_tags, ExifTags.Base.Orientation)
    if isinstance(orientation, int):
        return orientation
    match = XMP_ORIENTATION_PATTERN.search(xmp)
    return int(match[1]) if match else 1


def find_capture_time(
    image_tags: Mapping[int, Any], camera_tags: Mapping[int, Any], xmp: bytes
) -> datetime | None:
    # RAW files keep DateTimeOriginal among the image's own tags.
    return (
        parse_capture_time(get_tag(camera_tags, ExifTags.Base.DateTimeOriginal))
        or parse_capture_time(get_tag(image_tags, ExifTags.Base.DateTimeOriginal))
        or find_xmp_capture_time(xmp)
    )


def get_tag(tags: Mapping[int, Any], tag: int, default: object = None) -> object:
    """Pillow parses a tag when it is first read, so a damaged one raises here."""
    try:
        return tags.get(tag, default)
    except DECODE_ERRORS:
        return default
