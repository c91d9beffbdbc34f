import asyncio

import pytest
from sqlalchemy import select

from app.models.group import Group
from tests.accounts.requests import build_profile_body, fetch_group
from tests.support.responses import get_error


@pytest.fixture
async def new_user(factory):
    return await factory.create_user()


async def put_profile(account, **overrides):
    return await account.client.put("/me", json=build_profile_body(**overrides))


async def test_enrolment_creates_free_group_owned_by_user(new_user):
    user = (await put_profile(new_user, timeZone="Europe/London", country="gb")).json()

    assert await fetch_group(new_user) == {
        "id": user["groupId"],
        "ownerId": user["id"],
        "seniorUserId": None,
        "plan": "none",
        "planStatus": "none",
        "planExpiresAt": None,
        "planGraceEndsAt": None,
        "phoneNumber": None,
        "country": "GB",
        "timeZone": "Europe/London",
        "members": [user | {"pairedAt": None, "isAwaitingDevice": False}],
    }


async def test_senior_who_enrols_is_unpaired_senior_of_own_group(new_user):
    user = (await put_profile(new_user, role="senior")).json()

    assert user["isPaired"] is False
    assert (await fetch_group(new_user))["seniorUserId"] == user["id"]


async def test_parallel_enrolments_create_one_group(new_user, fetch_rows):
    await asyncio.gather(*(put_profile(new_user) for _ in range(4)))

    assert await fetch_rows(select(Group.owner_id)) == [new_user.id]


async def test_group_requires_enrolment(new_user):
    assert get_error(await new_user.client.get("/group")) == (403, "enrolment_required")


async def test_role_is_fixed_at_enrolment(owner):
    assert get_error(await put_profile(owner, role="senior")) == (422, "role_fixed")


async def test_display_name_keeps_accents_emoji_and_markup(owner):
    await put_profile(owner, displayName="  Zoé <b>O'Brien</b> 👵🏽 ")

    assert (await owner.client.get("/me")).json()["displayName"] == "Zoé <b>O'Brien</b> 👵🏽"


@pytest.mark.parametrize(
    ("overrides", "expected_relationship"), [({}, "daughter"), ({"relationship": None}, None)]
)
async def test_relationship_is_cleared_only_by_null(owner, overrides, expected_relationship):
    await put_profile(owner, relationship="daughter")

    response = await put_profile(owner, **overrides)

    assert response.json()["relationship"] == expected_relationship


async def test_time_zone_follows_owner_until_senior_is_paired(owner):
    await put_profile(owner, timeZone="Asia/Tokyo")

    assert (await fetch_group(owner))["timeZone"] == "Asia/Tokyo"


async def test_time_zone_follows_only_senior_after_pairing(household):
    await put_profile(household.senior, role="senior", timeZone="America/Halifax")
    await put_profile(household.owner, timeZone="Asia/Tokyo")

    assert (await fetch_group(household.owner))["timeZone"] == "America/Halifax"


async def test_profile_change_keeps_country_of_group(owner):
    await put_profile(owner, country="FR")

    assert (await fetch_group(owner))["country"] == "CA"


async def test_renaming_notifies_group(household, connect_socket):
    socket = await connect_socket(household.senior.token)

    await put_profile(household.owner, displayName="Claire T.")

    assert await socket.drain_changed_resources() == {"me", "group", "stories", "stats"}


async def test_unchanged_profile_emits_no_event(owner, connect_socket):
    await put_profile(owner)
    socket = await connect_socket(owner.token)

    await put_profile(owner)

    assert await socket.drain_events() == []
