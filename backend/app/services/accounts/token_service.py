"""Session tokens: JWTs that name a user and a revocable device session."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import jwt

from app.clock import get_current_time
from app.config import Settings
from app.errors import UnauthorizedError
from app.keyed_hash import compute_key_id

TOKEN_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    issued_at: datetime
    key_id: str


def encode_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    now = get_current_time()
    claims = {"sub": str(user_id), "sid": str(session_id), "iat": now, "exp": now + TOKEN_LIFETIME}
    key = jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return jwt.encode(claims, key, TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: object) -> TokenClaims:
    if not isinstance(token, str):
        raise UnauthorizedError("invalid_token", "the bearer token is missing")
    try:
        for key in settings.accepted_keys:
            with suppress(jwt.InvalidSignatureError):
                return _decode_with_key(token, key)
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError(
            "invalid_token", f"the token was rejected with {type(error).__name__}"
        ) from error
    raise UnauthorizedError("invalid_token", "the token's signature matches no accepted key")


def _decode_with_key(token: str, key: str) -> TokenClaims:
    claims = jwt.decode(
        token,
        jwt.Key.load(key, TOKEN_ALGORITHM),
        algorithms=[TOKEN_ALGORITHM],
        # iat is in the future when the issuing process's clock is ahead of this one's.
        options={"require": ["sub", "sid", "iat", "exp"], "verify_iat": False},
    )
    issued_at = datetime.fromtimestamp(claims["iat"], UTC)
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), issued_at, compute_key_id(key))
