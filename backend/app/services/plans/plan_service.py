"""Gives a group its plan, from a store's receipt or from the operator."""

from datetime import timedelta

from sqlalchemy import select

from app.clock import get_current_time
from app.database import acquire_lock
from app.errors import NotFoundError, UnprocessableError
from app.gateways.receipt_verifier import Subscription
from app.models.group import Group, Plan
from app.services.accounts.access_service import Member, require_owner
from app.services.accounts.group_service import lock_group, lock_owned_group
from app.services.accounts.sign_in_service import find_user_by_email
from app.services.plans.plan_status_service import store_plan_status
from app.unit_of_work import UnitOfWork


async def redeem_receipt(unit_of_work: UnitOfWork, member: Member, receipt: str) -> None:
    """Apply a purchase or a restored purchase. One subscription serves one group."""
    require_owner(member)
    subscription = await _verify_receipt(unit_of_work, receipt)
    await acquire_lock(unit_of_work.session, f"subscription:{subscription.id}")
    group = await lock_owned_group(unit_of_work, member)
    subscribed_group_query = select(Group.id).filter_by(subscription_id=subscription.id)
    if await unit_of_work.session.scalar(subscribed_group_query) not in (None, group.id):
        raise UnprocessableError("receipt_in_use", "receipt belongs to another group")
    if not _improves_plan(subscription, group):
        return
    group.subscription_id = subscription.id
    group.receipt = receipt
    group.plan = subscription.plan
    group.plan_expires_at = subscription.expires_at
    await store_plan_status(unit_of_work, group)
    unit_of_work.emit_resource_changed(group.id, "group")


async def grant_plan(
    unit_of_work: UnitOfWork, email: str, plan: Plan, duration: timedelta
) -> Group:
    """Replace the plan of the group of email's user, for duration from now."""
    user = await find_user_by_email(unit_of_work, email)
    if user is None or user.group_id is None:
        raise NotFoundError("Enrolled user", email)
    group = await lock_group(unit_of_work, user.group_id)
    group.plan = plan
    group.plan_expires_at = get_current_time() + duration
    group.deferred_share_expires_at = None
    await store_plan_status(unit_of_work, group)
    unit_of_work.emit_resource_changed(group.id, "group")
    return group


async def _verify_receipt(unit_of_work: UnitOfWork, receipt: str) -> Subscription:
    verifier = unit_of_work.gateways.receipt_verifier
    if verifier is None:
        raise UnprocessableError("billing_unavailable", "no store is connected to verify receipt")
    # A slow store must not hold a database connection.
    await unit_of_work.commit()
    subscription = await verifier.verify_receipt(receipt)
    if subscription is None:
        raise UnprocessableError("invalid_receipt", "the store rejected receipt")
    return subscription


def _improves_plan(subscription: Subscription, group: Group) -> bool:
    """Restoring an old receipt must not shorten the plan that the group has."""
    if group.plan_expires_at is None or subscription.expires_at > group.plan_expires_at:
        return True
    is_upgrade = (group.plan, subscription.plan) == (Plan.SHARE, Plan.SHARE_MESSAGING)
    return is_upgrade and subscription.expires_at > get_current_time()
