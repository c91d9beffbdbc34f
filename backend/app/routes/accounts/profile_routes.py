from fastapi import APIRouter

from app.routes.dependencies import CurrentIdentity, CurrentUnitOfWork
from app.schemas.accounts.user import ProfileWrite, UserRead
from app.services.accounts import profile_service
from app.services.accounts.account_read_service import build_user_read

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity) -> UserRead:
    return build_user_read(unit_of_work, identity.user)


@router.put("/me")
async def put_profile(
    unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity, body: ProfileWrite
) -> UserRead:
    """The first call enrols the user."""
    await profile_service.save_profile(unit_of_work, identity.user, body)
    return build_user_read(unit_of_work, identity.user)
