"""The transitions that a device requests: ring, answer, end and synchronize."""

from uuid import UUID

from sqlalchemy import select

from app.clock import get_current_time
from app.errors import ConflictError, UnprocessableError
from app.models.call import MAX_HEARTBEAT_GAP, Call, CallEndReason, CallState
from app.models.stories.story import Story
from app.schemas.call import CallRead, CallSnapshot, EndRequest, RingRequest, SyncRequest
from app.services.accounts.access_service import Member, require_active_plan
from app.services.accounts.group_service import get_member
from app.services.calls.call_expiry_service import close_call, lock_open_calls
from app.services.calls.relay_service import load_guided_state, save_room
from app.services.calls.turn_service import build_ice_servers
from app.services.limits.row_limit_service import add_row
from app.services.rate_limit_service import RateLimit
from app.services.resource_service import get_resource
from app.unit_of_work import UnitOfWork, get_user_room

RING_LIMIT = RateLimit("call_ring", "120/hour")
MICROPHONE_END_REASONS = {
    "denied": CallEndReason.CALLEE_MICROPHONE_DENIED,
    "unavailable": CallEndReason.CALLEE_MICROPHONE_UNAVAILABLE,
}


async def start_call(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, request: RingRequest
) -> CallSnapshot:
    require_active_plan(member.group)
    await RING_LIMIT.count_attempt(unit_of_work, member.user.id)
    open_calls = await lock_open_calls(unit_of_work, member.group.id)
    await _validate_ring(unit_of_work, member, request)

    # An overdue call stays open during an outage, but must not block a new call.
    for user_id in (member.user.id, request.callee_id):
        open_call = _find_user_call(open_calls, user_id)
        if open_call and open_call.overdue_at <= get_current_time():
            reason = CallEndReason.CONNECTION_LOST
            await close_call(unit_of_work, open_call, reason, open_call.overdue_at)
            open_calls.remove(open_call)

    if own_call := _find_user_call(open_calls, member.user.id):
        # Two members are calling each other, so the later ring answers the earlier one.
        if _is_ringing_for(own_call, member) and own_call.caller_id == request.callee_id:
            return await _accept_call(unit_of_work, member, socket_id, own_call)
        if not own_call.has_session(member.session_id):
            raise ConflictError("already_in_call", f"user is already in call {own_call.id}")
        await close_call(unit_of_work, own_call, CallEndReason.CONNECTION_LOST)
        open_calls.remove(own_call)

    call = await _insert_call(unit_of_work, member, socket_id, request)
    if _find_user_call(open_calls, call.callee_id):
        await close_call(unit_of_work, call, CallEndReason.BUSY)
    else:
        unit_of_work.emit_to_user(call.callee_id, "call:ring", CallRead.model_validate(call))
    return await _build_snapshot(unit_of_work, member, call)


async def answer_call(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, call_id: UUID
) -> CallSnapshot:
    call = await _lock_own_call(unit_of_work, member)
    if call and (call.id != call_id or not _is_ringing_for(call, member)):
        call = None
    if call and not member.group.has_active_plan:
        await close_call(unit_of_work, call, CallEndReason.PLAN_EXPIRED)
        await unit_of_work.commit()
    require_active_plan(member.group)
    if call is None:
        raise ConflictError("call_not_ringing", f"call {call_id} is not ringing for this user")
    return await _accept_call(unit_of_work, member, socket_id, call)


async def end_call(unit_of_work: UnitOfWork, member: Member, request: EndRequest) -> None:
    """Decline, cancel or hang up. It does nothing when this device is not in the call."""
    call = await _lock_own_call(unit_of_work, member)
    if call is None or call.id != request.call_id:
        return
    is_ringing = _is_ringing_for(call, member)
    if is_ringing or call.has_session(member.session_id):
        await close_call(unit_of_work, call, _select_end_reason(request, is_ringing))


