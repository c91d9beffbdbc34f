import pytest

from tests.calendar.requests import build_notice_card_body, put_row, save_row
from tests.media.requests import fetch_items
from tests.support.responses import get_error


async def test_cards_are_listed_by_order(household):
    for label, order in [("Lunch", 2), ("Dr. Roy", 0), ("Télé 📺", 1)]:
        body = build_notice_card_body(label=label, order=order)
        await save_row(household.owner, "/notice-cards", body)

    cards = await fetch_items(household.senior, "/notice-cards")

    assert [card["label"] for card in cards] == ["Dr. Roy", "Télé 📺", "Lunch"]


async def test_deleted_card_is_not_listed(owner):
    card = await save_row(owner, "/notice-cards", build_notice_card_body())

    await owner.client.delete(f"/notice-cards/{card['id']}")

    assert await fetch_items(owner, "/notice-cards") == []


@pytest.mark.parametrize(
    "changes", [{"label": "x" * 41}, {"value": "x" * 121}, {"order": -1}, {"order": 2**31}]
)
async def test_invalid_card_is_rejected(owner, changes):
    response = await put_row(owner, "/notice-cards", build_notice_card_body(**changes))

    assert get_error(response) == (422, "validation_failed")
