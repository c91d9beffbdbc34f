"""Splits a JPEG's header into segments, and resynchronizes after an invalid length."""

import mmap
import re
from collections.abc import Iterator
from typing import NamedTuple

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = 0xDA
COMMENT = 0xFE
APPLICATION_MARKERS = range(0xE0, 0xF0)
# The markers that a header can hold. 0xFF can be repeated before one, as padding.
MARKER_PATTERN = re.compile(rb"\xff[\xc0-\xc7\xc9-\xcf\xd8\xda\xdb\xdd\xe0-\xef\xfe]")
NEXT_MARKER_PATTERN = re.compile(rb"\xff{0,64}" + MARKER_PATTERN.pattern)
# 100 MiB of metadata takes 1,600 segments.
MAX_SEGMENT_COUNT = 10_000


class Segment(NamedTuple):
    """start is the offset of the marker, and end that of the byte after the content."""

    marker: int
    start: int
    end: int

    @property
    def is_metadata(self) -> bool:
        return self.marker in APPLICATION_MARKERS or self.marker == COMMENT

    def read_content(self, data: mmap.mmap) -> bytes:
        return data[self.start + 4 : self.end]


def iterate_header_segments(data: mmap.mmap, image_offset: int) -> Iterator[Segment]:
    """Yield the segments of the JPEG at image_offset, up to its first START_OF_SCAN."""
    offset = image_offset + len(START_OF_IMAGE)
    is_synchronized = True
    for _ in range(MAX_SEGMENT_COUNT):
        match = MARKER_PATTERN.search(data, offset)
        if match is None:
            break
        if match[0] == START_OF_IMAGE:
            offset = _skip_thumbnail(data, match.start())
            continue

        segment = read_segment(data, match.start())
        ends_at_marker = NEXT_MARKER_PATTERN.match(data, segment.end) is not None
        if is_synchronized or ends_at_marker:
            yield segment
            if segment.marker == START_OF_SCAN:
                return
        # Unless a marker follows metadata, its length is unreliable and its content is searched.
        is_synchronized = ends_at_marker or (is_synchronized and not segment.is_metadata)
        offset = segment.end if is_synchronized else match.end()
    raise ValueError("the JPEG header has no START_OF_SCAN segment")


def read_segment(data: mmap.mmap, offset: int) -> Segment:
    length = int.from_bytes(data[offset + 2 : offset + 4])
    return Segment(data[offset + 1], offset, offset + 2 + max(2, length))


def _skip_thumbnail(data: mmap.mmap, offset: int) -> int:
    """Return the end of the image that starts at offset, if it can be inside one segment."""
    content_offset = offset + len(START_OF_IMAGE)
    if NEXT_MARKER_PATTERN.match(data, content_offset):
        end_offset = data.find(END_OF_IMAGE, content_offset, content_offset + 2**16)
        return max(end_offset, content_offset)
    return content_offset
