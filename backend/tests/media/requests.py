"""Requests that create albums and media through the API."""

from uuid import uuid4

from app.clock import get_current_time
from tests.media.media_files import encode_photo, encode_recording, encode_video


def build_album_body(**overrides):
    updated_at = get_current_time().isoformat()
    return {"title": "Summer", "source": "group", "updatedAt": updated_at} | overrides


async def create_album(account, **overrides):
    response = await account.client.put(f"/albums/{uuid4()}", json=build_album_body(**overrides))
    return response.raise_for_status().json()


def build_media_path(album):
    return f"/albums/{album['id']}/media"


def build_upload_request(account, path, content=None, media_id=None, **fields):
    """The name and MIME type always claim a JPEG, because the server must ignore them."""
    file_part = ("photo.jpg", encode_photo() if content is None else content, "image/jpeg")
    return account.client.build_request(
        "POST", path, data={"id": str(media_id or uuid4()), **fields}, files={"file": file_part}
    )


async def post_upload(account, path, content=None, media_id=None, **fields):
    return await account.client.send(
        build_upload_request(account, path, content, media_id, **fields)
    )


async def upload_photo(account, album):
    return (await post_upload(account, build_media_path(album))).raise_for_status().json()


async def upload_video(account, album):
    response = await post_upload(account, build_media_path(album), encode_video())
    return response.raise_for_status().json()


async def upload_recording(account):
    return (await post_upload(account, "/recordings", encode_recording())).raise_for_status().json()


async def fetch_json(account, path, **params):
    return (await account.client.get(path, params=params)).raise_for_status().json()


async def fetch_items(account, path):
    return (await fetch_json(account, path))["items"]


def list_item_directories(settings):
    return list(settings.media_directory.glob("items/*/*"))
