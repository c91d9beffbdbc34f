"""Creates the demo family: Claire (owner), Marc, Rose (senior), and optionally six more."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import NAMESPACE_DNS, UUID, uuid5
from zoneinfo import ZoneInfo

import httpx
from fastapi import FastAPI

from app.clock import get_current_time
from app.models.group import Group, Plan
from app.models.user import Language, Relationship, Role, User
from app.runtime import Runtime
from app.schemas.base import ApiModel
from app.services.accounts import session_service
from app.unit_of_work import open_unit_of_work

DemoUserName = Literal["claire", "marc", "rose", "julie", "paul", "anne", "sophie", "emma", "lucie"]

RELATIONSHIPS = {
    "claire": Relationship.DAUGHTER,
    "marc": Relationship.SON,
    "julie": Relationship.GRANDDAUGHTER,
    "paul": Relationship.GRANDSON,
    "anne": Relationship.DAUGHTER_IN_LAW,
    "sophie": Relationship.NIECE,
    "emma": Relationship.CAREGIVER,
}


class HouseholdOptions(ApiModel):
    user_names: tuple[DemoUserName, ...] = ("claire", "marc", "rose")
    plan: Plan = Plan.SHARE_MESSAGING
    plan_remaining_days: int = 365
    language: Language = Language.EN
    country: str = "CA"
    time_zone: str = "America/Toronto"
    # The keys of FEATURE_SEEDERS that seed_features runs; None runs them all.
    demo_data: list[str] | None = None


@dataclass
class DemoAccount:
    user_id: UUID
    email: str | None
    token: str
    client: httpx.AsyncClient


@dataclass
class Household:
    runtime: Runtime
    group_id: UUID
    options: HouseholdOptions
    accounts: dict[DemoUserName, DemoAccount]

    def get_client(self, user_name: DemoUserName) -> httpx.AsyncClient:
        """Return user_name's API client, or the owner's when options leave that user out."""
        return self.accounts.get(user_name, self.accounts["claire"]).client

    def get_local_time(self) -> datetime:
        return get_current_time().astimezone(ZoneInfo(self.options.time_zone))

    def select_text(self, english_text: str, french_text: str) -> str:
        return french_text if self.options.language is Language.FR else english_text


def get_demo_user_id(user_name: str) -> UUID:
    return uuid5(NAMESPACE_DNS, f"{user_name}.example.com")


def build_user(user_name: DemoUserName, options: HouseholdOptions, name_suffix: str) -> User:
    is_senior = user_name == "rose"
    return User(
        id=get_demo_user_id(user_name + name_suffix),
        email=None if is_senior else f"{user_name}{name_suffix}@example.com",
        display_name=user_name.title(),
        language=options.language,
        time_zone=options.time_zone,
        country=options.country,
        role=Role.SENIOR if is_senior else Role.FAMILY,
        relationship=RELATIONSHIPS.get(user_name),
        is_paired=is_senior,
    )


async def raise_on_error(response: httpx.Response) -> None:
    if response.is_error:
        await response.aread()
        raise RuntimeError(f"{response.url.path} answered {response.status_code}: {response.text}")


def build_account(app: FastAPI, user: User, token: str) -> DemoAccount:
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url=app.state.runtime.settings.public_url,
        headers={"Authorization": f"Bearer {token}"},
        event_hooks={"response": [raise_on_error]},
    )
    return DemoAccount(user.id, user.email, token, client)


async def create_household(
    app: FastAPI, options: HouseholdOptions, name_suffix: str = ""
) -> Household:
    users = {name: build_user(name, options, name_suffix) for name in options.user_names}
    async with open_unit_of_work(app.state.runtime) as unit_of_work:
        unit_of_work.session.add_all(users.values())
        await unit_of_work.session.flush()
        plan_expires_at = get_current_time() + timedelta(days=options.plan_remaining_days)
        group = Group(
            owner_id=users["claire"].id,
            senior_user_id=users["rose"].id if "rose" in users else None,
            plan=options.plan,
            plan_expires_at=None if options.plan is Plan.NONE else plan_expires_at,
            country=options.country,
            time_zone=options.time_zone,
        )
        unit_of_work.session.add(group)
        await unit_of_work.session.flush()
        accounts = {}
        for name, user in users.items():
            user.group_id = group.id
            token = await session_service.start_session(unit_of_work, user.id)
            accounts[name] = build_account(app, user, token)

    return Household(app.state.runtime, group.id, options, accounts)
