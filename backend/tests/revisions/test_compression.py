from tests.media.requests import fetch_items
from tests.stories.requests import create_story

GZIP_HEADERS = {"Accept-Encoding": "gzip"}


async def test_json_is_compressed(household):
    response = await household.owner.client.get("/group", headers=GZIP_HEADERS)

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.num_bytes_downloaded < len(response.content)


async def test_json_is_plain_for_a_client_without_gzip(household):
    response = await household.owner.client.get("/group", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


async def test_photo_is_not_compressed(owner):
    await create_story(owner)
    [summary] = await fetch_items(owner, "/stories")

    response = await owner.client.get(summary["cover"]["displayUrl"], headers=GZIP_HEADERS)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "Content-Encoding" not in response.headers


async def test_export_is_not_compressed_again(owner):
    response = await owner.client.get("/group/export", headers=GZIP_HEADERS)

    assert response.headers["Content-Type"] == "application/zip"
    assert "Content-Encoding" not in response.headers
