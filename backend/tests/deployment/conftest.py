"""The files in deploy/ and the commands in docs/deployment.md, on loopback.

These tests need nginx, rsync, openssl, redis-server and PostgreSQL's client programs, so pytest
collects them only when their directory is named, as `npm run test:deployment` does.
"""

import subprocess
from pathlib import Path
from typing import NamedTuple

import pytest

from tests.media.requests import create_album


class Certificate(NamedTuple):
    path: Path
    key_path: Path


@pytest.fixture(scope="package")
def certificate(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1."""
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=veranda-test "
        "-addext subjectAltName=IP:127.0.0.1 -out certificate.pem -keyout key.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return Certificate(directory / "certificate.pem", directory / "key.pem")


@pytest.fixture
async def album(owner):
    return await create_album(owner)
