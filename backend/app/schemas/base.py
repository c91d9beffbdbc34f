from collections.abc import Mapping, Sequence
from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from app.errors import UnprocessableError

MAX_REPORTED_FIELD_ERRORS = 5


class ApiModel(BaseModel):
    """Base of every request, response and socket payload: snake_case here, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        validate_by_name=True,
        allow_inf_nan=False,
    )


class ErrorRead(ApiModel):
    model_config = ConfigDict(extra="allow")

    code: str
    detail: str


def convert_validation_errors(field_errors: Sequence[Mapping[str, Any]]) -> UnprocessableError:
    """Summarize pydantic's errors by field, without echoing the input."""
    detail = "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in field_errors[:MAX_REPORTED_FIELD_ERRORS]
    )
    has_invalid_email = any(field_error["type"] == "invalid_email" for field_error in field_errors)
    return UnprocessableError("invalid_email" if has_invalid_email else "validation_failed", detail)
