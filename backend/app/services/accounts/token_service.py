"""Session tokens: JWTs that name a user and a revocable device session."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt

from app.clock import get_current_time
from app.config import Settings
from app.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


def encode_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    now = get_current_time()
    claims = {"sub": str(user_id), "sid": str(session_id), "iat": now, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, _load_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: object) -> TokenClaims:
    if not isinstance(token, str):
        raise UnauthorizedError("invalid_token", "the bearer token is missing")
    try:
        claims = jwt.decode(
            token,
            _load_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            # iat is in the future when the issuing process's clock is ahead of this one's.
            options={"require": ["sub", "sid", "exp"], "verify_iat": False},
        )
        return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError(
            "invalid_token", f"the token was rejected with {type(error).__name__}"
        ) from error


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
