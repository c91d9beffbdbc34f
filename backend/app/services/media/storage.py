"""The media directory: MEDIA_DIRECTORY/items/<first two characters of key>/<storage key>/."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from uuid import uuid4

from app.config import Settings
from app.errors import InsufficientStorageError


def get_items_directory(settings: Settings) -> Path:
    return settings.media_directory / "items"


def get_item_directory(settings: Settings, storage_key: str) -> Path:
    return get_items_directory(settings) / storage_key[:2] / storage_key


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise InsufficientStorageError(
            "storage_unavailable", f"MEDIA_DIRECTORY is not writable: {error.strerror}"
        ) from error


@asynccontextmanager
async def create_item_directory(settings: Settings) -> AsyncIterator[Path]:
    """Create a directory whose name is a new storage key, and delete it if the block raises."""
    directory = get_item_directory(settings, uuid4().hex)
    try:
        with translate_storage_errors():
            await asyncio.to_thread(directory.mkdir, parents=True)
        yield directory
    except BaseException:
        await delete_directories([directory])
        raise


async def delete_directories(directories: list[Path]) -> None:
    """A directory that cannot be deleted now is left to delete_orphaned_files."""

    def delete_trees() -> None:
        for directory in directories:
            shutil.rmtree(directory, ignore_errors=True)

    await asyncio.to_thread(delete_trees)


def move_files(source_directory: Path, target_directory: Path) -> None:
    for path in list(source_directory.iterdir()):
        path.replace(target_directory / path.name)


def sync_item_directory(directory: Path) -> int:
    """Flush the files and the directory entries that lead to them. Return their total size."""
    file_paths = list(directory.iterdir())
    for path in (*file_paths, directory, *directory.parents[:3]):
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
    return sum(path.stat().st_size for path in file_paths)
