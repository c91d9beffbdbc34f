"""The owner's export, and the short-lived link that lets a browser download it."""

import hashlib
from collections.abc import Iterator
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from app.config import Settings
from app.database import allow_long_statements
from app.errors import ForbiddenError
from app.services.accounts.access_service import Member, require_enrolment, require_owner
from app.services.accounts.session_service import load_identity
from app.services.media.deployment_service import require_media_directory
from app.services.privacy.export_archive import stream_archive
from app.services.privacy.export_snapshot import load_export_snapshot
from app.unit_of_work import UnitOfWork

LINK_LIFETIME_SEC = 5 * 60


async def export_group(unit_of_work: UnitOfWork, member: Member) -> Iterator[bytes]:
    require_owner(member)
    await require_media_directory(unit_of_work)
    await allow_long_statements(unit_of_work.session)
    snapshot = await load_export_snapshot(unit_of_work, member.group)
    return stream_archive(unit_of_work.settings, snapshot, member.user.language)


async def create_export_url(unit_of_work: UnitOfWork, member: Member) -> str:
    require_owner(member)
    await require_media_directory(unit_of_work)
    settings = unit_of_work.settings
    token = _build_serializer(settings).dumps(str(member.session_id))
    query = f"language={member.user.language}&token={token}"
    return f"{settings.public_url}/group/export/download?{query}"


async def authenticate_export_token(unit_of_work: UnitOfWork, token: str) -> Member:
    """token names a device session, so that signing out also revokes the link."""
    try:
        session_id = _build_serializer(unit_of_work.settings).loads(token, LINK_LIFETIME_SEC)
    except BadData as error:
        raise ForbiddenError(
            "invalid_signature",
            f"token is altered or older than {LINK_LIFETIME_SEC} s; start the export again",
        ) from error
    return require_enrolment(await load_identity(unit_of_work, UUID(session_id)))


def _build_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(
        # itsdangerous signs with the last key.
        settings.accepted_keys[::-1],
        salt="export-link",
        signer_kwargs={"digest_method": hashlib.sha256},
    )
