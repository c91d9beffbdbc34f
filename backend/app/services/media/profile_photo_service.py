from uuid import UUID

from app.models.media.media_item import MediaItem
from app.services.accounts.access_service import Member
from app.services.media.media_service import delete_media_items, lock_group_media
from app.unit_of_work import UnitOfWork


async def set_profile_photo(
    unit_of_work: UnitOfWork, member: Member, photo_id: UUID | None
) -> None:
    """Replace or clear the member's photo, and delete the previous one."""
    await lock_group_media(unit_of_work, member.group.id)
    # Another request can have changed photo_id while this one received its file.
    await unit_of_work.session.refresh(member.user, ["photo_id"])
    previous_photo_id = member.user.photo_id
    if previous_photo_id == photo_id:
        return
    member.user.photo_id = photo_id
    if previous_photo_id is not None:
        await delete_media_items(unit_of_work, MediaItem.id == previous_photo_id)
    unit_of_work.emit_resource_changed(member.group.id, "me", "group")
