from tests.calls.devices import build_missed_call
from tests.isolation.registry import IsolationCases

cases = IsolationCases()


@cases.register("GET /calls", expected_status=200)
async def list_own_calls(scenario):
    await scenario.factory.insert_rows(
        build_missed_call(scenario.other.owner, scenario.other.senior)
    )
    return scenario.caller.owner.client.build_request("GET", "/calls")
