from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC instant. Use it instead of SQL now(), which tests cannot control."""
    return datetime.now(UTC)
