"""Credentials in the format of coturn's use-auth-secret."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from app.clock import get_current_time
from app.config import Settings
from app.schemas.call import IceServer

TURN_CREDENTIAL_LIFETIME = timedelta(hours=1)


def build_ice_servers(settings: Settings, user_id: UUID) -> list[IceServer]:
    if settings.turn_url is None or settings.turn_secret is None:
        return []
    expires_at = get_current_time() + TURN_CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{user_id}"
    secret = settings.turn_secret.get_secret_value()
    digest = hmac.digest(secret.encode(), username.encode(), "sha1")
    urls = settings.turn_url.replace(",", " ").split()
    return [IceServer(urls=urls, username=username, credential=base64.b64encode(digest).decode())]
