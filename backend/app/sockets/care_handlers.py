from app.services.care.device_report_service import record_disconnection
from app.sockets.router import SocketConnection, SocketRouter
from app.unit_of_work import UnitOfWork

router = SocketRouter()


@router.on_disconnect
async def mark_device_offline(unit_of_work: UnitOfWork, connection: SocketConnection) -> None:
    await record_disconnection(unit_of_work, connection.user_id, connection.socket_id)
