"""The types of a model's row_limit attribute. docs/operations.md lists the values."""

from dataclasses import dataclass

MEGABYTE = 1_000_000


@dataclass
class RowLimit:
    """Refuses a group's new row past max_row_count rows, or past max_text_byte_size of text.

    The text is that of the live rows' Text and JSONB columns, as JSON, so it also bounds the
    response that lists them. None suits a model whose columns all have a small, fixed size.
    """

    max_row_count: int
    max_text_byte_size: int | None = 8 * MEGABYTE


@dataclass
class HistoryLimit:
    """Accepts every insert, and deletes the rows past max_row_count, lowest order_column first."""

    max_row_count: int
    order_column: str
