import datetime
from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.media.media_item import MediaItemRead


class DailyPlayCountRead(ApiModel):
    date: datetime.date
    play_count: int
    senior_play_count: int


class TopStoryRead(ApiModel):
    story_id: UUID
    title: str
    author_name: str
    play_count: int
    senior_play_count: int
    cover: MediaItemRead | None


class StatsRead(ApiModel):
    """dailyPlayCounts ends with today, in the group's time zone.

    Each playCount includes its seniorPlayCount.
    """

    daily_play_counts: list[DailyPlayCountRead]
    top_stories: list[TopStoryRead]
