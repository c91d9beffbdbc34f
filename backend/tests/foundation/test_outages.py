from contextlib import aclosing

import pytest
from httpx import AsyncClient
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from app.application import build_app
from app.errors import convert_unexpected_error
from app.gateways import build_gateways
from app.unit_of_work import open_unit_of_work
from tests.accounts.requests import build_profile_body
from tests.support.live_server import serve_app
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def proxy(settings, setting_name):
    proxy = TcpProxy(getattr(settings, setting_name))
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def proxied_app(settings, setting_name, proxy):
    proxied_settings = settings.model_copy(update={setting_name: proxy.url})
    app = build_app(proxied_settings, build_gateways(proxied_settings))
    async with aclosing(app.state.runtime):
        yield app


@pytest.fixture
async def proxied_client(proxied_app, owner):
    """The owner's client for a running server that has connected through proxy."""
    async with (
        serve_app(proxied_app) as url,
        AsyncClient(base_url=url, headers=owner.client.headers, trust_env=False) as client,
    ):
        (await client.get("/health")).raise_for_status()
        yield client


@pytest.mark.parametrize("setting_name", ["database_url", "redis_url"])
async def test_health_returns_503_during_outage_and_recovers(proxied_client, proxy):
    proxy.stop()
    assert get_error(await proxied_client.get("/health")) == (503, "service_unavailable")

    await proxy.start()
    assert (await proxied_client.get("/health")).status_code == 200


@pytest.mark.parametrize("setting_name", ["database_url", "redis_url"])
async def test_socket_is_refused_as_unavailable_during_outage(
    proxied_client, proxy, owner, connect_socket
):
    proxy.stop()

    socket = await connect_socket(owner.token, str(proxied_client.base_url))

    assert socket.connect_error["code"] == "service_unavailable"


@pytest.mark.parametrize("setting_name", ["database_url"])
async def test_connection_lost_within_transaction_maps_to_503(proxied_app, proxy):
    async def query_across_outage():
        async with open_unit_of_work(proxied_app.state.runtime) as unit_of_work:
            await unit_of_work.session.execute(select(1))
            proxy.stop()
            await unit_of_work.session.execute(select(1))

    with pytest.raises((DBAPIError, ConnectionError)) as error:
        await query_across_outage()

    assert convert_unexpected_error(error.value).status_code == 503


@pytest.mark.parametrize("setting_name", ["redis_url"])
async def test_write_succeeds_during_redis_outage(proxied_client, proxy):
    proxy.stop()

    response = await proxied_client.put("/me", json=build_profile_body(displayName="Renamed"))

    assert response.json()["displayName"] == "Renamed"


@pytest.mark.parametrize("setting_name", ["smtp_url"])
async def test_code_request_returns_503_during_smtp_outage(proxied_client, proxy):
    proxy.stop()

    response = await proxied_client.post("/auth/code", json={"email": "claire@example.com"})

    assert get_error(response) == (503, "mail_unavailable")
