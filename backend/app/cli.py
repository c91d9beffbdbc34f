"""Operator commands: python -m app.cli --help."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Annotated, Literal, TypeVar

import typer

from app.application import build_http_api
from app.config import Settings
from app.errors import NotFoundError
from app.gateways import build_gateways
from app.models.group import Plan
from app.services.media import deployment_service, trash_service
from app.services.plans import plan_service
from app.typed_text import normalize_email
from app.unit_of_work import open_standalone_unit_of_work

ResultT = TypeVar("ResultT")

cli = typer.Typer(help="Operator commands for the Veranda server.", add_completion=False)


def run_service(function: Callable[..., Awaitable[ResultT]], *arguments: object) -> ResultT:
    async def run_in_unit_of_work(settings: Settings) -> ResultT:
        async with open_standalone_unit_of_work(settings, build_gateways(settings)) as unit_of_work:
            return await function(unit_of_work, *arguments)

    try:
        return asyncio.run(run_in_unit_of_work(Settings()))
    except deployment_service.MediaUnavailableError as error:
        sys.exit(error.detail)


def print_comparison() -> None:
    comparison = run_service(deployment_service.compare_storage)
    typer.echo(f"Media items with their files: {comparison.matched_count}")
    typer.echo(f"Media items without their files: {comparison.missing_directory_count}")
    typer.echo(f"Directories without a media item: {comparison.orphaned_directory_count}")
    if comparison.orphaned_directory_count:
        typer.echo(
            "A worker moves such directories to the trash, and erases them "
            f"{trash_service.TRASH_RETENTION.days} days later. "
            "To keep them, restore a database that has their rows."
        )


@cli.command()
def adopt_media_directory(
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask.")] = False,
) -> None:
    """Tie MEDIA_DIRECTORY to the database, after showing how well they match."""
    print_comparison()
    if not is_confirmed:
        typer.confirm("Tie MEDIA_DIRECTORY to this database?", abort=True)
    run_service(deployment_service.force_adoption)
    typer.echo("MEDIA_DIRECTORY now belongs to this database.")


@cli.command()
def restore_media() -> None:
    """Move every directory in MEDIA_DIRECTORY/trash back among the media items."""
    typer.echo(f"Restored directories: {run_service(trash_service.restore_trash)}")
    print_comparison()


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no running service."""
    typer.echo(json.dumps(build_http_api().openapi(), indent=2))


def parse_email(text: str) -> str:
    try:
        return normalize_email(text.strip())
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error


@cli.command()
def grant_plan(
    email: Annotated[str, typer.Argument(callback=parse_email, help="Any member of the group.")],
    plan: Literal["share", "share_messaging"],
    days: Annotated[int, typer.Option(min=0, max=36_500, help="0 starts the grace period now.")],
) -> None:
    """Give the group of EMAIL a plan that lasts --days from now, replacing its current plan."""
    duration = timedelta(days=days)
    try:
        group = run_service(plan_service.grant_plan, email, Plan(plan), duration)
    except NotFoundError as error:
        raise typer.BadParameter(error.detail, param_hint="EMAIL") from error
    typer.echo(f"Group {group.id} has plan {group.plan} until {group.plan_expires_at:%Y-%m-%d}.")


if __name__ == "__main__":
    cli()
