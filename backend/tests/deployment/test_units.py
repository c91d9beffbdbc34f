"""Runs the commands of the systemd units, without systemd."""

import shlex
from configparser import ConfigParser
from pathlib import Path

import pytest
from httpx import AsyncClient

from tests.accounts.requests import create_invite
from tests.deployment.programs import DEPLOY_DIRECTORY
from tests.media.requests import fetch_json, upload_video
from tests.support.server_process import ServerProcess
from tests.support.waiting import wait_until

READY_PATTERN = r"running on (http://\S+)| ready\.|beat: Starting"


def read_command(unit_name):
    unit = ConfigParser()
    unit.read(DEPLOY_DIRECTORY / "systemd" / f"veranda-{unit_name}.service")
    return shlex.split(unit["Service"]["ExecStart"])


@pytest.fixture
async def start_unit(settings):
    processes = []

    async def start_unit_process(unit_name, *extra_arguments):
        """Return the match of READY_PATTERN in the log."""
        program_path, *arguments = read_command(unit_name)
        process = ServerProcess(settings)
        processes.append(process)
        command = [Path(program_path).name, *arguments, *extra_arguments]
        return await process.start(command, READY_PATTERN)

    yield start_unit_process
    for process in processes:
        await process.kill()


async def test_api_unit_serves_requests(start_unit):
    ready_match = await start_unit("api", "--port=0")

    async with AsyncClient(base_url=ready_match[1], trust_env=False) as client:
        assert (await client.get("/health")).status_code == 200


async def test_beat_unit_enqueues_tasks(start_unit, task_queue):
    await start_unit("beat")

    assert await wait_until(task_queue.pop_tasks)


async def test_worker_unit_sends_email_and_leaves_videos(
    owner, album, factory, smtp_sink, start_unit, task_queue
):
    await factory.grant_plan(owner.group_id)
    await upload_video(owner, album)
    await create_invite(owner, "lea@example.com")

    await start_unit("worker")
    await wait_until(lambda: smtp_sink.find_messages("lea@example.com"))

    assert [name for name, _ in task_queue.pop_tasks()] == ["convert_uploaded_video"]


async def test_video_worker_unit_converts_a_video(owner, album, start_unit):
    video = await upload_video(owner, album)

    async def fetch_display_url():
        return (await fetch_json(owner, f"/media/{video['id']}"))["displayUrl"]

    await start_unit("video-worker")

    assert await wait_until(fetch_display_url)
