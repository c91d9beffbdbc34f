"""A group's zone is its senior's, or its owner's while it has no senior."""

import pytest

from tests.accounts.requests import (
    build_profile_body,
    fetch_group,
    join_group,
    transfer_ownership,
)


@pytest.fixture
async def household(factory):
    """The senior is in Paris, the owner in Toronto and the relative in Sydney."""
    household = await factory.create_household(time_zone="Europe/Paris", country="FR")
    await household.owner.client.put("/me", json=build_profile_body())
    body = build_profile_body(timeZone="Australia/Sydney", country="AU")
    await household.relative.client.put("/me", json=body)
    return household


async def remove_member(owner, member):
    (await owner.client.delete(f"/group/members/{member.id}")).raise_for_status()


async def test_new_group_of_a_removed_member_has_their_zone_and_country(factory, household):
    await remove_member(household.owner, household.relative)

    group = await fetch_group(await factory.create_session(household.relative))
    assert (group["timeZone"], group["country"]) == ("Australia/Sydney", "AU")


async def test_new_group_of_a_member_who_leaves_has_their_zone(household):
    await household.relative.client.post("/group/leave", json={})

    assert (await fetch_group(household.relative))["timeZone"] == "Australia/Sydney"


async def test_new_group_of_a_removed_senior_has_the_zone_of_their_device(factory, owner):
    senior = await factory.create_senior_owner(time_zone="Europe/London")
    await join_group(senior, owner)

    await remove_member(owner, senior)

    assert (await fetch_group(await factory.create_session(senior)))["timeZone"] == "Europe/Paris"


async def test_group_returns_to_the_zone_of_its_owner_without_a_senior(household):
    await remove_member(household.owner, household.senior)

    assert (await fetch_group(household.owner))["timeZone"] == "America/Toronto"


async def test_group_without_a_senior_takes_the_zone_of_its_new_owner(household):
    await remove_member(household.owner, household.senior)

    await transfer_ownership(household.owner, household.relative)

    assert (await fetch_group(household.owner))["timeZone"] == "Australia/Sydney"


async def test_group_with_a_senior_keeps_its_zone_under_a_new_owner(household):
    await transfer_ownership(household.owner, household.relative)

    assert (await fetch_group(household.owner))["timeZone"] == "Europe/Paris"
