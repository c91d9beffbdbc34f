"""Scans of the city index. They block, so call them from a worker thread."""

import heapq
import math

from app.schemas.weather import CityRead, Coordinates
from app.services.weather.city_index import KEY_SEPARATOR, City, get_cities, split_words

MAX_RESULT_COUNT = 8
MAX_QUERY_WORD_COUNT = 10
# A match's score is its population multiplied by each weight that applies.
HOME_COUNTRY_WEIGHT = 15
EXACT_NAME_WEIGHT = 15
ALIAS_WEIGHT = 0.02
# Within this distance the largest city wins, so that a city is preferred to its districts.
SAME_CITY_RADIUS_DEGREES = 0.1


def build_city_read(city: City) -> CityRead:
    return CityRead.model_validate(city._asdict() | city.area._asdict())


def score_match(city: City, name_prefix: str, home_country: str) -> float:
    score = float(city.population)
    if city.area.country_code == home_country:
        score *= HOME_COUNTRY_WEIGHT
    if name_prefix + KEY_SEPARATOR in city.search_keys:
        score *= EXACT_NAME_WEIGHT
    if not city.search_keys.startswith(name_prefix):
        score *= ALIAS_WEIGHT
    return score


def find_matches(
    cities: list[City], name_words: list[str], area_words: list[str], home_country: str
) -> list[City]:
    name_prefix = KEY_SEPARATOR + "".join(name_words)
    area_prefix = KEY_SEPARATOR + "".join(area_words)
    # A name that is followed by an area has been typed in full.
    name_pattern = name_prefix + KEY_SEPARATOR if area_words else name_prefix
    return heapq.nlargest(
        MAX_RESULT_COUNT,
        (city for city in cities if name_pattern in city.search_keys),
        key=lambda city: (
            area_prefix in city.area.search_keys,
            score_match(city, name_prefix, home_country),
        ),
    )


def search_cities(query: str, home_country: str) -> list[CityRead]:
    """Match the start of a name. Trailing words that fit no name select a region or a country."""
    # The app sends an empty query when its search opens, so the index loads before the first key.
    cities = get_cities()
    words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    for name_word_count in range(len(words), 0, -1):
        name_words, area_words = words[:name_word_count], words[name_word_count:]
        if matches := find_matches(cities, name_words, area_words, home_country):
            return [build_city_read(city) for city in matches]
    return []


def find_nearest_city(coordinates: Coordinates) -> CityRead:
    longitude_scale = math.cos(math.radians(coordinates.latitude))

    def rank_city(city: City) -> tuple[float, int]:
        distance_degrees = math.hypot(
            city.latitude - coordinates.latitude,
            math.remainder(city.longitude - coordinates.longitude, 360) * longitude_scale,
        )
        return max(distance_degrees, SAME_CITY_RADIUS_DEGREES), -city.population

    return build_city_read(min(get_cities(), key=rank_city))
