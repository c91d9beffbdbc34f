from fastapi import APIRouter, Request

from app.models.media.media_item import MediaKind
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.routes.media.multipart import UPLOAD_OPENAPI_EXTRA, receive_upload
from app.schemas.media.media_item import ImageRead
from app.services.media.profile_photo_service import set_profile_photo
from app.services.media.signed_url_service import build_image_read
from app.services.media.upload_service import UploadTarget

router = APIRouter(prefix="/me/photo", tags=["media"])


@router.post("", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_profile_photo(
    request: Request, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> ImageRead:
    target = UploadTarget(member.group.id, member.user.id, (MediaKind.PHOTO,))
    photo = await receive_upload(request, unit_of_work, target)
    await set_profile_photo(unit_of_work, member, photo.id)
    return build_image_read(unit_of_work.settings, photo.id)


@router.delete("", status_code=204)
async def delete_profile_photo(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> None:
    await set_profile_photo(unit_of_work, member, None)
