"""Production ASGI entry point: uvicorn app.main:app."""

import logging

from app.application import build_app
from app.config import Settings
from app.gateways import build_gateways

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
settings = Settings()
app = build_app(settings, build_gateways(settings))
