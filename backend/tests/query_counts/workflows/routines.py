from uuid import uuid4

from tests.query_counts.scenario import Scenario, put_edit
from tests.routines.requests import COMPLETIONS_PATH, build_completion_body, build_routine_body


async def complete_routine(scenario: Scenario) -> None:
    routine_id, completion_id = str(uuid4()), uuid4()
    await put_edit(scenario.owner, f"/routines/{routine_id}", build_routine_body())
    await scenario.owner.get(f"/routines/{routine_id}")
    completion_path = f"{COMPLETIONS_PATH}/{completion_id}"
    await scenario.senior.put(completion_path, json=build_completion_body({"id": routine_id}))
    await scenario.senior.get("/routines")
    await scenario.senior.get(COMPLETIONS_PATH)
    await scenario.owner.delete(completion_path)
    await scenario.owner.delete(f"/routines/{routine_id}")
