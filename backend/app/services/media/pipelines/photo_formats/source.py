"""PhotoSource, which each format's module builds from a photo's header."""

import mmap
import struct
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

import av
import pyvips
from PIL import Image

from app.services.media.pipelines.renditions import Size

# The parsers and decoders have no common exception type for damaged input.
DECODE_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    LookupError,
    TypeError,
    ArithmeticError,
    struct.error,
    av.FFmpegError,
    pyvips.Error,
)


@dataclass(frozen=True)
class PhotoSource:
    # Before orientation is applied.
    size: Size
    # As in EXIF, from 1 to 8.
    orientation: int
    taken_at: datetime | None
    # An upper bound on what decode allocates, besides images of the size that it returns.
    decoder_byte_count: int
    # Returns opaque sRGB pixels, scaled to the given size.
    decode: Callable[[Size], Image.Image]


def map_file(path: Path) -> mmap.mmap:
    """Only the pages that are read take memory. The mapping closes with its last reference."""
    with path.open("rb") as file:
        return mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
