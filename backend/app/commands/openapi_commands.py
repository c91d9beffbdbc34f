import json

import typer

from app.application import build_http_api

commands = typer.Typer()


@commands.command()
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no running service."""
    typer.echo(json.dumps(build_http_api().openapi(), indent=2))
