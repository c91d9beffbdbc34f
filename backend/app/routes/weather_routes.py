import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork, enable_autocommit
from app.schemas.weather import CityList, CityRead, CitySearchRequest, Coordinates, WeatherRead
from app.services.weather import city_service, weather_service

router = APIRouter(tags=["weather"])

CoordinatesQuery = Annotated[Coordinates, Query()]


@router.get("/weather", dependencies=[Depends(enable_autocommit)])
async def get_weather(
    coordinates: CoordinatesQuery, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> WeatherRead:
    reading = await weather_service.get_reading(unit_of_work, member.group.id, coordinates)
    return WeatherRead(current=reading)


@router.get("/cities")
async def search_cities(
    search: Annotated[CitySearchRequest, Query()], member: CurrentMember
) -> CityList:
    cities = await asyncio.to_thread(city_service.search_cities, search.query, member.group.country)
    return CityList(items=cities)


@router.get("/cities/nearest")
async def find_nearest_city(coordinates: CoordinatesQuery, _member: CurrentMember) -> CityRead:
    return await asyncio.to_thread(city_service.find_nearest_city, coordinates)
