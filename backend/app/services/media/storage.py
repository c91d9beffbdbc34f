"""The files in MEDIA_DIRECTORY, whose layout docs/media.md describes."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from uuid import UUID, uuid4

from app.clock import get_current_time
from app.config import Settings
from app.errors import InsufficientStorageError

MARKER_FILE_NAME = "deployment-id"


def get_items_directory(settings: Settings) -> Path:
    return settings.media_directory / "items"


def get_item_directory(settings: Settings, storage_key: str) -> Path:
    return get_items_directory(settings) / storage_key[:2] / storage_key


def get_trash_directory(settings: Settings) -> Path:
    return settings.media_directory / "trash"


def iterate_directories(settings: Settings) -> Iterator[Path]:
    """Yield every item's directory, also from the trash."""
    yield from get_items_directory(settings).glob("??/*/")
    yield from get_trash_directory(settings).glob("*/")


def list_directories(settings: Settings, storage_keys: Iterable[str]) -> list[Path]:
    """List the existing directories of storage_keys, also from the trash."""
    return [
        directory
        for key in storage_keys
        for directory in (get_item_directory(settings, key), get_trash_directory(settings) / key)
        if directory.exists()
    ]


def read_marker(settings: Settings) -> UUID:
    return UUID((settings.media_directory / MARKER_FILE_NAME).read_text().strip())


def write_marker(settings: Settings, deployment_id: UUID) -> None:
    """Replace the marker atomically, and flush it."""
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = settings.media_directory / f"{MARKER_FILE_NAME}.new"
    temporary_path.write_text(f"{deployment_id}\n")
    _sync_path(temporary_path)
    temporary_path.replace(settings.media_directory / MARKER_FILE_NAME)
    _sync_path(settings.media_directory)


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
    """A directory that cannot be deleted now is left to the periodic tasks."""

    def delete_trees() -> None:
        for directory in directories:
            shutil.rmtree(directory, ignore_errors=True)

    await asyncio.to_thread(delete_trees)


def move_files(source_directory: Path, target_directory: Path) -> None:
    for path in list(source_directory.iterdir()):
        path.replace(target_directory / path.name)


def move_directory(source_directory: Path, target_directory: Path) -> None:
    """Rename source_directory, or merge it into an existing target. Its age restarts from zero."""
    if target_directory.exists():
        move_files(source_directory, target_directory)
        source_directory.rmdir()
        return
    timestamp = get_current_time().timestamp()
    os.utime(source_directory, (timestamp, timestamp))
    target_directory.parent.mkdir(parents=True, exist_ok=True)
    source_directory.rename(target_directory)


def sync_item_directory(directory: Path) -> int:
    """Flush the files and the directory entries that lead to them. Return their total size."""
    file_paths = list(directory.iterdir())
    for path in (*file_paths, directory, *directory.parents[:3]):
        _sync_path(path)
    return sum(path.stat().st_size for path in file_paths)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
