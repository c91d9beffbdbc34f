"""The plan and the events of a sole member who joins another group."""

from datetime import timedelta

import pytest

from app.models.group import Plan
from tests.accounts.requests import accept_invite, create_invite, fetch_group, join_group
from tests.calendar.requests import build_event_body, save_row
from tests.calendar.rrule_reference import list_starts
from tests.media.requests import fetch_items


@pytest.fixture
async def invitee(factory):
    """Nine hours ahead of the inviter in January."""
    return await factory.create_owner(time_zone="Asia/Dubai")


@pytest.fixture
def move_event(inviter, invitee):
    async def save_event_and_join(**fields):
        await save_row(invitee, "/events", build_event_body(**fields))
        await join_by_invite(invitee, inviter)
        [event] = await fetch_items(inviter, "/events")
        return event

    return save_event_and_join


async def join_by_invite(invitee, inviter):
    (await accept_invite(invitee, await create_invite(inviter, invitee.email))).raise_for_status()


@pytest.mark.parametrize(
    ("group_plan", "joiner_plan", "expected_plan"),
    [
        ((Plan.SHARE, 30), (Plan.SHARE_MESSAGING, 10), (Plan.SHARE_MESSAGING, 10)),
        ((Plan.SHARE_MESSAGING, 10), (Plan.SHARE, 30), (Plan.SHARE_MESSAGING, 10)),
        ((Plan.SHARE, 10), (Plan.SHARE, 30), (Plan.SHARE, 30)),
        ((Plan.SHARE, 30), (Plan.SHARE, 10), (Plan.SHARE, 30)),
        ((Plan.SHARE_MESSAGING, -1), (Plan.SHARE, 10), (Plan.SHARE, 10)),
        ((Plan.SHARE, 10), (Plan.SHARE_MESSAGING, -30), (Plan.SHARE, 10)),
    ],
)
async def test_group_keeps_the_higher_ranked_plan(
    factory, owner, invitee, group_plan, joiner_plan, expected_plan
):
    groups_by_plan = {}
    for account, (plan, day_count) in ((owner, group_plan), (invitee, joiner_plan)):
        await factory.grant_plan(account.group_id, plan, timedelta(days=day_count))
        groups_by_plan[plan, day_count] = await fetch_group(account)

    await join_by_invite(invitee, owner)

    group, expected_group = await fetch_group(owner), groups_by_plan[expected_plan]
    assert group["plan"] == expected_group["plan"]
    assert group["planExpiresAt"] == expected_group["planExpiresAt"]


async def test_longer_share_plan_resumes_when_the_messaging_plan_ends(
    factory, inviter, invitee, clock, task_queue
):
    share_expiry = (await fetch_group(inviter))["planExpiresAt"]
    await factory.grant_plan(invitee.group_id, Plan.SHARE_MESSAGING, timedelta(days=3))
    await join_by_invite(invitee, inviter)
    assert (await fetch_group(inviter))["plan"] == "share_messaging"
    clock.shift(timedelta(days=4))

    await task_queue.run_task("enqueue_plan_status_updates")
    await task_queue.run_queued_tasks()

    group = await fetch_group(inviter)
    assert (group["plan"], group["planExpiresAt"]) == ("share", share_expiry)


async def test_event_stays_at_the_same_instant(move_event):
    event = await move_event(start="2027-01-12T14:30:00", end="2027-01-12T16:00:00")

    assert (event["start"], event["end"]) == ("2027-01-12T05:30:00", "2027-01-12T07:00:00")


async def test_converted_event_gets_a_new_version(move_event):
    assert (await move_event())["version"] == 2


async def test_all_day_event_keeps_its_date(move_event):
    event = await move_event(start="2027-01-12T00:00:00", end="2027-01-12T00:00:00", allDay=True)

    assert event["start"] == "2027-01-12T00:00:00"


async def test_event_never_ends_before_it_starts_when_clocks_go_back(move_event):
    event = await move_event(start="2027-11-07T09:45:00", end="2027-11-07T10:15:00")

    assert (event["start"], event["end"]) == ("2027-11-07T01:45:00", "2027-11-07T01:45:00")


