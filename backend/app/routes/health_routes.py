from fastapi import APIRouter

from app.routes.dependencies import CurrentUnitOfWork
from app.services.media.deployment_service import require_media_directory
from app.services.operations.schema_service import require_schema

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(unit_of_work: CurrentUnitOfWork) -> dict[str, str]:
    """Answer 200 when the schema, MEDIA_DIRECTORY and Redis are ready for requests, else 503."""
    await require_schema(unit_of_work)
    await require_media_directory(unit_of_work)
    await unit_of_work.redis.ping()
    return {"status": "ok"}
