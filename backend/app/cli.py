"""Operator commands: python -m app.cli --help."""

import typer

from app.commands import media_commands, openapi_commands, plan_commands

cli = typer.Typer(help="Operator commands for the Veranda server.", add_completion=False)
cli.add_typer(media_commands.commands)
cli.add_typer(openapi_commands.commands)
cli.add_typer(plan_commands.commands)

if __name__ == "__main__":
    cli()
