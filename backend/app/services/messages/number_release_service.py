"""Takes the number back from a group whose messaging plan has ended."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select

from app.clock import get_current_time
from app.models.group import PLAN_GRACE_PERIOD, Group, Plan
from app.models.messages.inbox import Inbox
from app.models.user import User
from app.phone_numbers import format_display_number
from app.services.mail_service import render_email
from app.services.messages.inbox_service import has_messaging_plan, load_inbox
from app.services.messages.number_withholding_service import free_phone_number
from app.services.pending_email_service import enqueue_email
from app.unit_of_work import UnitOfWork

NUMBER_RETENTION = timedelta(days=30)
# Applies when the job runs so late that less than this remains of NUMBER_RETENTION.
MIN_WARNING_PERIOD = timedelta(days=7)


async def enqueue_number_release_updates(unit_of_work: UnitOfWork) -> None:
    query = select(Group.id).where(
        Group.phone_number.is_not(None),
        or_(
            Group.plan != Plan.SHARE_MESSAGING,
            Group.plan_expires_at <= get_current_time() - PLAN_GRACE_PERIOD,
            exists().where(Inbox.group_id == Group.id, Inbox.number_release_at.is_not(None)),
        ),
    )
    for group_id in await unit_of_work.session.scalars(query):
        unit_of_work.enqueue_task(update_number_release, group_id=group_id)


async def update_number_release(unit_of_work: UnitOfWork, group_id: str) -> None:
    """Schedule, cancel or carry out the release of one group's number."""
    group = await unit_of_work.session.get(Group, UUID(group_id), with_for_update=True)
    if group is None or group.phone_number is None:
        return
    inbox = await load_inbox(unit_of_work, group.id)
    if has_messaging_plan(group):
        inbox.number_release_at = None
    elif inbox.number_release_at is None:
        inbox.number_release_at = _compute_release_time(group)
        await _warn_owner(unit_of_work, group, group.phone_number, inbox.number_release_at)
    elif inbox.number_release_at <= get_current_time():
        await free_phone_number(unit_of_work, group)
        inbox.number_release_at = None
    else:
        return
    unit_of_work.session.add(inbox)
    unit_of_work.emit_resource_changed(group.id, "group")


def _compute_release_time(group: Group) -> datetime:
    now = get_current_time()
    # After a change to a plan without messaging, plan_grace_ends_at is still in the future.
    messaging_ended_at = min(group.plan_grace_ends_at or now, now)
    return max(messaging_ended_at + NUMBER_RETENTION, now + MIN_WARNING_PERIOD)


async def _warn_owner(
    unit_of_work: UnitOfWork, group: Group, phone_number: str, release_at: datetime
) -> None:
    owner = await unit_of_work.session.get_one(User, group.owner_id)
    variables = {
        "phone_number": format_display_number(phone_number, group.country),
        "day_count": math.ceil((release_at - get_current_time()) / timedelta(days=1)),
    }
    if owner.email is not None:
        content = render_email("number_release", owner.language, variables)
        enqueue_email(unit_of_work, group.id, owner.email, content)
