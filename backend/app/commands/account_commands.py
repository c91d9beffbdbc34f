import sys
from datetime import timedelta
from typing import Annotated, Literal

import typer

from app.commands.execution import (
    IsConfirmed,
    format_time,
    parse_account,
    parse_email,
    run_service,
)
from app.models.group import Group, Plan
from app.models.user import Role, User
from app.services.accounts import sign_in_service
from app.services.operations import account_service
from app.services.plans import plan_service

Account = Annotated[str, typer.Argument(help="An e-mail address, or a user id from show-account.")]
Email = Annotated[str, typer.Argument(callback=parse_email)]

commands = typer.Typer()


def describe_user(user: User, group: Group | None) -> str:
    attributes = [
        str(user.id),
        user.email,
        # repr keeps a name's control characters out of the terminal.
        user.display_name and repr(user.display_name),
        user.role or "not enrolled",
        "owner" if group and group.owner_id == user.id else None,
        "paired" if user.is_paired else None,
    ]
    return ", ".join(filter(None, attributes))


@commands.command()
def show_account(account: Account) -> None:
    """Show an account with its sign-in lock, sessions, group, members and failed videos."""
    report = run_service(account_service.build_account_report, parse_account(account))
    user, group = report.user, report.group
    typer.echo(f"Account: {describe_user(user, group)}")
    typer.echo(f"Created: {format_time(user.created_at)}, language {user.language}")
    typer.echo(f"Sign-in: {'locked' if report.is_sign_in_blocked else 'not locked'}")
    for session in report.sessions:
        typer.echo(
            f"Session: started {format_time(session.created_at)}, "
            f"token of {format_time(session.token_issued_at)}"
        )
    if group is None:
        return
    typer.echo(f"Group: {group.id}, {group.time_zone}, {group.country}")
    expiry = f", {group.plan_status}, expiry {format_time(group.plan_expires_at)}"
    typer.echo(f"Plan: {group.plan}{'' if group.plan is Plan.NONE else expiry}")
    for member in report.members:
        typer.echo(f"Member: {describe_user(member, group)}")
    for video in report.failed_videos:
        typer.echo(f"Failed video: {video.id}, {video.failure_code}")


@commands.command()
def unlock_sign_in(email: Email) -> None:
    """End the lock after wrong sign-in codes, and reset the hourly limit on codes."""
    was_blocked = run_service(sign_in_service.unlock_sign_in, email)
    typer.echo(f"{email} {'is unlocked' if was_blocked else 'was not locked'}.")


@commands.command()
def revoke_sessions(account: Account, is_confirmed: IsConfirmed = False) -> None:
    """Sign an account out everywhere. Its devices erase their data, unsent changes included."""
    report = run_service(account_service.build_account_report, parse_account(account))
    if report.user.is_paired and not is_confirmed:
        typer.confirm("Someone must then pair this senior's device again. Continue?", abort=True)
    run_service(account_service.revoke_sessions, report.user.id)
    typer.echo(f"Revoked sessions: {len(report.sessions)}")


@commands.command()
def delete_account(
    account: Account,
    new_owner: Annotated[
        str | None, typer.Option(help="The family member who takes the account's group over.")
    ] = None,
    remove_stories: Annotated[
        bool, typer.Option("--remove-stories", help="Also from a group that remains.")
    ] = False,
    is_confirmed: IsConfirmed = False,
) -> None:
    """Delete an account. An owner's group is deleted too, unless --new-owner takes it over."""
    successor = parse_account(new_owner) if new_owner else None
    report = run_service(account_service.build_account_report, parse_account(account))
    user, group = report.user, report.group
    if successor in (user.id, user.email) and successor is not None:
        sys.exit("--new-owner must be another member.")
    typer.echo(f"Account: {describe_user(user, group)}")
    if group and group.owner_id == user.id and successor is None:
        if any(member.role is Role.FAMILY and member is not user for member in report.members):
            sys.exit("Its group has other family members. Name one with --new-owner.")
        typer.echo(f"Group {group.id} is deleted too, with all its content and any pairing.")
    if not is_confirmed:
        typer.confirm("Delete for good?", abort=True)
    run_service(account_service.delete_account, user.id, successor, remove_stories)
    typer.echo("The account is deleted.")


@commands.command()
def grant_plan(
    email: Annotated[str, typer.Argument(callback=parse_email, help="Any member of the group.")],
    plan: Literal["share", "share_messaging"],
    days: Annotated[int, typer.Option(min=0, max=36_500, help="0 starts the grace period now.")],
) -> None:
    """Give the group of EMAIL a plan that lasts --days from now, replacing its current plan."""
    group = run_service(plan_service.grant_plan, email, Plan(plan), timedelta(days=days))
    typer.echo(f"Group {group.id} has plan {group.plan} until {group.plan_expires_at:%Y-%m-%d}.")
