"""Calls every route on a usual and a large household. As a script, it prints JSON."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import aclosing, asynccontextmanager
from statistics import median
from unittest.mock import patch

from PIL import Image

from app.application import build_app
from app.config import Settings
from app.runtime import Runtime
from app.schemas.base import ApiModel
from app.services.media.deployment_service import require_media_directory
from app.unit_of_work import UnitOfWork, open_unit_of_work
from dev.benchmarks.dataset import LARGE_STORY_COUNT, USUAL_STORY_COUNT, seed_household
from dev.benchmarks.photo_templates import create_photo_template
from dev.gateways import build_dev_gateways
from tests.query_counts.request_recorder import RequestRecorder, RequestSample
from tests.query_counts.scenario import CodeRecorder, Scenario
from tests.query_counts.workflows import accounts, content, devices, exchange, messages, routines

Workflow = Callable[[Scenario], Awaitable[None]]

REPEATABLE_WORKFLOWS: tuple[Workflow, ...] = (
    devices.refetch_collections,
    devices.configure_device,
    content.edit_resources,
    content.share_longest_story,
    content.manage_media,
    content.review_guest_photos,
    exchange.reply_to_note,
    routines.complete_routine,
    messages.receive_message,
    accounts.add_family_member,
    accounts.replace_senior_device,
    accounts.join_as_senior,
    accounts.manage_group,
    accounts.remove_relative,
)
REPETITION_COUNT = 9
# An export of the large household takes about ten seconds.
MAX_EXPORT_COUNT = 3


class RequestCost(ApiModel):
    query_count: int
    duration_ms: float


class StepResult(ApiModel):
    """One request of a workflow, on each household."""

    workflow_name: str
    operation_id: str
    usual: RequestCost
    large: RequestCost


class ScalingResult(ApiModel):
    steps: list[StepResult]


@asynccontextmanager
async def roll_back_writes(runtime: Runtime) -> AsyncIterator[None]:
    """A session that is bound to a connection in a transaction does not commit that transaction."""
    async with runtime.engine.connect() as connection:
        await connection.begin()
        # A connection in a transaction cannot change its isolation level.
        with (
            patch.object(runtime, "engine", connection),
            patch.object(UnitOfWork, "enable_autocommit"),
        ):
            yield


def summarize_step(runs: list[list[RequestSample]], step_index: int) -> RequestCost:
    return RequestCost(
        query_count=max(run[step_index].query_count for run in runs),
        duration_ms=median(run[step_index].duration_ms for run in runs),
    )


async def measure_workflow(
    workflow: Workflow, scenarios: list[Scenario], recorder: RequestRecorder, repetition_count: int
) -> list[StepResult]:
    # The households alternate, so that a change in the machine's load affects both.
    runs = []
    for scenario in scenarios * repetition_count:
        async with roll_back_writes(scenario.app.state.runtime):
            await workflow(scenario)
        runs.append(recorder.drain_samples())
    usual_runs, large_runs = runs[0::2], runs[1::2]
    return [
        StepResult(
            workflow_name=workflow.__name__,
            operation_id=sample.operation_id,
            usual=summarize_step(usual_runs, step_index),
            large=summarize_step(large_runs, step_index),
        )
        for step_index, sample in enumerate(runs[0])
    ]


async def measure_routes(
    settings: Settings, story_counts: tuple[int, int], repetition_count: int
) -> ScalingResult:
    gateways = build_dev_gateways(settings)
    gateways.mail = code_recorder = CodeRecorder()
    app = build_app(settings, gateways)
    recorder = RequestRecorder(app)
    # A small photo keeps conversion and file copying from hiding the cost of the queries.
    photo_path = settings.media_directory / "small.jpg"
    Image.new("RGB", (64, 48)).save(photo_path)
    templates = [create_photo_template(settings, photo_path)]

    async with aclosing(app.state.runtime):
        # Outside the workflows, whose writes are rolled back.
        async with open_unit_of_work(app.state.runtime) as unit_of_work:
            await require_media_directory(unit_of_work)
        households = [await seed_household(app, count, templates) for count in story_counts]
        photo = photo_path.read_bytes()
        scenarios = [Scenario(app, seeded, code_recorder, photo) for seeded in households]
        steps = []
        for workflow in REPEATABLE_WORKFLOWS:
            steps += await measure_workflow(workflow, scenarios, recorder, repetition_count)
        export_count = min(repetition_count, MAX_EXPORT_COUNT)
        steps += await measure_workflow(accounts.export_group, scenarios, recorder, export_count)
        # It deletes files, which a rollback does not restore.
        steps += await measure_workflow(accounts.delete_group, scenarios, recorder, 1)
    return ScalingResult(steps=steps)


if __name__ == "__main__":
    sizes = (USUAL_STORY_COUNT, LARGE_STORY_COUNT)
    result = asyncio.run(measure_routes(Settings(), sizes, REPETITION_COUNT))
    print(result.model_dump_json(by_alias=True))
