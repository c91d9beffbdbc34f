from datetime import timedelta
from uuid import UUID

import pytest

from app.clock import get_current_time
from app.models.call import Call
from tests.calls.devices import Device


@pytest.fixture
async def household(household, factory):
    await factory.grant_plan(household.group_id)
    return household


@pytest.fixture
def connect_device(connect_socket):
    async def connect_account(account, **options):
        return Device(account, await connect_socket(account.token, **options))

    return connect_account


@pytest.fixture
async def caller(household, connect_device):
    return await connect_device(household.owner)


@pytest.fixture
async def callee(household, connect_device, second_server_url):
    """The senior's device, on another API process than the caller's."""
    return await connect_device(household.senior, url=second_server_url)


@pytest.fixture
async def second_callee(household, factory, connect_device):
    return await connect_device(await factory.create_session(household.senior))


@pytest.fixture
async def relative(household, connect_device):
    return await connect_device(household.relative)


@pytest.fixture
def backdate_call(factory):
    """Set timestamp columns to an age in seconds. A clock shift would also time the sockets out."""

    async def set_column_ages(call_id, **ages_sec):
        now = get_current_time()
        values = {name: now - timedelta(seconds=age_sec) for name, age_sec in ages_sec.items()}
        await factory.update_row(Call, UUID(call_id), **values)

    return set_column_ages
