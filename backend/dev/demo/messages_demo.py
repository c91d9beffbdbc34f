from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import update

from app.clock import get_current_time
from app.gateways.number_provider import MESSAGING_COUNTRIES
from app.models.group import Plan
from app.models.messages.inbound_message import InboundMessage
from app.unit_of_work import open_unit_of_work
from dev.demo.photos import read_photo
from dev.household import Household
from dev.sms_gateway import build_webhook_request

CLAIRE_NUMBER = "+15145550117"
MARC_NUMBER = "+15145550163"
NEIGHBOUR_NUMBER = "+15145550128"
SENDER_NAMES = {CLAIRE_NUMBER: "Claire", MARC_NUMBER: "Marc", NEIGHBOUR_NUMBER: "Jeanne"}


class DemoMessage(NamedTuple):
    from_number: str
    age: timedelta
    english_body: str
    french_body: str
    photo_names: tuple[str, ...] = ()
    is_read: bool = True


DEMO_MESSAGES = [
    DemoMessage(
        NEIGHBOUR_NUMBER,
        timedelta(days=3, hours=2),
        "I made too much soup again. I’ll bring some over at noon.",
        "J’ai encore fait trop de soupe. Je vous en apporte à midi.",
    ),
    DemoMessage(
        "+18195550199",
        timedelta(days=2, hours=1),
        "Your parcel is waiting. Pay the fee at https://parcel.example/pay",
        "Votre colis vous attend. Payez les frais sur https://colis.example/payer",
    ),
    DemoMessage(
        MARC_NUMBER,
        timedelta(hours=22),
        "Hi Mom! I’ll pick you up on Sunday at 11. The children are baking a cake.",
        "Bonjour maman, je passe te prendre dimanche matin. Les enfants préparent un gâteau.",
    ),
    DemoMessage(
        CLAIRE_NUMBER,
        timedelta(minutes=25),
        "We’re all thinking of you. Big hugs!",
        "On pense tous à toi. Gros bisous.",
        photo_names=("family-play-02",),
        is_read=False,
    ),
]


async def deliver_demo_message(household: Household, to_number: str, message: DemoMessage) -> None:
    body = household.select_text(message.english_body, message.french_body)
    photos = map(read_photo, message.photo_names)
    settings = household.runtime.settings
    request = build_webhook_request(settings, message.from_number, to_number, body, photos)
    await household.get_client("claire").send(request)

    received_at = get_current_time() - message.age
    async with open_unit_of_work(household.runtime) as unit_of_work:
        await unit_of_work.session.execute(
            update(InboundMessage)
            .filter_by(group_id=household.group_id, body=body)
            .values(received_at=received_at, read_at=received_at if message.is_read else None)
        )


async def seed_demo_data(household: Household) -> None:
    options = household.options
    has_plan = options.plan is Plan.SHARE_MESSAGING and options.plan_remaining_days > 0
    if not has_plan or options.country not in MESSAGING_COUNTRIES:
        return
    client = household.get_client("claire")
    to_number = (await client.post("/group/phone-number")).json()["phoneNumber"]
    for phone_number, name in SENDER_NAMES.items():
        sender = {"phoneNumber": phone_number, "name": name, "isBlocked": False}
        await client.put("/message-senders", json=sender)
    for message in DEMO_MESSAGES:
        await deliver_demo_message(household, to_number, message)
