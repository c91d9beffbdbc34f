"""The fields that every editable resource has. docs/server.md describes the write contract."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import Instant, NonNegativeInteger

BASE_VERSION_DESCRIPTION = "The version that the client last saw, or 0 for a row that it creates."


class EditableWrite(ApiModel):
    """An omitted optional field keeps its stored value. Its default applies only to a new row."""

    updated_at: Instant
    base_version: NonNegativeInteger | None = Field(None, description=BASE_VERSION_DESCRIPTION)


class EditableRead(ApiModel):
    id: UUID
    version: int
    updated_at: datetime
