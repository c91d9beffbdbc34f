"""Production Celery entry point: celery -A app.worker worker, and celery -A app.worker beat."""

from celery.signals import after_setup_logger

from app.celery_application import build_celery
from app.config import Settings
from app.gateways import build_gateways
from app.logs import configure_logging

after_setup_logger.connect(lambda **_: configure_logging(), weak=False)
settings = Settings()
celery = build_celery(settings, build_gateways(settings))
