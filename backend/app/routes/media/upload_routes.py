from uuid import UUID

from fastapi import APIRouter, Request

from app.models.media.media_item import MediaKind
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.routes.media.multipart import UPLOAD_OPENAPI_EXTRA, receive_upload
from app.schemas.media.media_item import MediaItemRead
from app.services.media.signed_url_service import build_media_item_read
from app.services.media.upload_service import UploadTarget

router = APIRouter(tags=["media"])


@router.post("/albums/{album_id}/media", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_album_media(
    album_id: UUID, request: Request, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> MediaItemRead:
    accepted_kinds = (MediaKind.PHOTO, MediaKind.VIDEO)
    target = UploadTarget(member.group.id, member.user.id, accepted_kinds, album_id)
    item = await receive_upload(request, unit_of_work, target)
    return build_media_item_read(unit_of_work.settings, item)


@router.post("/recordings", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_recording(
    request: Request, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> MediaItemRead:
    target = UploadTarget(member.group.id, member.user.id, (MediaKind.AUDIO,))
    item = await receive_upload(request, unit_of_work, target)
    return build_media_item_read(unit_of_work.settings, item)
