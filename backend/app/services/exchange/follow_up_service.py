"""Opens and closes the activity items that a family member has yet to act on."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from app.models.call import Call, CallState
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES, ActivityKind
from app.models.exchange.follow_up import FollowUp
from app.models.group import Group
from app.services.accounts.access_service import Member
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork

# An answered call closes every earlier follow-up of these kinds.
CALL_BACK_KINDS = (ActivityKind.CALL_REQUEST, ActivityKind.CALL)
MAX_OPEN_ITEM_COUNT = 100


async def list_follow_ups(unit_of_work: UnitOfWork, member: Member) -> list[FollowUp]:
    """List the member's newest follow-ups, newest first."""
    query = (
        select_resources(FollowUp, member.group.id)
        .filter_by(user_id=member.user.id)
        .order_by(FollowUp.occurred_at.desc())
        .limit(MAX_OPEN_ITEM_COUNT)
    )
    return list(await unit_of_work.session.scalars(query))


async def close_follow_up(unit_of_work: UnitOfWork, member: Member, item_id: UUID) -> None:
    group_id, user_id = member.group.id, member.user.id
    follow_up = await unit_of_work.session.scalar(
        select(FollowUp).filter_by(group_id=group_id, user_id=user_id, item_id=item_id)
    )
    if follow_up is None:
        return
    condition = FollowUp.item_id == item_id
    if follow_up.kind in CALL_BACK_KINDS:
        condition = _build_call_back_condition(follow_up.occurred_at)
    await _delete_follow_ups(unit_of_work, group_id, user_id, condition)


async def record_ended_call(unit_of_work: UnitOfWork, call: Call, ended_at: datetime) -> None:
    """A missed call from the senior opens a follow-up. An answered call closes earlier ones."""
    senior_id = (await unit_of_work.session.get_one(Group, call.group_id)).senior_user_id
    if senior_id is None or not call.has_user(senior_id):
        return
    unit_of_work.emit_resource_changed(call.group_id, *ACTIVITY_RESOURCE_NAMES)
    relative_id = call.get_peer_id(senior_id)
    if call.answered_at is not None:
        condition = _build_call_back_condition(ended_at)
        await _delete_follow_ups(unit_of_work, call.group_id, relative_id, condition)
    elif call.state is CallState.MISSED and call.caller_id == senior_id:
        follow_up = FollowUp(
            group_id=call.group_id,
            user_id=relative_id,
            item_id=call.id,
            kind=ActivityKind.CALL,
            occurred_at=call.started_at,
        )
        await add_row(unit_of_work, follow_up)


def _build_call_back_condition(until: datetime) -> ColumnElement[bool]:
    return FollowUp.kind.in_(CALL_BACK_KINDS) & (FollowUp.occurred_at <= until)


async def _delete_follow_ups(
    unit_of_work: UnitOfWork, group_id: UUID, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    await unit_of_work.session.execute(
        delete(FollowUp).filter_by(group_id=group_id, user_id=user_id).where(condition)
    )
    unit_of_work.emit_resource_changed(group_id, *ACTIVITY_RESOURCE_NAMES)
