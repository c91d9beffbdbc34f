from datetime import UTC, datetime

import pytest
from pydantic import TypeAdapter, ValidationError

from app.schemas import fields


@pytest.mark.parametrize(
    ("type_name", "value", "expected_value"),
    [
        ("DisplayName", f"  {'é' * 60}\n", "é" * 60),
        ("CountryCode", " ca ", "CA"),
        ("EmailAddress", "Zoe@Hôtel.fr", "zoe@xn--htel-vqa.fr"),
        ("EmailAddress", "o\u2019brien@example.com", "o'brien@example.com"),
        ("EmailAddress", "O\u2018Brien\u2011Roy@example.com", "o'brien-roy@example.com"),
        ("EmailAddress", "\u202a zoe\u200b\uff20example.com\ufe0d \u202c", "zoe@example.com"),
        ("TimeZoneName", "America/Montreal", "America/Montreal"),
        ("TypedCode", " ac3-4 k ", "AC34K"),
        ("Instant", "2027-01-01T00:00:00-05:00", datetime(2027, 1, 1, 5, tzinfo=UTC)),
        ("WallClockDateTime", "2027-03-14T02:30", datetime(2027, 3, 14, 2, 30)),
    ],
)
def test_field_normalizes_value(type_name, value, expected_value):
    assert TypeAdapter(getattr(fields, type_name)).validate_python(value) == expected_value


@pytest.mark.parametrize(
    ("type_name", "value"),
    [
        ("DisplayName", "   "),
        ("DisplayName", "a" * 61),
        ("DisplayName", 7),
        ("CountryCode", "ZZ"),
        ("TimeZoneName", "America"),
        ("TimeZoneName", "Mars/Olympus"),
        ("Instant", "2027-01-01T00:00:00"),
        ("Instant", "0001-01-01T00:00:00+14:00"),
        ("Instant", "1900-01-01T00:00:00+23:59"),
        ("WallClockDateTime", "2027-01-01T00:00:00Z"),
        ("WallClockDateTime", "9999-12-31T23:59:59"),
        ("CalendarDate", "0001-01-01"),
        ("NonNegativeInteger", 2**31),
    ],
)
def test_field_rejects_value(type_name, value):
    with pytest.raises(ValidationError):
        TypeAdapter(getattr(fields, type_name)).validate_python(value)


def test_text_limits_appear_in_json_schema():
    expected_schema = {"type": "string", "minLength": 1, "maxLength": 60}

    assert TypeAdapter(fields.DisplayName).json_schema() == expected_schema
