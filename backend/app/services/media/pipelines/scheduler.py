"""Runs the pipelines of one API process off the event loop, within a memory budget.

Small and large jobs have separate queues, threads and shares of the budget, so that no number of
large files delays a small one.
"""

import asyncio
import ctypes
import errno
import mmap
import os
import platform
import threading
import traceback
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass
from typing import TypeVar

from app.services.media.errors import MediaCorruptError, OutOfMemoryError
from app.services.media.limits import MAX_PIPELINE_BYTE_COUNT

ResultT = TypeVar("ResultT")

THREAD_COUNT = min(4, os.cpu_count() or 1)
SMALL_QUEUE_BYTE_COUNT = 400_000_000
LARGE_QUEUE_BYTE_COUNT = MAX_PIPELINE_BYTE_COUNT - SMALL_QUEUE_BYTE_COUNT
# A phone's usual photo, of up to 24 megapixels, is within both.
MAX_SMALL_BYTE_COUNT = 200_000_000
MAX_SMALL_PIXEL_COUNT = 25_000_000
# A decoder also takes address space that it never fills, such as its threads' stacks.
ALLOCATION_MARGIN_BYTE_COUNT = 50_000_000
# From malloc.h.
M_ARENA_MAX = -8


@dataclass(frozen=True)
class PipelineCost:
    """byte_count bounds a job's memory, and pixel_count approximates its CPU time."""

    byte_count: int
    pixel_count: int = 0


class MemoryBudget:
    def __init__(self, byte_count: int) -> None:
        self.free_byte_count = byte_count
        self._condition = threading.Condition()
        # Held by the first waiting thread, so that smaller reservations cannot starve it.
        self._queue_lock = threading.Lock()

    @contextmanager
    def reserve_bytes(self, byte_count: int) -> Iterator[None]:
        with self._queue_lock, self._condition:
            self._condition.wait_for(lambda: self.free_byte_count >= byte_count)
            self.free_byte_count -= byte_count
        try:
            yield
        finally:
            with self._condition:
                self.free_byte_count += byte_count
                self._condition.notify()


# glibc keeps freed memory in an arena for each thread, and can return all of it to the system only
# from the main arena. Without this, each thread would keep the memory of its largest job.
glibc = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None
if glibc is not None:
    glibc.mallopt(M_ARENA_MAX, 1)

small_executor = ThreadPoolExecutor(THREAD_COUNT, "small-pipeline")
large_executor = ThreadPoolExecutor(THREAD_COUNT, "large-pipeline")
small_budget = MemoryBudget(SMALL_QUEUE_BYTE_COUNT)
large_budget = MemoryBudget(LARGE_QUEUE_BYTE_COUNT)


async def run_pipeline(cost: PipelineCost, pipeline: Callable[[], ResultT]) -> ResultT:
    """Raises OutOfMemoryError, which is retryable, when the process cannot get cost.byte_count."""
    is_small = cost.byte_count <= MAX_SMALL_BYTE_COUNT and cost.pixel_count <= MAX_SMALL_PIXEL_COUNT
    large_byte_count = 0 if is_small else min(cost.byte_count, LARGE_QUEUE_BYTE_COUNT)
    # The very largest jobs also take part of the small queue's share.
    small_byte_count = min(cost.byte_count - large_byte_count, SMALL_QUEUE_BYTE_COUNT)

    def run_within_budget() -> ResultT:
        with (
            large_budget.reserve_bytes(large_byte_count) if large_byte_count else nullcontext(),
            small_budget.reserve_bytes(small_byte_count) if small_byte_count else nullcontext(),
        ):
            return _run_job(cost, pipeline)

    executor = small_executor if is_small else large_executor
    return await asyncio.get_running_loop().run_in_executor(executor, run_within_budget)


def _run_job(cost: PipelineCost, pipeline: Callable[[], ResultT]) -> ResultT:
    try:
        return pipeline()
    except Exception as error:
        causes = list(_iterate_causes(error))
        # Most decoders report a failed allocation as they report damaged data.
        is_out_of_memory = any(map(_is_allocation_failure, causes)) or (
            isinstance(error, MediaCorruptError)
            and not _can_allocate(cost.byte_count + ALLOCATION_MARGIN_BYTE_COUNT)
        )
        # The tracebacks would keep the pixels after the reservation has ended.
        for cause in causes:
            traceback.clear_frames(cause.__traceback__)
        if is_out_of_memory:
            raise OutOfMemoryError(cost.byte_count) from error
        raise
    finally:
        if glibc is not None:
            glibc.malloc_trim(0)


def _iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__cause__ or error.__context__


def _is_allocation_failure(error: BaseException) -> bool:
    return isinstance(error, MemoryError) or getattr(error, "errno", None) == errno.ENOMEM


def _can_allocate(byte_count: int) -> bool:
    """The mapping is never touched, so it takes address space and no physical memory."""
    try:
        mmap.mmap(-1, byte_count, access=mmap.ACCESS_COPY).close()
    except OSError:
        return False
    return True
