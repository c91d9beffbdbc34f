from typing import Protocol
from uuid import UUID


class PushGateway(Protocol):
    async def send_notification(self, user_id: UUID, title: str, body: str) -> None:
        """Show a notification on the devices of user_id, also where the app is closed."""
