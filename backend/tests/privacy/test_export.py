import io
import json
import os
import tracemalloc
from zipfile import ZipFile

import pytest
from httpx import AsyncClient

from app.models.group import Group
from app.models.user import Language
from app.services.privacy.export_archive import CHUNK_BYTE_COUNT, stream_archive
from app.services.privacy.export_snapshot import load_export_snapshot
from app.unit_of_work import open_unit_of_work
from tests.guest_uploads.requests import Guest, create_link, get_link_token, upload_guest_photo
from tests.media.media_files import build_exif, encode_photo, encode_video
from tests.media.requests import (
    build_media_path,
    create_album,
    list_item_directories,
    post_upload,
    upload_photo,
)
from tests.messages.requests import ENCODED_PHOTO, deliver_message, enable_messaging, enable_webhook
from tests.privacy.household_content import STORY_NARRATION, create_core_content
from tests.stories.requests import create_story
from tests.support.responses import get_error


async def fetch_archive(client, url="/group/export"):
    return ZipFile(io.BytesIO((await client.get(url)).raise_for_status().content))


def read_items(archive, file_name):
    return json.loads(archive.read(file_name))["items"]


async def start_export(runtime, owner):
    async with open_unit_of_work(runtime) as unit_of_work:
        group = await unit_of_work.session.get_one(Group, owner.group_id)
        snapshot = await load_export_snapshot(unit_of_work, group)
        return stream_archive(runtime.settings, snapshot, Language.EN)


async def create_sparse_original(owner, settings, byte_count):
    await create_story(owner)
    [directory] = list_item_directories(settings)
    os.truncate(directory / "original", byte_count)


async def test_archive_has_readable_paths(household):
    await create_core_content(household, household.relative)

    archive = await fetch_archive(household.owner.client)

    assert sorted(archive.namelist()) == [
        "Albums/The lake house/0001.jpg",
        "Profile photos/Odette.jpg",
        "Profile photos/Tom.jpg",
        "Recordings/The lake house/Narration.m4a",
        "events.json",
        "group.json",
        "messages.json",
        "notes.json",
        "notice-cards.json",
        "replies.json",
        "routine-completions.json",
        "routines.json",
        "schedules.json",
        "stories.json",
    ]


@pytest.mark.parametrize(
    ("encode_file", "expected_name"),
    [
        (
            lambda: encode_photo(exif=build_exif(capture_time="1962:07:14 10:00:00")),
            "0001 1962-07-14.jpg",
        ),
        (lambda: encode_photo(image_format="PNG"), "0001.png"),
        (lambda: encode_photo(image_format="HEIF"), "0001.heic"),
        (encode_video, "0001.mp4"),
    ],
)
async def test_original_is_exported_unchanged(owner, encode_file, expected_name):
    content = encode_file()
    await post_upload(owner, build_media_path(await create_album(owner)), content)

    archive = await fetch_archive(owner.client)

    assert archive.read(f"Albums/Summer/{expected_name}") == content


async def test_albums_with_one_unsafe_title_get_separate_directories(owner):
    for _ in range(2):
        await upload_photo(owner, await create_album(owner, title="../Noël"))

    archive = await fetch_archive(owner.client)

    assert archive.namelist()[:2] == ["Albums/Noël/0001.jpg", "Albums/Noël (2)/0001.jpg"]


@pytest.mark.parametrize(
    ("file_name", "field_name", "expected_value"),
    [
        ("stories.json", "narration", STORY_NARRATION),
        ("stories.json", "recording", "Recordings/The lake house/Narration.m4a"),
        ("events.json", "start", "2027-01-12T14:30:00"),
        ("events.json", "weekdays", [2, 4]),
        ("notice-cards.json", "value", "514 555-0142"),
        ("routines.json", "timeOfDay", "08:00"),
        ("routine-completions.json", "memberName", "Tom"),
        ("schedules.json", "timeOfDay", "10:00"),
    ],
)
async def test_document_holds_content(household, file_name, field_name, expected_value):
    await create_core_content(household, household.relative)

    [item] = read_items(await fetch_archive(household.owner.client), file_name)

    assert item[field_name] == expected_value


