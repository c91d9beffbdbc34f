from datetime import timedelta

import pytest

from app.models.group import Plan
from tests.messages.requests import (
    GROUP_NUMBER,
    fetch_inbox,
)


@pytest.fixture
def run_job_after(clock, task_queue, household):
    """await run_job_after(days=1) moves the clock, runs the job and returns the inbox."""

    async def shift_clock_and_run_job(**duration):
        clock.shift(timedelta(**duration))
        # A task can be delivered twice.
        await task_queue.run_task("enqueue_number_release_updates")
        await task_queue.run_task("enqueue_number_release_updates")
        await task_queue.run_queued_tasks()
        return await fetch_inbox(household.owner)

    return shift_clock_and_run_job


@pytest.fixture(autouse=True)
async def start_grace_period(clock, factory, household):
    await factory.grant_plan(household.group_id, Plan.SHARE_MESSAGING, expires_in=timedelta())


async def test_grace_period_schedules_no_release(run_job_after):
    assert (await run_job_after(days=6))["numberReleaseAt"] is None


async def test_owner_is_warned_once_at_expiry(household, run_job_after, smtp_sink):
    await run_job_after(days=7)
    await run_job_after(days=1)

    assert len(smtp_sink.messages) == 1
    assert "(438) 555-0100 for 30 more days" in smtp_sink.get_latest_body(household.owner.email)


async def test_number_is_released_30_days_after_expiry(run_job_after):
    await run_job_after(days=7)

    assert (await run_job_after(days=29, hours=23))["phoneNumber"] == GROUP_NUMBER
    assert (await run_job_after(hours=1))["phoneNumber"] is None


async def test_late_job_warns_7_days_before_release(run_job_after):
    await run_job_after(days=90)

    assert (await run_job_after(days=6))["phoneNumber"] == GROUP_NUMBER
    assert (await run_job_after(days=1))["phoneNumber"] is None


async def test_renewal_restarts_retention(factory, household, run_job_after):
    await run_job_after(days=7)

    await factory.grant_plan(household.group_id, Plan.SHARE_MESSAGING)

    assert (await run_job_after(hours=1))["numberReleaseAt"] is None
    assert (await run_job_after(days=40))["phoneNumber"] == GROUP_NUMBER


async def test_change_to_share_plan_releases_number(factory, household, run_job_after):
    await factory.grant_plan(household.group_id, Plan.SHARE, timedelta(days=300))
    await run_job_after(hours=1)

    assert (await run_job_after(days=29))["phoneNumber"] == GROUP_NUMBER
    assert (await run_job_after(days=1))["phoneNumber"] is None
