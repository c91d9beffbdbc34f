import asyncio

import pytest

from app.models.user import Language, User
from tests.accounts.requests import create_invite
from tests.calendar.requests import save_row
from tests.care.requests import DEVICE_PATH, send_report
from tests.exchange.requests import fetch_activity
from tests.media.requests import fetch_items
from tests.routines.requests import save_completion, save_routine, undo_completion

NOT_DONE_TITLE = "Morning pills: not marked done"
OFFLINE_TITLE = "Morning pills: Odette’s device is offline"
CORRECTION_TITLE = "Morning pills: marked done"


@pytest.fixture
def run_check(household, set_local_time, task_queue):
    async def run_check_at(*local_time, is_online=True):
        set_local_time(*local_time)
        if is_online:
            await send_report(household.senior)
        await task_queue.run_task("enqueue_routine_miss_reports")
        await task_queue.run_queued_tasks()

    return run_check_at


async def fetch_titles(account):
    return [item["title"] for item in reversed(await fetch_items(account, "/notifications"))]


async def edit_routine(household, routine, **changes):
    await save_row(household.owner, "/routines", routine | changes)


async def test_no_notice_within_an_hour(household, routine, run_check):
    await run_check("08:59")

    assert await fetch_titles(household.owner) == []


async def test_miss_sends_each_relative_one_notice_and_one_email(
    household, routine, run_check, smtp_sink
):
    for time_of_day in ("09:00", "09:01", "23:00"):
        await run_check(time_of_day)

    for account in (household.owner, household.relative):
        assert await fetch_titles(account) == [NOT_DONE_TITLE]
        [message] = smtp_sink.find_messages(account.email)
        assert message["Subject"] == NOT_DONE_TITLE
    assert await fetch_titles(household.senior) == []


async def test_parallel_tasks_send_one_notice(household, routine, set_local_time, task_queue):
    set_local_time("09:00")
    arguments = {"routine_id": routine["id"], "iso_date": "2027-01-11"}

    await asyncio.gather(*(task_queue.run_task("report_routine_miss", **arguments) for _ in "ab"))

    assert len(await fetch_titles(household.owner)) == 1


async def test_offline_device_gets_the_offline_notice(household, routine, run_check):
    await send_report(household.senior)

    await run_check("09:00", is_online=False)

    [notification] = await fetch_items(household.owner, "/notifications")
    assert notification["title"] == OFFLINE_TITLE
    assert notification["body"] == (
        "It was due on Monday at 8:00\u00a0a.m. and Odette’s device is offline, so we cannot tell "
        "whether it was marked done."
    )


@pytest.mark.parametrize("is_online", [True, False])
async def test_notices_are_in_the_recipient_language(
    household, routine, run_check, factory, is_online
):
    await factory.update_row(User, household.relative.id, language=Language.FR)

    await run_check("09:00", is_online=is_online)
    await save_completion(household.senior, routine)

    correction, notice = await fetch_items(household.relative, "/notifications")
    assert notice["body"].startswith("C’était prévu lundi à 8\u00a0h\u00a000")
    assert correction["body"] == "Odette l’a marqué comme fait lundi à 9\u00a0h\u00a000."


async def test_french_title_says_not_marked_done(household, routine, run_check, factory):
    await factory.update_row(User, household.owner.id, language=Language.FR)

    await run_check("09:00")

    [title] = await fetch_titles(household.owner)
    assert title.endswith("pas marqué comme fait")


async def test_completed_routine_sends_nothing(household, routine, run_check):
    await save_completion(household.senior, routine)

    await run_check("09:00")

    assert await fetch_titles(household.owner) == []


async def test_undone_completion_does_not_prevent_the_notice(household, routine, run_check):
    completion = await save_completion(household.owner, routine)
    await undo_completion(household.owner, completion["id"])

    await run_check("09:00")

    assert await fetch_titles(household.owner) == [NOT_DONE_TITLE]


async def test_late_completion_corrects_the_notice_once(
    household, routine, run_check, task_queue, smtp_sink
):
    await run_check("09:00", is_online=False)

    completion = await save_completion(household.senior, routine)
    await undo_completion(household.owner, completion["id"])
    await save_completion(household.senior, routine)
    await task_queue.run_queued_tasks()

    subjects = [message["Subject"] for message in smtp_sink.find_messages(household.owner.email)]
    assert await fetch_titles(household.owner) == subjects == [OFFLINE_TITLE, CORRECTION_TITLE]


