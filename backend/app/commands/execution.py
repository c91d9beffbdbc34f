"""Argument parsing and service execution, shared by the CLI commands."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from app.config import Settings
from app.errors import CONNECTION_ERRORS, ApiError, NotFoundError
from app.gateways import build_gateways
from app.logs import describe_error
from app.typed_text import normalize_email
from app.unit_of_work import open_standalone_unit_of_work

ResultT = TypeVar("ResultT")

IsConfirmed = Annotated[bool, typer.Option("--yes", help="Do not ask.")]


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{item['loc'][0]}".upper() + f": {item['msg']}" for item in error.errors())
        )


def run_service(function: Callable[..., Awaitable[ResultT]], *arguments: object) -> ResultT:
    """Run function in one transaction. An API or connection error exits with its message."""

    async def run_in_unit_of_work(settings: Settings) -> ResultT:
        async with open_standalone_unit_of_work(settings, build_gateways(settings)) as unit_of_work:
            return await function(unit_of_work, *arguments)

    try:
        return asyncio.run(run_in_unit_of_work(load_settings()))
    except NotFoundError as error:
        raise typer.BadParameter(error.detail) from error
    except ApiError as error:
        sys.exit(error.detail)
    except DBAPIError as error:
        sys.exit(f"{error.orig}\n`python -m app.cli status` checks the database.")
    except CONNECTION_ERRORS as error:
        sys.exit(describe_error(error))


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error


def parse_account(text: str) -> str | UUID:
    with suppress(ValueError):
        return UUID(text.strip())
    return parse_email(text)


def format_time(time: datetime | None) -> str:
    return f"{time:%Y-%m-%d %H:%M} UTC" if time else "unknown"
