import asyncio
from datetime import timedelta

import pytest

from app.gateways.number_provider import PoolNumberProvider
from app.models.group import Plan
from tests.accounts.requests import fetch_group
from tests.support.responses import get_error

POOL = ["+1 438 555-0101", "+12025550101", "+12025550102", "+442079460101"]


@pytest.fixture(autouse=True)
def install_number_pool(gateways, monkeypatch):
    monkeypatch.setattr(gateways, "number_provider", PoolNumberProvider(POOL))


async def create_subscriber(factory, country):
    owner = await factory.create_owner(country=country)
    await factory.grant_plan(owner.group_id, Plan.SHARE_MESSAGING)
    return owner


async def request_number(account):
    return await account.client.post("/group/phone-number")


@pytest.mark.parametrize(
    ("country", "expected_prefix"), [("CA", "+1438"), ("US", "+1202"), ("GB", "+4420")]
)
async def test_group_gets_number_of_its_country(factory, country, expected_prefix):
    owner = await create_subscriber(factory, country)

    await request_number(owner)

    assert (await fetch_group(owner))["phoneNumber"].startswith(expected_prefix)


async def test_other_country_is_refused(factory):
    owner = await create_subscriber(factory, "FR")

    assert get_error(await request_number(owner)) == (422, "country_not_supported")


@pytest.mark.parametrize(("plan", "remaining_days"), [(Plan.SHARE, 30), (Plan.SHARE_MESSAGING, -8)])
async def test_number_requires_active_messaging_plan(factory, owner, plan, remaining_days):
    await factory.grant_plan(owner.group_id, plan, timedelta(days=remaining_days))

    assert get_error(await request_number(owner)) == (403, "plan_required")


async def test_number_requires_owner(household):
    assert get_error(await request_number(household.relative)) == (403, "owner_required")


async def test_repeated_requests_return_same_number(factory):
    owner = await create_subscriber(factory, "US")

    responses = await asyncio.gather(*(request_number(owner) for _ in range(3)))

    assert len({response.json()["phoneNumber"] for response in responses}) == 1


async def test_parallel_groups_get_distinct_numbers_until_pool_is_exhausted(factory):
    owners = [await create_subscriber(factory, "US") for _ in range(3)]

    responses = await asyncio.gather(*map(request_number, owners))

    bodies = [response.json() for response in responses]
    outcomes = {body.get("phoneNumber") or body["code"] for body in bodies}
    assert outcomes == {"+12025550101", "+12025550102", "no_number_available"}


@pytest.mark.parametrize("entry", ["5145550100", "+33199001234", "none"])
def test_invalid_pool_entry_is_refused(entry):
    with pytest.raises(ValueError, match="PHONE_NUMBER_POOL entry"):
        PoolNumberProvider([entry])
