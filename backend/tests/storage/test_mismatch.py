"""While MEDIA_DIRECTORY is not the database's, nothing writes to it or deletes from it."""

import shutil
from uuid import uuid4

import pytest

from app.models.user import Language, User
from tests.guest_uploads.requests import Guest, create_link, get_link_token, post_guest_photo
from tests.media.media_files import encode_recording
from tests.media.multipart_bodies import CLOSING_BOUNDARY, FILE_PART, HEADERS, ID_PART
from tests.media.requests import (
    build_media_path,
    fetch_json,
    list_item_directories,
    post_upload,
    upload_recording,
    upload_video,
)
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    enable_messaging,
    enable_webhook,
    encode_delivery,
    fetch_bodies,
    post_webhook,
)
from tests.storage.conftest import MARKER_FILE_NAME, read_tree
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("photos")

UNAVAILABLE = (503, "media_unavailable")


@pytest.fixture(params=["unmounted", "absent", "no marker", "other marker", "damaged marker"])
def cause_mismatch(request, settings, unmount_disk):
    marker_path = settings.media_directory / MARKER_FILE_NAME
    return {
        "unmounted": unmount_disk,
        "absent": lambda: shutil.rmtree(settings.media_directory),
        "no marker": marker_path.unlink,
        "other marker": lambda: marker_path.write_text(str(uuid4())),
        "damaged marker": lambda: marker_path.write_bytes(b"\xff\x00"),
    }[request.param]


async def test_health_names_the_cause(client, cause_mismatch):
    cause_mismatch()

    response = await client.get("/health")

    assert get_error(response) == UNAVAILABLE
    assert "MEDIA_DIRECTORY/deployment-id" in response.json()["detail"]


async def test_upload_is_refused_and_writes_nothing(owner, album, settings, cause_mismatch):
    cause_mismatch()
    expected_tree = read_tree(settings.media_directory)

    response = await post_upload(owner, build_media_path(album))

    assert get_error(response) == UNAVAILABLE
    assert read_tree(settings.media_directory) == expected_tree


async def test_export_is_refused(owner, cause_mismatch):
    cause_mismatch()

    assert get_error(await owner.client.get("/group/export")) == UNAVAILABLE


async def test_export_link_is_refused(owner, unmount_disk):
    unmount_disk()

    assert get_error(await owner.client.post("/group/export/links")) == UNAVAILABLE


@pytest.mark.parametrize(
    ("language", "expected_text"), [(Language.EN, "try again"), (Language.FR, "réessayez")]
)
async def test_export_link_opens_a_page(
    owner, factory, client, unmount_disk, language, expected_text
):
    await factory.update_row(User, owner.id, language=language)
    url = (await owner.client.post("/group/export/links")).json()["url"]
    unmount_disk()

    response = await client.get(url)

    assert response.status_code == 503
    assert expected_text in response.text


async def test_recording_is_refused(owner, unmount_disk):
    unmount_disk()

    assert get_error(await post_upload(owner, "/recordings", encode_recording())) == UNAVAILABLE


async def test_profile_photo_is_refused(owner, unmount_disk):
    unmount_disk()

    assert get_error(await post_upload(owner, "/me/photo")) == UNAVAILABLE


async def test_guest_photo_is_refused(owner, album, build_client, unmount_disk):
    guest = Guest(build_client(get_link_token(await create_link(owner, album))))
    unmount_disk()

    assert get_error(await post_guest_photo(guest)) == UNAVAILABLE


async def test_gateway_must_retry_only_a_message_with_a_photo(
    owner, factory, client, settings, monkeypatch, unmount_disk
):
    enable_webhook(monkeypatch, settings)
    await enable_messaging(factory, owner.group_id)
    unmount_disk()

    response = await post_webhook(client, encode_delivery(photos=[ENCODED_PHOTO]))
    await deliver_message(client, body="No photo")

    assert get_error(response) == UNAVAILABLE
    assert await fetch_bodies(owner) == ["No photo"]


async def test_mismatch_during_upload_refuses_it(owner, album, unmount_disk):
    async def stream_body():
        yield ID_PART + FILE_PART
        unmount_disk()
        yield CLOSING_BOUNDARY

    response = await owner.client.post(
        build_media_path(album), content=stream_body(), headers=HEADERS
    )

    assert get_error(response) == UNAVAILABLE


async def test_rendition_is_unavailable_and_not_missing(client, photos, unmount_disk):
    unmount_disk()

    assert get_error(await client.get(photos[0]["displayUrl"])) == UNAVAILABLE


async def test_upload_succeeds_once_the_disk_is_back(owner, album, unmount_disk):
    mount_disk = unmount_disk()
    await post_upload(owner, build_media_path(album))

    mount_disk()

    assert (await post_upload(owner, build_media_path(album))).status_code == 200


async def test_video_waits_for_the_disk(owner, album, settings, task_queue, unmount_disk):
    video = await upload_video(owner, album)
    mount_disk = unmount_disk()

    for _ in range(4):
        await task_queue.run_task("convert_uploaded_video", media_id=video["id"])
    assert read_tree(settings.media_directory) == {}
    mount_disk()
    await task_queue.run_task("convert_uploaded_video", media_id=video["id"])

    assert (await fetch_json(owner, f"/media/{video['id']}"))["uploadState"] == "done"


async def test_cleanup_on_empty_database_changes_nothing(
    settings, use_empty_database, run_cleanup, caplog
):
    expected_tree = read_tree(settings.media_directory)
    await use_empty_database()

    await run_cleanup(2)
    await run_cleanup(40)

    assert read_tree(settings.media_directory) == expected_tree
    assert "the database has no media items" in caplog.text


async def test_unused_recording_does_not_expire(owner, unmount_disk, run_cleanup):
    recording = await upload_recording(owner)
    await run_cleanup(0)
    unmount_disk()

    await run_cleanup(31)

    assert (await owner.client.get(f"/media/{recording['id']}")).status_code == 200


async def test_removal_deletes_no_file(owner, photos, settings):
    (settings.media_directory / MARKER_FILE_NAME).write_text(str(uuid4()))

    (await owner.client.delete(f"/media/{photos[0]['id']}")).raise_for_status()

    assert len(list_item_directories(settings)) == 3


async def test_account_deletion_deletes_no_file(owner, settings, task_queue):
    (settings.media_directory / MARKER_FILE_NAME).write_text(str(uuid4()))

    (await owner.client.delete("/me")).raise_for_status()
    await task_queue.run_queued_tasks()

    assert len(list_item_directories(settings)) == 3
