"""Errors that reach a client as {code, detail}. The app translates code; detail is for logs."""

from typing import ClassVar

import redis
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

CONNECTION_ERRORS = (
    ConnectionError,
    redis.ConnectionError,
    redis.TimeoutError,
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.TimeoutError,
)


class StatementTimeoutError(sqlalchemy_errors.TimeoutError):
    """PostgreSQL cancelled a statement that ran, or waited for a lock, for too long."""


class ApiError(HTTPException):
    """Keyword arguments become extra keys of the response body, so they are camelCase."""

    http_status: ClassVar[int]

    def __init__(self, code: str, detail: str, **extra_fields: object) -> None:
        super().__init__(self.http_status, detail)
        self.code = code
        self.body = {"code": code, "detail": detail, **extra_fields}


class UnauthorizedError(ApiError):
    http_status = 401

    def __init__(self, code: str, detail: str, **extra_fields: object) -> None:
        super().__init__(code, detail, **extra_fields)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    http_status = 403


class NotFoundError(ApiError):
    http_status = 404

    def __init__(self, resource_type: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_type} {resource_id} does not exist")


class ConflictError(ApiError):
    http_status = 409


class GoneError(ApiError):
    http_status = 410


class ContentTooLargeError(ApiError):
    http_status = 413


class UnsupportedMediaError(ApiError):
    http_status = 415


class UnprocessableError(ApiError):
    http_status = 422


class TooManyRequestsError(ApiError):
    http_status = 429

    def __init__(self, code: str, detail: str, retry_after_sec: int) -> None:
        super().__init__(code, detail, retryAfterSec=retry_after_sec)
        self.headers = {"Retry-After": str(retry_after_sec)}


class InternalServerError(ApiError):
    http_status = 500


class ServiceUnavailableError(ApiError):
    http_status = 503


class InsufficientStorageError(ApiError):
    http_status = 507


def convert_unexpected_error(error: Exception) -> ApiError:
    """Map an exception that no service handled to a response that reveals nothing about it."""
    if isinstance(error, StatementTimeoutError):
        return ServiceUnavailableError("service_unavailable", "a PostgreSQL statement timed out")
    is_disconnect = isinstance(error, sqlalchemy_errors.DBAPIError) and error.connection_invalidated
    if is_disconnect or isinstance(error, CONNECTION_ERRORS):
        return ServiceUnavailableError("service_unavailable", "PostgreSQL or Redis is unreachable")
    return InternalServerError("internal_error", "unexpected server error")
