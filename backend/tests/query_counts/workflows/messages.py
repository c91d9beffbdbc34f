from dev.sms_gateway import build_webhook_request
from tests.query_counts.scenario import Scenario, fetch_items, put_edit

SENDER_NUMBER = "+15145550117"


async def receive_message(scenario: Scenario) -> None:
    owner = scenario.owner
    group_number = (await owner.post("/group/phone-number")).json()["phoneNumber"]
    await owner.put("/group/inbox", json={"acceptsNamedSendersOnly": True})
    sender = {"phoneNumber": SENDER_NUMBER, "name": "Jeanne", "isBlocked": False}
    await owner.put("/message-senders", json=sender)
    settings = scenario.app.state.runtime.settings
    await owner.send(
        build_webhook_request(settings, SENDER_NUMBER, group_number, "Hello", [scenario.photo])
    )
    messages = await fetch_items(scenario.senior, "/messages")
    await put_edit(scenario.senior, f"/read-receipts/{messages[0]['id']}", {})
    await owner.delete(f"/messages/{messages[0]['id']}")
