from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from app.routes.conditional_responses import apply_etag
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork, enable_autocommit
from app.schemas.accounts.group import (
    CountryWrite,
    DepartureRequest,
    GroupRead,
    OwnerWrite,
    RevisionsRead,
)
from app.schemas.accounts.user import UserRead
from app.services import revision_service
from app.services.accounts import group_service, membership_service
from app.services.accounts.account_read_service import build_group_read, build_user_read

router = APIRouter(tags=["group"])


@router.get("/group")
async def get_group(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> GroupRead:
    return await build_group_read(unit_of_work, member)


@router.get("/group/revisions", dependencies=[Depends(enable_autocommit)])
async def get_revisions(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, request: Request, response: Response
) -> RevisionsRead:
    """A resource's revision differs from an earlier one whenever its content does."""
    body = RevisionsRead(revisions=await revision_service.get_revisions(unit_of_work, member.group))
    apply_etag(request, response, body)
    return body


@router.put("/group/country", status_code=204)
async def set_country(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: CountryWrite
) -> None:
    await group_service.set_country(unit_of_work, member, body.country)


@router.put("/group/owner", status_code=204)
async def transfer_ownership(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: OwnerWrite
) -> None:
    await membership_service.transfer_ownership(unit_of_work, member, body.user_id)


@router.delete("/group/members/{user_id}", status_code=204)
async def remove_member(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, user_id: UUID
) -> None:
    await membership_service.remove_member(unit_of_work, member, user_id)


@router.post("/group/leave")
async def leave_group(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: DepartureRequest
) -> UserRead:
    """The caller stays signed in, as the owner of a new, empty group."""
    await membership_service.leave_group(unit_of_work, member, remove_stories=body.remove_stories)
    return build_user_read(unit_of_work, member.user)
