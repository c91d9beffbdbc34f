from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import BaseVersion, CurrentMember, CurrentUnitOfWork, IdempotencyKey
from app.schemas.media.album import AlbumList, AlbumRead, AlbumWrite
from app.schemas.media.media_item import MediaItemList
from app.schemas.page import PageRequest
from app.services.media import album_service
from app.services.resource_service import ResourceWrite

BaseItemCount = Annotated[
    int | None,
    Query(alias="baseItemCount", ge=0, description="The itemCount that the client last saw."),
]

router = APIRouter(prefix="/albums", tags=["albums"])


@router.get("")
async def list_albums(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> AlbumList:
    return AlbumList(items=await album_service.list_albums(unit_of_work, member.group.id))


@router.get("/{album_id}")
async def get_album(
    album_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> AlbumRead:
    return await album_service.get_album(unit_of_work, member.group.id, album_id)


@router.put("/{album_id}")
async def put_album(
    album_id: UUID,
    body: AlbumWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> AlbumRead:
    write = ResourceWrite(album_id, body, idempotency_key)
    await album_service.put_album(unit_of_work, member, write)
    return await album_service.get_album(unit_of_work, member.group.id, album_id)


@router.delete("/{album_id}", status_code=204)
async def delete_album(
    album_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
    base_item_count: BaseItemCount = None,
) -> None:
    await album_service.delete_album(unit_of_work, member, album_id, base_version, base_item_count)


@router.get("/{album_id}/media")
async def list_album_media(
    album_id: UUID,
    page: Annotated[PageRequest, Query()],
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
) -> MediaItemList:
    """List an album's items in upload order."""
    return await album_service.list_album_media(unit_of_work, member.group.id, album_id, page)
