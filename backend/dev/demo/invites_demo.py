from datetime import timedelta

from app.clock import get_current_time
from app.models.accounts.invite import Invite
from app.unit_of_work import open_unit_of_work
from dev.household import Household


async def seed_demo_data(household: Household) -> None:
    """Insert the row directly, so that seeding needs no plan and sends no e-mail."""
    expires_at = get_current_time() + timedelta(days=5)
    async with open_unit_of_work(household.runtime) as unit_of_work:
        unit_of_work.session.add(
            Invite(
                group_id=household.group_id,
                email="lea@example.com",
                sender_id=household.accounts["claire"].user_id,
                expires_at=expires_at,
            )
        )
