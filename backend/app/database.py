from sqlalchemy import func, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

CONNECT_TIMEOUT_SEC = 5


def build_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        connect_args={"timeout": CONNECT_TIMEOUT_SEC},
        # Keeps users' text and code hashes out of logged exceptions.
        hide_parameters=True,
        pool_pre_ping=True,
    )


async def acquire_lock(session: AsyncSession, lock_name: str) -> None:
    """Hold an advisory lock until the transaction ends. It also covers a row not yet inserted."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))
