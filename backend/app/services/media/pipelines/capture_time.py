"""Finds the time at which a photo or video was taken. An ambiguous value gives None.

A naive datetime is the camera's wall-clock time. An aware one is an instant whose zone is unknown.
"""

import re
from collections.abc import Mapping
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from app.clock import get_current_time

DATE = r"(?P<year>1[89]\d\d|2\d{3})[-:/.](?P<month>\d\d)[-:/.](?P<day>\d\d)"
TIME = r"[ T](?P<hour>\d\d):(?P<minute>\d\d)(?::(?P<second>\d\d))?"
# Matches EXIF (2019:07:24 11:25:40) and QuickTime (2019-07-24T11:25:40+0300) values.
CAPTURE_TIME_PATTERN = re.compile(rf"\s*{DATE}{TIME}")

# After a property's name, as an attribute or an element. A pattern, unlike an XML parser, also
# reads a damaged packet.
XMP_VALUE = rf"""\s*(?:=\s*["']|(?:xmlns[^<>]{{0,200}})?>)\s*{DATE}(?:{TIME})?"""
# In order of preference. ModifyDate and MetadataDate are the times of an edit.
XMP_CAPTURE_PROPERTIES = ("exif:DateTimeOriginal", "photoshop:DateCreated")
# In a file from an editor or a scanner, this is when that program created the file.
XMP_CREATION_PROPERTY = "x[am]p:CreateDate"
XMP_PROGRAM_PATTERN = re.compile("x[am]p:CreatorTool|x[am]pMM:")

# In order of preference. Only the first two keep the camera's wall-clock time in MP4 and MOV.
VIDEO_TIME_TAGS = ("com.apple.quicktime.creationdate", "date", "creation_time")

NAME_DATE = r"(?P<year>19\d\d|20\d\d)-(?P<month>\d\d)-(?P<day>\d\d)"
COMPACT_NAME_DATE = r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)"
NAME_TIME = (
    r"(?P<hour>[01]\d|2[0-3]|\d(?=[.:]))(?P<separator>[-_.:]?)"
    r"(?P<minute>[0-5]\d)(?P=separator)(?P<second>[0-5]\d)"
    r"(?:\d{3})?(?!\d)(?:\s?(?P<meridiem>[ap])\.?\s?m\b)?"
)
# Eight digits alone can be a camera's counter, so they need a time or a known name around them.
# A date that does not start with its year can be read in two ways, and has no pattern.
FILE_NAME_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.ASCII)
    for pattern in (
        # WhatsApp Image 2024-02-03 at 2.22.33 PM, signal-2024-02-03-142233, Wedding 1962-06-09
        rf"(?<!\d){NAME_DATE}(?!\d)(?:(?:[-_ T]| [^\d ]{{1,5}} ){NAME_TIME})?",
        # Screenshot_20240203-142233, IMG_20240203_142233, 20240203_142233
        rf"(?<![\da-z]){COMPACT_NAME_DATE}[-_ T]{NAME_TIME}",
        # IMG20240203142233
        rf"^(?:IMG|VID|Screenshot)[-_]?{COMPACT_NAME_DATE}[-_]?{NAME_TIME}",
        # IMG-20240203-WA0001
        rf"(?<!\d){COMPACT_NAME_DATE}-WA\d",
        # Screenshot_20240203
        rf"^Screenshot[-_ ]{COMPACT_NAME_DATE}(?!\d)",
    )
]
# A scanner names its file after the day of the scan.
SCAN_NAME_PATTERN = re.compile(
    r"(?<![a-z])(?:(?:cam|photo)?scan(?:ner|ned)?|num\S{1,2}ris\w+)(?![a-z])", re.I
)
# A Pixel phone names its files in UTC.
UTC_NAME_PREFIX = "PXL_"

# The zero of QuickTime's, Unix's, FAT's and Matroska's clocks, and a camera's factory setting.
EPOCH_TIMES = [datetime(year, 1, 1) for year in (1904, 1970, 1980, 2000, 2001)]
# An unset clock counts from its epoch, and a recorder may have shifted it by a zone's offset.
EPOCH_TOLERANCE = timedelta(days=1)
FIRST_VIDEO_DATE = date(1971, 1, 1)
# The camera's zone can be ahead of the group's.
FUTURE_TOLERANCE = timedelta(days=2)


def parse_capture_time(value: object) -> datetime | None:
    """Return a naive datetime, or None when value is absent, a placeholder or not a real date."""
    return _build_time(CAPTURE_TIME_PATTERN.match(value)) if isinstance(value, str) else None


def find_xmp_capture_time(xmp: bytes) -> datetime | None:
    text = xmp.decode("latin-1")
    for property_name in XMP_CAPTURE_PROPERTIES:
        if capture_time := _build_time(re.search(property_name + XMP_VALUE, text)):
            return capture_time
    if XMP_PROGRAM_PATTERN.search(text):
        return None
    return _build_time(re.search(XMP_CREATION_PROPERTY + XMP_VALUE, text))


def find_video_capture_time(tags: Mapping[str, str]) -> datetime | None:
    for tag_name in VIDEO_TIME_TAGS:
        value = tags.get(tag_name, "")
        capture_time = parse_capture_time(value)
        if capture_time is not None and not _is_unset_video_clock(capture_time):
            return capture_time.replace(tzinfo=UTC) if value.endswith("Z") else capture_time
    return None


def find_file_name_capture_time(file_name: str) -> datetime | None:
    """Return midnight for a name that has a date and no time."""
    if SCAN_NAME_PATTERN.search(file_name):
        return None
    # macOS puts a narrow no-break space before AM and PM.
    file_name = " ".join(file_name.split())
    for pattern in FILE_NAME_PATTERNS:
        capture_times = set(map(_build_time, pattern.finditer(file_name)))
        capture_time = capture_times.pop() if len(capture_times) == 1 else None
        if capture_time is not None:
            is_utc = file_name.startswith(UTC_NAME_PREFIX)
            return capture_time.replace(tzinfo=UTC) if is_utc else capture_time
    return None


def select_taken_at(
    embedded_time: datetime | None, file_name: str, time_zone: str
) -> datetime | None:
    """Return a wall-clock time, in time_zone for an instant. A future time is ignored."""
    latest_time = get_current_time().replace(tzinfo=None) + FUTURE_TOLERANCE
    for capture_time in (embedded_time, find_file_name_capture_time(file_name)):
        if capture_time is not None and capture_time.replace(tzinfo=None) <= latest_time:
            if capture_time.tzinfo is not None:
                capture_time = capture_time.astimezone(ZoneInfo(time_zone))
            return capture_time.replace(tzinfo=None)
    return None


def _is_unset_video_clock(capture_time: datetime) -> bool:
    return capture_time.date() < FIRST_VIDEO_DATE or any(
        abs(capture_time - epoch_time) < EPOCH_TOLERANCE for epoch_time in EPOCH_TIMES
    )


def _build_time(match: re.Match[str] | None) -> datetime | None:
    if match is None:
        return None
    fields = match.groupdict()
    year, month, day, hour, minute, second = (
        int(fields.get(name) or 0) for name in ("year", "month", "day", "hour", "minute", "second")
    )
    if meridiem := fields.get("meridiem"):
        hour = hour % 12 + (12 if meridiem.lower() == "p" else 0)
    try:
        capture_time = datetime(year, month, day, hour, minute, second)
    except ValueError:
        return None
    return None if capture_time in EPOCH_TIMES else capture_time
