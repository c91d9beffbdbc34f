import pytest

from app.phone_numbers import normalize_number


@pytest.mark.parametrize(
    "mark", ["\ufe0d", "\u202a", "\u202c", "\u200e", "\u2066", "\ufeff", "\u034f", "\U000e0100"]
)
@pytest.mark.parametrize(
    ("text", "expected_number"), [("+1 (514) 555-0117", "+15145550117"), ("72345", "72345")]
)
def test_invisible_marks_are_ignored_at_every_position(mark, text, expected_number):
    assert normalize_number(mark + mark.join(text) + mark, "CA") == expected_number
