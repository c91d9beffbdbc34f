from tests.calendar.requests import (
    build_event_body,
    build_notice_card_body,
    build_put_request,
    build_schedule_body,
    save_row,
)
from tests.isolation.registry import IsolationCases
from tests.stories.requests import create_story

cases = IsolationCases()


async def build_body(account, path):
    if path == "/schedules":
        return build_schedule_body(await create_story(account))
    return build_event_body() if path == "/events" else build_notice_card_body()


def register_collection_cases(path):
    async def create_other_row(scenario):
        owner = scenario.other.owner
        return await save_row(owner, path, await build_body(owner, path))

    @cases.register(f"GET {path}", expected_status=200)
    async def list_own_rows(scenario):
        await create_other_row(scenario)
        return scenario.caller.owner.client.build_request("GET", path)

    @cases.register(f"GET {path}/{{id}}", expected_status=404)
    async def read_other_row(scenario):
        row = await create_other_row(scenario)
        return scenario.caller.owner.client.build_request("GET", f"{path}/{row['id']}")

    @cases.register(f"PUT {path}/{{id}}", expected_status=404)
    async def overwrite_other_row(scenario):
        row = await create_other_row(scenario)
        body = await build_body(scenario.caller.owner, path)
        return build_put_request(scenario.caller.owner, path, body | {"id": row["id"]})

    @cases.register(f"DELETE {path}/{{id}}", expected_status=404)
    async def delete_other_row(scenario):
        row = await create_other_row(scenario)
        return scenario.caller.owner.client.build_request("DELETE", f"{path}/{row['id']}")


register_collection_cases("/events")
register_collection_cases("/notice-cards")
register_collection_cases("/schedules")


@cases.register("PUT /schedules/{id}", expected_status=404)
async def schedule_other_story(scenario):
    body = await build_body(scenario.other.owner, "/schedules")
    return build_put_request(scenario.caller.owner, "/schedules", body)
