import pytest


@pytest.fixture
def set_limit(monkeypatch):
    """set_limit(Event, max_row_count=2) lowers a value of the model's row_limit for one test."""

    def set_limit_values(model, **values):
        for name, value in values.items():
            monkeypatch.setattr(model.row_limit, name, value)

    return set_limit_values
