"""Carries Socket.IO messages between processes over a Redis channel.

It replaces socketio.AsyncRedisManager, which waits up to 60 s to resubscribe, does not report that
it lost messages, and cannot disconnect a room.
"""

import asyncio
import json
import logging
from collections.abc import AsyncIterator

from redis import RedisError
from redis.asyncio import Redis
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SEC = 1
DISCONNECT_ROOM_METHOD = "disconnect_room"


class RedisSocketManager(AsyncPubSubManager):  # type: ignore[misc]
    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self._redis = redis
        self._background_tasks: set[asyncio.Task[None]] = set()
        self._unused_transport_ids: set[str] = set()

    def initialize(self) -> None:
        super().initialize()
        self._background_tasks.add(self.thread)

    async def aclose(self) -> None:
        for task in self._background_tasks:
            task.cancel()
        await asyncio.gather(*self._background_tasks, return_exceptions=True)

    async def disconnect_room(self, room: str) -> None:
        """Disconnect the sockets of room on every process, including those still connecting."""
        self._disconnect_local_room(room)
        await self._publish({"method": DISCONNECT_ROOM_METHOD, "room": room})

    def close_unused_transports(self) -> None:
        """Close each transport that has no socket, now and at the previous call.

        Socket.IO keeps one open after it refuses its socket, or when the client sends no token.
        """
        transport_ids = {
            transport_id
            for transport_id in self.server.eio.sockets
            if self.sid_from_eio_sid(transport_id, "/") is None
        }
        for transport_id in transport_ids & self._unused_transport_ids:
            self._close_transport(transport_id)
        self._unused_transport_ids = transport_ids

    async def _publish(self, data: object) -> None:
        await self._redis.publish(self.channel, json.dumps(data))

    async def _listen(self) -> AsyncIterator[object]:
        async for message_json in self._receive_messages():
            message = json.loads(message_json)
            if message["method"] == DISCONNECT_ROOM_METHOD:
                self._disconnect_local_room(message["room"])
            else:
                yield message

    async def _receive_messages(self) -> AsyncIterator[str]:
        was_interrupted = False
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for reply in subscription.listen():
                        if reply["type"] == "message":
                            yield reply["data"]
                        elif reply["type"] == "subscribe" and was_interrupted:
                            # Events were lost. A device reconnects, and then refetches everything.
                            self._close_local_transports(room=None)
            except RedisError as error:
                logger.error("subscription to %s failed: %s", self.channel, error)
            was_interrupted = True
            await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)

    def _disconnect_local_room(self, room: str) -> None:
        self._close_local_transports(room)
        # A socket must receive no event while it waits to be closed.
        for socket_id, _ in self.get_participants("/", room):
            for entered_room in self.get_rooms(socket_id, "/"):
                self.basic_leave_room(socket_id, "/", entered_room)

    def _close_local_transports(self, room: str | None) -> None:
        """None is every room."""
        for _, transport_id in self.get_participants("/", room):
            self._close_transport(transport_id)

    def _close_transport(self, transport_id: str) -> None:
        """Close in the background, so that a stalled client delays nothing."""
        task = asyncio.create_task(self._disconnect_transport(transport_id))
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)

    async def _disconnect_transport(self, transport_id: str) -> None:
        transport = self.server.eio.sockets.get(transport_id)
        if transport is None:
            return
        await self.server.eio.disconnect(transport_id)
        # Engine.IO only asks the client to close, and waits 55 s for one that does not. None ends
        # the transport's writer, which closes the WebSocket.
        transport.queue.put_nowait(None)
