import base64
import hmac
import json
from uuid import uuid4

from pydantic import SecretStr

from app.clock import get_current_time
from app.models.group import Group, Plan
from tests.media.media_files import encode_photo

WEBHOOK_SECRET = "0b6f3c1e9d7a48c2b5e4f8a1d3c79e60"
GROUP_NUMBER = "+14385550100"
SENDER_NUMBER = "+15145550117"


def encode_base64(content):
    return base64.b64encode(content).decode()


ENCODED_PHOTO = encode_base64(encode_photo())


def enable_webhook(monkeypatch, settings):
    monkeypatch.setattr(settings, "message_webhook_secret", SecretStr(WEBHOOK_SECRET))


async def enable_messaging(factory, group_id):
    await factory.grant_plan(group_id, Plan.SHARE_MESSAGING)
    await factory.update_row(Group, group_id, phone_number=GROUP_NUMBER)


def encode_delivery(**overrides):
    defaults = {"fromNumber": SENDER_NUMBER, "toNumber": GROUP_NUMBER, "body": "Hello"}
    return json.dumps({"id": uuid4().hex} | defaults | overrides).encode()


def build_signed_headers(content, secret=WEBHOOK_SECRET, age_sec=0):
    """Follows docs/messages.md, and shares no code with the server."""
    timestamp = str(int(get_current_time().timestamp()) - age_sec)
    signature = hmac.new(secret.encode(), timestamp.encode() + b"." + content, "sha256")
    return {"Veranda-Timestamp": timestamp, "Veranda-Signature": signature.hexdigest()}


async def post_webhook(client, content, headers=None):
    headers = build_signed_headers(content) if headers is None else headers
    return await client.post("/webhooks/messages", content=content, headers=headers)


async def deliver_message(client, **overrides):
    (await post_webhook(client, encode_delivery(**overrides))).raise_for_status()


async def fetch_message_page(account, **params):
    return (await account.client.get("/messages", params=params)).raise_for_status().json()


async def fetch_messages(account):
    return (await fetch_message_page(account))["items"]


async def fetch_bodies(account):
    return [message["body"] for message in await fetch_messages(account)]


async def fetch_senders(account):
    return (await account.client.get("/message-senders")).raise_for_status().json()["items"]


async def fetch_inbox(account):
    return (await account.client.get("/group/inbox")).raise_for_status().json()


def build_sender_body(**overrides):
    return {"phoneNumber": SENDER_NUMBER, "name": "", "isBlocked": False} | overrides


async def put_sender(account, **overrides):
    return await account.client.put("/message-senders", json=build_sender_body(**overrides))


async def accept_named_senders_only(account):
    response = await account.client.put("/group/inbox", json={"acceptsNamedSendersOnly": True})
    response.raise_for_status()


def build_receipt_request(account, message):
    body = {"updatedAt": get_current_time().isoformat()}
    return account.client.build_request("PUT", f"/read-receipts/{message['id']}", json=body)


async def mark_read(account, message):
    (await account.client.send(build_receipt_request(account, message))).raise_for_status()
