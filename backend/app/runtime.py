"""The connections that one process shares. Each of them connects on first use."""

import logging
import ssl

from celery import Celery
from kombu import Queue
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import BlockingConnectionPool, Redis
from socketio import AsyncServer

from app.config import Settings
from app.database import API_SESSION_SETTINGS, CONNECT_TIMEOUT_SEC, build_engine
from app.gateways import Gateways
from app.socket_manager import RedisSocketManager
from app.task_monitoring import LoggedTask

DEFAULT_QUEUE_NAME = "default"
VIDEO_QUEUE_NAME = "video"
QUEUE_NAMES = (DEFAULT_QUEUE_NAME, VIDEO_QUEUE_NAME)
VIDEO_TASK_NAME = "convert_uploaded_video"
# Pings are most of an idle socket's cost. With the 20 s ping timeout, a device detects a half-open
# socket within 55 s, which is less than a call rings and less than nginx's proxy_read_timeout.
PING_INTERVAL_SEC = 35


def build_celery_client(settings: Settings) -> Celery:
    celery: Celery = Celery(
        "veranda", broker=settings.redis_url, set_as_current=False, task_cls=LoggedTask
    )
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            # With it, Celery 5.7 exits when Redis goes away during a task. Periodic tasks already
            # enqueue again what a dead worker left undone.
            "ack_emulation": False,
            "global_keyprefix": settings.build_redis_key("tasks", ""),
            "socket_connect_timeout": CONNECT_TIMEOUT_SEC,
        },
        task_default_queue=DEFAULT_QUEUE_NAME,
        task_ignore_result=True,
        # A worker consumes all of these, unless --queues selects some.
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
        task_routes={VIDEO_TASK_NAME: {"queue": VIDEO_QUEUE_NAME}},
    )
    if settings.redis_url.startswith("rediss://"):
        # redis-py verifies the certificate and its host name, but Celery turns that off by default.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


def build_socket_server(socket_manager: RedisSocketManager) -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        client_manager=socket_manager,
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        transports=["websocket"],
        ping_interval=PING_INTERVAL_SEC,
        # The monitor wakes for each socket every 20 s. A silent WebSocket times out without it.
        monitor_clients=False,
        # The default loggers have handlers of their own, which would bypass RedactingFormatter.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


class Runtime:
    def __init__(
        self,
        settings: Settings,
        gateways: Gateways,
        session_settings: dict[str, str] = API_SESSION_SETTINGS,
    ) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = build_engine(settings.database_url, session_settings)
        self.celery = build_celery_client(settings)
        redis_pool = BlockingConnectionPool.from_url(
            settings.redis_url, decode_responses=True, socket_timeout=CONNECT_TIMEOUT_SEC
        )
        self.redis = Redis.from_pool(redis_pool)
        self.socket_manager = RedisSocketManager(self.redis, settings.build_redis_key("socketio"))
        self.socket_server = build_socket_server(self.socket_manager)
        self.rate_limiter = MovingWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=settings.build_redis_key("limits"),
                connection_pool=redis_pool,  # type: ignore[arg-type]
            )
        )

    async def aclose(self) -> None:
        await self.socket_manager.aclose()
        await self.engine.dispose()
        await self.redis.aclose()
        self.celery.close()
