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


async def test_owner_sets_the_photo_of_another_member(household):
    path = f"/group/members/{household.senior.id}/photo"

    photo = (await post_upload(household.owner, path)).json()

    assert (await fetch_json(household.senior, "/me"))["photo"]["id"] == photo["id"]
    assert (await fetch_json(household.owner, "/me"))["photo"] is None


async def test_owner_deletes_the_photo_of_another_member(household):
    await post_upload(household.relative, "/me/photo")

    await household.owner.client.delete(f"/group/members/{household.relative.id}/photo")

    assert (await fetch_json(household.relative, "/me"))["photo"] is None


async def test_relative_cannot_change_the_photo_of_another_member(household):
    path = f"/group/members/{household.senior.id}/photo"

    assert get_error(await post_upload(household.relative, path)) == (403, "owner_required")
    assert get_error(await household.relative.client.delete(path)) == (403, "owner_required")


async def test_photo_set_by_the_owner_leaves_with_its_member(household, client):
    path = f"/group/members/{household.relative.id}/photo"
    await post_upload(household.owner, path)

    user = (await household.relative.client.post("/group/leave", json={})).json()

    assert (await client.get(user["photo"]["thumbnailUrl"])).status_code == 200
