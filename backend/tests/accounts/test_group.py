from contextlib import nullcontext
from datetime import timedelta

import pytest

from app.clock import get_current_time
from app.errors import ForbiddenError
from app.models.group import Group, Plan
from app.services.accounts.access_service import require_active_plan
from tests.accounts.requests import fetch_group
from tests.support.responses import get_error


async def test_family_member_sees_email_addresses(household):
    members = (await fetch_group(household.relative))["members"]

    expected_emails = [household.owner.email, household.relative.email, None]
    assert [member["email"] for member in members] == expected_emails


async def test_senior_sees_no_email_address(household):
    members = (await fetch_group(household.senior))["members"]

    assert [member["email"] for member in members] == [None, None, None]


async def test_query_count_does_not_depend_on_member_count(owner, household, record_queries):
    with record_queries() as single_member_statements:
        await fetch_group(owner)
    with record_queries() as household_statements:
        await fetch_group(household.owner)

    assert len(household_statements) == len(single_member_statements) == 2


@pytest.mark.parametrize(
    ("elapsed_days", "expected_status"),
    [(29, "active"), (30, "grace"), (36, "grace"), (37, "expired")],
)
async def test_plan_status_follows_clock(clock, factory, owner, elapsed_days, expected_status):
    await factory.grant_plan(owner.group_id, expires_in=timedelta(days=30))

    clock.shift(timedelta(days=elapsed_days))

    assert (await fetch_group(owner))["planStatus"] == expected_status


@pytest.mark.parametrize(
    ("plan", "remaining_days", "required_plan", "is_allowed"),
    [
        (Plan.NONE, 1, Plan.SHARE, False),
        (Plan.SHARE, 1, Plan.SHARE, True),
        (Plan.SHARE, -6, Plan.SHARE, True),
        (Plan.SHARE, -8, Plan.SHARE, False),
        (Plan.SHARE, 1, Plan.SHARE_MESSAGING, False),
        (Plan.SHARE_MESSAGING, 1, Plan.SHARE, True),
    ],
)
def test_plan_gate_passes_only_for_sufficient_unexpired_plan(
    plan, remaining_days, required_plan, is_allowed
):
    group = Group(plan=plan, plan_expires_at=get_current_time() + timedelta(days=remaining_days))

    with nullcontext() if is_allowed else pytest.raises(ForbiddenError, match="is required"):
        require_active_plan(group, required_plan)


async def test_owner_sets_country(owner):
    await owner.client.put("/group/country", json={"country": "fr"})

    assert (await fetch_group(owner))["country"] == "FR"


async def test_only_owner_sets_country(household):
    response = await household.relative.client.put("/group/country", json={"country": "FR"})

    assert get_error(response) == (403, "owner_required")
