"""These routes serve public data, so the cases check only that they require a token."""

from tests.isolation.registry import IsolationCases

cases = IsolationCases()

COORDINATES = {"latitude": 45.5, "longitude": -73.6}


@cases.register("GET /weather", expected_status=200)
async def read_weather(scenario):
    return scenario.caller.owner.client.build_request("GET", "/weather", params=COORDINATES)


@cases.register("GET /cities", expected_status=200)
async def search_cities(scenario):
    return scenario.caller.owner.client.build_request("GET", "/cities", params={"query": "Laval"})


@cases.register("GET /cities/nearest", expected_status=200)
async def find_nearest_city(scenario):
    return scenario.caller.owner.client.build_request("GET", "/cities/nearest", params=COORDINATES)
