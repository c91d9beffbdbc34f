import json
import sys

import typer

from app.application import build_http_api
from app.commands.execution import format_time, load_settings, run_service
from app.services.operations import key_usage_service, status_service

commands = typer.Typer()


@commands.command("status")
def show_status() -> None:
    """Check every part of the server. Exits with 1 when a check fails."""
    results = run_service(status_service.run_checks)
    for name, has_passed, summary in results:
        typer.echo(f"{'ok' if has_passed else 'FAIL':<5}{name:<9}{summary}")
    if not all(result.has_passed for result in results):
        raise typer.Exit(1)


@commands.command()
def check_key_rotation() -> None:
    """Show what still needs PREVIOUS_SECRET_KEY. Exits with 1 while a senior's device does."""
    previous_key = load_settings().previous_secret_key
    if previous_key is None:
        sys.exit("PREVIOUS_SECRET_KEY is not set, so no rotation is in progress.")
    usage = run_service(key_usage_service.find_key_usage, previous_key.get_secret_value())
    typer.echo(f"Seniors' devices that would have to be paired again: {len(usage.senior_sessions)}")
    for user_id, owner_email, last_seen_at in usage.senior_sessions:
        typer.echo(f"  {user_id}, owner {owner_email}, last seen {format_time(last_seen_at)}")
    typer.echo(f"Other devices that would have to sign in again: {usage.family_session_count}")
    typer.echo(f"Upload links that would have to be shared again: {usage.upload_link_count}")
    if usage.senior_sessions:
        raise typer.Exit(1)


@commands.command()
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no running service."""
    typer.echo(json.dumps(build_http_api().openapi(), indent=2))
