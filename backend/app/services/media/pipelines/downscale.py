"""Bicubic downscaling with FFmpeg's SIMD scaler, which takes half the CPU time of Pillow's."""

import av
from PIL import Image

from app.services.media.pipelines.renditions import Size

# Box reduction stops at this multiple of the output size, so that it causes no visible aliasing.
REDUCING_GAP = 2


def downscale_image(image: Image.Image, size: Size) -> Image.Image:
    """Return a new image. image must have 8-bit bands and no alpha."""
    if image.size == size:
        return image.copy()
    reduction_factor = max(image.size) // (REDUCING_GAP * max(size))
    if reduction_factor > 1:
        image = image.reduce(reduction_factor)
    bands = [_resize_band(image.getchannel(band_name), size) for band_name in image.getbands()]
    return Image.merge(image.mode, bands)


def _resize_band(band: Image.Image, size: Size) -> Image.Image:
    frame = av.VideoFrame(band.width, band.height, "gray")
    frame.planes[0].update(band.tobytes("raw", "L", frame.planes[0].line_size))
    [plane] = frame.reformat(*size, interpolation="BICUBIC", threads=1).planes
    return Image.frombuffer("L", size, bytes(plane), "raw", "L", plane.line_size, 1)
