"""Creates accounts directly in the database. A feature keeps its own factories beside its tests."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from httpx import AsyncClient

from app.clock import get_current_time
from app.models.group import Group, Plan
from app.models.user import Language, Role, User
from app.services.accounts.session_service import start_session
from app.unit_of_work import open_unit_of_work


@dataclass
class Account:
    """A signed-in user. client sends the user's token."""

    id: UUID
    group_id: UUID | None
    email: str | None
    token: str
    client: AsyncClient


@dataclass
class Household:
    group_id: UUID
    owner: Account
    relative: Account
    senior: Account


class AccountFactory:
    def __init__(self, runtime, build_client):
        self._runtime = runtime
        self._build_client = build_client

    async def insert_rows(self, *rows):
        async with open_unit_of_work(self._runtime) as unit_of_work:
            for row in rows:
                unit_of_work.session.add(row)
                await unit_of_work.session.flush()

    async def update_row(self, model, row_id, **values):
        async with open_unit_of_work(self._runtime) as unit_of_work:
            row = await unit_of_work.session.get_one(model, row_id)
            for name, value in values.items():
                setattr(row, name, value)

    async def create_user(self, **user_values):
        """Create a signed-in user, who has not enrolled unless user_values say so."""
        defaults = {"email": f"{uuid4().hex}@example.com", "language": Language.EN}
        user = User(**defaults | user_values)
        await self.insert_rows(user)
        return await self.create_session(user)

    async def create_session(self, user):
        """Sign a User or an Account in on one more device."""
        async with open_unit_of_work(self._runtime) as unit_of_work:
            token = await start_session(unit_of_work, user.id)
        return Account(user.id, user.group_id, user.email, token, self._build_client(token))

    async def create_member(self, group_id, **user_values):
        defaults = {"display_name": "Tom", "role": Role.FAMILY}
        return await self.create_user(group_id=group_id, **defaults | user_values)

    async def create_owner(self, time_zone="America/Toronto", country="CA", **user_values):
        """Create a family member who is alone in a new group."""
        owner = await self.create_member(None, **{"display_name": "Claire"} | user_values)
        group = Group(owner_id=owner.id, time_zone=time_zone, country=country)
        await self.insert_rows(group)
        await self.update_row(User, owner.id, group_id=group.id)
        owner.group_id = group.id
        return owner

    async def create_household(self, **owner_values):
        """Create a group with its owner, another family member and a paired senior."""
        owner = await self.create_owner(**owner_values)
        relative = await self.create_member(owner.group_id)
        senior = await self.create_member(
            owner.group_id,
            email=None,
            display_name="Odette",
            language=Language.FR,
            role=Role.SENIOR,
            is_paired=True,
        )
        await self.update_row(Group, owner.group_id, senior_user_id=senior.id)
        return Household(owner.group_id, owner, relative, senior)

    async def grant_plan(self, group_id, plan=Plan.SHARE, expires_in=timedelta(days=30)):
        expires_at = get_current_time() + expires_in
        await self.update_row(Group, group_id, plan=plan, plan_expires_at=expires_at)
