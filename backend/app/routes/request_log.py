"""Gives each request an id, and logs one line when it ends."""

import logging
import secrets
import time
from http import HTTPMethod, HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_BYTE_COUNT = 8


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        # Never reset: each request has its own task, in which uvicorn logs an unhandled error.
        request_id = secrets.token_hex(REQUEST_ID_BYTE_COUNT)
        current_request_id.set(request_id)
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            elif message["type"] == "websocket.accept":
                status = HTTPStatus.SWITCHING_PROTOCOLS
            elif message["type"] == "websocket.close" and status != HTTPStatus.SWITCHING_PROTOCOLS:
                status = HTTPStatus.FORBIDDEN
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            _log_request(scope, status, time.perf_counter() - start_time)


def _log_request(scope: Scope, status: int, duration_sec: float) -> None:
    """A path or a method can hold anything, so the line has only what the routes declare."""
    method = scope.get("method", HTTPMethod.GET)
    # A mounted app, such as /socket.io, has no route.
    route_path = getattr(scope.get("route"), "path", None) or scope.get("root_path") or "-"
    state = scope.get("state", {})
    logger.info(
        "%s %s %d %.0fms%s",
        method if method in HTTPMethod.__members__ else "-",
        route_path,
        status,
        duration_sec * 1000,
        "".join(f" {name}={state[name]}" for name in ("user_id", "error_code") if name in state),
    )
