from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import Instant


class StoryReactionWrite(ApiModel):
    story_id: UUID
    created_at: Instant | None = Field(None, description="Defaults to the time of the request.")


class StoryReactionRead(ApiModel):
    id: UUID
    story_id: UUID
    user_id: UUID
    created_at: datetime
