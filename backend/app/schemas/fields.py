"""Field types shared by request models."""

import re
from datetime import UTC, date, datetime
from importlib import resources
from typing import Annotated, TypeVar

import phonenumbers
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, NaiveDatetime

from app.typed_text import normalize_email

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_DATABASE_INTEGER = 2**31 - 1
TIME_ZONE_NAMES = frozenset(resources.files("tzdata").joinpath("zones").read_text().split())
# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
CODE_SEPARATOR_PATTERN = re.compile(r"[\W_]")

DateT = TypeVar("DateT", bound=date)


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return value.strip()


def normalize_code(code: str) -> str:
    return CODE_SEPARATOR_PATTERN.sub("", code).upper()


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    # The offset can move instant into a year that a response model would reject.
    return validate_year(instant.astimezone(UTC))


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"{name!r} is not an IANA time zone")
    return name


def normalize_country(country: str) -> str:
    if country.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"{country!r} is not an ISO 3166-1 alpha-2 country code")
    return country.upper()


# Put it last, so that the limits apply to the trimmed text and appear in OpenAPI:
#     title: Annotated[str, Field(min_length=1, max_length=80), CleanText]
CleanText = BeforeValidator(clean_text)

DisplayName = Annotated[str, Field(min_length=1, max_length=60), CleanText]
EmailAddress = Annotated[str, Field(max_length=254), CleanText, AfterValidator(normalize_email)]
# A code as a person types it: spaces, dashes and letter case are ignored.
TypedCode = Annotated[str, Field(max_length=64), CleanText, AfterValidator(normalize_code)]
TimeZoneName = Annotated[str, Field(max_length=64), CleanText, AfterValidator(validate_time_zone)]
CountryCode = Annotated[
    str, Field(min_length=2, max_length=2), CleanText, AfterValidator(normalize_country)
]

Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
WallClockDateTime = Annotated[NaiveDatetime, AfterValidator(validate_year)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]],
    Field(min_length=1, max_length=7),
    AfterValidator(normalize_weekdays),
]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_DATABASE_INTEGER)]
