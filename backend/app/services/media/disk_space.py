"""Refuses uploads that would use the disk space reserved for conversions and other programs."""

import asyncio
import shutil
from collections.abc import AsyncIterator
from typing import NamedTuple

from app.config import Settings
from app.errors import InsufficientStorageError

# Unless MIN_FREE_DISK_BYTES is set, the reserve is the smaller of these.
DEFAULT_RESERVE_BYTE_SIZE = 2 * 1024**3
DEFAULT_RESERVE_DISK_FRACTION = 0.1
CHECK_INTERVAL_BYTE_SIZE = 4 * 1024**2


class DiskSpace(NamedTuple):
    free_byte_size: int
    reserve_byte_size: int


async def measure_disk_space(settings: Settings) -> DiskSpace:
    usage = await asyncio.to_thread(shutil.disk_usage, settings.media_directory)
    reserve_byte_size = settings.min_free_disk_bytes
    if reserve_byte_size is None:
        disk_share = int(usage.total * DEFAULT_RESERVE_DISK_FRACTION)
        reserve_byte_size = min(DEFAULT_RESERVE_BYTE_SIZE, disk_share)
    return DiskSpace(usage.free, reserve_byte_size)


async def stream_while_space_remains(
    settings: Settings, chunks: AsyncIterator[bytes], declared_byte_size: int
) -> AsyncIterator[bytes]:
    """Raise 507 before the first chunk, or later when parallel uploads have taken the space."""
    await _require_space(settings, declared_byte_size)
    unchecked_byte_size = 0
    async for chunk in chunks:
        unchecked_byte_size += len(chunk)
        if unchecked_byte_size >= CHECK_INTERVAL_BYTE_SIZE:
            await _require_space(settings, len(chunk))
            unchecked_byte_size = 0
        yield chunk


async def _require_space(settings: Settings, byte_size: int) -> None:
    free_byte_size, reserve_byte_size = await measure_disk_space(settings)
    if free_byte_size - byte_size < reserve_byte_size:
        raise InsufficientStorageError(
            "storage_unavailable",
            f"{byte_size} bytes would leave less than MIN_FREE_DISK_BYTES {reserve_byte_size}",
            limit=reserve_byte_size,
        )
