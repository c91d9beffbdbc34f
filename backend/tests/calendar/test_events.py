import pytest

from tests.calendar.requests import build_event_body, put_row, save_row
from tests.media.requests import fetch_items
from tests.support.responses import get_error

OVERRIDE = build_event_body(allDay=False, note="Apporter le thé 🫖", reminderMin=0)
WEEKLY_RULE = {"recurrence": "weekly", "weekdays": [1, 3]}
MONTHLY_RULE = {"recurrence": "monthly", "weekOfMonth": -1}


async def test_event_with_only_required_fields_is_listed_for_the_senior(household):
    await save_row(household.owner, "/events", build_event_body())

    [event] = await fetch_items(household.senior, "/events")

    expected_fields = build_event_body(allDay=False, note=None, recurrence=None, exceptions=[])
    assert expected_fields.items() <= event.items()


async def test_series_keeps_its_last_date_and_exceptions(owner):
    exceptions = [
        {"date": "2027-01-19", "override": None},
        {"date": "2027-01-26", "override": OVERRIDE},
    ]
    body = build_event_body(recurrence="weekly", lastDate="2027-03-30", exceptions=exceptions)
    await save_row(owner, "/events", body)

    [event] = await fetch_items(owner, "/events")

    assert body.items() <= event.items()


async def test_weekdays_are_sorted_without_repeats(owner):
    body = build_event_body(recurrence="weekly", weekdays=[5, 1, 5, 0])

    assert (await save_row(owner, "/events", body))["weekdays"] == [0, 1, 5]


@pytest.mark.parametrize(
    ("rule", "changes", "expected_values"),
    [
        (WEEKLY_RULE, {}, ([1, 3], None)),
        (WEEKLY_RULE, {"recurrence": "biweekly"}, ([1, 3], None)),
        (WEEKLY_RULE, {"recurrence": "monthly"}, (None, None)),
        (MONTHLY_RULE, {"recurrence": "monthly"}, (None, -1)),
        (MONTHLY_RULE, {"recurrence": "yearly"}, (None, None)),
        (MONTHLY_RULE, {"recurrence": None}, (None, None)),
    ],
    ids=str,
)
async def test_omitted_rule_field_stays_while_the_recurrence_allows_it(
    owner, rule, changes, expected_values
):
    event = await save_row(owner, "/events", build_event_body(**rule))

    event = await save_row(owner, "/events", build_event_body(id=event["id"], **changes))

    assert (event["weekdays"], event["weekOfMonth"]) == expected_values


async def test_replayed_series_is_not_a_conflict(owner):
    exceptions = [{"date": "2027-01-26", "override": OVERRIDE}]
    body = build_event_body(recurrence="weekly", exceptions=exceptions)
    event = await save_row(owner, "/events", body)

    response = await owner.client.put(f"/events/{event['id']}", json=event)

    assert (response.status_code, response.json()) == (200, event)


async def test_older_edit_is_a_conflict(owner):
    event = await save_row(owner, "/events", build_event_body())
    older_edit = event | {"title": "Lunch", "updatedAt": "2020-01-01T00:00:00Z"}

    response = await owner.client.put(f"/events/{event['id']}", json=older_edit)

    assert get_error(response) == (409, "edit_conflict")


async def test_time_with_an_offset_is_stored_in_the_zone_of_the_group(owner):
    event = await save_row(owner, "/events", build_event_body(start="2027-01-12T19:30:00Z"))

    assert event["start"] == "2027-01-12T14:30:00"


async def test_event_can_end_when_it_starts(owner):
    response = await put_row(owner, "/events", build_event_body(end="2027-01-12T14:30:00"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "  "},
        {"title": "x" * 101},
        {"end": "2027-01-12T14:29:00"},
        {"end": "2027-01-12T16:00:00Z"},
        {"start": "0001-01-01T00:00:00Z"},
        {"start": "1900-01-01T00:00:00Z"},
        {"reminderMin": -1},
        {"reminderMin": 2**40},
        {"recurrence": "hourly"},
        {"lastDate": "2027-02-01"},
        {"weekdays": [1]},
        {"recurrence": "monthly", "weekdays": [1]},
        {"recurrence": "weekly", "weekdays": []},
        {"recurrence": "weekly", "weekdays": [7]},
        {"recurrence": "weekly", "weekOfMonth": 2},
        {"recurrence": "monthly", "weekOfMonth": 0},
        {"recurrence": "monthly", "weekOfMonth": 5},
        {"recurrence": "daily", "lastDate": "2027-01-11"},
        {"recurrence": "daily", "exceptions": [{"date": "2027-01-13"}] * 2},
    ],
    ids=str,
)
async def test_invalid_event_is_rejected(owner, changes):
    response = await put_row(owner, "/events", build_event_body(**changes))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("changes", [{"end": "2027-01-12T14:29:00"}, {"note": "a\x00"}], ids=str)
async def test_invalid_override_is_rejected(owner, changes):
    exceptions = [{"date": "2027-01-13", "override": OVERRIDE | changes}]
    body = build_event_body(recurrence="daily", exceptions=exceptions)

    response = await put_row(owner, "/events", body)

    assert get_error(response) == (422, "validation_failed")


async def test_any_member_can_delete_an_event(household):
    event = await save_row(household.owner, "/events", build_event_body())

    await household.senior.client.delete(f"/events/{event['id']}")

    assert await fetch_items(household.owner, "/events") == []
