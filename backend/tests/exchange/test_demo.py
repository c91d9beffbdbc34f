from dev.demo.features import seed_features
from dev.household import HouseholdOptions, create_household
from tests.exchange.requests import fetch_today
from tests.media.requests import fetch_items


async def test_demo_family_has_open_items_and_unseen_arrivals(app):
    options = HouseholdOptions(demo_data=["stories", "stats", "exchange"])
    household = await create_household(app, options)

    await seed_features(household)

    claire, rose = household.accounts["claire"], household.accounts["rose"]
    open_kinds = [item["kind"] for item in (await fetch_today(claire))["openItems"]]
    assert open_kinds == ["call_request", "voice", "call"]
    for path in ("/notes", "/story-receipts"):
        assert {row["seenAt"] is None for row in await fetch_items(rose, path)} == {True, False}
