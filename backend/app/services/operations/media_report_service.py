"""Storage by group, and the comparison of every media item with its files."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, func, select

from app.config import Settings
from app.models.group import Group
from app.models.media.media_item import MediaItem, UploadState
from app.models.user import User
from app.services.media import storage
from app.services.media.deployment_service import require_media_directory
from app.services.media.pipelines.renditions import ORIGINAL_FILE_NAME
from app.services.media.signed_url_service import FILE_NAMES_BY_KIND
from app.services.query_conditions import build_any_condition
from app.unit_of_work import UnitOfWork

BATCH_SIZE = 2000
IS_LIVE = MediaItem.deleted_at.is_(None)


class GroupStorage(NamedTuple):
    group_id: UUID
    owner_email: str | None
    item_count: int
    byte_size: int


class MediaFault(NamedTuple):
    item: MediaItem
    directory: Path
    description: str


class MediaCheck(NamedTuple):
    item_count: int
    faults: list[MediaFault]
    orphaned_directories: list[Path]


async def list_group_storage(unit_of_work: UnitOfWork) -> list[GroupStorage]:
    """List every group, the largest first."""
    byte_size = func.coalesce(func.sum(MediaItem.stored_byte_size), 0).cast(BigInteger)
    rows = await unit_of_work.session.execute(
        select(Group.id, User.email, func.count(MediaItem.id), byte_size)
        .join_from(Group, User, User.id == Group.owner_id)
        .outerjoin(MediaItem, (MediaItem.group_id == Group.id) & IS_LIVE)
        .group_by(Group.id, User.id)
        .order_by(byte_size.desc(), Group.id)
    )
    return [GroupStorage(*row) for row in rows]


async def check_media(unit_of_work: UnitOfWork) -> MediaCheck:
    await require_media_directory(unit_of_work)
    query = select(MediaItem).where(IS_LIVE).execution_options(yield_per=BATCH_SIZE)
    item_count, faults = 0, []
    async for items in (await unit_of_work.session.stream_scalars(query)).partitions():
        item_count += len(items)
        faults += await asyncio.to_thread(_find_faults, unit_of_work.settings, items)
    # A member can delete an item while the check runs.
    live_keys = await _fetch_live_keys(unit_of_work, [fault.directory for fault in faults])
    faults = [fault for fault in faults if fault.directory.name in live_keys]
    return MediaCheck(item_count, faults, await _list_orphaned_directories(unit_of_work))


def _find_faults(settings: Settings, items: Sequence[MediaItem]) -> list[MediaFault]:
    faults = []
    for item in items:
        directory = storage.get_item_directory(settings, item.storage_key)
        byte_sizes = {path.name: path.stat().st_size for path in directory.glob("*")}
        expected_names = {ORIGINAL_FILE_NAME}
        if item.upload_state is UploadState.DONE:
            expected_names |= set(FILE_NAMES_BY_KIND[item.kind].values())
        byte_size = sum(byte_sizes.values())
        if missing_names := expected_names - byte_sizes.keys():
            faults.append(MediaFault(item, directory, f"lacks {', '.join(sorted(missing_names))}"))
        # A conversion moves its files in before it commits their size.
        elif byte_size != item.stored_byte_size and item.upload_state is not UploadState.UPLOADING:
            description = f"has {byte_size} bytes instead of {item.stored_byte_size}"
            faults.append(MediaFault(item, directory, description))
    return faults


async def _list_orphaned_directories(unit_of_work: UnitOfWork) -> list[Path]:
    items_directory = storage.get_items_directory(unit_of_work.settings)
    orphaned_directories = []
    for prefix_directory in await asyncio.to_thread(sorted, items_directory.glob("??/")):
        directories: list[Path] = await asyncio.to_thread(list, prefix_directory.glob("*/"))
        live_keys = await _fetch_live_keys(unit_of_work, directories)
        orphaned_directories += [path for path in directories if path.name not in live_keys]
    return orphaned_directories


async def _fetch_live_keys(unit_of_work: UnitOfWork, directories: list[Path]) -> set[str]:
    has_key = build_any_condition(MediaItem.storage_key, [path.name for path in directories])
    query = select(MediaItem.storage_key).where(IS_LIVE, has_key)
    return set(await unit_of_work.session.scalars(query))
