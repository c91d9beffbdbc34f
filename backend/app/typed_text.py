"""Reverses what keyboards and clipboards do to an identifier, such as a number or an address."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email
from pydantic_core import PydanticCustomError

# Unicode's Default_Ignorable_Code_Point: direction marks, joiners, variation selectors, fillers.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e"
    r"\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8"
    r"\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]"
)
# Curly quotes, modifier letters, the prime and the acute accent.
APOSTROPHE_PATTERN = re.compile(r"[\u2018\u2019\u201b\u02b9\u02bb\u02bc\u2032\u00b4]")
DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")


def normalize_typed_text(text: str) -> str:
    """Remove invisible characters, and replace typographic and full-width ones with ASCII."""
    text = APOSTROPHE_PATTERN.sub("'", INVISIBLE_CHARACTER_PATTERN.sub("", text))
    return DASH_PATTERN.sub("-", unicodedata.normalize("NFKC", text)).strip()


def normalize_email(email: str) -> str:
    email = normalize_typed_text(email)
    try:
        address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from error
    # The To header would decode an RFC 2047 encoded word into another address.
    if "=?" in address.local_part:
        raise PydanticCustomError("invalid_email", "the local part must not contain =?")
    return f"{address.local_part}@{address.ascii_domain}".lower()
