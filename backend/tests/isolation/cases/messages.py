from app.gateways.number_provider import PoolNumberProvider
from tests.isolation.registry import PRIVATE_TEXT, IsolationCases
from tests.messages.requests import (
    ENCODED_PHOTO,
    GROUP_NUMBER,
    accept_named_senders_only,
    build_receipt_request,
    build_sender_body,
    deliver_message,
    enable_messaging,
    enable_webhook,
    fetch_messages,
    put_sender,
)

cases = IsolationCases()
cases.allow_public("POST /webhooks/messages")


async def create_other_message(scenario):
    owner = scenario.other.owner
    enable_webhook(scenario.monkeypatch, scenario.runtime.settings)
    await enable_messaging(scenario.factory, owner.group_id)
    await accept_named_senders_only(owner)
    await put_sender(owner, name=PRIVATE_TEXT)
    await deliver_message(owner.client, body=PRIVATE_TEXT, photos=[ENCODED_PHOTO])
    [message] = await fetch_messages(owner)
    return message


def check_default_inbox(response):
    inbox = response.json()
    assert (inbox["phoneNumber"], inbox["acceptsNamedSendersOnly"]) == (None, False)


@cases.register("GET /messages", expected_status=200)
async def list_own_messages(scenario):
    await create_other_message(scenario)
    return scenario.caller.senior.client.build_request("GET", "/messages")


@cases.register("DELETE /messages/{id}", expected_status=404)
async def delete_other_message(scenario):
    message = await create_other_message(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/messages/{message['id']}")


@cases.register("PUT /read-receipts/{id}", expected_status=404)
async def mark_other_message_read(scenario):
    return build_receipt_request(scenario.caller.senior, await create_other_message(scenario))


@cases.register("GET /message-senders", expected_status=200)
async def list_own_senders(scenario):
    await create_other_message(scenario)
    return scenario.caller.owner.client.build_request("GET", "/message-senders")


@cases.register("PUT /message-senders", expected_status=204)
async def block_number_of_other_sender(scenario):
    await create_other_message(scenario)
    body = build_sender_body(isBlocked=True)
    return scenario.caller.owner.client.build_request("PUT", "/message-senders", json=body)


@cases.register("GET /group/inbox", expected_status=200, check_response=check_default_inbox)
async def get_own_inbox(scenario):
    await create_other_message(scenario)
    return scenario.caller.owner.client.build_request("GET", "/group/inbox")


@cases.register("PUT /group/inbox", expected_status=200, check_response=check_default_inbox)
async def put_own_inbox(scenario):
    await create_other_message(scenario)
    body = {"acceptsNamedSendersOnly": False}
    return scenario.caller.owner.client.build_request("PUT", "/group/inbox", json=body)


@cases.register("POST /group/phone-number", expected_status=409)
async def request_number_of_other_group(scenario):
    await create_other_message(scenario)
    provider = PoolNumberProvider([GROUP_NUMBER])
    scenario.monkeypatch.setattr(scenario.runtime.gateways, "number_provider", provider)
    return scenario.caller.owner.client.build_request("POST", "/group/phone-number")
