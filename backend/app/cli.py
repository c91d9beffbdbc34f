"""Operator commands: python -m app.cli --help."""

import typer

from app.commands import account_commands, media_commands, server_commands
from app.logs import configure_logging

cli = typer.Typer(help="Operator commands for the Veranda server.", add_completion=False)
cli.add_typer(server_commands.commands)
cli.add_typer(account_commands.commands)
cli.add_typer(media_commands.commands)

if __name__ == "__main__":
    configure_logging()
    cli()
