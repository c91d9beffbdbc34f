"""The write contract of editable resources, described in docs/server.md.

put_resource is the whole contract for a flat resource. A resource with child rows or rules of its
own calls the same three steps itself: lock_resource, accept_write and save_resource.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, delete, select

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import ConflictError, GoneError, NotFoundError
from app.models.base import EditableResource, GroupScoped
from app.models.idempotency_record import IdempotencyRecord
from app.schemas.editable import EditableWrite
from app.services.limits.row_limit_service import (
    add_row,
    list_text_columns,
    measure_text,
    require_capacity,
    trim_history,
)
from app.unit_of_work import UnitOfWork

# A device can stay offline, with an unacknowledged write, for as long as its token is valid.
IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=365)
UPDATED_AT_RESOLUTION = timedelta(milliseconds=1)

RowT = TypeVar("RowT", bound=GroupScoped)
ResourceT = TypeVar("ResourceT", bound=EditableResource)
BodyT = TypeVar("BodyT", bound=EditableWrite)


@dataclass(frozen=True)
class ResourceWrite(Generic[BodyT]):
    """One PUT: the id in its path, its body and its Idempotency-Key."""

    resource_id: UUID
    body: BodyT
    idempotency_key: str | None = None

    def extract_values(self, row: EditableResource | None, *excluded_names: str) -> dict[str, Any]:
        """Return the values to assign to row: the fields that body has, or all for a new row."""
        return self.body.model_dump(
            exclude={*EditableWrite.model_fields, *excluded_names}, exclude_unset=row is not None
        )


def select_resources(model: type[RowT], group_id: UUID) -> Select[RowT]:
    """Build a query for the group's rows, without tombstones."""
    query = select(model).where(model.group_id == group_id)
    if issubclass(model, EditableResource):
        return query.where(model.deleted_at.is_(None))
    return query


async def get_resource(
    unit_of_work: UnitOfWork, model: type[RowT], group_id: UUID, resource_id: UUID
) -> RowT:
    """Return the row, or raise 404 when it is unknown, deleted or another group's."""
    query = select_resources(model, group_id).where(model.id == resource_id)
    row = await unit_of_work.session.scalar(query)
    if row is None:
        raise NotFoundError(model.__name__, resource_id)
    return row


async def get_resource_or_tombstone(
    unit_of_work: UnitOfWork, model: type[ResourceT], group_id: UUID, resource_id: UUID
) -> ResourceT:
    """Return the row even if deleted, because a queued offline write can still reference it."""
    row = await unit_of_work.session.get(model, resource_id)
    if row is None or row.group_id != group_id:
        raise NotFoundError(model.__name__, resource_id)
    return row


async def lock_resource(
    unit_of_work: UnitOfWork, model: type[RowT], group_id: UUID, resource_id: UUID
) -> RowT | None:
    """Serialize writes to resource_id, and return its row or None when the id is unused.

    Raises 404 for another group's row and 410 for a tombstone.
    """
    await acquire_lock(unit_of_work.session, f"{model.__tablename__}:{resource_id}")
    row = await unit_of_work.session.get(model, resource_id, populate_existing=True)
    if row is not None and row.group_id != group_id:
        raise NotFoundError(model.__name__, resource_id)
    if isinstance(row, EditableResource) and row.deleted_at is not None:
        raise GoneError("resource_deleted", f"{model.__name__} {resource_id} was deleted")
    return row


def has_values(row: GroupScoped | None, values: Mapping[str, object]) -> bool:
    return row is not None and all(getattr(row, name) == value for name, value in values.items())


async def accept_write(
    unit_of_work: UnitOfWork,
    row: EditableResource | None,
    write: ResourceWrite[BodyT],
    *,
    is_identical: bool,
) -> bool:
    """Return whether write must be saved: False for a replay or for identical content.

    row is the result of lock_resource. Raises 409 when write differs from it and has a stale
    baseVersion or, without a baseVersion, is not newer.
    """
    if row is None:
        return True
    if await _is_replay(unit_of_work, write):
        return False
    base_version, updated_at = write.body.base_version, write.body.updated_at
    now = get_current_time()
    if is_identical:
        # Saving the same content again still outranks an older edit that arrives later.
        if base_version is None and row.updated_at < updated_at <= now:
            row.updated_at = updated_at
        await _record_idempotency_key(unit_of_work, row, write)
        return False
    if base_version is not None:
        await _require_version(unit_of_work, row, base_version)
    elif min(updated_at, now) <= row.updated_at:
        raise ConflictError(
            "edit_conflict",
            f"updatedAt {updated_at.isoformat()} is not after {row.updated_at.isoformat()}",
        )
    return True


