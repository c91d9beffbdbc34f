from uuid import UUID

from pydantic import Field

from app.models.stories.play_log import PlayTrigger
from app.schemas.base import ApiModel
from app.schemas.fields import Instant, NonNegativeInteger


class PlayLogWrite(ApiModel):
    story_id: UUID
    started_at: Instant
    seconds_watched: NonNegativeInteger
    trigger: PlayTrigger
    is_completed: bool = Field(False, description="Whether the last slide was reached.")


class PlayLogRead(PlayLogWrite):
    id: UUID
    device_user_id: UUID | None
