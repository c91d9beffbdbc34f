import asyncio
import secrets
from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, select

from app.clock import get_current_time
from app.models.group import PLAN_GRACE_PERIOD, Group, Plan
from app.models.resource_revision import ResourceRevision
from app.models.user import User
from app.unit_of_work import open_unit_of_work
from tests.revisions.requests import fetch_revisions, list_changed_names
from tests.support.waiting import WAIT_TIMEOUT_SEC


@pytest.fixture
def commit_change(runtime, household):
    async def commit_group_change(*resource_names, group_id=household.group_id):
        async with open_unit_of_work(runtime) as unit_of_work:
            unit_of_work.emit_resource_changed(group_id, *resource_names)

    return commit_group_change


@pytest.fixture
def fetch_changed_names(household):
    async def fetch_names_changed_since(previous_revisions):
        return list_changed_names(previous_revisions, await fetch_revisions(household.owner.client))

    return fetch_names_changed_since


async def test_change_increments_only_its_own_counter(household, commit_change):
    await commit_change("stories", "events")
    previous_revisions = await fetch_revisions(household.owner.client)

    await commit_change("stories")

    revisions = await fetch_revisions(household.owner.client)
    assert revisions["stories"] > previous_revisions["stories"]
    assert list_changed_names(previous_revisions, revisions) == {"stories"}


async def test_change_in_another_group_increments_no_counter(
    household, owner, commit_change, fetch_changed_names
):
    revisions = await fetch_revisions(household.owner.client)

    await commit_change("stories", group_id=owner.group_id)

    assert await fetch_changed_names(revisions) == set()


async def test_rollback_increments_no_counter(runtime, household, fetch_changed_names):
    revisions = await fetch_revisions(household.owner.client)

    async def fail_after_change():
        async with open_unit_of_work(runtime) as unit_of_work:
            unit_of_work.emit_resource_changed(household.group_id, "stories")
            raise LookupError

    with pytest.raises(LookupError):
        await fail_after_change()

    assert await fetch_changed_names(revisions) == set()


async def test_event_has_the_previous_and_the_new_revision(
    household, commit_change, connect_socket
):
    await commit_change("events")
    previous_revisions = await fetch_revisions(household.owner.client)
    socket = await connect_socket(household.senior.token)

    await commit_change("events")

    assert await socket.wait_for_event("resource:changed") == {
        "resource": "events",
        "previousRevision": previous_revisions["events"],
        "revision": (await fetch_revisions(household.owner.client))["events"],
    }


async def test_changes_to_two_rows_share_one_event_without_row_id(
    runtime, household, connect_socket
):
    socket = await connect_socket(household.senior.token)

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.emit_row_changed(household.group_id, "events", uuid4())
        unit_of_work.emit_row_changed(household.group_id, "events", uuid4())

    [(_, payload)] = await socket.drain_events()
    assert "rowId" not in payload


async def test_change_for_one_user_increments_the_counter_and_reaches_only_that_user(
    runtime, household, connect_socket, fetch_changed_names
):
    revisions = await fetch_revisions(household.owner.client)
    owner_socket = await connect_socket(household.owner.token)
    senior_socket = await connect_socket(household.senior.token)

    async with open_unit_of_work(runtime) as unit_of_work:
        user = await unit_of_work.session.get_one(User, household.owner.id)
        unit_of_work.emit_user_resource_changed(user, "notifications")

    assert await fetch_changed_names(revisions) == {"notifications"}
    assert await owner_socket.drain_changed_resources() == {"notifications"}
    assert await senior_socket.drain_changed_resources() == set()


async def test_parallel_changes_in_opposite_orders_form_one_chain(
    household, commit_change, connect_socket
):
    socket = await connect_socket(household.senior.token)
    names = [f"resource{index}" for index in range(8)]

    await asyncio.gather(*(commit_change(*order) for order in [names, names[::-1]] * 10))

    steps = sorted(
        (payload["previousRevision"], payload["revision"])
        for _, payload in await socket.drain_events()
        if payload["resource"] == names[0]
    )
    previous_revisions, revisions = zip(*steps, strict=True)
    assert len(set(revisions)) == 20
    assert previous_revisions == (0, *revisions[:-1])


