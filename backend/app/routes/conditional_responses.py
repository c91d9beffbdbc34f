"""Lets a phone's HTTP cache revalidate a response instead of downloading it again."""

import hashlib
from http import HTTPStatus

from fastapi import Request, Response

from app.routes.dependencies import TOKEN_RENEWAL_HEADER
from app.schemas.base import ApiModel

ETAG_BYTE_COUNT = 8


def apply_etag(request: Request, response: Response, body: ApiModel) -> None:
    """Set body's ETag, and the status 304, which has no body, if the client already has it."""
    # A cache would repeat this header with every later 304.
    if TOKEN_RENEWAL_HEADER in response.headers:
        return
    digest = hashlib.blake2b(body.model_dump_json().encode(), digest_size=ETAG_BYTE_COUNT)
    etag = f'W/"{digest.hexdigest()}"'
    response.headers["ETag"] = etag
    response.headers["Cache-Control"] = "no-cache"
    if request.headers.get("If-None-Match") == etag:
        response.status_code = HTTPStatus.NOT_MODIFIED
