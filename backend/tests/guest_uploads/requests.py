"""Requests of an upload link's creator, and of a guest who holds the link."""

from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from tests.media.requests import fetch_items, post_upload


@dataclass
class Guest:
    client: AsyncClient


async def post_link(account, album):
    return await account.client.post(f"/albums/{album['id']}/upload-links")


async def create_link(account, album):
    return (await post_link(account, album)).raise_for_status().json()


def get_link_token(link):
    return link["url"].partition("#")[2]


async def post_guest_photo(guest, content=None, media_id=None):
    return await post_upload(guest, "/guest/photos", content, media_id)


async def upload_guest_photo(guest):
    """Return the new photo's id."""
    media_id = str(uuid4())
    (await post_guest_photo(guest, media_id=media_id)).raise_for_status()
    return media_id


async def review_photos(account, decision, *media_ids):
    return await account.client.post(f"/guest-photos/{decision}", json={"mediaIds": media_ids})


async def fetch_pending_ids(account):
    return [photo["mediaItem"]["id"] for photo in await fetch_items(account, "/guest-photos")]
