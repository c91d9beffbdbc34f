import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar

import typer

from app.config import Settings
from app.gateways import build_gateways
from app.services.media import deployment_service, trash_service
from app.unit_of_work import UnitOfWork, open_standalone_unit_of_work

ResultT = TypeVar("ResultT")

commands = typer.Typer()


def run_service(function: Callable[[UnitOfWork], Awaitable[ResultT]]) -> ResultT:
    async def run_in_unit_of_work(settings: Settings) -> ResultT:
        async with open_standalone_unit_of_work(settings, build_gateways(settings)) as unit_of_work:
            return await function(unit_of_work)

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


@commands.command()
def adopt_media_directory(
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask.")] = False,
) -> None:
    """Tie MEDIA_DIRECTORY to the database, after showing how well they match."""
    print_comparison()
    if not is_confirmed:
        typer.confirm("Tie MEDIA_DIRECTORY to this database?", abort=True)
    run_service(deployment_service.force_adoption)
    typer.echo("MEDIA_DIRECTORY now belongs to this database.")


@commands.command()
def restore_media() -> None:
    """Move every directory in MEDIA_DIRECTORY/trash back among the media items."""
    typer.echo(f"Restored directories: {run_service(trash_service.restore_trash)}")
    print_comparison()
