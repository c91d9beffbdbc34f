import pytest

from app.application import build_app
from app.services.weather.city_index import load_city_index
from tests.support.responses import get_error


async def search_cities(account, query):
    response = await account.client.get("/cities", params={"query": query})
    return [
        (city["name"], city["regionCode"] or city["countryCode"])
        for city in response.json()["items"]
    ]


@pytest.mark.parametrize(
    ("query", "expected_city"),
    [
        ("montreal", ("Montréal", "QC")),
        ("  MONTRÉAL ", ("Montréal", "QC")),
        ("montr", ("Montréal", "QC")),
        ("trois rivieres", ("Trois-Rivières", "QC")),
        ("St Jean sur", ("Saint-Jean-sur-Richelieu", "QC")),
        ("saint john’s", ("St. John's", "NL")),
        ("ste-therese", ("Sainte-Thérèse", "QC")),
        ("Londres", ("London", "GB")),
        ("Quebec City", ("Québec", "QC")),
        ("marcq en baroeul", ("Marcq-en-Barœul", "FR")),
        ("London, Ontario", ("London", "ON")),
        ("portland me", ("Portland", "ME")),
        ("Paris, France", ("Paris", "FR")),
        ("Paris, Île-de-France", ("Paris", "FR")),
        ("Reading, Berkshire", ("Reading", "GB")),
        ("Perth, Scotland", ("Perth", "GB")),
        ("Miami, Floride", ("Miami", "FL")),
        ("Montréal, QC H2X 1Y4", ("Montréal", "QC")),
        ("75001 Paris", ("Paris", "FR")),
    ],
)
async def test_first_result_matches_any_spelling_of_the_city(owner, query, expected_city):
    assert (await search_cities(owner, query))[0] == expected_city


@pytest.mark.parametrize(
    ("query", "expected_areas"),
    [
        ("Whittier, Alaska", set()),
        ("whittier ak 99693", set()),
        ("Whittier, Alaska, USA", set()),
        ("Whittier, Alaksa", set()),
        ("Portland, MA", set()),
        ("Kent, ON", set()),
        ("Newport, Alaska", set()),
        ("Springfield, Illin", {"IL"}),
        ("Portland, Maine, USA", {"ME"}),
        ("Paris, Texas", {"TX"}),
    ],
)
async def test_results_are_only_in_the_area_that_follows_the_name(owner, query, expected_areas):
    assert {area for _, area in await search_cities(owner, query)} == expected_areas


@pytest.mark.parametrize("query", ["99693", "9", "H2X 1Y4", "sw1a1aa", "CA 90210", "1012 AB"])
async def test_postcode_finds_nothing(owner, query):
    assert await search_cities(owner, query) == []


async def test_abbreviation_finds_the_same_cities_as_the_full_word(owner):
    cities = await search_cities(owner, "St Jean")

    assert ("Saint-Jean-sur-Richelieu", "QC") in cities
    assert cities == await search_cities(owner, "Saint-Jean")


async def test_groups_country_outranks_a_larger_city_abroad(owner):
    assert (await search_cities(owner, "Kingston"))[:2] == [("Kingston", "ON"), ("Kingston", "JM")]


@pytest.mark.parametrize("query", ["", "|", ".*", "🌦", "zzqxw"])
async def test_query_that_names_no_city_finds_nothing(owner, query):
    assert await search_cities(owner, query) == []


async def test_overlong_query_returns_422(owner):
    response = await owner.client.get("/cities", params={"query": "a" * 201})

    assert get_error(response) == (422, "validation_failed")


async def test_nearest_city_is_preferred_to_its_districts(owner):
    coordinates = {"latitude": 45.5, "longitude": -73.6}

    response = await owner.client.get("/cities/nearest", params=coordinates)

    assert response.json()["name"] == "Montréal"


async def test_nearest_city_can_be_far_to_the_south(owner):
    coordinates = {"latitude": 50.5, "longitude": -77.8}

    response = await owner.client.get("/cities/nearest", params=coordinates)

    assert response.json()["name"] == "La Sarre"


async def test_index_is_built_before_the_first_request(settings, gateways):
    load_city_index.cache_clear()
    app = build_app(settings, gateways)

    async with app.router.lifespan_context(app):
        assert load_city_index.cache_info().currsize == 1
