import pytest

from dev.receipt_verifier import DevReceiptVerifier


@pytest.fixture
def receipt_verifier(gateways, monkeypatch):
    monkeypatch.setattr(gateways, "receipt_verifier", DevReceiptVerifier())
