"""Turns users' titles into names that extract safely on Windows, macOS and Linux."""

import re
import unicodedata
from collections import Counter
from collections.abc import Mapping
from uuid import UUID

# Leaves room for a number and an extension, within Windows's 260-character paths too.
MAX_NAME_BYTE_COUNT = 100
# Path syntax, control characters, and the bidirectional controls that can disguise an extension.
UNSAFE_CHARACTER_PATTERN = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]')
WINDOWS_DEVICE_PATTERN = re.compile(r"(con|prn|aux|nul|com\d|lpt\d) *(\.|$)", re.IGNORECASE)


def sanitize_name(title: str) -> str:
    words = UNSAFE_CHARACTER_PATTERN.sub(" ", unicodedata.normalize("NFC", title)).split()
    name = " ".join(words).encode()[:MAX_NAME_BYTE_COUNT].decode(errors="ignore").strip(". ")
    return f"_{name}" if not name or WINDOWS_DEVICE_PATTERN.match(name) else name


def assign_unique_names(titles_by_id: Mapping[UUID, str]) -> dict[UUID, str]:
    """Number the names that would collide on a file system that ignores letter case."""
    names_by_id = {}
    use_counts = Counter[str]()
    for row_id, title in titles_by_id.items():
        name = base_name = sanitize_name(title)
        while name.casefold() in use_counts:
            use_counts[base_name.casefold()] += 1
            name = f"{base_name} ({use_counts[base_name.casefold()]})"
        use_counts[name.casefold()] = 1
        names_by_id[row_id] = name
    return names_by_id
