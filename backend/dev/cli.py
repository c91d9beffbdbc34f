"""Commands that add demo data, for the npm scripts and the tests: python -m dev.cli."""

import asyncio
import sys
from contextlib import aclosing
from pathlib import Path
from typing import Annotated

import httpx
import typer
from sqlalchemy import select

from app.models.group import Group
from app.models.user import User
from app.services.media.deployment_service import force_adoption
from app.unit_of_work import open_unit_of_work
from dev.database_cli import prepare_database
from dev.demo.features import seed_features
from dev.demo.messages_demo import CLAIRE_NUMBER
from dev.household import HouseholdOptions, create_household, get_demo_user_id
from dev.main import app, settings
from dev.sms_gateway import build_webhook_request

cli = typer.Typer(pretty_exceptions_enable=False)


async def seed_empty_database() -> None:
    async with aclosing(app.state.runtime) as runtime:
        async with open_unit_of_work(runtime) as unit_of_work:
            # The directory is named after the database, and either can have been recreated.
            await force_adoption(unit_of_work)
            user_id = await unit_of_work.session.scalar(select(User.id).limit(1))
        if user_id is None:
            await seed_features(await create_household(app, HouseholdOptions()))


async def find_demo_phone_number() -> str | None:
    query = select(Group.phone_number).filter_by(senior_user_id=get_demo_user_id("rose"))
    async with aclosing(app.state.runtime) as runtime, open_unit_of_work(runtime) as unit_of_work:
        return await unit_of_work.session.scalar(query)


@cli.command()
def prepare_demo_database() -> None:
    """Prepare the database and MEDIA_DIRECTORY, and add the demo family if there are no users."""
    prepare_database()
    asyncio.run(seed_empty_database())


@cli.command()
def send_message(
    body: Annotated[str, typer.Argument()] = "Hello! I’ll call you after supper.",
    from_number: Annotated[str, typer.Option("--from")] = CLAIRE_NUMBER,
    to_number: Annotated[str | None, typer.Option("--to", show_default="Rose's number")] = None,
    photo_paths: Annotated[
        list[Path] | None, typer.Option("--photo", exists=True, dir_okay=False)
    ] = None,
) -> None:
    """Send a text through the message webhook of the server at PUBLIC_URL."""
    to_number = to_number or asyncio.run(find_demo_phone_number())
    if to_number is None:
        sys.exit("The demo family has no phone number. Get one in Group & Plan, or pass --to.")
    photos = [path.read_bytes() for path in photo_paths or []]
    request = build_webhook_request(settings, from_number, to_number, body, photos)
    try:
        with httpx.Client(trust_env=False, timeout=60) as client:
            response = client.send(request)
    except httpx.TransportError as error:
        sys.exit(f"{settings.public_url} is not available ({error}). Start it with npm run dev.")
    if response.is_error:
        sys.exit(f"The webhook answered {response.status_code}: {response.text}")
    typer.echo(f"Sent from {from_number} to {to_number}.")


if __name__ == "__main__":
    cli()