async def sync_call(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, request: SyncRequest
) -> CallSnapshot:
    """Record a heartbeat for call_id and return its state. For None, return any incoming call."""
    call_id = request.call_id
    call = await _lock_own_call(unit_of_work, member)
    if call and _is_ringing_for(call, member) and call_id in (None, call.id):
        call.callee_seen_at = get_current_time()
        return await _build_snapshot(unit_of_work, member, call)
    if call and call.has_session(member.session_id):
        if call.id == call_id:
            _extend_peer_heartbeat(member, call, request.is_media_connected)
            await _record_heartbeat(unit_of_work, member, socket_id, call)
            return await _build_snapshot(unit_of_work, member, call)
        # The app was restarted, or it hung up while offline.
        await close_call(unit_of_work, call, CallEndReason.CONNECTION_LOST)

    ended_call = await unit_of_work.session.scalar(
        select(Call).where(
            Call.id == call_id, Call.group_id == member.group.id, Call.ended_at.is_not(None)
        )
    )
    if ended_call and ended_call.has_user(member.user.id):
        return await _build_snapshot(unit_of_work, member, ended_call)
    return CallSnapshot()


def _select_end_reason(request: EndRequest, is_ringing: bool) -> CallEndReason:
    if request.is_connection_lost:
        return CallEndReason.CONNECTION_LOST
    if not is_ringing:
        return CallEndReason.HUNG_UP
    if request.microphone_error:
        return MICROPHONE_END_REASONS[request.microphone_error]
    return CallEndReason.DECLINED


def _extend_peer_heartbeat(member: Member, call: Call, is_media_connected: bool) -> None:
    """Renew both heartbeats while media is connected, or when member returns after an outage."""
    now = get_current_time()
    seen_at = call.caller_seen_at if call.caller_id == member.user.id else call.callee_seen_at
    had_outage = seen_at is not None and now - seen_at > MAX_HEARTBEAT_GAP
    if call.state is CallState.ACTIVE and (is_media_connected or had_outage):
        call.caller_seen_at = call.callee_seen_at = now


def _find_user_call(calls: list[Call], user_id: UUID) -> Call | None:
    return next((call for call in calls if call.has_user(user_id)), None)


def _is_ringing_for(call: Call, member: Member) -> bool:
    return call.state is CallState.RINGING and call.callee_id == member.user.id


async def _lock_own_call(unit_of_work: UnitOfWork, member: Member) -> Call | None:
    return _find_user_call(await lock_open_calls(unit_of_work, member.group.id), member.user.id)


async def _validate_ring(unit_of_work: UnitOfWork, member: Member, request: RingRequest) -> None:
    if request.callee_id == member.user.id:
        raise UnprocessableError("validation_failed", "calleeId must differ from the caller's id")
    await get_member(unit_of_work, member.group.id, request.callee_id)
    if request.story_id:
        await get_resource(unit_of_work, Story, member.group.id, request.story_id)
    if await unit_of_work.session.get(Call, request.call_id):
        raise UnprocessableError("validation_failed", f"callId {request.call_id} is already used")


async def _insert_call(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, request: RingRequest
) -> Call:
    now = get_current_time()
    call = Call(
        id=request.call_id,
        group_id=member.group.id,
        caller_id=member.user.id,
        callee_id=request.callee_id,
        kind=request.kind,
        story_id=request.story_id,
        started_at=now,
        caller_session_id=member.session_id,
        caller_socket_id=socket_id,
        caller_seen_at=now,
    )
    await add_row(unit_of_work, call)
    return call


async def _accept_call(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, call: Call
) -> CallSnapshot:
    call.answered_at = get_current_time()
    call.callee_session_id = member.session_id
    await _record_heartbeat(unit_of_work, member, socket_id, call)
    # The callee's other devices stop ringing on the same event.
    rooms = [call.caller_socket_id, get_user_room(call.callee_id)]
    unit_of_work.emit_to_room(rooms, "call:answer", CallRead.model_validate(call))
    return await _build_snapshot(unit_of_work, member, call)


async def _record_heartbeat(
    unit_of_work: UnitOfWork, member: Member, socket_id: str, call: Call
) -> None:
    if call.caller_id == member.user.id:
        call.caller_socket_id, call.caller_seen_at = socket_id, get_current_time()
    else:
        call.callee_socket_id, call.callee_seen_at = socket_id, get_current_time()
    if call.state is CallState.ACTIVE:
        await save_room(unit_of_work, call)


async def _build_snapshot(unit_of_work: UnitOfWork, member: Member, call: Call) -> CallSnapshot:
    if call.ended_at:
        return CallSnapshot(call=CallRead.model_validate(call))
    return CallSnapshot(
        call=CallRead.model_validate(call),
        ice_servers=build_ice_servers(unit_of_work.settings, member.user.id),
        guided_state=await load_guided_state(unit_of_work, call.id),
    )
