import pytest
from sqlalchemy import select

from app.models.pending_email import PendingEmail
from app.models.user import Language, User
from tests.calls.devices import connect_call


async def cancel_new_call(caller, callee_account):
    await caller.send_event("call:end", await caller.start_call(callee_account))


@pytest.fixture
def fetch_emails(fetch_rows):
    return lambda: fetch_rows(select(PendingEmail))


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [(Language.EN, "Missed call from Claire"), (Language.FR, "Claire a essayé de vous appeler")],
)
async def test_family_member_whose_app_is_closed_gets_an_email(
    caller, household, factory, fetch_emails, language, expected_subject
):
    await factory.update_row(User, household.relative.id, language=language)

    await cancel_new_call(caller, household.relative)

    [email] = await fetch_emails()
    assert (email.recipient, email.subject) == (household.relative.email, expected_subject)


async def test_repeated_attempts_send_one_email(caller, household, fetch_emails):
    await cancel_new_call(caller, household.relative)
    await cancel_new_call(caller, household.relative)

    assert len(await fetch_emails()) == 1


async def test_email_is_sent_after_a_refused_request_found_the_call_overdue(
    caller, household, backdate_call, task_queue, fetch_emails
):
    await backdate_call(await caller.start_call(household.relative), started_at=60)
    assert (await caller.send_ring(caller.account))["code"] == "validation_failed"

    await task_queue.run_task("close_overdue_calls")

    assert len(await fetch_emails()) == 1


async def test_no_email_when_a_device_rang(caller, relative, fetch_emails):
    call_id = await caller.start_call(relative.account)
    await relative.sync_call(call_id)

    await caller.send_event("call:end", call_id)

    assert await fetch_emails() == []


async def test_no_email_when_the_callee_is_busy(caller, callee, relative, fetch_emails):
    await connect_call(relative, callee)

    await caller.send_ring(relative.account)

    assert await fetch_emails() == []


async def test_senior_gets_no_email(caller, household, factory, fetch_emails):
    await factory.update_row(User, household.senior.id, email="odette@example.com")

    await cancel_new_call(caller, household.senior)

    assert await fetch_emails() == []
