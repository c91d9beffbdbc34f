"""Reads the items of a HEIC or AVIF file (ISO/IEC 23008-12): images, their tiles and metadata.

The Python bindings of libheif and FFmpeg do not say which coded tiles make up an image, which is
what decoding one tile at a time needs.
"""

import io
import mmap
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field

# Nearly all of a meta box describes tiles, with about 50 bytes each.
MAX_META_BYTE_COUNT = 4 * 1024**2
MAX_ITEM_COUNT = 5000
MAX_EXTENT_COUNT = 256
IDAT_CONSTRUCTION_METHOD = 1


@dataclass
class Item:
    type: bytes = b""
    # Each has a box type and its content. Transformations apply in this order.
    properties: list[tuple[bytes, bytes]] = field(default_factory=list)
    # The ids of the items that this one refers to, by the type of reference.
    references: dict[bytes, list[int]] = field(default_factory=dict)
    storage: mmap.mmap | bytes = b""
    # Each has an offset in storage and a length.
    extents: list[tuple[int, int]] = field(default_factory=list)

    def get_property(self, box_type: bytes, prefix: bytes | tuple[bytes, ...] = b"") -> bytes:
        """Return the first such property whose content starts with prefix, or no bytes."""
        for property_type, content in self.properties:
            if property_type == box_type and content.startswith(prefix):
                return content
        return b""

    def read_content(self) -> bytes:
        ends = [offset + length for offset, length in self.extents]
        if max(*ends, sum(length for _, length in self.extents), 0) > len(self.storage):
            raise EOFError(f"an item of type {self.type!r} extends past the end of the file")
        return b"".join(self.storage[offset : offset + length] for offset, length in self.extents)


class FieldReader(io.BytesIO):
    def read_number(self, byte_count: int) -> int:
        content = self.read(byte_count)
        if len(content) < byte_count:
            raise EOFError("a box ends inside a field")
        return int.from_bytes(content)

    def read_count(self, byte_count: int, limit: int = MAX_ITEM_COUNT) -> int:
        count = self.read_number(byte_count)
        if count > limit:
            raise ValueError(f"entry count {count} exceeds the limit of {limit}")
        return count

    def read_version_and_flags(self) -> tuple[int, int]:
        return self.read_number(1), self.read_number(3)


def read_items(data: mmap.mmap) -> tuple[dict[int, Item], int]:
    """Return the items by id, and the id of the primary image."""
    meta_range = next((span for kind, span in _iterate_boxes(data) if kind == b"meta"), None)
    if meta_range is None or meta_range.stop - meta_range.start > MAX_META_BYTE_COUNT:
        raise ValueError(f"the file has no meta box of up to {MAX_META_BYTE_COUNT} bytes")
    boxes = dict(_read_boxes(data[meta_range][4:]))

    items: defaultdict[int, Item] = defaultdict(Item)
    _read_types(FieldReader(boxes[b"iinf"]), items)
    _read_locations(FieldReader(boxes[b"iloc"]), items, data, boxes.get(b"idat", b""))
    _read_properties(boxes[b"iprp"], items)
    if b"iref" in boxes:
        _read_references(FieldReader(boxes[b"iref"]), items)
    return dict(items), int.from_bytes(boxes[b"pitm"][4:])


def _iterate_boxes(data: mmap.mmap | bytes) -> Iterator[tuple[bytes, slice]]:
    """Yield each box's type and the range of its content."""
    offset = 0
    while offset + 8 <= len(data):
        size, header_size = int.from_bytes(data[offset : offset + 4]), 8
        if size == 1:
            size, header_size = int.from_bytes(data[offset + 8 : offset + 16]), 16
        end = offset + max(size, header_size) if size else len(data)
        yield data[offset + 4 : offset + 8], slice(offset + header_size, end)
        offset = end


def _read_boxes(data: bytes) -> list[tuple[bytes, bytes]]:
    return [(box_type, data[span]) for box_type, span in _iterate_boxes(data)]


def _read_types(reader: FieldReader, items: defaultdict[int, Item]) -> None:
    version, _ = reader.read_version_and_flags()
    reader.read_count(2 if version == 0 else 4)
    for _, content in _read_boxes(reader.read()):
        entry = FieldReader(content)
        entry_version, _ = entry.read_version_and_flags()
        item_id = entry.read_number(2 if entry_version < 3 else 4)
        entry.read_number(2)  # item_protection_index
        items[item_id].type = entry.read(4)


def _read_locations(
    reader: FieldReader, items: defaultdict[int, Item], data: mmap.mmap, idat: bytes
) -> None:
    version, _ = reader.read_version_and_flags()
    offset_size, length_size = divmod(reader.read_number(1), 16)
    base_offset_size, index_size = divmod(reader.read_number(1), 16)
    id_size = 2 if version < 2 else 4
    for _ in range(reader.read_count(id_size)):
        item = items[reader.read_number(id_size)]
        is_in_idat = version > 0 and reader.read_number(2) == IDAT_CONSTRUCTION_METHOD
        item.storage = idat if is_in_idat else data
        reader.read_number(2)  # data_reference_index
        base_offset = reader.read_number(base_offset_size)
        for _ in range(reader.read_count(2, MAX_EXTENT_COUNT)):
            reader.read_number(index_size if version > 0 else 0)
            offset = base_offset + reader.read_number(offset_size)
            # A length of 0 means the rest of the storage.
            length = reader.read_number(length_size) or max(0, len(item.storage) - offset)
            item.extents.append((offset, length))


def _read_properties(iprp: bytes, items: defaultdict[int, Item]) -> None:
    boxes = _read_boxes(iprp)
    properties = _read_boxes(dict(boxes)[b"ipco"])
    for reader in (FieldReader(content) for box_type, content in boxes if box_type == b"ipma"):
        version, flags = reader.read_version_and_flags()
        index_size = 2 if flags % 2 else 1
        for _ in range(reader.read_count(4)):
            item = items[reader.read_number(2 if version == 0 else 4)]
            for _ in range(reader.read_number(1)):
                # The highest bit marks an essential property. Indexes start at 1.
                index = reader.read_number(index_size) % 2 ** (8 * index_size - 1)
                item.properties += properties[index - 1 : index]


def _read_references(reader: FieldReader, items: defaultdict[int, Item]) -> None:
    version, _ = reader.read_version_and_flags()
    id_size = 2 if version == 0 else 4
    for reference_type, content in _read_boxes(reader.read()):
        entry = FieldReader(content)
        item = items[entry.read_number(id_size)]
        target_ids = [entry.read_number(id_size) for _ in range(entry.read_count(2))]
        item.references[reference_type] = target_ids
