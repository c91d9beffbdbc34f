"""The gateway repeats a delivery whose response it did not receive."""

import pytest

from tests.accounts.requests import accept_invite, create_invite
from tests.media.requests import list_item_directories
from tests.messages.requests import (
    ENCODED_PHOTO,
    deliver_message,
    enable_messaging,
    enable_webhook,
    fetch_bodies,
    fetch_messages,
    put_sender,
)

DELIVERY_ID = "sms-4821"


@pytest.fixture
async def owner(owner, factory, settings, monkeypatch):
    enable_webhook(monkeypatch, settings)
    await enable_messaging(factory, owner.group_id)
    return owner


async def deliver_and_delete(owner, **fields):
    await deliver_message(owner.client, id=DELIVERY_ID, **fields)
    [message] = await fetch_messages(owner)
    (await owner.client.delete(f"/messages/{message['id']}")).raise_for_status()


async def join_new_group(factory, account):
    """account is its group's only member, so the number and the messages move along."""
    new_owner = await factory.create_owner()
    await factory.grant_plan(new_owner.group_id)
    (await accept_invite(account, await create_invite(new_owner, account.email))).raise_for_status()
    await enable_messaging(factory, new_owner.group_id)


@pytest.mark.parametrize("photos", [[], [ENCODED_PHOTO]], ids=["text", "photo"])
async def test_retry_does_not_restore_deleted_message(owner, client, settings, photos):
    await deliver_and_delete(owner, photos=photos)

    await deliver_message(client, id=DELIVERY_ID, photos=photos)

    assert await fetch_messages(owner) == list_item_directories(settings) == []


async def test_retry_does_not_restore_message_whose_sender_was_deleted_too(owner, client):
    await deliver_and_delete(owner)
    await put_sender(owner, name="")

    await deliver_message(client, id=DELIVERY_ID)

    assert await fetch_messages(owner) == []


async def test_retry_after_group_merge_does_not_restore_deleted_message(factory, owner, client):
    await deliver_and_delete(owner)
    await join_new_group(factory, owner)

    await deliver_message(client, id=DELIVERY_ID)

    assert await fetch_messages(owner) == []


async def test_retry_after_group_merge_stores_no_copy(factory, owner, client):
    await deliver_message(client, id=DELIVERY_ID)
    await join_new_group(factory, owner)

    await deliver_message(client, id=DELIVERY_ID)

    assert await fetch_bodies(owner) == ["Hello"]


async def test_retry_does_not_store_photo_that_was_rejected(owner, client, settings, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "group_storage_limit_bytes", 1)
        await deliver_message(client, id=DELIVERY_ID, photos=[ENCODED_PHOTO])

    await deliver_message(client, id=DELIVERY_ID, photos=[ENCODED_PHOTO])

    assert list_item_directories(settings) == []


async def test_same_text_with_new_id_arrives_after_deletion(owner, client):
    await deliver_and_delete(owner)

    await deliver_message(client)

    assert await fetch_bodies(owner) == ["Hello"]
