import pytest

from tests.messages.requests import enable_messaging, enable_webhook


@pytest.fixture
async def household(household, factory, settings, monkeypatch):
    """A household that receives messages at GROUP_NUMBER."""
    enable_webhook(monkeypatch, settings)
    await enable_messaging(factory, household.group_id)
    return household
