from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CleanText, NonNegativeInteger


class NoticeCardFields(ApiModel):
    label: Annotated[str, Field(max_length=40), CleanText]
    value: Annotated[str, Field(max_length=120), CleanText]
    order: NonNegativeInteger


class NoticeCardWrite(EditableWrite, NoticeCardFields):
    pass


class NoticeCardRead(EditableRead, NoticeCardFields):
    group_id: UUID


class NoticeCardList(ApiModel):
    items: list[NoticeCardRead]