async def test_change_does_not_wait_for_a_transaction_that_has_locked_the_group(
    runtime, household, commit_change
):
    async with open_unit_of_work(runtime) as unit_of_work:
        await unit_of_work.session.get_one(Group, household.group_id, with_for_update=True)
        unit_of_work.emit_resource_changed(household.group_id, "stories")

        await asyncio.wait_for(commit_change("stories"), WAIT_TIMEOUT_SEC)

        assert "stories" in await fetch_revisions(household.owner.client)


async def test_revision_does_not_recur_after_a_restored_backup(
    runtime, household, commit_change, fetch_changed_names, clock
):
    await commit_change("stories")
    lost_revisions = await fetch_revisions(household.owner.client)
    async with open_unit_of_work(runtime) as unit_of_work:
        await unit_of_work.session.execute(delete(ResourceRevision))
    clock.shift(timedelta(seconds=1))

    await commit_change("stories")

    assert "stories" in await fetch_changed_names(lost_revisions)


@pytest.mark.parametrize("time_since_expiry", [timedelta(0), PLAN_GRACE_PERIOD])
async def test_plan_status_changes_the_group_revision_without_a_worker(
    factory, household, commit_change, fetch_changed_names, clock, time_since_expiry
):
    expires_at = get_current_time() + timedelta(minutes=1) - time_since_expiry
    await factory.update_row(Group, household.group_id, plan=Plan.SHARE, plan_expires_at=expires_at)
    await commit_change("group")
    revisions = await fetch_revisions(household.owner.client)

    clock.shift(timedelta(minutes=2))

    assert "group" in await fetch_changed_names(revisions)


async def test_midnight_in_the_group_time_zone_changes_the_daily_resources(
    household, fetch_changed_names, clock
):
    later_date = get_current_time().date() + timedelta(days=2)
    toronto_midnight = datetime.combine(later_date, time.min, ZoneInfo("America/Toronto"))
    clock.move_to(toronto_midnight - timedelta(minutes=1))
    revisions = await fetch_revisions(household.owner.client)

    clock.shift(timedelta(minutes=2))

    assert await fetch_changed_names(revisions) == {"activityToday", "stats"}


async def test_move_to_a_new_group_changes_the_profile_revision(household):
    client = household.relative.client
    revisions = await fetch_revisions(client)

    (await client.post("/group/leave", json={})).raise_for_status()

    assert "me" in list_changed_names(revisions, await fetch_revisions(client))


async def test_change_in_a_deleted_group_creates_no_counter(commit_change, fetch_rows):
    await commit_change("stories", group_id=uuid4())

    assert await fetch_rows(select(ResourceRevision)) == []


async def test_reading_the_revisions_takes_one_query_after_authentication(
    household, record_queries
):
    with record_queries() as statements:
        await fetch_revisions(household.senior.client)

    assert len(statements) == 2


async def revalidate_revisions(client, previous_response):
    headers = {"If-None-Match": previous_response.headers["ETag"]}
    return await client.get("/group/revisions", headers=headers)


async def test_unchanged_revisions_are_answered_with_304(household):
    client = household.senior.client

    response = await revalidate_revisions(client, await client.get("/group/revisions"))

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_revisions_are_sent_again(household, commit_change):
    previous_response = await household.senior.client.get("/group/revisions")
    await commit_change("stories")

    response = await revalidate_revisions(household.senior.client, previous_response)

    assert "stories" in response.json()["revisions"]


async def test_response_that_asks_for_a_new_token_cannot_be_revalidated(
    household, settings, monkeypatch
):
    previous_response = await household.senior.client.get("/group/revisions")
    monkeypatch.setattr(settings, "previous_secret_key", settings.secret_key)
    monkeypatch.setattr(settings, "secret_key", SecretStr(secrets.token_hex(32)))

    response = await revalidate_revisions(household.senior.client, previous_response)

    assert response.headers["Veranda-Renew-Token"] == "true"
    assert "ETag" not in response.headers
