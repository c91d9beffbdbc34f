import asyncio

import pytest
from aiohttp import ClientSession

from app.sockets import dispatcher
from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until


@pytest.fixture(autouse=True)
def lower_socket_limit(monkeypatch):
    monkeypatch.setattr(dispatcher, "MAX_USER_SOCKET_COUNT", 2)


async def test_sockets_of_all_of_a_users_sessions_stop_at_the_limit(factory, owner, connect_socket):
    accounts = [await factory.create_session(owner) for _ in range(5)]

    sockets = await asyncio.gather(*(connect_socket(account.token) for account in accounts))

    refusals = [socket.connect_error for socket in sockets if not socket.is_connected]
    assert [(error["code"], error["limit"]) for error in refusals] == [
        ("socket_limit_exceeded", 2)
    ] * 3


async def test_other_members_sockets_do_not_count(household, connect_socket):
    for _ in range(2):
        await connect_socket(household.owner.token)

    assert (await connect_socket(household.senior.token)).is_connected


async def test_closed_socket_no_longer_counts(owner, connect_socket):
    first_socket, _ = [await connect_socket(owner.token) for _ in range(2)]

    await first_socket.disconnect()

    async def is_socket_accepted():
        return (await connect_socket(owner.token)).is_connected

    assert await wait_until(is_socket_accepted)


async def test_second_poll_closes_only_transports_without_a_socket(
    owner, connect_socket, server_url, runtime
):
    socket = await connect_socket(owner.token)
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"
    async with ClientSession() as session, session.ws_connect(url) as transport:
        await transport.receive_str()

        for _ in range(2):
            runtime.socket_manager.close_unused_transports()

        async with asyncio.timeout(WAIT_TIMEOUT_SEC):
            assert [message.data async for message in transport] == ["1"]
    assert await socket.drain_events() == []
