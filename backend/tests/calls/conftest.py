import pytest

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
