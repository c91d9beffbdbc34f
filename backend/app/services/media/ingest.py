"""Streams an incoming file to disk and runs the pipeline for its kind. Uses no database."""

from collections.abc import AsyncIterator, Collection
from functools import partial
from pathlib import Path

import aiofiles
import aiofiles.os

from app.models.media.media_item import MediaKind
from app.services.media.errors import FileTooLargeError, UndevelopedRawError, UnsupportedFormatError
from app.services.media.limits import (
    MAX_PHOTO_BYTE_SIZE,
    MAX_RECORDING_BYTE_SIZE,
    MAX_VIDEO_BYTE_SIZE,
)
from app.services.media.pipelines.audio import convert_recording
from app.services.media.pipelines.photo import create_photo_renditions, estimate_photo_cost
from app.services.media.pipelines.renditions import ORIGINAL_FILE_NAME, MediaProperties
from app.services.media.pipelines.scheduler import PipelineCost, run_pipeline
from app.services.media.pipelines.signatures import (
    HEADER_BYTE_COUNT,
    find_demuxer_name,
    has_photo_signature,
    has_raw_signature,
)
from app.services.media.pipelines.video.probe import OPENING_COST, estimate_probe_cost, probe_video

MAX_BYTE_SIZE_BY_KIND = {
    MediaKind.PHOTO: MAX_PHOTO_BYTE_SIZE,
    MediaKind.VIDEO: MAX_VIDEO_BYTE_SIZE,
    MediaKind.AUDIO: MAX_RECORDING_BYTE_SIZE,
}
# Reading a photo's header can map and copy the whole file.
HEADER_FILE_COPY_COUNT = 4
RECORDING_COST = PipelineCost(50_000_000)


async def receive_header(chunks: AsyncIterator[bytes]) -> bytes:
    """Consume and return enough leading chunks for detect_kind."""
    header = b""
    async for chunk in chunks:
        header += chunk
        if len(header) >= HEADER_BYTE_COUNT:
            break
    return header


def detect_kind(header: bytes, accepted_kinds: Collection[MediaKind]) -> MediaKind:
    """Video and audio share containers, so their pipelines check for the right stream."""
    if has_raw_signature(header):
        raise UndevelopedRawError
    for kind in accepted_kinds:
        if has_photo_signature(header) if kind is MediaKind.PHOTO else find_demuxer_name(header):
            return kind
    raise UnsupportedFormatError(f"file is not in a supported {' or '.join(accepted_kinds)} format")


def require_byte_size_within_limit(kind: MediaKind, byte_size: int) -> None:
    if byte_size > MAX_BYTE_SIZE_BY_KIND[kind]:
        raise FileTooLargeError(byte_size, MAX_BYTE_SIZE_BY_KIND[kind])


async def write_original(
    directory: Path, kind: MediaKind, header: bytes, remaining_chunks: AsyncIterator[bytes]
) -> None:
    async with aiofiles.open(directory / ORIGINAL_FILE_NAME, "wb") as original_file:
        byte_size = 0
        chunk: bytes | None = header
        while chunk is not None:
            byte_size += len(chunk)
            require_byte_size_within_limit(kind, byte_size)
            await original_file.write(chunk)
            chunk = await anext(remaining_chunks, None)


async def process_original(directory: Path, kind: MediaKind) -> MediaProperties:
    source_path = directory / ORIGINAL_FILE_NAME
    match kind:
        case MediaKind.PHOTO:
            byte_size = await aiofiles.os.path.getsize(source_path)
            header_cost = PipelineCost(byte_size * HEADER_FILE_COPY_COUNT)
            cost = await run_pipeline(header_cost, partial(estimate_photo_cost, source_path))
            return await run_pipeline(
                cost, partial(create_photo_renditions, source_path, directory)
            )
        case MediaKind.VIDEO:
            cost = await run_pipeline(OPENING_COST, partial(estimate_probe_cost, source_path))
            return await run_pipeline(cost, partial(probe_video, source_path))
        case MediaKind.AUDIO:
            pipeline = partial(convert_recording, source_path, directory)
            return await run_pipeline(RECORDING_COST, pipeline)
