import asyncio
import email
import email.policy
import re
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class SmtpSink:
    """Keeps the messages that a real SMTP server on loopback receives."""

    def __init__(self):
        self.url = None
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def find_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def get_latest_body(self, recipient, subtype="plain"):
        return self.find_messages(recipient)[-1].get_body((subtype,)).get_content()

    def get_latest_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.get_latest_body(recipient)).group()


@asynccontextmanager
async def serve_smtp(sink):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", 0
    )
    sink.url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    async with server:
        yield sink
