"""Reads the history and the summary of today, in a constant number of queries."""

from collections.abc import Iterable
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from app.clock import get_current_time
from app.models.exchange.activity_entry import ActivityKind
from app.models.exchange.follow_up import FollowUp
from app.models.exchange.reply import Reply
from app.models.group import Group
from app.models.routines.routine_completion import RoutineCompletion
from app.models.senior_device import DeviceHealth, SeniorDevice
from app.models.stories.play_log import PlayLog, PlayTrigger
from app.schemas.exchange.activity import (
    ActivityItemRead,
    ActivityList,
    ActivityPageRequest,
    TodayRead,
)
from app.services.accounts.access_service import Member
from app.services.care.senior_device_service import has_current_report, select_device
from app.services.exchange.activity_sources import (
    ActivityFilter,
    ActivitySource,
    list_call_items,
    list_entry_items,
    list_notification_items,
    list_reply_items,
    list_story_view_items,
)
from app.services.exchange.follow_up_service import (
    CALL_BACK_KINDS,
    MAX_OPEN_ITEM_COUNT,
    list_follow_ups,
)
from app.services.routines.activity_sources import list_completion_items, list_miss_items
from app.unit_of_work import UnitOfWork

FOLLOW_UP_SOURCES = (list_reply_items, list_call_items)
ROUTINE_SOURCES = (list_completion_items, list_miss_items)
TODAY_SOURCES = (*FOLLOW_UP_SOURCES, *ROUTINE_SOURCES, list_story_view_items, list_entry_items)
HISTORY_SOURCES = (*TODAY_SOURCES, list_notification_items)

MAX_TODAY_ITEM_COUNT = 50
# A cursor is unsigned, so it counts from the earliest time that Python can represent.
CURSOR_EPOCH = datetime.min.replace(tzinfo=UTC)


async def list_activity(
    unit_of_work: UnitOfWork, member: Member, page: ActivityPageRequest
) -> ActivityList:
    before = _decode_cursor(page.cursor) if page.cursor else None
    follow_ups = await list_follow_ups(unit_of_work, member)
    item_filter = ActivityFilter(page.limit + 1, before)
    items = await _list_items(unit_of_work, member, HISTORY_SOURCES, item_filter, follow_ups)
    next_cursor = _encode_cursor(items[page.limit - 1]) if len(items) > page.limit else None
    return ActivityList(items=items[: page.limit], next_cursor=next_cursor)


async def get_today(unit_of_work: UnitOfWork, member: Member) -> TodayRead:
    time_zone = ZoneInfo(member.group.time_zone)
    today = get_current_time().astimezone(time_zone).date()
    follow_ups = await list_follow_ups(unit_of_work, member)
    open_filter = ActivityFilter(MAX_OPEN_ITEM_COUNT, ids=_select_shown_ids(follow_ups))
    open_items = await _list_items(unit_of_work, member, FOLLOW_UP_SOURCES, open_filter, follow_ups)
    today_filter = ActivityFilter(
        MAX_TODAY_ITEM_COUNT, since=datetime.combine(today, time.min, time_zone)
    )
    device_health = await _fetch_device_health(unit_of_work, member.group)
    has_device_alert = device_health not in (None, DeviceHealth.NORMAL)
    return TodayRead(
        last_touch_at=await _fetch_last_touch_time(unit_of_work, member.group),
        device_health=device_health,
        open_items=open_items,
        items=await _list_items(unit_of_work, member, TODAY_SOURCES, today_filter, follow_ups),
        attention_count=len(open_items) + has_device_alert,
    )


async def _list_items(
    unit_of_work: UnitOfWork,
    member: Member,
    sources: Iterable[ActivitySource],
    item_filter: ActivityFilter,
    follow_ups: list[FollowUp],
) -> list[ActivityItemRead]:
    open_ids = {follow_up.item_id for follow_up in follow_ups}
    items = []
    for list_source_items in sources:
        items += await list_source_items(unit_of_work, member, item_filter)
    for item in items:
        item.is_open = item.id in open_ids
    items.sort(key=lambda item: (item.occurred_at, item.id), reverse=True)
    return items[: item_filter.limit]


def _select_shown_ids(follow_ups: list[FollowUp]) -> list[UUID]:
    """Return the item ids of follow_ups, with only the newest of each of CALL_BACK_KINDS."""
    shown_ids = []
    shown_kinds: set[ActivityKind] = set()
    for follow_up in follow_ups:
        if follow_up.kind not in CALL_BACK_KINDS or follow_up.kind not in shown_kinds:
            shown_ids.append(follow_up.item_id)
            shown_kinds.add(follow_up.kind)
    return shown_ids


async def _fetch_device_health(unit_of_work: UnitOfWork, group: Group) -> DeviceHealth | None:
    if not await has_current_report(unit_of_work, group):
        return None
    return await unit_of_work.session.scalar(
        select_device(group).with_only_columns(SeniorDevice.health)
    )


async def _fetch_last_touch_time(unit_of_work: UnitOfWork, group: Group) -> datetime | None:
    """Return the time of the senior's latest reported touch, reply, play or routine completion.

    Neither a 1.1.0 device nor a spoken answer reports a touch.
    """
    if group.senior_user_id is None:
        return None
    reported_time = select_device(group).with_only_columns(SeniorDevice.last_touch_at)
    reply_time = select(func.max(Reply.created_at)).filter_by(
        group_id=group.id, sender_id=group.senior_user_id
    )
    play_time = select(func.max(PlayLog.started_at)).where(
        PlayLog.group_id == group.id,
        PlayLog.device_user_id == group.senior_user_id,
        PlayLog.trigger != PlayTrigger.GUIDED,
    )
    completion_time = select(func.max(RoutineCompletion.completed_at)).filter_by(
        group_id=group.id, member_id=group.senior_user_id
    )
    queries = (reported_time, reply_time, play_time, completion_time)
    subqueries = (query.scalar_subquery() for query in queries)
    last_touch_time: datetime | None = await unit_of_work.session.scalar(
        select(func.greatest(*subqueries))
    )
    return last_touch_time


def _encode_cursor(item: ActivityItemRead) -> str:
    return f"{(item.occurred_at - CURSOR_EPOCH) // timedelta(microseconds=1)}-{item.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microsecond_count, item_id = cursor.split("-")
    return CURSOR_EPOCH + timedelta(microseconds=int(microsecond_count)), UUID(item_id)
