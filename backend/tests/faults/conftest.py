"""The production processes, which reach PostgreSQL, Redis and SMTP through loopback proxies."""

import shutil
from dataclasses import replace

import psutil
import pytest
from httpx import AsyncClient, Limits

from tests.media.requests import create_album
from tests.support.server_process import ApiProcess, ServerProcess
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import WAIT_TIMEOUT_SEC


@pytest.fixture(scope="package")
async def proxies(settings):
    setting_names = ("database_url", "redis_url", "smtp_url")
    proxies = {name: TcpProxy(getattr(settings, name)) for name in setting_names}
    for proxy in proxies.values():
        await proxy.start()
    yield proxies
    for proxy in proxies.values():
        proxy.stop()


@pytest.fixture(scope="package")
def process_settings(settings, proxies, tmp_path_factory):
    urls = {name: proxy.url for name, proxy in proxies.items()}
    return settings.model_copy(update=urls | {"media_directory": tmp_path_factory.mktemp("media")})


@pytest.fixture(autouse=True)
def share_media_directory(isolate_test, settings, process_settings):
    settings.media_directory = process_settings.media_directory
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()


@pytest.fixture(scope="package")
async def shared_api_process(process_settings):
    process = ApiProcess(process_settings)
    yield process
    await process.kill()


@pytest.fixture
async def api_process(shared_api_process):
    if not shared_api_process.is_running:
        await shared_api_process.start()
    return shared_api_process


@pytest.fixture
async def remote_owner(owner, api_process):
    """The owner, with a client for api_process in place of the in-process app."""
    async with AsyncClient(
        base_url=api_process.url,
        headers=owner.client.headers,
        limits=Limits(max_keepalive_connections=0),
        timeout=WAIT_TIMEOUT_SEC,
        trust_env=False,
    ) as client:
        yield replace(owner, client=client)


@pytest.fixture
async def album(owner):
    return await create_album(owner)


@pytest.fixture
async def start_celery(process_settings):
    processes = []

    async def start_celery_process(*arguments):
        process = ServerProcess(process_settings)
        processes.append(process)
        await process.start(
            ["celery", "-A", "app.worker", *arguments, "--loglevel=info"],
            r" ready\.|beat: Starting",
        )
        return process

    yield start_celery_process
    for process in processes:
        await process.kill()


@pytest.fixture
def start_worker(start_celery):
    # Mingling waits a second for other workers.
    return lambda *options: start_celery("worker", "--concurrency=1", "--without-mingle", *options)


@pytest.fixture
def set_api_resource_limit(api_process):
    """set_api_resource_limit(resource.RLIMIT_..., value) holds until the test ends."""
    process = psutil.Process(api_process.pid)
    if not hasattr(process, "rlimit"):
        pytest.skip("changing the limits of another process needs prlimit")
    original_limits = {}

    def set_soft_limit(resource_id, soft_limit):
        _, hard_limit = original_limits.setdefault(resource_id, process.rlimit(resource_id))
        process.rlimit(resource_id, (soft_limit, hard_limit))

    yield set_soft_limit
    for resource_id, limits in original_limits.items():
        process.rlimit(resource_id, limits)
