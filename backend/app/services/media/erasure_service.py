"""Erases the files of deleted media items. They never go to the trash."""

import asyncio
from collections.abc import Sequence
from functools import partial

from sqlalchemy import ARRAY, Text, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from app.models.media.media_item import MediaItem
from app.models.media.pending_erasure import PendingErasure
from app.runtime import Runtime
from app.services.media import storage
from app.services.media.deployment_service import check_media_directory
from app.services.query_conditions import build_any_condition
from app.unit_of_work import UnitOfWork, open_unit_of_work


async def erase_after_commit(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    if storage_keys:
        await _record_erasures(unit_of_work, storage_keys)
        action = partial(_erase_in_new_transaction, unit_of_work.runtime, storage_keys)
        unit_of_work.run_after_commit(action)


async def enqueue_erasure(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    """Erase in a Celery task, for a whole group's files, which can take longer than a request."""
    await _record_erasures(unit_of_work, storage_keys)
    unit_of_work.enqueue_task(delete_group_files, storage_keys=storage_keys)


async def delete_group_files(unit_of_work: UnitOfWork, storage_keys: list[str]) -> None:
    """Erase the files of storage_keys, except those whose rows a restored backup has again."""
    restored_key_query = select(MediaItem.storage_key).where(
        build_any_condition(MediaItem.storage_key, storage_keys)
    )
    restored_keys = set(await unit_of_work.session.scalars(restored_key_query))
    await _erase_files(unit_of_work, [key for key in storage_keys if key not in restored_keys])


async def erase_deleted_files(unit_of_work: UnitOfWork) -> None:
    """Retry every PendingErasure, after a lost task, a killed process or an unavailable disk."""
    if keys := (await unit_of_work.session.scalars(select(PendingErasure.storage_key))).all():
        await _erase_files(unit_of_work, keys)


async def _record_erasures(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    key_query = select(func.unnest(literal(storage_keys, ARRAY(Text))))
    await unit_of_work.session.execute(
        insert(PendingErasure).from_select(["storage_key"], key_query).on_conflict_do_nothing()
    )


async def _erase_in_new_transaction(runtime: Runtime, storage_keys: Sequence[str]) -> None:
    async with open_unit_of_work(runtime) as unit_of_work:
        await _erase_files(unit_of_work, storage_keys)


async def _erase_files(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    if not await check_media_directory(unit_of_work):
        return
    list_directories = partial(storage.list_directories, unit_of_work.settings, storage_keys)
    await storage.delete_directories(await asyncio.to_thread(list_directories))
    remaining_keys = {path.name for path in await asyncio.to_thread(list_directories)}
    erased_keys = [key for key in storage_keys if key not in remaining_keys]
    await unit_of_work.session.execute(
        delete(PendingErasure).where(build_any_condition(PendingErasure.storage_key, erased_keys))
    )
