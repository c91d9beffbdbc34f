"""The demo data of each feature, in the order in which it is added."""

from dev.demo import (
    albums_demo,
    calls_demo,
    care_demo,
    events_demo,
    exchange_demo,
    invites_demo,
    messages_demo,
    notice_cards_demo,
    profiles_demo,
    routines_demo,
    schedules_demo,
    stats_demo,
    stories_demo,
)
from dev.household import Household

FEATURE_SEEDERS = {
    "profiles": profiles_demo.seed_demo_data,
    "stories": stories_demo.seed_demo_data,
    "albums": albums_demo.seed_demo_data,
    "events": events_demo.seed_demo_data,
    "notice_cards": notice_cards_demo.seed_demo_data,
    "schedules": schedules_demo.seed_demo_data,
    "routines": routines_demo.seed_demo_data,
    "calls": calls_demo.seed_demo_data,
    "messages": messages_demo.seed_demo_data,
    "care": care_demo.seed_demo_data,
    "invites": invites_demo.seed_demo_data,
    "stats": stats_demo.seed_demo_data,
    "exchange": exchange_demo.seed_demo_data,
}


async def seed_features(household: Household) -> None:
    feature_names = household.options.demo_data
    for feature_name, seed_demo_data in FEATURE_SEEDERS.items():
        if feature_names is None or feature_name in feature_names:
            await seed_demo_data(household)
