from typing import Annotated

from pydantic import Field

from app.schemas.base import ApiModel

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 1000


class PageRequest(ApiModel):
    """The query parameters of a paged list. cursor is the previous page's nextCursor."""

    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,18}$")] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
