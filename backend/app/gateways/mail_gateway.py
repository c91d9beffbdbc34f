from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from app.errors import ServiceUnavailableError, UnprocessableError

SMTP_TIMEOUT_SEC = 10
MIN_PERMANENT_FAILURE_CODE = 500


class MailGateway(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Raise ServiceUnavailableError when a retry can succeed, else UnprocessableError."""

    async def check_connection(self) -> None:
        """Connect and log in without sending, or raise ServiceUnavailableError."""


def is_recipient_rejected(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= MIN_PERMANENT_FAILURE_CODE for refusal in error.recipients
    )


class SmtpMailGateway:
    """smtps:// connects with TLS; smtp:// upgrades with STARTTLS when the server offers it."""

    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    async def send_message(self, message: EmailMessage) -> None:
        async with self._connect() as client:
            await client.send_message(message)

    async def check_connection(self) -> None:
        async with self._connect() as client:
            await client.noop()

    @asynccontextmanager
    async def _connect(self) -> AsyncIterator[aiosmtplib.SMTP]:
        try:
            async with aiosmtplib.SMTP(
                hostname=self._url.hostname,
                port=self._url.port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=self._url.scheme == "smtps",
                timeout=SMTP_TIMEOUT_SEC,
            ) as client:
                yield client
        except (aiosmtplib.SMTPException, OSError) as error:
            if is_recipient_rejected(error):
                raise UnprocessableError(
                    "invalid_email", "the SMTP server rejected the recipient"
                ) from error
            raise ServiceUnavailableError(
                "mail_unavailable", f"SMTP delivery failed with {type(error).__name__}"
            ) from error
