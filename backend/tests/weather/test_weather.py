from datetime import timedelta

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as LocalServer

from app.gateways import build_gateways
from app.services.rate_limit_service import RateLimit
from app.services.weather import weather_service
from tests.support.responses import get_error


class ForecastServer:
    """Answers /v1/forecast in Open-Meteo's format, or with the result of build_failure."""

    def __init__(self):
        self.current = {"temperature_2m": -4.2, "weather_code": 3, "is_day": 0}
        self.build_failure = None
        self.queries = []

    async def handle_request(self, request):
        self.queries.append(dict(request.query))
        if self.build_failure:
            return self.build_failure(request)
        return web.json_response({"current": self.current})


def build_server_error(_request):
    return web.Response(status=500)


def build_html_page(_request):
    return web.Response(text="<html></html>")


def build_null_forecast(_request):
    return web.json_response({"current": {"temperature_2m": None, "weather_code": None}})


def close_connection(request):
    request.transport.close()
    return web.Response()


@pytest.fixture
async def forecast_server(settings, gateways, monkeypatch):
    forecast_server = ForecastServer()
    application = web.Application()
    application.router.add_get("/meteo/v1/forecast", forecast_server.handle_request)
    async with LocalServer(application) as server:
        configured = settings.model_copy(update={"weather_api_url": str(server.make_url("/meteo"))})
        monkeypatch.setattr(gateways, "weather", build_gateways(configured).weather)
        yield forecast_server


def request_weather(account, latitude=45.5019, longitude=-73.5674):
    return account.client.get("/weather", params={"latitude": latitude, "longitude": longitude})


async def fetch_reading(account):
    return (await request_weather(account)).json()["current"]


async def test_reading_has_the_forecast_servers_values(owner, forecast_server):
    reading = await fetch_reading(owner)

    assert (reading["tempC"], reading["code"], reading["isDay"]) == (-4.2, 3, False)


async def test_zero_temperature_and_zero_code_are_values(owner, forecast_server):
    forecast_server.current = {"temperature_2m": 0, "weather_code": 0}

    reading = await fetch_reading(owner)

    assert (reading["tempC"], reading["code"]) == (0, 0)


async def test_forecast_server_receives_rounded_coordinates(owner, forecast_server):
    await request_weather(owner, 51.4779, -0.0015)

    assert forecast_server.queries == [
        {"latitude": "51.5", "longitude": "0.0", "current": "temperature_2m,weather_code,is_day"}
    ]


async def test_nearby_groups_share_one_reading(owner, factory, forecast_server):
    await request_weather(owner, 45.52, -73.58)
    await request_weather(await factory.create_owner(), 45.48, -73.62)

    assert len(forecast_server.queries) == 1


async def test_reading_is_null_without_weather_api_url(owner):
    assert await fetch_reading(owner) is None


@pytest.mark.parametrize(
    "build_failure", [build_server_error, build_html_page, build_null_forecast, close_connection]
)
async def test_provider_failure_without_reading_returns_503(owner, forecast_server, build_failure):
    forecast_server.build_failure = build_failure

    assert get_error(await request_weather(owner)) == (503, "weather_unavailable")


async def test_provider_failure_returns_previous_reading(owner, forecast_server, clock):
    expected_reading = await fetch_reading(owner)
    forecast_server.build_failure = build_server_error
    clock.shift(timedelta(hours=2))

    assert await fetch_reading(owner) == expected_reading


async def test_stale_reading_is_fetched_again(owner, forecast_server, clock):
    await request_weather(owner)
    forecast_server.current["temperature_2m"] = 7
    clock.shift(timedelta(hours=2))

    assert (await fetch_reading(owner))["tempC"] == 7


async def test_refresh_task_updates_a_requested_cell(owner, forecast_server, task_queue):
    await request_weather(owner)
    forecast_server.current["temperature_2m"] = 7

    await task_queue.run_task("refresh_weather")

    assert (await fetch_reading(owner))["tempC"] == 7


async def test_refresh_task_skips_an_idle_cell(owner, forecast_server, task_queue, clock):
    await request_weather(owner, latitude=10)
    clock.shift(timedelta(minutes=61))
    await request_weather(owner, latitude=20)
    forecast_server.queries.clear()

    await task_queue.run_task("refresh_weather")

    assert [query["latitude"] for query in forecast_server.queries] == ["20.0"]


async def test_fetches_for_new_cells_are_rate_limited(owner, forecast_server, monkeypatch):
    monkeypatch.setattr(weather_service, "FETCH_RATE_LIMIT", RateLimit("weather_fetches", "1/hour"))
    await request_weather(owner, latitude=10)

    assert get_error(await request_weather(owner, latitude=20)) == (429, "rate_limited")


@pytest.mark.parametrize("latitude", [90.1, "nan", "north"])
async def test_invalid_latitude_returns_422(owner, latitude):
    assert get_error(await request_weather(owner, latitude)) == (422, "validation_failed")
