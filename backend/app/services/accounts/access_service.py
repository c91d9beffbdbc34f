"""Who is calling, and the checks that a service makes on its first line."""

from dataclasses import dataclass
from uuid import UUID

from app.errors import ForbiddenError
from app.models.group import Group, Plan
from app.models.user import Role, User


@dataclass(frozen=True)
class Identity:
    """An authenticated user. group is None until the user has enrolled."""

    user: User
    group: Group | None
    session_id: UUID


@dataclass(frozen=True)
class Member(Identity):
    """An authenticated user who has enrolled."""

    group: Group

    @property
    def is_owner(self) -> bool:
        return self.group.owner_id == self.user.id

    @property
    def is_senior(self) -> bool:
        return self.group.senior_user_id == self.user.id


def require_enrolment(identity: Identity) -> Member:
    if identity.group is None:
        raise ForbiddenError("enrolment_required", "enrol with PUT /me first")
    return Member(identity.user, identity.group, identity.session_id)


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError("owner_required", f"user {member.user.id} is not the group's owner")


def require_group_senior(member: Member) -> None:
    if not member.is_senior:
        raise ForbiddenError("senior_required", f"user {member.user.id} is not the group's senior")


def require_role(user: User, role: Role) -> None:
    if user.role is not role:
        raise ForbiddenError(f"{role}_required", f"user {user.id} has role {user.role}, not {role}")


def require_author_or_owner(member: Member, author_id: UUID | None) -> None:
    if member.user.id != author_id and not member.is_owner:
        raise ForbiddenError(
            "author_or_owner_required",
            f"user {member.user.id} is neither the author nor the group's owner",
        )


def forbid_paired_device(user: User) -> None:
    if user.is_paired:
        raise ForbiddenError(
            "paired_device_forbidden", f"user {user.id} is paired; the owner must unpair it"
        )


def require_active_plan(group: Group, required_plan: Plan = Plan.SHARE) -> None:
    """Pass during the grace period too. Plan.SHARE_MESSAGING includes Plan.SHARE."""
    if not group.has_active_plan or group.plan not in (required_plan, Plan.SHARE_MESSAGING):
        raise ForbiddenError(
            "plan_required",
            f"plan {required_plan} is required; plan is {group.plan}, status {group.plan_status}",
        )
