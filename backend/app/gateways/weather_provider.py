from typing import NamedTuple, Protocol

import httpx
from pydantic import BaseModel, FiniteFloat, ValidationError

REQUEST_TIMEOUT_SEC = 5


class WeatherConditions(NamedTuple):
    """code is a WMO weather interpretation code."""

    temp_c: float
    code: int
    is_day: bool


class WeatherProviderError(Exception):
    """The forecast server is unreachable, or its response is not a forecast."""


class WeatherProvider(Protocol):
    async def fetch_conditions(self, latitude: float, longitude: float) -> WeatherConditions:
        """Return the current conditions, or raise WeatherProviderError."""


class CurrentForecast(BaseModel):
    temperature_2m: FiniteFloat
    weather_code: int
    is_day: bool = True


class ForecastResponse(BaseModel):
    current: CurrentForecast


class HttpWeatherProvider:
    """A client for a forecast server that implements Open-Meteo's protocol."""

    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        # Loading the CA bundle blocks the event loop, so all requests share one context.
        self._ssl_context = httpx.create_ssl_context()

    async def fetch_conditions(self, latitude: float, longitude: float) -> WeatherConditions:
        query = httpx.QueryParams(
            latitude=latitude, longitude=longitude, current=",".join(CurrentForecast.model_fields)
        )
        try:
            async with httpx.AsyncClient(
                base_url=self._base_url, timeout=REQUEST_TIMEOUT_SEC, verify=self._ssl_context
            ) as client:
                response = await client.get("/v1/forecast", params=query)
            response.raise_for_status()
            current = ForecastResponse.model_validate_json(response.content).current
        except (httpx.HTTPError, ValidationError) as error:
            # The error's own message includes the URL, which holds a household's location.
            raise WeatherProviderError(f"GET /v1/forecast raised {type(error).__name__}") from error
        return WeatherConditions(current.temperature_2m, current.weather_code, current.is_day)
