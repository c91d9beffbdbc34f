import re
from datetime import timedelta

from app.clock import get_current_time
from app.gateways.receipt_verifier import Subscription
from app.models.group import Plan

RECEIPT_PATTERN = re.compile(r"dev:(share|share_messaging):(active|grace|expired):([0-9a-f-]{36})")
EXPIRY_OFFSETS = {
    "active": timedelta(days=30),
    "grace": timedelta(days=-2),
    "expired": timedelta(days=-10),
}


class DevReceiptVerifier:
    """Accepts the receipts of the app's billing stand-in: dev:PLAN:STATUS:UUID."""

    async def verify_receipt(self, receipt: str) -> Subscription | None:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            return None
        plan, status, subscription_id = match.groups()
        expires_at = get_current_time() + EXPIRY_OFFSETS[status]
        return Subscription(subscription_id, Plan(plan), expires_at)
