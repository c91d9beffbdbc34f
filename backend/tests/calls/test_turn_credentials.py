import base64
import hashlib
import hmac

import pytest
from pydantic import SecretStr

from app.clock import get_current_time


@pytest.fixture
def turn_settings(settings, monkeypatch):
    monkeypatch.setattr(settings, "turn_url", "turn:relay.test:3478, turns:relay.test:443")
    monkeypatch.setattr(settings, "turn_secret", SecretStr("shared-secret"))


@pytest.fixture
async def ice_server(turn_settings, caller, household):
    [server] = (await caller.send_ring(household.senior))["iceServers"]
    return server


async def test_turn_url_can_list_several_urls(ice_server):
    assert ice_server["urls"] == ["turn:relay.test:3478", "turns:relay.test:443"]


async def test_username_names_the_user(ice_server, caller):
    _, user_id = ice_server["username"].split(":")

    assert user_id == str(caller.account.id)


async def test_username_expires_in_an_hour(ice_server):
    expiry, _ = ice_server["username"].split(":")

    assert int(expiry) - get_current_time().timestamp() == pytest.approx(3600, abs=60)


async def test_credential_is_the_hmac_of_the_username(ice_server):
    signature = hmac.new(b"shared-secret", ice_server["username"].encode(), hashlib.sha1)

    assert base64.b64decode(ice_server["credential"]) == signature.digest()


@pytest.mark.usefixtures("turn_settings")
async def test_ended_call_gives_no_credentials(caller, household):
    call_id = await caller.start_call(household.senior)
    await caller.send_event("call:end", call_id)

    assert (await caller.send_event("call:sync", call_id))["iceServers"] == []


async def test_there_is_no_default_ice_server(caller, household):
    assert (await caller.send_ring(household.senior))["iceServers"] == []
