"""Runs a production entry point as a child process, and keeps what it logs."""

import asyncio
import os
import re
import signal
import sys
from contextlib import suppress

from pydantic import SecretStr

from tests.support.databases import BACKEND_DIRECTORY
from tests.support.waiting import wait_until

STARTUP_TIMEOUT_SEC = 90


def build_environment(settings):
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_defaults=True).items()
    }


class ServerProcess:
    def __init__(self, settings):
        self.log = ""
        self._settings = settings
        self._process = None
        self._log_task = None

    @property
    def pid(self):
        return self._process.pid

    @property
    def is_running(self):
        return self._log_task is not None and not self._log_task.done()

    async def start(self, arguments, ready_pattern):
        """Run python -m with arguments, and return the first match of ready_pattern in its log."""
        self.log = ""
        self._process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-u", "-m", *arguments),
            cwd=BACKEND_DIRECTORY,
            env=build_environment(self._settings),
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
            process_group=0,
        )
        self._log_task = asyncio.create_task(self._collect_log())
        await wait_until(
            lambda: re.search(ready_pattern, self.log) or not self.is_running, STARTUP_TIMEOUT_SEC
        )
        assert self.is_running, self.log
        return re.search(ready_pattern, self.log)

    async def kill(self):
        """Send SIGKILL to the process and its children."""
        if self.is_running:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            await asyncio.gather(self._process.wait(), self._log_task)

    async def _collect_log(self):
        async for line in self._process.stdout:
            self.log += line.decode()
            # pytest shows the captured output of a failed test.
            print(line.decode(), end="")


class ApiProcess(ServerProcess):
    """It keeps its port when it is started again."""

    port = 0

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    async def start(self):
        arguments = ["uvicorn", "app.main:app", "--host=127.0.0.1", f"--port={self.port}"]
        self.port = (await super().start(arguments, r"running on http://127.0.0.1:(\d+)"))[1]
