import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.pending_email import PendingEmail
from app.models.user import Language
from app.services.mail_service import render_email
from app.services.pending_email_service import enqueue_email
from app.services.template_service import TEMPLATE_DIRECTORY
from app.unit_of_work import open_unit_of_work


def render_sign_in_email(code):
    return render_email("sign_in_code", Language.FR, {"code": code, "lifetime_minutes": 10})


def list_template_paths(language):
    paths = TEMPLATE_DIRECTORY.glob(f"*/{language}/*.jinja")
    return {(path.parents[1].name, path.name) for path in paths}


def test_every_template_exists_in_both_languages():
    assert list_template_paths(Language.EN) == list_template_paths(Language.FR)


def test_variables_are_escaped_only_in_html():
    content = render_sign_in_email("<b>&")

    assert "&lt;b&gt;&amp;" in content["html"]
    assert "<b>&" in content["text"]


@pytest.fixture
async def enqueued_email(runtime, owner):
    async with open_unit_of_work(runtime) as unit_of_work:
        content = render_sign_in_email("123456")
        enqueue_email(unit_of_work, owner.group_id, "claire@example.com", content)


async def test_enqueued_email_is_sent_by_task(enqueued_email, task_queue, smtp_sink):
    await task_queue.run_queued_tasks()

    assert smtp_sink.get_latest_code("claire@example.com") == "123456"


async def test_parallel_and_repeated_tasks_send_one_email(enqueued_email, task_queue, smtp_sink):
    [(task_name, arguments)] = task_queue.pop_tasks()

    await asyncio.gather(*(task_queue.run_task(task_name, **arguments) for _ in range(2)))
    await task_queue.run_task(task_name, **arguments)

    assert len(smtp_sink.messages) == 1


async def test_retry_delay_grows_with_age_of_email(enqueued_email, task_queue, clock):
    task_queue.pop_tasks()
    task_counts = []

    for delay_sec in (60, 40, 60, 120, 80):
        clock.shift(timedelta(seconds=delay_sec))
        await task_queue.run_task("requeue_pending_emails")
        task_counts.append(len(task_queue.pop_tasks()))

    assert task_counts == [1, 0, 1, 0, 1]


async def test_email_to_rejected_recipient_is_discarded(
    enqueued_email, task_queue, smtp_sink, fetch_rows, monkeypatch
):
    monkeypatch.setattr(smtp_sink, "recipient_reply", "550 No such user")

    await task_queue.run_queued_tasks()

    assert await fetch_rows(select(PendingEmail)) == []


async def test_unsent_email_is_discarded_after_three_days(
    enqueued_email, task_queue, fetch_rows, clock
):
    clock.shift(timedelta(days=3, minutes=1))

    await task_queue.run_task("requeue_pending_emails")

    assert await fetch_rows(select(PendingEmail)) == []
