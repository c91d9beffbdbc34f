from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.media.upload_link import (
    GuestPhotoList,
    ReviewRequest,
    UploadLinkList,
    UploadLinkRead,
)
from app.services.guest_uploads import review_service, upload_link_service

router = APIRouter(tags=["upload links"])


@router.get("/upload-links")
async def list_upload_links(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> UploadLinkList:
    return UploadLinkList(items=await upload_link_service.list_upload_links(unit_of_work, member))


@router.post("/albums/{album_id}/upload-links")
async def create_upload_link(
    album_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> UploadLinkRead:
    return await upload_link_service.create_upload_link(unit_of_work, member, album_id)


@router.delete("/upload-links/{link_id}", status_code=204)
async def revoke_upload_link(
    link_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    await upload_link_service.revoke_upload_link(unit_of_work, member, link_id)


@router.get("/guest-photos")
async def list_guest_photos(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> GuestPhotoList:
    """List the photos that wait for the caller's review, in upload order."""
    return GuestPhotoList(items=await review_service.list_pending_photos(unit_of_work, member))


@router.post("/guest-photos/accept", status_code=204)
async def accept_guest_photos(
    body: ReviewRequest, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    await review_service.accept_photos(unit_of_work, member, body.media_ids)


@router.post("/guest-photos/reject", status_code=204)
async def reject_guest_photos(
    body: ReviewRequest, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    await review_service.reject_photos(unit_of_work, member, body.media_ids)
