from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.services.media.pipelines.capture_time import (
    find_file_name_capture_time,
    find_video_capture_time,
    find_xmp_capture_time,
    select_taken_at,
)
from tests.media.media_files import build_exif, encode_photo, encode_video

CAPTURE_TIME = datetime(2024, 2, 3, 14, 22, 33)
CAPTURE_DATE = datetime(2024, 2, 3)


@pytest.mark.parametrize(
    "file_name",
    [
        "WhatsApp Image 2024-02-03 at 14.22.33 (2).jpeg",
        "WhatsApp Video 2024-02-03 at 2.22.33 PM.mp4",
        "WhatsApp Bild 2024-02-03 um 14.22.33_0a1b2c3d.jpg",
        "00000012-PHOTO-2024-02-03-14-22-33.jpg",
        "signal-2024-02-03-142233_002.jpeg",
        "signal-2024-02-03-14-22-33-123.jpg",
        "photo_2024-02-03_14-22-33.jpg",
        "viber_image_2024-02-03_14-22-33-123.jpg",
        "Screenshot_20240203-142233.png",
        "Screenshot_20240203_142233_Chrome.jpg",
        "Screenshot_2024-02-03-14-22-33-123_com.whatsapp.jpg",
        "Screenshot 2024-02-03 142233.png",
        "Screenshot 2024-02-03 at 2.22.33\u202fPM.png",
        "Screen Shot 2024-02-03 at 2.22.33 p.m..png",
        "Screenshot from 2024-02-03 14-22-33.png",
        "Capture d’écran, le 2024-02-03 à 14.22.33.png",
        "Capture d’e\u0301cran 2024-02-03 a\u0300 14.22.33.png",
        "IMG_20240203_142233.jpg",
        "IMG20240203142233.jpg",
        "20240203_142233.heic",
    ],
)
def test_file_name_gives_a_date_and_time(file_name):
    assert find_file_name_capture_time(file_name) == CAPTURE_TIME


@pytest.mark.parametrize(
    "file_name",
    [
        "IMG-20240203-WA0001.jpg",
        "Copy of VID-20240203-WA0012 (1).mp4",
        "Screenshot_20240203.png",
        "Scandinavia 2024-02-03.jpg",
        "2024-02-03 001.jpg",
        "2024-02-03 998877.jpg",
        "2024-02-03 12345.jpg",
    ],
)
def test_file_name_without_a_time_gives_midnight(file_name):
    assert find_file_name_capture_time(file_name) == CAPTURE_DATE


def test_twelve_am_is_the_first_hour():
    capture_time = find_file_name_capture_time("Screenshot 2024-02-03 at 12.05.00 AM.png")

    assert capture_time == datetime(2024, 2, 3, 0, 5)


def test_pixel_file_name_is_in_utc():
    capture_time = find_file_name_capture_time("PXL_20240203_142233123.MP.jpg")

    assert capture_time == CAPTURE_TIME.replace(tzinfo=UTC)


@pytest.mark.parametrize(
    "file_name",
    [
        "",
        "IMG_2012.jpg",
        "DSC20120304.JPG",
        "IMG_20120304.jpg",
        "IMG_20120304_0001.jpg",
        "20120304.jpg",
        "P1010203.JPG",
        "received_2012030414223312.jpeg",
        "20120304_10151234567890_1234_n.jpg",
        "FB_IMG_1706970153000.jpg",
        "20120304-1422-4333-8444-555555555555.jpg",
        "03-02-2024.jpg",
        "IMG-20240230-WA0001.jpg",
        "IMG_19700101_000012.jpg",
        "Trip 2024-02-03 to 2024-02-10.jpg",
        "Scan 2024-02-03 14.22.33.jpg",
        "Numérisation_20240203_142233.jpg",
    ],
)
def test_file_name_without_an_unambiguous_date_gives_none(file_name):
    assert find_file_name_capture_time(file_name) is None


