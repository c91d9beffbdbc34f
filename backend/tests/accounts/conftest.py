import pytest


@pytest.fixture
async def inviter(factory, household):
    """The household's owner, with the plan that invites need."""
    await factory.grant_plan(household.group_id)
    return household.owner
