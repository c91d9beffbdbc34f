"""Short codes that people type. Store only a keyed hash: an unkeyed one can be enumerated."""

import secrets
import string

NUMERIC_CODE_LENGTH = 6
ALPHANUMERIC_CODE_LENGTH = 8
# Without the characters that are misread as each other: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
UNAMBIGUOUS_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"


def generate_numeric_code() -> str:
    return "".join(secrets.choice(string.digits) for _ in range(NUMERIC_CODE_LENGTH))


def generate_alphanumeric_code() -> str:
    return "".join(secrets.choice(UNAMBIGUOUS_ALPHABET) for _ in range(ALPHANUMERIC_CODE_LENGTH))
