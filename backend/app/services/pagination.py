"""Keyset pagination on a sequence_number column."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from app.schemas.page import PageRequest
from app.unit_of_work import UnitOfWork

RowT = TypeVar("RowT")


async def fetch_page(
    unit_of_work: UnitOfWork,
    query: Select[RowT],
    sequence_column: InstrumentedAttribute[int],
    page: PageRequest,
    *,
    is_descending: bool = False,
) -> tuple[Sequence[RowT], str | None]:
    """Return the rows that follow page.cursor, and the next cursor unless they are the last."""
    if page.cursor is not None:
        cursor = int(page.cursor)
        query = query.where(sequence_column < cursor if is_descending else sequence_column > cursor)
    query = query.order_by(sequence_column.desc() if is_descending else sequence_column)
    rows = (await unit_of_work.session.scalars(query.limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    page_rows = rows[: page.limit]
    return page_rows, str(getattr(page_rows[-1], sequence_column.key))
