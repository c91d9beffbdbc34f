import asyncio
import threading

import pytest
from PIL import Image

from app.services.media.errors import MediaCorruptError, OutOfMemoryError, TooManyPixelsError
from app.services.media.pipelines.photo import estimate_photo_cost
from app.services.media.pipelines.scheduler import (
    LARGE_QUEUE_BYTE_COUNT,
    THREAD_COUNT,
    MemoryBudget,
    PipelineCost,
    run_pipeline,
)
from tests.media.media_files import encode_photo
from tests.media.photo.photo_files import encode_oversized_jpeg, encode_oversized_webp, insert_bytes
from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until

SMALL_COST = PipelineCost(1_000_000)
LARGE_COST = PipelineCost(LARGE_QUEUE_BYTE_COUNT * 2 // 3)


class BlockedJobs:
    """Jobs that hold their reservation until finish_jobs."""

    def __init__(self):
        self.started_count = 0
        self.tasks = []
        self._event = threading.Event()

    def start_job(self, cost):
        self.tasks.append(asyncio.create_task(run_pipeline(cost, self._wait_for_event)))

    async def finish_jobs(self):
        self._event.set()
        await asyncio.gather(*self.tasks, return_exceptions=True)

    def _wait_for_event(self):
        self.started_count += 1
        self._event.wait(WAIT_TIMEOUT_SEC)


@pytest.fixture
async def jobs():
    blocked_jobs = BlockedJobs()
    yield blocked_jobs
    await blocked_jobs.finish_jobs()


@pytest.fixture
def estimate_cost(tmp_path):
    def estimate_content(content):
        (tmp_path / "original").write_bytes(content)
        return estimate_photo_cost(tmp_path / "original")

    return estimate_content


async def test_jobs_that_together_exceed_the_budget_run_sequentially(jobs):
    jobs.start_job(LARGE_COST)
    jobs.start_job(LARGE_COST)
    await wait_until(lambda: jobs.started_count)
    await run_pipeline(SMALL_COST, lambda: None)
    concurrent_count = jobs.started_count

    await jobs.finish_jobs()

    assert (concurrent_count, jobs.started_count) == (1, 2)


@pytest.mark.parametrize("cost", [LARGE_COST, PipelineCost(1_000_000, pixel_count=250_000_000)])
async def test_small_job_does_not_wait_for_large_ones(jobs, cost):
    for _ in range(2 * THREAD_COUNT):
        jobs.start_job(cost)
    await wait_until(lambda: jobs.started_count)

    await run_pipeline(SMALL_COST, lambda: None)

    assert not any(task.done() for task in jobs.tasks)


async def test_cancelled_job_keeps_its_reservation_while_it_runs(jobs):
    jobs.start_job(LARGE_COST)
    await wait_until(lambda: jobs.started_count)
    jobs.tasks[0].cancel()

    jobs.start_job(LARGE_COST)
    await asyncio.create_task(run_pipeline(SMALL_COST, lambda: None))

    assert jobs.started_count == 1


def test_failed_job_releases_its_reservation():
    budget = MemoryBudget(10)
    with pytest.raises(ValueError, match="job"), budget.reserve_bytes(10):
        raise ValueError("job failed")

    assert budget.free_byte_count == 10


async def test_memory_error_in_a_decoder_is_retryable():
    def decode_photo():
        raise MediaCorruptError("photo decoding failed") from MemoryError()

    with pytest.raises(OutOfMemoryError):
        await run_pipeline(SMALL_COST, decode_photo)


@pytest.mark.parametrize(
    ("content", "expected_pixel_count"),
    [
        (encode_oversized_jpeg(20_000, 12_500), 250_000_000),
        (encode_oversized_jpeg(20_000, 12_500, progressive=True), 250_000_000),
        (encode_oversized_jpeg(16_000, 12_500, progressive=True, subsampling=0), 200_000_000),
        (encode_oversized_webp(16_000, 15_625), 250_000_000),
    ],
    ids=["JPEG", "progressive JPEG", "progressive 4:4:4 JPEG", "WebP"],
)
def test_largest_photo_is_within_the_limit(estimate_cost, content, expected_pixel_count):
    assert estimate_cost(content).pixel_count == expected_pixel_count


def test_jpeg_cost_does_not_grow_with_its_file(estimate_cost):
    content = encode_photo(progressive=True)
    padded_content = insert_bytes(content, -2, bytes(1_000_000))

    assert estimate_cost(padded_content) == estimate_cost(content)


def test_pixel_limit_is_checked_from_the_header(estimate_cost):
    with pytest.raises(TooManyPixelsError, match="300000000 exceeds the limit of 250000000"):
        estimate_cost(encode_oversized_jpeg(20_000, 15_000))


def test_layout_that_exceeds_the_budget_names_its_own_limit(estimate_cost):
    content = encode_oversized_jpeg(20_000, 12_500, progressive=True, subsampling=0)

    with pytest.raises(TooManyPixelsError) as error:
        estimate_cost(content)

    assert 200_000_000 < error.value.body["limit"] < 250_000_000


def test_tiled_heic_costs_only_one_tile(estimate_cost):
    image = Image.new("RGB", (1024, 1024))
    whole_cost = estimate_cost(encode_photo(image, "HEIF"))

    tiled_cost = estimate_cost(encode_photo(image, "HEIF", tile_size=256))

    assert whole_cost.byte_count - tiled_cost.byte_count > 4 * 1024 * 1024
