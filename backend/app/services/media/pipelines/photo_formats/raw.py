"""Opens the full-size JPEG that most cameras embed in a RAW file. Sensor data is not developed."""

from contextlib import suppress
from pathlib import Path

from app.services.media.errors import UndevelopedRawError
from app.services.media.pipelines.photo_formats.jpeg import open_jpeg
from app.services.media.pipelines.photo_formats.jpeg_segments import START_OF_IMAGE
from app.services.media.pipelines.photo_formats.source import DECODE_ERRORS, PhotoSource, map_file
from app.services.media.pipelines.photo_formats.tiff_directories import Directory, Tag
from app.services.media.pipelines.renditions import DISPLAY_LONG_EDGE

# At offset 8. A CR2 does not mark its sensor data as such.
CR2_MAGIC = b"CR\x02\0"
# A colour filter array, and linear raw.
SENSOR_PHOTOMETRICS = (32803, 34892)
# Those of Sony, Samsung, Nikon, Kodak and Pentax.
SENSOR_COMPRESSIONS = (32767, 32769, 32770, 32772, 34713, 65000, 65535)
# The sensor's margins are not part of the picture, and neither is what a 16:9 or 1:1 mode crops.
MIN_FULL_SIZE_FRACTION = 0.6


def is_raw_file(path: Path, directories: list[Directory]) -> bool:
    return map_file(path)[8:12] == CR2_MAGIC or any(
        Tag.DNGVersion in directory.tags or _has_sensor_data(directory) for directory in directories
    )


def open_embedded_jpeg(
    path: Path, directories: list[Directory], camera_directory: Directory
) -> PhotoSource:
    """The result has the JPEG's own orientation and capture time, not the RAW file's."""
    data = map_file(path)
    full_pixel_count = max(
        camera_directory.get_number(Tag.ExifImageWidth)
        * camera_directory.get_number(Tag.ExifImageHeight),
        *(directory.pixel_count for directory in directories),
    )
    for directory in directories:
        for offset_tag, length_tag in (
            (Tag.JpegIFOffset, Tag.JpegIFByteCount),
            (Tag.StripOffsets, Tag.StripByteCounts),
        ):
            offset = directory.get_number(offset_tag)
            if _has_sensor_data(directory) or data[offset : offset + 2] != START_OF_IMAGE:
                continue
            with suppress(*DECODE_ERRORS):
                source = open_jpeg(path, offset, directory.get_number(length_tag))
                width, height = source.size
                is_full_size = width * height >= MIN_FULL_SIZE_FRACTION * full_pixel_count
                if is_full_size and max(width, height) >= DISPLAY_LONG_EDGE:
                    return source
    raise UndevelopedRawError


def _has_sensor_data(directory: Directory) -> bool:
    return (
        directory.get_number(Tag.PhotometricInterpretation) in SENSOR_PHOTOMETRICS
        or directory.get_number(Tag.Compression) in SENSOR_COMPRESSIONS
    )
