"""Lists the images in a TIFF, or in a camera RAW file with TIFF's layout."""

from contextlib import suppress
from dataclasses import dataclass
from typing import BinaryIO

from PIL import ExifTags
from PIL.TiffImagePlugin import ImageFileDirectory_v2

from app.services.media.pipelines.photo_formats.metadata import get_tag
from app.services.media.pipelines.photo_formats.source import DECODE_ERRORS
from app.services.media.pipelines.renditions import Size

Tag = ExifTags.Base
BIG_TIFF_VERSION = 43
# A full picture follows its thumbnails closely, so later pages and subdirectories are not read.
MAX_DIRECTORY_COUNT = 8


@dataclass(frozen=True)
class Directory:
    tags: ImageFileDirectory_v2
    page_index: int = 0
    # -1 for the page itself.
    subdirectory_index: int = -1

    def get_numbers(self, tag: int) -> list[int]:
        value = get_tag(self.tags, tag)
        values = value if isinstance(value, tuple) else [value]
        return [number for number in values if isinstance(number, int)]

    def get_number(self, tag: int, default: int = 0) -> int:
        return next(iter(self.get_numbers(tag)), default)

    @property
    def size(self) -> Size:
        return self.get_number(Tag.ImageWidth), self.get_number(Tag.ImageLength)

    @property
    def pixel_count(self) -> int:
        return self.size[0] * self.size[1]

    @property
    def is_reduced(self) -> bool:
        return self.get_number(Tag.NewSubfileType) % 2 == 1


def list_directories(file: BinaryIO) -> list[Directory]:
    """Return each page, followed by its subdirectories. Tags are read from file on demand."""
    directories = []
    offset = _create_tags(file).next
    for page_index in range(MAX_DIRECTORY_COUNT):
        page = Directory(read_tags(file, offset), page_index)
        directories.append(page)
        for index, child_offset in enumerate(page.get_numbers(Tag.SubIFDs)[:MAX_DIRECTORY_COUNT]):
            directories.append(Directory(read_tags(file, child_offset), page_index, index))
        offset = page.tags.next
        if not offset or not page.tags:
            break
    return directories


def read_tags(file: BinaryIO, offset: int) -> ImageFileDirectory_v2:
    """Return no tags for an offset of 0, or one at which there is no directory."""
    tags = _create_tags(file)
    if offset:
        with suppress(*DECODE_ERRORS):
            file.seek(offset)
            tags.load(file)
    return tags


def _create_tags(file: BinaryIO) -> ImageFileDirectory_v2:
    file.seek(0)
    header = file.read(16)
    return ImageFileDirectory_v2(header if BIG_TIFF_VERSION in header[2:4] else header[:8])
