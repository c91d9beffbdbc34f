"""Local SMTP server that prints each message and appends it to a JSON Lines file."""

import asyncio
import json
from email import message_from_bytes, policy
from pathlib import Path

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    def __init__(self, mailbox_path: Path) -> None:
        self.mailbox_path = mailbox_path

    def record_message(self, envelope: Envelope) -> None:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        record = {
            "to": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "text": body.get_content() if body else "",
        }
        print("To: {to}\nSubject: {subject}\n\n{text}".format(**record))
        with self.mailbox_path.open("a") as mailbox:
            print(json.dumps(record), file=mailbox)

    # aiosmtpd looks the hook up by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.record_message(envelope)
        return "250 OK"


async def serve_smtp(port: int, mailbox_path: Path) -> None:
    handler = PrintingHandler(mailbox_path)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    print(f"Listening on port {port}")
    await server.serve_forever()


def run_sink(port: int, mailbox_path: Path) -> None:
    asyncio.run(serve_smtp(port, mailbox_path))


if __name__ == "__main__":
    typer.run(run_sink)
