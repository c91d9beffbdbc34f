from datetime import timedelta
from uuid import uuid4

import pytest

from app.models.user import User
from tests.guest_uploads.requests import fetch_pending_ids, review_photos, upload_guest_photo
from tests.media.requests import build_media_path, fetch_items, list_item_directories, post_upload
from tests.stories.requests import create_story, fetch_slide_item_ids, put_new_story
from tests.support.responses import get_error


@pytest.fixture
async def media_id(guest):
    return await upload_guest_photo(guest)


async def fetch_album_item_ids(account, album):
    return [item["id"] for item in await fetch_items(account, build_media_path(album))]


async def test_only_the_creator_lists_a_pending_photo(household, creator, media_id):
    assert await fetch_pending_ids(creator) == [media_id]
    assert await fetch_pending_ids(household.owner) == []
    assert await fetch_pending_ids(household.senior) == []


async def test_senior_cannot_read_a_pending_photo(household, album, media_id):
    senior = household.senior

    assert await fetch_items(senior, "/albums") == [album]
    assert await fetch_album_item_ids(senior, album) == []
    assert get_error(await senior.client.get(f"/media/{media_id}")) == (404, "not_found")


async def test_story_cannot_list_a_pending_photo(creator, album, media_id):
    response = await put_new_story(creator, album, [{"id": media_id}])

    assert get_error(response) == (422, "media_missing")


async def test_whole_album_story_includes_the_photo_only_after_acceptance(
    household, creator, album, media_id
):
    story = await create_story(creator, album, mode="album")
    assert media_id not in await fetch_slide_item_ids(household.senior, story)

    await review_photos(creator, "accept", media_id)

    assert media_id in await fetch_slide_item_ids(household.senior, story)


async def test_acceptance_leaves_unlisted_photos_pending(creator, album, guest, media_id):
    later_media_id = await upload_guest_photo(guest)

    await review_photos(creator, "accept", media_id)

    assert await fetch_album_item_ids(creator, album) == [media_id]
    assert await fetch_pending_ids(creator) == [later_media_id]


async def test_reviewer_can_remove_an_accepted_photo(creator, album, media_id):
    await review_photos(creator, "accept", media_id)

    assert (await creator.client.delete(f"/media/{media_id}")).status_code == 204
    assert await fetch_album_item_ids(creator, album) == []


async def test_rejection_deletes_the_files(creator, media_id, settings):
    await review_photos(creator, "reject", media_id)

    assert await fetch_pending_ids(creator) == []
    assert list_item_directories(settings) == []


@pytest.mark.parametrize(
    ("decisions", "expected_item_count"),
    [(("accept", "accept"), 1), (("accept", "reject"), 1), (("reject", "accept"), 0)],
)
async def test_first_decision_is_final(creator, album, media_id, decisions, expected_item_count):
    for decision in decisions:
        (await review_photos(creator, decision, media_id)).raise_for_status()

    assert len(await fetch_album_item_ids(creator, album)) == expected_item_count


@pytest.mark.parametrize("decision", ["accept", "reject"])
async def test_owner_cannot_review_while_the_creator_is_a_member(household, media_id, decision):
    assert get_error(await review_photos(household.owner, decision, media_id)) == (404, "not_found")


async def test_owner_reviews_after_the_creator_has_left(
    household, factory, creator, album, media_id
):
    await factory.update_row(User, creator.id, group_id=None)
    assert await fetch_pending_ids(household.owner) == [media_id]

    await review_photos(household.owner, "accept", media_id)

    assert await fetch_album_item_ids(household.senior, album) == [media_id]


@pytest.mark.usefixtures("media_id")
async def test_cleanup_keeps_a_pending_photo(creator, client, task_queue, clock):
    await task_queue.run_task("delete_unreferenced_media")
    clock.shift(timedelta(days=300))
    await task_queue.run_task("delete_unreferenced_media")
    await task_queue.run_task("delete_orphaned_files")

    [photo] = await fetch_items(creator, "/guest-photos")
    assert (await client.get(photo["mediaItem"]["displayUrl"])).status_code == 200


async def test_accepted_photos_keep_the_order_that_the_guest_picked(creator, album, guest):
    batch_id, media_ids = uuid4(), [str(uuid4()) for _ in range(3)]
    for index in (2, 0, 1):
        position = {"batchId": str(batch_id), "batchIndex": index}
        await post_upload(guest, "/guest/photos", media_id=media_ids[index], **position)

    await review_photos(creator, "accept", *media_ids)

    assert await fetch_album_item_ids(creator, album) == media_ids
