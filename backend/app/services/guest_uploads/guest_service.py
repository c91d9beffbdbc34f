"""What a guest can do with an upload link: read its description, and send photos."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select

from app.errors import GoneError
from app.models.media.album import Album
from app.models.media.media_item import MediaItem, MediaKind
from app.models.media.upload_link import UploadLink
from app.models.notification import NotificationKind
from app.models.user import Language, User
from app.schemas.media.upload_link import GuestLinkRead
from app.services.guest_uploads import link_access_service
from app.services.guest_uploads.review_service import REVIEWER_ID
from app.services.media.limits import MAX_PHOTO_BYTE_SIZE
from app.services.media.upload_service import IncomingFile, UploadTarget, store_upload
from app.services.notification_service import notify_user
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

GUEST_REQUEST_LIMIT = RateLimit("guest-requests", "600/hour")
# Photos that arrive through one link with shorter gaps than this are one batch.
BATCH_GAP = timedelta(minutes=10)

UNNAMED_GUESTS = {Language.EN: "A guest", Language.FR: "Un proche"}
NOTIFICATION_TITLES = {Language.EN: "{name} sent photos", Language.FR: "{name} a envoyé des photos"}
NOTIFICATION_BODIES = {
    Language.EN: "Open the album “{title}” to review them.",
    Language.FR: "Ouvrez l’album «\u00a0{title}\u00a0» pour les valider.",
}


async def authorize_guest(unit_of_work: UnitOfWork, token: str) -> UploadLink:
    link_id = link_access_service.verify_link_token(unit_of_work.settings, token)
    await GUEST_REQUEST_LIMIT.count_attempt(unit_of_work, link_id)
    link = await link_access_service.get_active_link(unit_of_work, link_id)
    link_access_service.require_remaining_quota(link)
    return link


async def describe_link(unit_of_work: UnitOfWork, link: UploadLink) -> GuestLinkRead:
    album_title, reviewer = await _fetch_title_and_reviewer(unit_of_work, link)
    return GuestLinkRead(
        album_title=album_title,
        reviewer_name=reviewer.display_name,
        expires_at=link.expires_at,
        max_photo_byte_size=MAX_PHOTO_BYTE_SIZE,
    )


async def store_guest_photo(
    unit_of_work: UnitOfWork,
    link: UploadLink,
    guest_name: str,
    incoming_file: IncomingFile,
) -> None:
    """Store a photo that belongs to no album until it is accepted."""
    target = UploadTarget(
        link.group_id,
        uploader_id=None,
        accepted_kinds=(MediaKind.PHOTO,),
        upload_link_id=link.id,
        guest_name=" ".join(guest_name.split()) or None,
    )
    # A replay of a rejected photo succeeds like any replay, so it does not reveal the decision.
    with suppress(GoneError):
        item = await store_upload(unit_of_work, target, incoming_file)
        await _announce_batch(unit_of_work, link, item)


async def _announce_batch(unit_of_work: UnitOfWork, link: UploadLink, item: MediaItem) -> None:
    """Notify the reviewer when item begins a batch. A replay never does."""
    await unit_of_work.session.refresh(link, ["last_upload_at"])
    previous_upload_at = link.last_upload_at
    link.last_upload_at = max(item.created_at, previous_upload_at or item.created_at)
    if previous_upload_at and item.created_at - previous_upload_at < BATCH_GAP:
        return
    album_title, reviewer = await _fetch_title_and_reviewer(unit_of_work, link)
    language = reviewer.language
    notify_user(
        unit_of_work,
        reviewer,
        NOTIFICATION_TITLES[language].format(name=item.guest_name or UNNAMED_GUESTS[language]),
        NOTIFICATION_BODIES[language].format(title=album_title),
        NotificationKind.GUEST_PHOTOS,
    )


async def _fetch_title_and_reviewer(unit_of_work: UnitOfWork, link: UploadLink) -> tuple[str, User]:
    result = await unit_of_work.session.execute(
        select(Album.title, User)
        .join_from(UploadLink, Album)
        .join(User, User.id == REVIEWER_ID)
        .where(UploadLink.id == link.id)
    )
    album_title, reviewer = result.one()
    return album_title, reviewer
