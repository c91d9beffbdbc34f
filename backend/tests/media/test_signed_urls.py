from datetime import timedelta

import pytest

from app.clock import get_current_time
from tests.media.requests import fetch_json, upload_photo
from tests.support.responses import get_error


@pytest.fixture
async def photo(owner, album):
    return await upload_photo(owner, album)


async def test_url_serves_the_rendition_without_a_token(client, photo):
    response = await client.get(photo["displayUrl"])

    assert len(response.content) == photo["displayByteSize"]
    assert response.headers["Content-Type"] == "image/jpeg"


async def test_rendition_is_cacheable_until_its_url_expires(client, photo):
    response = await client.get(photo["displayUrl"])

    assert response.headers["Cache-Control"].startswith("private, max-age=8")


async def test_head_returns_the_length(client, photo):
    response = await client.head(photo["displayUrl"])

    assert response.headers["Content-Length"] == str(photo["displayByteSize"])


async def test_range_request_returns_partial_content(client, photo):
    response = await client.get(photo["displayUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        ("display.jpg", "original"),
        ("expires=", "expires=9"),
        ("signature=", "signature=é"),
        ("signature=", "ignored="),
    ],
)
async def test_altered_url_is_refused(client, photo, old_text, new_text):
    response = await client.get(photo["displayUrl"].replace(old_text, new_text))

    assert get_error(response) == (403, "invalid_signature")


async def test_url_is_stable_within_the_hour(owner, photo, clock):
    clock.move_to(get_current_time().replace(minute=1) + timedelta(hours=1))
    first_item = await fetch_json(owner, f"/media/{photo['id']}")

    clock.shift(timedelta(minutes=50))

    assert await fetch_json(owner, f"/media/{photo['id']}") == first_item


async def test_expired_url_is_refused(client, photo, clock):
    clock.shift(timedelta(hours=25))

    assert get_error(await client.get(photo["displayUrl"])) == (403, "url_expired")


async def test_reading_the_item_renews_an_expired_url(owner, client, photo, clock):
    clock.shift(timedelta(hours=25))

    renewed_photo = await fetch_json(owner, f"/media/{photo['id']}")

    assert (await client.get(renewed_photo["displayUrl"])).status_code == 200


async def test_deleted_item_is_no_longer_served(owner, client, photo):
    await owner.client.delete(f"/media/{photo['id']}")

    assert get_error(await client.get(photo["thumbnailUrl"])) == (404, "not_found")
