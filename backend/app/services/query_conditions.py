from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ARRAY, ColumnElement, any_, literal
from sqlalchemy.orm import InstrumentedAttribute

ValueT = TypeVar("ValueT")


def build_any_condition(
    column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]
) -> ColumnElement[bool]:
    """Like column.in_(values), as one array, because asyncpg allows only 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))
