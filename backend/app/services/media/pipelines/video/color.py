"""Corrects a frame's colour tags, and converts HDR and wide-gamut frames to BT.709.

The tags are ITU-T H.273 codes.
"""

from functools import cache
from pathlib import Path

import av
import pyvips

from app.services.media.pipelines.photo_formats.tone_mapping import (
    BT2020_PRIMARIES,
    DISPLAY_P3_PRIMARIES,
    HDR_TRANSFERS,
    ColorCodes,
    convert_coded_colors,
)

# The same code stands for BT.709's primaries, transfer function and matrix.
BT709 = 1
UNSPECIFIED = 2
RGB_MATRIX = 0
BT470_MATRIX = 5
BT601_MATRIX = 6
BT2020_MATRIX = 9
# Every player converts these to RGB, so a rendition can keep them.
PLAYABLE_MATRICES = (BT709, BT470_MATRIX, BT601_MATRIX)
# Also FCC and SMPTE 240M. FFmpeg's scaler refuses the others, which a camera writes only by error.
KNOWN_MATRICES = (*PLAYABLE_MATRICES, BT2020_MATRIX, 4, 7)
# Also BT.470, BT.601 and SMPTE 240M, which are close enough to BT.709 to show unconverted.
PLAYABLE_PRIMARIES = (BT709, UNSPECIFIED, 4, 5, 6, 7)
# Also sRGB, and the curve of BT.2020, which equals BT.709's.
PLAYABLE_TRANSFERS = (*PLAYABLE_PRIMARIES, 13, 14, 15)
MAX_STANDARD_DEFINITION_SIZE = (1024, 576)

# Phones expose white well above HLG's reference level, so a brighter display would clip it.
HLG_PEAK_NITS = 400
LOOKUP_TABLE_SIZE = 33


def has_playable_colors(frame: av.VideoFrame) -> bool:
    return (
        frame.colorspace in (*PLAYABLE_MATRICES, UNSPECIFIED)
        and frame.color_primaries in PLAYABLE_PRIMARIES
        and frame.color_trc in PLAYABLE_TRANSFERS
    )


def select_matrix(frame: av.VideoFrame) -> int:
    """Return the matrix of frame, or what players assume when its tag is absent or unknown."""
    if frame.format.is_rgb or frame.format.has_palette:
        return RGB_MATRIX
    if frame.colorspace in KNOWN_MATRICES:
        return frame.colorspace
    if frame.color_trc in HDR_TRANSFERS:
        return BT2020_MATRIX
    max_width, max_height = MAX_STANDARD_DEFINITION_SIZE
    short_edge, long_edge = sorted((frame.width, frame.height))
    return BT601_MATRIX if long_edge <= max_width and short_edge <= max_height else BT709


def find_codes_to_convert(frame: av.VideoFrame) -> ColorCodes | None:
    """Return None for a frame that displays correctly as BT.709."""
    primaries, transfer = frame.color_primaries, frame.color_trc
    if transfer in HDR_TRANSFERS:
        is_known = primaries in (BT709, DISPLAY_P3_PRIMARIES)
        return ColorCodes(primaries if is_known else BT2020_PRIMARIES, transfer)
    return ColorCodes(primaries, BT709) if primaries == BT2020_PRIMARIES else None


def write_lookup_table(codes: ColorCodes, path: Path) -> None:
    """Write the conversion of convert_coded_colors as a .cube file, for FFmpeg's lut3d filter.

    The scaler can tone-map too, but takes seconds to build its table, and is slower per frame.
    """
    path.write_text(_build_lookup_table(codes))


@cache
def _build_lookup_table(codes: ColorCodes) -> str:
    size = LOOKUP_TABLE_SIZE
    # Red varies fastest in a .cube file, and blue slowest.
    red, row = pyvips.Image.xyz(size, size**2).bandsplit()
    levels = red.bandjoin([row % size, (row / size).floor()]) * (65535 / (size - 1))
    pixels = convert_coded_colors(levels.cast("ushort"), codes, HLG_PEAK_NITS).write_to_memory()
    values = iter([f"{level / 255:.4f}" for level in bytes(pixels)])
    return "\n".join(
        [f"LUT_3D_SIZE {size}", *map(" ".join, zip(values, values, values, strict=True)), ""]
    )
