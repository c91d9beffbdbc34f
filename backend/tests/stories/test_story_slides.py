from uuid import UUID, uuid4

import pytest

from app.models.media.media_item import MediaItem, MediaKind, UploadState
from app.models.stories.story import MAX_SLIDE_COUNT
from app.models.user import User
from app.unit_of_work import open_unit_of_work
from tests.media.requests import create_album, fetch_items, upload_photo, upload_video
from tests.stories.requests import create_story, edit_story, fetch_slide_item_ids, fetch_story


async def insert_photo_rows(runtime, account, album, row_count):
    rows = [
        MediaItem(
            id=uuid4(),
            group_id=account.group_id,
            album_id=UUID(album["id"]),
            kind=MediaKind.PHOTO,
            storage_key=uuid4().hex,
            stored_byte_size=1,
            upload_state=UploadState.DONE,
        )
        for _ in range(row_count)
    ]
    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.session.add_all(rows)
    return [{"id": str(row.id)} for row in rows]


async def fetch_content_version(account):
    [summary] = await fetch_items(account, "/stories")
    return summary["contentVersion"]


async def test_whole_album_story_appends_later_photos_after_the_listed_ones(household):
    album = await create_album(household.owner)
    listed_photos = [await upload_photo(household.owner, album) for _ in range(2)][::-1]
    story = await create_story(household.owner, album, listed_photos, mode="album")

    later_photos = [await upload_photo(household.relative, album) for _ in range(2)]

    [summary] = await fetch_items(household.senior, "/stories")
    expected_ids = [photo["id"] for photo in listed_photos + later_photos]
    assert await fetch_slide_item_ids(household.senior, story) == expected_ids
    assert (summary["slideCount"], summary["cover"]["id"]) == (4, expected_ids[0])


@pytest.mark.parametrize(("mode", "source"), [("photo", "group"), ("album", "local")])
async def test_other_stories_do_not_append_photos(owner, mode, source):
    album = await create_album(owner, source=source)
    story = await create_story(owner, album, mode=mode)

    await upload_photo(owner, album)

    assert len(await fetch_slide_item_ids(owner, story)) == 1
    assert await fetch_content_version(owner) == story["contentVersion"]


async def test_each_summary_counts_only_its_own_slides(owner):
    album = await create_album(owner)
    photos = [await upload_photo(owner, album) for _ in range(3)]
    await create_story(owner, album, photos[:1], mode="album")
    await create_story(owner, album, photos[:2])
    await create_story(owner, mode="album")

    summaries = await fetch_items(owner, "/stories")

    assert [summary["slideCount"] for summary in summaries] == [1, 2, 3]


async def test_appending_stops_at_the_slide_limit(owner, runtime):
    album = await create_album(owner)
    photos = await insert_photo_rows(runtime, owner, album, MAX_SLIDE_COUNT + 5)

    story = await create_story(owner, album, photos[-10:], mode="album")

    assert story["slideCount"] == len(story["slides"]) == MAX_SLIDE_COUNT


@pytest.mark.parametrize("upload_state", [UploadState.UPLOADING, UploadState.FAILED])
async def test_only_editors_get_the_slide_of_an_unplayable_video(household, factory, upload_state):
    author = household.relative
    album = await create_album(author)
    video, photo = await upload_video(author, album), await upload_photo(author, album)
    await factory.update_row(MediaItem, UUID(video["id"]), upload_state=upload_state)

    story = await create_story(author, album, [video, photo])

    assert story["cover"]["id"] == photo["id"]
    assert await fetch_slide_item_ids(household.senior, story) == [photo["id"]]
    for editor in (author, household.owner):
        assert await fetch_slide_item_ids(editor, story) == [video["id"], photo["id"]]


async def test_story_of_one_video_reaches_the_senior_once_converted(household, task_queue):
    album = await create_album(household.owner)
    await create_story(household.owner, album, [await upload_video(household.owner, album)])
    stories_while_converting = await fetch_items(household.senior, "/stories")

    await task_queue.run_queued_tasks()

    assert stories_while_converting == []
    assert len(await fetch_items(household.senior, "/stories")) == 1


async def test_content_version_changes_with_everything_that_the_story_shows(
    owner, factory, task_queue
):
    album = await create_album(owner)
    story = await create_story(owner, album, mode="album")
    changes = [
        lambda: edit_story(owner, story, slides=[story["slides"][0] | {"caption": "New"}]),
        lambda: upload_video(owner, album),
        task_queue.run_queued_tasks,
        lambda: owner.client.delete(f"/media/{story['cover']['id']}"),
        lambda: factory.update_row(User, owner.id, display_name="Claire B."),
    ]
    versions = {story["contentVersion"]}

    for apply_change in changes:
        await apply_change()
        versions.add(await fetch_content_version(owner))

    assert len(versions) == len(changes) + 1


async def test_query_count_does_not_grow_with_slides(owner, runtime, record_queries):
    album = await create_album(owner)
    photos = await insert_photo_rows(runtime, owner, album, MAX_SLIDE_COUNT)

    with record_queries() as short_story_statements:
        await fetch_story(owner, await create_story(owner, album, photos[:1]))
    with record_queries() as long_story_statements:
        await fetch_story(owner, await create_story(owner, album, photos))

    assert len(long_story_statements) == len(short_story_statements)


@pytest.mark.parametrize("path", ["/stories", "/albums"])
async def test_list_takes_one_query_after_authentication(owner, record_queries, path):
    for _ in range(3):
        await create_story(owner, mode="album")

    with record_queries() as statements:
        await fetch_items(owner, path)

    assert len(statements) == 2
