"""HMACs under SECRET_KEY. Those made under PREVIOUS_SECRET_KEY are still accepted."""

import hmac

from app.config import Settings

KEY_ID_LENGTH = 16


def compute_keyed_hash(settings: Settings, purpose: str, text: str) -> str:
    """Return the hash to store or send. A hash is valid for one purpose only."""
    return _compute_hmac(settings.secret_key.get_secret_value(), purpose, text)


def list_accepted_hashes(settings: Settings, purpose: str, text: str) -> list[str]:
    """Return the hashes to look up, or to compare with is_accepted."""
    return [_compute_hmac(key, purpose, text) for key in settings.accepted_keys]


def is_accepted(candidate: str, accepted_values: list[str]) -> bool:
    return any(hmac.compare_digest(candidate.encode(), value.encode()) for value in accepted_values)


def compute_key_id(key: str) -> str:
    """Return a fingerprint of key that is safe to store."""
    return _compute_hmac(key, "key-id", "")[:KEY_ID_LENGTH]


def get_current_key_id(settings: Settings) -> str:
    return compute_key_id(settings.secret_key.get_secret_value())


def _compute_hmac(key: str, purpose: str, text: str) -> str:
    return hmac.digest(key.encode(), f"{purpose}:{text}".encode(), "sha256").hex()
