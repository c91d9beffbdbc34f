import asyncio
from uuid import uuid4

import pytest

from app.models.media.media_item import MAX_BATCH_SIZE
from tests.media.requests import fetch_items, fetch_json, post_upload, upload_photo
from tests.stories.requests import create_story, fetch_slide_item_ids
from tests.support.responses import get_error


@pytest.fixture
def upload_at_index(owner, media_path):
    """Return a function that uploads a photo at an index of one batch, and returns its id."""
    batch_id = str(uuid4())

    async def upload(batch_index):
        response = await post_upload(owner, media_path, batchId=batch_id, batchIndex=batch_index)
        return response.raise_for_status().json()["id"]

    return upload


async def fetch_item_ids(account, media_path):
    return [item["id"] for item in await fetch_items(account, media_path)]


async def test_batch_is_listed_by_index_whatever_its_arrival_order(
    owner, media_path, upload_at_index
):
    ids_by_index = {index: await upload_at_index(index) for index in (1, 3, 0, 2)}

    assert await fetch_item_ids(owner, media_path) == [ids_by_index[index] for index in range(4)]


async def test_concurrent_uploads_are_listed_by_index(owner, media_path, upload_at_index):
    reversed_ids = await asyncio.gather(*map(upload_at_index, reversed(range(6))))

    assert await fetch_item_ids(owner, media_path) == reversed_ids[::-1]


async def test_batch_stays_together_between_other_uploads(
    owner, album, media_path, upload_at_index
):
    earlier_photo = await upload_photo(owner, album)
    last_id = await upload_at_index(MAX_BATCH_SIZE - 1)
    later_photo = await upload_photo(owner, album)
    first_id = await upload_at_index(0)

    expected_ids = [earlier_photo["id"], first_id, last_id, later_photo["id"]]
    assert await fetch_item_ids(owner, media_path) == expected_ids


async def test_whole_album_story_appends_a_batch_by_index(owner, album, upload_at_index):
    story = await create_story(owner, album, [], mode="album")

    second_id, first_id = await upload_at_index(1), await upload_at_index(0)

    assert await fetch_slide_item_ids(owner, story) == [first_id, second_id]


async def test_photo_with_a_used_index_gets_its_own_page(owner, media_path, upload_at_index):
    await upload_at_index(0)
    second_id = await upload_at_index(0)

    first_page = await fetch_json(owner, media_path, limit=1)
    last_page = await fetch_json(owner, media_path, cursor=first_page["nextCursor"])

    assert [item["id"] for item in last_page["items"]] == [second_id]


@pytest.mark.parametrize("batch_index", [-1, MAX_BATCH_SIZE, "é"])
async def test_invalid_index_is_refused(owner, media_path, batch_index):
    response = await post_upload(owner, media_path, batchId=str(uuid4()), batchIndex=batch_index)

    assert get_error(response) == (422, "validation_failed")
