import hmac

from app.config import Settings


def compute_keyed_hash(settings: Settings, purpose: str, text: str) -> str:
    """Return the HMAC of text under SECRET_KEY. A hash is valid for one purpose only."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{text}".encode(), "sha256").hex()
