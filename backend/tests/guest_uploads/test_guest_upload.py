import asyncio
from datetime import timedelta
from uuid import UUID

import limits
import pytest

from app.models.media.upload_link import UploadLink
from app.services.guest_uploads.guest_service import GUEST_REQUEST_LIMIT
from app.services.guest_uploads.link_access_service import MAX_LINK_BYTE_SIZE, MAX_LINK_PHOTO_COUNT
from tests.guest_uploads.requests import (
    fetch_pending_ids,
    get_link_token,
    post_guest_photo,
    review_photos,
    upload_guest_photo,
)
from tests.media.media_files import encode_video
from tests.media.multipart_bodies import CLOSING_BOUNDARY, FILE_PART, HEADERS, ID_PART, post_chunks
from tests.media.requests import (
    build_media_path,
    fetch_items,
    fetch_json,
    list_item_directories,
    upload_photo,
)
from tests.support.responses import get_error

BODY_CHUNKS = [ID_PART, FILE_PART, CLOSING_BOUNDARY]


async def test_link_description_includes_nothing_from_the_album(creator, album, link, guest):
    await upload_photo(creator, album)

    assert await fetch_json(guest, "/guest/link") == {
        "albumTitle": "Summer",
        "reviewerName": "Tom",
        "expiresAt": link["expiresAt"],
        "maxPhotoByteSize": 100 * 1024**2,
    }


async def test_link_token_is_not_a_session_token(album, guest):
    assert get_error(await guest.client.get(build_media_path(album))) == (401, "invalid_token")


async def test_truncated_token_is_refused_before_the_body_is_read(build_client, link):
    client = build_client(get_link_token(link)[:-1])

    response, read_chunk_count = await post_chunks(client, "/guest/photos", BODY_CHUNKS)

    assert (get_error(response), read_chunk_count) == ((401, "invalid_link"), 0)


@pytest.mark.parametrize(
    ("link_values", "expected_error"),
    [
        ({"is_revoked": True}, (403, "link_revoked")),
        ({"photo_count": MAX_LINK_PHOTO_COUNT}, (413, "link_quota_exceeded")),
        ({"stored_byte_size": MAX_LINK_BYTE_SIZE}, (413, "link_quota_exceeded")),
    ],
)
async def test_unusable_link_is_refused_before_the_body_is_read(
    factory, link, guest, link_values, expected_error
):
    await factory.update_row(UploadLink, UUID(link["id"]), **link_values)

    response, read_chunk_count = await post_chunks(guest.client, "/guest/photos", BODY_CHUNKS)

    assert (get_error(response), read_chunk_count) == (expected_error, 0)


async def test_rate_limit_is_checked_before_the_body_is_read(guest, monkeypatch):
    monkeypatch.setattr(GUEST_REQUEST_LIMIT, "rate", limits.parse("1/hour"))
    await upload_guest_photo(guest)

    response, read_chunk_count = await post_chunks(guest.client, "/guest/photos", BODY_CHUNKS)

    assert (get_error(response), read_chunk_count) == ((429, "rate_limited"), 0)


async def test_revocation_during_an_upload_refuses_it(creator, link, guest, settings):
    async def stream_body():
        yield ID_PART + FILE_PART
        await creator.client.delete(f"/upload-links/{link['id']}")
        yield CLOSING_BOUNDARY

    response = await guest.client.post("/guest/photos", content=stream_body(), headers=HEADERS)

    assert get_error(response) == (403, "link_revoked")
    assert list_item_directories(settings) == []


async def test_quota_holds_under_parallel_uploads(factory, link, guest, settings):
    await factory.update_row(UploadLink, UUID(link["id"]), photo_count=MAX_LINK_PHOTO_COUNT - 3)

    responses = await asyncio.gather(*(post_guest_photo(guest) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [413] * 5
    assert len(list_item_directories(settings)) == 3


async def test_video_is_refused_and_uses_no_quota(creator, link, guest):
    assert get_error(await post_guest_photo(guest, encode_video())) == (415, "unsupported_media")
    assert await fetch_items(creator, "/upload-links") == [link]


async def test_replay_is_counted_once(creator, link, guest):
    media_id = await upload_guest_photo(guest)

    await post_guest_photo(guest, media_id=media_id)

    assert await fetch_items(creator, "/upload-links") == [link | {"photoCount": 1}]


@pytest.mark.parametrize("decision", ["accept", "reject"])
async def test_replay_after_a_review_does_not_reveal_or_undo_it(creator, guest, decision):
    media_id = await upload_guest_photo(guest)
    await review_photos(creator, decision, media_id)

    assert (await post_guest_photo(guest, media_id=media_id)).status_code == 204
    assert await fetch_pending_ids(creator) == []


async def test_parallel_batch_notifies_only_the_creator_once(creator, guest, push_recorder):
    guest.client.params = {"guestName": " Tante\nZoé "}

    await asyncio.gather(*(upload_guest_photo(guest) for _ in range(5)))

    assert push_recorder.notifications == [
        (creator.id, "Tante Zoé sent photos", "Open the album “Summer” to review them.")
    ]


async def test_later_batch_notifies_again(guest, push_recorder, clock):
    await upload_guest_photo(guest)
    clock.shift(timedelta(minutes=11))
    await upload_guest_photo(guest)

    titles = [notification.title for notification in push_recorder.notifications]
    assert titles == ["A guest sent photos"] * 2


async def test_later_replay_does_not_notify(guest, push_recorder, clock):
    media_id = await upload_guest_photo(guest)
    clock.shift(timedelta(minutes=11))
    await post_guest_photo(guest, media_id=media_id)

    assert len(push_recorder.notifications) == 1
