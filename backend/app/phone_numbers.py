"""Numbers are stored in E.164. A short code or a sender name such as NHS is stored as text."""

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat, ValidationResult

from app.typed_text import normalize_typed_text


def normalize_number(text: str, country: str | None = None) -> str:
    """Return the stored form of text. country applies when text has no country code."""
    text = normalize_typed_text(text)
    number = _parse_complete_number(text, country)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164) if number else text.upper()


def is_valid_number(stored_number: str) -> bool:
    number = _parse_complete_number(stored_number)
    return number is not None and phonenumbers.is_valid_number(number)


def format_display_number(stored_number: str, country: str) -> str:
    """Format stored_number as a reader in country writes it."""
    number = _parse_complete_number(stored_number)
    if number is None:
        return stored_number
    is_national = number.country_code == phonenumbers.country_code_for_region(country)
    number_format = PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, number_format)


def _parse_complete_number(text: str, country: str | None = None) -> PhoneNumber | None:
    try:
        # phonenumbers rejects tabs and line breaks.
        number = phonenumbers.parse(" ".join(text.split()), country)
    except NumberParseException:
        return None
    result = phonenumbers.is_possible_number_with_reason(number)
    return number if result == ValidationResult.IS_POSSIBLE else None
