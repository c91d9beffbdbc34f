"""Test logins and controls. These routes exist only on dev.main:app."""

import os
from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, HTTPException, Request

from app.models.user import User
from app.schemas.base import ApiModel
from app.services.accounts import session_service
from app.unit_of_work import open_unit_of_work
from dev.demo.features import seed_features
from dev.household import DemoUserName, HouseholdOptions, create_household, get_demo_user_id
from dev.routine_misses import report_past_occurrences

router = APIRouter(prefix="/dev", include_in_schema=False)


class DemoSessionRequest(ApiModel):
    demo_user: DemoUserName


class DemoAccountRead(ApiModel):
    id: UUID
    email: str | None
    token: str


@router.get("/process-id")
async def get_process_id() -> int:
    """Lets a script tell the server that it started from another one on the same port."""
    return os.getpid()


@router.post("/sessions")
async def create_demo_session(
    body: DemoSessionRequest, request: Request
) -> dict[Literal["token"], str]:
    async with open_unit_of_work(request.app.state.runtime) as unit_of_work:
        user = await unit_of_work.session.get(User, get_demo_user_id(body.demo_user))
        if user is None:
            raise HTTPException(404, f"demo_user {body.demo_user} is not in this database")
        return {"token": await session_service.start_session(unit_of_work, user.id)}


@router.post("/routines/{routine_id}/misses", status_code=204)
async def create_routine_misses(routine_id: UUID, request: Request) -> None:
    await report_past_occurrences(request.app.state.runtime, str(routine_id))


@router.post("/households")
async def create_test_household(
    options: HouseholdOptions, request: Request
) -> dict[DemoUserName, DemoAccountRead]:
    """Create a separate copy of the demo family, so that tests share no data."""
    household = await create_household(request.app, options, name_suffix=f".{uuid4().hex[:6]}")
    await seed_features(household)
    return {
        name: DemoAccountRead(id=account.user_id, email=account.email, token=account.token)
        for name, account in household.accounts.items()
    }
