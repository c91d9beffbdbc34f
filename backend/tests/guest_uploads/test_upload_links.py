from datetime import timedelta

import pytest

from tests.guest_uploads.requests import (
    create_link,
    fetch_pending_ids,
    post_guest_photo,
    post_link,
    upload_guest_photo,
)
from tests.media.requests import create_album, fetch_items, list_item_directories
from tests.support.responses import get_error


async def test_token_is_only_in_the_url_fragment(link, settings):
    assert link["url"].partition("#")[0] == f"{settings.public_url}/guest/upload"


async def test_repeated_creation_returns_the_active_link(creator, album, link):
    assert await create_link(creator, album) == link


async def test_creation_after_revocation_returns_a_new_url(creator, album, link):
    await creator.client.delete(f"/upload-links/{link['id']}")

    assert (await create_link(creator, album))["url"] != link["url"]


async def test_senior_cannot_create_a_link(household, album):
    assert get_error(await post_link(household.senior, album)) == (403, "family_required")


async def test_link_requires_a_group_album(creator):
    album = await create_album(creator, source="local")

    assert get_error(await post_link(creator, album)) == (422, "validation_failed")


async def test_only_the_creator_and_the_owner_list_a_link(household, creator, link):
    assert await fetch_items(creator, "/upload-links") == [link]
    assert await fetch_items(household.owner, "/upload-links") == [link]
    assert await fetch_items(household.senior, "/upload-links") == []


async def test_another_member_cannot_revoke_a_link(household, factory, link):
    member = await factory.create_member(household.group_id)

    response = await member.client.delete(f"/upload-links/{link['id']}")

    assert get_error(response) == (403, "author_or_owner_required")


async def test_link_revoked_by_the_owner_refuses_uploads(household, link, guest):
    await household.owner.client.delete(f"/upload-links/{link['id']}")

    assert get_error(await post_guest_photo(guest)) == (403, "link_revoked")


async def test_revocation_keeps_pending_photos(creator, link, guest):
    media_id = await upload_guest_photo(guest)

    await creator.client.delete(f"/upload-links/{link['id']}")

    assert await fetch_pending_ids(creator) == [media_id]


async def test_link_accepts_uploads_after_13_days(guest, clock):
    clock.shift(timedelta(days=13))

    assert (await post_guest_photo(guest)).status_code == 204


async def test_link_expires_after_14_days(guest, clock):
    clock.shift(timedelta(days=14, minutes=1))

    assert get_error(await post_guest_photo(guest)) == (403, "link_expired")


@pytest.mark.usefixtures("link")
async def test_expired_link_is_not_listed(creator, clock):
    clock.shift(timedelta(days=14, minutes=1))

    assert await fetch_items(creator, "/upload-links") == []


async def test_deleting_the_album_revokes_its_link(creator, album, guest):
    await creator.client.delete(f"/albums/{album['id']}")

    assert get_error(await post_guest_photo(guest)) == (403, "link_revoked")


async def test_deleting_the_album_deletes_its_pending_photos(creator, album, guest, settings):
    await upload_guest_photo(guest)

    await creator.client.delete(f"/albums/{album['id']}")

    assert list_item_directories(settings) == []


async def test_deleting_another_album_keeps_pending_photos(creator, guest):
    media_id = await upload_guest_photo(guest)
    other_album = await create_album(creator)
    await create_link(creator, other_album)

    await creator.client.delete(f"/albums/{other_album['id']}")

    assert await fetch_pending_ids(creator) == [media_id]
