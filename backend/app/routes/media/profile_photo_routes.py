from uuid import UUID

from fastapi import APIRouter, Request

from app.models.media.media_item import MediaKind
from app.models.user import User
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.routes.media.multipart import UPLOAD_OPENAPI_EXTRA, receive_upload
from app.schemas.media.media_item import ImageRead
from app.services.media.profile_photo_service import get_editable_user, set_profile_photo
from app.services.media.signed_url_service import build_image_read
from app.services.media.upload_service import UploadTarget
from app.unit_of_work import UnitOfWork

router = APIRouter(tags=["media"])


@router.post("/me/photo", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_profile_photo(
    request: Request, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> ImageRead:
    return await _receive_photo(request, unit_of_work, member.group.id, member.user)


@router.delete("/me/photo", status_code=204)
async def delete_profile_photo(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> None:
    await set_profile_photo(unit_of_work, member.group.id, member.user, None)


@router.post("/group/members/{user_id}/photo", openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_member_photo(
    request: Request, unit_of_work: CurrentUnitOfWork, member: CurrentMember, user_id: UUID
) -> ImageRead:
    user = await get_editable_user(unit_of_work, member, user_id)
    return await _receive_photo(request, unit_of_work, member.group.id, user)


@router.delete("/group/members/{user_id}/photo", status_code=204)
async def delete_member_photo(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, user_id: UUID
) -> None:
    user = await get_editable_user(unit_of_work, member, user_id)
    await set_profile_photo(unit_of_work, member.group.id, user, None)


async def _receive_photo(
    request: Request, unit_of_work: UnitOfWork, group_id: UUID, user: User
) -> ImageRead:
    # user counts as the uploader, so that the photo outlives the account of an owner who set it.
    target = UploadTarget(group_id, user.id, (MediaKind.PHOTO,))
    photo = await receive_upload(request, unit_of_work, target)
    await set_profile_photo(unit_of_work, group_id, user, photo.id)
    return build_image_read(unit_of_work.settings, photo.id)
