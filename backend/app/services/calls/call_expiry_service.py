"""Closes calls. Every reader first closes the overdue ones, so no timer has to fire on time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from app.clock import get_current_time
from app.database import acquire_lock
from app.models.call import Call, CallEndReason, CallState
from app.models.user import User
from app.schemas.call import CallRead
from app.services.calls.missed_call_service import send_missed_call_email
from app.services.calls.relay_service import delete_room
from app.services.exchange.follow_up_service import record_ended_call
from app.unit_of_work import UnitOfWork, get_user_room


async def close_call(
    unit_of_work: UnitOfWork, call: Call, reason: CallEndReason, ended_at: datetime | None = None
) -> None:
    call.ended_at = ended_at or get_current_time()
    call.end_reason = reason
    await delete_room(unit_of_work, call.id)
    rooms = [get_user_room(call.caller_id), get_user_room(call.callee_id)]
    unit_of_work.emit_to_room(rooms, "call:end", CallRead.model_validate(call))
    unit_of_work.emit_resource_changed(call.group_id, "calls")
    await record_ended_call(unit_of_work, call, call.ended_at)
    was_app_open = call.callee_seen_at is not None or reason is CallEndReason.BUSY
    if call.state is CallState.MISSED and not was_app_open:
        await send_missed_call_email(unit_of_work, call)


async def lock_open_calls(unit_of_work: UnitOfWork, group_id: UUID) -> list[Call]:
    """Lock the group's calls until the commit, close the overdue ones and return the others."""
    session = unit_of_work.session
    await acquire_lock(session, f"calls:{group_id}")
    query = select(Call).where(Call.group_id == group_id, Call.ended_at.is_(None))
    calls = (await session.scalars(query)).all()
    if not calls:
        return []
    member_ids = set(await session.scalars(select(User.id).where(User.group_id == group_id)))
    for call in calls:
        if call.expires_at <= get_current_time():
            reason = CallEndReason.CONNECTION_LOST if call.answered_at else CallEndReason.NO_ANSWER
            await close_call(unit_of_work, call, reason, call.overdue_at)
        elif not {call.caller_id, call.callee_id} <= member_ids:
            await close_call(unit_of_work, call, CallEndReason.HUNG_UP)
    return [call for call in calls if call.ended_at is None]


async def close_overdue_calls(unit_of_work: UnitOfWork) -> None:
    query = select(Call.group_id).where(Call.ended_at.is_(None)).distinct()
    for group_id in (await unit_of_work.session.scalars(query)).all():
        await lock_open_calls(unit_of_work, group_id)
        await unit_of_work.commit()
