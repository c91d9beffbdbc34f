"""Presents a range of a file between other bytes, without copying the range into memory."""

import io
from typing import BinaryIO


class SplicedFile(io.BufferedIOBase):
    """A read stops at the end of a part, as Pillow allows."""

    def __init__(self, prefix: bytes, file: BinaryIO, file_range: range, suffix: bytes) -> None:
        self._parts = [
            (io.BytesIO(prefix), range(len(prefix))),
            (file, file_range),
            (io.BytesIO(suffix), range(len(suffix))),
        ]
        self._position = 0

    def tell(self) -> int:
        return self._position

    def seek(self, offset: int, whence: int = io.SEEK_SET, /) -> int:
        length = sum(len(part_range) for _, part_range in self._parts)
        origins = {io.SEEK_SET: 0, io.SEEK_CUR: self._position, io.SEEK_END: length}
        self._position = origins[whence] + offset
        return self._position

    def read(self, size: int | None = -1, /) -> bytes:
        offset = self._position
        for part, part_range in self._parts:
            if offset < len(part_range):
                remaining_range = part_range[offset:]
                part.seek(remaining_range.start)
                content = part.read(len(remaining_range[: None if size == -1 else size]))
                self._position += len(content)
                return content
            offset -= len(part_range)
        return b""
