import asyncio
import gc
import sys
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress

import socketio
from fastapi import FastAPI
from sqlalchemy.exc import DBAPIError

from app.config import Settings
from app.discovery import import_submodules
from app.errors import CONNECTION_ERRORS
from app.gateways import Gateways
from app.log_redaction import install_log_redaction
from app.routes.body_limit import BodyLimitMiddleware
from app.routes.error_handlers import register_error_handlers
from app.runtime import Runtime
from app.schemas.base import ErrorRead
from app.services.media.deployment_service import check_media_directory
from app.sockets.dispatcher import SocketDispatcher
from app.unit_of_work import open_unit_of_work

THREAD_SWITCH_INTERVAL_SEC = 0.001


async def check_storage_at_startup(runtime: Runtime) -> None:
    """Adopt MEDIA_DIRECTORY, or log the mismatch, before the first request."""
    # A process also starts while PostgreSQL is unavailable, and its requests then check again.
    with suppress(*CONNECTION_ERRORS, DBAPIError):
        async with open_unit_of_work(runtime) as unit_of_work:
            await check_media_directory(unit_of_work)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full garbage collection blocks the event loop, so exclude the objects created at start-up.
    gc.freeze()
    # After each system call, the event loop waits this long for a busy thread to release the GIL.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SEC)
    async with aclosing(app.state.runtime) as runtime:
        await check_storage_at_startup(runtime)
        poll_task = asyncio.create_task(app.state.socket_dispatcher.poll_revocations())
        yield
        poll_task.cancel()
        await runtime.socket_server.shutdown()


def build_http_api() -> FastAPI:
    """Build the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Veranda",
        version="1.1.0",
        # The documentation pages load scripts from a CDN; backend/openapi.json is the reference.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorRead, "description": "Error"}},
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for module in import_submodules("app.routes", "_routes"):
        app.include_router(module.router)
    return app


def build_app(settings: Settings, gateways: Gateways) -> FastAPI:
    install_log_redaction()
    runtime = Runtime(settings, gateways)
    socket_dispatcher = SocketDispatcher(runtime)
    for module in import_submodules("app.sockets", "_handlers"):
        socket_dispatcher.include_router(module.router)

    app = build_http_api()
    app.state.runtime = runtime
    app.state.socket_dispatcher = socket_dispatcher
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    return app
