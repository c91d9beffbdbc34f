from app.models.group import Group
from tests.isolation.snapshot import take_group_snapshot


async def test_snapshot_detects_change_to_indirectly_owned_row(runtime, owner):
    snapshot = await take_group_snapshot(runtime.engine, owner.group_id)

    await owner.client.post("/auth/sign-out")

    assert await take_group_snapshot(runtime.engine, owner.group_id) != snapshot


async def test_snapshot_detects_reference_from_another_group(runtime, factory, household, owner):
    snapshot = await take_group_snapshot(runtime.engine, household.group_id)

    await factory.update_row(Group, owner.group_id, senior_user_id=household.senior.id)

    assert await take_group_snapshot(runtime.engine, household.group_id) != snapshot
