from tests.media.requests import list_item_directories
from tests.messages.requests import ENCODED_PHOTO, deliver_message, fetch_bodies, fetch_messages
from tests.support.responses import get_error


async def receive_message(household, **fields):
    await deliver_message(household.owner.client, **fields)
    return (await fetch_messages(household.owner))[0]


async def delete_message(account, message):
    return await account.client.delete(f"/messages/{message['id']}")


async def test_family_member_deletes_one_message(household):
    await receive_message(household, body="See you on Sunday")
    message = await receive_message(household, body="Your parcel is waiting")

    await delete_message(household.relative, message)

    assert await fetch_bodies(household.senior) == ["See you on Sunday"]


async def test_senior_cannot_delete_message(household):
    response = await delete_message(household.senior, await receive_message(household))

    assert get_error(response) == (403, "family_required")


async def test_deletion_removes_only_photo_files_of_that_message(household, settings):
    await receive_message(household, photos=[ENCODED_PHOTO])
    expected_directories = list_item_directories(settings)
    message = await receive_message(household, photos=[ENCODED_PHOTO])

    await delete_message(household.owner, message)

    assert list_item_directories(settings) == expected_directories


async def test_repeated_deletion_succeeds(household):
    message = await receive_message(household)
    await delete_message(household.owner, message)

    assert (await delete_message(household.relative, message)).status_code == 204


async def test_deletion_notifies_senior_device(household, connect_socket):
    message = await receive_message(household)
    socket = await connect_socket(household.senior.token)

    await delete_message(household.owner, message)

    assert "messages" in await socket.drain_changed_resources()
