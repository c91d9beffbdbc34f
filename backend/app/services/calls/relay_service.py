"""Relays events between the two sockets of an active call, with no PostgreSQL query.

A call's room is a Redis hash. Every heartbeat rewrites it from the Call row, so it survives a
restart of Redis.
"""

from typing import cast
from uuid import UUID

from app.errors import ForbiddenError, NotFoundError
from app.models.call import HEARTBEAT_TIMEOUT, Call, CallKind, get_room_name
from app.schemas.call import GuidedState, SignalRequest
from app.unit_of_work import UnitOfWork

# Handlers run concurrently, so the comparison and the write must be atomic. Returns 1 when stored.
STORE_NEWER_STATE_SCRIPT = """
local stored_number = tonumber(redis.call('HGET', KEYS[1], 'sequence_number') or -1)
if redis.call('EXISTS', KEYS[1]) == 0 or tonumber(ARGV[1]) <= stored_number then
    return 0
end
redis.call('HSET', KEYS[1], 'sequence_number', ARGV[1], 'guided_state', ARGV[2])
return 1
"""


async def save_room(unit_of_work: UnitOfWork, call: Call) -> None:
    key = _build_key(unit_of_work, call.id)
    fields = {"caller": call.caller_socket_id, "callee": call.callee_socket_id, "kind": call.kind}
    pipeline = unit_of_work.redis.pipeline()
    pipeline.hset(key, mapping={name: str(value) for name, value in fields.items()})
    pipeline.expire(key, HEARTBEAT_TIMEOUT)
    await pipeline.execute()


async def delete_room(unit_of_work: UnitOfWork, call_id: UUID) -> None:
    await unit_of_work.redis.delete(_build_key(unit_of_work, call_id))


async def load_guided_state(unit_of_work: UnitOfWork, call_id: UUID) -> GuidedState | None:
    state_json = await unit_of_work.redis.hget(_build_key(unit_of_work, call_id), "guided_state")
    return GuidedState.model_validate_json(state_json) if state_json else None


async def relay_signal(unit_of_work: UnitOfWork, socket_id: str, request: SignalRequest) -> None:
    room = await _load_room(unit_of_work, socket_id, request.call_id)
    peer_socket_id = room["callee"] if socket_id == room["caller"] else room["caller"]
    unit_of_work.emit_to_room(peer_socket_id, "call:signal", request)


async def relay_guided_state(unit_of_work: UnitOfWork, socket_id: str, state: GuidedState) -> None:
    room = await _load_room(unit_of_work, socket_id, state.call_id)
    if room["kind"] != CallKind.GUIDED or socket_id != room["caller"]:
        raise ForbiddenError("host_required", f"the socket is not the host of {state.call_id}")
    store_newer_state = unit_of_work.redis.register_script(STORE_NEWER_STATE_SCRIPT)
    key = _build_key(unit_of_work, state.call_id)
    if await store_newer_state(keys=[key], args=[state.sequence_number, state.model_dump_json()]):
        unit_of_work.emit_to_room(room["callee"], "guided:state", state)


async def _load_room(unit_of_work: UnitOfWork, socket_id: str, call_id: UUID) -> dict[str, str]:
    # The client is created with decode_responses, which its type annotations cannot express.
    room = cast(dict[str, str], await unit_of_work.redis.hgetall(_build_key(unit_of_work, call_id)))
    if socket_id not in (room.get("caller"), room.get("callee")):
        raise NotFoundError("call", call_id)
    return room


def _build_key(unit_of_work: UnitOfWork, call_id: UUID) -> str:
    return unit_of_work.settings.build_redis_key(get_room_name(call_id))
