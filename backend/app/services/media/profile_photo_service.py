from uuid import UUID

from app.models.media.media_item import MediaItem
from app.models.user import User
from app.services.accounts.access_service import Member, require_owner
from app.services.accounts.group_service import get_member
from app.services.media.media_service import delete_media_items, lock_group_media
from app.unit_of_work import UnitOfWork


async def get_editable_user(unit_of_work: UnitOfWork, member: Member, user_id: UUID) -> User:
    """A member can change their own photo, and the owner anyone's in the group."""
    if user_id != member.user.id:
        require_owner(member)
    return await get_member(unit_of_work, member.group.id, user_id)


async def set_profile_photo(
    unit_of_work: UnitOfWork, group_id: UUID, user: User, photo_id: UUID | None
) -> None:
    """Replace or clear the user's photo, and delete the previous one."""
    await lock_group_media(unit_of_work, group_id)
    # Another request can have changed photo_id while this one received its file.
    await unit_of_work.session.refresh(user, ["photo_id"])
    previous_photo_id = user.photo_id
    if previous_photo_id == photo_id:
        return
    user.photo_id = photo_id
    if previous_photo_id is not None:
        await delete_media_items(unit_of_work, MediaItem.id == previous_photo_id)
    unit_of_work.emit_resource_changed(group_id, "me", "group")
