from uuid import uuid4

from app.clock import get_current_time
from tests.calendar.requests import save_row

COMPLETIONS_PATH = "/routine-completions"


def build_routine_body(**overrides):
    return {"title": "Morning pills", "timeOfDay": "08:00", "days": list(range(7))} | overrides


async def save_routine(account, **overrides):
    return await save_row(account, "/routines", build_routine_body(**overrides))


def build_completion_body(routine, **overrides):
    now = get_current_time()
    return {
        "routineId": routine["id"],
        "date": now.date().isoformat(),
        "completedAt": now.isoformat(),
    } | overrides


async def put_completion(account, routine, completion_id=None, **overrides):
    return await account.client.put(
        f"{COMPLETIONS_PATH}/{completion_id or uuid4()}",
        json=build_completion_body(routine, **overrides),
    )


async def save_completion(account, routine, completion_id=None, **overrides):
    response = await put_completion(account, routine, completion_id, **overrides)
    return response.raise_for_status().json()


async def undo_completion(account, completion_id):
    (await account.client.delete(f"{COMPLETIONS_PATH}/{completion_id}")).raise_for_status()
