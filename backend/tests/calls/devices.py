from dataclasses import dataclass
from uuid import uuid4

from app.clock import get_current_time
from app.models.call import Call, CallEndReason, CallKind
from tests.support.factories import Account
from tests.support.live_server import RecordingSocket

OFFER = {"type": "offer", "negotiationId": 1, "sdp": "v=0"}


@dataclass
class Device:
    """An account's connected socket. Its methods return the server's acknowledgement."""

    account: Account
    socket: RecordingSocket

    async def send_ring(self, callee, **overrides):
        payload = {"callId": str(uuid4()), "calleeId": str(callee.id), "kind": "video"}
        return await self.socket.call("call:ring", payload | overrides)

    async def start_call(self, callee, **overrides):
        """Ring the account callee and return the call's id."""
        return (await self.send_ring(callee, **overrides))["call"]["id"]

    async def send_event(self, event_name, call_id, **fields):
        return await self.socket.call(event_name, {"callId": call_id, **fields})

    async def sync_call(self, call_id):
        return (await self.send_event("call:sync", call_id))["call"]

    async def drain_payloads(self, event_name):
        return [payload for name, payload in await self.socket.drain_events() if name == event_name]


async def connect_call(caller, callee, **overrides):
    call_id = await caller.start_call(callee.account, **overrides)
    await callee.send_event("call:answer", call_id)
    return call_id


async def list_calls(account):
    return (await account.client.get("/calls")).json()["items"]


def build_missed_call(caller, callee):
    now = get_current_time()
    return Call(
        group_id=caller.group_id,
        caller_id=caller.id,
        callee_id=callee.id,
        kind=CallKind.VOICE,
        started_at=now,
        ended_at=now,
        end_reason=CallEndReason.NO_ANSWER,
        caller_session_id=uuid4(),
        caller_socket_id="socket",
        caller_seen_at=now,
    )