async def test_relative_who_marks_it_done_gets_no_correction(household, routine, run_check):
    await run_check("09:00")

    await save_completion(household.owner, routine)

    assert await fetch_titles(household.owner) == [NOT_DONE_TITLE]
    assert await fetch_titles(household.relative) == [NOT_DONE_TITLE, CORRECTION_TITLE]


async def test_miss_is_one_activity_item_until_it_is_completed(household, routine, run_check):
    await run_check("09:00")
    [item] = await fetch_items(household.owner, "/activity")
    assert (item["kind"], item["occurredAt"]) == ("routine_missed", "2027-01-11T13:00:00Z")
    assert item["routine"]["missReason"] == "no_answer"

    await save_completion(household.senior, routine)

    [item] = await fetch_items(household.owner, "/activity")
    assert item["kind"] == "routine_done"


async def test_routine_without_alerts_is_only_recorded(household, run_check):
    routine = await save_routine(household.owner, alertsWhenMissed=False)

    await run_check("09:00")
    assert len(await fetch_activity(household.owner, "routine_missed")) == 1
    await save_completion(household.senior, routine)

    assert await fetch_titles(household.owner) == []


@pytest.mark.parametrize("fields", [{"enabled": False}, {"days": [0, 2]}, {"timeOfDay": "05:30"}])
async def test_paused_unscheduled_or_newly_created_routine_is_not_missed(
    household, run_check, fields
):
    await save_routine(household.owner, **fields)

    await run_check("09:00")

    assert await fetch_titles(household.owner) == []


async def test_routine_resumed_after_its_time_is_not_missed(household, set_local_time, run_check):
    routine = await save_routine(household.owner, enabled=False)
    set_local_time("08:30")
    await edit_routine(household, routine, enabled=True)

    await run_check("09:00")

    assert await fetch_titles(household.owner) == []


async def test_routine_moved_to_a_long_past_time_is_not_missed(
    household, set_local_time, run_check
):
    routine = await save_routine(household.owner, timeOfDay="20:00")
    set_local_time("15:00")
    await edit_routine(household, routine, timeOfDay="08:00")

    await run_check("15:01")

    assert await fetch_titles(household.owner) == []


@pytest.mark.parametrize("changes", [{"note": "Blue box"}, {"timeOfDay": "08:15"}, {"days": [1]}])
async def test_edit_during_the_answer_period_keeps_the_notice(
    household, routine, set_local_time, run_check, changes
):
    set_local_time("08:40")
    await edit_routine(household, routine, **changes)

    await run_check("09:15")

    assert await fetch_titles(household.owner) == [NOT_DONE_TITLE]


async def test_routine_moved_later_after_a_miss_sends_no_second_notice(
    household, routine, run_check
):
    await run_check("09:00")
    await edit_routine(household, routine, timeOfDay="10:00")

    await run_check("11:00")

    assert await fetch_titles(household.owner) == [NOT_DONE_TITLE]


async def test_late_evening_routine_is_missed_for_its_own_date(household, run_check):
    await save_routine(household.owner, timeOfDay="23:30", days=[1])

    await run_check("00:30", "2027-01-12")

    [item] = await fetch_activity(household.owner, "routine_missed")
    assert item["routine"]["date"] == "2027-01-11"


async def test_time_that_the_clock_change_skips_is_missed_an_hour_after_the_gap(
    household, set_local_time, run_check
):
    set_local_time("00:00", "2027-03-14")
    await save_routine(household.owner, timeOfDay="02:30")

    await run_check("04:29", "2027-03-14")
    assert await fetch_titles(household.owner) == []
    await run_check("04:30", "2027-03-14")

    assert await fetch_titles(household.owner) == [NOT_DONE_TITLE]


async def test_no_miss_is_reported_for_an_unpaired_device(household, routine, run_check):
    await household.owner.client.delete(DEVICE_PATH)

    await run_check("09:00", is_online=False)

    assert await fetch_titles(household.owner) == []


async def test_merged_routine_moves_without_a_miss_for_a_past_time(
    household, factory, set_local_time, run_check
):
    await factory.grant_plan(household.group_id)
    invitee = await factory.create_owner()
    routine = await save_routine(invitee)
    set_local_time("12:00")
    invite = await create_invite(household.owner, invitee.email)
    (await invitee.client.post(f"/me/invites/{invite['id']}/accept")).raise_for_status()

    await run_check("12:01")

    assert [row["id"] for row in await fetch_items(household.owner, "/routines")] == [routine["id"]]
    assert await fetch_activity(household.owner, "routine_missed") == []
