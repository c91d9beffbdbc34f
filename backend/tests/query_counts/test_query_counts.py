"""No route may run more queries for a household that has more data."""

import pytest
from pydantic import SecretStr

from tests.messages.requests import WEBHOOK_SECRET
from tests.query_counts.route_scaling import measure_routes


@pytest.fixture(scope="module")
async def steps(settings, tmp_path_factory):
    overrides = {
        "media_directory": tmp_path_factory.mktemp("media"),
        "message_webhook_secret": SecretStr(WEBHOOK_SECRET),
    }
    settings = settings.model_copy(update=overrides)
    return (await measure_routes(settings, story_counts=(3, 30), repetition_count=1)).steps


def test_workflows_call_every_operation(steps, app):
    expected_ids = {
        operation["operationId"]
        for path_item in app.openapi()["paths"].values()
        for operation in path_item.values()
    }

    missing_ids = expected_ids - {step.operation_id for step in steps}

    assert not missing_ids, "Call these operations in tests/query_counts/workflows/."


def test_query_counts_are_equal_at_ten_times_the_data(steps):
    assert [step for step in steps if step.large.query_count != step.usual.query_count] == []


def test_recorder_counts_the_queries_of_a_request(steps):
    query_counts = {step.usual.query_count for step in steps if step.operation_id == "list_events"}

    # One query authenticates, and one lists.
    assert query_counts == {2}
