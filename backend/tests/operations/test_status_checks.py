"""tests/faults/test_status.py runs the whole command, against real workers."""

from datetime import timedelta

import pytest

from app.services.media.disk_space import measure_disk_space
from app.services.operations.status_service import run_check
from tests.accounts.requests import create_invite
from tests.media.requests import create_album, upload_photo, upload_video


async def has_passed(runtime, name):
    return (await run_check(runtime, name)).has_passed


@pytest.fixture
async def queued_email(factory, owner):
    await factory.grant_plan(owner.group_id)
    await create_invite(owner)


@pytest.mark.parametrize(
    ("name", "age_minutes", "is_healthy"),
    [("queues", 4, True), ("queues", 6, False), ("e-mails", 29, True), ("e-mails", 31, False)],
)
async def test_check_fails_when_an_unsent_email_exceeds_its_max_age(
    queued_email, runtime, clock, name, age_minutes, is_healthy
):
    clock.shift(timedelta(minutes=age_minutes))

    assert await has_passed(runtime, name) == is_healthy


@pytest.mark.parametrize(("age_minutes", "is_healthy"), [(59, True), (61, False)])
async def test_queue_check_uses_the_age_of_the_oldest_video_task(
    owner, runtime, clock, age_minutes, is_healthy
):
    album = await create_album(owner)
    await upload_video(owner, album)
    clock.shift(timedelta(minutes=age_minutes))
    await upload_video(owner, album)

    assert await has_passed(runtime, "queues") == is_healthy


async def test_disk_check_fails_before_uploads_are_refused(owner, runtime, settings, monkeypatch):
    free_byte_size, _ = await measure_disk_space(settings)
    monkeypatch.setattr(settings, "min_free_disk_bytes", int(free_byte_size * 0.7))

    await upload_photo(owner, await create_album(owner))

    assert not await has_passed(runtime, "disk")


async def test_media_fails_without_its_marker(owner, runtime, settings):
    await upload_photo(owner, await create_album(owner))

    (settings.media_directory / "deployment-id").unlink()

    result = await run_check(runtime, "media")
    assert (result.has_passed, "deployment-id is missing" in result.summary) == (False, True)
