import asyncio
from datetime import timedelta
from typing import Annotated, Literal

import typer

from app.config import Settings
from app.errors import NotFoundError
from app.gateways import build_gateways
from app.models.group import Group, Plan
from app.schemas.fields import normalize_email
from app.services.plans import plan_service
from app.unit_of_work import open_standalone_unit_of_work

commands = typer.Typer()


def parse_email(text: str) -> str:
    try:
        return normalize_email(text.strip())
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error


async def run_grant(email: str, plan: Plan, duration: timedelta) -> Group:
    settings = Settings()
    async with open_standalone_unit_of_work(settings, build_gateways(settings)) as unit_of_work:
        return await plan_service.grant_plan(unit_of_work, email, plan, duration)


@commands.command()
def grant_plan(
    email: Annotated[str, typer.Argument(callback=parse_email, help="Any member of the group.")],
    plan: Literal["share", "share_messaging"],
    days: Annotated[int, typer.Option(min=0, max=36_500, help="0 starts the grace period now.")],
) -> None:
    """Give the group of EMAIL a plan that lasts --days from now, replacing its current plan."""
    try:
        group = asyncio.run(run_grant(email, Plan(plan), timedelta(days=days)))
    except NotFoundError as error:
        raise typer.BadParameter(error.detail, param_hint="EMAIL") from error
    typer.echo(f"Group {group.id} has plan {group.plan} until {group.plan_expires_at:%Y-%m-%d}.")
