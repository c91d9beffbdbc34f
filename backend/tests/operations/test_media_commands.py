import re
from uuid import UUID

import pytest

from app.models.media.media_item import MediaItem, UploadState
from tests.media.requests import (
    create_album,
    fetch_json,
    list_item_directories,
    upload_photo,
    upload_recording,
    upload_video,
)


@pytest.fixture
async def photo(owner):
    return await upload_photo(owner, await create_album(owner))


@pytest.fixture
async def failed_video(owner, factory, task_queue):
    video = await upload_video(owner, await create_album(owner))
    task_queue.pop_tasks()
    await factory.update_row(MediaItem, video["id"], upload_state=UploadState.FAILED)
    return video


@pytest.mark.parametrize("is_for_all", [False, True])
async def test_retry_video_converts_it(run_cli, owner, failed_video, task_queue, is_for_all):
    await run_cli("retry-video", "--all" if is_for_all else failed_video["id"])
    await task_queue.run_queued_tasks()

    assert (await fetch_json(owner, f"/media/{failed_video['id']}"))["uploadState"] == "done"


async def test_show_account_gives_the_id_of_a_failed_video(run_cli, owner, failed_video):
    result = await run_cli("show-account", owner.email)

    assert f"Failed video: {failed_video['id']}" in result.output


@pytest.mark.parametrize(("arguments", "exit_code"), [([], 2), ([str(UUID(int=0))], 1)])
async def test_retry_video_needs_a_failed_video(run_cli, arguments, exit_code):
    assert (await run_cli("retry-video", *arguments)).exit_code == exit_code


async def test_show_storage_lists_the_largest_group_first(run_cli, factory, owner, photo):
    empty_owner = await factory.create_owner()
    await factory.update_row(MediaItem, photo["id"], stored_byte_size=5_000_000_000)

    result = await run_cli("show-storage")

    assert [line.split() for line in result.output.splitlines()[1:]] == [
        ["5,000,000,000", "1", str(owner.group_id), owner.email],
        ["0", "0", str(empty_owner.group_id), empty_owner.email],
        ["5,000,000,000", "1", "All", "groups", "(2)"],
    ]


async def test_check_media_passes_intact_items_of_every_kind(run_cli, owner, photo, task_queue):
    album = await create_album(owner)
    await upload_video(owner, album)
    await task_queue.run_queued_tasks()
    await upload_video(owner, album)
    await upload_recording(owner)
    await owner.client.delete(f"/media/{(await upload_photo(owner, album))['id']}")

    result = await run_cli("check-media")

    assert (result.exit_code, re.findall(r"\d+", result.output)) == (0, ["4", "0", "0"])


@pytest.mark.parametrize(
    ("damage_files", "expected_text"),
    [
        (lambda directory: (directory / "thumbnail.jpg").unlink(), "lacks thumbnail.jpg"),
        (lambda directory: (directory / "original").write_bytes(b""), "bytes instead of"),
        (lambda directory: directory.rename(directory.with_name("moved")), "lacks display.jpg"),
    ],
)
async def test_check_media_names_a_damaged_item(
    run_cli, photo, settings, damage_files, expected_text
):
    damage_files(*list_item_directories(settings))

    result = await run_cli("check-media")

    assert result.exit_code == 1
    assert re.search(rf"Item {photo['id']} .*{expected_text}", result.output)


async def test_check_media_lists_a_directory_without_a_row(run_cli, photo, settings):
    directory = settings.media_directory / "items" / "ab" / "abcd"
    directory.mkdir(parents=True)

    result = await run_cli("check-media")

    assert (result.exit_code, str(directory) in result.output) == (0, True)
