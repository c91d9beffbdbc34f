"""Development Celery entry point: celery -A dev.worker worker --beat."""

from app.celery_application import build_celery
from app.config import Settings
from dev.gateways import build_dev_gateways

settings = Settings()
celery = build_celery(settings, build_dev_gateways(settings))
