from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.stories.play_log import PlayLogRead, PlayLogWrite
from app.schemas.stories.stats import StatsRead
from app.services.stories import play_log_service, stats_service

router = APIRouter(tags=["stats"])


@router.put("/play-logs/{play_log_id}")
async def put_play_log(
    play_log_id: UUID, body: PlayLogWrite, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> PlayLogRead:
    play_log = await play_log_service.put_play_log(unit_of_work, member, play_log_id, body)
    return PlayLogRead.model_validate(play_log)


@router.get("/stats")
async def get_stats(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> StatsRead:
    return await stats_service.get_stats(unit_of_work, member)
