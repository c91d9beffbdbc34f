"""The format of every process's log, which must hold no token and no user's text.

An exception's message can quote its input, and a library's message can quote a request. Both are
therefore left out unless their source is listed here.
"""

import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from http import HTTPStatus

from sqlalchemy.exc import StatementError

from app.errors import CONNECTION_ERRORS, ApiError

QUOTABLE_LOGGER_PREFIXES = (
    "app.",
    "celery.apps.",
    "celery.beat",
    "celery.worker",
    "uvicorn.error",
)
# RequestLogMiddleware and LoggedTask replace these, which quote URLs and exceptions.
REPLACED_LOGGER_NAMES = ("uvicorn.access", "celery.app.trace")
# The attributes with which the system or PostgreSQL classifies an error.
ERROR_ATTRIBUTE_NAMES = ("strerror", "sqlstate", "table_name", "column_name", "constraint_name")

# A task has the id of the request that enqueued it.
current_request_id = ContextVar[str | None]("request_id", default=None)


def describe_error(error: BaseException) -> str:
    details = [getattr(error, name, None) for name in ERROR_ATTRIBUTE_NAMES]
    if isinstance(error, ApiError):
        is_server_fault = error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        details = [error.code, is_server_fault and error.detail]
    elif isinstance(error, StatementError):
        details = [error.statement]
    elif isinstance(error, CONNECTION_ERRORS):
        details = [str(error)]
    return ": ".join([type(error).__name__, *map(str, filter(None, details))])


def format_traceback(error: BaseException) -> str:
    """Format error and its causes, with describe_error in place of each message."""
    errors: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in errors:
        errors += [cause, *getattr(cause, "exceptions", ())]
        cause = cause.__cause__ or cause.__context__
    return "\nCaused by:\n".join(
        "".join(traceback.format_tb(item.__traceback__)) + describe_error(item) for item in errors
    )


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        time = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        request_id = current_request_id.get() or "-"
        line = f"{time} {record.levelname} {request_id} {record.name}: {_format_message(record)}"
        if record.exc_info and (error := record.exc_info[1]):
            return f"{line}\n{format_traceback(error)}"
        return line


def configure_logging() -> None:
    """Route every logger to the root's handlers, which Celery has created or stderr is."""
    logging.basicConfig()
    logging.captureWarnings(True)
    # A handler that fails would print the record's raw arguments.
    logging.raiseExceptions = False
    for handler in logging.getLogger().handlers:
        handler.setFormatter(RedactingFormatter())
        handler.addFilter(_is_loggable)
    logging.getLogger("app").setLevel(logging.INFO)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True


def _is_loggable(record: logging.LogRecord) -> bool:
    # Debug lines quote socket frames and task messages, and uvicorn's WebSocket lines quote URLs.
    if record.levelno < logging.INFO or record.name in REPLACED_LOGGER_NAMES:
        return False
    if record.name.startswith(QUOTABLE_LOGGER_PREFIXES):
        return '"WebSocket ' not in str(record.msg)
    return record.levelno >= logging.WARNING


def _format_message(record: logging.LogRecord) -> str:
    if not record.name.startswith(QUOTABLE_LOGGER_PREFIXES):
        return f"message omitted; see {record.pathname}:{record.lineno}"
    if not record.args or not isinstance(record.args, tuple):
        return record.getMessage()
    return str(record.msg) % tuple(
        describe_error(argument) if isinstance(argument, BaseException) else argument
        for argument in record.args
    )
