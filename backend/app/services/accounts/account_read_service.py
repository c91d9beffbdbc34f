"""Builds the responses that describe users and groups."""

from app.models.user import Role, User
from app.schemas.accounts.auth import SessionRead
from app.schemas.accounts.group import GroupRead, MemberRead
from app.schemas.accounts.user import UserRead
from app.services.accounts.access_service import Member
from app.services.accounts.group_service import list_members
from app.services.media.signed_url_service import build_image_read
from app.unit_of_work import UnitOfWork


def build_user_read(unit_of_work: UnitOfWork, user: User) -> UserRead:
    user_read = UserRead.model_validate(user)
    if user.photo_id is not None:
        user_read.photo = build_image_read(unit_of_work.settings, user.photo_id)
    return user_read


def build_session_read(unit_of_work: UnitOfWork, user: User, token: str) -> SessionRead:
    return SessionRead(token=token, user=build_user_read(unit_of_work, user))


async def build_group_read(unit_of_work: UnitOfWork, reader: Member) -> GroupRead:
    group_read = GroupRead.model_validate(reader.group)
    for user in await list_members(unit_of_work, reader.group.id):
        member_read = MemberRead(
            **dict(build_user_read(unit_of_work, user)),
            paired_at=reader.group.last_paired_at if user.is_paired else None,
            is_awaiting_device=user.is_paired and reader.group.is_awaiting_device,
        )
        if reader.user.role is Role.SENIOR:
            member_read.email = None
        group_read.members.append(member_read)
    return group_read
