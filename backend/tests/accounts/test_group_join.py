"""A senior who signed in by e-mail enters a pairing code."""

import pytest
from sqlalchemy import select

from app.clock import get_current_time
from app.models.group import Group
from app.models.media.album import Album, AlbumSource
from app.models.media.media_item import MediaItem, MediaKind, UploadState
from app.models.messages.inbox import Inbox
from app.models.user import Role, User
from app.services.media import storage
from tests.accounts.requests import build_profile_body, fetch_group, join_group
from tests.media.requests import create_album, fetch_json, upload_video
from tests.messages.requests import accept_named_senders_only, enable_messaging
from tests.support.responses import get_error


@pytest.fixture
async def senior(factory, settings):
    """Alone in an own group, with one album and a profile photo."""
    senior = await factory.create_senior_owner()
    album = Album(
        group_id=senior.group_id,
        title="Garden",
        source=AlbumSource.GROUP,
        updated_at=get_current_time(),
    )
    photo = MediaItem(
        group_id=senior.group_id,
        kind=MediaKind.PHOTO,
        storage_key="profile-photo",
        stored_byte_size=1,
        upload_state=UploadState.DONE,
    )
    storage.get_item_directory(settings, photo.storage_key).mkdir(parents=True)
    await factory.insert_rows(album, photo)
    await factory.update_row(User, senior.id, photo_id=photo.id)
    return senior


async def test_senior_becomes_paired_senior_of_group(senior, owner, build_client):
    session = (await join_group(senior, owner)).json()

    group = (await build_client(session["token"]).get("/group")).json()
    assert (group["id"], group["seniorUserId"]) == (str(owner.group_id), str(senior.id))
    assert session["user"]["isPaired"] is True


async def test_content_of_sole_member_moves(senior, owner, fetch_rows):
    await join_group(senior, owner)

    assert await fetch_rows(select(Album.group_id)) == [owner.group_id]
    assert await fetch_rows(select(Group.id)) == [owner.group_id]


async def test_active_plan_of_sole_member_moves(factory, senior, owner):
    await factory.grant_plan(senior.group_id)

    await join_group(senior, owner)

    assert (await fetch_group(owner))["planStatus"] == "active"


async def test_phone_number_of_sole_member_moves(factory, senior, owner):
    await factory.update_row(Group, senior.group_id, phone_number="+14385550100")

    await join_group(senior, owner)

    assert (await fetch_group(owner))["phoneNumber"] == "+14385550100"


@pytest.mark.parametrize("target_has_inbox", [False, True])
async def test_moved_phone_number_still_accepts_named_senders_only(
    factory, senior, owner, target_has_inbox
):
    await enable_messaging(factory, senior.group_id)
    await accept_named_senders_only(senior)
    if target_has_inbox:
        await factory.insert_rows(Inbox(group_id=owner.group_id, accepts_named_senders_only=False))

    await join_group(senior, owner)

    assert (await fetch_json(owner, "/group/inbox"))["acceptsNamedSendersOnly"] is True


async def test_video_that_moves_during_its_conversion_is_announced_to_the_new_group(
    senior, owner, task_queue, connect_socket, monkeypatch
):
    await upload_video(senior, await create_album(senior))
    socket = await connect_socket(owner.token)
    delete_directories = storage.delete_directories

    async def join_group_before_cleanup(directories):
        await join_group(senior, owner)
        await socket.drain_events()
        await delete_directories(directories)

    monkeypatch.setattr(storage, "delete_directories", join_group_before_cleanup)

    await task_queue.run_queued_tasks()

    assert "albumMedia" in await socket.drain_changed_resources()


async def test_members_refetch_moved_content(senior, owner, connect_socket):
    socket = await connect_socket(owner.token)

    await join_group(senior, owner)

    assert await socket.drain_changed_resources() >= {"group", "albums"}


async def test_open_socket_follows_group_change(senior, owner, connect_socket):
    socket = await connect_socket(senior.token)
    await join_group(senior, owner)
    await socket.drain_events()

    await owner.client.put("/me", json=build_profile_body(relationship="daughter"))

    assert "group" in await socket.drain_changed_resources()


async def test_previous_senior_leaves_group(senior, household):
    await join_group(senior, household.owner)

    members = (await fetch_group(household.owner))["members"]
    assert [member["id"] for member in members if member["role"] == "senior"] == [str(senior.id)]


async def test_device_of_previous_senior_is_revoked(senior, household):
    await join_group(senior, household.owner)

    assert get_error(await household.senior.client.get("/me")) == (401, "session_revoked")


async def test_paired_device_can_enter_code_of_own_group(household):
    response = await join_group(household.senior, household.owner)

    assert response.json()["user"]["id"] == str(household.senior.id)


async def test_family_member_cannot_join_with_pairing_code(household, owner):
    assert get_error(await join_group(household.relative, owner)) == (403, "senior_required")


async def test_owner_with_other_members_cannot_join(factory, senior, household):
    await factory.create_member(senior.group_id)

    response = await join_group(senior, household.owner)

    assert get_error(response) == (422, "ownership_transfer_required")
    assert (await household.senior.client.get("/me")).status_code == 200


async def test_senior_who_owns_group_cannot_be_replaced(factory, senior):
    other_senior = await factory.create_owner(role=Role.SENIOR)

    assert get_error(await join_group(other_senior, senior)) == (422, "ownership_transfer_required")


async def test_removed_senior_owns_new_group(factory, senior, owner):
    await join_group(senior, owner)

    await owner.client.delete(f"/group/members/{senior.id}")

    assert (await fetch_group(await factory.create_session(senior)))["ownerId"] == str(senior.id)


async def test_profile_photo_moves_with_removed_senior(factory, senior, owner, fetch_rows):
    await join_group(senior, owner)

    await owner.client.delete(f"/group/members/{senior.id}")

    new_group = await fetch_group(await factory.create_session(senior))
    [photo] = await fetch_rows(select(MediaItem))
    assert new_group["members"][0]["photo"]["id"] == str(photo.id)
    assert str(photo.group_id) == new_group["id"]


async def test_album_of_removed_senior_stays_in_group(senior, owner, fetch_rows):
    await join_group(senior, owner)

    (await owner.client.delete(f"/group/members/{senior.id}")).raise_for_status()

    assert await fetch_rows(select(Album.group_id)) == [owner.group_id]
