from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CleanText, Instant, NonNegativeInteger


class NoticeCardWrite(ApiModel):
    label: Annotated[str, Field(max_length=40), CleanText]
    value: Annotated[str, Field(max_length=120), CleanText]
    order: NonNegativeInteger
    updated_at: Instant


class NoticeCardRead(NoticeCardWrite):
    id: UUID
    group_id: UUID


class NoticeCardList(ApiModel):
    items: list[NoticeCardRead]
