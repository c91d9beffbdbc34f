"""Requests that create stories, plays and reactions through the API."""

from uuid import uuid4

from app.clock import get_current_time
from tests.media.requests import create_album, fetch_json, upload_photo


def build_story_body(album, items=(), **overrides):
    return {
        "albumId": album["id"],
        "title": "A day in the hills",
        "mode": "photo",
        "updatedAt": get_current_time().isoformat(),
        "slides": [{"mediaItemId": item["id"]} for item in items],
    } | overrides


async def put_new_story(account, album, items=(), **overrides):
    body = build_story_body(album, items, **overrides)
    return await account.client.put(f"/stories/{uuid4()}", json=body)


async def create_story(account, album=None, items=None, **overrides):
    """Create a story, by default from one photo in a new group album."""
    album = album or await create_album(account)
    items = [await upload_photo(account, album)] if items is None else items
    return (await put_new_story(account, album, items, **overrides)).raise_for_status().json()


async def edit_story(account, story, **changes):
    body = story | {"updatedAt": get_current_time().isoformat()} | changes
    return await account.client.put(f"/stories/{story['id']}", json=body)


async def fetch_story(account, story):
    return await fetch_json(account, f"/stories/{story['id']}")


async def fetch_slide_item_ids(account, story):
    return [slide["mediaItemId"] for slide in (await fetch_story(account, story))["slides"]]


def build_play_log_body(story, **overrides):
    return {
        "storyId": story["id"],
        "startedAt": get_current_time().isoformat(),
        "secondsWatched": 40,
        "trigger": "featured",
    } | overrides


async def log_play(account, story, play_log_id=None, **overrides):
    body = build_play_log_body(story, **overrides)
    response = await account.client.put(f"/play-logs/{play_log_id or uuid4()}", json=body)
    return response.raise_for_status().json()


async def create_reaction(account, story):
    body = {"storyId": story["id"]}
    response = await account.client.put(f"/story-reactions/{uuid4()}", json=body)
    return response.raise_for_status().json()
