"""What a workflow acts on: one seeded household, and the e-mail that the app sends."""

import re
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Any
from uuid import uuid4

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient, Response

from app.clock import get_current_time
from dev.benchmarks.dataset import SeededHousehold
from dev.household import raise_on_error

ResponseHook = Callable[[Response], Awaitable[None]]


class CodeRecorder:
    """A MailGateway that keeps the text of the latest message."""

    def __init__(self) -> None:
        self._latest_text = ""

    async def send_message(self, message: EmailMessage) -> None:
        self._latest_text = str(message.get_body(["plain"]))

    def get_latest_code(self) -> str:
        codes: list[str] = re.findall(r"\b\d{6}\b", self._latest_text)
        return codes[0]


@dataclass
class Scenario:
    app: FastAPI
    seeded: SeededHousehold
    code_recorder: CodeRecorder
    photo: bytes

    def __post_init__(self) -> None:
        accounts = self.seeded.household.accounts
        self.owner = accounts["claire"].client
        self.relative = accounts["marc"].client
        self.relative_id = str(accounts["marc"].user_id)
        self.senior = accounts["rose"].client
        self.album_id = str(self.seeded.shared_album_id)
        self._response_hooks: list[ResponseHook] = [raise_on_error]

    def add_response_hook(self, hook: ResponseHook) -> None:
        """Await hook after each response to the members, and to the clients built from now on."""
        self._response_hooks.append(hook)
        for client in (self.owner, self.relative, self.senior):
            client.event_hooks["response"].append(hook)

    def build_client(self, token: str | None = None) -> AsyncClient:
        return AsyncClient(
            transport=ASGITransport(self.app),
            base_url=self.owner.base_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            event_hooks={"response": self._response_hooks},
        )


async def fetch_items(client: AsyncClient, path: str) -> list[dict[str, Any]]:
    items: list[dict[str, Any]] = (await client.get(path)).json()["items"]
    return items


async def put_edit(client: AsyncClient, path: str, body: dict[str, Any]) -> None:
    await client.put(
        path,
        json=body | {"updatedAt": get_current_time().isoformat()},
        headers={"Idempotency-Key": str(uuid4())},
    )


async def upload_file(client: AsyncClient, path: str, content: bytes) -> str:
    """Return the new media item's id."""
    media_id = str(uuid4())
    await client.post(path, data={"id": media_id}, files={"file": content})
    return media_id
