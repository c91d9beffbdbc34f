"""The sources of activity items. Each list function reads one table for one member."""

from collections.abc import Awaitable, Callable, Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, literal, or_, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from app.models.call import Call
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES, ActivityEntry, ActivityKind
from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from app.models.exchange.story_view import StoryView
from app.models.media.media_item import MediaItem
from app.models.notification import Notification
from app.schemas.exchange.activity import ActivityItemRead
from app.services.accounts.access_service import Member
from app.services.limits.row_limit_service import add_row
from app.services.media.signed_url_service import build_optional_item_read
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

SelectT = TypeVar("SelectT", bound=Select[Any])


@dataclass(frozen=True)
class ActivityFilter:
    """Selects the newest limit items that pass each of the other fields."""

    limit: int
    # The (occurred_at, id) of the previous page's last item.
    before: tuple[datetime, UUID] | None = None
    since: datetime | None = None
    ids: Collection[UUID] | None = None

    def apply(self, query: SelectT, time_column: InstrumentedAttribute[datetime]) -> SelectT:
        id_column = time_column.class_.id
        if self.before is not None:
            query = query.where(tuple_(time_column, id_column) < tuple_(*map(literal, self.before)))
        if self.since is not None:
            query = query.where(time_column >= self.since)
        if self.ids is not None:
            query = query.where(id_column.in_(self.ids))
        return query.order_by(time_column.desc(), id_column.desc()).limit(self.limit)


ActivitySource = Callable[[UnitOfWork, Member, ActivityFilter], Awaitable[list[ActivityItemRead]]]


async def list_reply_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    """Every member sees a reply, but only its sender and recipients get its recording."""
    can_read_recording = or_(
        Reply.recipient_id.is_(None),
        Reply.recipient_id == member.user.id,
        Reply.sender_id == member.user.id,
    )
    query = (
        select_resources(Reply, member.group.id)
        .where(Reply.sender_id == member.group.senior_user_id, ~Reply.is_superseded)
        .add_columns(Note.text, MediaItem)
        .outerjoin(Note, (Note.id == Reply.note_id) & Note.deleted_at.is_(None))
        .outerjoin(MediaItem, (MediaItem.id == Reply.recording_id) & can_read_recording)
    )
    rows = await unit_of_work.session.execute(item_filter.apply(query, Reply.created_at))
    return [
        ActivityItemRead(
            id=reply.id,
            kind=ActivityKind(reply.kind),
            occurred_at=reply.created_at,
            member_id=reply.recipient_id,
            story_id=reply.story_id,
            note_id=reply.note_id,
            note_text=note_text,
            recording=build_optional_item_read(unit_of_work.settings, recording),
            count=reply.request_count,
        )
        for reply, note_text, recording in rows
    ]


async def list_story_view_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    query = select_resources(StoryView, member.group.id)
    return [
        ActivityItemRead(
            id=view.id,
            kind=ActivityKind.STORY_VIEW,
            occurred_at=view.seen_at,
            story_id=view.story_id,
            count=view.play_count,
            is_completed=view.is_completed,
            has_reaction=view.has_reaction,
        )
        for view in await unit_of_work.session.scalars(item_filter.apply(query, StoryView.seen_at))
    ]


async def list_call_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    senior_id = member.group.senior_user_id
    if senior_id is None:
        return []
    query = select_resources(Call, member.group.id).where(
        or_(Call.caller_id == senior_id, Call.callee_id == senior_id), Call.ended_at.is_not(None)
    )
    return [
        ActivityItemRead(
            id=call.id,
            kind=ActivityKind.CALL,
            occurred_at=call.started_at,
            member_id=call.get_peer_id(senior_id),
            story_id=call.story_id,
            call=call,
        )
        for call in await unit_of_work.session.scalars(item_filter.apply(query, Call.started_at))
    ]


async def record_activity(
    unit_of_work: UnitOfWork,
    group_id: UUID,
    kind: ActivityKind,
    member_id: UUID | None,
    details: dict[str, Any],
) -> None:
    """Store an item for list_entry_items. Every member sees it."""
    entry = ActivityEntry(group_id=group_id, kind=kind, member_id=member_id, details=details)
    await add_row(unit_of_work, entry)
    unit_of_work.emit_resource_changed(group_id, *ACTIVITY_RESOURCE_NAMES)


async def list_entry_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    query = select_resources(ActivityEntry, member.group.id)
    entries = await unit_of_work.session.scalars(
        item_filter.apply(query, ActivityEntry.occurred_at)
    )
    return list(map(ActivityItemRead.model_validate, entries))


async def list_notification_items(
    unit_of_work: UnitOfWork, member: Member, item_filter: ActivityFilter
) -> list[ActivityItemRead]:
    query = select_resources(Notification, member.group.id).filter_by(
        user_id=member.user.id, is_in_activity=True
    )
    notifications = await unit_of_work.session.scalars(
        item_filter.apply(query, Notification.created_at)
    )
    return [
        ActivityItemRead(
            id=notification.id,
            kind=ActivityKind.NOTIFICATION,
            occurred_at=notification.created_at,
            story_id=notification.story_id,
            notification=notification,
        )
        for notification in notifications
    ]
