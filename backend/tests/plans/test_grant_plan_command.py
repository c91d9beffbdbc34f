from datetime import datetime, timedelta
from functools import partial

import pytest

from app.clock import get_current_time
from tests.accounts.requests import fetch_group
from tests.support.commands import run_command


@pytest.fixture
def run_grant_plan(settings):
    return partial(run_command, settings, "grant-plan")


async def test_command_grants_plan_to_group_of_any_member(household, run_grant_plan):
    result = await run_grant_plan(
        f" {household.relative.email.upper()} ", "share_messaging", "--days", "90"
    )

    group = await fetch_group(household.owner)
    remaining_time = datetime.fromisoformat(group["planExpiresAt"]) - get_current_time()
    assert result.exit_code == 0
    assert (group["plan"], round(remaining_time / timedelta(days=1))) == ("share_messaging", 90)


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["nobody@example.com", "share", "--days", "1"], "nobody@example.com"),
        (["nobody", "share", "--days", "1"], "@-sign"),
        (["nobody@example.com", "gold", "--days", "1"], "share_messaging"),
        (["nobody@example.com", "share", "--days", "-1"], "greater than"),
    ],
)
async def test_command_names_invalid_argument(run_grant_plan, arguments, expected_text):
    result = await run_grant_plan(*arguments)

    assert result.exit_code == 2
    assert expected_text in result.output
