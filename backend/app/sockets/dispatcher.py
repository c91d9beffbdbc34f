"""Authenticates sockets and dispatches their events to the included routers."""

import asyncio
import logging
from collections import Counter
from functools import partial
from uuid import UUID

import socketio
from fastapi.encoders import jsonable_encoder
from pydantic import ValidationError

from app.errors import ApiError, convert_unexpected_error
from app.runtime import Runtime
from app.schemas.base import convert_validation_errors
from app.services.accounts.session_service import (
    disconnect_revoked_sessions,
    get_session_room,
    load_identity,
)
from app.services.accounts.token_service import decode_token
from app.services.limits.row_limit_service import require_within_limit
from app.sockets.router import DisconnectCallback, EventRoute, SocketConnection, SocketRouter
from app.unit_of_work import get_user_room, open_unit_of_work

logger = logging.getLogger(__name__)

POLL_INTERVAL_SEC = 5
# Socket.IO's client makes its first two attempts to reconnect within this time.
RECONNECTION_GRACE_SEC = 5
# In each process, whose memory the sockets take. A dead socket counts until its ping times out.
MAX_USER_SOCKET_COUNT = 20


def convert_handler_error(event_name: str, error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return convert_validation_errors(error.errors())
    logger.error("socket event %s failed", event_name, exc_info=error)
    return convert_unexpected_error(error)


class SocketDispatcher:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._server = runtime.socket_server
        self._connections: dict[str, SocketConnection] = {}
        self._user_socket_counts = Counter[UUID]()
        self._disconnect_callbacks: list[DisconnectCallback] = []
        self._disconnect_tasks: set[asyncio.Task[None]] = set()
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)

    def include_router(self, router: SocketRouter) -> None:
        self._disconnect_callbacks += router.disconnect_callbacks
        for route in router.event_routes:
            self._server.on(route.event_name, partial(self._handle_event, route))

    def cancel_disconnect_callbacks(self) -> None:
        """The devices of a stopping process reconnect to another, or time out."""
        for task in self._disconnect_tasks:
            task.cancel()

    async def poll_connections(self) -> None:
        """Until cancelled, close unused transports, and the revoked sockets that Redis missed."""
        while True:
            await asyncio.sleep(POLL_INTERVAL_SEC)
            self._runtime.socket_manager.close_unused_transports()
            session_ids = [connection.session_id for connection in self._connections.values()]
            try:
                async with open_unit_of_work(self._runtime) as unit_of_work:
                    await unit_of_work.enable_autocommit()
                    await disconnect_revoked_sessions(unit_of_work, session_ids)
            except Exception:
                logger.exception("revocation poll of %d sessions failed", len(session_ids))

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            connection = await self._authenticate_socket(socket_id, token)
            socket_count = self._user_socket_counts[connection.user_id] + 1
            require_within_limit(
                "socket_limit_exceeded", "sockets", socket_count, MAX_USER_SOCKET_COUNT
            )
        except Exception as error:
            refusal = convert_handler_error("connect", error)
            logger.info("socket refused with %s", refusal.code)
            # The client's connect_error has the code as its message and the body as its data.
            raise socketio.exceptions.ConnectionRefusedError(refusal.code, refusal.body) from error
        self._connections[socket_id] = connection
        self._user_socket_counts[connection.user_id] = socket_count
        await self._server.enter_room(socket_id, get_user_room(connection.user_id))

    async def _authenticate_socket(self, socket_id: str, token: object) -> SocketConnection:
        claims = decode_token(self._runtime.settings, token)
        # Without Redis, the socket would appear connected and receive no events.
        await self._runtime.redis.ping()
        # Entering the room first lets a revocation that commits after the check find this socket.
        await self._server.enter_room(socket_id, get_session_room(claims.session_id))
        async with open_unit_of_work(self._runtime) as unit_of_work:
            await unit_of_work.enable_autocommit()
            await load_identity(unit_of_work, claims.session_id)
        return SocketConnection(socket_id, claims.user_id, claims.session_id)

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        connection = self._connections.pop(socket_id)
        self._user_socket_counts[connection.user_id] -= 1
        if not self._user_socket_counts[connection.user_id]:
            del self._user_socket_counts[connection.user_id]
        task = asyncio.create_task(self._run_disconnect_callbacks(connection))
        self._disconnect_tasks.add(task)
        task.add_done_callback(self._disconnect_tasks.discard)

    async def _run_disconnect_callbacks(self, connection: SocketConnection) -> None:
        await asyncio.sleep(RECONNECTION_GRACE_SEC)
        for callback in self._disconnect_callbacks:
            try:
                async with open_unit_of_work(self._runtime) as unit_of_work:
                    await callback(unit_of_work, connection)
            except Exception:
                logger.exception("disconnect callback %s failed", callback.__name__)

    async def _handle_event(self, route: EventRoute, socket_id: str, *arguments: object) -> object:
        connection = self._connections.get(socket_id)
        if connection is None:
            # The socket closed between the event's arrival and the start of this task.
            return None
        try:
            payload = route.payload_model.model_validate(arguments[0] if arguments else {})
            async with open_unit_of_work(self._runtime) as unit_of_work:
                result = await route.handler(unit_of_work, connection, payload)
        except Exception as error:
            return convert_handler_error(route.event_name, error).body
        return {} if result is None else jsonable_encoder(result)
