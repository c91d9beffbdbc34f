from dev.demo.features import seed_features
from dev.household import HouseholdOptions, create_household
from tests.exchange.requests import fetch_activity


async def test_demo_family_has_completed_and_missed_routines(app, set_local_time):
    household = await create_household(app, HouseholdOptions(demo_data=["routines"]))

    await seed_features(household)

    claire = household.accounts["claire"]
    assert len(await fetch_activity(claire, "routine_done")) == 3
    assert len(await fetch_activity(claire, "routine_missed")) == 1
