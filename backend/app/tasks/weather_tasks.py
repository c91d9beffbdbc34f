from app.services.weather.weather_service import REFRESH_INTERVAL, refresh_weather
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(refresh_weather, interval=REFRESH_INTERVAL)]
