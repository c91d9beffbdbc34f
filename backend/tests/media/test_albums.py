from tests.media.requests import (
    build_album_body,
    create_album,
    fetch_items,
    fetch_json,
    list_item_directories,
    upload_photo,
    upload_video,
)
from tests.stories.requests import create_story
from tests.support.responses import get_error


async def test_item_count_includes_a_converting_video(owner, album):
    await upload_photo(owner, album)
    await upload_video(owner, album)
    await create_album(owner)

    assert [album["itemCount"] for album in await fetch_items(owner, "/albums")] == [0, 2]


async def test_cover_is_the_newest_playable_item_of_each_album(owner, album):
    await upload_photo(owner, album)
    newest_photo = await upload_photo(owner, album)
    await upload_video(owner, album)
    await create_album(owner)

    empty_album, filled_album = await fetch_items(owner, "/albums")

    assert (empty_album["cover"], filled_album["cover"]["id"]) == (None, newest_photo["id"])


async def test_media_is_paged_in_upload_order(owner, album, media_path):
    expected_ids = [(await upload_photo(owner, album))["id"] for _ in range(4)]

    first_page = await fetch_json(owner, media_path, limit=2)
    last_page = await fetch_json(owner, media_path, limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(owner, media_path):
    response = await owner.client.get(media_path, params={"cursor": "9" * 30})

    assert get_error(response) == (422, "validation_failed")


async def test_any_member_renames_an_album(household):
    album = await create_album(household.owner)

    response = await household.relative.client.put(
        f"/albums/{album['id']}", json=build_album_body(title=" Été ☀️ ")
    )

    assert (response.json()["title"], response.json()["creatorId"]) == ("Été ☀️", album["creatorId"])


async def test_source_cannot_change(owner, album):
    body = build_album_body(source="local")

    response = await owner.client.put(f"/albums/{album['id']}", json=body)

    assert get_error(response) == (422, "validation_failed")


async def test_deleting_an_album_deletes_its_files(owner, album, settings):
    await upload_photo(owner, album)

    await owner.client.delete(f"/albums/{album['id']}")

    assert await fetch_items(owner, "/albums") == list_item_directories(settings) == []


async def test_album_that_a_story_uses_is_not_deleted(owner, album):
    await create_story(owner, album)

    response = await owner.client.delete(f"/albums/{album['id']}")

    assert get_error(response) == (422, "media_in_use")
    assert len(await fetch_items(owner, "/albums")) == 1


async def test_member_cannot_delete_another_members_album(household):
    album = await create_album(household.owner)

    response = await household.relative.client.delete(f"/albums/{album['id']}")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_creator_cannot_delete_an_album_with_another_members_photo(household):
    album = await create_album(household.relative)
    await upload_photo(household.senior, album)

    response = await household.relative.client.delete(f"/albums/{album['id']}")

    assert get_error(response) == (403, "author_or_owner_required")
