from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from app.clock import get_current_time
from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.media.media_item import MediaItemRead
from app.services.media import media_service, video_conversion_service
from app.services.media.signed_url_service import build_media_item_read, verify_signed_url

MIME_TYPE_BY_SUFFIX = {".jpg": "image/jpeg", ".mp4": "video/mp4", ".m4a": "audio/mp4"}

router = APIRouter(prefix="/media", tags=["media"])


@router.get("/{media_id}")
async def get_media_item(
    media_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> MediaItemRead:
    item = await media_service.get_media_item(unit_of_work, member.group.id, media_id)
    return build_media_item_read(unit_of_work.settings, item)


@router.delete("/{media_id}", status_code=204)
async def delete_media_item(
    media_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> None:
    await media_service.remove_album_item(unit_of_work, member, media_id)


@router.post("/{media_id}/conversion")
async def retry_conversion(
    media_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> MediaItemRead:
    """Convert a failed video again, from its stored original."""
    item = await video_conversion_service.retry_conversion(unit_of_work, member.group.id, media_id)
    return build_media_item_read(unit_of_work.settings, item)


# Video players send HEAD before their range requests.
@router.head("/{media_id}/{file_name}", include_in_schema=False)
@router.get("/{media_id}/{file_name}", response_class=FileResponse)
async def download_rendition(
    media_id: UUID,
    file_name: str,
    unit_of_work: CurrentUnitOfWork,
    expires: int = 0,
    signature: str = "",
) -> FileResponse:
    """Serve a signed URL. It takes no token, so that image and video players can load it."""
    verify_signed_url(unit_of_work.settings, media_id, file_name, expires, signature)
    path = await media_service.get_rendition_path(unit_of_work, media_id, file_name)
    max_age_sec = expires - int(get_current_time().timestamp())
    return FileResponse(
        path,
        media_type=MIME_TYPE_BY_SUFFIX[path.suffix],
        headers={
            "Cache-Control": f"private, max-age={max_age_sec}, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
