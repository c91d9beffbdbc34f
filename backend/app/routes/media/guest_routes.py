"""The page of an upload link, and the two requests that it makes with the link's token."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import FileResponse, HTMLResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.models.media.upload_link import UploadLink
from app.models.user import Language
from app.routes.body_limit import begin_upload
from app.routes.dependencies import CurrentUnitOfWork
from app.routes.media.multipart import UPLOAD_OPENAPI_EXTRA, MultipartUploadReader
from app.schemas.media.upload_link import GuestLinkRead, GuestUploadRequest
from app.services.guest_uploads import guest_service, page_service
from app.services.media.limits import MAX_PHOTO_BYTE_SIZE

PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' blob:; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; "
        "require-trusted-types-for 'script'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
AssetName = Literal["logo.svg", "page.css", "page.js", "requests.js", "theme.css", "view.js"]

link_token_scheme = HTTPBearer(scheme_name="UploadLinkToken", auto_error=False)
router = APIRouter(prefix="/guest", tags=["guests"])


async def authorize_guest_request(
    unit_of_work: CurrentUnitOfWork,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(link_token_scheme)],
) -> UploadLink:
    token = credentials.credentials if credentials else ""
    return await guest_service.authorize_guest(unit_of_work, token)


CurrentLink = Annotated[UploadLink, Depends(authorize_guest_request)]


@router.get("/upload", response_class=HTMLResponse)
async def get_guest_page(
    language: Language | None = None, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    language = language or page_service.select_language(accept_language)
    return HTMLResponse(page_service.render_upload_page(language), headers=PAGE_HEADERS)


@router.get("/assets/{asset_name}", response_class=FileResponse)
async def get_guest_asset(asset_name: AssetName) -> FileResponse:
    return FileResponse(page_service.ASSET_DIRECTORY / asset_name, headers=PAGE_HEADERS)


@router.get("/link")
async def get_guest_link(unit_of_work: CurrentUnitOfWork, link: CurrentLink) -> GuestLinkRead:
    return await guest_service.describe_link(unit_of_work, link)


@router.post("/photos", status_code=204, openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_guest_photo(
    query: Annotated[GuestUploadRequest, Query()],
    request: Request,
    unit_of_work: CurrentUnitOfWork,
    link: CurrentLink,
) -> None:
    await begin_upload(request, unit_of_work, MAX_PHOTO_BYTE_SIZE)
    incoming_file = MultipartUploadReader(request).incoming_file
    await guest_service.store_guest_photo(unit_of_work, link, query.guest_name, incoming_file)
