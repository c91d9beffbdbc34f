from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.models.user import Language
from app.routes.dependencies import CurrentIdentity, CurrentMember, CurrentUnitOfWork
from app.routes.page_response import build_page_response
from app.schemas.accounts.invite import (
    InviteRequest,
    ReceivedInviteList,
    SentInviteList,
    SentInviteRead,
)
from app.schemas.accounts.user import UserRead
from app.services.accounts import invite_service
from app.services.accounts.account_read_service import build_user_read

router = APIRouter(tags=["invites"])


@router.post("/group/invites")
async def send_invite(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: InviteRequest
) -> SentInviteRead:
    return await invite_service.send_invite(unit_of_work, member, body)


@router.get("/group/invites")
async def list_sent_invites(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> SentInviteList:
    return SentInviteList(items=await invite_service.list_sent_invites(unit_of_work, member))


@router.delete("/group/invites/{invite_id}", status_code=204)
async def revoke_invite(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, invite_id: UUID
) -> None:
    await invite_service.revoke_invite(unit_of_work, member, invite_id)


@router.get("/me/invites")
async def list_received_invites(
    unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity
) -> ReceivedInviteList:
    invites = await invite_service.list_received_invites(unit_of_work, identity.user)
    return ReceivedInviteList(items=invites)


@router.post("/me/invites/{invite_id}/accept")
async def accept_invite(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, invite_id: UUID
) -> UserRead:
    """A user who has not enrolled accepts with the inviteId of PUT /me."""
    await invite_service.accept_invite(unit_of_work, member.user, invite_id)
    return build_user_read(unit_of_work, member.user)


@router.delete("/me/invites/{invite_id}", status_code=204)
async def decline_invite(
    unit_of_work: CurrentUnitOfWork, identity: CurrentIdentity, invite_id: UUID
) -> None:
    await invite_service.decline_invite(unit_of_work, identity.user, invite_id)


@router.get("/invite/{invite_id}", response_class=HTMLResponse)
async def get_invite_page(
    unit_of_work: CurrentUnitOfWork, invite_id: UUID, language: Language = Language.EN
) -> HTMLResponse:
    """The e-mail links here, because mail clients do not link the app's own URL scheme."""
    page = await invite_service.render_invite_page(unit_of_work, invite_id, language)
    return build_page_response(page)
