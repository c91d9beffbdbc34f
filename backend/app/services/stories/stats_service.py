from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, Label, func, literal, select

from app.clock import get_current_time
from app.models.group import Group
from app.models.stories.play_log import PlayLog
from app.models.stories.story import Story
from app.schemas.stories.stats import DailyPlayCountRead, StatsRead, TopStoryRead
from app.services.accounts.access_service import Member
from app.services.stories.story_read_service import list_summaries
from app.unit_of_work import UnitOfWork

STATS_DAY_COUNT = 30
TOP_STORY_COUNT = 5


async def get_stats(unit_of_work: UnitOfWork, member: Member) -> StatsRead:
    time_zone = ZoneInfo(member.group.time_zone)
    today = get_current_time().astimezone(time_zone).date()
    dates = [today - timedelta(days=offset) for offset in reversed(range(STATS_DAY_COUNT))]
    # Computed here because PostgreSQL's time zone data can be older than the tzdata package's.
    day_starts = [datetime.combine(date, time.min, time_zone) for date in dates]

    counts = await _count_plays_per_day(unit_of_work, member.group, day_starts)
    return StatsRead(
        daily_play_counts=[
            DailyPlayCountRead(date=date, play_count=play_count, senior_play_count=senior_count)
            for date, (play_count, senior_count) in zip(dates, counts, strict=True)
        ],
        top_stories=await _list_top_stories(unit_of_work, member, since=day_starts[0]),
    )


def _build_count_columns(group: Group) -> tuple[Label[int], Label[int]]:
    # A deleted member's plays have no device_user_id, and a group can have no senior.
    senior_count = func.count(PlayLog.device_user_id).filter(
        PlayLog.device_user_id == group.senior_user_id
    )
    return func.count().label("play_count"), senior_count.label("senior_play_count")


async def _count_plays_per_day(
    unit_of_work: UnitOfWork, group: Group, day_starts: list[datetime]
) -> list[tuple[int, int]]:
    """Return (play_count, senior_play_count) for each of day_starts."""
    # width_bucket returns the 1-based index of the last threshold that is not after started_at.
    thresholds = literal(day_starts, ARRAY(DateTime(timezone=True)))
    day_number_column = func.width_bucket(PlayLog.started_at, thresholds).label("day_number")
    rows = await unit_of_work.session.execute(
        select(day_number_column, *_build_count_columns(group))
        .where(PlayLog.group_id == group.id, PlayLog.started_at >= day_starts[0])
        .group_by("day_number")
    )
    counts = [(0, 0)] * len(day_starts)
    for row in rows:
        counts[row.day_number - 1] = row.play_count, row.senior_play_count
    return counts


async def _list_top_stories(
    unit_of_work: UnitOfWork, member: Member, since: datetime
) -> list[TopStoryRead]:
    deleted_story_ids = select(Story.id).where(
        Story.group_id == member.group.id, Story.deleted_at.is_not(None)
    )
    rows = await unit_of_work.session.execute(
        select(PlayLog.story_id, *_build_count_columns(member.group))
        .where(
            PlayLog.group_id == member.group.id,
            PlayLog.started_at >= since,
            # A join would get a plan for the average group, which is slow for a large one.
            PlayLog.story_id.not_in(deleted_story_ids),
        )
        .group_by(PlayLog.story_id)
        .order_by(func.count().desc(), PlayLog.story_id)
        .limit(TOP_STORY_COUNT)
    )
    counts_by_story_id = {row.story_id: row for row in rows}
    summaries = await list_summaries(unit_of_work, member, Story.id.in_(counts_by_story_id))
    top_stories = [
        TopStoryRead(
            story_id=summary.id,
            title=summary.title,
            author_name=summary.author_name,
            play_count=counts_by_story_id[summary.id].play_count,
            senior_play_count=counts_by_story_id[summary.id].senior_play_count,
            cover=summary.cover,
        )
        for summary in summaries
    ]
    return sorted(top_stories, key=lambda top_story: top_story.play_count, reverse=True)
