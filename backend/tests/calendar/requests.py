"""Requests that write events, notice cards and schedules through the API."""

from uuid import uuid4

from app.clock import get_current_time


def build_event_body(**overrides):
    return {
        "title": "Tea with Claire",
        "start": "2027-01-12T14:30:00",
        "end": "2027-01-12T16:00:00",
    } | overrides


def build_notice_card_body(**overrides):
    return {"label": "Dr. Roy", "value": "514 555-0142", "order": 0} | overrides


def build_schedule_body(story, **overrides):
    return {"storyId": story["id"], "timeOfDay": "10:00", "days": [1], "enabled": True} | overrides


def build_put_request(account, path, body):
    """Build a PUT of the newest edit to the row with body's id, or to a new row."""
    return account.client.build_request(
        "PUT",
        f"{path}/{body.get('id', uuid4())}",
        json=body | {"updatedAt": get_current_time().isoformat()},
    )


async def put_row(account, path, body):
    return await account.client.send(build_put_request(account, path, body))


async def save_row(account, path, body):
    return (await put_row(account, path, body)).raise_for_status().json()
