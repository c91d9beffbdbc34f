from app.schemas.call import (
    CallRequest,
    CallSnapshot,
    EndRequest,
    GuidedState,
    RingRequest,
    SignalRequest,
    SyncRequest,
)
from app.services.calls import call_service, relay_service
from app.sockets.router import SocketConnection, SocketRouter
from app.unit_of_work import UnitOfWork

router = SocketRouter()


@router.on_event("call:ring", RingRequest)
async def start_call(
    unit_of_work: UnitOfWork, connection: SocketConnection, request: RingRequest
) -> CallSnapshot:
    member = await connection.load_member(unit_of_work)
    return await call_service.start_call(unit_of_work, member, connection.socket_id, request)


@router.on_event("call:answer", CallRequest)
async def answer_call(
    unit_of_work: UnitOfWork, connection: SocketConnection, request: CallRequest
) -> CallSnapshot:
    member = await connection.load_member(unit_of_work)
    return await call_service.answer_call(
        unit_of_work, member, connection.socket_id, request.call_id
    )


@router.on_event("call:decline", EndRequest)
@router.on_event("call:end", EndRequest)
async def end_call(
    unit_of_work: UnitOfWork, connection: SocketConnection, request: EndRequest
) -> None:
    await call_service.end_call(unit_of_work, await connection.load_member(unit_of_work), request)


@router.on_event("call:sync", SyncRequest)
async def sync_call(
    unit_of_work: UnitOfWork, connection: SocketConnection, request: SyncRequest
) -> CallSnapshot:
    member = await connection.load_member(unit_of_work)
    return await call_service.sync_call(unit_of_work, member, connection.socket_id, request)


@router.on_event("call:signal", SignalRequest)
async def relay_signal(
    unit_of_work: UnitOfWork, connection: SocketConnection, request: SignalRequest
) -> None:
    await relay_service.relay_signal(unit_of_work, connection.socket_id, request)


@router.on_event("guided:state", GuidedState)
async def relay_guided_state(
    unit_of_work: UnitOfWork, connection: SocketConnection, state: GuidedState
) -> None:
    await relay_service.relay_guided_state(unit_of_work, connection.socket_id, state)
