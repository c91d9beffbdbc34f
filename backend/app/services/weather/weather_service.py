"""The latest reading for each grid cell in use. It is a cache, so Redis holds all of it."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from app.clock import get_current_time
from app.errors import ServiceUnavailableError
from app.gateways.weather_provider import WeatherProvider, WeatherProviderError
from app.schemas.weather import Coordinates, WeatherReading
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

# Two intervals of the refresh_weather task.
STALE_READING_AGE = timedelta(minutes=30)
READING_LIFETIME = timedelta(hours=6)
CELL_IDLE_TIMEOUT = timedelta(hours=1)
MAX_CONCURRENT_FETCHES = 8
FETCH_RATE_LIMIT = RateLimit("weather_fetches", "240/hour")


def build_cell_id(coordinates: Coordinates) -> str:
    """Round to 0.1 degree, about 11 km. The z option formats -0.0 as 0.0."""
    return f"{coordinates.latitude:z.1f},{coordinates.longitude:z.1f}"


def build_reading_key(unit_of_work: UnitOfWork, cell_id: str) -> str:
    return unit_of_work.settings.build_redis_key("weather", "readings", cell_id)


def build_active_cells_key(unit_of_work: UnitOfWork) -> str:
    """Return the key of a sorted set of cell ids, scored by the time of their last request."""
    return unit_of_work.settings.build_redis_key("weather", "active_cells")


async def refresh_cell(
    unit_of_work: UnitOfWork, provider: WeatherProvider, cell_id: str
) -> WeatherReading | None:
    """Fetch and store a reading. When provider fails, keep the stored one and return None."""
    latitude, longitude = map(float, cell_id.split(","))
    try:
        conditions = await provider.fetch_conditions(latitude, longitude)
    except WeatherProviderError as error:
        logger.warning("weather refresh failed: %s", str(error))
        return None
    reading = WeatherReading(**conditions._asdict(), fetched_at=get_current_time())
    await unit_of_work.redis.set(
        build_reading_key(unit_of_work, cell_id), reading.model_dump_json(), ex=READING_LIFETIME
    )
    return reading


async def get_reading(
    unit_of_work: UnitOfWork, group_id: UUID, coordinates: Coordinates
) -> WeatherReading | None:
    """Return the cell's reading, fetched now if missing or stale; None without a provider."""
    provider = unit_of_work.gateways.weather
    if provider is None:
        return None
    cell_id = build_cell_id(coordinates)
    now = get_current_time()
    stored_json = await unit_of_work.redis.get(build_reading_key(unit_of_work, cell_id))
    reading = WeatherReading.model_validate_json(stored_json) if stored_json else None
    if reading is None or now - reading.fetched_at > STALE_READING_AGE:
        await FETCH_RATE_LIMIT.count_attempt(unit_of_work, group_id)
        # A slow forecast server must not hold a database connection.
        await unit_of_work.commit()
        reading = await refresh_cell(unit_of_work, provider, cell_id) or reading
    await unit_of_work.redis.zadd(build_active_cells_key(unit_of_work), {cell_id: now.timestamp()})
    if reading is None:
        raise ServiceUnavailableError("weather_unavailable", "the forecast server gave no reading")
    return reading


async def refresh_weather(unit_of_work: UnitOfWork) -> None:
    """Refresh every cell that a device has requested within CELL_IDLE_TIMEOUT."""
    provider = unit_of_work.gateways.weather
    if provider is None:
        return
    active_cells_key = build_active_cells_key(unit_of_work)
    idle_cutoff = get_current_time() - CELL_IDLE_TIMEOUT
    await unit_of_work.redis.zremrangebyscore(active_cells_key, "-inf", idle_cutoff.timestamp())
    cell_ids = await unit_of_work.redis.zrange(active_cells_key, 0, -1)
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_FETCHES)

    async def refresh_within_limit(cell_id: str) -> None:
        async with semaphore:
            await refresh_cell(unit_of_work, provider, cell_id)

    await asyncio.gather(*(refresh_within_limit(str(cell_id)) for cell_id in cell_ids))
