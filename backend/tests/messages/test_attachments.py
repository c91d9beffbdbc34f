import pytest

from app.services.messages.delivery_service import MAX_PHOTO_COUNT
from tests.media.media_files import encode_photo, encode_recording, encode_video
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    encode_base64,
    encode_delivery,
    fetch_messages,
    post_webhook,
)
from tests.support.responses import get_error

LAYOUT = '<smil><body><par dur="5s"><img src="a.jpg"/></par></body></smil>'
ENCODED_LAYOUT = encode_base64(LAYOUT.encode())
XML_PROLOG = '<?xml version="1.0"?>\r\n<!DOCTYPE smil PUBLIC "-//W3C//DTD SMIL 2.0//EN">'


async def deliver_parts(client, household, *contents):
    await deliver_message(client, body=None, photos=list(map(encode_base64, contents)))
    [message] = await fetch_messages(household.senior)
    return message


@pytest.mark.parametrize(
    "layout",
    [
        LAYOUT.encode(),
        f"\n <!-- a > b -->{LAYOUT.upper()}".encode(),
        (XML_PROLOG + LAYOUT).encode("utf-8-sig"),
        (XML_PROLOG + LAYOUT).encode("utf-16"),
    ],
    ids=["plain", "comment", "prolog", "UTF-16"],
)
async def test_layout_part_is_not_an_attachment(client, household, layout):
    message = await deliver_parts(client, household, layout, encode_photo())

    assert (len(message["photos"]), message["rejectedPhotoCount"]) == (1, 0)


async def test_layout_part_does_not_count_toward_the_photo_limit(client, household):
    await deliver_message(client, photos=[ENCODED_LAYOUT] + [ENCODED_PHOTO] * MAX_PHOTO_COUNT)

    [message] = await fetch_messages(household.senior)
    assert len(message["photos"]) == MAX_PHOTO_COUNT


async def test_message_with_only_a_layout_part_is_empty(client, household):
    response = await post_webhook(client, encode_delivery(body=None, photos=[ENCODED_LAYOUT]))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("build_content", "expected_kinds"),
    [
        (lambda: encode_video(size=(176, 144), container_format="3gp", codec="h263"), ["video"]),
        (lambda: encode_video(container_format="mov", audio_codec="aac"), ["video"]),
        (lambda: encode_recording(container_format="3gp"), ["audio"]),
        (lambda: encode_recording(container_format="mp3", codec="mp3"), ["audio"]),
        (lambda: encode_recording(container_format="adts"), ["audio"]),
        (lambda: b"#!AMR\n\x3c" + bytes(31), ["audio"]),
        (lambda: "begin:vcard\nFN:Clinique\nend:vcard".encode("utf-8-sig"), ["contact"]),
        (lambda: b"BEGIN:VCALENDAR\r\nEND:VCALENDAR", ["calendar"]),
        (lambda: b"%PDF-1.7", ["document"]),
        (lambda: encode_photo()[:200], ["photo"]),
        (lambda: encode_video()[:40], []),
        (lambda: b"<html>smil</html>", []),
    ],
)
async def test_message_names_the_kind_that_it_left_out(
    client, household, build_content, expected_kinds
):
    message = await deliver_parts(client, household, build_content())

    assert (message["rejectedPhotoCount"], message["rejectedAttachmentKinds"]) == (
        1,
        expected_kinds,
    )
