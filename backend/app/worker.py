"""Production Celery entry point: celery -A app.worker worker, and celery -A app.worker beat."""

from app.celery_application import build_celery
from app.config import Settings
from app.gateways import build_gateways

settings = Settings()
celery = build_celery(settings, build_gateways(settings))
