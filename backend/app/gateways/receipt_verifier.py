from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.models.group import Plan


@dataclass(frozen=True)
class Subscription:
    """A store's subscription. id stays the same across renewals and changes of plan."""

    id: str
    plan: Plan
    # The end of the paid period, without the grace period.
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Subscription | None:
        """Return the current state of receipt's subscription, or None when the store rejects it."""
