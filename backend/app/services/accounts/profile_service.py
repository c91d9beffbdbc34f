"""Enrolment and later profile changes."""

from app.database import acquire_lock
from app.errors import UnprocessableError
from app.models.user import Role, User
from app.schemas.accounts.user import ProfileWrite
from app.services.accounts.group_service import create_group, lock_group
from app.services.accounts.invite_service import accept_invite, announce_invites_to_senior
from app.unit_of_work import UnitOfWork


async def save_profile(unit_of_work: UnitOfWork, user: User, profile: ProfileWrite) -> None:
    """The first call enrols user: it fixes the role and gives the user a group."""
    # Parallel first calls must create one group.
    await acquire_lock(unit_of_work.session, f"profile:{user.id}")
    await unit_of_work.session.refresh(user)
    if user.role not in (None, profile.role):
        raise UnprocessableError("role_fixed", f"role is {user.role} and cannot be changed")
    group = await lock_group(unit_of_work, user.group_id) if user.group_id else None

    rename_user(unit_of_work, user, profile.display_name)
    user.language = profile.language
    user.role = profile.role
    user.time_zone = profile.time_zone
    user.country = profile.country
    if "relationship" in profile.model_fields_set:
        user.relationship = profile.relationship
    if group is None and profile.invite_id is not None:
        await accept_invite(unit_of_work, user, profile.invite_id)
        return
    if group is None:
        await create_group(unit_of_work, user, profile.time_zone, profile.country)
        if user.role is Role.SENIOR:
            await announce_invites_to_senior(unit_of_work, user)
        return

    if user.id == (group.senior_user_id or group.owner_id):
        group.time_zone = profile.time_zone
    if unit_of_work.session.is_modified(user) or unit_of_work.session.is_modified(group):
        unit_of_work.emit_resource_changed(group.id, "me", "group")


def rename_user(unit_of_work: UnitOfWork, user: User, display_name: str) -> None:
    if user.group_id is not None and user.display_name not in (None, display_name):
        # A story summary and a top story include their author's name.
        unit_of_work.emit_resource_changed(user.group_id, "stories", "stats")
    user.display_name = display_name