async def test_event_stays_within_the_supported_years(move_event):
    event = await move_event(start="1900-01-01T01:00:00", end="1900-01-01T02:00:00")

    assert event["start"] == "1900-01-01T00:00:00"


@pytest.mark.parametrize(
    ("recurrence", "start", "occurrence_date", "expected_date"),
    [
        ("weekly", "2027-01-12T08:00:00", "2027-01-26", "2027-01-25"),
        ("monthly", "2027-05-01T06:00:00", "2027-08-01", "2027-07-30"),
        ("yearly", "2027-03-01T08:00:00", "2028-03-01", "2028-02-28"),
    ],
)
async def test_cancelled_and_last_dates_follow_a_series_across_midnight(
    move_event, recurrence, start, occurrence_date, expected_date
):
    event = await move_event(
        start=start,
        end=start,
        recurrence=recurrence,
        lastDate=occurrence_date,
        exceptions=[{"date": occurrence_date}],
    )

    assert (event["exceptions"][0]["date"], event["lastDate"]) == (expected_date, expected_date)


@pytest.mark.parametrize("recurrence", ["weekly", "biweekly"])
@pytest.mark.parametrize("weekdays", [[2, 4], [1], [0, 1, 3]], ids=str)
@pytest.mark.parametrize("start", ["2027-01-11T08:00:00", "2027-01-13T08:00:00"])
async def test_series_on_weekdays_keeps_every_instant_across_midnight(
    inviter, invitee, recurrence, weekdays, start
):
    body = build_event_body(
        start=start,
        end=start,
        recurrence=recurrence,
        weekdays=weekdays,
        lastDate="2027-02-22",
        exceptions=[{"date": "2027-01-27"}, {"date": "2027-02-08"}],
    )
    await save_row(invitee, "/events", body)

    await join_by_invite(invitee, inviter)

    events = await fetch_items(inviter, "/events")
    starts = [start for event in events for start in list_starts(event, "2027-01-01", "2028-01-01")]
    assert sorted(start + timedelta(hours=9) for start in starts) == list_starts(
        body, "2027-01-01", "2028-01-01"
    )


@pytest.mark.parametrize(
    ("start_date", "week_of_month", "cancelled_date", "expected_values"),
    [
        ("2027-01-12", 2, "2027-02-09", ("2027-01-11", 2, "2027-02-08")),
        ("2027-01-19", 2, "2027-03-09", ("2027-02-08", 2, "2027-03-08")),
        ("2027-01-29", -1, "2027-02-26", ("2027-01-28", -1, "2027-02-25")),
        ("2027-02-01", 1, "2027-03-01", ("2027-01-31", -1, "2027-02-28")),
    ],
)
async def test_monthly_series_by_weekday_follows_its_start_across_midnight(
    move_event, start_date, week_of_month, cancelled_date, expected_values
):
    event = await move_event(
        start=f"{start_date}T08:00:00",
        end=f"{start_date}T08:00:00",
        recurrence="monthly",
        weekOfMonth=week_of_month,
        exceptions=[{"date": cancelled_date}],
    )

    values = (event["start"][:10], event["weekOfMonth"], event["exceptions"][0]["date"])
    assert values == expected_values


async def test_changed_occurrence_stays_at_the_same_instant(move_event):
    override = build_event_body(start="2027-07-14T18:00:00", end="2027-07-14T19:00:00")

    event = await move_event(
        recurrence="weekly", exceptions=[{"date": "2027-07-13", "override": override}]
    )

    assert event["exceptions"][0]["override"]["start"] == "2027-07-14T10:00:00"


async def test_event_of_a_joining_senior_is_converted_to_the_zone_of_the_device(factory, owner):
    senior = await factory.create_senior_owner(time_zone="Europe/London")
    await save_row(senior, "/events", build_event_body(start="2027-01-12T14:30:00"))

    await join_group(senior, owner)

    assert (await fetch_items(owner, "/events"))[0]["start"] == "2027-01-12T15:30:00"
