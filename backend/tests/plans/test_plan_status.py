from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.group import Group
from app.models.user import Language
from tests.accounts.requests import fetch_group
from tests.plans.requests import post_purchase


@pytest.fixture
def run_status_job(task_queue):
    async def run_job_twice():
        # A task can be delivered twice.
        await task_queue.run_task("enqueue_plan_status_updates")
        await task_queue.run_task("enqueue_plan_status_updates")
        await task_queue.run_queued_tasks()

    return run_job_twice


@pytest.mark.parametrize(
    ("remaining_days", "expected_status"), [(1, "active"), (-6, "grace"), (-7, "expired")]
)
async def test_job_stores_status(
    clock, factory, owner, run_status_job, fetch_rows, remaining_days, expected_status
):
    await factory.grant_plan(owner.group_id, expires_in=timedelta(days=remaining_days))

    await run_status_job()

    assert await fetch_rows(select(Group.stored_plan_status)) == [expected_status]


async def test_owner_gets_one_email_per_change(
    clock, factory, household, run_status_job, smtp_sink
):
    await factory.grant_plan(household.group_id, expires_in=timedelta(days=6))

    for _ in range(6):
        await run_status_job()
        clock.shift(timedelta(days=4))

    assert [(message["To"], message["Subject"]) for message in smtp_sink.messages] == [
        (household.owner.email, "Your Share Plan is active"),
        (household.owner.email, "Your Share Plan has not renewed"),
        (household.owner.email, "Your Share Plan has ended"),
    ]


async def test_grace_email_gives_remaining_days_in_owner_language(
    factory, run_status_job, smtp_sink
):
    owner = await factory.create_owner(language=Language.FR)
    await factory.grant_plan(owner.group_id, expires_in=timedelta(minutes=-10))

    await run_status_job()

    assert "pendant 7 jours" in smtp_sink.get_latest_body(owner.email)


@pytest.mark.usefixtures("receipt_verifier")
async def test_renewal_extends_plan_without_email(clock, owner, run_status_job, smtp_sink):
    await post_purchase(owner)
    clock.shift(timedelta(days=31))

    await run_status_job()

    assert (await fetch_group(owner))["planStatus"] == "active"
    assert [message["Subject"] for message in smtp_sink.messages] == ["Your Share Plan is active"]


async def test_job_skips_group_without_plan(owner, task_queue):
    await task_queue.run_task("enqueue_plan_status_updates")

    assert task_queue.pop_tasks() == []
