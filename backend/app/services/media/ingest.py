"""Streams an incoming file to disk and runs the pipeline for its kind. Uses no database."""

import asyncio
import os
from collections.abc import AsyncIterator, Collection
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import aiofiles

from app.models.media.media_item import MediaKind
from app.services.media.errors import FileTooLargeError, UnsupportedFormatError
from app.services.media.limits import (
    MAX_PHOTO_BYTE_SIZE,
    MAX_RECORDING_BYTE_SIZE,
    MAX_VIDEO_BYTE_SIZE,
)
from app.services.media.pipelines.audio import convert_recording
from app.services.media.pipelines.photo import create_photo_renditions
from app.services.media.pipelines.renditions import ORIGINAL_FILE_NAME, MediaProperties
from app.services.media.pipelines.signatures import (
    HEADER_BYTE_COUNT,
    find_demuxer_name,
    has_photo_signature,
)
from app.services.media.pipelines.video_probe import probe_video

MAX_BYTE_SIZE_BY_KIND = {
    MediaKind.PHOTO: MAX_PHOTO_BYTE_SIZE,
    MediaKind.VIDEO: MAX_VIDEO_BYTE_SIZE,
    MediaKind.AUDIO: MAX_RECORDING_BYTE_SIZE,
}
# Bounds the CPU and memory that decoding takes in one API process.
MAX_CONCURRENT_PIPELINE_COUNT = min(4, os.cpu_count() or 1)

pipeline_executor = ThreadPoolExecutor(MAX_CONCURRENT_PIPELINE_COUNT, "media-pipeline")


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
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(pipeline_executor, _run_pipeline, directory, kind)


def _run_pipeline(directory: Path, kind: MediaKind) -> MediaProperties:
    source_path = directory / ORIGINAL_FILE_NAME
    match kind:
        case MediaKind.PHOTO:
            return create_photo_renditions(source_path, directory)
        case MediaKind.VIDEO:
            return probe_video(source_path)
        case MediaKind.AUDIO:
            return convert_recording(source_path, directory)
