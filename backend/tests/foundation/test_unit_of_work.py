from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models.user import User
from app.unit_of_work import open_unit_of_work
from tests.support.live_server import build_change_event


async def run_example_task(unit_of_work, **arguments): ...


async def test_resource_changed_reaches_every_member_once(runtime, household, connect_socket):
    sockets = [await connect_socket(user.token) for user in (household.owner, household.senior)]

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.emit_resource_changed(household.group_id, "stories", "stories")

    for socket in sockets:
        assert await socket.drain_events() == [build_change_event("stories")]


async def test_resource_changed_skips_other_groups(runtime, household, owner, connect_socket):
    socket = await connect_socket(owner.token)

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.emit_resource_changed(household.group_id, "stories")

    assert await socket.drain_events() == []


async def test_event_for_group_without_members_is_not_broadcast(runtime, owner, connect_socket):
    socket = await connect_socket(owner.token)

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.emit_resource_changed(uuid4(), "stories")

    assert await socket.drain_events() == []


async def test_event_reaches_socket_on_another_instance(
    runtime, owner, connect_socket, second_server_url
):
    socket = await connect_socket(owner.token, second_server_url)

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.emit_to_user(owner.id, "example:event", {"userId": owner.id})

    assert await socket.wait_for_event("example:event") == {"userId": str(owner.id)}


async def test_rollback_drops_events_and_tasks(runtime, owner, connect_socket, task_queue):
    socket = await connect_socket(owner.token)

    async def fail_after_side_effects():
        async with open_unit_of_work(runtime) as unit_of_work:
            unit_of_work.emit_resource_changed(owner.group_id, "stories")
            unit_of_work.enqueue_task(run_example_task)
            raise LookupError

    with pytest.raises(LookupError):
        await fail_after_side_effects()

    assert await socket.drain_events() == []
    assert task_queue.pop_tasks() == []


async def test_task_is_enqueued_after_commit_with_json_arguments(runtime, task_queue):
    item_id = uuid4()

    async with open_unit_of_work(runtime) as unit_of_work:
        unit_of_work.enqueue_task(run_example_task, item_id=item_id)
        assert task_queue.pop_tasks() == []

    assert task_queue.pop_tasks() == [("run_example_task", {"item_id": str(item_id)})]


async def test_failed_after_commit_action_keeps_write_and_later_actions(
    runtime, owner, fetch_rows, task_queue, caplog
):
    async def raise_connection_error():
        raise ConnectionError

    async with open_unit_of_work(runtime) as unit_of_work:
        (await unit_of_work.session.get_one(User, owner.id)).display_name = "Renamed"
        unit_of_work.run_after_commit(raise_connection_error)
        unit_of_work.enqueue_task(run_example_task)

    assert await fetch_rows(select(User.display_name)) == ["Renamed"]
    assert task_queue.pop_tasks() == [("run_example_task", {})]
    assert "after-commit action failed" in caplog.text


async def test_emit_to_user_runs_no_query(runtime, owner, record_queries):
    with record_queries() as statements:
        async with open_unit_of_work(runtime) as unit_of_work:
            unit_of_work.emit_to_user(owner.id, "example:event", {})

    assert statements == []
