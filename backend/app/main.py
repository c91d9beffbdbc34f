"""Production ASGI entry point: uvicorn app.main:app."""

from app.application import build_app
from app.config import Settings
from app.gateways import build_gateways
from app.logs import configure_logging

configure_logging()
settings = Settings()
app = build_app(settings, build_gateways(settings))
