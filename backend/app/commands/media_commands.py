import sys
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import true

from app.commands.execution import IsConfirmed, run_service
from app.models.media.media_item import MediaItem
from app.services.media import deployment_service, trash_service
from app.services.media.video_conversion_service import retry_failed_conversions
from app.services.operations import media_report_service

commands = typer.Typer()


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
def adopt_media_directory(is_confirmed: IsConfirmed = False) -> None:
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


@commands.command()
def retry_video(
    media_id: Annotated[UUID | None, typer.Argument(help="From show-account or the log.")] = None,
    is_for_all: Annotated[bool, typer.Option("--all", help="Every failed video.")] = False,
) -> None:
    """Convert a failed video again."""
    if is_for_all == (media_id is not None):
        raise typer.BadParameter("give either MEDIA_ID or --all")
    condition = true() if is_for_all else MediaItem.id == media_id
    video_count = run_service(retry_failed_conversions, condition)
    if media_id and not video_count:
        sys.exit(f"No failed video has the id {media_id}.")
    typer.echo(f"Videos queued: {video_count}")


@commands.command()
def show_storage(
    limit: Annotated[int, typer.Option(min=1, help="The number of groups to list.")] = 50,
) -> None:
    """List the groups that store the most media."""
    groups = run_service(media_report_service.list_group_storage)
    typer.echo(f"{'Bytes':>17} {'Items':>9}  {'Group':<36}  Owner")
    for group_id, owner_email, item_count, byte_size in groups[:limit]:
        typer.echo(f"{byte_size:>17,} {item_count:>9,}  {group_id}  {owner_email}")
    byte_size = sum(group.byte_size for group in groups)
    item_count = sum(group.item_count for group in groups)
    typer.echo(f"{byte_size:>17,} {item_count:>9,}  All groups ({len(groups):,})")


@commands.command()
def check_media() -> None:
    """Compare every media item with its files. Exits with 1 when one is missing or resized."""
    item_count, faults, orphaned_directories = run_service(media_report_service.check_media)
    for item, directory, description in faults:
        typer.echo(f"Item {item.id} of group {item.group_id}: {directory} {description}")
    for directory in orphaned_directories:
        typer.echo(f"No item, unless it is still uploading: {directory}")
    typer.echo(
        f"Media items: {item_count}, of which damaged: {len(faults)}. "
        f"Directories without a media item: {len(orphaned_directories)}."
    )
    if faults:
        raise typer.Exit(1)
