from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from app.clock import get_current_time
from app.models.call import RING_TIMEOUT, Call, CallEndReason, CallKind
from app.unit_of_work import open_unit_of_work
from dev.household import DemoUserName, Household


class DemoCall(NamedTuple):
    caller_name: DemoUserName
    callee_name: DemoUserName
    kind: CallKind
    age: timedelta
    # None for a call that was not answered.
    duration: timedelta | None
    end_reason: CallEndReason | None = None


DEMO_CALLS = [
    DemoCall("julie", "rose", CallKind.VIDEO, timedelta(minutes=50), None),
    DemoCall("claire", "rose", CallKind.VIDEO, timedelta(hours=2), timedelta(seconds=754)),
    DemoCall("marc", "rose", CallKind.VOICE, timedelta(hours=23), timedelta(seconds=412)),
    DemoCall("marc", "rose", CallKind.VIDEO, timedelta(hours=25), None),
    DemoCall("rose", "claire", CallKind.VOICE, timedelta(days=2, minutes=40), None),
    DemoCall("claire", "rose", CallKind.GUIDED, timedelta(days=4), timedelta(seconds=1265)),
    DemoCall("marc", "claire", CallKind.VOICE, timedelta(days=6), timedelta(seconds=188)),
    DemoCall("claire", "marc", CallKind.VOICE, timedelta(days=7), None, CallEndReason.DECLINED),
    DemoCall("claire", "rose", CallKind.VIDEO, timedelta(days=8), None, CallEndReason.BUSY),
    DemoCall(
        "claire",
        "rose",
        CallKind.VIDEO,
        timedelta(days=9),
        timedelta(seconds=250),
        CallEndReason.CONNECTION_LOST,
    ),
]


def build_call(household: Household, demo_call: DemoCall) -> Call:
    started_at = get_current_time() - demo_call.age
    default_reason = CallEndReason.HUNG_UP if demo_call.duration else CallEndReason.NO_ANSWER
    return Call(
        group_id=household.group_id,
        caller_id=household.accounts[demo_call.caller_name].user_id,
        callee_id=household.accounts[demo_call.callee_name].user_id,
        kind=demo_call.kind,
        started_at=started_at,
        answered_at=started_at if demo_call.duration else None,
        ended_at=started_at + (demo_call.duration or RING_TIMEOUT),
        end_reason=demo_call.end_reason or default_reason,
        caller_session_id=uuid4(),
        caller_socket_id="demo",
        caller_seen_at=started_at,
    )


async def seed_demo_data(household: Household) -> None:
    async with open_unit_of_work(household.runtime) as unit_of_work:
        unit_of_work.session.add_all(
            build_call(household, demo_call)
            for demo_call in DEMO_CALLS
            if {demo_call.caller_name, demo_call.callee_name} <= household.accounts.keys()
        )
