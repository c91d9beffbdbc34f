from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import BaseVersion, CurrentMember, CurrentUnitOfWork, IdempotencyKey
from app.schemas.exchange.note import NoteList, NoteRead, NoteWrite
from app.services.exchange import note_service
from app.services.resource_service import ResourceWrite

router = APIRouter(prefix="/notes", tags=["exchange"])

IncludeExpiredUnseen = Annotated[
    bool,
    Query(
        alias="includeExpiredUnseen",
        description="Adds the caller's latest notes that expired unseen.",
    ),
]


@router.get("")
async def list_notes(
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    include_expired_unseen: IncludeExpiredUnseen = False,
) -> NoteList:
    """List the notes that have not expired, oldest first."""
    notes = await note_service.list_notes(unit_of_work, member, include_expired_unseen)
    return NoteList(items=notes)


@router.get("/{note_id}")
async def get_note(
    note_id: UUID, unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> NoteRead:
    return await note_service.get_note(unit_of_work, member.group.id, note_id)


@router.put("/{note_id}")
async def put_note(
    note_id: UUID,
    body: NoteWrite,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    idempotency_key: IdempotencyKey = None,
) -> NoteRead:
    await note_service.put_note(unit_of_work, member, ResourceWrite(note_id, body, idempotency_key))
    return await note_service.get_note(unit_of_work, member.group.id, note_id)


@router.delete("/{note_id}", status_code=204)
async def delete_note(
    note_id: UUID,
    unit_of_work: CurrentUnitOfWork,
    member: CurrentMember,
    base_version: BaseVersion = None,
) -> None:
    await note_service.delete_note(unit_of_work, member, note_id, base_version)
