"""Requests that write notes, replies and deliveries, and read the activity."""

from datetime import datetime, timedelta
from uuid import uuid4

from app.clock import get_current_time
from tests.calendar.requests import put_row, save_row
from tests.media.requests import fetch_items, fetch_json, upload_recording

NOTE_TEXT = "Put the kettle on"


def format_time(**offset):
    """Return the current time plus a timedelta's arguments, in ISO 8601."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def parse_time(text):
    return datetime.fromisoformat(text)


def build_note_body(**overrides):
    return {"text": NOTE_TEXT, "expiresAt": format_time(hours=5)} | overrides


async def put_note(account, **overrides):
    return await put_row(account, "/notes", build_note_body(**overrides))


async def save_note(account, **overrides):
    """Create a note, or edit the one that overrides names with id."""
    return await save_row(account, "/notes", build_note_body(**overrides))


async def fetch_note(account, note):
    return await fetch_json(account, f"/notes/{note['id']}")


async def put_reply(senior, kind, reply_id=None, **fields):
    return await senior.client.put(f"/replies/{reply_id or uuid4()}", json={"kind": kind} | fields)


async def send_reply(senior, kind, **fields):
    return (await put_reply(senior, kind, **fields)).raise_for_status().json()


async def send_voice_reply(senior, **fields):
    recording = await upload_recording(senior)
    return await send_reply(senior, "voice", recordingId=recording["id"], **fields)


async def request_call(senior, recipient, **fields):
    return await send_reply(senior, "call_request", recipientId=str(recipient.id), **fields)


async def put_delivery(senior, **fields):
    return await senior.client.put(f"/deliveries/{uuid4()}", json=fields)


async def fetch_receipt(account, story):
    receipts = (await fetch_json(account, "/story-receipts", id=story["id"]))["items"]
    return receipts[0] if receipts else None


async def fetch_activity(account, kind):
    return [item for item in await fetch_items(account, "/activity") if item["kind"] == kind]


async def fetch_today(account):
    return await fetch_json(account, "/activity/today")


async def fetch_open_ids(account):
    return [item["id"] for item in (await fetch_today(account))["openItems"]]


async def close_follow_up(account, item_id):
    (await account.client.delete(f"/follow-ups/{item_id}")).raise_for_status()


async def fetch_notification_titles(account, kind):
    notifications = await fetch_items(account, "/notifications")
    return [notification["title"] for notification in notifications if notification["kind"] == kind]
