"""Server settings, read from environment variables of the same name in upper case."""

import re
from pathlib import Path
from typing import Annotated

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from app.typed_text import normalize_email

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_KEY_FRAGMENTS = ("changeme", "changethis", "replaceme", "yoursecret")


class Settings(BaseSettings):
    # A validation error must not print its input, which includes SECRET_KEY and passwords.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr
    smtp_url: str = Field(pattern=r"^smtps?://.", repr=False)
    mail_from: str = Field(pattern=r".@.")
    media_directory: Path
    public_url: str = Field(pattern=r"^https?://.")

    previous_secret_key: SecretStr | None = None
    redis_key_prefix: str = "veranda"
    group_storage_limit_bytes: PositiveInt = 50 * 1024**3
    client_storage_limit_bytes: PositiveInt = 200 * 1024**3
    min_free_disk_bytes: NonNegativeInt | None = None
    # E-mail addresses and @domains. None lets any address sign up.
    sign_up_allowlist: Annotated[list[str] | None, NoDecode] = None
    weather_api_url: str | None = Field(default=None, pattern=r"^https?://.")
    turn_url: str | None = None
    turn_secret: SecretStr | None = None
    phone_number_pool: Annotated[list[str], NoDecode] = []
    message_webhook_secret: SecretStr | None = None

    @field_validator("secret_key", "previous_secret_key")
    @classmethod
    def reject_weak_key(cls, secret_key: SecretStr | None) -> SecretStr | None:
        if secret_key is None:
            return None
        key = secret_key.get_secret_value()
        letters = "".join(filter(str.isalpha, key.lower()))
        if (
            len(key) < MIN_SECRET_KEY_LENGTH
            or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(fragment in letters for fragment in PLACEHOLDER_KEY_FRAGMENTS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("phone_number_pool", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value

    @field_validator("sign_up_allowlist", mode="before")
    @classmethod
    def parse_allowlist(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return [
            normalize_email(f"a{entry}")[1:] if entry.startswith("@") else normalize_email(entry)
            for entry in re.findall(r"[^\s,;]+", value)
        ]

    @property
    def accepted_keys(self) -> list[str]:
        """SECRET_KEY, and then PREVIOUS_SECRET_KEY during a rotation."""
        keys = (self.secret_key, self.previous_secret_key)
        return [key.get_secret_value() for key in keys if key is not None]

    def build_redis_key(self, *parts: object) -> str:
        return ":".join([self.redis_key_prefix, *map(str, parts)])
