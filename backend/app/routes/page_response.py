"""The response for a page from render_page, which has inline styles and no script."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "X-Robots-Tag": "noindex",
}


def build_page_response(page: str, status_code: int = HTTPStatus.OK) -> HTMLResponse:
    return HTMLResponse(page, status_code, PAGE_HEADERS)
