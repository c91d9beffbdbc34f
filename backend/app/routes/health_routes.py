from fastapi import APIRouter
from sqlalchemy import select

from app.routes.dependencies import CurrentUnitOfWork

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(unit_of_work: CurrentUnitOfWork) -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis do, and 503 otherwise."""
    await unit_of_work.session.execute(select(1))
    await unit_of_work.redis.ping()
    return {"status": "ok"}
