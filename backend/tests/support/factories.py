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

OWNER_VALUES = {"display_name": "Claire", "role": Role.FAMILY}
RELATIVE_VALUES = {"display_name": "Tom", "role": Role.FAMILY}
SENIOR_VALUES = {
    "email": None,
    "display_name": "Odette",
    "language": Language.FR,
    "role": Role.SENIOR,
    "is_paired": True,
}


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


async def insert_user(unit_of_work, user_values):
    defaults = {"email": f"{uuid4().hex}@example.com", "language": Language.EN}
    user = User(**defaults | user_values)
    unit_of_work.session.add(user)
    await unit_of_work.session.flush()
    return user


async def insert_group(unit_of_work, time_zone="America/Toronto", country="CA", **owner_values):
    """Return a new group and its owner."""
    owner = await insert_user(unit_of_work, OWNER_VALUES | owner_values)
    group = Group(owner_id=owner.id, time_zone=time_zone, country=country)
    unit_of_work.session.add(group)
    await unit_of_work.session.flush()
    owner.group_id = group.id
    return group, owner


class AccountFactory:
    def __init__(self, runtime, build_client):
        self.runtime = runtime
        self._build_client = build_client

    async def insert_rows(self, *rows):
        async with open_unit_of_work(self.runtime) as unit_of_work:
            for row in rows:
                unit_of_work.session.add(row)
                await unit_of_work.session.flush()

    async def update_row(self, model, row_id, **values):
        async with open_unit_of_work(self.runtime) as unit_of_work:
            row = await unit_of_work.session.get_one(model, row_id)
            for name, value in values.items():
                setattr(row, name, value)

    async def create_user(self, **user_values):
        """Create a signed-in user, who has not enrolled unless user_values say so."""
        async with open_unit_of_work(self.runtime) as unit_of_work:
            user = await insert_user(unit_of_work, user_values)
            return await self._start_session(unit_of_work, user)

    async def create_session(self, user):
        """Sign a User or an Account in on one more device."""
        async with open_unit_of_work(self.runtime) as unit_of_work:
            return await self._start_session(unit_of_work, user)

    async def create_member(self, group_id, **user_values):
        return await self.create_user(group_id=group_id, **RELATIVE_VALUES | user_values)

    async def create_owner(self, **owner_values):
        """Create a family member who is alone in a new group."""
        async with open_unit_of_work(self.runtime) as unit_of_work:
            _, owner = await insert_group(unit_of_work, **owner_values)
            return await self._start_session(unit_of_work, owner)

    async def create_senior_owner(self, **owner_values):
        """Create a senior who signed in by e-mail and is alone in a new group."""
        senior = await self.create_owner(role=Role.SENIOR, **owner_values)
        await self.update_row(Group, senior.group_id, senior_user_id=senior.id)
        return senior

    async def create_household(self, **owner_values):
        """Create a group with its owner, another family member and a paired senior."""
        async with open_unit_of_work(self.runtime) as unit_of_work:
            group, owner = await insert_group(unit_of_work, **owner_values)
            relative = await insert_user(unit_of_work, RELATIVE_VALUES | {"group_id": group.id})
            senior = await insert_user(unit_of_work, SENIOR_VALUES | {"group_id": group.id})
            group.senior_user_id = senior.id
            members = (owner, relative, senior)
            accounts = [await self._start_session(unit_of_work, user) for user in members]
        return Household(group.id, *accounts)

    async def grant_plan(self, group_id, plan=Plan.SHARE, expires_in=timedelta(days=30)):
        expires_at = get_current_time() + expires_in
        await self.update_row(Group, group_id, plan=plan, plan_expires_at=expires_at)

    async def _start_session(self, unit_of_work, user):
        token = await start_session(unit_of_work, user.id)
        return Account(user.id, user.group_id, user.email, token, self._build_client(token))
