"""Fixtures on real PostgreSQL, Redis, SMTP and sockets.

The migrations run once, into a template that each xdist worker clones. A worker has one app;
change its settings or gateways for one test with monkeypatch.setattr.
"""

import os
import secrets
from contextlib import aclosing, contextmanager
from types import SimpleNamespace
from uuid import uuid4

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from app.application import build_app
from app.clock import get_current_time
from app.config import Settings
from app.gateways import build_gateways
from app.unit_of_work import open_unit_of_work
from tests.messages.requests import enable_webhook
from tests.support import databases
from tests.support.factories import AccountFactory
from tests.support.filled_database import fill_every_table
from tests.support.live_server import RecordingSocket, serve_app
from tests.support.push_recorder import PushRecorder
from tests.support.smtp_sink import SmtpSink, serve_smtp
from tests.support.task_queue import TaskQueue

TEMPLATE_NAME_KEY = pytest.StashKey[str]()


def pytest_configure(config):
    if hasattr(config, "workerinput"):
        config.stash[TEMPLATE_NAME_KEY] = config.workerinput["template_name"]
    else:
        config.stash[TEMPLATE_NAME_KEY] = databases.create_template_database(config)


def pytest_configure_node(node):
    node.workerinput["template_name"] = node.config.stash[TEMPLATE_NAME_KEY]


@pytest.fixture(scope="session")
async def database_name(pytestconfig):
    name = await databases.create_database(pytestconfig.stash[TEMPLATE_NAME_KEY])
    yield name
    await databases.drop_database(name)


@pytest.fixture(scope="session")
async def smtp_sink():
    async with serve_smtp(SmtpSink()) as sink:
        yield sink


@pytest.fixture(scope="session")
def settings(database_name, smtp_sink, tmp_path_factory):
    return Settings(
        database_url=databases.build_database_url(database_name),
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
        redis_key_prefix=f"veranda-test-{uuid4().hex}",
        secret_key=secrets.token_hex(32),
        smtp_url=smtp_sink.url,
        mail_from="Veranda <veranda@example.com>",
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="http://veranda.test",
    )


@pytest.fixture(scope="session")
def gateways(settings):
    return build_gateways(settings)


@pytest.fixture(scope="session")
async def app(settings, gateways):
    app = build_app(settings, gateways)
    async with aclosing(app.state.runtime):
        yield app


@pytest.fixture(scope="session")
def runtime(app):
    return app.state.runtime


@pytest.fixture(autouse=True)
async def isolate_test(runtime, smtp_sink, tmp_path_factory):
    """Give each test an empty database, Redis prefix, mailbox and media directory."""
    runtime.settings.media_directory = tmp_path_factory.mktemp("media")
    yield
    smtp_sink.messages.clear()
    await databases.delete_all_rows(runtime.engine)
    await databases.delete_redis_keys(runtime)


@pytest.fixture
def clock():
    """The running clock of the whole process. Move it with clock.shift or clock.move_to."""
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller


@pytest.fixture
def build_client(app, settings):
    def build_client_with_token(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return AsyncClient(
            transport=ASGITransport(app), base_url=settings.public_url, headers=headers
        )

    return build_client_with_token


@pytest.fixture
def client(build_client):
    """An HTTP client with no token."""
    return build_client()


@pytest.fixture
def factory(runtime, build_client):
    return AccountFactory(runtime, build_client)


@pytest.fixture
async def owner(factory):
    return await factory.create_owner()


@pytest.fixture
async def household(factory):
    return await factory.create_household()


@pytest.fixture
async def filled_database(factory, household, build_client, connect_socket, settings, monkeypatch):
    """Gives household a row in every table."""
    enable_webhook(monkeypatch, settings)
    guest = await fill_every_table(factory, household, build_client, connect_socket)
    return SimpleNamespace(guest=guest)


@pytest.fixture
def fetch_rows(runtime):
    """await fetch_rows(select(...)) returns the scalars of a query on committed data."""

    async def fetch_query_rows(query):
        async with open_unit_of_work(runtime) as unit_of_work:
            return (await unit_of_work.session.scalars(query)).all()

    return fetch_query_rows


@pytest.fixture
def task_queue(runtime):
    return TaskQueue(runtime)


@pytest.fixture
def push_recorder(gateways, monkeypatch):
    recorder = PushRecorder()
    monkeypatch.setattr(gateways, "push", recorder)
    return recorder


@pytest.fixture
def record_queries(runtime):
    """with record_queries() as statements: collects the SQL that the block executes."""

    @contextmanager
    def record_statements():
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        listener = (runtime.engine.sync_engine, "before_cursor_execute", record_statement)
        event.listen(*listener, named=True)
        try:
            yield statements
        finally:
            event.remove(*listener)

    return record_statements


@pytest.fixture(scope="session", autouse=True)
def disable_reconnection_grace():
    """A delayed disconnect callback would run its query during a later test."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("app.sockets.dispatcher.RECONNECTION_GRACE_SEC", 0)
        yield


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture(scope="session")
async def second_server_url(settings, gateways):
    """Another API instance, which shares only PostgreSQL and Redis with the first."""
    second_app = build_app(settings, gateways)
    async with aclosing(second_app.state.runtime), serve_app(second_app) as url:
        yield url


@pytest.fixture
async def connect_socket(runtime, server_url):
    """await connect_socket(account.token) returns a RecordingSocket."""
    sockets = []

    async def connect_with_token(token, url=server_url):
        socket = RecordingSocket(runtime)
        sockets.append(socket)
        await socket.connect(url, token)
        return socket

    yield connect_with_token
    for socket in sockets:
        await socket.disconnect()
