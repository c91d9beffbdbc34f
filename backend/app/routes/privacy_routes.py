from collections.abc import Iterator
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import Response, StreamingResponse

from app.clock import get_current_time
from app.errors import ForbiddenError, UnauthorizedError
from app.models.user import Language
from app.routes.dependencies import CurrentIdentity, CurrentMember, CurrentUnitOfWork
from app.routes.page_response import build_page_response
from app.schemas.accounts.group import DepartureRequest
from app.schemas.export import ExportLinkRead
from app.services.media.deployment_service import MediaUnavailableError
from app.services.privacy import account_deletion_service, export_service
from app.services.template_service import render_page

router = APIRouter(tags=["privacy"])


def build_archive_response(chunks: Iterator[bytes]) -> StreamingResponse:
    file_name = f"Veranda-{get_current_time():%Y-%m-%d}.zip"
    return StreamingResponse(
        chunks,
        media_type="application/zip",
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )


@router.get("/group/export", response_class=StreamingResponse)
async def export_group(unit_of_work: CurrentUnitOfWork, member: CurrentMember) -> StreamingResponse:
    return build_archive_response(await export_service.export_group(unit_of_work, member))


@router.post("/group/export/links")
async def create_export_link(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> ExportLinkRead:
    return ExportLinkRead(url=await export_service.create_export_url(unit_of_work, member))


@router.get("/group/export/download", response_class=StreamingResponse)
async def download_export(
    unit_of_work: CurrentUnitOfWork, token: str = "", language: Language = Language.EN
) -> Response:
    """Serve an export link to a browser: it takes no bearer token, and a refusal is a page."""
    try:
        member = await export_service.authenticate_export_token(unit_of_work, token)
        return build_archive_response(await export_service.export_group(unit_of_work, member))
    except (ForbiddenError, UnauthorizedError):
        page = render_page("export_unavailable", language, {})
        return build_page_response(page, ForbiddenError.http_status)
    except MediaUnavailableError as error:
        page = render_page("export_outage", language, {})
        return build_page_response(page, error.status_code)


@router.delete("/me", status_code=204)
async def delete_account(
    unit_of_work: CurrentUnitOfWork,
    identity: CurrentIdentity,
    query: Annotated[DepartureRequest, Query()],
) -> None:
    """For an owner who is the only family member, this also deletes the group."""
    await account_deletion_service.delete_account(
        unit_of_work, identity, remove_stories=query.remove_stories
    )
