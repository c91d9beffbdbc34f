"""A real uvicorn server on loopback, and a Socket.IO client that records what it receives."""

import asyncio
from contextlib import asynccontextmanager
from unittest.mock import ANY
from uuid import uuid4

import socketio
import uvicorn

from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until

BARRIER_EVENT = "test:barrier"


def build_change_event(resource_name, row_id=None):
    """Return the (name, payload) of a resource:changed event, with any revisions."""
    payload = {"resource": resource_name, "revision": ANY, "previousRevision": ANY}
    return "resource:changed", payload | ({"rowId": str(row_id)} if row_id else {})


@asynccontextmanager
async def serve_app(app):
    """Serve app on a free port and yield its URL. The caller closes app.state.runtime."""
    server = uvicorn.Server(
        uvicorn.Config(app, host="127.0.0.1", port=0, lifespan="off", log_config=None)
    )
    serve_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await serve_task
        await app.state.runtime.socket_server.shutdown()


class RecordingSocket:
    def __init__(self, runtime):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = []
        self.connect_error = None
        self._runtime = runtime
        self._barrier_ids = []
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", self._record_connect_error)
        self.client.on(BARRIER_EVENT, self._barrier_ids.append)

    @property
    def is_connected(self):
        return "/" in self.client.namespaces

    async def begin_connection(self, server_url, token):
        await self.client.connect(
            server_url, auth={"token": token}, transports=["websocket"], wait=False
        )

    async def connect(self, server_url, token):
        """Connect, or store the server's {code, detail} in connect_error."""
        await self.begin_connection(server_url, token)
        await wait_until(lambda: self.is_connected or self.connect_error)

    async def disconnect(self):
        await self.client.disconnect()

    async def call(self, event_name, payload):
        """Emit an event and return its acknowledgement."""
        return await self.client.call(event_name, payload, timeout=WAIT_TIMEOUT_SEC)

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_event(self, event_name):
        """Remove the oldest event_name from events, once there is one, and return its payload."""
        payload, *_ = await wait_until(lambda: self.get_payloads(event_name))
        self.events.remove((event_name, payload))
        return payload

    async def drain_events(self):
        """Remove and return every (name, payload) emitted so far. It can prove an absence."""
        barrier_id = uuid4().hex
        await self._runtime.socket_server.emit(BARRIER_EVENT, barrier_id, to=self.client.get_sid())
        await wait_until(lambda: barrier_id in self._barrier_ids)
        events, self.events = self.events, []
        return events

    async def drain_changed_resources(self):
        events = await self.drain_events()
        return {payload["resource"] for name, payload in events if name == "resource:changed"}

    def _record_connect_error(self, error):
        self.connect_error = error["data"]
