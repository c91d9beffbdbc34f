import asyncio

WAIT_TIMEOUT_SEC = 15
POLL_INTERVAL_SEC = 0.005


async def wait_until(condition, timeout_sec=WAIT_TIMEOUT_SEC):
    """Poll condition() until it is truthy, and return its value."""
    async with asyncio.timeout(timeout_sec):
        while True:
            if value := condition():
                return value
            await asyncio.sleep(POLL_INTERVAL_SEC)
