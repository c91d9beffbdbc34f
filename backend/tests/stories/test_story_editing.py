from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete

from app.clock import get_current_time
from app.models.user import User
from tests.media.requests import create_album, fetch_items, upload_photo, upload_recording
from tests.stories.requests import (
    build_story_body,
    create_story,
    edit_story,
    fetch_slide_item_ids,
    fetch_story,
    put_new_story,
)
from tests.support.responses import get_error


async def test_saved_story_is_listed_for_the_senior(household):
    story = await create_story(household.owner)

    [summary] = await fetch_items(household.senior, "/stories")

    assert (summary["title"], summary["authorName"]) == ("A day in the hills", "Claire")
    assert (summary["featured"], summary["slideCount"]) == (True, 1)
    assert summary["cover"]["id"] == story["slides"][0]["mediaItemId"]


async def test_story_carries_its_captions_and_recordings(owner):
    story = await create_story(owner)
    story_recording, slide_recording = await upload_recording(owner), await upload_recording(owner)
    slide = story["slides"][0] | {"caption": "Noël 🎄", "recordingId": slide_recording["id"]}

    response = await edit_story(owner, story, slides=[slide], recordingId=story_recording["id"])

    [saved_slide] = response.json()["slides"]
    assert response.json()["recording"]["id"] == story_recording["id"]
    assert saved_slide["recording"]["id"] == slide_recording["id"]
    assert saved_slide["caption"] == "Noël 🎄"


async def test_edit_reorders_slides(owner):
    album = await create_album(owner)
    photos = [await upload_photo(owner, album) for _ in range(3)]
    story = await create_story(owner, album, photos)

    await edit_story(owner, story, slides=story["slides"][::-1])

    assert await fetch_slide_item_ids(owner, story) == [photo["id"] for photo in photos[::-1]]


async def test_edit_removes_the_last_slide(owner):
    story = await create_story(owner)

    await edit_story(owner, story, slides=[])

    assert await fetch_slide_item_ids(owner, story) == []


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "  "},
        {"title": "a" * 81},
        {"narration": "a" * 2001},
        {"slides": [{"mediaItemId": str(uuid4()), "caption": "a" * 501}]},
        {"slides": [{"mediaItemId": str(uuid4())}] * 1001},
    ],
)
async def test_value_past_a_limit_is_refused(owner, changes):
    response = await put_new_story(owner, await create_album(owner), **changes)

    assert get_error(response) == (422, "validation_failed")


async def test_story_on_a_deleted_album_names_the_photos_that_it_lost(owner):
    album = await create_album(owner)
    photo = await upload_photo(owner, album)
    await owner.client.delete(f"/albums/{album['id']}")

    response = await put_new_story(owner, album, [photo])

    assert get_error(response) == (422, "media_missing")
    assert response.json()["mediaIds"] == [photo["id"]]


async def test_story_on_a_deleted_album_is_saved_with_its_gallery_photos(owner):
    album = await create_album(owner)
    gallery_photo = await upload_photo(owner, await create_album(owner, source="local"))
    await owner.client.delete(f"/albums/{album['id']}")

    story = await create_story(owner, album, [gallery_photo])

    assert story["cover"]["id"] == gallery_photo["id"]


async def test_unknown_deleted_and_mismatched_media_are_named(owner):
    album = await create_album(owner)
    photo, deleted_photo = await upload_photo(owner, album), await upload_photo(owner, album)
    await owner.client.delete(f"/media/{deleted_photo['id']}")
    items = [{"id": str(uuid4())}, deleted_photo, await upload_recording(owner)]

    response = await put_new_story(owner, album, items, recordingId=photo["id"])

    assert get_error(response) == (422, "media_missing")
    assert set(response.json()["mediaIds"]) == {item["id"] for item in [*items, photo]}


async def test_owner_edits_another_members_story_without_becoming_its_author(household):
    story = await create_story(household.relative)

    response = await edit_story(household.owner, story, title="Corrected")

    assert (response.json()["title"], response.json()["authorName"]) == ("Corrected", "Tom")


async def test_other_member_cannot_edit_a_story(household):
    story = await create_story(household.owner)

    response = await edit_story(household.relative, story, title="Changed")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_other_member_cannot_delete_a_story(household):
    story = await create_story(household.owner)

    response = await household.relative.client.delete(f"/stories/{story['id']}")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_slide_edit_that_is_not_newer_returns_409(owner):
    story = await create_story(owner)
    slides = [story["slides"][0] | {"caption": "Late"}]

    response = await edit_story(owner, story, slides=slides, updatedAt=story["updatedAt"])

    assert get_error(response) == (409, "edit_conflict")


async def test_replay_from_a_fast_clock_does_not_overwrite_a_later_edit(owner):
    tomorrow = (get_current_time() + timedelta(days=1)).isoformat()
    body = build_story_body(await create_album(owner), updatedAt=tomorrow)
    request = owner.client.build_request(
        "PUT", f"/stories/{uuid4()}", json=body, headers={"Idempotency-Key": "entry-1"}
    )
    await edit_story(owner, (await owner.client.send(request)).json(), title="Later")

    assert (await owner.client.send(request)).json()["title"] == "Later"


async def test_replay_does_not_restore_a_deleted_story(owner):
    story = await create_story(owner)
    await owner.client.delete(f"/stories/{story['id']}")

    assert get_error(await edit_story(owner, story)) == (410, "resource_deleted")
    assert await fetch_items(owner, "/stories") == []


async def test_story_keeps_the_name_of_a_deleted_author(household, fetch_rows):
    story = await create_story(household.relative)

    await fetch_rows(delete(User).where(User.id == household.relative.id).returning(User.id))

    story = await fetch_story(household.senior, story)
    assert (story["authorId"], story["authorName"], story["slideCount"]) == (None, "Tom", 1)


@pytest.mark.parametrize(
    ("member_name", "source", "has_plan", "expected_result"),
    [
        ("owner", "cloud_a", False, (403, "plan_required")),
        ("relative", "cloud_b", False, (403, "plan_required")),
        ("relative", "cloud_a", True, (200, None)),
        ("senior", "cloud_a", False, (200, None)),
        ("owner", "local", False, (200, None)),
    ],
)
async def test_only_a_family_story_on_a_cloud_album_needs_the_plan(
    household, factory, member_name, source, has_plan, expected_result
):
    account = getattr(household, member_name)
    if has_plan:
        await factory.grant_plan(household.group_id)

    response = await put_new_story(account, await create_album(account, source=source))

    assert get_error(response) == expected_result
