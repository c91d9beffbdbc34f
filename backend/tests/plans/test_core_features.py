"""Core features never check the plan."""

from datetime import timedelta

import pytest

from tests.accounts.requests import create_pairing_code, fetch_group
from tests.care.requests import change_settings
from tests.privacy.household_content import create_core_content

CORE_PATHS = [
    "/albums",
    "/events",
    "/group/export",
    "/group/senior-device",
    "/notice-cards",
    "/notifications",
    "/routine-completions",
    "/routines",
    "/schedules",
    "/stats",
    "/stories",
]


@pytest.mark.parametrize("has_expired_plan", [False, True])
async def test_core_features_work_without_active_plan(factory, household, has_expired_plan):
    if has_expired_plan:
        await factory.grant_plan(household.group_id, expires_in=timedelta(days=-8))

    await create_core_content(household, household.relative)
    await create_pairing_code(household.owner)
    await change_settings(household.owner, fontScale=150)

    statuses = {path: (await household.owner.client.get(path)).status_code for path in CORE_PATHS}
    assert statuses == dict.fromkeys(CORE_PATHS, 200)


async def test_members_stay_when_plan_expires(factory, household, task_queue):
    await factory.grant_plan(household.group_id, expires_in=timedelta(days=-8))

    await task_queue.run_task("update_plan_status", group_id=str(household.group_id))

    assert len((await fetch_group(household.relative))["members"]) == 3
