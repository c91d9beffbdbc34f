"""Stock photos from the npm package @solid-design-system/placeholders (Unsplash licence)."""

from pathlib import Path
from uuid import uuid4

import httpx

PHOTO_DIRECTORY = (
    Path(__file__).parents[3] / "node_modules/@solid-design-system/placeholders/src/images"
)


def read_photo(photo_name: str) -> bytes:
    return (PHOTO_DIRECTORY / f"{photo_name}.jpg").read_bytes()


async def upload_photo(client: httpx.AsyncClient, url: str, photo_name: str) -> str:
    """Upload photo_name to url and return its media item id."""
    media_item_id = str(uuid4())
    await client.post(url, data={"id": media_item_id}, files={"file": read_photo(photo_name)})
    return media_item_id
