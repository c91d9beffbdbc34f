"""Operator commands: python -m app.cli --help."""

import typer

from app.discovery import import_submodules

cli = typer.Typer(help="Operator commands for the Veranda server.", add_completion=False)
for module in import_submodules("app.commands", "_commands"):
    cli.add_typer(module.commands)

if __name__ == "__main__":
    cli()
