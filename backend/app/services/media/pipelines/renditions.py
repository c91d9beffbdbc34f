"""File names, sizes and JPEG encoding shared by the photo, video and audio pipelines."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from PIL import Image

ORIGINAL_FILE_NAME = "original"
PHOTO_FILE_NAME = "display.jpg"
VIDEO_FILE_NAME = "display.mp4"
AUDIO_FILE_NAME = "display.m4a"
POSTER_FILE_NAME = "poster.jpg"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"

DISPLAY_LONG_EDGE = 1920
THUMBNAIL_LONG_EDGE = 480
JPEG_QUALITY = 82

Size = tuple[int, int]


@dataclass(frozen=True)
class MediaProperties:
    """What a pipeline measured. width and height are those of the upright original."""

    width: int | None = None
    height: int | None = None
    # Aware when the file gives an instant instead of a wall-clock time.
    taken_at: datetime | None = None
    duration_ms: int | None = None
    display_byte_size: int | None = None
    placeholder_color: str | None = None


def fit_size(size: Size, long_edge: int) -> Size:
    """Scale size down to long_edge, keeping its aspect ratio. It is never enlarged."""
    width, height = size
    scale = min(1, long_edge / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def write_jpeg(image: Image.Image, path: Path) -> None:
    # Pillow copies some info entries, such as the comment, to the output.
    image.info.clear()
    image.save(path, "JPEG", quality=JPEG_QUALITY)


def create_thumbnail(display_image: Image.Image) -> Image.Image:
    """Downscale without cropping, so that the app can choose the crop for each tile."""
    thumbnail_size = fit_size(display_image.size, THUMBNAIL_LONG_EDGE)
    return display_image.resize(thumbnail_size, Image.Resampling.BICUBIC, reducing_gap=1)


def compute_placeholder_color(image: Image.Image) -> str:
    """Return the mean colour of an RGB image as #rrggbb."""
    return "#" + image.resize((1, 1), Image.Resampling.BOX).tobytes().hex()
