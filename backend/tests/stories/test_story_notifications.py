import asyncio
from datetime import timedelta

from tests.media.requests import create_album, fetch_items, fetch_json, upload_photo, upload_video
from tests.stories.requests import create_reaction, create_story, edit_story, fetch_story


async def fetch_notification_texts(account):
    notifications = await fetch_items(account, "/notifications")
    return [(notification["title"], notification["body"]) for notification in notifications]


async def test_new_story_notifies_the_other_members_in_their_languages(household):
    await create_story(household.owner)

    assert await fetch_notification_texts(household.owner) == []
    assert await fetch_notification_texts(household.relative) == [
        ("New story", "A day in the hills by Claire")
    ]
    assert await fetch_notification_texts(household.senior) == [
        ("Nouvelle histoire", "A day in the hills par Claire")
    ]


async def test_notification_arrives_over_the_socket(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    story = await create_story(household.owner, title="{author} & <b>")

    payload = await socket.wait_for_event("notification:created")
    assert (payload["body"], payload["storyId"]) == ("{author} & <b> par Claire", story["id"])


async def test_new_story_makes_devices_refetch(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await create_story(household.owner)

    assert await socket.drain_changed_resources() >= {"stories", "notifications"}


async def test_owners_edit_notifies_the_author_and_not_the_owner(household):
    story = await create_story(household.relative, title="Draft")

    await edit_story(household.owner, story, title="Picnic")

    assert await fetch_notification_texts(household.owner) == [("New story", "Draft by Tom")]
    assert await fetch_notification_texts(household.relative) == [
        ("Story updated", "Picnic by Tom")
    ]


async def test_unchanged_save_emits_nothing(household, connect_socket):
    story = await create_story(household.owner)
    socket = await connect_socket(household.senior.token)

    (await edit_story(household.owner, story)).raise_for_status()

    assert await socket.drain_events() == []


async def test_refused_save_emits_nothing(household, connect_socket):
    story = await create_story(household.owner)
    socket = await connect_socket(household.senior.token)

    await edit_story(household.owner, story, title="Late", updatedAt=story["updatedAt"])

    assert await socket.drain_events() == []


async def test_saving_appended_slides_back_is_not_a_change(household, push_recorder):
    album = await create_album(household.owner)
    story = await create_story(household.owner, album, mode="album")
    await upload_photo(household.relative, album)
    push_recorder.notifications.clear()

    response = await edit_story(household.owner, await fetch_story(household.owner, story))

    assert (response.json()["slideCount"], push_recorder.notifications) == (2, [])


async def test_story_of_videos_is_announced_once_when_it_can_play(household, task_queue):
    album = await create_album(household.owner)
    videos = [await upload_video(household.owner, album) for _ in range(2)]
    await create_story(household.owner, album, videos, title="Clips")
    texts_while_converting = await fetch_notification_texts(household.relative)

    await task_queue.run_queued_tasks()

    assert texts_while_converting == []
    assert await fetch_notification_texts(household.relative) == [("New story", "Clips by Claire")]


async def test_story_on_an_empty_album_is_announced_with_its_first_photo(household):
    await create_story(household.relative)
    album = await create_album(household.owner)
    await create_story(household.owner, album, [], mode="album", title="Trip")
    texts_while_empty = await fetch_notification_texts(household.relative)

    await upload_photo(household.owner, album)

    assert texts_while_empty == []
    assert await fetch_notification_texts(household.relative) == [("New story", "Trip by Claire")]


async def test_repeated_reactions_notify_the_author_once(household):
    story = await create_story(household.owner)

    await asyncio.gather(*(create_reaction(household.senior, story) for _ in range(3)))

    reaction_user_ids = (await fetch_story(household.owner, story))["reactionUserIds"]
    assert reaction_user_ids == [str(household.senior.id)]
    assert await fetch_notification_texts(household.owner) == [
        ("Odette loved your story", "A day in the hills")
    ]


async def test_authors_own_reaction_sends_no_notification(owner):
    await create_reaction(owner, await create_story(owner))

    assert await fetch_notification_texts(owner) == []


async def test_reaction_to_a_deleted_story_is_accepted_without_a_notification(household):
    story = await create_story(household.owner)
    await household.owner.client.delete(f"/stories/{story['id']}")

    await create_reaction(household.senior, story)

    assert await fetch_notification_texts(household.owner) == []


async def test_notifications_are_paged_newest_first(household):
    story_ids = [(await create_story(household.owner))["id"] for _ in range(3)]

    first_page = await fetch_json(household.relative, "/notifications", limit=2)
    last_page = await fetch_json(
        household.relative, "/notifications", cursor=first_page["nextCursor"]
    )

    notifications = first_page["items"] + last_page["items"]
    assert [notification["storyId"] for notification in notifications] == story_ids[::-1]
    assert last_page["nextCursor"] is None


async def test_notifications_are_purged_after_90_days(household, task_queue, clock):
    await create_story(household.owner, title="Old")
    clock.shift(timedelta(days=91))
    await create_story(household.owner, title="Recent")

    await task_queue.run_task("purge_notifications")

    assert await fetch_notification_texts(household.relative) == [("New story", "Recent by Claire")]
