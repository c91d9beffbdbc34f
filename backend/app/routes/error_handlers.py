"""Turns every failure of a request into a {code, detail} response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.errors import (
    CONNECTION_ERRORS,
    ApiError,
    StatementTimeoutError,
    UnprocessableError,
    convert_unexpected_error,
)
from app.logs import current_request_id
from app.routes.dependencies import authenticate_request, bearer_scheme
from app.routes.request_log import REQUEST_ID_HEADER
from app.schemas.base import convert_validation_errors
from app.unit_of_work import open_unit_of_work

logger = logging.getLogger(__name__)


def build_error_response(request: Request, error: ApiError) -> JSONResponse:
    request.state.error_code = error.code
    return JSONResponse(error.body, error.status_code, error.headers)


def is_protected_route(request: Request) -> bool:
    path_item = request.app.openapi()["paths"].get(request.scope["route"].path_format, {})
    return "security" in path_item.get(request.method.lower(), {})


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("request failed with %s: %s", error.code, error.detail)
    return build_error_response(request, error)


async def reject_malformed_body(request: Request) -> JSONResponse:
    # FastAPI parses the body before it runs dependencies, so request is not authenticated yet.
    # A bad token raises here, and is answered with 401 like any other.
    if is_protected_route(request):
        async with open_unit_of_work(request.app.state.runtime) as unit_of_work:
            await authenticate_request(
                unit_of_work, await bearer_scheme(request), request, Response()
            )
    return build_error_response(
        request, UnprocessableError("validation_failed", "body is not UTF-8 JSON")
    )


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error.__cause__, ValueError | RecursionError):
        return await reject_malformed_body(request)
    body = {"code": HTTPStatus(error.status_code).name.lower(), "detail": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    if error.errors()[0]["type"] == "json_invalid":
        return await reject_malformed_body(request)
    return build_error_response(request, convert_validation_errors(error.errors()))


async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> Response:
    """An interrupted upload is routine, so it gets an access log line and no traceback."""
    return Response(status_code=HTTPStatus.REQUEST_TIMEOUT)


async def handle_backend_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("request failed in PostgreSQL or Redis", exc_info=error)
    return build_error_response(request, convert_unexpected_error(error))


async def handle_statement_timeout(request: Request, error: StatementTimeoutError) -> JSONResponse:
    """A locked table fails many requests a second, so each gets one line and no traceback."""
    logger.error("request failed in PostgreSQL: %s", error)
    return build_error_response(request, convert_unexpected_error(error))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    """Starlette raises error again after this response, and the ASGI server logs it."""
    response = build_error_response(request, convert_unexpected_error(error))
    # This response does not pass through RequestLogMiddleware.
    response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(StatementTimeoutError)(handle_statement_timeout)
    for error_class in (*CONNECTION_ERRORS, DBAPIError):
        app.exception_handler(error_class)(handle_backend_error)
    app.exception_handler(Exception)(handle_unexpected_error)
