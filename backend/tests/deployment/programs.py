import asyncio
import socket
from contextlib import asynccontextmanager

from tests.support.databases import BACKEND_DIRECTORY
from tests.support.waiting import wait_until

DEPLOY_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy"
HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


@asynccontextmanager
async def run_server_program(arguments, port):
    process = await asyncio.create_subprocess_exec(*map(str, arguments))
    try:
        await wait_until(lambda: is_listening(port))
        yield
    finally:
        process.terminate()
        await process.wait()
