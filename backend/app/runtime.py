"""The connections that one process shares. Each of them connects on first use."""

from celery import Celery
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import BlockingConnectionPool, Redis
from socketio import AsyncRedisManager, AsyncServer

from app.config import Settings
from app.database import CONNECT_TIMEOUT_SEC, build_engine
from app.discovery import import_submodules
from app.gateways import Gateways


def build_celery_client(settings: Settings) -> Celery:
    celery = Celery("veranda", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.build_redis_key("tasks", ""),
            "socket_connect_timeout": CONNECT_TIMEOUT_SEC,
        },
        task_ignore_result=True,
    )
    return celery


def build_socket_server(settings: Settings) -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        client_manager=AsyncRedisManager(
            settings.redis_url, channel=settings.build_redis_key("socketio")
        ),
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        transports=["websocket"],
    )


class Runtime:
    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        # Foreign keys resolve only when every model is registered.
        import_submodules("app.models")
        self.settings = settings
        self.gateways = gateways
        self.engine = build_engine(settings.database_url)
        self.celery = build_celery_client(settings)
        self.socket_server = build_socket_server(settings)
        redis_pool = BlockingConnectionPool.from_url(
            settings.redis_url, decode_responses=True, socket_timeout=CONNECT_TIMEOUT_SEC
        )
        self.redis = Redis.from_pool(redis_pool)
        self.rate_limiter = MovingWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=settings.build_redis_key("limits"),
                connection_pool=redis_pool,  # type: ignore[arg-type]
            )
        )

    async def aclose(self) -> None:
        await self.engine.dispose()
        await self.redis.aclose()
        if self.socket_server.manager.redis is not None:
            await self.socket_server.manager.redis.aclose()
        self.celery.close()
