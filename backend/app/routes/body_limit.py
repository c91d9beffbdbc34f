"""Request body limits. Starlette's own middleware answers in plain text, not {code, detail}."""

from typing import NamedTuple

from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import ContentTooLargeError
from app.unit_of_work import UnitOfWork

MAX_JSON_BODY_BYTES = 4 * 1024**2


class BodyLimit(NamedTuple):
    max_byte_count: int
    error_code: str


class BodyLimitMiddleware:
    """Checks Content-Length before the first read, then counts the bytes that arrive."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request = Request(scope)
        request.state.body_limit = BodyLimit(MAX_JSON_BODY_BYTES, "body_too_large")
        declared_byte_count = int(request.headers.get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _enforce_limit(request.state.body_limit, declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _enforce_limit(request.state.body_limit, received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


async def begin_upload(request: Request, unit_of_work: UnitOfWork, max_byte_count: int) -> None:
    """Replace the JSON limit and release the database connection, before request.stream()."""
    request.state.body_limit = BodyLimit(max_byte_count, "file_too_large")
    await unit_of_work.commit()


def _enforce_limit(limit: BodyLimit, byte_count: int) -> None:
    if byte_count > limit.max_byte_count:
        raise ContentTooLargeError(
            limit.error_code,
            f"a body of {byte_count} bytes exceeds the limit of {limit.max_byte_count} bytes",
            limit=limit.max_byte_count,
        )
