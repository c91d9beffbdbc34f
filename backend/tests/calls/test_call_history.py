from app.services.calls.call_history_service import RECENT_CALL_COUNT
from tests.calls.devices import build_missed_call, list_calls
from tests.support.responses import get_error


async def test_history_lists_the_newest_calls_first(household, factory):
    calls = [
        build_missed_call(household.owner, household.senior) for _ in range(RECENT_CALL_COUNT + 1)
    ]
    await factory.insert_rows(*calls)

    listed_ids = [call["id"] for call in await list_calls(household.senior)]

    assert listed_ids == [str(call.id) for call in reversed(calls[1:])]


async def test_history_omits_calls_between_other_members(household, factory):
    await factory.insert_rows(build_missed_call(household.relative, household.senior))

    assert await list_calls(household.owner) == []


async def test_history_needs_the_plan(owner):
    response = await owner.client.get("/calls")

    assert get_error(response) == (403, "plan_required")
