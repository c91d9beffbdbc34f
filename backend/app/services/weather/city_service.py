"""Scans of the city index. They block, so call them from a worker thread."""

import heapq
import math
from collections.abc import Iterator
from functools import partial

from app.schemas.weather import CityRead, Coordinates
from app.services.weather.city_index import KEY_SEPARATOR, City, load_city_index, split_words

MAX_RESULT_COUNT = 8
MAX_QUERY_WORD_COUNT = 10
# A match's score is its population multiplied by each weight that applies.
HOME_COUNTRY_WEIGHT = 15
EXACT_NAME_WEIGHT = 15
ALIAS_WEIGHT = 0.02
# Within this distance the largest city wins, so that a city is preferred to its districts.
SAME_CITY_RADIUS_DEGREES = 0.1
# Ranking every city takes ten times as long as ranking those this close in latitude.
LATITUDE_BAND_DEGREES = 0.5


def build_city_read(city: City) -> CityRead:
    return CityRead.model_validate(city._asdict() | city.area._asdict())


def score_match(name_prefix: str, home_country: str, city: City) -> float:
    score = float(city.population)
    if city.area.country_code == home_country:
        score *= HOME_COUNTRY_WEIGHT
    if name_prefix + KEY_SEPARATOR in city.search_keys:
        score *= EXACT_NAME_WEIGHT
    if not city.search_keys.startswith(name_prefix):
        score *= ALIAS_WEIGHT
    return score


def filter_by_area(cities: list[City], area_words: list[str]) -> list[City]:
    """Keep the cities that can be in the area that area_words name, or start to name."""
    for start_index in range(len(area_words)):
        # A complete name matches exactly, because MA is also the start of Maine.
        if (area_key := "".join(area_words[start_index:])) in load_city_index().area_keys:
            area_pattern = KEY_SEPARATOR + area_key + KEY_SEPARATOR
            return [city for city in cities if area_pattern in city.area.search_keys]
    area_prefix = KEY_SEPARATOR + "".join(area_words)
    matches = [city for city in cities if area_prefix in city.area.search_keys]
    # The words can name a region that the index lacks, such as a county or a département.
    return matches or [city for city in cities if city.area.region_code is None]


def remove_postcode(words: list[str]) -> list[str]:
    return [word for word in words if word.isalpha()]


def split_query(query: str) -> Iterator[tuple[str, list[str]]]:
    """Yield each reading of query as a pattern for City.search_keys and the words of an area."""
    # A comma ends the name, so that "Kent, ON" is not the start of Kenton.
    parts = [words for part in query.split(",") if remove_postcode(words := split_words(part))]
    if not parts:
        return
    if len(parts) == 1:
        yield KEY_SEPARATOR + "".join(parts[0]), []
    words = remove_postcode(split_words(query))[:MAX_QUERY_WORD_COUNT]
    for word_count in range(len(remove_postcode(parts[0])[:MAX_QUERY_WORD_COUNT]), 0, -1):
        # A name that comes with an area or a postcode has been typed in full.
        yield KEY_SEPARATOR + "".join(words[:word_count]) + KEY_SEPARATOR, words[word_count:]


def search_cities(query: str, home_country: str) -> list[CityRead]:
    """Match the start of a name. Trailing words that fit no name select a region or a country."""
    for name_pattern, area_words in split_query(query):
        cities = load_city_index().cities_by_initial.get(name_pattern.lstrip(KEY_SEPARATOR)[0], [])
        named_cities = [city for city in cities if name_pattern in city.search_keys]
        if matches := filter_by_area(named_cities, area_words):
            score_city = partial(score_match, name_pattern.rstrip(KEY_SEPARATOR), home_country)
            return list(map(build_city_read, heapq.nlargest(MAX_RESULT_COUNT, matches, score_city)))
    return []


def find_nearest_city(coordinates: Coordinates) -> CityRead:
    longitude_scale = math.cos(math.radians(coordinates.latitude))

    def rank_city(city: City) -> tuple[float, int]:
        distance_degrees = math.hypot(
            city.latitude - coordinates.latitude,
            math.remainder(city.longitude - coordinates.longitude, 360) * longitude_scale,
        )
        return max(distance_degrees, SAME_CITY_RADIUS_DEGREES), -city.population

    cities = load_city_index().cities
    latitude = coordinates.latitude
    band = [city for city in cities if abs(city.latitude - latitude) < LATITUDE_BAND_DEGREES]
    nearest_city = min(band or cities, key=rank_city)
    if rank_city(nearest_city)[0] >= LATITUDE_BAND_DEGREES:
        nearest_city = min(cities, key=rank_city)
    return build_city_read(nearest_city)
