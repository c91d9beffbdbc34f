from fastapi import APIRouter

from app.routes.dependencies import CurrentUnitOfWork
from app.services.media.deployment_service import require_media_directory

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(unit_of_work: CurrentUnitOfWork) -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis do and MEDIA_DIRECTORY is the database's, else 503."""
    await require_media_directory(unit_of_work)
    await unit_of_work.redis.ping()
    return {"status": "ok"}
