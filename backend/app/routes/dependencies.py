"""Annotated dependencies for route functions."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.keyed_hash import get_current_key_id
from app.schemas.editable import BASE_VERSION_DESCRIPTION
from app.schemas.fields import MAX_DATABASE_INTEGER
from app.services.accounts.access_service import Identity, Member, require_enrolment
from app.services.accounts.session_service import load_identity
from app.services.accounts.token_service import decode_token
from app.unit_of_work import UnitOfWork, open_unit_of_work

TOKEN_RENEWAL_HEADER = "Veranda-Renew-Token"

bearer_scheme = HTTPBearer(auto_error=False)


async def provide_unit_of_work(request: Request) -> AsyncIterator[UnitOfWork]:
    async with open_unit_of_work(request.app.state.runtime) as unit_of_work:
        yield unit_of_work


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
CurrentUnitOfWork = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]


async def enable_autocommit(unit_of_work: CurrentUnitOfWork) -> None:
    """For the dependencies of a route that idle devices poll, and that writes no row."""
    await unit_of_work.enable_autocommit()


async def authenticate_request(
    unit_of_work: CurrentUnitOfWork,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    request: Request,
    response: Response,
) -> Identity:
    claims = decode_token(unit_of_work.settings, credentials and credentials.credentials)
    request.state.user_id = claims.user_id
    if claims.key_id != get_current_key_id(unit_of_work.settings):
        response.headers[TOKEN_RENEWAL_HEADER] = "true"
    return await load_identity(unit_of_work, claims.session_id, claims)


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]


async def get_current_member(identity: CurrentIdentity) -> Member:
    return require_enrolment(identity)


async def get_client_address(request: Request) -> str:
    """Name an IPv6 client by its /64, because it can use any address in that network."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


CurrentMember = Annotated[Member, Depends(get_current_member)]
ClientAddress = Annotated[str, Depends(get_client_address)]
IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=128, pattern=r"^[ -~]+$")
]
BaseVersion = Annotated[
    int | None,
    Query(alias="baseVersion", ge=0, le=MAX_DATABASE_INTEGER, description=BASE_VERSION_DESCRIPTION),
]
RowIdFilter = Annotated[
    UUID | None, Query(alias="id", description="Limits the list to this row, if it has it.")
]
