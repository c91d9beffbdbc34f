"""What a device needs to refetch one story or event, and not its whole list."""

from uuid import uuid4

from tests.media.requests import create_album, fetch_items, fetch_json, upload_photo
from tests.stories.requests import create_reaction, create_story, edit_story
from tests.support.live_server import build_change_event


async def fetch_filtered_items(account, path, row):
    return (await fetch_json(account, path, id=row["id"]))["items"]


async def create_event(account):
    time = "2027-03-01T10:00:00"
    body = {"title": "Visit", "start": time, "end": time, "updatedAt": f"{time}Z"}
    return (await account.client.put(f"/events/{uuid4()}", json=body)).raise_for_status().json()


async def test_story_edit_names_its_row(household, connect_socket):
    story = await create_story(household.owner)
    socket = await connect_socket(household.senior.token)

    await edit_story(household.owner, story, title="Edited")

    assert build_change_event("stories", story["id"]) in await socket.drain_events()


async def test_reaction_names_the_row_of_its_story(household, connect_socket):
    story = await create_story(household.owner)
    socket = await connect_socket(household.owner.token)

    await create_reaction(household.senior, story)

    assert build_change_event("stories", story["id"]) in await socket.drain_events()


async def test_upload_names_the_row_of_its_whole_album_story(owner, connect_socket):
    album = await create_album(owner)
    story = await create_story(owner, album, mode="album")
    socket = await connect_socket(owner.token)

    await upload_photo(owner, album)

    assert build_change_event("stories", story["id"]) in await socket.drain_events()


async def test_removed_photo_names_the_row_of_its_story(owner, connect_socket):
    await create_story(owner)
    story = await create_story(owner)
    socket = await connect_socket(owner.token)

    await owner.client.delete(f"/media/{story['cover']['id']}")

    assert build_change_event("stories", story["id"]) in await socket.drain_events()


async def test_id_filter_lists_one_story(owner):
    await create_story(owner)
    await create_story(owner)
    _, summary = await fetch_items(owner, "/stories")

    assert await fetch_filtered_items(owner, "/stories", summary) == [summary]


async def test_id_filter_lists_one_event(owner):
    event = await create_event(owner)
    await create_event(owner)

    assert await fetch_filtered_items(owner, "/events", event) == [event]


async def test_id_filter_omits_story_that_the_whole_list_omits(household):
    empty_story = await create_story(household.owner, items=[])

    assert await fetch_filtered_items(household.senior, "/stories", empty_story) == []


async def test_id_filter_omits_story_of_another_group(owner, household):
    story = await create_story(owner)

    assert await fetch_filtered_items(household.owner, "/stories", story) == []
