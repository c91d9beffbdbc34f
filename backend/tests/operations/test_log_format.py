import logging

import pytest
from pydantic import TypeAdapter

from app.errors import NotFoundError
from app.logs import RedactingFormatter

PRIVATE_WORD = "oncologist"


def format_record(logger_name, message, *arguments, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.LogRecord(logger_name, logging.ERROR, "a.py", 7, message, arguments, exc_info)
    return RedactingFormatter().format(record)


def raise_from_cause():
    raise RuntimeError from ValueError(PRIVATE_WORD)


def raise_group():
    raise ExceptionGroup(PRIVATE_WORD, [KeyError(PRIVATE_WORD)])


def raise_api_error():
    raise NotFoundError("Group with toNumber", PRIVATE_WORD)


@pytest.mark.parametrize(
    ("raise_error", "expected_text"),
    [
        (lambda: int(PRIVATE_WORD), "ValueError"),
        (lambda: TypeAdapter(int).validate_python(PRIVATE_WORD), "ValidationError"),
        (lambda: open(f"/{PRIVATE_WORD}/file"), "FileNotFoundError: No such file"),  # noqa: PTH123, SIM115
        (raise_from_cause, "Caused by:\nValueError"),
        (raise_group, "KeyError"),
        (raise_api_error, "NotFoundError: not_found"),
    ],
)
def test_traceback_has_frames_and_types_without_messages(raise_error, expected_text):
    with pytest.raises(Exception) as caught:  # noqa: PT011
        raise_error()

    line = format_record("app.service", "failed", error=caught.value)

    assert (expected_text in line, "test_log_format.py" in line) == (True, True)
    assert PRIVATE_WORD not in line


def test_exception_argument_is_logged_as_its_type():
    line = format_record("app.service", "failed: %s", ValueError(PRIVATE_WORD))

    assert line.endswith("app.service: failed: ValueError")


def test_message_of_another_library_is_replaced_with_its_source():
    line = format_record("asyncio", f"exception={PRIVATE_WORD}")

    assert line.endswith("asyncio: message omitted; see a.py:7")
