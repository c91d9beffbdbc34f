import zoneinfo
from datetime import UTC, datetime

# An empty search path makes ZoneInfo read the locked tzdata package instead of the system's.
zoneinfo.reset_tzpath([])


def get_current_time() -> datetime:
    """Return the current UTC instant. Use it instead of SQL now(), which tests cannot control."""
    return datetime.now(UTC)
