import secrets

import pytest
from pydantic import SecretStr


@pytest.fixture
def rotate_key(settings, monkeypatch):
    def rotate_secret_key():
        monkeypatch.setattr(settings, "previous_secret_key", settings.secret_key)
        monkeypatch.setattr(settings, "secret_key", SecretStr(secrets.token_hex(32)))

    return rotate_secret_key
