import math

import limits

from app.clock import get_current_time
from app.errors import TooManyRequestsError
from app.unit_of_work import UnitOfWork


class RateLimit:
    """A moving-window limit, such as "20/hour", counted in Redis for each key."""

    def __init__(self, name: str, rate: str) -> None:
        self.name = name
        self.rate = limits.parse(rate)

    async def count_attempt(self, unit_of_work: UnitOfWork, key: object) -> None:
        """Count one attempt, or raise 429 when key has none left."""
        if not await self.try_count_attempts(unit_of_work, key, 1):
            raise await self._build_error(unit_of_work, key)

    async def try_count_attempts(
        self, unit_of_work: UnitOfWork, key: object, attempt_count: int
    ) -> bool:
        """Count attempt_count attempts, or return False when key has fewer left."""
        rate_limiter = unit_of_work.runtime.rate_limiter
        return await rate_limiter.hit(self.rate, self.name, str(key), cost=attempt_count)

    async def clear_attempts(self, unit_of_work: UnitOfWork, key: object) -> None:
        await unit_of_work.runtime.rate_limiter.clear(self.rate, self.name, str(key))

    async def has_remaining_attempt(self, unit_of_work: UnitOfWork, key: object) -> bool:
        return await unit_of_work.runtime.rate_limiter.test(self.rate, self.name, str(key))

    async def require_remaining_attempt(self, unit_of_work: UnitOfWork, key: object) -> None:
        """Raise 429 when key has no attempt left, without counting one."""
        if not await self.has_remaining_attempt(unit_of_work, key):
            raise await self._build_error(unit_of_work, key)

    async def _build_error(self, unit_of_work: UnitOfWork, key: object) -> TooManyRequestsError:
        rate_limiter = unit_of_work.runtime.rate_limiter
        window = await rate_limiter.get_window_stats(self.rate, self.name, str(key))
        return TooManyRequestsError(
            "rate_limited",
            f"{self.name} exceeds the limit of {self.rate}",
            retry_after_sec=max(1, math.ceil(window.reset_time - get_current_time().timestamp())),
        )
