"""When a database and a media directory get a deployment id."""

import asyncio
import shutil
import sys

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from tests.media.requests import list_item_directories
from tests.storage.conftest import MARKER_FILE_NAME, list_trash, read_tree
from tests.support.commands import run_command
from tests.support.databases import BACKEND_DIRECTORY
from tests.support.responses import get_error
from tests.support.server_process import ApiProcess, build_environment

ID_QUERY = text("SELECT id::text FROM deployments")


def read_marker(settings):
    return (settings.media_directory / MARKER_FILE_NAME).read_text().strip()


async def get_health_status(client):
    return (await client.get("/health")).status_code


@pytest.fixture
async def previous_release(photos, settings, delete_database_id):
    """A deployment with three photos and no id."""
    await delete_database_id()
    (settings.media_directory / MARKER_FILE_NAME).unlink()


async def test_new_deployment_stores_one_id_in_both(client, settings, fetch_rows):
    assert await get_health_status(client) == 200
    assert await fetch_rows(ID_QUERY) == [read_marker(settings)]


async def test_api_process_adopts_before_its_first_request(settings, fetch_rows):
    process = ApiProcess(settings)

    await process.start()
    await process.kill()

    assert await fetch_rows(ID_QUERY) == [read_marker(settings)]


async def test_new_deployment_creates_its_directory(client, settings):
    settings.media_directory /= "veranda/media"

    assert await get_health_status(client) == 200


async def test_new_deployment_ignores_other_directories(client, settings):
    (settings.media_directory / "lost+found").mkdir()

    assert await get_health_status(client) == 200


async def test_unwritable_directory_is_named_as_the_cause(client, settings):
    (settings.media_directory / f"{MARKER_FILE_NAME}.new").mkdir()

    response = await client.get("/health")

    assert get_error(response) == (503, "media_unavailable")
    assert "Is a directory" in response.json()["detail"]


async def test_parallel_processes_adopt_one_id(server_url, second_server_url, settings, fetch_rows):
    async with AsyncClient(trust_env=False) as client:
        urls = [f"{url}/health" for url in (server_url, second_server_url)] * 10
        responses = await asyncio.gather(*map(client.get, urls))

    assert {response.status_code for response in responses} == {200}
    assert await fetch_rows(ID_QUERY) == [read_marker(settings)]


@pytest.mark.usefixtures("previous_release")
@pytest.mark.parametrize(("missing_count", "expected_status"), [(0, 200), (1, 200), (2, 503)])
async def test_upgrade_adopts_directory_that_has_most_items(
    client, settings, missing_count, expected_status
):
    for directory in list_item_directories(settings)[:missing_count]:
        shutil.rmtree(directory)

    assert await get_health_status(client) == expected_status


@pytest.mark.usefixtures("previous_release")
async def test_upgrade_waits_for_unmounted_disk(client, settings, unmount_disk):
    mount_disk = unmount_disk()

    assert await get_health_status(client) == 503
    assert read_tree(settings.media_directory) == {}
    mount_disk()
    assert await get_health_status(client) == 200


@pytest.mark.usefixtures("previous_release")
async def test_empty_database_does_not_adopt_directory_without_marker(client, use_empty_database):
    await use_empty_database()

    assert await get_health_status(client) == 503


@pytest.mark.usefixtures("photos")
async def test_right_database_works_again_after_an_empty_one(client, use_empty_database):
    restore_database = await use_empty_database()
    assert await get_health_status(client) == 503

    await restore_database()

    assert await get_health_status(client) == 200


@pytest.mark.usefixtures("photos")
async def test_empty_database_does_not_adopt_directory_with_trash(
    client, settings, use_empty_database
):
    (settings.media_directory / "trash").mkdir()
    for directory in list_item_directories(settings):
        directory.rename(settings.media_directory / "trash" / directory.name)

    await use_empty_database()

    assert await get_health_status(client) == 503


@pytest.mark.usefixtures("photos")
async def test_backup_from_before_the_upgrade_takes_the_id_of_its_directory(
    client, settings, delete_database_id, fetch_rows
):
    expected_id = read_marker(settings)
    await delete_database_id()

    assert await get_health_status(client) == 200
    assert await fetch_rows(ID_QUERY) == [expected_id]


async def test_two_databases_never_share_a_directory_without_items(client, use_empty_database):
    await get_health_status(client)
    restore_first_database = await use_empty_database()
    assert await get_health_status(client) == 200

    await restore_first_database()

    assert await get_health_status(client) == 503


async def test_deployment_without_items_does_not_adopt_mount_point(client, unmount_disk):
    await get_health_status(client)

    unmount_disk()

    assert await get_health_status(client) == 503


@pytest.mark.usefixtures("photos")
async def test_command_replaces_lost_marker(client, settings):
    (settings.media_directory / MARKER_FILE_NAME).unlink()

    await run_command(settings, "adopt-media-directory", "--yes")

    assert await get_health_status(client) == 200


@pytest.mark.usefixtures("photos")
async def test_command_shows_counts_and_needs_confirmation(client, settings, use_empty_database):
    await use_empty_database()

    result = await run_command(settings, "adopt-media-directory", input="n\n")

    assert "Directories without a media item: 3" in result.output
    assert await get_health_status(client) == 503


@pytest.mark.usefixtures("photos")
async def test_command_erases_nothing(settings, use_empty_database, run_cleanup):
    await use_empty_database()

    await run_command(settings, "adopt-media-directory", input="y\n")
    await run_cleanup(2)

    assert len(list_trash(settings)) == 3


@pytest.mark.usefixtures("photos")
async def test_dev_server_starts_on_recreated_database(
    client, factory, settings, use_empty_database
):
    await use_empty_database()
    # With a user, the command skips the demo data, which takes seconds.
    await factory.create_owner()

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.cli", "prepare-demo-database"),
        cwd=BACKEND_DIRECTORY,
        env=build_environment(settings),
    )

    assert (await process.wait(), await get_health_status(client)) == (0, 200)
