import asyncio
from inspect import isawaitable

WAIT_TIMEOUT_SEC = 15
POLL_INTERVAL_SEC = 0.005


async def wait_until(condition, timeout_sec=WAIT_TIMEOUT_SEC):
    """Poll condition(), which can be async, until it is truthy, and return its value."""
    async with asyncio.timeout(timeout_sec):
        while True:
            result = condition()
            if value := await result if isawaitable(result) else result:
                return value
            await asyncio.sleep(POLL_INTERVAL_SEC)
