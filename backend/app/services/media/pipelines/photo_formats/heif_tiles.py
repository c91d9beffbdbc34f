"""Decodes a HEIC or AVIF image one coded tile at a time, and scales each tile at once."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from typing import NamedTuple, cast

import av
import pyvips
from av.filter import Graph
from av.video.reformatter import ColorRange

from app.services.media.errors import UnsupportedFormatError
from app.services.media.pipelines.photo_formats.heif_items import Item
from app.services.media.pipelines.photo_formats.tone_mapping import ColorCodes
from app.services.media.pipelines.renditions import Size

# The decoder's name, and the type of the property that configures it.
CODEC_BY_ITEM_TYPE = {b"hvc1": ("hevc", b"hvcC"), b"av01": ("libdav1d", b"av1C")}
# An encoder pads a picture to whole blocks, and FFmpeg pads its rows.
MAX_CODING_PADDING = 128
# Three 16-bit planes and the decoder's tables. The container's declared depth can be wrong.
TILE_PIXEL_BYTE_COUNT = 7
UNSPECIFIED_CODE = 2
SAMPLE_BYTE_COUNT = 2


class Region(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    @property
    def size(self) -> Size:
        return self.right - self.left, self.bottom - self.top


@dataclass(frozen=True)
class TileGrid:
    """An image that is coded as one picture is a grid of one tile."""

    size: Size
    tile_size: Size
    column_count: int
    tiles: list[Item]
    # The content of a colr property, which takes precedence over the tiles' bitstreams.
    nclx: bytes

    @property
    def max_coded_pixel_count(self) -> int:
        width, height = self.tile_size
        return (width + MAX_CODING_PADDING) * (height + MAX_CODING_PADDING)


def build_grid(items: dict[int, Item], image: Item) -> TileGrid:
    is_grid = image.type == b"grid"
    tiles = [items[tile_id] for tile_id in image.references[b"dimg"]] if is_grid else [image]
    for tile in tiles:
        if tile.type not in CODEC_BY_ITEM_TYPE:
            raise UnsupportedFormatError(f"HEIF item type {tile.type!r} is not supported")
    size = tile_size = struct.unpack_from(">4xII", tiles[0].get_property(b"ispe"))
    column_count = 1
    if is_grid:
        content = image.read_content()
        _, flags, last_row_index, last_column_index = content[:4]
        size = struct.unpack_from(">4xII" if flags % 2 else ">4xHH", content)
        column_count, row_count = last_column_index + 1, last_row_index + 1
        is_covered = column_count * tile_size[0] >= size[0] and row_count * tile_size[1] >= size[1]
        if len(tiles) != column_count * row_count or not is_covered:
            raise ValueError(f"{len(tiles)} tiles of size {tile_size} do not cover size {size}")
    nclx = image.get_property(b"colr", b"nclx") or tiles[0].get_property(b"colr", b"nclx")
    return TileGrid(size, tile_size, column_count, tiles, nclx)


def decode_grid(
    grid: TileGrid, region: Region, size: Size, band_count: int
) -> tuple[pyvips.Image, ColorCodes | None]:
    """Return region scaled to size, with 16-bit grey or RGB samples, and its colour codes."""
    pixel_byte_count = band_count * SAMPLE_BYTE_COUNT
    pixels = bytearray(size[0] * size[1] * pixel_byte_count)
    color_codes = None
    tile_width, tile_height = grid.tile_size
    for index, tile in enumerate(grid.tiles):
        row_index, column_index = divmod(index, grid.column_count)
        tile_left, tile_top = column_index * tile_width, row_index * tile_height
        visible = Region(
            max(region.left, tile_left),
            max(region.top, tile_top),
            min(region.right, tile_left + tile_width),
            min(region.bottom, tile_top + tile_height),
        )
        target = _map_region(visible, region, size)
        if min(target.size) <= 0:
            continue

        frame = _decode_tile(grid, tile)
        color_codes = ColorCodes(frame.color_primaries, frame.color_trc)
        position = visible.left - tile_left, visible.top - tile_top
        [plane] = _scale_frame(frame, position, visible.size, target.size, band_count).planes
        rows, row_byte_count = memoryview(plane), target.size[0] * pixel_byte_count
        for y in range(target.size[1]):
            source_offset = y * plane.line_size
            offset = ((target.top + y) * size[0] + target.left) * pixel_byte_count
            pixels[offset : offset + row_byte_count] = rows[source_offset:][:row_byte_count]
    return pyvips.Image.new_from_memory(pixels, *size, band_count, "ushort"), color_codes


def _map_region(part: Region, whole: Region, size: Size) -> Region:
    """Return where part lies once whole is scaled to size. Adjacent parts stay adjacent."""
    x_scale, y_scale = size[0] / whole.size[0], size[1] / whole.size[1]
    left, right = (round((x - whole.left) * x_scale) for x in (part.left, part.right))
    top, bottom = (round((y - whole.top) * y_scale) for y in (part.top, part.bottom))
    return Region(left, top, right, bottom)


def _decode_tile(grid: TileGrid, tile: Item) -> av.VideoFrame:
    codec_name, configuration_type = CODEC_BY_ITEM_TYPE[tile.type]
    decoder = cast(av.VideoCodecContext, av.CodecContext.create(codec_name, "r"))
    decoder.extradata = tile.get_property(configuration_type)
    decoder.thread_count = 1
    # A bitstream cannot take more memory than its declared size reserved. Exporting film grain,
    # instead of applying it, saves a copy of the picture.
    decoder.options = {"max_pixels": grid.max_coded_pixel_count, "export_side_data": "film_grain"}
    frames = decoder.decode(av.Packet(tile.read_content())) or decoder.decode(None)
    frame = frames[-1]
    with suppress(struct.error):
        *codes, range_flags = struct.unpack_from(">4xHHHB", grid.nclx)
        for name, code in zip(("color_primaries", "color_trc", "colorspace"), codes, strict=True):
            if code != UNSPECIFIED_CODE:
                setattr(frame, name, code)
        frame.color_range = ColorRange.JPEG if range_flags >= 128 else ColorRange.MPEG
    return frame


def _scale_frame(
    frame: av.VideoFrame, position: Size, crop_size: Size, size: Size, band_count: int
) -> av.VideoFrame:
    graph = Graph()
    graph.threads = 1
    graph.link_nodes(
        graph.add_buffer(template=frame, time_base=Fraction(1)),
        graph.add("crop", "{}:{}:{}:{}:exact=1".format(*crop_size, *position)),
        graph.add("scale", "{}:{}:flags=bicubic+full_chroma_int".format(*size)),
        graph.add("format", "rgb48" if band_count == 3 else "gray16"),
        graph.add("buffersink"),
    ).configure()
    graph.vpush(frame)
    return graph.vpull()