@pytest.mark.parametrize(
    ("xmp", "expected_time"),
    [
        (b"<photoshop:DateCreated>2024-02-03T14:22:33</photoshop:DateCreated>", CAPTURE_TIME),
        (b'<rdf:Description exif:DateTimeOriginal="2024-02-03T14:22:33.64+03:00"/>', CAPTURE_TIME),
        (b"<rdf:Description xap:CreateDate='2024-02-03T14:22:33' \xff", CAPTURE_TIME),
        (
            b'<x xmp:CreateDate="2025-01-01T10:00" photoshop:DateCreated="2024-02-03"/>',
            CAPTURE_DATE,
        ),
        (b'<x exif:DateTimeOriginal="0000-00-00" xmp:CreateDate="2024-02-03"/>', CAPTURE_DATE),
        (b'<x photoshop:DateCreated="1962"/>', None),
        (b'<x xmp:CreatorTool="VueScan" xmp:CreateDate="2024-02-03T14:22:33"/>', None),
        (b'<x xmp:ModifyDate="2024-02-03T14:22" xmp:MetadataDate="2024-02-03T14:22"/>', None),
    ],
)
def test_xmp_gives_its_capture_time(xmp, expected_time):
    assert find_xmp_capture_time(xmp) == expected_time


@pytest.mark.parametrize(
    ("tags", "expected_time"),
    [
        ({"creation_time": "2024-02-03T14:22:33.000000Z"}, CAPTURE_TIME.replace(tzinfo=UTC)),
        # AVI stores the camera's wall-clock time.
        ({"creation_time": "2024-02-03 14:22:33"}, CAPTURE_TIME),
        (
            {
                "creation_time": "2025-01-01T10:00:00.000000Z",
                "com.apple.quicktime.creationdate": "2024-02-03T14:22:33+0300",
            },
            CAPTURE_TIME,
        ),
        ({}, None),
    ],
)
def test_video_tags_give_their_capture_time(tags, expected_time):
    assert find_video_capture_time(tags) == expected_time


@pytest.mark.parametrize(
    "creation_time",
    [
        "1904-01-01T00:00:00Z",
        "1969-12-31T19:00:00Z",
        "1970-01-01T00:00:00Z",
        "1970-01-09T03:12:45Z",
        "1980-01-01T00:00:00Z",
        "2000-01-01T00:03:12Z",
        "2001-01-01T00:00:00Z",
    ],
)
def test_unset_video_clock_gives_none(creation_time):
    assert find_video_capture_time({"creation_time": creation_time}) is None


@pytest.mark.parametrize(("month", "expected_hour"), [(1, 11), (8, 12)])
def test_instant_becomes_the_wall_clock_time_of_the_zone(month, expected_hour):
    instant = datetime(2024, month, 16, 16, 39, tzinfo=UTC)

    taken_at = select_taken_at(instant, "", "America/Toronto")

    assert taken_at == datetime(2024, month, 16, expected_hour, 39)


def test_future_time_is_ignored():
    assert select_taken_at(datetime(2099, 1, 2), "IMG-20980203-WA0001.jpg", "UTC") is None


async def upload_named_file(account, path, file_name, content, **fields):
    response = await account.client.post(
        path, data={"id": str(uuid4()), **fields}, files={"file": (file_name, content)}
    )
    return response.raise_for_status().json()


async def test_upload_takes_its_date_from_the_file_part_name(owner, media_path):
    item = await upload_named_file(owner, media_path, "IMG-20240203-WA0001.jpg", encode_photo())

    assert item["takenAt"] == "2024-02-03T00:00:00"


async def test_file_name_field_replaces_the_file_part_name(owner, media_path):
    file_name = "Capture d’écran 2024-02-03 à 14.22.33.png"

    item = await upload_named_file(owner, media_path, "1.png", encode_photo(), fileName=file_name)

    assert item["takenAt"] == "2024-02-03T14:22:33"


async def test_embedded_time_takes_precedence_over_the_file_name(owner, media_path):
    content = encode_photo(exif=build_exif(capture_time="1962:06:09 14:30:00"))

    item = await upload_named_file(owner, media_path, "IMG-20240203-WA0001.jpg", content)

    assert item["takenAt"] == "1962-06-09T14:30:00"


async def test_video_creation_time_is_given_in_the_group_time_zone(owner, media_path):
    # The owner's group is in America/Toronto.
    content = encode_video(metadata={"creation_time": "2024-08-16T16:39:22Z"})

    item = await upload_named_file(owner, media_path, "video.mp4", content)

    assert item["takenAt"] == "2024-08-16T12:39:22"