async def save_resource(
    unit_of_work: UnitOfWork,
    row: EditableResource,
    write: ResourceWrite[BodyT],
    values: Mapping[str, object],
) -> None:
    """Assign values to a new or existing row, flush it and notify the group.

    Raises 422 past the model's row_limit.
    """
    model, is_stored = type(row), row in unit_of_work.session
    if is_stored:
        growth = measure_text(model, {**vars(row), **values}) - measure_text(model, vars(row))
        await require_capacity(unit_of_work, model, row.group_id, 0, growth)
    for name, value in values.items():
        setattr(row, name, value)
    updated_at = min(write.body.updated_at, get_current_time())
    if is_stored:
        row.version += 1
        # A write with a current baseVersion is accepted even when its updatedAt is older.
        row.updated_at = max(updated_at, row.updated_at + UPDATED_AT_RESOLUTION)
        await unit_of_work.session.flush()
    else:
        row.updated_at = updated_at
        await add_row(unit_of_work, row)
    await _record_idempotency_key(unit_of_work, row, write)
    _emit_change(unit_of_work, row)


async def put_resource(
    unit_of_work: UnitOfWork,
    model: type[ResourceT],
    group_id: UUID,
    write: ResourceWrite[BodyT],
    build_values: Callable[[ResourceT | None], Mapping[str, object]] | None = None,
) -> ResourceT:
    """Create or update a row, and return the current one.

    build_values replaces write.extract_values for a resource whose values depend on other data.
    """
    stored_row = await lock_resource(unit_of_work, model, group_id, write.resource_id)
    values = (build_values or write.extract_values)(stored_row)
    is_identical = has_values(stored_row, values)
    row = stored_row or model(id=write.resource_id, group_id=group_id)
    if await accept_write(unit_of_work, stored_row, write, is_identical=is_identical):
        await save_resource(unit_of_work, row, write, values)
    return row


async def delete_resource(
    unit_of_work: UnitOfWork,
    model: type[ResourceT],
    group_id: UUID,
    resource_id: UUID,
    base_version: int | None,
    authorize: Callable[[ResourceT], None] | None = None,
) -> ResourceT | None:
    """Turn the row into a tombstone and return it, or None when there is nothing to delete.

    authorize receives the row first, and raises to refuse. Raises 409 for a stale base_version.
    """
    try:
        row = await lock_resource(unit_of_work, model, group_id, resource_id)
    except GoneError:
        return None
    if row is None:
        return None
    if authorize is not None:
        authorize(row)
    if base_version is not None:
        await _require_version(unit_of_work, row, base_version)
    await _reduce_to_tombstone(unit_of_work, row)
    _emit_change(unit_of_work, row)
    return row


async def purge_idempotency_records(unit_of_work: UnitOfWork) -> None:
    cutoff = get_current_time() - IDEMPOTENCY_RECORD_LIFETIME
    await unit_of_work.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff)
    )


async def _reduce_to_tombstone(unit_of_work: UnitOfWork, row: EditableResource) -> None:
    """A tombstone does not count against row_limit, so it keeps no text and no keys."""
    row.deleted_at = get_current_time()
    for name in list_text_columns(type(row)):
        if value := getattr(row, name):
            setattr(row, name, type(value)())
    await unit_of_work.session.execute(delete(IdempotencyRecord).filter_by(resource_id=row.id))


def _emit_change(unit_of_work: UnitOfWork, row: EditableResource) -> None:
    collection_name, *affected_names = row.resource_names
    unit_of_work.emit_row_changed(row.group_id, collection_name, row.id)
    unit_of_work.emit_resource_changed(row.group_id, *affected_names)


async def _require_version(
    unit_of_work: UnitOfWork, row: EditableResource, base_version: int
) -> None:
    """appliedKeys tells a client which of its writes arrived although it got no response."""
    if base_version == row.version:
        return
    applied_keys = await unit_of_work.session.scalars(
        select(IdempotencyRecord.key).where(
            IdempotencyRecord.resource_id == row.id, IdempotencyRecord.version > base_version
        )
    )
    raise ConflictError(
        "edit_conflict",
        f"baseVersion {base_version} is not the stored version {row.version}",
        appliedKeys=applied_keys.all(),
    )


async def _is_replay(unit_of_work: UnitOfWork, write: ResourceWrite[BodyT]) -> bool:
    if write.idempotency_key is None:
        return False
    primary_key = (write.resource_id, write.idempotency_key)
    return await unit_of_work.session.get(IdempotencyRecord, primary_key) is not None


async def _record_idempotency_key(
    unit_of_work: UnitOfWork, row: EditableResource, write: ResourceWrite[BodyT]
) -> None:
    if write.idempotency_key is not None:
        unit_of_work.session.add(
            IdempotencyRecord(resource_id=row.id, key=write.idempotency_key, version=row.version)
        )
        await trim_history(unit_of_work, IdempotencyRecord, IdempotencyRecord.resource_id == row.id)
