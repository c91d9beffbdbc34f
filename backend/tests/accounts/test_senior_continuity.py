"""The senior's data when a device is paired, replaced or unpaired."""

import pytest
from sqlalchemy import select

from app.clock import get_current_time
from app.models.stories.play_log import PlayLog
from app.models.stories.story_reaction import StoryReaction
from app.models.user import Role
from tests.accounts.requests import fetch_group, join_group, pair_new_device
from tests.calendar.requests import build_notice_card_body, save_row
from tests.care.requests import send_report
from tests.media.requests import fetch_items, fetch_json
from tests.stories.requests import create_reaction, create_story, log_play
from tests.support.responses import get_error


@pytest.fixture
async def senior(factory):
    """Signed in by e-mail, and alone in an own group."""
    return await factory.create_senior_owner()


@pytest.fixture
def sign_in_by_email(client, build_client, smtp_sink):
    async def create_signed_in_client(email):
        await client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": smtp_sink.get_latest_code(email)}
        return build_client((await client.post("/auth/verify", json=body)).json()["token"])

    return create_signed_in_client


@pytest.fixture(params=["code", "unpair and code", "other e-mail"])
def replace_device(request, factory, build_client, owner):
    """await replace_device() returns the account on the new device."""

    async def pair_replacement():
        if request.param == "other e-mail":
            new_senior = await factory.create_senior_owner()
            (await join_group(new_senior, owner)).raise_for_status()
            return new_senior
        if request.param == "unpair and code":
            await owner.client.delete("/group/senior-device")
        return await pair_new_device(build_client, owner)

    return pair_replacement


async def fetch_senior(owner):
    members = (await fetch_group(owner))["members"]
    return next(member for member in members if member["role"] == Role.SENIOR)


async def test_pairing_sets_is_awaiting_device(build_client, household):
    await send_report(household.senior)

    await pair_new_device(build_client, household.owner)

    assert (await fetch_senior(household.owner))["isAwaitingDevice"] is True


async def test_first_report_clears_is_awaiting_device(build_client, owner):
    await send_report(await pair_new_device(build_client, owner))

    assert (await fetch_senior(owner))["isAwaitingDevice"] is False


async def test_first_report_makes_the_owner_refetch_the_group(build_client, owner, connect_socket):
    device = await pair_new_device(build_client, owner)
    socket = await connect_socket(owner.token)

    await send_report(device, timeZone="Europe/Paris")

    assert "group" in await socket.drain_changed_resources()


async def test_language_chosen_at_pairing_outranks_the_first_report(senior, owner):
    await send_report(senior, settings={"language": "en"})
    await join_group(senior, owner)

    pending_settings = await send_report(senior, settings={"language": "en"})

    assert pending_settings == {"language": "fr"}
    assert (await fetch_senior(owner))["language"] == "fr"


async def test_language_chosen_at_pairing_outranks_an_earlier_change_at_the_device(senior, owner):
    change_times = {"language": get_current_time().isoformat()}
    await join_group(senior, owner)

    pending_settings = await send_report(
        senior, settings={"language": "en"}, settingChangeTimes=change_times
    )

    assert pending_settings == {"language": "fr"}


async def test_language_follows_the_device_after_the_first_report(senior, owner):
    await join_group(senior, owner)
    await send_report(senior, settings={"language": "fr"})

    await send_report(senior, settings={"language": "en"})

    assert (await fetch_senior(owner))["language"] == "en"


async def test_unpairing_signs_the_device_out(senior, owner):
    await join_group(senior, owner)

    await owner.client.delete("/group/senior-device")

    assert get_error(await senior.client.get("/me")) == (401, "session_revoked")


async def test_unpaired_senior_keeps_stories_and_cards(senior, owner, sign_in_by_email):
    story = await create_story(senior)
    card = await save_row(senior, "/notice-cards", build_notice_card_body())
    await join_group(senior, owner)
    await owner.client.delete("/group/senior-device")

    senior.client = await sign_in_by_email(senior.email)

    rows = await fetch_items(senior, "/stories") + await fetch_items(senior, "/notice-cards")
    assert [row["id"] for row in rows] == [story["id"], card["id"]]


async def test_owner_sees_the_device_on_which_an_unpaired_senior_signs_in(
    senior, owner, sign_in_by_email
):
    await join_group(senior, owner)
    await owner.client.delete("/group/senior-device")

    await sign_in_by_email(senior.email)

    assert (await fetch_senior(owner))["isPaired"] is True


async def test_senior_who_owns_the_group_is_not_paired_by_signing_in(senior, sign_in_by_email):
    senior.client = await sign_in_by_email(senior.email)

    assert (await fetch_json(senior, "/me"))["isPaired"] is False


async def test_replacement_keeps_reactions_and_plays(senior, owner, replace_device, fetch_rows):
    await join_group(senior, owner)
    story = await create_story(owner)
    await create_reaction(senior, story)
    await log_play(senior, story)

    new_device = await replace_device()

    assert await fetch_rows(select(StoryReaction.user_id)) == [new_device.id]
    assert await fetch_rows(select(PlayLog.device_user_id)) == [new_device.id]


async def test_replacement_keeps_settings(senior, owner, replace_device):
    await send_report(senior, settings={"fontScale": 160})
    await join_group(senior, owner)

    new_device = await replace_device()

    assert await send_report(new_device, isNewDevice=True) == {"fontScale": 160}


async def test_device_that_joins_takes_the_settings_of_the_previous_one(senior, household):
    await send_report(household.senior, settings={"fontScale": 160})
    await send_report(senior)

    await join_group(senior, household.owner)

    assert await send_report(senior) == {"fontScale": 160}


async def test_returning_senior_keeps_one_reaction_to_a_story(
    factory, build_client, senior, owner, fetch_rows
):
    story = await create_story(owner)
    await join_group(senior, owner)
    await create_reaction(senior, story)
    await send_report(senior)
    await owner.client.delete(f"/group/members/{senior.id}")
    interim_senior = await pair_new_device(build_client, owner)
    await create_reaction(interim_senior, story)
    await send_report(interim_senior)

    (await join_group(await factory.create_session(senior), owner)).raise_for_status()

    assert await fetch_rows(select(StoryReaction.user_id)) == [senior.id]
