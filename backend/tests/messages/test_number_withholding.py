from datetime import timedelta

import pytest
from sqlalchemy import text

from app.gateways.number_provider import PoolNumberProvider
from app.models.group import Group, Plan
from tests.accounts.requests import accept_invite, create_invite
from tests.messages.requests import GROUP_NUMBER, enable_messaging

OTHER_NUMBERS = [f"+1438555011{digit}" for digit in range(10)]


@pytest.fixture(autouse=True)
def set_number_pool(gateways, monkeypatch):
    def set_pool(numbers):
        monkeypatch.setattr(gateways, "number_provider", PoolNumberProvider(numbers))

    set_pool([GROUP_NUMBER])
    return set_pool


@pytest.fixture
async def holder(factory, clock):
    """The only member of the group that has GROUP_NUMBER."""
    holder = await factory.create_owner()
    await enable_messaging(factory, holder.group_id)
    return holder


@pytest.fixture
def request_number(factory):
    """Subscribe the owner's group, and return its new number or the error code."""

    async def subscribe_and_request(owner):
        await factory.grant_plan(owner.group_id, Plan.SHARE_MESSAGING)
        body = (await owner.client.post("/group/phone-number")).json()
        return body.get("phoneNumber") or body["code"]

    return subscribe_and_request


@pytest.fixture
def release_number(factory, holder, task_queue, clock):
    async def end_plan_and_release():
        await factory.grant_plan(holder.group_id, Plan.SHARE)
        await task_queue.run_task("update_number_release", group_id=str(holder.group_id))
        clock.shift(timedelta(days=30))
        await task_queue.run_task("update_number_release", group_id=str(holder.group_id))

    return end_plan_and_release


@pytest.fixture
def delete_group(holder):
    async def delete_owner_account():
        (await holder.client.delete("/me")).raise_for_status()

    return delete_owner_account


@pytest.fixture
def merge_group(factory, holder):
    async def join_group_with_number(phone_number=OTHER_NUMBERS[0]):
        owner = await factory.create_owner()
        await factory.grant_plan(owner.group_id)
        await factory.update_row(Group, owner.group_id, phone_number=phone_number)
        (await accept_invite(holder, await create_invite(owner, holder.email))).raise_for_status()
        return owner

    return join_group_with_number


@pytest.fixture(params=["release", "deletion", "merge"])
def free_number(request, release_number, delete_group, merge_group):
    actions = {"release": release_number, "deletion": delete_group, "merge": merge_group}
    return actions[request.param]


@pytest.mark.parametrize(
    ("day_count", "expected_result"), [(179.9, "no_number_available"), (180, GROUP_NUMBER)]
)
async def test_freed_number_is_withheld_from_other_groups_for_180_days(
    owner, free_number, request_number, clock, day_count, expected_result
):
    await free_number()

    clock.shift(timedelta(days=day_count))

    assert await request_number(owner) == expected_result


async def test_same_group_gets_its_number_back(
    holder, release_number, request_number, set_number_pool
):
    set_number_pool([*OTHER_NUMBERS, GROUP_NUMBER])
    await release_number()

    assert await request_number(holder) == GROUP_NUMBER


async def test_number_that_left_the_pool_is_not_assigned_again(
    holder, release_number, request_number, set_number_pool
):
    await release_number()

    set_number_pool(OTHER_NUMBERS)

    assert await request_number(holder) in OTHER_NUMBERS


async def test_merged_group_gets_number_of_its_source_back(
    release_number, merge_group, request_number
):
    await release_number()

    owner = await merge_group(phone_number=None)

    assert await request_number(owner) == GROUP_NUMBER


async def test_deleting_group_keeps_its_released_number_withheld(
    owner, release_number, delete_group, request_number
):
    await release_number()

    await delete_group()

    assert await request_number(owner) == "no_number_available"


async def test_second_release_restarts_withholding(
    holder, owner, release_number, request_number, clock
):
    await release_number()
    await request_number(holder)
    await release_number()

    clock.shift(timedelta(days=179))

    assert await request_number(owner) == "no_number_available"


@pytest.mark.parametrize(("day_count", "expected_numbers"), [(179, [GROUP_NUMBER]), (180, [])])
async def test_purge_deletes_only_expired_rows(
    delete_group, clock, task_queue, fetch_rows, day_count, expected_numbers
):
    await delete_group()
    clock.shift(timedelta(days=day_count))

    await task_queue.run_task("purge_withheld_numbers")

    assert await fetch_rows(text("SELECT phone_number FROM withheld_numbers")) == expected_numbers
