import asyncio
import signal
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress

import socketio
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import DBAPIError

from app.config import Settings
from app.database import cancel_blocked_statements
from app.errors import CONNECTION_ERRORS
from app.gateways import Gateways
from app.routes import (
    call_routes,
    health_routes,
    notification_routes,
    plan_routes,
    privacy_routes,
    senior_device_routes,
    weather_routes,
)
from app.routes.accounts import (
    auth_routes,
    group_routes,
    invite_routes,
    pairing_routes,
    pin_reset_routes,
    profile_routes,
)
from app.routes.body_limit import BodyLimitMiddleware
from app.routes.calendar import event_routes, notice_card_routes, schedule_routes
from app.routes.error_handlers import register_error_handlers
from app.routes.exchange import activity_routes, note_routes, reply_routes
from app.routes.media import (
    album_routes,
    guest_routes,
    media_routes,
    profile_photo_routes,
    upload_link_routes,
    upload_routes,
)
from app.routes.messages import inbox_routes, message_routes, webhook_routes
from app.routes.request_log import RequestLogMiddleware
from app.routes.routines import completion_routes, routine_routes
from app.routes.stories import stats_routes, story_reaction_routes, story_routes
from app.runtime import Runtime
from app.schemas.base import ErrorRead
from app.services.media.deployment_service import check_media_directory
from app.services.weather.city_index import load_city_index
from app.sockets import call_handlers, care_handlers
from app.sockets.dispatcher import SocketDispatcher
from app.unit_of_work import open_unit_of_work

SOCKET_ROUTERS = [call_handlers.router, care_handlers.router]
SHUTDOWN_TIMEOUT_SEC = 5
# Ids and signatures do not compress, so a higher level costs CPU and saves few bytes.
GZIP_LEVEL = 3
GZIP_MIN_BYTE_COUNT = 300


def set_default_shutdown_timeout() -> None:
    """Without --timeout-graceful-shutdown, uvicorn stops listening and awaits every download."""
    # ASGI has no reference to the server, but uvicorn's signal handler is a method of it.
    server = getattr(signal.getsignal(signal.SIGTERM), "__self__", None)
    if isinstance(server, uvicorn.Server) and server.config.timeout_graceful_shutdown is None:
        server.config.timeout_graceful_shutdown = SHUTDOWN_TIMEOUT_SEC


async def check_storage_at_startup(runtime: Runtime) -> None:
    """Adopt MEDIA_DIRECTORY, or log the mismatch, before the first request."""
    # A process also starts while PostgreSQL is unavailable, and its requests then check again.
    with suppress(*CONNECTION_ERRORS, DBAPIError):
        async with open_unit_of_work(runtime) as unit_of_work:
            await check_media_directory(unit_of_work)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    set_default_shutdown_timeout()
    # Building the index takes seconds. uvicorn listens only after the yield, so no request waits.
    load_city_index()
    async with aclosing(app.state.runtime) as runtime:
        await check_storage_at_startup(runtime)
        poll_task = asyncio.create_task(app.state.socket_dispatcher.poll_connections())
        pool_task = asyncio.create_task(
            cancel_blocked_statements(runtime.engine, runtime.settings.database_url)
        )
        yield
        poll_task.cancel()
        pool_task.cancel()
        app.state.socket_dispatcher.cancel_disconnect_callbacks()
        await runtime.socket_server.shutdown()


def build_http_api() -> FastAPI:
    """Build the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Veranda",
        version="1.2.0",
        # The documentation pages load scripts from a CDN; backend/openapi.json is the reference.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorRead, "description": "Error"}},
    )
    # It skips images, audio, video and ZIP archives.
    app.add_middleware(GZipMiddleware, minimum_size=GZIP_MIN_BYTE_COUNT, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.include_router(auth_routes.router)
    app.include_router(group_routes.router)
    app.include_router(invite_routes.router)
    app.include_router(pairing_routes.router)
    app.include_router(pin_reset_routes.router)
    app.include_router(profile_routes.router)
    app.include_router(event_routes.router)
    app.include_router(notice_card_routes.router)
    app.include_router(schedule_routes.router)
    app.include_router(routine_routes.router)
    app.include_router(completion_routes.router)
    app.include_router(call_routes.router)
    app.include_router(activity_routes.router)
    app.include_router(note_routes.router)
    app.include_router(reply_routes.router)
    app.include_router(health_routes.router)
    app.include_router(album_routes.router)
    app.include_router(guest_routes.router)
    app.include_router(media_routes.router)
    app.include_router(profile_photo_routes.router)
    app.include_router(upload_link_routes.router)
    app.include_router(upload_routes.router)
    app.include_router(inbox_routes.router)
    app.include_router(message_routes.router)
    app.include_router(webhook_routes.router)
    app.include_router(notification_routes.router)
    app.include_router(plan_routes.router)
    app.include_router(privacy_routes.router)
    app.include_router(senior_device_routes.router)
    app.include_router(stats_routes.router)
    app.include_router(story_reaction_routes.router)
    app.include_router(story_routes.router)
    app.include_router(weather_routes.router)
    return app


def build_app(settings: Settings, gateways: Gateways) -> FastAPI:
    runtime = Runtime(settings, gateways)
    socket_dispatcher = SocketDispatcher(runtime)
    for socket_router in SOCKET_ROUTERS:
        socket_dispatcher.include_router(socket_router)

    app = build_http_api()
    app.state.runtime = runtime
    app.state.socket_dispatcher = socket_dispatcher
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    return app
