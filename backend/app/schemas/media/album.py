from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.media.album import AlbumSource
from app.schemas.base import ApiModel
from app.schemas.editable import EditableRead, EditableWrite
from app.schemas.fields import CleanText
from app.schemas.media.media_item import MediaItemRead


class AlbumWrite(EditableWrite):
    title: Annotated[str, Field(min_length=1, max_length=80), CleanText]
    source: AlbumSource
    external_ref: Annotated[str, Field(max_length=1000), CleanText] | None = None


class AlbumRead(EditableRead):
    title: str
    source: AlbumSource
    external_ref: str | None
    creator_id: UUID | None
    item_count: int
    cover: MediaItemRead | None


class AlbumList(ApiModel):
    items: list[AlbumRead]
