import math

from app.clock import get_current_time
from app.gateways.weather_provider import WeatherConditions

# Partly cloudy, clear, overcast and fog: each is plausible at any temperature.
SAMPLE_CODES = (2, 0, 3, 45)
DEGREES_PER_HOUR = 15


class SampleWeatherProvider:
    """Derives plausible conditions from the coordinates, the month and the solar time."""

    async def fetch_conditions(self, latitude: float, longitude: float) -> WeatherConditions:
        now = get_current_time()
        northern_winter_factor = math.cos((now.month - 1) / 12 * math.tau)
        solar_hour = (now.hour + longitude / DEGREES_PER_HOUR) % 24
        return WeatherConditions(
            temp_c=round(29 - 0.45 * abs(latitude) - 0.28 * latitude * northern_winter_factor, 1),
            code=SAMPLE_CODES[round(latitude + longitude) % len(SAMPLE_CODES)],
            is_day=6 <= solar_hour < 18,
        )
