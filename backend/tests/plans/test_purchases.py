import asyncio
from datetime import timedelta

import pytest

from app.gateways import build_gateways
from app.models.user import Role
from tests.accounts.requests import build_pair_body, create_pairing_code, fetch_group
from tests.plans.requests import post_purchase
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("receipt_verifier")


@pytest.mark.parametrize("status", ["active", "grace", "expired"])
async def test_group_takes_plan_and_status_of_receipt(owner, status):
    group = (await post_purchase(owner, plan="share_messaging", status=status)).json()

    assert (group["plan"], group["planStatus"]) == ("share_messaging", status)


async def test_production_accepts_no_receipt(owner, gateways, settings, monkeypatch):
    monkeypatch.setattr(gateways, "receipt_verifier", build_gateways(settings).receipt_verifier)

    assert get_error(await post_purchase(owner)) == (422, "billing_unavailable")
    assert (await fetch_group(owner))["planStatus"] == "none"


async def test_receipt_that_store_rejects_is_refused(owner):
    assert get_error(await post_purchase(owner, status="forged")) == (422, "invalid_receipt")


async def test_only_owner_redeems_receipt(household):
    assert get_error(await post_purchase(household.relative)) == (403, "owner_required")


async def test_receipt_can_be_restored_in_its_own_group(owner):
    await post_purchase(owner)

    assert (await post_purchase(owner)).json()["planStatus"] == "active"


async def test_one_receipt_serves_one_group(owner, household):
    responses = await asyncio.gather(post_purchase(owner), post_purchase(household.owner))

    assert sorted(map(get_error, responses)) == [(200, None), (422, "receipt_in_use")]


async def test_receipt_moves_with_plan_of_merged_group(factory, owner, household):
    senior = await factory.create_owner(role=Role.SENIOR)
    await post_purchase(senior)

    body = build_pair_body(await create_pairing_code(owner))
    (await senior.client.post("/group/join", json=body)).raise_for_status()

    assert get_error(await post_purchase(household.owner)) == (422, "receipt_in_use")


async def test_expired_receipt_does_not_shorten_granted_plan(factory, owner):
    await factory.grant_plan(owner.group_id)

    group = (await post_purchase(owner, plan="share_messaging", status="expired")).json()

    assert (group["plan"], group["planStatus"]) == ("share", "active")


async def test_upgrade_replaces_longer_plan(factory, owner):
    await factory.grant_plan(owner.group_id, expires_in=timedelta(days=365))

    assert (await post_purchase(owner, plan="share_messaging")).json()["plan"] == "share_messaging"


async def test_members_refetch_group_after_purchase(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await post_purchase(household.owner)

    assert await socket.drain_changed_resources() == {"group"}
