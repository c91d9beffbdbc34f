"""The displayed size and orientation of a video's frames."""

import struct

import av

from app.services.media.pipelines.renditions import Size
from app.services.media.pipelines.stream_encoder import FilterSpec

# By whether the result of a plain transposition is then flipped horizontally and vertically.
TRANSPOSE_DIRECTIONS = {
    (False, False): "cclock_flip",
    (True, False): "clock",
    (False, True): "cclock",
    (True, True): "clock_flip",
}
# Players apply these orientations from a display matrix, and not all of them apply a mirroring.
ROTATION_FILTERS: list[list[FilterSpec]] = [
    [],
    [("transpose", "clock")],
    [("transpose", "cclock")],
    [("hflip", None), ("vflip", None)],
]


def build_orientation_filters(frame: av.VideoFrame) -> list[FilterSpec]:
    """Return the filters that apply the rotation and mirroring of frame's display matrix."""
    display_matrix = frame.side_data.get("DISPLAYMATRIX")
    if display_matrix is None:
        return []
    x_to_x, x_to_y, _, y_to_x, y_to_y = struct.unpack_from("5i", bytes(display_matrix))
    if abs(x_to_y) > abs(x_to_x):
        return [("transpose", TRANSPOSE_DIRECTIONS[y_to_x < 0, x_to_y < 0])]
    return [(name, None) for name, scale in (("hflip", x_to_x), ("vflip", y_to_y)) if scale < 0]


def is_mirrored(frame: av.VideoFrame) -> bool:
    return build_orientation_filters(frame) not in ROTATION_FILTERS


def orient_size(size: Size, frame: av.VideoFrame) -> Size:
    is_transposed = any(name == "transpose" for name, _ in build_orientation_filters(frame))
    return (size[1], size[0]) if is_transposed else size


def get_pixel_aspect_ratio(stream: av.VideoStream) -> float:
    return float(stream.sample_aspect_ratio or 1)


def compute_square_pixel_size(frame: av.VideoFrame, pixel_aspect_ratio: float) -> Size:
    """Camcorders and DVDs store pixels that are not square."""
    return max(1, round(frame.width * pixel_aspect_ratio)), frame.height
