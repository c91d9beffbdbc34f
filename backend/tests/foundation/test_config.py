import pytest
from pydantic import ValidationError

from app.config import Settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://veranda:database-password@127.0.0.1/veranda",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "5f1c9a7be2d04c6f83a1e9b7d2c40f6a",
    "SMTP_URL": "smtp://127.0.0.1",
    "MAIL_FROM": "Veranda <veranda@example.com>",
    "MEDIA_DIRECTORY": "media",
    "PUBLIC_URL": "https://veranda.example.com/",
}


@pytest.fixture(autouse=True)
def set_required_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_setting_is_named_without_printing_secrets(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert "input_value" not in str(error.value)


@pytest.mark.parametrize("key", ["short", "ab" * 32, "Change-Me-0123456789-0123456789-0123456789"])
def test_weak_secret_key_is_refused(monkeypatch, key):
    monkeypatch.setenv("SECRET_KEY", key)

    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings()


def test_public_url_loses_trailing_slash():
    assert Settings().public_url == "https://veranda.example.com"


def test_phone_number_pool_is_comma_separated(monkeypatch):
    monkeypatch.setenv("PHONE_NUMBER_POOL", "+15145550100, +442079460000,")

    assert Settings().phone_number_pool == ["+15145550100", "+442079460000"]
