"""Enforces each model's row_limit."""

import math
from collections.abc import Mapping
from datetime import timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Text,
    cast,
    delete,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import JSONB

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import UnprocessableError
from app.models.base import Base, GroupScoped
from app.models.row_limit import HistoryLimit, RowLimit
from app.models.stories.story import Story, StorySlide
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

# A deleted row stays as a tombstone, so a table also refuses new rows after this many deletions.
MAX_DELETION_COUNT = 50_000
DELETION_WINDOW = timedelta(days=365)
# The kilobytes, rounded up per write, that edits can add once a group is past max_text_byte_size.
GROWTH_PAST_LIMIT = RateLimit("text-growth-past-limit", "50/day")


class LimitExceededError(UnprocessableError):
    def __init__(self, code: str, resource: str, value: int, limit: int) -> None:
        detail = f"{resource} would have {value}, which exceeds the limit of {limit}"
        super().__init__(code, detail, resource=resource, limit=limit)


class Usage(NamedTuple):
    row_count: int
    deletion_count: int
    text_byte_size: int


async def add_row(unit_of_work: UnitOfWork, row: GroupScoped) -> None:
    """Insert and flush row, within its model's row_limit."""
    model = type(row)
    byte_size = measure_text(model, vars(row))
    await require_capacity(unit_of_work, model, row.group_id, 1, byte_size)
    unit_of_work.session.add(row)
    await unit_of_work.session.flush()
    await trim_history(unit_of_work, model, model.group_id == row.group_id)


async def require_capacity(
    unit_of_work: UnitOfWork,
    model: type[Base],
    group_id: UUID,
    added_row_count: int,
    added_byte_size: int = 0,
) -> None:
    """Raise 422 unless added_row_count and added_byte_size fit. Call it before the write.

    A write that adds nothing always passes. The lock blocks parallel writes until the commit.
    """
    limit = model.row_limit
    if not isinstance(limit, RowLimit) or (added_row_count <= 0 and added_byte_size <= 0):
        return
    table_name = model.__tablename__
    await acquire_lock(unit_of_work.session, f"row-limit:{table_name}:{group_id}")
    usage = await _fetch_usage(unit_of_work, model, limit, group_id)
    if added_row_count > 0:
        row_count = usage.row_count + added_row_count
        require_within_limit("row_limit_exceeded", table_name, row_count, limit.max_row_count)
        deletion_count = usage.deletion_count + 1
        require_within_limit(
            "deletion_limit_exceeded", table_name, deletion_count, MAX_DELETION_COUNT
        )

    byte_size = usage.text_byte_size + added_byte_size
    max_byte_size = limit.max_text_byte_size
    if max_byte_size is None or byte_size <= max_byte_size or added_byte_size <= 0:
        return
    kilobyte_count = math.ceil(added_byte_size / 1000)
    if added_row_count > 0 or not await GROWTH_PAST_LIMIT.try_count_attempts(
        unit_of_work, group_id, kilobyte_count
    ):
        raise LimitExceededError("text_limit_exceeded", table_name, byte_size, max_byte_size)


async def require_usage_within(
    unit_of_work: UnitOfWork, model: type[Base], group_id: UUID, limit_factor: int
) -> None:
    """Raise 422 when the group's rows, as they are now, exceed limit_factor times row_limit."""
    limit = model.row_limit
    if not isinstance(limit, RowLimit):
        return
    table_name = model.__tablename__
    usage = await _fetch_usage(unit_of_work, model, limit, group_id)
    max_row_count = limit.max_row_count * limit_factor
    require_within_limit("row_limit_exceeded", table_name, usage.row_count, max_row_count)
    max_byte_size = (limit.max_text_byte_size or 0) * limit_factor
    require_within_limit("text_limit_exceeded", table_name, usage.text_byte_size, max_byte_size)


def require_within_limit(code: str, resource: str, value: int, limit: int) -> None:
    if value > limit:
        raise LimitExceededError(code, resource, value, limit)


async def trim_history(
    unit_of_work: UnitOfWork, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Of the rows that match condition, delete the oldest ones past model's HistoryLimit."""
    limit = model.row_limit
    if not isinstance(limit, HistoryLimit):
        return
    primary_key = model.__table__.primary_key
    excess_keys = (
        select(*primary_key)
        .where(condition)
        .order_by(model.__table__.c[limit.order_column].desc())
        .offset(limit.max_row_count)
    )
    await unit_of_work.session.execute(delete(model).where(tuple_(*primary_key).in_(excess_keys)))


@cache
def list_text_columns(model: type[Base]) -> list[str]:
    return [column.key for column in model.__table__.c if isinstance(column.type, Text | JSONB)]


def measure_text(model: type[Base], values: Mapping[str, object]) -> int:
    """Return the bytes that one row's values count for against max_text_byte_size."""
    names = list_text_columns(model)
    return sum(len(to_json(values[name])) for name in names if values.get(name) is not None)


async def _fetch_usage(
    unit_of_work: UnitOfWork, model: type[Base], limit: RowLimit, group_id: UUID
) -> Usage:
    columns = model.__table__.c
    is_live: ColumnElement[bool] = true()
    is_recent_tombstone = ~is_live
    if "deleted_at" in columns:
        is_live = columns.deleted_at.is_(None)
        is_recent_tombstone = columns.deleted_at > get_current_time() - DELETION_WINDOW
    byte_size: ColumnElement[int] = literal(0)
    for name in list_text_columns(model) if limit.max_text_byte_size else []:
        byte_size += func.coalesce(func.octet_length(cast(func.to_json(columns[name]), Text)), 0)

    query = select(
        func.count().filter(is_live),
        func.count().filter(is_recent_tombstone),
        func.coalesce(func.sum(byte_size).filter(is_live), 0),
    ).select_from(model)
    if model is StorySlide:
        query = query.join(Story).where(Story.group_id == group_id)
    else:
        query = query.where(columns.group_id == group_id)
    return Usage(*(await unit_of_work.session.execute(query)).one())
