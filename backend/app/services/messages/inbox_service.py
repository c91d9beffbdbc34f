"""A group's phone number, and whose messages it accepts."""

from uuid import UUID

from app.database import acquire_lock
from app.errors import ConflictError, UnprocessableError
from app.gateways.number_provider import MESSAGING_COUNTRIES
from app.models.group import Group, Plan
from app.models.messages.inbox import Inbox
from app.phone_numbers import format_display_number
from app.schemas.messages.inbox import InboxRead, InboxWrite
from app.services.accounts.access_service import Member, require_active_plan
from app.services.accounts.group_service import lock_group, lock_owned_group
from app.services.messages.number_withholding_service import (
    list_previous_numbers,
    list_unavailable_numbers,
)
from app.services.resource_service import select_resources
from app.unit_of_work import UnitOfWork


def has_messaging_plan(group: Group) -> bool:
    return group.has_active_plan and group.plan is Plan.SHARE_MESSAGING


async def load_inbox(unit_of_work: UnitOfWork, group_id: UUID) -> Inbox:
    """Return the stored row, or a transient one with the defaults. Lock the group to change it."""
    inbox = await unit_of_work.session.scalar(select_resources(Inbox, group_id))
    return inbox or Inbox(group_id=group_id, accepts_named_senders_only=False)


async def build_inbox_read(unit_of_work: UnitOfWork, group: Group) -> InboxRead:
    inbox = await load_inbox(unit_of_work, group.id)
    number = group.phone_number
    return InboxRead(
        phone_number=number,
        display_number=number and format_display_number(number, group.country),
        is_country_supported=group.country in MESSAGING_COUNTRIES,
        number_release_at=None if has_messaging_plan(group) else inbox.number_release_at,
        accepts_named_senders_only=inbox.accepts_named_senders_only,
    )


async def save_inbox(unit_of_work: UnitOfWork, member: Member, write: InboxWrite) -> None:
    group = await lock_group(unit_of_work, member.group.id)
    require_active_plan(group, Plan.SHARE_MESSAGING)
    inbox = await load_inbox(unit_of_work, group.id)
    inbox.accepts_named_senders_only = write.accepts_named_senders_only
    unit_of_work.session.add(inbox)
    unit_of_work.emit_resource_changed(group.id, "group", "messages")


async def assign_phone_number(unit_of_work: UnitOfWork, member: Member) -> None:
    """A group that has a number keeps it."""
    group = await lock_owned_group(unit_of_work, member)
    if group.country not in MESSAGING_COUNTRIES:
        raise UnprocessableError(
            "country_not_supported", f"country {group.country} is not one of {MESSAGING_COUNTRIES}"
        )
    require_active_plan(group, Plan.SHARE_MESSAGING)
    if group.phone_number is not None:
        return

    await acquire_lock(unit_of_work.session, f"phone-numbers:{group.country}")
    group.phone_number = await unit_of_work.gateways.number_provider.find_available_number(
        group.country,
        unavailable_numbers=await list_unavailable_numbers(unit_of_work, group.id),
        preferred_numbers=await list_previous_numbers(unit_of_work, group.id),
    )
    if group.phone_number is None:
        raise ConflictError(
            "no_number_available",
            f"every {group.country} number in PHONE_NUMBER_POOL is assigned or withheld",
        )
    unit_of_work.emit_resource_changed(group.id, "group")
