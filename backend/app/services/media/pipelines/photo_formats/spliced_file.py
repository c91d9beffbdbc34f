"""Presents a range of a file between other bytes, without copying the range into memory."""

import io
from typing import BinaryIO


class SplicedFile(io.BufferedIOBase):
    """Has what Pillow's decoders use: reads that may be short, and absolute seeks."""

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
        if whence != io.SEEK_SET:
            raise io.UnsupportedOperation(f"whence {whence} is not SEEK_SET")
        self._position = offset
        return offset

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
