"""Removes codes, tokens and signatures from the request targets that uvicorn logs."""

import logging
import re

REDACTED = "[redacted]"
# A route's literal word, such as pairing-codes or socket.io, or a UUID.
LOGGABLE_SEGMENT_PATTERN = re.compile(r"[a-z.-]{0,24}|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def redact_request_target(target: str) -> str:
    path, _, query = target.partition("?")
    redacted_path = "/".join(
        segment if LOGGABLE_SEGMENT_PATTERN.fullmatch(segment) else REDACTED
        for segment in path.split("/")
    )
    return f"{redacted_path}?{REDACTED}" if query else redacted_path


def redact_log_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_request_target(argument)
            if isinstance(argument, str) and argument.startswith("/")
            else argument
            for argument in record.args
        )
    return True


def install_log_redaction() -> None:
    # uvicorn logs HTTP requests to uvicorn.access, and WebSocket handshakes to uvicorn.error.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_log_record)
