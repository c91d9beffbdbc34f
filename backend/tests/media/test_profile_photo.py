from tests.media.media_files import encode_video
from tests.media.requests import fetch_json, list_item_directories, post_upload
from tests.support.responses import get_error


async def test_new_photo_replaces_the_previous_one(owner, settings):
    await post_upload(owner, "/me/photo")

    photo = (await post_upload(owner, "/me/photo")).json()

    assert (await fetch_json(owner, "/me"))["photo"]["id"] == photo["id"]
    assert len(list_item_directories(settings)) == 1


async def test_replay_keeps_the_photo(owner, client):
    photo = (await post_upload(owner, "/me/photo")).json()

    await post_upload(owner, "/me/photo", media_id=photo["id"])

    assert (await client.get(photo["thumbnailUrl"])).status_code == 200


async def test_new_photo_makes_the_group_refetch(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await post_upload(household.owner, "/me/photo")

    assert await socket.drain_changed_resources() == {"me", "group"}


async def test_deleting_the_photo_deletes_its_files(owner, settings):
    await post_upload(owner, "/me/photo")

    await owner.client.delete("/me/photo")

    assert (await fetch_json(owner, "/me"))["photo"] is None
    assert list_item_directories(settings) == []


async def test_video_is_refused(owner):
    response = await post_upload(owner, "/me/photo", encode_video())

    assert get_error(response) == (415, "unsupported_media")
