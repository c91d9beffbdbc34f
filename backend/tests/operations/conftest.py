import secrets
from functools import partial

import pytest
from pydantic import SecretStr

from tests.support.commands import run_command


@pytest.fixture
def run_cli(settings):
    return partial(run_command, settings)


@pytest.fixture
def rotate_key(settings, monkeypatch):
    def rotate_secret_key():
        monkeypatch.setattr(settings, "previous_secret_key", settings.secret_key)
        monkeypatch.setattr(settings, "secret_key", SecretStr(secrets.token_hex(32)))

    return rotate_secret_key
