"""Stands in for the operator's SMS gateway, which calls the message webhook."""

import base64
from collections.abc import Iterable
from uuid import uuid4

import httpx

from app.clock import get_current_time
from app.config import Settings
from app.schemas.messages.webhook import MessageDeliveryRequest
from app.services.messages.webhook_signature import compute_signature


def build_webhook_request(
    settings: Settings, from_number: str, to_number: str, body: str, photos: Iterable[bytes]
) -> httpx.Request:
    delivery = MessageDeliveryRequest(
        id=uuid4().hex,
        from_number=from_number,
        to_number=to_number,
        body=body,
        photos=[base64.b64encode(photo).decode() for photo in photos],
    )
    content = delivery.model_dump_json(by_alias=True).encode()
    timestamp = int(get_current_time().timestamp())
    headers = {
        "Content-Type": "application/json",
        "Veranda-Timestamp": str(timestamp),
        "Veranda-Signature": compute_signature(settings, timestamp, content),
    }
    url = f"{settings.public_url}/webhooks/messages"
    return httpx.Request("POST", url, headers=headers, content=content)
