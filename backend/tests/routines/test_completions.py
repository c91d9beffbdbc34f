import asyncio
from uuid import uuid4

from tests.exchange.requests import fetch_activity, fetch_today
from tests.media.requests import fetch_items
from tests.routines.requests import (
    COMPLETIONS_PATH,
    put_completion,
    save_completion,
    undo_completion,
)


async def test_completion_is_listed_with_its_member(household, routine):
    completion = await save_completion(household.senior, routine)

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == [completion]
    assert completion["memberId"] == str(household.senior.id)


async def test_second_completion_of_a_date_returns_the_first(household, routine):
    first_completion = await save_completion(household.senior, routine)

    assert await save_completion(household.owner, routine) == first_completion
    assert await fetch_items(household.owner, COMPLETIONS_PATH) == [first_completion]


async def test_parallel_completions_of_a_date_list_one(household, routine):
    accounts = (household.senior, household.owner, household.relative)

    await asyncio.gather(*(save_completion(account, routine) for account in accounts))

    assert len(await fetch_items(household.owner, COMPLETIONS_PATH)) == 1


async def test_any_member_undoes_a_completion(household, routine):
    completion = await save_completion(household.senior, routine)

    await undo_completion(household.relative, completion["id"])

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == []


async def test_replay_does_not_restore_an_undone_completion(household, routine):
    completion = await save_completion(household.senior, routine)
    await undo_completion(household.owner, completion["id"])

    response = await put_completion(household.senior, routine, completion["id"])

    assert response.status_code == 410
    assert await fetch_items(household.owner, COMPLETIONS_PATH) == []


async def test_replayed_undo_keeps_a_newer_completion(household, routine):
    undone_completion = await save_completion(household.senior, routine)
    await undo_completion(household.owner, undone_completion["id"])
    completion = await save_completion(household.senior, routine)

    await undo_completion(household.owner, undone_completion["id"])

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == [completion]


async def test_undo_keeps_the_completion_of_another_member(household, routine):
    mistaken_completion = await save_completion(household.owner, routine)
    await save_completion(household.senior, routine)

    await undo_completion(household.owner, mistaken_completion["id"])

    [completion] = await fetch_items(household.owner, COMPLETIONS_PATH)
    assert completion["memberId"] == str(household.senior.id)


async def test_undo_of_a_second_completion_keeps_the_first(household, routine):
    first_completion = await save_completion(household.senior, routine)
    second_id = uuid4()
    await save_completion(household.owner, routine, second_id)

    await undo_completion(household.owner, second_id)

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == [first_completion]


async def test_one_undo_removes_a_duplicate_completion(household, routine):
    completion = await save_completion(household.owner, routine)
    await save_completion(household.owner, routine)

    await undo_completion(household.owner, completion["id"])

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == []


async def test_list_has_the_last_14_days(household, routine):
    for date in ("2026-12-27", "2026-12-28"):
        await save_completion(household.senior, routine, date=date)

    completions = await fetch_items(household.owner, COMPLETIONS_PATH)

    assert [completion["date"] for completion in completions] == ["2026-12-28"]


async def test_future_completion_time_is_capped(household, routine):
    completion = await save_completion(household.senior, routine, completedAt="2030-01-01T00:00Z")

    assert completion["completedAt"].startswith("2027-01-11T11:00")


async def test_completion_of_a_deleted_routine_succeeds_and_is_not_listed(household, routine):
    await household.owner.client.delete(f"/routines/{routine['id']}")

    await save_completion(household.senior, routine)

    assert await fetch_items(household.owner, COMPLETIONS_PATH) == []
    assert await fetch_activity(household.owner, "routine_done") == []


async def test_completion_is_an_item_of_today(household, routine):
    await save_completion(household.senior, routine)

    [item] = (await fetch_today(household.owner))["items"]

    assert (item["kind"], item["routine"]["title"]) == ("routine_done", "Morning pills")


async def test_only_the_senior_completion_counts_as_a_touch(household, routine):
    await save_completion(household.owner, routine, date="2027-01-10")
    assert (await fetch_today(household.owner))["lastTouchAt"] is None

    completion = await save_completion(household.senior, routine)

    assert (await fetch_today(household.owner))["lastTouchAt"] == completion["completedAt"]
