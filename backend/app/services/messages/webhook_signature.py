"""Authenticates the message webhook, as docs/messages.md specifies."""

import hmac

from app.clock import get_current_time
from app.config import Settings
from app.errors import ForbiddenError

TIMESTAMP_TOLERANCE_SEC = 300


def compute_signature(settings: Settings, timestamp: int, content: bytes) -> str:
    if settings.message_webhook_secret is None:
        raise ForbiddenError("webhook_disabled", "MESSAGE_WEBHOOK_SECRET is not set")
    key = settings.message_webhook_secret.get_secret_value().encode()
    return hmac.digest(key, f"{timestamp}.".encode() + content, "sha256").hex()


def require_recent_timestamp(timestamp: int) -> None:
    server_timestamp = int(get_current_time().timestamp())
    if abs(server_timestamp - timestamp) > TIMESTAMP_TOLERANCE_SEC:
        raise ForbiddenError(
            "stale_timestamp",
            f"Veranda-Timestamp is over {TIMESTAMP_TOLERANCE_SEC} s from {server_timestamp}",
        )


def require_valid_signature(
    settings: Settings, timestamp: int, content: bytes, signature: str
) -> None:
    expected_signature = compute_signature(settings, timestamp, content)
    if not hmac.compare_digest(signature.lower().encode(), expected_signature.encode()):
        raise ForbiddenError("invalid_signature", "Veranda-Signature does not match the request")
