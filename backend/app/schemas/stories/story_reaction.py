from datetime import datetime
from uuid import UUID

from app.schemas.base import ApiModel


class StoryReactionWrite(ApiModel):
    story_id: UUID


class StoryReactionRead(ApiModel):
    id: UUID
    story_id: UUID
    user_id: UUID
    created_at: datetime
