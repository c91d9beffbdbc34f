"""The limits that have resource-specific enforcement."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.clock import get_current_time
from app.models.idempotency_record import IdempotencyRecord
from app.models.media.media_item import MediaItem
from app.models.messages.inbound_message import InboundMessage
from app.models.messages.message_sender import MessageSender
from app.models.notification import Notification
from app.models.stories.play_log import PlayLog
from app.models.stories.story import StorySlide
from app.models.user import User
from app.services.limits import album_slide_limit_service
from tests.accounts.requests import accept_invite, create_invite, pair_new_device, post_invite
from tests.calendar.requests import build_notice_card_body, build_put_request
from tests.media.multipart_bodies import CLOSING_BOUNDARY, FILE_PART, ID_PART, post_chunks
from tests.media.requests import (
    build_media_path,
    create_album,
    fetch_items,
    list_item_directories,
    post_upload,
    upload_photo,
)
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    enable_messaging,
    enable_webhook,
    encode_delivery,
    post_webhook,
)
from tests.stories.requests import create_story, edit_story, log_play, put_new_story
from tests.support.responses import get_limit_error


@pytest.fixture
async def album(owner):
    return await create_album(owner)


async def save_card_with_keys(owner, keys):
    card_id = uuid4()
    for key in keys:
        body = build_notice_card_body(value=key) | {"id": str(card_id)}
        request = build_put_request(owner, "/notice-cards", body)
        request.headers["Idempotency-Key"] = key
        (await owner.client.send(request)).raise_for_status()
    return card_id


async def test_upload_past_the_item_limit_is_refused_before_its_end(owner, album, set_limit):
    set_limit(MediaItem, max_row_count=1)
    await upload_photo(owner, album)
    chunks = [ID_PART, FILE_PART, CLOSING_BOUNDARY]

    response, read_chunk_count = await post_chunks(owner.client, build_media_path(album), chunks)

    assert get_limit_error(response) == (422, "row_limit_exceeded", "media_items", 1)
    assert read_chunk_count == 2


async def test_slides_of_all_stories_share_a_limit(owner, album, set_limit):
    set_limit(StorySlide, max_row_count=3)
    photos = [await upload_photo(owner, album)] * 2
    await create_story(owner, album, photos)

    response = await put_new_story(owner, album, photos)

    assert get_limit_error(response) == (422, "row_limit_exceeded", "story_slides", 3)


async def test_captions_share_a_text_limit(owner, album, set_limit):
    set_limit(StorySlide, max_text_byte_size=600)
    slides = [{"mediaItemId": (await upload_photo(owner, album))["id"], "caption": "c" * 400}]
    await create_story(owner, album, [], slides=slides)

    response = await put_new_story(owner, album, slides=slides)

    assert get_limit_error(response) == (422, "text_limit_exceeded", "story_slides", 600)


async def test_story_past_the_slide_limits_can_change_a_caption(owner, album, set_limit):
    story = await create_story(owner, album)
    set_limit(StorySlide, max_row_count=0, max_text_byte_size=1)

    response = await edit_story(owner, story, slides=[story["slides"][0] | {"caption": "At last"}])

    assert response.json()["slides"][0]["caption"] == "At last"


@pytest.mark.parametrize("addition", ["story", "photo"])
async def test_whole_album_stories_count_their_albums_photos(owner, album, monkeypatch, addition):
    monkeypatch.setattr(album_slide_limit_service, "MAX_ALBUM_SLIDE_COUNT", 2)
    await upload_photo(owner, album)
    for _ in range(2):
        await create_story(owner, album, [], mode="album")

    if addition == "story":
        response = await put_new_story(owner, album, mode="album")
    else:
        response = await post_upload(owner, build_media_path(album))

    assert get_limit_error(response) == (422, "row_limit_exceeded", "story_slides", 2)


async def test_group_at_the_member_limit_refuses_invite_and_acceptance(factory, owner, set_limit):
    await factory.grant_plan(owner.group_id)
    invitee = await factory.create_owner()
    invite = await create_invite(owner, invitee.email)
    set_limit(User, max_row_count=1)

    responses = [await post_invite(owner), await accept_invite(invitee, invite)]

    assert set(map(get_limit_error, responses)) == {(422, "row_limit_exceeded", "users", 1)}


async def test_full_group_still_pairs_its_senior(owner, build_client, set_limit):
    set_limit(User, max_row_count=1)

    senior = await pair_new_device(build_client, owner)

    assert (await senior.client.get("/group")).status_code == 200


@pytest.mark.parametrize("model", [InboundMessage, MessageSender])
async def test_refused_message_stores_no_photo(
    factory, owner, client, settings, monkeypatch, set_limit, model
):
    enable_webhook(monkeypatch, settings)
    await enable_messaging(factory, owner.group_id)
    await deliver_message(client)
    set_limit(model, max_row_count=1)

    delivery = encode_delivery(fromNumber="+15145550118", photos=[ENCODED_PHOTO])
    response = await post_webhook(client, delivery)

    assert get_limit_error(response) == (422, "row_limit_exceeded", model.__tablename__, 1)
    assert list_item_directories(settings) == []


async def test_play_past_the_limit_replaces_the_groups_oldest(
    factory, owner, set_limit, fetch_rows
):
    set_limit(PlayLog, max_row_count=2)
    other_owner = await factory.create_owner()
    for account, ages in ((other_owner, [9]), (owner, [2, 3, 1])):
        story = await create_story(account)
        for age in ages:
            started_at = get_current_time() - timedelta(days=age)
            await log_play(account, story, startedAt=started_at.isoformat(), secondsWatched=age)

    assert set(await fetch_rows(select(PlayLog.seconds_watched))) == {9, 2, 1}


async def test_repeated_edits_keep_the_newest_notifications(household, set_limit):
    set_limit(Notification, max_row_count=2)
    story = await create_story(household.owner)

    await edit_story(household.owner, story, title="Renamed")

    notifications = await fetch_items(household.relative, "/notifications")
    assert [notification["body"] for notification in notifications] == ["Renamed by Claire"]


async def test_row_keeps_its_newest_idempotency_keys(owner, set_limit, fetch_rows):
    set_limit(IdempotencyRecord, max_row_count=2)

    await save_card_with_keys(owner, ["a", "b", "c"])

    assert set(await fetch_rows(select(IdempotencyRecord.key))) == {"b", "c"}


async def test_tombstone_keeps_no_idempotency_key(owner, fetch_rows):
    card_id = await save_card_with_keys(owner, ["a"])

    await owner.client.delete(f"/notice-cards/{card_id}")

    assert await fetch_rows(select(IdempotencyRecord)) == []
