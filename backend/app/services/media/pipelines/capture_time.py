"""Parses the wall-clock time at which a photo or video was taken."""

import re
from datetime import datetime

# Matches EXIF (2019:07:24 11:25:40) and QuickTime (2019-07-24T11:25:40+0300) values.
CAPTURE_TIME_PATTERN = re.compile(r"\s*([12]\d{3})\D(\d\d)\D(\d\d)[ T](\d\d):(\d\d)(?::(\d\d))?")


def parse_capture_time(value: object) -> datetime | None:
    """Return a naive datetime, or None when value is absent, zeroed or not a real date."""
    match = CAPTURE_TIME_PATTERN.match(value) if isinstance(value, str) else None
    if match is None:
        return None
    year, month, day, hour, minute, second = map(int, match.groups(default="0"))
    try:
        return datetime(year, month, day, hour, minute, second)
    except ValueError:
        return None
