import pytest
from hypothesis import given, strategies

from app.services.privacy.archive_names import assign_unique_names, sanitize_name


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Noe\u0308l 🎄", "Noël 🎄"),
        ("../../etc/passwd", "etc passwd"),
        ("C:\\Photos\n2026?", "C Photos 2026"),
        ("..", "_"),
        ("nul.txt", "_nul.txt"),
        ("photo\u202egpj.exe", "photo gpj.exe"),
        ("a" + "🎄" * 79, "a" + "🎄" * 24),
    ],
)
def test_sanitize_name(title, expected_name):
    assert sanitize_name(title) == expected_name


@given(strategies.lists(strategies.sampled_from(["Été", "ÉTÉ", "été?", "Été (2)", "été (3)", ""])))
def test_names_are_unique_ignoring_letter_case(titles):
    names = assign_unique_names(dict(enumerate(titles))).values()

    assert len({name.casefold() for name in names}) == len(titles)
