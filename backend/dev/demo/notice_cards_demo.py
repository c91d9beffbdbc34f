from uuid import uuid4

from app.clock import get_current_time
from dev.household import Household

# A label and a value, each an (English, French) pair.
CARDS = [
    (("Dr. Roy", "Dre Roy"), ("514 555-0142", "514 555-0142")),
    (("TV news", "Nouvelles"), ("Channel 6", "Chaîne 6")),
    (("Front desk", "Réception"), ("Dial 0", "Faites le 0")),
    (("Lunch", "Dîner"), ("At noon", "À midi")),
]


async def seed_demo_data(household: Household) -> None:
    for order, (label, value) in enumerate(CARDS):
        await household.get_client("claire").put(
            f"/notice-cards/{uuid4()}",
            json={
                "label": household.select_text(*label),
                "value": household.select_text(*value),
                "order": order,
                "updatedAt": get_current_time().isoformat(),
            },
        )
