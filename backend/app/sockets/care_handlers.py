from app.schemas.senior_device import HeartbeatRead, HeartbeatWrite
from app.services.care.device_report_service import record_disconnection, record_heartbeat
from app.sockets.router import SocketConnection, SocketRouter
from app.unit_of_work import UnitOfWork

router = SocketRouter()


@router.on_event("device:heartbeat", HeartbeatWrite)
async def mark_device_online(
    unit_of_work: UnitOfWork, connection: SocketConnection, _heartbeat: HeartbeatWrite
) -> HeartbeatRead:
    is_accepted = await record_heartbeat(unit_of_work, connection.user_id, connection.socket_id)
    return HeartbeatRead(is_accepted=is_accepted)


@router.on_disconnect
async def mark_device_offline(unit_of_work: UnitOfWork, connection: SocketConnection) -> None:
    await record_disconnection(unit_of_work, connection.user_id, connection.socket_id)
