"""The socket ids of each device session, in Redis, so that any process can disconnect them."""

from uuid import UUID

from app.runtime import Runtime
from app.services.accounts.token_service import TOKEN_LIFETIME


async def register_socket(runtime: Runtime, session_id: UUID, socket_id: str) -> None:
    key = _build_key(runtime, session_id)
    await runtime.redis.sadd(key, socket_id)
    # The expiry removes the ids that a killed process could not unregister.
    await runtime.redis.expire(key, TOKEN_LIFETIME)


async def unregister_socket(runtime: Runtime, session_id: UUID, socket_id: str) -> None:
    await runtime.redis.srem(_build_key(runtime, session_id), socket_id)


async def disconnect_session_sockets(runtime: Runtime, session_id: UUID) -> None:
    for socket_id in await runtime.redis.smembers(_build_key(runtime, session_id)):
        await runtime.socket_server.emit("session:revoked", {}, to=socket_id)
        await runtime.socket_server.disconnect(socket_id)


def _build_key(runtime: Runtime, session_id: UUID) -> str:
    return runtime.settings.build_redis_key("session-sockets", session_id)
