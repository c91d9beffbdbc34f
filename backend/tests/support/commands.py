import asyncio

from typer.testing import CliRunner

from app.cli import cli
from tests.support.server_process import build_environment


def run_command(settings, *arguments, **options):
    """Run python -m app.cli in a thread, because a command starts an event loop of its own."""
    runner = CliRunner(env=build_environment(settings))
    return asyncio.to_thread(runner.invoke, cli, arguments, **options)
