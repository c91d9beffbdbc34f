from datetime import datetime
from typing import Annotated

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CleanText

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinates(ApiModel):
    latitude: Latitude
    longitude: Longitude


class WeatherReading(ApiModel):
    temp_c: float
    code: int
    is_day: bool
    fetched_at: datetime


class WeatherRead(ApiModel):
    """current is null when the server has no WEATHER_API_URL."""

    current: WeatherReading | None


class CitySearchRequest(ApiModel):
    query: Annotated[str, Field(max_length=200), CleanText]


class CityRead(Coordinates):
    """region_code is the postal abbreviation of a state or a province."""

    name: str
    region_code: str | None
    country_code: str


class CityList(ApiModel):
    items: list[CityRead]
