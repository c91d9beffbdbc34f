"""Opens the primary image of a HEIC or AVIF file. Its EXIF orientation is only informative."""

import struct
from contextlib import suppress
from dataclasses import replace
from pathlib import Path

from PIL import Image

from app.services.media.pipelines.photo_formats.heif_items import Item, read_items
from app.services.media.pipelines.photo_formats.heif_tiles import (
    TILE_PIXEL_BYTE_COUNT,
    Region,
    TileGrid,
    build_grid,
    decode_grid,
)
from app.services.media.pipelines.photo_formats.metadata import read_metadata
from app.services.media.pipelines.photo_formats.source import PhotoSource, map_file
from app.services.media.pipelines.photo_formats.vips_decoder import decode_with_vips
from app.services.media.pipelines.renditions import Size

# The content of an auxC property starts with its version and flags.
ALPHA_TYPES = (
    bytes(4) + b"urn:mpeg:mpegB:cicp:systems:auxiliary:alpha",
    bytes(4) + b"urn:mpeg:hevc:2015:auxid:1\0",
)
# The mapping, an item's content, and the decoder's two copies of it.
FILE_COPY_COUNT = 4

# A stored pixel's step to the right, and its step down, as the displayed x + yj.
ORIENTATION_BY_AXES = {
    (1, 1j): 1,
    (-1, 1j): 2,
    (-1, -1j): 3,
    (1, -1j): 4,
    (1j, 1): 5,
    (1j, -1): 6,
    (-1j, -1): 7,
    (-1j, 1): 8,
}


def open_heif(path: Path) -> PhotoSource:
    data = map_file(path)
    items, primary_id = read_items(data)
    image_id, transformations = primary_id, items[primary_id].properties
    if items[primary_id].type == b"iden":
        # An identity item shows another image, with further transformations.
        [image_id] = items[primary_id].references[b"dimg"]
        transformations = items[image_id].properties + transformations
    image = items[image_id]
    grid = build_grid(items, image)
    region, orientation = _apply_transformations(grid.size, transformations)
    alpha_grid = _find_alpha_grid(items, image_id, grid)

    def decode_image(size: Size) -> Image.Image:
        pixels, color_codes = decode_grid(grid, region, size, band_count=3)
        if alpha_grid is not None:
            alpha_region = _scale_region(region, grid.size, alpha_grid.size)
            pixels = pixels.bandjoin(decode_grid(alpha_grid, alpha_region, size, band_count=1)[0])
            if b"prem" in image.references:
                pixels = pixels.unpremultiply(max_alpha=65535).cast("ushort")
        profiles = (item.get_property(b"colr", (b"prof", b"rICC")) for item in (image, *grid.tiles))
        return decode_with_vips(pixels, size, next(filter(None, profiles), b"")[4:], color_codes)

    tile_pixel_count = max(each.max_coded_pixel_count for each in (grid, alpha_grid or grid))
    byte_count = tile_pixel_count * TILE_PIXEL_BYTE_COUNT + len(data) * FILE_COPY_COUNT
    exif_item = _read_description(items, primary_id, b"Exif")
    # An EXIF item starts with the offset of its TIFF header.
    exif_block = exif_item[4 + int.from_bytes(exif_item[:4]) :]
    _, taken_at = read_metadata(exif_block, _read_description(items, primary_id, b"mime"))
    return PhotoSource(region.size, orientation, taken_at, byte_count, decode_image)


def _apply_transformations(size: Size, properties: list[tuple[bytes, bytes]]) -> tuple[Region, int]:
    """Return the stored region that is displayed, and its EXIF orientation."""
    width, height = size
    center = complex(width, height) / 2
    x_axis, y_axis = complex(1), 1j
    for box_type, content in properties:
        if box_type == b"irot":
            # Quarter turns, anticlockwise.
            rotation = (-1j) ** (content[0] % 4)
            x_axis, y_axis = x_axis * rotation, y_axis * rotation
        elif box_type == b"imir":
            # 0 exchanges the top and the bottom, and 1 the left and the right.
            sign = -1 if content[0] % 2 else 1
            x_axis, y_axis = sign * x_axis.conjugate(), sign * y_axis.conjugate()
        elif box_type == b"clap":
            # Four fractions: a width, a height, and the offset of their center.
            terms = struct.unpack_from(">4IiIiI", content)
            width, height, x, y = (terms[index] / terms[index + 1] for index in range(0, 8, 2))
            width, height = (height, width) if x_axis.imag else (width, height)
            center += complex(*(x * axis.real + y * axis.imag for axis in (x_axis, y_axis)))

    left, top = max(0, int(center.real - width / 2)), max(0, int(center.imag - height / 2))
    region = Region(left, top, min(size[0], left + round(width)), min(size[1], top + round(height)))
    return region, ORIENTATION_BY_AXES[x_axis, y_axis]


def _find_alpha_grid(items: dict[int, Item], image_id: int, grid: TileGrid) -> TileGrid | None:
    alpha_by_image_id = {
        target_id: item
        for item in items.values()
        if item.get_property(b"auxC", ALPHA_TYPES)
        for target_id in item.references.get(b"auxl", [])
    }
    if image_id in alpha_by_image_id:
        return build_grid(items, alpha_by_image_id[image_id])
    # libheif gives each tile its own alpha.
    tile_ids = items[image_id].references.get(b"dimg", [image_id])
    if alpha_by_image_id.keys() >= set(tile_ids):
        return replace(grid, tiles=[alpha_by_image_id[tile_id] for tile_id in tile_ids], nclx=b"")
    return None


def _scale_region(region: Region, source_size: Size, size: Size) -> Region:
    x_scale, y_scale = size[0] / source_size[0], size[1] / source_size[1]
    scales = (x_scale, y_scale) * 2
    return Region(*(round(edge * scale) for edge, scale in zip(region, scales, strict=True)))


def _read_description(items: dict[int, Item], image_id: int, item_type: bytes) -> bytes:
    """Return the image's metadata of item_type, or no bytes if it is absent or damaged."""
    for item in items.values():
        if item.type == item_type and image_id in item.references.get(b"cdsc", [image_id]):
            with suppress(EOFError):
                return item.read_content()
    return b""
