"""Erases the files of deleted media items. They never go to the trash."""

import asyncio
from collections.abc import Sequence
from functools import partial

from sqlalchemy import ARRAY, Text, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from app.models.media.media_item import MediaItem
from app.models.media.pending_erasure import PendingErasure
from app.runtime import Runtime
from app.services.media import storage
from app.services.media.deployment_service import check_media_directory
from app.unit_of_work import UnitOfWork, open_unit_of_work


async def erase_after_commit(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    if storage_keys:
        await _record_erasures(unit_of_work, storage_keys)
        action = partial(_erase_in_new_transaction, unit_of_work.runtime, storage_keys)
        unit_of_work.run_after_commit(action)


async def enqueue_erasure(unit_of_work: UnitOfWork, storage_keys: Sequence[str]) -> None:
    """For a whole group's files, whose erasure can outlast a request."""
    await _record_erasures(unit_of_work, storage_keys)
    unit_of_work.enqueue_task(delete_group_files, storage_keys=storage_keys)


async def delete_group_files(unit_of_work: UnitOfWork, storage_keys: list[str]) -> None:
    """Redis keeps this task across the restore of a backup, which can have the items again."""
    restored_key_query = select(MediaItem.storage_key).where(
        MediaItem.storage_key == any_(literal(storage_keys, ARRAY(Text)))
    )
    restored_keys = set(await unit_of_work.session.scalars(restored_key_query))
    await _erase_files(unit_of_work, [key for key in storage_keys if key not in restored_keys])


async def erase_deleted_files(unit_of_work: UnitOfWork) -> None:
    """Erase what a lost task, a killed process or an unavailable disk has left."""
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
        delete(PendingErasure).where(
            PendingErasure.storage_key == any_(literal(erased_keys, ARRAY(Text)))
        )
    )
