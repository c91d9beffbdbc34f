"""Follows each plan through renewal, grace and expiry, and e-mails the owner once per change."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from app.clock import get_current_time
from app.models.group import PLAN_GRACE_PERIOD, Group, Plan, PlanStatus
from app.models.user import Language, User
from app.services.mail_service import render_email
from app.services.pending_email_service import enqueue_email
from app.unit_of_work import UnitOfWork

PLAN_NAMES = {
    Plan.SHARE: {Language.EN: "Share Plan", Language.FR: "forfait Partage"},
    Plan.SHARE_MESSAGING: {
        Language.EN: "Share + Messaging Plan",
        Language.FR: "forfait Partage + Messages",
    },
}


async def enqueue_plan_status_updates(unit_of_work: UnitOfWork) -> None:
    """Enqueue one task per group, so that a receipt that fails to verify delays no other."""
    now = get_current_time()
    is_lapsing = (Group.plan_expires_at <= now) & (Group.stored_plan_status != PlanStatus.EXPIRED)
    is_starting = (Group.plan_expires_at > now - PLAN_GRACE_PERIOD) & (
        Group.stored_plan_status != PlanStatus.ACTIVE
    )
    query = select(Group.id).where(is_lapsing | is_starting)
    for group_id in await unit_of_work.session.scalars(query):
        unit_of_work.enqueue_task(update_plan_status, group_id=group_id)


async def update_plan_status(unit_of_work: UnitOfWork, group_id: str) -> None:
    """Ask the store for a renewal first, so that a paid plan is never reported as lapsed."""
    verifier = unit_of_work.gateways.receipt_verifier
    receipt = await unit_of_work.session.scalar(select(Group.receipt).filter_by(id=UUID(group_id)))
    subscription = await verifier.verify_receipt(receipt) if verifier and receipt else None

    group = await unit_of_work.session.get(Group, UUID(group_id), with_for_update=True)
    if group is None or group.plan_expires_at is None:
        return
    if subscription is not None and subscription.expires_at > group.plan_expires_at:
        group.plan = subscription.plan
        group.plan_expires_at = subscription.expires_at
        unit_of_work.emit_resource_changed(group.id, "group")
    share_expires_at = group.deferred_share_expires_at
    if share_expires_at and group.plan_expires_at <= get_current_time() < share_expires_at:
        group.plan = Plan.SHARE
        group.plan_expires_at = share_expires_at
        unit_of_work.emit_resource_changed(group.id, "group")
    await store_plan_status(unit_of_work, group)


async def store_plan_status(unit_of_work: UnitOfWork, group: Group) -> None:
    """Store a changed status of group, which the caller has locked, and e-mail the owner."""
    status = group.plan_status
    if status is group.stored_plan_status or group.plan_grace_ends_at is None:
        return
    group.stored_plan_status = status
    unit_of_work.emit_resource_changed(group.id, "group")

    owner = await unit_of_work.session.get_one(User, group.owner_id)
    remaining_grace = group.plan_grace_ends_at - get_current_time()
    variables = {
        "plan_name": PLAN_NAMES[group.plan][owner.language],
        "grace_day_count": math.ceil(remaining_grace / timedelta(days=1)),
        "has_subscription": group.subscription_id is not None,
    }
    if owner.email is not None:
        content = render_email(f"plan_{status}", owner.language, variables)
        enqueue_email(unit_of_work, group.id, owner.email, content)
