import pytest

from app.models.user import Language
from tests.support.responses import get_error


@pytest.fixture
async def code(household, smtp_sink):
    """The code that the owner receives when the senior's device asks for one."""
    (await household.senior.client.post("/pin-reset/code")).raise_for_status()
    return smtp_sink.get_latest_code(household.owner.email)


async def verify_code(account, code):
    return await account.client.post("/pin-reset/verify", json={"code": code})


async def fetch_code_key(runtime):
    [key] = await runtime.redis.keys(runtime.settings.build_redis_key("pin-reset", "*"))
    return key


async def test_code_ignores_separators(household, code):
    response = await verify_code(household.senior, f" {code[:3]}-{code[3:]} ")

    assert response.status_code == 204


async def test_code_works_once(household, code):
    await verify_code(household.senior, code)

    assert get_error(await verify_code(household.senior, code)) == (422, "invalid_code")


async def test_code_works_only_on_the_device_that_requested_it(household, factory, code):
    other_device = await factory.create_session(household.senior)

    assert get_error(await verify_code(other_device, code)) == (422, "invalid_code")


async def test_code_is_stored_hashed(runtime, code):
    assert not (await fetch_code_key(runtime)).endswith(f":{code}")


@pytest.mark.usefixtures("code")
async def test_code_expires_after_30_minutes(runtime):
    assert await runtime.redis.ttl(await fetch_code_key(runtime)) == pytest.approx(30 * 60, abs=60)


async def test_five_wrong_codes_block_the_correct_code(household, code):
    for _ in range(5):
        await verify_code(household.senior, "wrong")

    assert get_error(await verify_code(household.senior, code)) == (429, "rate_limited")


async def test_email_names_the_requester_in_the_owner_language(factory, smtp_sink):
    household = await factory.create_household(language=Language.FR)

    await household.senior.client.post("/pin-reset/code")

    assert "l’appareil qu’utilise Odette" in smtp_sink.get_latest_body(household.owner.email)