async def test_whole_album_story_lists_photos_added_later(owner):
    album = await create_album(owner)
    await create_story(owner, album, mode="album")
    await upload_photo(owner, album)

    [story] = read_items(await fetch_archive(owner.client), "stories.json")

    slide_paths = [slide["file"] for slide in story["slides"]]
    assert slide_paths == ["Albums/Summer/0001.jpg", "Albums/Summer/0002.jpg"]


async def test_unreviewed_guest_photo_is_omitted(household, build_client):
    link = await create_link(household.relative, await create_album(household.relative))
    await upload_guest_photo(Guest(build_client(get_link_token(link))))

    archive = await fetch_archive(household.owner.client)

    assert [name for name in archive.namelist() if not name.endswith(".json")] == []


async def test_photo_deleted_during_download_is_omitted(owner, runtime):
    story = await create_story(owner)
    chunks = await start_export(runtime, owner)

    await owner.client.delete(f"/media/{story['cover']['id']}")

    [exported_story] = read_items(ZipFile(io.BytesIO(b"".join(chunks))), "stories.json")
    assert exported_story["slides"][0]["file"] is None


async def test_archive_over_4_gib_streams_in_constant_memory(owner, runtime, settings, tmp_path):
    byte_count = 2**32 + CHUNK_BYTE_COUNT
    await create_sparse_original(owner, settings, byte_count)
    chunks = await start_export(runtime, owner)
    zero_chunk = bytes(CHUNK_BYTE_COUNT)

    tracemalloc.start()
    with (tmp_path / "export.zip").open("wb") as sparse_file:
        for chunk in chunks:
            if chunk == zero_chunk:
                sparse_file.seek(len(chunk), os.SEEK_CUR)
            else:
                sparse_file.write(chunk)
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_byte_count < 8 * CHUNK_BYTE_COUNT
    with ZipFile(tmp_path / "export.zip") as archive:
        assert archive.getinfo("Albums/Summer/0001.jpg").file_size == byte_count
        assert len(read_items(archive, "stories.json")) == 1


async def test_download_holds_no_database_connection(owner, runtime, settings, server_url):
    await create_sparse_original(owner, settings, 1024**3)

    async with (
        AsyncClient(base_url=server_url, headers=owner.client.headers, trust_env=False) as client,
        client.stream("GET", "/group/export") as response,
    ):
        assert (await anext(response.aiter_raw())).startswith(b"PK")
        assert runtime.engine.pool.checkedout() == 0


async def test_query_count_does_not_depend_on_content(owner, household, record_queries):
    for author in (household.owner, household.relative):
        await create_core_content(household, author)

    with record_queries() as empty_group_statements:
        await fetch_archive(owner.client)
    with record_queries() as full_group_statements:
        await fetch_archive(household.owner.client)

    assert len(full_group_statements) == len(empty_group_statements)


@pytest.mark.parametrize("operation", ["GET /group/export", "POST /group/export/links"])
async def test_only_owner_exports(household, operation):
    response = await household.relative.client.request(*operation.split())

    assert get_error(response) == (403, "owner_required")


async def test_exported_message_names_its_photo_file(factory, owner, settings, monkeypatch):
    enable_webhook(monkeypatch, settings)
    await enable_messaging(factory, owner.group_id)
    await deliver_message(owner.client, photos=[ENCODED_PHOTO])

    [message] = read_items(await fetch_archive(owner.client), "messages.json")

    assert (message["body"], message["photos"]) == ("Hello", ["Other photos/0001.jpg"])


async def test_archive_names_missing_original(owner, settings):
    album = await create_album(owner)
    missing_photo = await upload_photo(owner, album)
    [directory] = list_item_directories(settings)
    (directory / "original").unlink()
    await upload_photo(owner, album)

    archive = await fetch_archive(owner.client)

    *_, last_line = archive.read("MISSING-FILES.txt").decode().splitlines()
    assert last_line == f"Albums/Summer/0001 ({missing_photo['id']})"
    assert "Albums/Summer/0002.jpg" in archive.namelist()


async def test_unreadable_original_is_explained_in_language_of_owner(factory, settings):
    owner = await factory.create_owner(language=Language.FR)
    await create_story(owner)
    [directory] = list_item_directories(settings)
    (directory / "original").unlink()
    (directory / "original").mkdir()

    archive = await fetch_archive(owner.client)

    assert "Cette archive est incomplète" in archive.read("MISSING-FILES.txt").decode()
